import { isPointInPolygon, wktToPolygon } from 'geolib';
import { isFarFromHongKong } from './charted-area';
import type { Coordinates } from './coordinates';
import { HONG_KONG_WATERS } from './hong-kong-waters';

export const DEFAULT_REGION = 'hong-kong';

/** The corners of a bundled outline, which is stored as well-known text. */
export function cornersOf(outline: string): Coordinates[] {
  return wktToPolygon(outline).map(({ latitude, longitude }) => ({
    lat: latitude,
    lng: longitude,
  }));
}

/** Hong Kong's land and waters. Good to about 50 m, and not a legal boundary. */
export const HONG_KONG_BOUNDARY = HONG_KONG_WATERS.map(cornersOf);

export function regionOf(position: Coordinates): string | null {
  if (isFarFromHongKong(position)) return null;
  const isInside = HONG_KONG_BOUNDARY.some((corners) => isPointInPolygon(position, corners));
  return isInside ? DEFAULT_REGION : null;
}
