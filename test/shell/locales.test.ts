import { en } from '@tidecall/app/src/locales/en';
import { zhHans } from '@tidecall/app/src/locales/zh-Hans';
import { zhHant } from '@tidecall/app/src/locales/zh-Hant';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const flattenStrings = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
const getPlaceholdersByKey = (strings) =>
  Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );

test.each(Object.entries({ 'zh-Hant': zhHant, 'zh-Hans': zhHans }))(
  '%s translates every English string, with the same placeholders',
  (_language, strings) => {
    expect(getPlaceholdersByKey(strings)).toEqual(getPlaceholdersByKey(en));
    const hasWords = (text) => /[a-z]{3}/i.test(text.replace(/{{\w+}}/g, ''));
    const untranslated = flattenStrings(strings).filter(
      ([, text]) => text === '' || (hasWords(text) && !/\p{Script=Han}/u.test(text)),
    );
    expect(untranslated).toEqual([]);
  },
);

test('every string is used', () => {
  const source = readdirSync('app/src', { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(`app/src/${file}`, 'utf8'))
    .join('\n');
  const templates = [...source.matchAll(/`(\w+\.[^`]*\$\{[^`]*)`/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '[\\w-]+').replaceAll('.', '\\.')}$`),
  );
  const unused = flattenStrings(en)
    .map(([key]) => key)
    // The system shows the permission texts, by way of the app config.
    .filter((key) => !key.startsWith('permissions.'))
    .filter((key) => !source.includes(`'${key}'`) && !templates.some((each) => each.test(key)));
  expect(unused).toEqual([]);
});
