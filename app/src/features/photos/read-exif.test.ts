import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { readPhotoMetadata } from './read-exif';

const NOW = Date.UTC(2027, 0, 9);
const readGps = (exif) => readPhotoMetadata(exif, NOW).gps;
const readTakenAt = (exif) => readPhotoMetadata(exif, NOW).takenAt;

const gps = (GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef) => ({
  GPSLatitude,
  GPSLatitudeRef,
  GPSLongitude,
  GPSLongitudeRef,
});

describe('a photo’s GPS', () => {
  it.each([
    ['north and east', gps(22.25, 'N', 113.85, 'E'), 22.25, 113.85],
    ['iOS’s unsigned south and west', gps(8.5, 'S', 34.875, 'W'), -8.5, -34.875],
    ['Android’s signed south and west', gps(-8.5, 'S', -34.875, 'W'), -8.5, -34.875],
    ['the equator', gps(0, 'N', 104.5, 'E'), 0, 104.5],
  ])('reads %s', (_, exif, lat, lng) => {
    expect(readGps(exif)).toEqual({ lat, lng, accuracyM: null });
  });

  it.each([
    ['no tags', {}],
    ['tags that Android wiped', gps(0, '', 0, '')],
    ['0,0', gps(0, 'N', 0, 'E')],
    ['a blank side', gps(22.25, '', 113.85, 'E')],
    ['half a position', gps(22.25, 'N', null, 'E')],
    ['an empty angle', gps('', 'N', 113.85, 'E')],
    ['0/0 fractions', gps(NaN, 'N', NaN, 'E')],
    ['an angle off the globe', gps(122.25, 'N', 113.85, 'E')],
  ])('finds none in %s', (_, exif) => {
    expect(readGps(exif)).toBeNull();
  });

  it.each([
    [4.7, 5],
    ['65', 65],
    ['47210/1000', 48],
    ['0/0', null],
    [0, null],
    [4294967295, null],
  ])('reads the error %j as %j metres', (GPSHPositioningError, metres) => {
    expect(readGps({ ...gps(22, 'N', 114, 'E'), GPSHPositioningError }).accuracyM).toBe(metres);
  });
});

describe('a photo’s time', () => {
  afterEach(() => vi.unstubAllEnvs());
  const HALF_PAST_MIDNIGHT = { DateTimeOriginal: '2027:01:07 00:30:00' };
  function readIn(zone: string, tags = {}) {
    vi.stubEnv('TZ', zone);
    return new Date(readTakenAt({ ...HALF_PAST_MIDNIGHT, ...tags })).toISOString();
  }

  it.each(['UTC', 'Europe/London', 'Asia/Hong_Kong', 'America/Los_Angeles'])(
    'keeps its own zone on a phone set to %s',
    (zone) => {
      const asIos = { OffsetTimeOriginal: '+08:00' };
      const asAndroid = { GPSDateStamp: '2027:01:06', GPSTimeStamp: '16:29:58.06' };
      expect(readIn(zone, asIos)).toBe('2027-01-06T16:30:00.000Z');
      expect(readIn(zone, asAndroid)).toBe('2027-01-06T16:30:00.000Z');
    },
  );

  it.each([
    ['no offset', {}],
    ['a blank offset', { OffsetTimeOriginal: '   :  ' }],
    ['wiped GPS time', { GPSDateStamp: '', GPSTimeStamp: '00:00:00' }],
    ['the time of a stale fix', { GPSDateStamp: '2027:01:06', GPSTimeStamp: '16:12:00' }],
  ])('is the phone’s local time with %s', (_, tags) => {
    expect(readIn('Asia/Hong_Kong', tags)).toBe('2027-01-06T16:30:00.000Z');
    expect(readIn('America/Los_Angeles', tags)).toBe('2027-01-07T08:30:00.000Z');
  });

  it.each([undefined, '', '    :  :     :  :  ', '0000:00:00 00:00:00', '2027:02:30 10:00:00'])(
    'is unknown when the tag is %j',
    (DateTimeOriginal) => expect(readTakenAt({ DateTimeOriginal })).toBeNull(),
  );
});

it('makes a sound answer or none out of any tags', () => {
  const value = fc.oneof(
    fc.string(),
    fc.double(),
    fc.constantFrom('N', 'W', null, '+08:00', '2027:01:07 00:30:00'),
  );
  const names = ['DateTimeOriginal', 'OffsetTimeOriginal', 'GPSDateStamp', ...Object.keys(gps())];
  const tags = fc.record(Object.fromEntries(names.map((name) => [name, value])));
  fc.assert(
    fc.property(tags, (exif) => {
      expect(readTakenAt(exif)).not.toBeNaN();
      expect(Math.abs(readGps(exif)?.lat ?? 0)).toBeLessThanOrEqual(90);
    }),
    { seed: 1, numRuns: 500 },
  );
});
