import { reportSchema } from '@tidecall/core/reports/answer-schemas';
import { REF_CODE_PATTERN } from '@tidecall/core/reports/ref-code';
import { DAY_MS, MINUTE_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { incidentBody, sightingBody } from '../support/samples';
import { refusal } from './client';
import { describeContract } from './describe-contract';

const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

describeContract('POST /reports', (api) => {
  test('an incident is received at once, and queued until its photos come', async () => {
    const sent = incidentBody();
    const { status, body } = await api.reporter.submit({
      ...sent,
      contactPhone: '9123 4567',
      accuracyM: undefined,
    });
    expect(status).toBe(201);
    expect(reportSchema.strict().parse(body)).toMatchObject({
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
});
