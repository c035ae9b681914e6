import { execFileSync } from 'node:child_process';
import { chmod, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '@tidecall/api/server/http/api-error';
import { findLostPhotos } from '@tidecall/api/server/photos/lost-photos';
import { openPhotoDirectory } from '@tidecall/api/server/photos/photo-store';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { refusal, signUp, SMALL_JPEG } from '../contract/client';
import { incidentBody } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { createTusClient } from './tus-client';

const server = await startTestServer();
afterAll(server.close);
const mei = await signUp(server.url);
const tus = createTusClient(server.url, mei.accessToken);

describe('a photo whose file is lost', () => {
  async function losePhoto() {
    const report = incidentBody();
    const [photo] = report.photos;
    await mei.submit(report);
    const filePath = join(server.photoDir, (await mei.upload(report, photo)).body.storageKey);
    const hiddenPath = join(server.photoDir, photo.id);
    await rename(filePath, hiddenPath);
    return {
      report,
      photo,
      restoreFile: () => rename(hiddenPath, filePath),
      viewPhoto: async () => (await mei.get(`/reports/${report.id}/photos/${photo.id}`)).status,
      getStoredLevel: async () => (await mei.read(report)).photos[0].stored,
    };
  }

  test('can be uploaded again by multipart', async () => {
    const { report, photo, viewPhoto } = await losePhoto();
    await mei.upload(report, photo);
    expect(await viewPhoto()).toBe(200);
  });

  test('can be uploaded again by tus', async () => {
    const { report, photo, viewPhoto } = await losePhoto();
    const { path, offset } = await tus.create(report, photo, SMALL_JPEG.length);
    await tus.patch(path, offset, SMALL_JPEG);
    expect(await viewPhoto()).toBe(200);
  });

  test('is shown to the phone as not stored, once someone has tried to view it', async () => {
    const { viewPhoto, getStoredLevel } = await losePhoto();
    expect([await viewPhoto(), await getStoredLevel()]).toEqual([404, 'none']);
  });

  test('is found by the periodic check, and counts as stored again if its file returns', async () => {
    const { restoreFile, getStoredLevel } = await losePhoto();
    await findLostPhotos(server.context);
    expect(await getStoredLevel()).toBe('none');
    await restoreFile();
    await findLostPhotos(server.context);
    expect(await getStoredLevel()).toBe('full');
  });
});

async function reopenPhotoDirectory(options = {}) {
  const { photoStore } = server.context;
  const originalStore = { ...photoStore };
  onTestFinished(() => void Object.assign(photoStore, originalStore));
  return Object.assign(photoStore, await openPhotoDirectory(server.photoDir, options));
}

async function createUpload(length = 1_000_000) {
  const report = incidentBody();
  await mei.submit(report);
  return tus.create(report, report.photos[0], length);
}

test('a full disk refuses an upload at its creation, with Retry-After', async () => {
  await reopenPhotoDirectory({ minFreeBytes: Infinity });
  const response = await createUpload();
  expect(response).toMatchObject(refusal(503, 'unavailable'));
  expect(response.headers.get('Retry-After')).toBe('120');
});

// File permissions do not apply to root.
test.skipIf(process.getuid?.() === 0)(
  'a read-only directory opens, and refuses uploads',
  async () => {
    await chmod(server.photoDir, 0o500);
    onTestFinished(() => chmod(server.photoDir, 0o700));
    await reopenPhotoDirectory();
    expect(await createUpload()).toMatchObject(refusal(503, 'unavailable'));
  },
);

test('a disk that fails in mid-chunk gives 503', async () => {
  const { path } = await createUpload();
  const write = vi.spyOn(server.context.photoStore.partialFiles, 'write');
  write.mockRejectedValueOnce(new ApiError('unavailable'));
  expect(await tus.patch(path, 0, Buffer.alloc(900_000))).toMatchObject(
    refusal(503, 'unavailable'),
  );
});

test('while the disk hangs, uploads get 503 and all else works', async () => {
  // Opening a FIFO that has no writer blocks its thread, as a hung disk does.
  const fifoPath = join(server.photoDir, 'fifo');
  execFileSync('mkfifo', [fifoPath]);
  onTestFinished(() => writeFile(fifoPath, '').then(() => rm(fifoPath)));
  const photoStore = await reopenPhotoDirectory({ timeoutMs: 50 });
  await Promise.allSettled(Array.from({ length: 20 }, () => photoStore.get('fifo')));

  const kit = await signUp(server.url);
  const report = incidentBody();
  const responses = [
    await kit.submit(report),
    await kit.upload(report, report.photos[0]),
    await kit.submit({ ...report, revision: 2, photos: incidentBody().photos }),
    await kit.remove(report),
  ];
  expect(responses.map(({ status }) => status)).toEqual([201, 503, 200, 204]);
});
