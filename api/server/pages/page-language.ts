import type { Language } from '@tidecall/core/language';

function matchLanguage(tag: string): Language | undefined {
  if (/^en\b/i.test(tag)) return 'en';
  if (/^(zh|yue)-(hans|cn|sg|my)\b/i.test(tag)) return 'zh-Hans';
  return /^(zh|yue)\b/i.test(tag) ? 'zh-Hant' : undefined;
}

/** The first of the BCP 47 `tags` that the pages are written in, or else English. */
export function choosePageLanguage(tags: string[]): Language {
  return tags.map(matchLanguage).find(Boolean) ?? 'en';
}
