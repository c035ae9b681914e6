import { CHARTED_AREA, isFarFromHongKong } from '@tidecall/core/position/charted-area';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import { getPlanarDistanceM } from '@tidecall/core/position/distance';
import { PLACES } from '@tidecall/core/position/places';
import { HONG_KONG_BOUNDARY } from '@tidecall/core/position/regions';
import type { Spot } from '../position/pin';
import { type Size, clamp, METRES_PER_UNIT, project, type Point } from './projection';

/** The chart point at the middle of the view, and how many dp a chart unit takes. */
export interface Camera extends Point {
  scale: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Limits extends Box {
  minScale: number;
}

/** In dp. */
export const PIN_SIZE = { width: 30, height: 40 };
// 5 m to the dp. Any closer would suggest a precision that the coastline lacks.
export const MAX_SCALE = METRES_PER_UNIT / 5;
// The opening view reaches from the pin past its nearest place, within these limits.
const MIN_PIN_REACH_M = 1200;
const MAX_PIN_REACH_M = 4000;
const EDGE_ROOM = 1.5;
// Keeps a track's ends clear of the controls on a small map.
const TRACK_ROOM = 2;

export function boxAround(points: Point[]): Box {
  return points.reduce(
    (box, { x, y }) => ({
      left: Math.min(box.left, x),
      top: Math.min(box.top, y),
      right: Math.max(box.right, x),
      bottom: Math.max(box.bottom, y),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

export function overlaps(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

const CHART_CORNERS = [
  project({ lat: CHARTED_AREA.north, lng: CHARTED_AREA.west }),
  project({ lat: CHARTED_AREA.south, lng: CHARTED_AREA.east }),
];
export const CHART_BOX = boxAround(CHART_CORNERS);

function showing({ left, top, right, bottom }: Box, size: Size, room = 1): Camera {
  const scale = Math.min(size.width / (right - left), size.height / (bottom - top)) / room;
  return { x: (left + right) / 2, y: (top + bottom) / 2, scale: Math.min(scale, MAX_SCALE) };
}

/** The view can roam over the charted area, and out to anything marked beyond it. */
export function limitsFor(marked: Coordinates[], size: Size): Limits {
  const beyond = marked.filter(isFarFromHongKong).map(project);
  const box = boxAround([...CHART_CORNERS, ...beyond]);
  return { ...box, minScale: showing(box, size, beyond.length > 0 ? EDGE_ROOM : 1).scale };
}

export function within(limits: Limits, camera: Camera): Camera {
  'worklet';
  return {
    x: clamp(camera.x, limits.left, limits.right),
    y: clamp(camera.y, limits.top, limits.bottom),
    scale: clamp(camera.scale, limits.minScale, MAX_SCALE),
  };
}

/** Around the pin and `trackPoints` if there is a pin, else all of Hong Kong. A far pin is shown with Hong Kong beside it. */
export function openingCamera(
  pin: Spot | null | undefined,
  markers: Coordinates[],
  size: Size,
  trackPoints: Coordinates[] = [],
): Camera {
  if (!pin) {
    const nearby = markers.filter((marker) => !isFarFromHongKong(marker));
    return showing(boxAround([...HONG_KONG_BOUNDARY.flat(), ...nearby].map(project)), size, 1.08);
  }
  const limits = limitsFor([pin], size);
  if (isFarFromHongKong(pin)) return showing(limits, size, EDGE_ROOM);
  const { x, y } = project(pin);
  const nearestPlaceM = Math.min(...PLACES.map((place) => getPlanarDistanceM(place, pin)));
  const contextM = clamp(nearestPlaceM * EDGE_ROOM, MIN_PIN_REACH_M, MAX_PIN_REACH_M);
  const reach = Math.max(contextM, (pin.accuracyM ?? 0) * EDGE_ROOM) / METRES_PER_UNIT;
  const aroundPin = showing(
    { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach },
    size,
  );
  const aroundTrack = showing(boxAround([pin, ...trackPoints].map(project)), size, TRACK_ROOM);
  return within(limits, { ...aroundTrack, scale: Math.min(aroundPin.scale, aroundTrack.scale) });
}

export function toScreen(point: Point, camera: Camera, size: Size): Point {
  'worklet';
  return {
    x: (point.x - camera.x) * camera.scale + size.width / 2,
    y: (point.y - camera.y) * camera.scale + size.height / 2,
  };
}

export function fromScreen(point: Point, camera: Camera, size: Size): Point {
  'worklet';
  return {
    x: camera.x + (point.x - size.width / 2) / camera.scale,
    y: camera.y + (point.y - size.height / 2) / camera.scale,
  };
}

/** Zooms so that the chart point `focus` stays where it is on the screen. */
export function zoomedAbout(focus: Point, factor: number, camera: Camera, limits: Limits): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, limits.minScale, MAX_SCALE);
  const shrink = camera.scale / scale;
  return within(limits, {
    x: focus.x + (camera.x - focus.x) * shrink,
    y: focus.y + (camera.y - focus.y) * shrink,
    scale,
  });
}
