export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Hong Kong keeps no summer time, so a fixed offset is exact.
export const HONG_KONG_OFFSET = '+08:00';
const HONG_KONG_OFFSET_MS = 8 * HOUR_MS;

/** What a clock in Hong Kong shows at an instant: `2027-01-07` and `00:30:00`. */
export function hongKongClock(instant: Date | string | number): { date: string; time: string } {
  const shifted = new Date(new Date(instant).getTime() + HONG_KONG_OFFSET_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 19) };
}

/** The instant at which a `YYYY-MM-DD` day begins in Hong Kong. */
export function startOfHongKongDay(date: string): Date {
  return new Date(`${date}T00:00:00${HONG_KONG_OFFSET}`);
}
