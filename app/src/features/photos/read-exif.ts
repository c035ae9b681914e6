import { HOUR_MS, MINUTE_MS } from '@tidecall/core/time';
import { isRealPlace, type Spot } from '../../models/position/pin';
import type { Exif } from '../../services/photo-library/photo-library';

const DATE_TIME = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const ZONE_STEP_MS = 30 * MINUTE_MS;
const WIDEST_ZONE_MS = 14 * HOUR_MS;
// Beyond this, the figure is a camera's way of saying "unknown".
const WIDEST_ERROR_M = 1_000_000;

/** A clock's reading as if it were UTC. NaN for blanks, zeros and days that don't exist. */
function readClock(text: unknown): number {
  const [, year, month, day, time] = DATE_TIME.exec(String(text).trim()) ?? [];
  const reading = Date.parse(`${year}-${month}-${day}T${time}Z`);
  return new Date(reading).getUTCDate() === Number(day) ? reading : NaN;
}

/** Android drops the offset tag, but the satellites' time gives the zone away when the fix was fresh. */
function offsetOf(exif: Exif, clock: number): number | null {
  const stated = String(exif.OffsetTimeOriginal).trim();
  if (OFFSET.test(stated)) return -Date.parse(`1970-01-01T00:00:00${stated}`);
  const gapMs = clock - readClock(`${exif.GPSDateStamp} ${exif.GPSTimeStamp}`);
  const zoneMs = Math.round(gapMs / ZONE_STEP_MS) * ZONE_STEP_MS;
  return Math.abs(gapMs - zoneMs) <= MINUTE_MS && Math.abs(zoneMs) <= WIDEST_ZONE_MS
    ? zoneMs
    : null;
}

/** When the shutter fired, in milliseconds since 1970. A time with no zone is the phone's local time. */
export function readTakenAt(exif: Exif): number | null {
  const clock = [exif.DateTimeOriginal, exif.DateTimeDigitized]
    .map(readClock)
    .find(Number.isFinite);
  if (clock === undefined) return null;
  const offsetMs = offsetOf(exif, clock);
  return offsetMs === null
    ? Date.parse(new Date(clock).toISOString().replace('Z', ''))
    : clock - offsetMs;
}

/** Android gives some numbers as fractions in text, such as "4721/1000". */
function readNumber(value: unknown): number {
  const [top = '', bottom = '1'] = String(value).split('/');
  return top.trim() === '' ? NaN : Number(top) / Number(bottom);
}

/** iOS gives the angle unsigned and Android signed. A blank side means that GPS was wiped. */
function readAngle(value: unknown, side: unknown, [positive, negative]: string[]): number {
  const letter = String(side).trim().toUpperCase();
  if (letter === negative) return -Math.abs(readNumber(value));
  return letter === positive ? readNumber(value) : NaN;
}

export function readGps(exif: Exif): Spot | null {
  const lat = readAngle(exif.GPSLatitude, exif.GPSLatitudeRef, ['N', 'S']);
  const lng = readAngle(exif.GPSLongitude, exif.GPSLongitudeRef, ['E', 'W']);
  const errorM = readNumber(exif.GPSHPositioningError);
  const accuracyM = errorM > 0 && errorM <= WIDEST_ERROR_M ? Math.ceil(errorM) : null;
  return isRealPlace({ lat, lng }) ? { lat, lng, accuracyM } : null;
}
