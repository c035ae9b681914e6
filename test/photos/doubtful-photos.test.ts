import { readPhotoMetadata } from '@tidecall/app/src/features/photos/read-exif';
import sharp from 'sharp';
import { beforeEach, expect, it, vi } from 'vitest';
import { readPickerExif } from '../../dev/app/picker-exif';
import { BEGUN_AT, createDraft, OFF_TAI_O, toIsoTime } from '../position/draft-driver';

const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '22/1 15/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '114/1 15/1 0/1',
};
const PHOTO_POSITION = { lat: 22.25, lng: 114.25 };
const AT_13_00 = '2027:01:09 13:00:00';
const SEEN_13_00 = '2027-01-09T05:00:00.000Z';

beforeEach(() => void vi.stubEnv('TZ', 'Asia/Hong_Kong'));

const makeGpsTime = (GPSDateStamp: string, utcHour: number) => ({
  GPSDateStamp,
  GPSTimeStamp: `${utcHour}/1 0/1 0/1`,
});

/** Writes the tags into a JPEG, and picks it into a draft begun at 13:15 with an 8 m fix. */
async function pickTaggedPhoto(DateTimeOriginal: string | null, gpsTags = null) {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .withExif({
      ...(DateTimeOriginal && { IFD2: { DateTimeOriginal } }),
      ...(gpsTags && { IFD3: { ...GPS_TAGS, ...gpsTags } }),
    })
    .jpeg()
    .toBuffer();
  const exif = readPickerExif(new Uint8Array(jpeg).buffer);
  const { takenAt, gps, isGpsUnreliable } = readPhotoMetadata(exif, BEGUN_AT);
  const draft = createDraft();
  draft.receiveFix(1, OFF_TAI_O, 8);
  draft.pickPhoto(takenAt && (takenAt - BEGUN_AT) / 1000, gps, { isGpsUnreliable });
  return draft;
}

it.each([
  ['27 hours old', makeGpsTime('2027:01:08', 2)],
  ['3 hours old, which is not a time zone', makeGpsTime('2027:01:09', 2)],
  ['marked void', { GPSStatus: 'V' }],
])('asks about a fix that is %s, and keeps the camera’s time', async (_case, gpsTags) => {
  const draft = await pickTaggedPhoto(AT_13_00, gpsTags);
  expect(draft.form).toMatchObject({ pin: null, observedAt: SEEN_13_00 });
  expect(draft.getPlaceQuestion()).toMatchObject({ doubt: 'unreliable_gps', pin: PHOTO_POSITION });
});

it('sends a position with an error of 3.5 km as an estimate', async () => {
  const draft = await pickTaggedPhoto(AT_13_00, { GPSHPositioningError: '3500/1' });
  const estimate = { ...PHOTO_POSITION, locationEstimated: true };
  expect(draft.submit().submission).toMatchObject({
    ...estimate,
    accuracyM: 3500,
    photos: [estimate],
  });
});

it.each([
  ['1970:01:01 00:00:00', 'undated'],
  ['2031:05:01 09:00:00', 'undated'],
  ['1998:01:01 00:00:00', 'too_old'],
])('asks about the date %s, and stamps the answer', async (dateTime, doubt) => {
  const draft = await pickTaggedPhoto(dateTime);
  expect(draft.getTimeQuestion().doubt).toBe(doubt);
  draft.setTime(-3600);
  draft.answerYes();
  expect(draft.submit().submission.photos).toMatchObject([
    { takenAt: toIsoTime(-3600), timeEstimated: true },
  ]);
});

it.each([
  ['the GPS time when the clock was reset', '2016:01:01 00:03:00', makeGpsTime('2027:01:09', 5)],
  ['the GPS time when there is no other', null, makeGpsTime('2027:01:09', 5)],
  ['the clock when the GPS date is 19 years behind', AT_13_00, makeGpsTime('2007:05:26', 5)],
  ['the clock when the GPS date is 19 years ahead', AT_13_00, makeGpsTime('2046:08:25', 5)],
])('takes %s, and asks nothing', async (_case, dateTime, gpsTags) => {
  const draft = await pickTaggedPhoto(dateTime, gpsTags);
  expect(draft.submit().submission).toMatchObject({
    ...PHOTO_POSITION,
    locationEstimated: false,
    observedAt: SEEN_13_00,
    photos: [{ takenAt: SEEN_13_00, timeEstimated: false }],
  });
});

it('reads a dotted date', async () => {
  const draft = await pickTaggedPhoto('2008.07.10  15:16:55');
  expect(draft.form.observedAt).toBe('2008-07-10T07:16:55.000Z');
});
