import type { Language } from '@tidecall/core/language';

const TRADITIONAL_REGIONS = ['hk', 'tw', 'mo'];

function languageOfTag(tag: string): Language | undefined {
  const [code, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (code === 'en') return 'en';
  if (code !== 'zh' && code !== 'yue') return undefined;
  if (subtags.includes('hant')) return 'zh-Hant';
  if (subtags.includes('hans') || subtags.includes('cn')) return 'zh-Hans';
  return code === 'yue' || subtags.some((region) => TRADITIONAL_REGIONS.includes(region))
    ? 'zh-Hant'
    : 'zh-Hans';
}

/** The first of the phone's preferred languages that Tidecall speaks. The script decides, then the region. */
export function languageOfPhone(locales: { languageTag: string }[]): Language {
  return locales.map(({ languageTag }) => languageOfTag(languageTag)).find(Boolean) ?? 'en';
}
