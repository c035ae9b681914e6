import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { closeSightings, moveReport } from '@tidecall/app/src/engine/review/review-requests';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createNodeDevice } from '../support/node-device';
import { buildUpdateBody, sightingBody } from '../support/samples';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);
const [mei, rosa] = await Promise.all([server.signUp('mei'), server.signUp('rosa')]);
const device = createNodeDevice({ apiUrl: server.url });
const { api, session } = await openEngine(device);
await session.signIn({ login: rosa.authId, password: rosa.password });

async function submitSighting() {
  const body = sightingBody({ speciesId: 'sousa-chinensis' });
  await mei.post('/reports', body);
  return { body, report: await api.getReviewerReport(body.id) };
}

const buildClosing = (outcome) => ({
  id: randomUUID(),
  from: 'submitted',
  to: 'closed',
  findings: { outcome },
});

describe('closing a report', () => {
  test('requires an outcome', async () => {
    const { report } = await submitSighting();
    await expect(moveReport(api, report.id, buildClosing(null))).rejects.toMatchObject({
      fields: { outcome: 'required' },
    });
  });

  test('can be repeated after a lost response', async () => {
    const { report } = await submitSighting();
    const closing = buildClosing('false_alarm');
    const closed = await moveReport(api, report.id, closing);
    expect(await moveReport(api, report.id, closing)).toEqual(closed);
  });

  test('keeps the outcome of a reviewer who closed first', async () => {
    const { report } = await submitSighting();
    await moveReport(api, report.id, buildClosing('false_alarm'));
    await expect(moveReport(api, report.id, buildClosing('released'))).rejects.toMatchObject({
      code: 'state_out_of_date',
    });
    expect((await api.getReviewerReport(report.id)).findings.outcome).toBe('false_alarm');
  });
});

describe('closeSightings', () => {
  const closeSighting = (report, findings) =>
    closeSightings(api, device.random, { sightings: [report], findings });

  test.each([
    [
      'accepting confirms the reported species',
      { outcome: 'sighting_accepted' },
      'sousa-chinensis',
    ],
    [
      'correcting stores the given species',
      { outcome: 'sighting_accepted', speciesId: 'tursiops-aduncus' },
      'tursiops-aduncus',
    ],
    ['rejecting confirms no species', { outcome: 'other_animal' }, null],
  ])('%s', async (_name, findings, speciesId) => {
    const { report } = await submitSighting();
    expect(await closeSighting(report, findings)).toMatchObject([
      { state: 'closed', findings: { ...findings, speciesId } },
    ]);
  });

  test('reports its progress after each batch', async () => {
    const submitted = await Promise.all(Array.from({ length: 6 }, submitSighting));
    const processedCounts = [];
    await closeSightings(api, device.random, {
      sightings: submitted.map(({ report }) => report),
      findings: { outcome: 'sighting_accepted' },
      onProgress: (count) => processedCounts.push(count),
    });
    expect(processedCounts).toEqual([5, 6]);
  });

  test.each([
    ['was edited', (body) => mei.post('/reports', { ...body, revision: 2, count: 9 })],
    [
      'now needs a response',
      ({ id }) => mei.post(`/reports/${id}/entries`, buildUpdateBody({ change: 'seems_dead' })),
    ],
    ['was withdrawn', ({ id }) => mei.delete(`/reports/${id}`)],
    ['another reviewer rejected', ({ id }) => moveReport(api, id, buildClosing('false_alarm'))],
  ])('skips a sighting that %s since it was listed', async (_name, changeReport) => {
    const { body, report } = await submitSighting();
    await changeReport(body);
    expect(await closeSighting(report, { outcome: 'sighting_accepted' })).toEqual([]);
  });
});
