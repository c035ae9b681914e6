import type { Coordinates } from './coordinates';

/** Hong Kong, Macau, the Pearl River mouth and the islands to the south: a day boat's range. */
export const CHARTED_AREA = { west: 113.4, south: 21.85, east: 114.75, north: 22.8 };

/** True beyond the charted area. A typed position out there is more often a slip than a voyage. */
export function isFarFromHongKong({ lat, lng }: Coordinates): boolean {
  const { west, south, east, north } = CHARTED_AREA;
  return lat < south || lat > north || lng < west || lng > east;
}
