import { randomUUID } from 'node:crypto';
import { issueResetCode } from '@tidecall/api/server/accounts/reset-codes';
import { afterAll, expect, test } from 'vitest';
import { runAdmin } from '../admin/run-admin';
import { aRegistration, SMALL_JPEG } from '../contract/client';
import type { ApiClient } from '../support/api-client';
import { incidentBody } from '../support/samples';
import { startTestServer } from '../support/test-server';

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
  who: ApiClient,
  report: ReturnType<typeof incidentBody>,
) => Promise<{ status: number }>;
const anyone = (status: number) => [status, status, status, status, status];
const signedIn = (status: number) => [401, status, status, status, status];

/** Statuses for nobody, the report's owner, another reporter, a reviewer and a revoked reviewer. */
const TABLE: [route: string, statuses: number[], call?: Call][] = [
  ['GET /health', anyone(200)],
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
  ['GET /reports', [401, 403, 403, 200, 403]],
  ['GET /export/reports.csv', [401, 403, 403, 200, 403]],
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
    [401, 403, 403, 200, 403],
    (who, { id }) =>
      who.post(`/reports/${id}/state`, { id: randomUUID(), from: 'queued', to: 'acknowledged' }),
  ],
  ['DELETE /reports/{id}', [401, 204, 404, 404, 404]],
  // Last, because it ends the accounts.
  ['DELETE /me', signedIn(204)],
];

test('the table has every route of the OpenAPI document', async () => {
  const { paths } = (await server.nobody.get('/docs/openapi.json')).body;
  const documented = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set(TABLE.map(([route]) => route.split('?')[0]))).toEqual(new Set(documented));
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
    await owner.post('/reports', report);
    if (route.includes('{photoId}')) await owner.upload(report.id, report.photos[0].id, SMALL_JPEG);
    statuses.push((await call(who, report)).status);
  }
  expect(statuses).toEqual(expected);
});
