import type { TokenStore } from '@tidecall/app/src/services/tokens/token-store';

const KEY = 'tidecall.sign-ins';

/** A browser has no keychain. */
export const browserTokens: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
};
