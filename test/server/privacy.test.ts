import { readdir } from 'node:fs/promises';
import { APP_VERSION_HEADER } from '@tidecall/core/app-version';
import { MINUTE_MS } from '@tidecall/core/time';
import { afterAll, expect, test, vi } from 'vitest';
import { clientOf, signUp } from '../contract/client';
import { incidentBody, listedPhoto } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { dumpAllRows } from './dump-all-rows';

const server = await startTestServer();
afterAll(server.close);
const reviewer = clientOf(server.url, (await server.signUp('rosa')).accessToken);
// With SMTP down, the user's mail jobs and their errors are still queued at account deletion.
await server.mail.stop();

const PROFILE = { displayName: 'Ingrid 歐陽', phone: '+85268421357', email: 'ingrid@example.org' };
const findSubstrings = (text: string, personalData: string[]) =>
  personalData.filter((value) => text.includes(value));

/** Exercises every account feature. `personalData` lists the strings that identify the user. */
async function populateAccount() {
  const ingrid = await signUp(server.url, PROFILE);
  const { id, email: login, password, refreshToken } = ingrid;
  await ingrid.put('/me/device', { platform: 'ios', token: 'her-push-token' });
  await ingrid.post('/auth/login', { login, password: `not ${password}` });
  await ingrid.post('/auth/forgot-password', { login });
  await ingrid.post('/auth/refresh', { refreshToken });

  const details = {
    contactName: 'Ingrid',
    contactPhone: PROFILE.phone,
    notes: 'By my blue sampan',
  };
  const [queued, closed, deleted, unsent] = [1, 2, 3, 4].map(() => incidentBody(details));
  for (const report of [queued, closed, deleted]) {
    await ingrid.submit(report);
    await ingrid.upload(report, report.photos[0], report === queued ? 'preview' : 'full');
  }
  await reviewer.move(closed, 'submitted', 'acknowledged', { note: 'Rang 6842 1357' });
  await reviewer.move(closed, 'acknowledged', 'responded', { note: '多謝歐陽小姐' });
  await reviewer.move(closed, 'responded', 'closed');
  const photo = listedPhoto();
  const correctedFields = {
    contactName: '歐陽',
    contactPhone: '+85261357924',
    notes: 'Now by my red van',
  };
  await ingrid.sendUpdate(closed, {
    text: 'I wear a yellow hat',
    photos: [photo],
    correctedFields,
  });
  await ingrid.upload(closed, photo);
  await reviewer.sendText(closed, 'message', 'Give my regards to Bruno');
  await reviewer.sendText(closed, 'note', 'Ingrid cut the net away');
  await Promise.all([deleted, unsent].map(ingrid.remove));

  await server.database.query(`update users set role = 'reviewer' where id = $1`, [id]);
  const { body: otherReport } = await reviewer.submit(incidentBody());
  await ingrid.move(otherReport, 'queued', 'acknowledged', { note: 'Ingrid is on her way' });
  await server.jobsSettled();
  const personalData = [
    id,
    login,
    'Ingrid',
    '歐陽',
    '68421357',
    '6842 1357',
    'blue sampan',
    '61357924',
    'red van',
    'yellow hat',
    'Bruno',
    'her-push',
  ];
  return { ingrid, closed, personalData };
}

test('a deleted account leaves nothing of the person in any table or in the photo directory', async () => {
  const { ingrid, closed, personalData } = await populateAccount();
  expect(findSubstrings(await dumpAllRows(server.database), personalData)).toEqual(personalData);
  expect(await server.photoFiles()).toHaveLength(3);

  expect((await ingrid.delete('/me')).status).toBe(204);
  expect(findSubstrings(await dumpAllRows(server.database), personalData)).toEqual([]);
  expect(await readdir(server.photoDir)).toEqual([]);
  const { lat, entries } = await reviewer.read(closed);
  expect([lat, entries.at(-1).text]).toEqual([closed.lat, '[…] cut the net away']);
});

test.each([
  ['account', () => '/me'],
  ['report', ({ id }) => `/reports/${id}`],
])(
  "deleting the %s removes only that person's details from a linked report's team notes",
  async (_, getPath) => {
    const ingrid = await signUp(server.url, PROFILE);
    const { body: lead } = await reviewer.submit(incidentBody());
    const { body: follower } = await ingrid.submit(incidentBody({ contactName: 'Ingrid Berg' }));
    await reviewer.put(`/reports/${follower.id}/lead`, { leadId: lead.id });
    const vetContact = 'Vet: 2765 4321, vet@example.org';
    const note = `Ingrid Berg, +852 6842 1357, Ingrid@example.org. ${vetContact}`;
    await reviewer.sendText(lead, 'note', note);

    await ingrid.delete(getPath(follower));
    expect((await reviewer.read(lead)).entries.at(-1).text).toBe(`[…], […], […]. ${vetContact}`);
  },
);

test('photos that could not be removed with their account go a minute later', async () => {
  const { ingrid } = await populateAccount();
  vi.spyOn(server.context.photoStore, 'remove').mockRejectedValueOnce(new Error('EIO'));
  await ingrid.delete('/me');
  expect(await server.photoFiles()).not.toEqual([]);
  await server.hurry(MINUTE_MS);
  await server.jobsSettled();
  expect(await readdir(server.photoDir)).toEqual([]);
});

test.each([
  ['1.1.0', '1.1.0'],
  ['ingrid@example.org', undefined],
])('the app version %s is logged as %s', async (header, appVersion) => {
  const startIndex = server.logs.length;
  const findLine = () => server.logs.slice(startIndex).find((line) => line.includes('"/health"'));
  await server.nobody.send('GET', '/health', undefined, { [APP_VERSION_HEADER]: header });
  await expect.poll(findLine).toBeDefined();
  expect(JSON.parse(findLine()!).appVersion).toBe(appVersion);
});

test('the log holds no token, contact detail or position, also when requests fail', async () => {
  const { ingrid, closed, personalData } = await populateAccount();
  await ingrid.post('/auth/login', `{"login": "${ingrid.email}", oops`);
  await ingrid.get(`/${ingrid.email}?lat=${closed.lat}`);
  // PostgreSQL quotes the whole row in this error.
  await server.database.query('alter table reports add check (count < 0) not valid');
  const failed = await ingrid.submit(incidentBody({ contactName: 'Ingrid' }));
  expect(failed).toMatchObject({ status: 500, body: { error: { code: 'server_error' } } });

  const log = server.logs.join('');
  expect(log).toContain('violates check constraint');
  expect(log).toContain('The mail was not sent');
  const jwtHeader = ingrid.refreshToken.split('.')[0];
  const secrets = [jwtHeader, ingrid.password, `${closed.lat}`, `${closed.lng}`];
  expect(findSubstrings(log, [...personalData, ...secrets, '@example.org'])).toEqual([]);
});
