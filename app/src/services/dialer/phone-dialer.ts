import { openURL } from 'expo-linking';
import type { Dialer } from './dialer';

export const phoneDialer: Dialer = {
  // `canOpenURL` can say no on a phone that dials perfectly well, so it is never asked.
  async dial(phone) {
    await openURL(`tel:${phone}`);
  },
};
