import { randomUUID } from 'node:crypto';
import { applyCorrections } from '@tidecall/core/reports/current-report';
import { MAX_UPDATES } from '@tidecall/core/reports/limits';
import { DAY_MS, HOUR_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { buildUpdateBody, incidentBody, listedPhoto, sightingBody } from '../support/samples';
import { buildValidationError, refusal } from './client';
import { describeContract } from './describe-contract';

const formatFromNow = (offsetMs: number) => new Date(Date.now() + offsetMs).toISOString();

describeContract('POST /reports/{id}/entries', (api) => {
  const createReport = async (body = incidentBody()) => (await api.reporter.submit(body)).body;

  test('an update is stored with the fields that were sent', async () => {
    const update = buildUpdateBody({
      change: 'moved',
      text: '游向碼頭',
      lat: 22.2,
      lng: 114.2,
      accuracyM: 9,
      photos: [listedPhoto()],
    });
    const response = await api.reporter.sendUpdate(await createReport(), update);
    expect(response).toMatchObject({ status: 201, body: { entries: [update], photos: [{}] } });
  });

  test('repeats, also at the same moment, make one entry', async () => {
    const report = await createReport();
    const update = buildUpdateBody();
    const responses = await Promise.all(
      [1, 2, 3].map(() => api.reporter.sendUpdate(report, update)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect((await api.reporter.read(report)).entries).toHaveLength(1);
  });

  test('an update is stored only after the one that it names as previous', async () => {
    const report = await createReport();
    const first = buildUpdateBody();
    const second = buildUpdateBody({ previousUpdateId: first.id });
    expect(await api.reporter.sendUpdate(report, second)).toMatchObject({
      status: 200,
      body: { entries: [] },
    });
    await api.reporter.sendUpdate(report, first);
    expect(await api.reporter.sendUpdate(report, second)).toMatchObject({
      status: 201,
      body: { entries: [{ id: first.id }, { id: second.id }] },
    });
  });

  test('a closed report takes an update that waited for weeks', async () => {
    const report = await createReport();
    await api.reviewer.setFindings(report, { outcome: 'not_found' });
    await api.reviewer.move(report, 'queued', 'closed');
    const response = await api.reporter.sendUpdate(report, {
      observedAt: formatFromNow(-40 * DAY_MS),
    });
    expect(response).toMatchObject({ status: 201, body: { state: 'closed' } });
  });

  test('a reporter reads updates and messages with no names, and a reviewer everything', async () => {
    const report = await createReport();
    await api.reporter.sendUpdate(report);
    await api.reviewer.sendText(report, 'note', 'The vet is busy');
    await api.reviewer.sendText(report, 'message', 'Please send one more photo');
    expect((await api.reporter.read(report)).entries).toMatchObject([
      { kind: 'update', byName: null },
      { kind: 'message', byName: null, text: 'Please send one more photo' },
    ]);
    expect((await api.reviewer.read(report)).entries).toMatchObject([
      { kind: 'update', byName: 'Mei Chan' },
      { kind: 'note', byName: 'Rosa Lam', text: 'The vet is busy' },
      { kind: 'message', byName: 'Rosa Lam' },
    ]);
  });

  test("`mine=1` gives a reviewer the reporter's view of their own report", async () => {
    const { body: report } = await api.reviewer.submit(sightingBody());
    await api.reviewer.sendText(report, 'note', 'Team only');
    const [listed] = (await api.reviewer.get('/reports?mine=1')).body.items;
    expect(listed).toEqual({ ...report, updatedAt: expect.any(String) });
    expect(listed).not.toHaveProperty('findings');
    expect((await api.reviewer.get(`/reports/${report.id}?mine=1`)).body).toEqual(listed);
  });

  test("the wrong kind is 403, and someone else's report 404", async () => {
    const report = await createReport();
    expect([
      await api.reporter.sendText(report, 'message', 'Hello'),
      await api.reporter.sendText(report, 'note', 'Hello'),
      await api.reviewer.sendUpdate(report),
      await api.stranger.sendUpdate(report),
    ]).toMatchObject([...Array(3).fill(refusal(403, 'not_allowed')), refusal(404, 'not_found')]);
  });

  test('corrections leave the submitted fields as they were', async () => {
    const report = await createReport();
    await api.reporter.sendUpdate(report, {
      correctedFields: { count: 3, contactPhone: '6842 1357', state: 'closed' },
    });
    const { body } = await api.reporter.sendUpdate(report, { correctedFields: { count: 5 } });
    expect(body).toEqual({ ...report, entries: body.entries, updatedAt: body.updatedAt });
    expect(applyCorrections(body)).toMatchObject({
      count: 5,
      contactPhone: '+85268421357',
      state: 'queued',
    });
  });

  test("an update's photo does not delay `submitted`", async () => {
    const report = await createReport();
    await api.reporter.sendUpdate(report, { photos: [listedPhoto()] });
    await api.reporter.upload(report, report.photos[0]);
    expect((await api.reporter.read(report)).state).toBe('submitted');
  });

  test("an update's photo outlives an edit that drops the report's photo", async () => {
    const report = await createReport();
    const photo = listedPhoto();
    await api.reporter.sendUpdate(report, { photos: [photo] });
    await api.reporter.upload(report, photo);
    const edit = incidentBody({ id: report.id, revision: 2 });
    expect((await api.reporter.submit(edit)).body.photos).toMatchObject(edit.photos);
    expect((await api.reviewer.get(`/reports/${report.id}/photos/${photo.id}`)).status).toBe(200);
  });

  test('a correction unlists a removed photo, unless it is already stored', async () => {
    const photos = [listedPhoto(), listedPhoto()];
    const report = await createReport(incidentBody({ photos }));
    await api.reporter.upload(report, photos[0]);
    const removedPhotoIds = photos.map(({ id }) => id);
    const { body } = await api.reporter.sendUpdate(report, {
      change: 'correction',
      removedPhotoIds,
    });
    expect(body).toMatchObject({ state: 'submitted', photos: [{ id: photos[0].id }] });
  });

  test.each<[object, object]>([
    [{ lng: 'required' }, { lat: 22.2 }],
    [{ change: 'invalid' }, { change: 'flew_off' }],
    [{ observedAt: 'in_future' }, { observedAt: formatFromNow(HOUR_MS) }],
    [{ photos: 'too_many_photos' }, { photos: Array.from({ length: 6 }, () => listedPhoto()) }],
    [{ correctedFields: 'invalid' }, { change: 'weaker', correctedFields: { count: 2 } }],
    [{ correctedFields: 'count_out_of_range' }, { correctedFields: { count: 0 } }],
    [{ correctedFields: 'unknown_species' }, { correctedFields: { speciesId: 'sea-serpent' } }],
    [{ correctedFields: 'required' }, { correctedFields: { contactPhone: '' } }],
    [
      { correctedFields: 'too_old' },
      { correctedFields: { observedAt: formatFromNow(-31 * DAY_MS) } },
    ],
  ])('an invalid update is refused with %j, and changes nothing', async (fields, changes) => {
    const report = await createReport();
    expect(await api.reporter.sendUpdate(report, changes)).toMatchObject(
      buildValidationError(fields),
    );
    expect(await api.reporter.read(report)).toEqual(report);
  });

  test('an update cannot list a photo that the report lists', async () => {
    const sent = incidentBody();
    const response = await api.reporter.sendUpdate(await createReport(sent), {
      photos: sent.photos,
    });
    expect(response).toMatchObject(buildValidationError({ photos: 'duplicate_photo' }));
  });

  test('a blank message is 422', async () => {
    const response = await api.reviewer.sendText(await createReport(), 'message', '  ');
    expect(response).toMatchObject(buildValidationError({ text: 'required' }));
  });

  test('past 50 updates, a new one is 422 and a repeat is still 200', async () => {
    const report = await createReport(sightingBody());
    const ids = Array.from({ length: MAX_UPDATES }, () => randomUUID());
    for (const id of ids) await api.reporter.sendUpdate(report, { id });
    expect(await api.reporter.sendUpdate(report)).toMatchObject(
      buildValidationError({ id: 'too_many_updates' }),
    );
    expect((await api.reporter.sendUpdate(report, { id: ids.at(-1) })).status).toBe(200);
  });
});
