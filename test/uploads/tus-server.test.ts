import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { basename } from 'node:path';
import {
  PARTIAL_UPLOAD_LIFE_MS,
  removeExpiredUploads,
} from '@tidecall/api/server/photos/photo-maintenance';
import { MINUTE_MS } from '@tidecall/core/time';
import { Upload } from 'tus-js-client';
import { afterAll, expect, test, vi } from 'vitest';
import { signUp } from '../contract/client';
import { incidentBody, makeJpeg } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { until } from '../support/until';
import { createTusClient } from './tus-client';

const server = await startTestServer();
/** Shares only the database and PHOTO_DIR, as a second process does. */
const secondServer = await startTestServer({ site: server });
afterAll(() => secondServer.close().then(server.close));
const mei = await signUp(server.url);
const JPEG = await makeJpeg({ grain: 30 });
const SPLIT_OFFSET = 50_000;

async function createUpload(owner = mei) {
  const tus = createTusClient(server.url, owner.accessToken);
  const report = incidentBody();
  await owner.submit(report);
  const { path } = await tus.create(report, report.photos[0], JPEG.length);
  return {
    tus,
    report,
    path,
    listFiles: async () => (await server.photoFiles()).filter((key) => key.includes(report.id)),
    /** Starts a PATCH of the whole file, and leaves it open after `SPLIT_OFFSET` bytes. */
    async startStalledPatch() {
      const headers = { ...tus.buildChunkHeaders(0), 'Content-Length': JPEG.length };
      const patch = sendRequest(`${server.url}/${path}`, { method: 'PATCH', headers });
      patch.on('error', () => undefined).write(JPEG.subarray(0, SPLIT_OFFSET));
      await until('the bytes are written', async () => {
        const stats = await server.context.photoStore.partialFiles.getStats(basename(path));
        return stats?.size === SPLIT_OFFSET;
      });
      return patch;
    },
  };
}

test('tus-js-client uploads part of a photo, and resumes it on another server', async () => {
  const report = incidentBody();
  await mei.submit(report);
  const options = {
    headers: { Authorization: `Bearer ${mei.accessToken}` },
    metadata: { reportId: report.id, photoId: report.photos[0].id },
    chunkSize: SPLIT_OFFSET,
    retryDelays: null,
  };
  const firstUrl = await new Promise<string>((resolve, onError) => {
    const upload = new Upload(JPEG, {
      ...options,
      endpoint: `${server.url}/uploads`,
      onChunkComplete: () => void upload.abort().then(() => resolve(upload.url!)),
      onError,
    });
    upload.start();
  });

  const confirmedOffsets: number[] = [];
  await new Promise((onSuccess, onError) => {
    new Upload(JPEG, {
      ...options,
      uploadUrl: firstUrl.replace(server.url, secondServer.url),
      onChunkComplete: (_length, offset) => void confirmedOffsets.push(offset),
      onSuccess,
      onError,
    }).start();
  });
  expect(confirmedOffsets[0]).toBe(2 * SPLIT_OFFSET);
  expect((await mei.read(report)).state).toBe('submitted');
});

test.each([
  ['a trailing slash in its endpoint', { endpoint: `${server.url}/uploads/` }],
  ['X-HTTP-Method-Override', { endpoint: `${server.url}/uploads`, overridePatchMethod: true }],
])('tus-js-client uploads with %s', async (_name, options) => {
  const report = incidentBody();
  await mei.submit(report);
  await new Promise((onSuccess, onError) => {
    new Upload(JPEG, {
      ...options,
      headers: { Authorization: `Bearer ${mei.accessToken}` },
      metadata: { reportId: report.id, photoId: report.photos[0].id },
      onSuccess,
      onError,
    }).start();
  });
  expect((await mei.read(report)).state).toBe('submitted');
});

test('a cut PATCH keeps its bytes, and the finished upload leaves only the photo', async () => {
  const { tus, report, path, listFiles, startStalledPatch } = await createUpload();
  (await startStalledPatch()).destroy();
  expect((await tus.patch(path, SPLIT_OFFSET, JPEG.subarray(SPLIT_OFFSET))).status).toBe(204);
  expect(await listFiles()).toEqual([(await mei.read(report)).photos[0].storageKey]);
});

test('a PATCH on another server displaces a stalled one, which writes no more', async () => {
  const { path, startStalledPatch } = await createUpload();
  const stalledPatch = await startStalledPatch();
  const tus = createTusClient(secondServer.url, mei.accessToken);
  await tus.patch(path, SPLIT_OFFSET, JPEG.subarray(SPLIT_OFFSET, 2 * SPLIT_OFFSET));

  const [response] = await once(
    stalledPatch.end(Buffer.alloc(JPEG.length - SPLIT_OFFSET)),
    'response',
  );
  expect(response.resume().statusCode).toBe(409);
  const bytes = await server.context.photoStore.partialFiles.read(basename(path));
  expect(bytes?.equals(JPEG.subarray(0, 2 * SPLIT_OFFSET))).toBe(true);
});

test('a complete upload that could not be stored is never called complete, and needs no resend', async () => {
  const { tus, report, path } = await createUpload();
  const put = vi.spyOn(server.context.photoStore, 'put').mockRejectedValue(new Error('EIO'));
  const statuses = [(await tus.patch(path, 0, JPEG)).status, (await tus.head(path)).status];
  put.mockRestore();
  expect(statuses).toEqual([500, 500]);
  expect((await tus.head(path)).offset).toBe(JPEG.length);
  expect((await mei.read(report)).state).toBe('submitted');
});

test('a POST with another length replaces the partial file', async () => {
  const { tus, report, path, listFiles } = await createUpload();
  const fileCount = (await listFiles()).length;
  await tus.create(report, report.photos[0], JPEG.length + 1);
  expect([(await tus.head(path)).status, (await listFiles()).length]).toEqual([404, fileCount]);
});

test('a deferred length is refused', async () => {
  const { tus } = await createUpload();
  expect((await tus.send('POST', 'uploads', { 'Upload-Defer-Length': '1' })).status).toBe(400);
});

test('the unstamped bytes cannot be downloaded', async () => {
  const { tus, path } = await createUpload();
  expect((await tus.send('GET', path)).status).toBe(404);
});

test('no other origin is allowed', async () => {
  const { tus, path } = await createUpload();
  expect((await tus.head(path)).headers.has('Access-Control-Allow-Origin')).toBe(false);
});

test('OPTIONS describes the protocol', async () => {
  const { headers } = await createTusClient(server.url).send('OPTIONS', 'uploads');
  expect(Object.fromEntries(headers)).toMatchObject({
    'tus-version': '1.0.0',
    'tus-extension': 'creation',
    'tus-max-size': '8388608',
  });
});

test.each([
  ['its report', (owner, report) => owner.remove(report)],
  ['its account', (owner) => owner.delete('/me')],
  [
    'its photo',
    (owner, report) => owner.submit({ ...report, revision: 2, photos: incidentBody().photos }),
  ],
  [
    'its acknowledged report',
    async (owner, report) => {
      await server.database.query(`update reports set state = 'acknowledged' where id = $1`, [
        report.id,
      ]);
      await owner.remove(report);
    },
  ],
])('a partial upload is deleted with %s', async (_description, remove) => {
  const owner = await signUp(server.url);
  const { report, listFiles } = await createUpload(owner);
  await remove(owner, report);
  expect(await listFiles()).toEqual([]);
});

test.each([
  ['is kept until', -MINUTE_MS, 200],
  ['is 404 after', MINUTE_MS, 404],
])('an abandoned upload %s its expiry', async (_description, sinceExpiryMs, expectedStatus) => {
  const { tus, path } = await createUpload();
  const clock = () => new Date(Date.now() + PARTIAL_UPLOAD_LIFE_MS + sinceExpiryMs);
  await removeExpiredUploads({ ...server.context, clock });
  expect((await tus.head(path)).status).toBe(expectedStatus);
});
