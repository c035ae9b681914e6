import { randomBytes } from 'node:crypto';
import { createPhotoUploader } from '@tidecall/app/src/engine/uploads/photo-uploader';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import { HOUR_MS, SECOND_MS } from '@tidecall/core/time';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  arrives,
  hangs,
  isAnswered,
  isCutAt,
  isLost,
  isRefused,
  losesAnswer,
  meetsLoginPage,
  type Fate,
  type Passage,
} from '../link/scripted-link';
import { incidentBody } from '../support/samples';
import { createScriptedClient } from './scripted-client';

const isChunk = ({ request }: Passage) => request.method === 'patch';
const getBodyLength = ({ request }: Passage): number => request.data?.byteLength ?? 0;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

async function preparePhoto(length: number) {
  const client = createScriptedClient();
  const { api, clock, device, link, model } = client;
  const bytes = randomBytes(length);
  device.files.kept.set('photo.jpg', bytes);
  const report = await api.submitReport(incidentBody());
  const uploader = createPhotoUploader({ api, clock, files: device.files });
  const onProgress = vi.fn();
  const request = {
    reportId: report.id,
    photoId: report.photos[0].id,
    fileName: 'photo.jpg',
    signal: new AbortController().signal,
    onProgress,
  };
  return {
    ...client,
    onProgress,
    upload: (kind: PhotoKind = 'full', withinMs = HOUR_MS) =>
      client.settleWithin(withinMs, uploader.upload({ ...request, kind })),
    listChunkLengths: () => link.log.filter(isChunk).map(getBodyLength),
    isStoredIntact: () => model.inspect.uploads().some((stored) => bytes.equals(stored.bytes)),
    throttleLink(bytesPerSecond: number, roundTripMs: number) {
      link.set(async (passage) => {
        await clock.sleep(roundTripMs + (getBodyLength(passage) / bytesPerSecond) * SECOND_MS);
        return passage.deliver();
      });
    },
    /** Later chunks arrive. */
    scriptChunks: (fates: Fate[]) =>
      link.set((passage) => (fates.shift() ?? arrives)(passage), isChunk),
  };
}

test.each([
  ['a preview', 'preview', 100_000],
  ['a small full photo', 'full', 64_000],
] as const)('%s takes one multipart request', async (_description, kind, length) => {
  const photo = await preparePhoto(length);
  await photo.upload(kind);
  expect(photo.link.sent(kind).map(({ request }) => request.data)).toEqual([expect.any(FormData)]);
  expect(photo.isStoredIntact()).toBe(true);
});

test.each([4000, 8000, 50_000])('at %i bytes a second, a chunk takes 4 s', async (rate) => {
  const photo = await preparePhoto(1_000_000);
  photo.throttleLink(rate, 600);
  await photo.upload();
  expect(new Set(photo.listChunkLengths().slice(1, -1))).toEqual(new Set([4 * rate]));
});

test('a good link sends the rest of a photo after one small chunk', async () => {
  const photo = await preparePhoto(1_000_000);
  photo.throttleLink(2_000_000, 50);
  await photo.upload();
  expect(photo.listChunkLengths()).toEqual([32_000, 968_000]);
});

test('progress is the fraction that the server has confirmed', async () => {
  const photo = await preparePhoto(128_000);
  photo.scriptChunks([arrives, isLost]);
  await photo.upload();
  expect(photo.onProgress.mock.calls).toEqual([[0.25]]);
});

test('after a cut in mid-chunk, only the missing bytes are sent', async () => {
  const photo = await preparePhoto(100_000);
  photo.scriptChunks([isCutAt(0.5)]);
  expect(await photo.upload()).toMatchObject({ code: 'no_link' });
  await photo.upload();
  expect(sum(photo.listChunkLengths().slice(1))).toBe(100_000 - 16_000);
});

test('after a lost last response, no byte is sent again', async () => {
  const photo = await preparePhoto(100_000);
  photo.scriptChunks([arrives, losesAnswer]);
  await photo.upload();
  expect(await photo.upload()).toEqual({ storageKey: expect.any(String) });
  expect(sum(photo.listChunkLengths())).toBe(100_000);
});

test('a hung chunk fails within 25 s, and the next one is the smallest', async () => {
  const photo = await preparePhoto(100_000);
  photo.scriptChunks([hangs]);
  expect(await photo.upload('full', 25 * SECOND_MS)).toMatchObject({ code: 'server_error' });
  await photo.upload();
  expect(photo.listChunkLengths()[1]).toBe(8000);
});

test("chunks shrink to fit a proxy's body limit", async () => {
  const photo = await preparePhoto(1_000_000);
  photo.link.set(isAnswered(413, '<html>'), (passage) => getBodyLength(passage) > 256_000);
  await photo.upload();
  expect(photo.isStoredIntact()).toBe(true);
});

test('a proxy that refuses every chunk is a server problem', async () => {
  const photo = await preparePhoto(100_000);
  photo.link.set(isAnswered(413, '<html>'), isChunk);
  expect(await photo.upload()).toMatchObject({ code: 'server_error' });
});

test('an upload that the server has lost starts again', async () => {
  const photo = await preparePhoto(100_000);
  const loseUpload: Fate = ({ deliver }) => {
    photo.model.losePartialUploads();
    return deliver();
  };
  photo.scriptChunks([arrives, loseUpload]);
  await photo.upload();
  expect(photo.isStoredIntact()).toBe(true);
});

test("a full disk on the server costs none of the photo's bytes", async () => {
  const photo = await preparePhoto(1_000_000);
  photo.link.set(isRefused(503, 'unavailable'));
  expect(await photo.upload()).toMatchObject({ code: 'unavailable' });
  expect(photo.link.sent('full').map(getBodyLength)).toEqual([0]);
});

test('an upload address on another host is not followed', async () => {
  const photo = await preparePhoto(100_000);
  const headers = { location: 'https://other.invalid/uploads/1', 'upload-offset': '0' };
  photo.link.set(isAnswered(201, '', headers));
  expect(await photo.upload()).toBeInstanceOf(Error);
  expect(photo.listChunkLengths()).toEqual([]);
});

test('a missing file gives null', async () => {
  const photo = await preparePhoto(100_000);
  photo.device.files.kept.clear();
  expect(await photo.upload()).toBeNull();
});

test('whatever happens to its chunks, the photo is stored intact', async () => {
  const arrivesTwice: Fate = ({ deliver }) => deliver().then(() => deliver());
  const fate = fc.oneof(
    fc.constantFrom(arrives, arrivesTwice, hangs, isLost, losesAnswer, meetsLoginPage),
    fc.double({ min: 0, max: 1, noNaN: true }).map(isCutAt),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fate), async (fates) => {
      const photo = await preparePhoto(150_000);
      photo.scriptChunks([...fates]);
      for (let attempt = 0; attempt <= fates.length; attempt += 1) await photo.upload();
      expect(photo.isStoredIntact()).toBe(true);
    }),
    { seed: 1, numRuns: 30 },
  );
});
