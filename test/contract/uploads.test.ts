import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@tidecall/api/server/limits/sizes';
import { STORAGE_KEY_HEADER } from '@tidecall/core/uploads';
import { expect, test } from 'vitest';
import { incidentBody, listedPhoto } from '../support/samples';
import { createTusClient } from '../uploads/tus-client';
import { refusal, SMALL_JPEG } from './client';
import { describeContract } from './describe-contract';

const SPLIT_OFFSET = 1000;
const [FIRST_PART, LAST_PART] = [
  SMALL_JPEG.subarray(0, SPLIT_OFFSET),
  SMALL_JPEG.subarray(SPLIT_OFFSET),
];

describeContract('resumable uploads', (api) => {
  async function startUpload(length = SMALL_JPEG.length) {
    const tus = createTusClient(api.url, api.reporter.accessToken);
    const report = incidentBody();
    const [photo] = report.photos;
    await api.reporter.submit(report);
    const { path } = await tus.create(report, photo, length);
    expect(await tus.patch(path, 0, FIRST_PART)).toMatchObject({
      status: 204,
      offset: SPLIT_OFFSET,
    });
    return { tus, report, photo, path, finish: () => tus.patch(path, SPLIT_OFFSET, LAST_PART) };
  }

  test('the last PATCH is answered once the photo is stored', async () => {
    const { report, finish } = await startUpload();
    const { headers } = await finish();
    expect(await api.reporter.read(report)).toMatchObject({
      state: 'submitted',
      photos: [{ stored: 'full', storageKey: headers.get(STORAGE_KEY_HEADER) }],
    });
  });

  test('a second POST gives the same relative address, and keeps the bytes', async () => {
    const { tus, report, photo, path } = await startUpload();
    expect(path).toMatch(/^uploads\/[\w-]+$/);
    const repeat = await tus.create(report, photo, SMALL_JPEG.length);
    expect(repeat).toMatchObject({ status: 201, path, offset: SPLIT_OFFSET });
  });

  test('after a lost last response, HEAD and POST both say that the upload is complete', async () => {
    const { tus, report, photo, path, finish } = await startUpload();
    await finish();
    expect((await tus.head(path)).offset).toBe(SMALL_JPEG.length);
    expect((await tus.create(report, photo, SMALL_JPEG.length)).offset).toBe(SMALL_JPEG.length);
  });

  test.each([
    ['at another offset', 0, LAST_PART, refusal(409, 'upload_conflict')],
    ['past the length', SPLIT_OFFSET, SMALL_JPEG, refusal(413, 'too_large')],
  ])('a PATCH %s is refused and writes nothing', async (_description, offset, bytes, expected) => {
    const { tus, path } = await startUpload();
    expect(await tus.patch(path, offset, bytes)).toMatchObject(expected);
    expect(await tus.head(path)).toMatchObject({ status: 200, offset: SPLIT_OFFSET });
  });

  test.each([
    [{ 'Upload-Length': MAX_PHOTO_BYTES + 1 }, refusal(413, 'too_large')],
    [{ 'Tus-Resumable': '' }, refusal(412, 'unsupported_version')],
    [{ 'Upload-Metadata': `reportId ${btoa('../x')}` }, refusal(422, 'validation_failed')],
  ])('a POST with %j is refused', async (headers, expected) => {
    const { tus, report, photo } = await startUpload();
    expect(await tus.create(report, photo, 100, headers)).toMatchObject(expected);
  });

  test('a photo that the report does not list is 409', async () => {
    const { tus, report } = await startUpload();
    expect(await tus.create(report, listedPhoto(), 100)).toMatchObject(
      refusal(409, 'photo_not_listed'),
    );
  });

  test('a file that is not a whole JPEG is 422, and its upload is gone', async () => {
    const { tus, path } = await startUpload(SMALL_JPEG.length - 300);
    expect(await tus.patch(path, SPLIT_OFFSET, LAST_PART.subarray(0, -300))).toMatchObject(
      refusal(422, 'validation_failed', { file: 'not_a_jpeg' }),
    );
    expect((await tus.head(path)).status).toBe(404);
  });

  test.each([
    ['nobody', 401],
    ['stranger', 404],
    ['reviewer', 404],
  ])('%s gets %i from each route', async (role, expectedStatus) => {
    const { report, photo, path } = await startUpload();
    const tus = createTusClient(api.url, api[role].accessToken);
    const responses = [
      await tus.create(report, photo, SMALL_JPEG.length),
      await tus.head(path),
      await tus.patch(path, SPLIT_OFFSET, LAST_PART),
    ];
    expect(responses.map(({ status }) => status)).toEqual(Array(3).fill(expectedStatus));
  });

  test('a PATCH after the report is deleted is 410', async () => {
    const { report, finish } = await startUpload();
    await api.reporter.remove(report);
    expect(await finish()).toMatchObject(refusal(410, 'report_deleted'));
  });

  test("an update's photo uses the same routes, and does not delay `submitted`", async () => {
    const { tus, report, finish } = await startUpload();
    const photo = listedPhoto();
    const { observedAt } = report;
    const update = {
      id: randomUUID(),
      kind: 'update',
      change: 'weaker',
      observedAt,
      photos: [photo],
    };
    await api.reporter.post(`/reports/${report.id}/entries`, update);
    await finish();
    expect((await api.reporter.read(report)).state).toBe('submitted');

    const { path } = await tus.create(report, photo, SMALL_JPEG.length);
    await tus.patch(path, 0, SMALL_JPEG);
    expect((await api.reviewer.get(`/reports/${report.id}/photos/${photo.id}`)).status).toBe(200);
  });
});
