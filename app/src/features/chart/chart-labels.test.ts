import { LANGUAGES } from '@tidecall/core/language';
import { HONG_KONG_PLACES, removeQualifier } from '@tidecall/core/position/places';
import { expect, it } from 'vitest';
import { MAX_SCALE, overlaps, PIN_SIZE } from '../../models/chart/camera';
import { project } from '../../models/chart/projection';
import { layOutLabels } from './chart-labels';
import { scalePoint } from './chart-paths';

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

it.each([
  ['Tai Long Wan (Sai Kung)', 'Tai Long Wan'],
  ['Po Toi', 'Po Toi'],
  ['Shek O Beach', 'Rocky Bay Beach'],
])('with the pin on %s, shows "%s" clear of it', (placeName, text) => {
  const scale = MAX_SCALE / 2;
  const pinPoint = project(HONG_KONG_PLACES.find(({ name }) => name.en === placeName));
  const { x, y } = scalePoint(pinPoint, scale);
  const { box } = layOutLabels(scale, 'en', 1, pinPoint).find((label) => label.text === text);
  const pinAxis = { left: x - 1, right: x + 1, top: y - PIN_SIZE.height, bottom: y };
  expect(overlaps(box, pinAxis)).toBe(false);
});

it('omits a covered area’s name that would have to move off its area', () => {
  const offRepulseBay = project({ lat: 22.22, lng: 114.19 });
  expect(listTexts(0.5)).toContain('Hong Kong Island');
  expect(layOutLabels(0.5, 'en', 1, offRepulseBay).map(({ text }) => text)).not.toContain(
    'Hong Kong Island',
  );
});
