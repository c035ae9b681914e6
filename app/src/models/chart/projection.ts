import type { Coordinates } from '@tidecall/core/position/coordinates';
import { METRES_IN_A_DEGREE } from '@tidecall/core/position/distance';

/** East and south, in chart units or in dp on the screen. */
export interface Point {
  x: number;
  y: number;
}

const ORIGIN = { lat: 22.3, lng: 114 };
const UNITS_PER_DEGREE_NORTH = 1000;
// The cosine of Hong Kong's latitude is 0.925.
const UNITS_PER_DEGREE_EAST = 925;

export const METRES_PER_UNIT = METRES_IN_A_DEGREE / UNITS_PER_DEGREE_NORTH;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function project({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - ORIGIN.lng) * UNITS_PER_DEGREE_EAST,
    y: (ORIGIN.lat - lat) * UNITS_PER_DEGREE_NORTH,
  };
}

export function unproject({ x, y }: Point): Coordinates {
  return {
    lat: clamp(ORIGIN.lat - y / UNITS_PER_DEGREE_NORTH, -90, 90),
    lng: clamp(ORIGIN.lng + x / UNITS_PER_DEGREE_EAST, -180, 180),
  };
}

// How far a fingertip lands from where it was aimed.
const FINGER_SLIP_DP = 12;

/** The accuracy of a pin placed by hand: the finger's slip at this zoom, and the map's own error. */
export function getHandAccuracyM(metresPerDp: number, mapErrorM: number): number {
  return Math.ceil(Math.hypot(FINGER_SLIP_DP * metresPerDp, mapErrorM) / 10) * 10;
}

export interface Size {
  width: number;
  height: number;
}

const LONGEST_BAR_DP = 80;

/** The longest bar that stands for 1, 2 or 5 times a power of ten metres. */
export function getScaleBar(metresPerDp: number): { metres: number; width: number } {
  const maxMetres = metresPerDp * LONGEST_BAR_DP;
  const power = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = ([5, 2].find((figure) => figure * power <= maxMetres) ?? 1) * power;
  return { metres, width: metres / metresPerDp };
}
