import { LANGUAGES } from '@tidecall/core/language';
import { describe, expect, it } from 'vitest';
import { MAX_SCALE } from '../../models/chart/camera';
import { getHandAccuracyM } from '../../models/chart/projection';
import { layOutLabels, overlaps } from './chart-labels';
import { chartPaths } from './chart-paths';
import { COASTLINE } from './coastline';
import { groupMarkers, MARKER_TARGET_DP } from './marker-groups';
import { scaleBar } from './scale-bar';

const pairsOf = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));

it('draws the coast from under 300 KB of sound figures', () => {
  expect(COASTLINE.join().length).toBeLessThan(300_000);
  for (const path of Object.values(chartPaths())) expect(path).toMatch(/^M[-\d. MLQZVHa]+$/);
});

it.each(LANGUAGES)('names more places closer in, none over another, in %s', (language) => {
  const [wide, close] = [0.5, MAX_SCALE].map((scale) => layOutLabels(scale, language));
  expect(close.length).toBeGreaterThan(wide.length);
  expect(wide.map(({ text }) => text).join()).toMatch(/Lantau|大嶼山|大屿山/);
  const collisions = [wide, close].flatMap(pairsOf).filter(([a, b]) => overlaps(a.box, b.box));
  expect(collisions).toEqual([]);
});

it.each([
  [10, 500, 50],
  [25, 2000, 80],
  [200, 10_000, 50],
])('at %d m to the dp, the scale bar is %d m and %d dp', (metresPerDp, metres, width) => {
  expect(scaleBar(metresPerDp)).toEqual({ metres, width });
});

it('never rates a pin placed by hand better than the map, nor than a fingertip', () => {
  expect(getHandAccuracyM(10, 400)).toBe(420);
  expect(getHandAccuracyM(200, 400)).toBe(2440);
});

describe('reports at one spot', () => {
  const markers = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id, lat: 22.25, lng: 113.85 }));

  it('share a marker, apart from those elsewhere', () => {
    const groups = groupMarkers([...markers, { id: 'f', lat: 22.2, lng: 114.3 }], 0.5);
    expect(groups.map(({ members }) => members.length)).toEqual([5, 1]);
  });

  it('can each be tapped at the closest zoom', () => {
    const points = groupMarkers(markers, MAX_SCALE).map(({ point }) => point);
    const gapsDp = pairsOf(points).map(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y) * MAX_SCALE);
    expect(points).toHaveLength(5);
    expect(Math.min(...gapsDp)).toBeCloseTo(MARKER_TARGET_DP);
  });
});
