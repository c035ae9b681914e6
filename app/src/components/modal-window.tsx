import { useIsFocused } from 'expo-router';
import { createContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { DoubleTapGuard, guardAgainstDoubleTap } from './double-tap-guard';
import { ThemeScope } from './theme-scope';

/** False inside a modal until the system has shown its window. */
export const WindowShownContext = createContext(true);

interface Props {
  title: string;
  transparent?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The native window of a sheet or a full-screen page. It is hidden while its screen is not focused,
 * since a screen opened from a notification would otherwise appear beneath it. Unlike closing,
 * hiding keeps the caller's state.
 */
export function ModalWindow({ title, transparent, onClose, children }: Props) {
  const isFocused = useIsFocused();
  const [isShown, setShown] = useState(false);
  useLayoutEffect(() => {
    guardAgainstDoubleTap();
    return guardAgainstDoubleTap;
  }, []);

  return (
    <Modal
      visible={isFocused}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <WindowShownContext value={isShown}>
        <DoubleTapGuard>
          <ThemeScope>{children}</ThemeScope>
        </DoubleTapGuard>
      </WindowShownContext>
    </Modal>
  );
}
