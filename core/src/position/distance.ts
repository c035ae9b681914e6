import { getDistance } from 'geolib';
import type { Coordinates } from './coordinates';

/** Of latitude, anywhere. */
export const METRES_IN_A_DEGREE = 111_320;

/** Along the surface, to the nearest metre. */
export function metresBetween(a: Coordinates, b: Coordinates): number {
  return getDistance(a, b);
}

/** Approximates `metresBetween` for points within the charted area, at a fraction of its cost. */
export function getPlanarDistanceM(a: Coordinates, b: Coordinates): number {
  const eastDegrees = (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(a.lat - b.lat, eastDegrees) * METRES_IN_A_DEGREE;
}
