import { HONG_KONG_PLACES } from '@tidecall/core/position/places';
import fc from 'fast-check';
import { isPointInPolygon } from 'geolib';
import { describe, expect, it } from 'vitest';
import { CHART_COLOURS } from '../../app/src/config/chart-colours';
import { buildLandPath } from '../../app/src/features/chart/chart-paths';
import { COASTLINE_RINGS } from '../../app/src/features/chart/coastline';
import { MAX_SCALE } from '../../app/src/models/chart/camera';
import { METRES_PER_UNIT, project, unproject } from '../../app/src/models/chart/projection';
import { decodeRing, encodeRing } from '../../app/src/models/chart/ring-encoding';
import { indexRings, toMetres } from '../../dev/scripts/chart/geometry';

const RINGS = COASTLINE_RINGS.map(decodeRing);
const findOnShore = indexRings(RINGS.map((ring) => ring.map(toMetres)));
const isNearShore = (position, distanceM) =>
  findOnShore(toMetres(position), distanceM) !== undefined;
const isLand = (position, rings = RINGS) => rings.some((ring) => isPointInPolygon(position, ring));
const listPlaces = (...kinds) => HONG_KONG_PLACES.filter(({ kind }) => kinds.includes(kind));

describe('the coastline', () => {
  it('is under 300 KB', () => {
    expect(COASTLINE_RINGS.join().length).toBeLessThan(300_000);
  });

  it('decodes without loss', () => {
    expect(RINGS.map(encodeRing)).toEqual(COASTLINE_RINGS);
  });

  it('passes within 120 m of every beach and pier', () => {
    expect(listPlaces('beach', 'pier').filter((place) => !isNearShore(place, 120))).toEqual([]);
  });

  it('has a shore at every named island', () => {
    expect(listPlaces('island').filter((place) => !isNearShore(place, place.radiusM))).toEqual([]);
  });

  it.each([
    ['the airport', 22.308, 113.905],
    ['the bridge port', 22.3165, 113.953],
    ['Disneyland', 22.313, 114.044],
    ['West Kowloon', 22.304, 114.161],
    ['Tseung Kwan O', 22.308, 114.26],
    ['Lamma power station', 22.218, 114.108],
  ])('has reclaimed land at %s', (_, lat, lng) => {
    expect(isLand({ lat, lng })).toBe(true);
  });

  it.each([
    ['Tai Wan, in Tai Long Wan', 22.4135, 114.3808],
    ['Sham Wan', 22.188, 114.138],
    ['Tung Chung Bay', 22.2856, 113.9298],
    ['Victoria Harbour', 22.2891, 114.1746],
  ])('has sea in %s', (_, lat, lng) => {
    expect(isLand({ lat, lng })).toBe(false);
  });
});

it('draws the same land in a view after culling what lies outside it', () => {
  const offsetDp = fc.integer({ min: -200, max: 200 });
  const anyScale = fc.constantFrom(0.5, 2, 8, MAX_SCALE);
  const property = fc.property(
    fc.constantFrom(...HONG_KONG_PLACES),
    anyScale,
    offsetDp,
    offsetDp,
    (place, scale, dx, dy) => {
      const [x, y] = [project(place).x * scale, project(place).y * scale];
      const toPosition = (xDp, yDp) => unproject({ x: xDp / scale, y: yDp / scale });
      const probe = toPosition(x + dx, y + dy);
      fc.pre(!isNearShore(probe, 50 + (2 * METRES_PER_UNIT) / scale));

      const drawnRings = buildLandPath(
        { left: x - 200, top: y - 200, right: x + 200, bottom: y + 200 },
        scale,
      )
        .split('Z')
        .map((ring) =>
          Array.from(ring.matchAll(/([-\d.]+) ([-\d.]+)/g), ([, xDp, yDp]) => toPosition(xDp, yDp)),
        )
        .filter((ring) => ring.length > 2);
      expect(isLand(probe, drawnRings)).toBe(isLand(probe));
    },
  );
  fc.assert(property, { seed: 1823, numRuns: 50 });
});

describe.each(Object.entries(CHART_COLOURS))('the %s chart', (_, colours) => {
  function getLuminance(hex) {
    const [red, green, blue] = hex
      .match(/\w\w/g)
      .map((channel) => parseInt(channel, 16) / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  it.each([
    ['coast', 'land', 3],
    ['coast', 'sea', 3],
    ['coast', 'inshore', 3],
    ['landName', 'halo', 7],
    ['seaName', 'halo', 7],
  ])('has a contrast between %s and %s of %d', (first, second, minimum) => {
    const luminances = [first, second].map((name) => getLuminance(colours[name]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(minimum);
  });
});
