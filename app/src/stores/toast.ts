import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

const SHOWN_MS = 4000;

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success') {
  const toast = { message, tone };
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(
    () => useToast.setState((shown) => (shown.toast === toast ? { toast: null } : shown)),
    SHOWN_MS,
  );
}
