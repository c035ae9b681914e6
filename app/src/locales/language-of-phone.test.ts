import { expect, test } from 'vitest';
import { languageOfPhone } from './language-of-phone';

test.each([
  ['zh-HK', 'zh-Hant'],
  ['zh-TW', 'zh-Hant'],
  ['zh-MO', 'zh-Hant'],
  ['zh-Hant-US', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['yue', 'zh-Hant'],
  ['yue-Hant-HK', 'zh-Hant'],
  ['yue-CN', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['en-HK zh-HK', 'en'],
  ['ja-JP zh-Hant-HK en', 'zh-Hant'],
  ['fr-FR', 'en'],
])('a phone set to %s starts in %s', (tags, language) => {
  expect(languageOfPhone(tags.split(' ').map((languageTag) => ({ languageTag })))).toBe(language);
});
