import { drawStamp } from '@tidecall/api/server/photos/stamp';
import { describePosition } from '@tidecall/core/position/describe';
import { hongKongClock, HOUR_MS } from '@tidecall/core/time';
import sharp from 'sharp';
import { expectAccessible } from './support/access';
import { answer, fileReport, openCapture, openDetails, submit } from './support/flow';
import { expect, test } from './support/journey';
import { OFF_TAI_O } from './support/phone';
import { makeLibraryPhoto, pickFromLibrary } from './support/photos';
import { waitForSubmittedReport } from './support/submitted-report';

/** Counts the pixels in the lower right corner of `jpeg` that differ from a stamp of `lines`. */
async function countStampMismatches(jpeg: Buffer, lines: string[]) {
  const size = await sharp(jpeg).metadata();
  const { input, raw } = await drawStamp(lines, size);
  const { width, height } = raw;
  const corner = { left: size.width - width, top: size.height - height, width, height };
  const actualPixels = await sharp(jpeg).extract(corner).greyscale().raw().toBuffer();
  const label = await sharp(input, { raw }).greyscale().raw().toBuffer();
  return actualPixels.filter((grey, index) => Math.abs(grey - label[index]) > 100).length;
}

test('Check 4: a photo carries time, date and coordinates, and the uploaded image shows the stamp', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({ signedInAs: mei });
  const { page, tap, text } = phone;
  await openCapture(phone, 'injured');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  const stream = await page.locator('video').evaluateHandle((video) => video.srcObject);
  const before = Date.now();
  await tap('Take photo');
  const after = Date.now();
  await expectAccessible(page);
  await tap('View photo 1');
  await expect(text(/Hong Kong time\s22\.24710, 113\.84020$/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await tap('Continue');
  await answer(phone);
  await expect(page.locator('video')).toHaveCount(0);
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
  await submit(phone);

  const {
    id,
    photos: [photo],
  } = await waitForSubmittedReport(mei);
  expect(photo).toMatchObject({ ...OFF_TAI_O, locationEstimated: false });
  expect(Date.parse(photo.takenAt)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(photo.takenAt)).toBeLessThanOrEqual(after);
  const { body: jpeg } = await mei.get(`/reports/${id}/photos/${photo.id}`);
  const { date, time } = hongKongClock(photo.takenAt);
  const when = `${date} ${time} +08:00`;
  expect(await countStampMismatches(jpeg, [when, '22.24710, 113.84020'])).toBe(0);
  expect(await countStampMismatches(jpeg, [when, '22.24710, 114.84020'])).toBeGreaterThan(0);
});

test('with the camera refused, a large sideways photo from the library brings its own time and place', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({
    signedInAs: mei,
    permissions: ['geolocation'],
    timezoneId: 'Europe/London',
  });
  const { page, tap, text } = phone;
  const uploadedBytes = await page.evaluateHandle(() => {
    const bytes = {};
    const { send, setRequestHeader } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.setRequestHeader = function (name, value) {
      if (name.toLowerCase() === 'upload-length') bytes.full = Number(value);
      setRequestHeader.call(this, name, value);
    };
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) bytes[body.get('kind')] = body.get('file').size;
      send.call(this, body);
    };
    return bytes;
  });
  await openCapture(phone, 'dead');
  await expect(text('The camera isn’t allowed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take photo' })).toHaveCount(0);
  await expectAccessible(page);
  await tap('Open settings');
  await expect(text('allow the camera in the browser’s site settings')).toBeVisible();

  const gps = { lat: 22.175, lng: 114.125 };
  const takenAt = new Date(Date.now() - 3 * HOUR_MS).setMilliseconds(0);
  const noisyImage = { width: 2400, height: 1800, grain: 40, orientation: 6 };
  await pickFromLibrary(phone, [await makeLibraryPhoto({ takenAt, gps, ...noisyImage })]);
  await expect(text('1 of 5')).toBeVisible();
  await tap('Continue');
  await answer(phone);
  await submit(phone);

  const observedAt = new Date(takenAt).toISOString();
  expect(await waitForSubmittedReport(mei)).toMatchObject({
    ...gps,
    observedAt,
    photos: [{ ...gps, takenAt: observedAt, locationEstimated: false, width: 1536, height: 2048 }],
  });
  const { full, preview } = await uploadedBytes.jsonValue();
  expect(full).toBeLessThanOrEqual(1_000_000);
  expect(preview).toBeLessThanOrEqual(40_000);
});

test('an unreadable file is reported, and the other picks are kept', async ({ openPhone }) => {
  const phone = await openPhone();
  await openCapture(phone, 'sighting');
  await pickFromLibrary(phone, [Buffer.from('not a photo'), await makeLibraryPhoto({})]);
  await expect(phone.text('A photo couldn’t be read')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /^View photo/ })).toHaveCount(1);
});

test('a photo that is still saving when Capture is left makes a quick Submit', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  const phone = await openPhone({ signedInAs: mei });
  const { page, tap } = phone;
  await openDetails(phone, 'sighting');
  await answer(phone);
  const resumeEncoding = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      void promise.then(() => toBlob.apply(this, args));
    };
    return resolve;
  });
  for (const label of ['Add a photo', 'Take photo']) await tap(label);
  await page.goBack();
  await tap('Submit');
  await resumeEncoding.evaluate((resume) => resume());
  expect((await waitForSubmittedReport(mei)).photos).toHaveLength(1);
});

test('the viewer steps to a photo, zooms it and removes it', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, tap } = phone;
  await openCapture(phone, 'sighting');
  await tap('Take photo');
  await pickFromLibrary(phone, [await makeLibraryPhoto({ width: 320, height: 240 })]);
  await expect(page.getByRole('button', { name: 'View photo 2' })).toBeVisible();
  await tap('View photo 1');
  await tap('Next photo');
  const image = page.getByRole('img', { name: 'Photo 2 of 2' });
  await expect(image).toHaveJSProperty('naturalWidth', 320);
  await page.getByRole('dialog').getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(async () => (await image.boundingBox()).width).toBe(720);
  for (const label of ['Remove', 'Remove photo']) await tap(label);
  await expect(page.getByRole('button', { name: /^View photo/ })).toHaveCount(1);
});

test('Edit shows the server’s copy of a photo that is not on the phone', async ({
  server,
  openPhone,
}) => {
  const mei = await server.signUp('mei');
  await fileReport(await openPhone({ signedInAs: mei }), 'dead');
  const { id } = await waitForSubmittedReport(mei);
  const { page, tap } = await openPhone({ signedInAs: mei, path: `/my-reports/${id}` });
  await tap('Edit report');
  const thumbnail = page.getByRole('button', { name: 'View photo 1' }).locator('img');
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a laptop with no camera, far from Hong Kong, can still walk the flow in the preview', async ({
  openPhone,
}) => {
  const phone = await openPhone({ permissions: [], viewport: { width: 1100, height: 800 } });
  const { page, tap, text } = phone;
  await page.evaluate(() => void (navigator.mediaDevices.enumerateDevices = async () => []));
  await page.getByLabel('Pretend this phone is').selectOption('At sea off Tai O');
  await openCapture(phone, 'injured');
  await tap('Take photo');
  await tap('Continue');
  await expect(text(describePosition(OFF_TAI_O, 'en'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
});
