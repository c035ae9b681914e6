import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `message` to the screen reader whenever it changes. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
