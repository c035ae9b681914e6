import { randomUUID } from 'node:crypto';
import { issueResetCode } from '@tidecall/api/server/accounts/reset-codes';
import { OPERATIONS } from '@tidecall/api/server/routes/operations';
import { afterAll, describe, expect, test } from 'vitest';
import { runAdmin } from '../admin/run-admin';
import { aRegistration, SMALL_JPEG } from '../contract/client';
import { apiClient, type ApiClient } from '../support/api-client';
import { buildUpdateBody, incidentBody } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { createTusClient } from '../uploads/tus-client';

const server = await startTestServer();
afterAll(server.close);
const [owner, another, reviewer, revoked, bystander] = await Promise.all(
  (['mei', 'kit', 'rosa', 'wen', 'kit'] as const).map((name) => server.signUp(name)),
);
await runAdmin(server.context, `revoke-reviewer ${revoked.id}`);
const { authId: login, password, refreshToken } = bystander;
const aReset = async () => ({
  login,
  password,
  code: await issueResetCode(server.context, bystander.id),
});

type Call = (
  who: ApiClient & { accessToken?: string },
  report: ReturnType<typeof incidentBody>,
) => Promise<{ status: number }>;
const anyone = (status: number) => [status, status, status, status, status];
const signedIn = (status: number) => [401, status, status, status, status];
const REVIEWER_ONLY = [401, 403, 403, 200, 403];

const createTus = ({ accessToken }: { accessToken?: string }) =>
  createTusClient(server.url, accessToken);
const createUpload = (who: { accessToken?: string }, report: Parameters<Call>[1]) =>
  createTus(who).create(report, report.photos[0], SMALL_JPEG.length);

/** Statuses for nobody, the report's owner, another reporter, a reviewer and a revoked reviewer. */
const TABLE: [route: string, statuses: number[], call?: Call][] = [
  ['GET /health', anyone(200)],
  ['GET /health/alerts', anyone(200)],
  ['GET /open/{id}', anyone(200)],
  ['GET /privacy', anyone(200)],
  ['GET /delete-account', anyone(200)],
  // A token is no substitute for the password.
  ['POST /delete-account', anyone(422)],
  ['GET /assets/{name}', anyone(200), (who) => who.get('/assets/mark.png')],
  ['GET /content', anyone(200)],
  ['POST /auth/register', anyone(201), (who) => who.post('/auth/register', aRegistration())],
  ['POST /auth/login', anyone(200), (who) => who.post('/auth/login', { login, password })],
  ['POST /auth/refresh', anyone(200), (who) => who.post('/auth/refresh', { refreshToken })],
  ['POST /auth/logout', anyone(204), (who) => who.post('/auth/logout', { refreshToken })],
  [
    'POST /auth/forgot-password',
    anyone(204),
    (who) => who.post('/auth/forgot-password', { login: randomUUID() }),
  ],
  [
    'POST /auth/reset-password',
    anyone(200),
    async (who) => who.post('/auth/reset-password', await aReset()),
  ],
  ['GET /me', signedIn(200)],
  ['PUT /me', signedIn(200), (who) => who.put('/me', { language: 'en' })],
  [
    'PUT /me/device',
    signedIn(204),
    (who) => who.put('/me/device', { platform: 'ios', token: 'a' }),
  ],
  ['POST /reports', signedIn(201), (who) => who.post('/reports', incidentBody())],
  [
    'POST /reports',
    [401, 200, 404, 404, 404],
    (who, report) => who.post('/reports', { ...report, revision: 2 }),
  ],
  ['GET /reports?mine=1', signedIn(200)],
  ['GET /reports', REVIEWER_ONLY],
  ['GET /summary', REVIEWER_ONLY],
  ['GET /export/reports.csv', REVIEWER_ONLY],
  ['GET /reports/{id}', [401, 200, 404, 200, 404]],
  ['GET /reports/{id}/photos/{photoId}', [401, 200, 404, 200, 404]],
  ['GET /reports/{id}/photos/{photoId}?size=thumb', [401, 200, 404, 200, 404]],
  [
    'POST /reports/{id}/photos',
    [401, 200, 404, 404, 404],
    (who, { id, photos }) => who.upload(id, photos[0].id, SMALL_JPEG),
  ],
  [
    'POST /reports/{id}/state',
    REVIEWER_ONLY,
    (who, { id }) =>
      who.post(`/reports/${id}/state`, { id: randomUUID(), from: 'queued', to: 'acknowledged' }),
  ],
  ['GET /reports/{id}?mine=1', [401, 200, 404, 404, 404]],
  [
    'POST /reports/{id}/entries',
    [401, 201, 404, 403, 404],
    (who, { id }) => who.post(`/reports/${id}/entries`, buildUpdateBody()),
  ],
  [
    'POST /reports/{id}/entries',
    [401, 403, 404, 201, 404],
    (who, { id }) =>
      who.post(`/reports/${id}/entries`, { id: randomUUID(), kind: 'note', text: 'Boat booked' }),
  ],
  [
    'PUT /reports/{id}/findings',
    REVIEWER_ONLY,
    (who, { id }) => who.put(`/reports/${id}/findings`, { count: 2 }),
  ],
  [
    'PUT /reports/{id}/lead',
    REVIEWER_ONLY,
    (who, { id }) => who.put(`/reports/${id}/lead`, { leadId: null }),
  ],
  ['GET /reports/{id}/nearby', REVIEWER_ONLY],
  ['OPTIONS /uploads', anyone(204)],
  ['POST /uploads', [401, 201, 404, 404, 404], createUpload],
  [
    'HEAD /uploads/{uploadId}',
    [401, 200, 404, 404, 404],
    async (who, report) => createTus(who).head((await createUpload(owner, report)).path),
  ],
  [
    'PATCH /uploads/{uploadId}',
    [401, 204, 404, 404, 404],
    async (who, report) =>
      createTus(who).patch(
        (await createUpload(owner, report)).path,
        0,
        SMALL_JPEG.subarray(0, 100),
      ),
  ],
  ['DELETE /reports/{id}', [401, 204, 404, 404, 404]],
  // Last, because it ends the accounts.
  ['DELETE /me', signedIn(204)],
];

const formatRoute = ({ method, path }: (typeof OPERATIONS)[number]) =>
  `${method.toUpperCase()} ${path}`;

test('the table has every operation', () => {
  expect(new Set(TABLE.map(([route]) => route.split('?')[0]))).toEqual(
    new Set(OPERATIONS.map(formatRoute)),
  );
});

describe("a reviewer's background token", async () => {
  const credentials = { login: reviewer.authId, password: reviewer.password };
  const { backgroundToken } = (await server.nobody.post('/auth/login', credentials)).body;
  const background = apiClient(server.url, backgroundToken);

  test('opens only the routes that send a report', async () => {
    const openedRoutes = [];
    for (const operation of OPERATIONS.filter(({ access }) => access !== 'anyone')) {
      const path = operation.path.replace(/{\w+}/g, randomUUID());
      const { status } = await background.send(operation.method.toUpperCase(), path);
      if (status !== 401) openedRoutes.push(formatRoute(operation));
    }
    expect(openedRoutes.sort()).toEqual([
      'PATCH /uploads/{uploadId}',
      'POST /reports',
      'POST /reports/{id}/entries',
      'POST /reports/{id}/photos',
      'POST /uploads',
    ]);
  });

  test('has the role of a reporter', async () => {
    const { id } = (await background.post('/reports', incidentBody({ status: 'sighting' }))).body;
    const note = { id: randomUUID(), kind: 'note', text: 'Boat booked' };
    expect((await background.post(`/reports/${id}/entries`, note)).status).toBe(403);
  });
});

function withoutBody(route: string): Call {
  const [method, path] = route.split(' ');
  return (who, { id, photos }) =>
    who.send(method, path.replace('{id}', id).replace('{photoId}', photos[0].id));
}

test.for(TABLE)('%s answers %j', async ([route, expected, call = withoutBody(route)]) => {
  const statuses = [];
  for (const who of [server.nobody, owner, another, reviewer, revoked]) {
    const report = incidentBody({ status: 'sighting' });
    if (/ \/(reports|uploads)/.test(route)) await owner.post('/reports', report);
    if (route.includes('{photoId}')) await owner.upload(report.id, report.photos[0].id, SMALL_JPEG);
    statuses.push((await call(who, report)).status);
  }
  expect(statuses).toEqual(expected);
});
