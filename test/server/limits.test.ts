import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_JSON_BYTES, MAX_PHOTO_BYTES } from '@tidecall/api/server/limits/sizes';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import {
  aRegistration,
  buildValidationError,
  clientOf,
  refusal,
  SMALL_JPEG,
} from '../contract/client';
import { incidentBody, makeJpeg, sightingBody } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { until } from '../support/until';

const server = await startTestServer();
afterAll(server.close);
const { accessToken } = await server.signUp('rosa');
const rosa = clientOf(server.url, accessToken);
const submitIncident = async () => rosa.read((await rosa.submit(incidentBody())).body);
const padJpeg = (bytes: number) => Buffer.concat([SMALL_JPEG], bytes);

/** Writes `firstChunk` and leaves the request body open. */
function startPartialPost(
  path: string,
  type: string,
  firstChunk: string | Buffer,
  length?: number,
) {
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': type };
  const post = request(server.url + path, { method: 'POST', headers }).on('error', () => undefined);
  if (length) post.setHeader('content-length', length);
  post.write(firstChunk);
  return post;
}

const FORM = 'multipart/form-data; boundary=b';
const FILE_PART = '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

describe('text', () => {
  test.each(['豚', '🐬', '👨‍👩‍👧‍👦', '𠮷'])('a note holds 1,000 of %s and no more', async (character) => {
    const notes = character.repeat(1000);
    expect((await rosa.read((await rosa.submit(sightingBody({ notes }))).body)).notes).toBe(notes);
    const longer = sightingBody({ notes: notes + character });
    expect(await rosa.submit(longer)).toMatchObject(buildValidationError({ notes: 'too_long' }));
  });

  test.each(['a\0b', 'a\uD83Db', '\uDC2C'])('%j is refused in every text field', async (text) => {
    const report = await submitIncident();
    const buildCharacterError = (...fields: string[]) =>
      buildValidationError(Object.fromEntries(fields.map((field) => [field, 'bad_characters'])));
    expect([
      await rosa.submit(incidentBody({ notes: text, contactName: text, speciesId: text })),
      await rosa.move(report, 'queued', 'acknowledged', { note: text }),
      await rosa.put('/me', { displayName: text }),
      await rosa.post('/auth/login', { login: text, password: text }),
    ]).toMatchObject([
      buildCharacterError('notes', 'contactName', 'speciesId'),
      buildCharacterError('note'),
      buildCharacterError('displayName'),
      buildCharacterError('login', 'password'),
    ]);
  });

  test.each([
    ['/reports/42', buildValidationError({ id: 'invalid' })],
    ['/reports/%00', buildValidationError({ id: 'invalid' })],
    ['/reports/%E0%A4', refusal(400, 'malformed_request')],
    [`/reports/${sightingBody().id}/photos/first`, buildValidationError({ photoId: 'invalid' })],
    [`/reports?cursor=1-${'9'.repeat(19)}`, buildValidationError({ cursor: 'invalid' })],
    ['/reports?limit=0', buildValidationError({ limit: 'invalid' })],
    ['/content?since=%00', buildValidationError({ since: 'invalid' })],
  ])('GET %s names its fault', async (path, expected) => {
    expect(await rosa.get(path)).toMatchObject(expected);
  });
});

describe('an error message', () => {
  test('names the field and its value', async () => {
    expect((await rosa.submit(sightingBody({ count: 1000 }))).body.error.message).toBe(
      'Validation failed. `count` must be an integer from 1 to 999. Got count = 1000.',
    );
  });

  test('never repeats a password', async () => {
    const { body } = await rosa.post('/auth/register', aRegistration({ password: 'tide' }));
    expect(body.error.message).toBe('Validation failed. `password` is below the minimum length.');
  });
});

describe('bodies', () => {
  test('JSON is read up to 128 KB', async () => {
    const post = (bytes: number) =>
      rosa.post('/reports', JSON.stringify(sightingBody()).padEnd(bytes));
    expect((await post(MAX_JSON_BYTES)).status).toBe(201);
    expect(await post(MAX_JSON_BYTES + 1)).toMatchObject(refusal(413, 'too_large'));
  });

  test.each([
    ['/reports', 'application/json'],
    [`/reports/${sightingBody().id}/photos`, FORM],
  ])('an oversized body for %s is refused before it is sent', async (path, type) => {
    const post = startPartialPost(path, type, ' ', 1e9);
    const [response] = await once(post, 'response');
    post.destroy();
    expect(response.statusCode).toBe(413);
  });
});

describe('uploads', () => {
  /** Returns a small JPEG whose SOF0 header declares `width` × `height`. */
  function forgeJpegSize(width: number, height: number) {
    const jpeg = Buffer.from(SMALL_JPEG);
    const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(height, frame + 5);
    jpeg.writeUInt16BE(width, frame + 7);
    return jpeg;
  }
  const NOT_A_JPEG = buildValidationError({ file: 'not_a_jpeg' });
  const makeProgressiveJpeg = () => sharp(SMALL_JPEG).jpeg({ progressive: true }).toBuffer();

  test.each<[string, () => any, object]>([
    ['an empty file', () => Buffer.alloc(0), NOT_A_JPEG],
    ['a PNG', () => sharp(SMALL_JPEG).png().toBuffer(), NOT_A_JPEG],
    ['a header alone', () => SMALL_JPEG.subarray(0, 100), NOT_A_JPEG],
    ['half a JPEG', () => SMALL_JPEG.subarray(0, SMALL_JPEG.length / 2), NOT_A_JPEG],
    [
      'a cut progressive JPEG',
      async () => (await makeProgressiveJpeg()).subarray(0, -200),
      NOT_A_JPEG,
    ],
    [
      '51 megapixels',
      () => forgeJpegSize(8500, 6000),
      buildValidationError({ file: 'too_many_pixels' }),
    ],
    [
      '4,000 megapixels',
      () => forgeJpegSize(65_000, 65_000),
      buildValidationError({ file: 'too_many_pixels' }),
    ],
    ['a byte over 8 MB', () => padJpeg(MAX_PHOTO_BYTES + 1), refusal(413, 'too_large')],
    ['30 MB', () => padJpeg(30e6), refusal(413, 'too_large')],
  ])('%s is refused, and leaves nothing', async (_, makeFile, expected) => {
    const report = await submitIncident();
    const response = await rosa.upload(report, report.photos[0], 'full', await makeFile());
    expect(response).toMatchObject(expected);
    expect([await rosa.read(report), await server.photoFiles()]).toEqual([report, []]);
  });

  test('an invalid multipart form is rejected with its cause', async () => {
    const report = await submitIncident();
    const path = `/reports/${report.id}/photos`;
    expect([
      await rosa.post(path, { id: report.photos[0].id }),
      await rosa.upload(report, { id: 'first' }),
      await rosa.send('POST', path, `${FILE_PART}abc`, { 'content-type': FORM }),
    ]).toMatchObject([
      buildValidationError({ file: 'required' }),
      buildValidationError({ id: 'invalid' }),
      refusal(400, 'malformed_request'),
    ]);
  });

  test('an aborted upload stores nothing', async () => {
    const report = await submitIncident();
    const post = startPartialPost(`/reports/${report.id}/photos`, FORM, FILE_PART);
    await new Promise((resolve) => post.write(padJpeg(4e6), resolve));
    post.destroy();
    await until('the cut is noticed', () => server.logs.join('').includes('Cut off'));
    expect([await rosa.read(report), await server.photoFiles()]).toEqual([report, []]);
  });

  test.each<[string, () => any, object]>([
    ['8 MB', () => padJpeg(MAX_PHOTO_BYTES), { width: 640, height: 480 }],
    ['50 megapixels', () => makeJpeg({ width: 8192, height: 6144 }), { width: 2048, height: 1536 }],
  ])('a JPEG of %s is stored', async (_, makeFile, size) => {
    const report = await submitIncident();
    await rosa.upload(report, report.photos[0], 'full', await makeFile());
    expect((await rosa.read(report)).photos).toMatchObject([{ stored: 'full', ...size }]);
  });
});
