import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { castOf } from '../support/cast';
import { incidentBody } from '../support/samples';
import { startServerProcess } from '../support/server-process';
import { startTestServer } from '../support/test-server';
import { createTestSite, type TestSite } from '../support/test-site';
import { until } from '../support/until';

const alertsAt = ({ mail }: TestSite) =>
  mail.received.map(({ to, subject }) => `${subject.slice(-8)} ${to}`).sort();
const onePerReviewer = (reports: { refCode: string }[], reviewers: { email: string | null }[]) =>
  reports.flatMap(({ refCode }) => reviewers.map(({ email }) => `${refCode} ${email}`)).sort();

test('a server killed in the middle of a mail, and just past a commit, loses neither alert', async () => {
  const site = await createTestSite();
  const silentSmtp = createServer((socket) => socket.on('error', () => undefined));
  await once(silentSmtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${(silentSmtp.address() as AddressInfo).port}`;
  const servers = [await startServerProcess({ ...site.environment, SMTP_URL })];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    silentSmtp.close();
    await site.close();
  });
  const signUp = castOf(servers[0].url, site.database);
  const [mei, ...reviewers] = [await signUp('mei'), await signUp('rosa'), await signUp('wen')];

  const [inMidMail, justCommitted] = [incidentBody(), incidentBody()];
  await Promise.all([mei.post('/reports', inMidMail), once(silentSmtp, 'connection')]);
  await site.database.query('begin; lock table alerts');
  expect((await mei.post('/reports', justCommitted)).status).toBe(201);
  await servers[0].stop('SIGKILL');
  await site.database.query('rollback');

  servers.push(await startServerProcess(site.environment));
  await site.jobsSettled();
  expect(alertsAt(site)).toEqual(onePerReviewer([inMidMail, justCommitted], reviewers));
});

test('connections cut while a job runs, or while one is fetched, lose no alert', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { query, countBlockedQueries, terminateConnections } = server.database;
  const [mei, rosa] = [await server.signUp('mei'), await server.signUp('rosa')];
  const reports = [incidentBody(), incidentBody()];

  await query('begin; lock table alerts');
  await mei.post('/reports', reports[0]);
  await until('the job is running', async () => (await countBlockedQueries()) > 0);
  await query('lock table graphile_worker.jobs');
  await until('the workers are fetching', async () => (await countBlockedQueries()) > 3);
  await terminateConnections();
  await query('rollback');

  await until('it is stored', async () => (await mei.post('/reports', reports[1])).status < 300);
  await until('both are alerted', () => server.mail.received.length >= 2);
  await server.jobsSettled();
  expect(alertsAt(server)).toEqual(onePerReviewer(reports, [rosa]));
});
