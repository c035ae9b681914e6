import type { Language } from '../language';

export type Trilingual = Record<Language, string>;

export function trilingual(en: string, traditional: string, simplified: string): Trilingual {
  return { en, 'zh-Hant': traditional, 'zh-Hans': simplified };
}
