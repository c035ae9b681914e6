import { FAST_CLOCK_ALLOWANCE_MS } from '@tidecall/core/reports/limits';
import { DAY_MS, HONG_KONG_OFFSET, MINUTE_MS } from '@tidecall/core/time';
import { isRealPlace, type Spot } from '../../models/position/pin';
import type { Exif } from '../../services/photo-library/photo-library';

export interface PhotoMetadata {
  /** When the shutter fired, in milliseconds since 1970. Null if no tag gives a possible time. */
  takenAt: number | null;
  gps: Spot | null;
  /** `gps` is marked void, or was measured well before the shutter. */
  isGpsUnreliable: boolean;
}

const DATE_TIME = /^(\d{4})[:./-](\d\d?)[:./-](\d\d?)[\sT]+(\d\d?):(\d\d?):(\d\d?)/;
const UTC_OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;
// EXIF dates from 1995. An earlier time is the epoch of a clock that was never set.
const MIN_TIME = Date.UTC(1995, 0);
// It allows for a camera clock that has drifted.
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
// A GPS date this far behind is wrong rather than stale: a week rollover puts it 19.6 years back.
const WRONG_GPS_DATE_MS = 365 * DAY_MS;
// Beyond this, the figure is a camera's way of saying "unknown".
const MAX_ERROR_M = 1_000_000;

/** Returns `YYYY-MM-DDTHH:MM:SS`, or null for blanks, zeros and days that don't exist. */
function parseDateTime(text: unknown): string | null {
  const parts = DATE_TIME.exec(String(text).trim())?.slice(1) ?? [];
  const [year, month, day, ...time] = parts.map((part) => part.padStart(2, '0'));
  const dateTime = `${year}-${month}-${day}T${time.join(':')}`;
  return new Date(`${dateTime}Z`).getUTCDate() === Number(day) ? dateTime : null;
}

/** Android drops the offset tag. The zone is then the phone's, or else Hong Kong's. */
function listClockReadings(exif: Exif): number[] {
  const dateTime = parseDateTime(exif.DateTimeOriginal) ?? parseDateTime(exif.DateTimeDigitized);
  if (!dateTime) return [];
  const statedOffset = String(exif.OffsetTimeOriginal).trim();
  const offsets = UTC_OFFSET.test(statedOffset) ? [statedOffset] : ['', HONG_KONG_OFFSET];
  return offsets.map((offset) => Date.parse(dateTime + offset));
}

function readGpsTime(exif: Exif): number {
  const dateTime = parseDateTime(`${exif.GPSDateStamp} ${exif.GPSTimeStamp}`);
  return dateTime ? Date.parse(`${dateTime}Z`) : NaN;
}

/** Weighs the camera's clock against the time of its fix. Either can be wrong. */
function readShutterTime(exif: Exif, now: number): { takenAt: number | null; isFixStale: boolean } {
  const isPossible = (time: number) => time >= MIN_TIME && time <= now + FAST_CLOCK_ALLOWANCE_MS;
  const readings = listClockReadings(exif).filter(isPossible);
  const gpsTime = readGpsTime(exif);
  if (!isPossible(gpsTime)) return { takenAt: readings[0] ?? null, isFixStale: false };

  const agreed = readings.find((reading) => Math.abs(reading - gpsTime) <= MAX_FIX_AGE_MS);
  // A fix can't be later than the shutter, so a clock behind the GPS time is slow.
  const takenAt = agreed ?? Math.max(readings[0] ?? gpsTime, gpsTime);
  const fixAgeMs = takenAt - gpsTime;
  return { takenAt, isFixStale: fixAgeMs > MAX_FIX_AGE_MS && fixAgeMs < WRONG_GPS_DATE_MS };
}

/** Android gives some numbers as fractions in text, such as "4721/1000". */
function readNumber(value: unknown): number {
  const [numerator = '', denominator = '1'] = String(value).split('/');
  return numerator.trim() === '' ? NaN : Number(numerator) / Number(denominator);
}

/** iOS gives the angle unsigned and Android signed. A blank hemisphere means that GPS was wiped. */
function readAngle(value: unknown, hemisphere: unknown, [positive, negative]: string[]): number {
  const letter = String(hemisphere).trim().toUpperCase();
  if (letter === negative) return -Math.abs(readNumber(value));
  return letter === positive ? readNumber(value) : NaN;
}

function readGps(exif: Exif): Spot | null {
  const lat = readAngle(exif.GPSLatitude, exif.GPSLatitudeRef, ['N', 'S']);
  const lng = readAngle(exif.GPSLongitude, exif.GPSLongitudeRef, ['E', 'W']);
  const errorM = readNumber(exif.GPSHPositioningError);
  const accuracyM = errorM > 0 && errorM <= MAX_ERROR_M ? Math.ceil(errorM) : null;
  return isRealPlace({ lat, lng }) ? { lat, lng, accuracyM } : null;
}

/** `takenAt` is never later than `now`. */
export function readPhotoMetadata(exif: Exif, now: number): PhotoMetadata {
  const { takenAt, isFixStale } = readShutterTime(exif, now);
  const gps = readGps(exif);
  // Drones write "void" on good fixes too, so the position is kept for the reporter to judge.
  const isVoid = String(exif.GPSStatus).trim().toUpperCase() === 'V';
  return {
    takenAt: takenAt === null ? null : Math.min(takenAt, now),
    gps,
    isGpsUnreliable: gps !== null && (isVoid || isFixStale),
  };
}
