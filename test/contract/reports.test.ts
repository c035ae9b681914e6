import { randomUUID } from 'node:crypto';
import { reportSchema } from '@tidecall/core/reports/answer-schemas';
import { REF_CODE_PATTERN } from '@tidecall/core/reports/ref-code';
import type { ReportFields } from '@tidecall/core/reports/report-fields';
import { DAY_MS, MINUTE_MS } from '@tidecall/core/time';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { incidentBody, listedPhoto, sightingBody } from '../support/samples';
import { buildValidationError, refusal } from './client';
import { describeContract } from './describe-contract';

const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

const NEWER_FIELDS = { gear: 'net', speciesHint: 'unlisted', timeEstimated: true } as const;

/** Every value differs from that of `sightingBody`. */
const CHANGED_FIELDS: ReportFields = {
  status: 'entangled',
  group: 'turtle',
  speciesId: 'chelonia-mydas',
  speciesHint: 'unlisted',
  gear: 'hook',
  count: 2,
  setting: 'shore',
  activity: 'fishing',
  lat: 22.3,
  lng: 114.3,
  accuracyM: 80,
  locationEstimated: true,
  observedAt: fromNow(-DAY_MS),
  timeEstimated: true,
  notes: 'Hook in the left flipper',
  contactName: '黃志傑',
  contactPhone: '+85261234567',
};

describeContract('POST /reports', (api) => {
  test('an incident is received at once, and queued until its photos come', async () => {
    const sent = incidentBody();
    const { status, body } = await api.reporter.submit({
      ...sent,
      contactPhone: '9123 4567',
      accuracyM: undefined,
    });
    expect(status).toBe(201);
    expect(v.parse(v.strictObject(reportSchema.entries), body)).toMatchObject({
      ...sent,
      userId: api.reporter.id,
      state: 'queued',
      accuracyM: null,
      photos: [{ ...sent.photos[0], stored: 'none', storageKey: null }],
      history: [],
    });
    expect(await api.reporter.read(sent)).toEqual(body);
  });

  test('a report with no photos is submitted at once', async () => {
    expect((await api.reporter.submit(sightingBody())).body).toMatchObject({
      state: 'submitted',
      history: [{ to: 'submitted' }],
    });
  });

  test('repeats, also at the same moment, make one report', async () => {
    const sent = sightingBody();
    const answers = await Promise.all([1, 2, 3, 4].map(() => api.reporter.submit(sent)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    for (const { body } of answers) expect(body).toEqual(await api.reporter.read(sent));
  });

  test('a reference code that is taken is replaced, and the answer is final', async () => {
    const { refCode } = (await api.stranger.submit(sightingBody())).body;
    const sent = sightingBody({ refCode });
    const given = (await api.reporter.submit(sent)).body.refCode;
    expect(given).toMatch(REF_CODE_PATTERN);
    expect(given).not.toBe(refCode);
    expect((await api.reporter.submit({ ...sent, revision: 2 })).body.refCode).toBe(given);
  });

  test.each<[string, string, unknown]>([
    ['count', 'count_out_of_range', 1000],
    ['photos', 'photo_required', []],
    ['contactPhone', 'required', ''],
    ['speciesId', 'unknown_species', 'sea-serpent'],
    ['observedAt', 'too_old', fromNow(-31 * DAY_MS)],
    ['observedAt', 'in_future', fromNow(60 * MINUTE_MS)],
  ])('%s is refused as %s, and nothing is stored', async (field, problem, value) => {
    const sent = incidentBody({ [field]: value });
    const answer = await api.reporter.submit(sent);
    expect(answer).toMatchObject(refusal(422, 'validation_failed', { [field]: problem }));
    expect((await api.reporter.get(`/reports/${sent.id}`)).status).toBe(404);
  });

  test('a species since removed from the guide is accepted', async () => {
    const speciesId = (await api.nobody.get('/content')).body.species.at(-1).id;
    await api.removeSpecies(speciesId);
    const answer = await api.reporter.submit(sightingBody({ speciesId }));
    expect(answer).toMatchObject({ status: 201, body: { speciesId } });
  });

  test("a fast clock's time becomes the server's, and an edit keeps that", async () => {
    const sent = sightingBody({ observedAt: fromNow(14 * MINUTE_MS) });
    const { observedAt } = (await api.reporter.submit(sent)).body;
    expect(Date.parse(observedAt)).toBeLessThanOrEqual(Date.now());
    expect((await api.reporter.submit({ ...sent, revision: 2 })).body).toMatchObject({
      observedAt,
    });
  });

  test('a higher revision wins, and a lower or equal one changes nothing', async () => {
    const sent = sightingBody();
    await api.reporter.submit(sent);
    for (const [revision, count] of [
      [3, 12],
      [2, 5],
      [3, 6],
    ]) {
      const answer = await api.reporter.submit({ ...sent, revision, count });
      expect(answer).toMatchObject({ status: 200, body: { revision: 3, count: 12 } });
    }
  });

  test('once acknowledged, an edit is 409 and a repeat is still 200', async () => {
    const sent = sightingBody();
    await api.reporter.submit(sent);
    await api.reviewer.move(sent, 'submitted', 'acknowledged');
    const edit = await api.reporter.submit({ ...sent, revision: 2, count: 9 });
    expect(edit).toMatchObject(refusal(409, 'already_acknowledged'));
    expect(await api.reporter.submit(sent)).toMatchObject({ status: 200, body: { count: 1 } });
  });

  test("someone else's report is 404, and stays as it was", async () => {
    const sent = sightingBody();
    const { body } = await api.reporter.submit(sent);
    for (const revision of [1, 2]) {
      expect(await api.stranger.submit({ ...sent, revision })).toMatchObject(
        refusal(404, 'not_found'),
      );
    }
    expect(await api.reporter.read(sent)).toEqual(body);
  });

  test('a new report stores every field', async () => {
    const sent = sightingBody({
      ...CHANGED_FIELDS,
      submissionId: randomUUID(),
      photos: [listedPhoto({ timeEstimated: true })],
    });
    await api.reporter.submit(sent);
    expect(await api.reviewer.read(sent)).toMatchObject(sent);
  });

  test('an edit stores every field, and records which ones it changed', async () => {
    const sent = sightingBody();
    await api.reporter.submit(sent);
    await api.reporter.submit({ ...sent, ...CHANGED_FIELDS, revision: 2, photos: [listedPhoto()] });
    const changedFields = [...Object.keys(CHANGED_FIELDS), 'photos'];
    expect(await api.reviewer.read(sent)).toMatchObject({
      ...CHANGED_FIELDS,
      edits: [{ revision: 2, previousStatus: 'sighting', changedFields }],
    });
  });

  async function editInOldFormat(changes: Partial<ReportFields>) {
    const report = incidentBody({ group: 'turtle', ...NEWER_FIELDS });
    await api.reporter.submit(report);
    const { gear, speciesHint, timeEstimated, ...sent } = report;
    return (await api.reporter.submit({ ...sent, ...changes, revision: 2 })).body;
  }

  test('an edit in the format of 1.0.0 keeps the newer fields', async () => {
    expect(await editInOldFormat({ count: 2 })).toMatchObject({ count: 2, ...NEWER_FIELDS });
  });

  test('an edit in the format of 1.0.0 resets the newer fields that it outdates', async () => {
    const edited = await editInOldFormat({ group: 'cetacean', observedAt: fromNow(-DAY_MS) });
    expect(edited).toMatchObject({ gear: null, speciesHint: null, timeEstimated: false });
  });

  test('a body in the format of 1.0.0 gets defaults for the newer fields', async () => {
    const { gear, speciesHint, timeEstimated, ...sent } = sightingBody();
    expect((await api.reporter.submit(sent)).body).toMatchObject({
      gear: null,
      speciesHint: null,
      timeEstimated: false,
      submissionId: null,
    });
  });

  test('of two edits made from one revision, the second applies only once it is rebased', async () => {
    const sent = sightingBody();
    await api.reporter.submit(sent);
    const first = { ...sent, revision: 2, baseRevision: 1, submissionId: randomUUID(), count: 4 };
    const second = { ...first, revision: 3, submissionId: randomUUID(), count: 7 };
    await api.reporter.submit(first);
    expect(await api.reporter.submit(second)).toMatchObject({
      status: 200,
      body: { revision: 2, submissionId: first.submissionId, count: 4 },
    });
    expect((await api.reporter.submit({ ...second, baseRevision: 2 })).body).toMatchObject({
      revision: 3,
      submissionId: second.submissionId,
      count: 7,
    });
  });

  test('a re-stamped photo is served from the old file until its own is stored', async () => {
    const sent = incidentBody();
    const [original] = sent.photos;
    await api.reporter.submit(sent);
    await api.reporter.upload(sent, original);
    const readPhoto = ({ id }: { id: string }) =>
      api.reviewer.get(`/reports/${sent.id}/photos/${id}`);
    const { body: originalJpeg } = await readPhoto(original);

    const copy = listedPhoto({ replacesId: original.id, lat: 22.2 });
    const { body } = await api.reporter.submit({ ...sent, revision: 2, photos: [copy] });
    expect(body.photos).toMatchObject([{ ...copy, stored: 'preview' }]);
    expect(originalJpeg.equals((await readPhoto(copy)).body)).toBe(true);
    await api.reporter.upload(sent, copy);
    expect((await api.reporter.read(sent)).photos).toMatchObject([{ id: copy.id, stored: 'full' }]);
  });

  test('`lastKnownState` is shown to reviewers, and does not become the state', async () => {
    const sent = incidentBody({ lastKnownState: 'closed' });
    expect((await api.reporter.submit(sent)).status).toBe(201);
    expect(await api.reviewer.read(sent)).toMatchObject({
      state: 'queued',
      lastKnownState: 'closed',
    });
  });

  test('`lastKnownState` does not lift the 30-day rule', async () => {
    const sent = sightingBody({ lastKnownState: 'closed', observedAt: fromNow(-31 * DAY_MS) });
    expect(await api.reporter.submit(sent)).toMatchObject(
      buildValidationError({ observedAt: 'too_old' }),
    );
  });
});
