import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../language';
import { PLACES } from './places';
import { searchPlaces } from './search-places';

const searchNames = (query) => searchPlaces(query).map(({ name }) => name.en);

describe('the place tables', () => {
  it('match the two Chinese columns character for character', () => {
    const listLengths = (language) =>
      PLACES.map(({ name, aliases }) =>
        [name[language], ...aliases[language]].map(({ length }) => length),
      );
    expect(listLengths('zh-Hans')).toEqual(listLengths('zh-Hant'));
  });
});

describe('searchPlaces', () => {
  it.each(LANGUAGES)('lists each place first for its own name in %s', (language) => {
    expect(PLACES.filter((place) => searchPlaces(place.name[language])[0] !== place)).toEqual([]);
  });

  describe.each([
    [
      'Shek O Beach',
      ['Shek O', ' SHEK  O ', 'sheko', 'Shek-O', 'Ｓｈｅｋ　Ｏ', 'Shek 0', 'sek o beach'],
    ],
    [
      'Shek O Beach',
      ['石澳', '石澳沙灘', '石澳海滩', '石 澳', '我喺石澳附近', 'near Shek O, Hong Kong'],
    ],
    ['Repulse Bay Beach', ['repul', 'Repluse Bay', '淺水灣', '浅水湾', '浅水灣']],
    ["St Stephen's Beach", ['st stephens', 'St. Stephen’s', 'Saint Stephen']],
    [
      'Clear Water Bay Second Beach',
      ['clearwater bay 2nd beach', 'clear water second', '清水灣二灘'],
    ],
    ['Sham Wan (Lamma)', ['Sham Wan', 'Lamma Sham Wan', 'sham wan, lamma island', '南丫岛深湾']],
    ['Hung Shing Yeh Beach', ['Hung Shing Yeh Lamma', '南丫島洪聖爺灣']],
    ['Ham Tin Wan', ['Sai Kung Ham Tin', '西貢鹹田灣', '咸田']],
    ['Tsim Sha Tsui Star Ferry Pier', ['tst', '尖沙嘴']],
    ['Tai O', ['tai o', '大澳']],
  ])('finds %s', (expected, queries) => {
    it.each(queries)('from %j', (query) => expect(searchNames(query)[0]).toBe(expected));
  });

  it.each(['Cheung Sha', '長沙', '长沙滩', '大嶼山長沙'])('offers both beaches for %j', (query) => {
    expect(searchNames(query).slice(0, 2)).toEqual([
      'Lower Cheung Sha Beach',
      'Upper Cheung Sha Beach',
    ]);
  });

  it.each(['Big Wave Bay', 'Tai Long Wan', '大浪灣'])(
    'offers all four namesakes of %j',
    (query) => {
      expect(searchNames(query)).toEqual([
        'Big Wave Bay Beach (Hong Kong Island)',
        'Tai Long Wan (Shek Pik, Lantau)',
        'Tai Long Wan (Chi Ma Wan, Lantau)',
        'Tai Long Wan (Sai Kung)',
      ]);
    },
  );

  it.each([
    '',
    ' ',
    '()',
    'Bondi',
    'on the Tai On road',
    '22.175',
    '22 10.5 N',
    'Shek O '.repeat(20),
  ])('finds nothing for %j', (query) => expect(searchPlaces(query)).toEqual([]));

  it('keeps offering results while a name is typed', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...PLACES),
        fc.constantFrom(...LANGUAGES),
        fc.integer({ min: 1, max: 30 }),
        ({ name }, language, length) => searchPlaces(name[language].slice(0, length)).length > 0,
      ),
      { seed: 1823, numRuns: 200 },
    );
  });
});
