import { expect, it } from 'vitest';
import { fittedSize, MAX_ZOOM, panned, WHOLE_PHOTO, zoomed } from './photo-view';

const frame = { width: 400, height: 600 };
const bounds = { frame, photo: fittedSize({ width: 2000, height: 1500 }, frame) };

it('keeps the spot between the fingers still', () => {
  expect(zoomed(WHOLE_PHOTO, 4, { x: 100, y: -50 }, bounds)).toEqual({ zoom: 4, x: -300, y: 150 });
});

it('never drags the photo out of the frame', () => {
  expect(panned({ x: 0, y: 0, zoom: 2 }, 999, 999, bounds)).toEqual({ zoom: 2, x: 200, y: 0 });
});

it('stops at the closest zoom, and comes back to the whole photo', () => {
  const closest = zoomed(WHOLE_PHOTO, 100, { x: 150, y: 90 }, bounds);
  expect(closest.zoom).toBe(MAX_ZOOM);
  expect(zoomed(closest, 0.001, { x: -20, y: 0 }, bounds)).toEqual(WHOLE_PHOTO);
});
