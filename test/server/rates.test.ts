import { RATES } from '@tidecall/api/server/limits/rates';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { aRegistration, refusal, signUp } from '../contract/client';
import { incidentBody, sightingBody } from '../support/samples';
import { startTestServer, type TestServer } from '../support/test-server';

const server = await startTestServer({ environment: { TRUST_PROXY: '0' } });
const proxied = await startTestServer({ site: server, environment: { TRUST_PROXY: '1' } });
afterAll(() => proxied.close().then(server.close));
const { query } = server.database;
beforeEach(() => query('delete from rate_limits'));

const mei = await signUp(server.url);
const { email: login, password } = mei;
const { body: report } = await mei.submit(incidentBody());

type Rate = keyof typeof RATES;
const setRemainingPoints = (rate: Rate, remainingPoints: number) =>
  query('update rate_limits set points = $1 where key like $2', [
    RATES[rate].points - remainingPoints,
    `${rate}:%`,
  ]);

const sendWrongPassword = () => mei.post('/auth/login', { login, password: 'mistyped' });
const requestResetCode = () => mei.post('/auth/forgot-password', { login });
const REQUEST_BY_RATE: Record<Rate, () => Promise<any>> = {
  registrationsByAddress: () => mei.post('/auth/register', aRegistration()),
  loginsByAddress: () => mei.post('/auth/login', { login, password }),
  passwordsByLoginAndAddress: sendWrongPassword,
  passwordsByLogin: sendWrongPassword,
  resetsByAddress: requestResetCode,
  resetMailsByLogin: requestResetCode,
  reportsByUser: () => mei.submit(sightingBody()),
  photosByUser: () => mei.upload(report, report.photos[0]),
};

test.each(Object.keys(RATES) as Rate[])('past %s, 429 says how long to wait', async (rate) => {
  const sendRequest = REQUEST_BY_RATE[rate];
  const countRows = () =>
    query('select count(*) from users union all select count(*) from reports');
  const { status } = await sendRequest();
  await setRemainingPoints(rate, 1);
  expect((await sendRequest()).status).toBe(status);

  const rowCountsBefore = await countRows();
  const refused = await sendRequest();
  expect(refused).toMatchObject(refusal(429, 'rate_limited'));
  expect(await countRows()).toEqual(rowCountsBefore);
  await server.hurry(Number(refused.headers.get('retry-after')) * 1000);
  expect((await sendRequest()).status).toBe(status);
});

test('a change of login shares the limit on wrong passwords', async () => {
  await sendWrongPassword();
  await setRemainingPoints('passwordsByLoginAndAddress', 0);
  const change = { email: 'moved@example.org', currentPassword: password };
  expect(await mei.send('PUT', '/me', change)).toMatchObject(refusal(429, 'rate_limited'));
});

async function logInVia({ nobody }: TestServer, forwardedFor: string) {
  const headers = { 'x-forwarded-for': forwardedFor };
  return (await nobody.send('POST', '/auth/login', { login, password }, headers)).status;
}

test('servers share their counts, and one with no proxy ignores X-Forwarded-For', async () => {
  await logInVia(proxied, '127.0.0.1');
  await setRemainingPoints('loginsByAddress', 0);
  expect(await logInVia(server, '192.0.2.1')).toBe(429);
});

test.each([
  ['192.0.2.1', '192.0.2.2', 200],
  ['192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['2001:db8::1', '2001:db8::2', 429],
  ['2001:db8::1', '2001:db8:0:1::1', 200],
])(
  'behind a proxy, with %s at its limit, %s gets %i',
  async (exhaustedAddress, nextAddress, status) => {
    await logInVia(proxied, exhaustedAddress);
    await setRemainingPoints('loginsByAddress', 0);
    expect(await logInVia(proxied, nextAddress)).toBe(status);
  },
);

test('one user at their limits does not block other users on the same address', async () => {
  await Promise.all([sendWrongPassword(), mei.submit(sightingBody())]);
  await setRemainingPoints('passwordsByLoginAndAddress', 0);
  await setRemainingPoints('reportsByUser', 0);
  const kit = await signUp(server.url);
  expect((await kit.post('/auth/login', { login: kit.email, password })).status).toBe(200);
  expect((await kit.submit(sightingBody())).status).toBe(201);
});
