import { readdir } from 'node:fs/promises';
import { MINUTE_MS } from '@tidecall/core/time';
import { afterAll, expect, test, vi } from 'vitest';
import { clientOf, signUp } from '../contract/client';
import { incidentBody } from '../support/samples';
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
  await reviewer.move(closed, 'responded', 'closed', { note: 'Net cut away' });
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
    'her-push',
  ];
  return { ingrid, closed, personalData };
}

test('a deleted account leaves nothing of the person in any table or in the photo directory', async () => {
  const { ingrid, closed, personalData } = await populateAccount();
  expect(findSubstrings(await dumpAllRows(server.database), personalData)).toEqual(personalData);
  expect(await server.photoFiles()).toHaveLength(2);

  expect((await ingrid.delete('/me')).status).toBe(204);
  expect(findSubstrings(await dumpAllRows(server.database), personalData)).toEqual([]);
  expect(await readdir(server.photoDir)).toEqual([]);
  const { lat, history } = await reviewer.read(closed);
  expect([lat, history.at(-1).note]).toEqual([closed.lat, 'Net cut away']);
});

test('deleting an acknowledged report redacts the reporter from its notes', async () => {
  const reporter = await signUp(server.url);
  const report = incidentBody({ notes: 'Call 9123 4567 at the pier' });
  await reporter.submit(report);
  await reviewer.move(report, 'queued', 'acknowledged', { note: 'Met Mei, tag 17' });
  await reporter.remove(report);
  const { notes, history } = await reviewer.read(report);
  expect([notes, history.at(-1).note]).toEqual(['Call […] at the pier', 'Met […], tag 17']);
});

test('photos that could not be removed with their account go a minute later', async () => {
  const { ingrid } = await populateAccount();
  vi.spyOn(server.context.photoStore, 'keepOnly').mockRejectedValueOnce(new Error('EIO'));
  await ingrid.delete('/me');
  expect(await server.photoFiles()).not.toEqual([]);
  await server.hurry(MINUTE_MS);
  await server.jobsSettled();
  expect(await readdir(server.photoDir)).toEqual([]);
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
