import { View } from 'react-native';
import { CARD_SHADOW } from '../config/theme';
import { useToast } from '../stores/toast';
import { Notice } from './notice';

/** Toasts show at the top and take no touches, so they never cover the main action. */
export function ToastHost() {
  const { toast } = useToast();
  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute left-4 right-4 top-2 rounded-2xl border border-edge"
      style={CARD_SHADOW}
    >
      <Notice tone={toast.tone} title={toast.message} />
    </View>
  );
}
