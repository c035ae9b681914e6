import type { LaunchCache } from '@tidecall/app/src/services/launch-cache/launch-cache';

/** A page has no synchronous access to files. */
export const browserLaunchCache: LaunchCache = {
  read: (key) => localStorage.getItem(`tidecall.${key}`) ?? '',
  write: (key, text) => localStorage.setItem(`tidecall.${key}`, text),
};
