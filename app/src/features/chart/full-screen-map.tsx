import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/screen';
import { ThemeScope } from '../../components/theme-scope';
import { SeaMap, type SeaMapProps } from './sea-map';

interface Props extends Pick<SeaMapProps, 'pin' | 'onPlace'> {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** Open for as long as it is mounted. */
export function FullScreenMap({ title, onClose, footer, ...map }: Props) {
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
            <SeaMap {...map} />
          </Screen>
        </View>
      </ThemeScope>
    </Modal>
  );
}
