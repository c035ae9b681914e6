export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Translated = { en: string } & Partial<Record<Language, string>>;

export function inLanguage(text: Translated, language: Language): string {
  return text[language] ?? text.en;
}
