import { getDistance } from 'geolib';
import type { Coordinates } from './coordinates';

/** Along the surface, to the nearest metre. */
export function metresBetween(a: Coordinates, b: Coordinates): number {
  return getDistance(a, b);
}
