import fc from 'fast-check';
import { metresBetween } from '@tidecall/core/position/distance';
import { HONG_KONG_BOUNDARY } from '@tidecall/core/position/regions';
import { expect, it } from 'vitest';
import { fromScreen, limitsFor, MAX_SCALE, openingCamera, toScreen, zoomedAbout } from './camera';
import { getHandAccuracyM, getScaleBar, METRES_PER_UNIT, project, unproject } from './projection';

const SIZE = { width: 360, height: 420 };
const OFF_TAI_O = { lat: 22.2476, lng: 113.8548, accuracyM: 8 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const inHongKong = fc.record({ lat: between(22.14, 22.56), lng: between(113.82, 114.5) });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });

function isShown(position, camera) {
  const { x, y } = toScreen(project(position), camera, SIZE);
  return x >= 0 && y >= 0 && x <= SIZE.width && y <= SIZE.height;
}

it('reads a tap as the position that is drawn there', () => {
  holds(inHongKong, inHongKong, between(0.3, MAX_SCALE), (position, middle, scale) => {
    const camera = { ...project(middle), scale };
    const tapped = unproject(fromScreen(toScreen(project(position), camera, SIZE), camera, SIZE));
    expect(tapped).toEqual({
      lat: expect.closeTo(position.lat, 7),
      lng: expect.closeTo(position.lng, 7),
    });
  });
});

it('draws distances true to half a percent, with north up and east to the right', () => {
  holds(inHongKong, inHongKong, (from, to) => {
    const [a, b] = [project(from), project(to)];
    const drawnM = Math.hypot(a.x - b.x, a.y - b.y) * METRES_PER_UNIT;
    expect(Math.abs(drawnM - metresBetween(from, to))).toBeLessThanOrEqual(1 + drawnM * 0.005);
    expect((b.x - a.x) * (to.lng - from.lng)).toBeGreaterThanOrEqual(0);
    expect((b.y - a.y) * (to.lat - from.lat)).toBeLessThanOrEqual(0);
  });
});

it('opens on all of Hong Kong when there is no pin, whatever is marked far away', () => {
  const camera = openingCamera(null, [{ lat: 0, lng: 0 }], SIZE);
  expect(HONG_KONG_BOUNDARY.flat().every((corner) => isShown(corner, camera))).toBe(true);
  expect(isShown({ lat: 22.19, lng: 113.54 }, camera)).toBe(false);
});

it('opens wide enough for a rough fix’s whole circle', () => {
  const nineKilometresEast = { ...OFF_TAI_O, lng: OFF_TAI_O.lng + 0.087 };
  expect(isShown(nineKilometresEast, openingCamera(OFF_TAI_O, [], SIZE))).toBe(false);
  const rough = { ...OFF_TAI_O, accuracyM: 9000 };
  expect(isShown(nineKilometresEast, openingCamera(rough, [], SIZE))).toBe(true);
});

it('shows a far pin with Hong Kong beside it', () => {
  const slip = { lat: 22.175, lng: 14.125, accuracyM: 80 };
  const camera = openingCamera(slip, [], SIZE);
  expect([isShown(slip, camera), isShown(OFF_TAI_O, camera)]).toEqual([true, true]);
});

it('zooms about the fingers, and no closer than the coastline deserves', () => {
  const camera = openingCamera(OFF_TAI_O, [], SIZE);
  const focus = fromScreen({ x: 50, y: 300 }, camera, SIZE);
  const closest = zoomedAbout(focus, 1000, camera, limitsFor([], SIZE));
  expect(METRES_PER_UNIT / closest.scale).toBeCloseTo(5);
  expect(toScreen(focus, closest, SIZE)).toEqual({ x: expect.closeTo(50), y: expect.closeTo(300) });
});

it('opens on the whole of a track', () => {
  const trackStart = { lat: 22.35, lng: 113.89 };
  const camera = openingCamera(OFF_TAI_O, [], SIZE, [trackStart, OFF_TAI_O]);
  expect([isShown(trackStart, camera), isShown(OFF_TAI_O, camera)]).toEqual([true, true]);
});

it.each([
  [10, 500, 50],
  [25, 2000, 80],
  [200, 10_000, 50],
])('at %d m to the dp, the scale bar is %d m and %d dp', (metresPerDp, metres, width) => {
  expect(getScaleBar(metresPerDp)).toEqual({ metres, width });
});

it('never rates a pin placed by hand better than the map, nor than a fingertip', () => {
  expect(getHandAccuracyM(10, 400)).toBe(420);
  expect(getHandAccuracyM(200, 400)).toBe(2440);
});
