import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from './token-store';

const KEY = 'tidecall.sign-ins';
// The background task reads the tokens while the phone is locked in a pocket.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneTokens: TokenStore = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (secret) => setItemAsync(KEY, secret, OPTIONS),
};
