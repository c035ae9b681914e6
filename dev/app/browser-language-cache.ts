import type { LanguageCache } from '@tidecall/app/src/services/language-cache/language-cache';

const KEY = 'tidecall.language';

/** A page has no synchronous access to files. */
export const browserLanguageCache: LanguageCache = {
  read: () => localStorage.getItem(KEY) ?? '',
  write: (language) => localStorage.setItem(KEY, language),
};
