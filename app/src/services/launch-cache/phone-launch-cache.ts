import { File, Paths } from 'expo-file-system';
import type { LaunchCache, LaunchCacheKey } from './launch-cache';

// Not `Paths.cache`, which the system empties when the disk is nearly full.
const getFile = (key: LaunchCacheKey) => new File(Paths.document, `launch-${key}.txt`);

export const phoneLaunchCache: LaunchCache = {
  read(key) {
    try {
      return getFile(key).textSync();
    } catch {
      // The file is missing until its first write.
      return '';
    }
  },
  write(key, text) {
    try {
      if (phoneLaunchCache.read(key) !== text) getFile(key).write(text);
    } catch {
      // On a full disk, the next launch tries again.
    }
  },
};
