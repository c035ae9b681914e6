import { File, Paths } from 'expo-file-system';
import type { LanguageCache } from './language-cache';

const getFile = () => new File(Paths.document, 'language.txt');

export const phoneLanguageCache: LanguageCache = {
  read() {
    try {
      return getFile().textSync();
    } catch {
      // The file is missing until a language has been chosen.
      return '';
    }
  },
  write(language) {
    try {
      getFile().write(language);
    } catch {
      // On a full disk, the next launch writes it again.
    }
  },
};
