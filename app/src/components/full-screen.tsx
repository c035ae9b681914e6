import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalWindow } from './modal-window';
import { Screen } from './screen';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A page over the whole app, open for as long as it is mounted. */
export function FullScreen({ title, onClose, children, footer }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalWindow title={title} onClose={onClose}>
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingBottom: footer ? 0 : bottom }}
      >
        <Screen title={title} onBack={onClose} footer={footer}>
          {children}
        </Screen>
      </View>
    </ModalWindow>
  );
}
