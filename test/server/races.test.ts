import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startAlertScene } from '../alerts/alert-scene';
import { aRegistration, clientOf, signUp } from '../contract/client';
import { incidentBody, listedPhoto, sightingBody } from '../support/samples';
import { until } from '../support/until';

const { server, rosa, mailsAbout } = await startAlertScene();
const { query, countBlockedQueries } = server.database;
const reviewer = clientOf(server.url, rosa.accessToken);
const mei = await signUp(server.url);

type Call = () => Promise<{ status: number; body: any }>;
const runConcurrently = (callCount: number, call: Call) =>
  Promise.all(Array.from({ length: callCount }, call));
const getStatuses = (responses: { status: number }[]) => responses.map(({ status }) => status);
const listReportFiles = async ({ id }: { id: string }) =>
  (await server.photoFiles()).filter((key) => key.startsWith(id));

/** Blocks `first` at its write to `table` until `second` is also blocked, then releases both. */
async function runOverlapping(table: string, first: Call, second: Call) {
  await server.jobsSettled();
  await query(`begin; lock table ${table} in share mode`);
  const responses = [];
  for (const call of [first, second]) {
    responses.push(call());
    await until('the call waits', async () => (await countBlockedQueries()) === responses.length);
  }
  await query('rollback');
  return getStatuses(await Promise.all(responses));
}

test('concurrent repeats of a record, a photo and a state change make one of each', async () => {
  const report = incidentBody();
  const [photo] = report.photos;
  const records = await runConcurrently(12, () => mei.submit(report));
  expect(getStatuses(records).sort()).toEqual([...Array(11).fill(200), 201]);

  const kinds = ['preview', 'full', 'preview', 'full', 'full', 'preview'] as const;
  const uploads = await Promise.all(kinds.map((kind) => mei.upload(report, photo, kind)));
  const id = randomUUID();
  const moves = await runConcurrently(12, () =>
    reviewer.move(report, 'submitted', 'acknowledged', { id }),
  );
  expect(new Set(getStatuses([...uploads, ...moves]))).toEqual(new Set([200]));

  const { photos, history } = await mei.read(report);
  expect(history).toMatchObject([{ to: 'submitted' }, { id }]);
  expect(photos).toMatchObject([{ stored: 'full' }]);
  expect(await listReportFiles(report)).toEqual([photos[0].storageKey]);
  await server.jobsSettled();
  expect(mailsAbout(report)).toHaveLength(1);
});

test('of revisions that arrive together, the highest wins', async () => {
  const report = sightingBody();
  const revisions = [2, 6, 1, 4, 3, 5];
  await Promise.all(
    revisions.map((revision) => mei.submit({ ...report, revision, count: revision })),
  );
  expect(await mei.read(report)).toMatchObject({ revision: 6, count: 6, history: [{}] });
});

test('five last photos at once submit their report once', async () => {
  const report = incidentBody({ photos: Array.from({ length: 5 }, () => listedPhoto()) });
  await mei.submit(report);
  await Promise.all(report.photos.map((photo) => mei.upload(report, photo)));
  expect(await mei.read(report)).toMatchObject({ state: 'submitted', history: [{}] });
});

test('reports that bring one code at the same moment each end with their own', async () => {
  const { refCode } = sightingBody();
  const responses = await runConcurrently(8, () => mei.submit(sightingBody({ refCode })));
  const codes = responses.map(({ body }) => body.refCode);
  expect(getStatuses(responses)).toEqual(Array(8).fill(201));
  expect([new Set(codes).size, codes.includes(refCode)]).toEqual([8, true]);
});

test('one registration sent three times at once makes one account', async () => {
  const registration = aRegistration();
  const responses = await runConcurrently(3, () =>
    server.nobody.post('/auth/register', registration),
  );
  expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
});

async function createReportWithPreview() {
  const owner = await signUp(server.url);
  const report = incidentBody();
  await owner.submit(report);
  await owner.upload(report, report.photos[0], 'preview');
  const calls = {
    'a delete': () => owner.remove(report),
    'DELETE /me': () => owner.delete('/me'),
    'an acknowledgement': () => reviewer.move(report, 'queued', 'acknowledged'),
    'a new report': () => owner.submit(incidentBody({ notes: owner.id })),
    'an edit': () => owner.submit({ ...report, revision: 2, notes: owner.id }),
    'an update': () => owner.sendUpdate(report, { photos: [listedPhoto()] }),
    'an upload': () => owner.upload(report, report.photos[0]),
  };
  return { owner, report, calls };
}

const DELETIONS = ['a delete', 'DELETE /me'] as const;

test.each(DELETIONS)('%s just ahead of an acknowledgement erases the report', async (deletion) => {
  const { report, calls } = await createReportWithPreview();
  const statuses = await runOverlapping(
    'deleted_reports',
    calls[deletion],
    calls['an acknowledgement'],
  );
  expect([statuses, await listReportFiles(report)]).toEqual([[204, 404], []]);
});

test.each(DELETIONS)('%s just behind an acknowledgement anonymises it', async (deletion) => {
  const { report, calls } = await createReportWithPreview();
  const statuses = await runOverlapping(
    'state_changes',
    calls['an acknowledgement'],
    calls[deletion],
  );
  expect(statuses).toEqual([200, 204]);
  const anonymous = { state: 'acknowledged', userId: null, contactName: '', contactPhone: '' };
  expect(await reviewer.read(report)).toMatchObject(anonymous);
});

test.each([
  ['a new report', 'DELETE /me', [201, 204]],
  ['an edit', 'DELETE /me', [200, 204]],
  ['an upload', 'DELETE /me', [200, 204]],
  ['an update', 'DELETE /me', [201, 204]],
  ['DELETE /me', 'an update', [204, 401]],
  ['DELETE /me', 'a new report', [204, 401]],
  ['DELETE /me', 'an edit', [204, 401]],
  ['DELETE /me', 'an upload', [204, 401]],
] as const)('%s just ahead of %s gets %j, and nothing stays', async (first, second, statuses) => {
  const { owner, report, calls } = await createReportWithPreview();
  expect(await runOverlapping('report_photos', calls[first], calls[second])).toEqual(statuses);
  const remainingRows = await query('select from reports where id = $1 or notes = $2', [
    report.id,
    owner.id,
  ]);
  expect([remainingRows, await listReportFiles(report)]).toEqual([[], []]);
});

test('a message just behind DELETE /me is refused, so no text outlives the account', async () => {
  const { report, calls } = await createReportWithPreview();
  await calls['an acknowledgement']();
  const sendMessage = () => reviewer.sendText(report, 'message', 'Thank you, Mei Chan');
  expect(await runOverlapping('report_photos', calls['DELETE /me'], sendMessage)).toEqual([
    204, 410,
  ]);
});

test('concurrent links and findings leave one level of links, and shared findings', async () => {
  const reports = (await runConcurrently(6, () => mei.submit(sightingBody()))).map(
    ({ body }) => body,
  );
  const responses = await Promise.all(
    reports.flatMap((report, index) => [
      reviewer.setLead(report, reports[(index + 1) % reports.length]),
      reviewer.setFindings(report, { count: index + 1 }),
    ]),
  );
  const stored = await Promise.all(reports.map(reviewer.read));
  const lead = stored.find(({ leadId }) => leadId === null);
  expect(getStatuses(responses).sort()).toEqual([...Array(11).fill(200), 422]);
  expect(stored.filter((report) => report !== lead)).toMatchObject(
    Array(5).fill({ leadId: lead.id, findings: lead.findings }),
  );
});
