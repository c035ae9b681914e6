import { LANGUAGES } from '@tidecall/core/language';
import { HONG_KONG_PLACES, removeQualifier } from '@tidecall/core/position/places';
import { expect, it } from 'vitest';
import { MAX_SCALE, overlaps } from '../../models/chart/camera';
import { layOutLabels } from './chart-labels';

const listTexts = (scale, language = 'en') =>
  layOutLabels(scale, language, 1).map(({ text }) => text);

it('names only regions and landmarks with all of Hong Kong in view', () => {
  expect(listTexts(0.5)).toEqual(expect.arrayContaining(['Lantau', 'Sai Kung', 'Po Toi']));
  expect(listTexts(0.5).join()).not.toMatch(/Beach|Pier/);
});

it('names more places at each zoom', () => {
  const counts = [0.5, 1, 2, 4, 8, 16].map((scale) => listTexts(scale).length);
  expect(counts).toEqual([...new Set(counts)].sort((a, b) => a - b));
});

it.each(LANGUAGES)('names every beach at the closest zoom in %s', (language) => {
  const beaches = HONG_KONG_PLACES.filter(({ kind }) => kind === 'beach');
  expect(listTexts(MAX_SCALE, language)).toEqual(
    expect.arrayContaining(beaches.map(({ name }) => removeQualifier(name[language]))),
  );
});

it.each([
  [0.5, 'en', 1],
  [4, 'en', 2],
  [4, 'zh-Hant', 2],
  [MAX_SCALE, 'zh-Hans', 1],
])('overlaps no names at scale %d in %s with text scale %d', (scale, language, textScale) => {
  const labels = layOutLabels(scale, language, textScale);
  expect(labels.filter((a) => labels.some((b) => a !== b && overlaps(a.box, b.box)))).toEqual([]);
});
