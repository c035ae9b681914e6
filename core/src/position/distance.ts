import { getDistance } from 'geolib';
import type { Coordinates } from './coordinates';

/** Of latitude, anywhere. */
export const METRES_IN_A_DEGREE = 111_320;

/** Along the surface, to the nearest metre. */
export function metresBetween(a: Coordinates, b: Coordinates): number {
  return getDistance(a, b);
}
