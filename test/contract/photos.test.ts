import { expect, test } from 'vitest';
import { incidentBody, listedPhoto } from '../support/samples';
import { refusal, SMALL_JPEG } from './client';
import { describeContract } from './describe-contract';

describeContract('photos', (api) => {
  async function reportWithTwoPhotos() {
    const [first, second] = [listedPhoto(), listedPhoto()];
    const report = incidentBody({ photos: [first, second] });
    await api.reporter.submit(report);
    return { report, first, second };
  }

  async function progressOf(report: { id: string }) {
    const { state, photos } = await api.reporter.read(report);
    return [state, ...photos.map((photo: any) => photo.stored)];
  }

  test('the last full photo makes the report submitted, once', async () => {
    const { report, first, second } = await reportWithTwoPhotos();
    const { body } = await api.reporter.upload(report, first);
    await api.reporter.upload(report, second, 'preview');
    expect(await progressOf(report)).toEqual(['queued', 'full', 'preview']);

    await Promise.all([1, 2, 3].map(() => api.reporter.upload(report, second)));
    expect(await api.reporter.read(report)).toMatchObject({
      state: 'submitted',
      photos: [{ storageKey: body.storageKey }, { stored: 'full' }],
      history: [{ from: 'queued', to: 'submitted' }],
    });
  });

  test('a late preview never replaces the full photo', async () => {
    const { report, first } = await reportWithTwoPhotos();
    const full = await api.reporter.upload(report, first, 'full');
    expect((await api.reporter.upload(report, first, 'preview')).body).toEqual(full.body);
    expect(await progressOf(report)).toEqual(['queued', 'full', 'none']);
  });

  test('a photo can be viewed from its first preview on', async () => {
    const { report, first } = await reportWithTwoPhotos();
    const path = `/reports/${report.id}/photos/${first.id}`;
    expect((await api.reviewer.get(path)).status).toBe(404);
    await api.reporter.upload(report, first, 'preview');
    for (const query of ['', '?size=thumb']) {
      const { status, headers } = await api.reviewer.get(path + query);
      expect([status, headers.get('content-type')]).toEqual([200, 'image/jpeg']);
    }
  });

  test('an edit that drops the missing photo submits the report, and its upload is 409', async () => {
    const { report, first, second } = await reportWithTwoPhotos();
    await api.reporter.upload(report, first);
    await api.reporter.submit({ ...report, revision: 2, photos: [first] });
    expect(await progressOf(report)).toEqual(['submitted', 'full']);
    expect(await api.reporter.upload(report, second)).toMatchObject(
      refusal(409, 'photo_not_listed'),
    );
  });

  test('a photo added to a submitted report attaches late, and the state never moves back', async () => {
    const report = incidentBody();
    const added = listedPhoto();
    await api.reporter.submit(report);
    await api.reporter.upload(report, report.photos[0]);
    await api.reporter.submit({ ...report, revision: 2, photos: [...report.photos, added] });
    expect(await progressOf(report)).toEqual(['submitted', 'full', 'none']);
    await api.reviewer.move(report, 'submitted', 'acknowledged');
    await api.reporter.upload(report, added);
    expect(await progressOf(report)).toEqual(['acknowledged', 'full', 'full']);
  });

  test('a file that is not a whole JPEG is 422, and one over 8 MB is 413', async () => {
    const { report, first } = await reportWithTwoPhotos();
    const upload = (bytes: Buffer) => api.reporter.upload(report, first, 'full', bytes);
    const notAJpeg = refusal(422, 'validation_failed', { file: 'not_a_jpeg' });
    expect(await upload(Buffer.from('<html>'))).toMatchObject(notAJpeg);
    expect(await upload(SMALL_JPEG.subarray(0, -300))).toMatchObject(notAJpeg);
    expect(await upload(Buffer.alloc(8_400_000))).toMatchObject(refusal(413, 'too_large'));
    expect(await progressOf(report)).toEqual(['queued', 'none', 'none']);
  });
});
