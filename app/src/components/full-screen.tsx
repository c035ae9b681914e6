import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from './screen';
import { ThemeScope } from './theme-scope';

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
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View
          className="flex-1 bg-page"
          style={{ paddingTop: top, paddingBottom: footer ? 0 : bottom }}
        >
          <Screen title={title} onBack={onClose} footer={footer}>
            {children}
          </Screen>
        </View>
      </ThemeScope>
    </Modal>
  );
}
