import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { describe, test, vi, type TestContext } from 'vitest';
import { onLocalServer } from '../../dev/server/local-database';
import { castOf } from '../support/cast';
import { incidentBody } from '../support/samples';
import { startServerProcess } from '../support/server-process';
import { startDatabaseRelay } from '../support/silent-relay';
import { startTestServer } from '../support/test-server';
import { createTestSite, type TestSite } from '../support/test-site';
import { until } from '../support/until';

/** Waits until each of `reports` is alerted and no job is left, then counts the mails about each. */
async function countAlerts(site: TestSite, reports: Submission[]): Promise<number[]> {
  const countMails = ({ refCode }: Submission) =>
    site.mail.received.filter(({ text }) => text.includes(refCode)).length;
  await until('every report is alerted', async () => {
    await site.hurry(1000);
    return reports.every(countMails);
  });
  await site.jobsSettled();
  return reports.map(countMails);
}

/** A server of the test's own behind a database relay, with one reviewer. */
async function startRelayedServer({ onTestFinished }: TestContext, environment = {}) {
  const site = await createTestSite();
  const relay = await startDatabaseRelay(site.database.url);
  const server = await startTestServer({
    site,
    environment: { DATABASE_URL: relay.url, ...environment },
  });
  onTestFinished(() => server.close().then(relay.close).then(site.close));
  const rosa = await server.signUp('rosa');
  async function submitWithRetry() {
    const report = incidentBody({ status: 'dead' });
    await until('it is stored', async () => (await rosa.post('/reports', report)).status < 300);
    return report;
  }
  return { server, relay, submitWithRetry };
}

function setConnectionsAllowed(databaseName: string, isAllowed: boolean) {
  return onLocalServer((connection) =>
    connection.query(`alter database ${databaseName} allow_connections ${isAllowed}`),
  );
}

describe.concurrent('no alert is lost or doubled', () => {
  test('when the process is killed during one mail, and just after another commit', async (context) => {
    const site = await createTestSite();
    const silentSmtp = createServer((socket) => socket.on('error', () => undefined));
    await once(silentSmtp.listen(0, '127.0.0.1'), 'listening');
    const SMTP_URL = `smtp://127.0.0.1:${(silentSmtp.address() as AddressInfo).port}`;
    const firstServer = await startServerProcess({ ...site.environment, SMTP_URL });
    context.onTestFinished(async () => {
      await firstServer.stop('SIGKILL');
      silentSmtp.close();
      await site.close();
    });
    const rosa = await castOf(firstServer.url, site.database)('rosa');

    const reports = [incidentBody({ status: 'dead' }), incidentBody({ status: 'dead' })];
    await Promise.all([rosa.post('/reports', reports[0]), once(silentSmtp, 'connection')]);
    await site.database.query('begin; lock table alerts');
    await rosa.post('/reports', reports[1]);
    await firstServer.stop('SIGKILL');
    await site.database.query('rollback');

    await site.expireHeartbeats();
    context.onTestFinished((await startTestServer({ site })).close);
    context.expect(await countAlerts(site, reports)).toEqual([1, 1]);
  });

  test('when connections are terminated while jobs run and are fetched', async (context) => {
    const { server, submitWithRetry } = await startRelayedServer(context);
    const { query, countBlockedQueries, terminateConnections } = server.database;

    await query('begin; lock table alerts');
    const first = await submitWithRetry();
    await until('the job is running', countBlockedQueries);
    await query('lock table graphile_worker.jobs');
    await until('the workers are fetching', async () => (await countBlockedQueries()) > 2);
    await terminateConnections();
    await query('rollback');

    context.expect(await countAlerts(server, [first, await submitWithRetry()])).toEqual([1, 1]);
  });

  test('when connections go silent while a job holds the alert lock', async (context) => {
    const { server, relay, submitWithRetry } = await startRelayedServer(context, {
      DATABASE_TIMEOUT_SECONDS: '2',
    });
    const { query, countBlockedQueries } = server.database;

    await query('begin; lock table alerts in share mode');
    const first = await submitWithRetry();
    await until('the job is running', countBlockedQueries);
    relay.silenceConnections();
    await query('rollback');

    context.expect(await countAlerts(server, [first, await submitWithRetry()])).toEqual([1, 1]);
  });

  test('when PostgreSQL ends a wait for a lock, as it must for a silent connection', async (context) => {
    const { server, submitWithRetry } = await startRelayedServer(context, {
      DATABASE_TIMEOUT_SECONDS: '2',
    });
    const { query } = server.database;

    await query('begin; lock table alerts in share mode');
    const report = await submitWithRetry();
    const findWaiter = `select pid from pg_locks where relation = 'alerts'::regclass and not granted
      and database = (select oid from pg_database where datname = current_database())`;
    const { pid } = await until('the job waits', async () => (await query(findWaiter))[0]);
    await until('its wait ends', async () =>
      (await query(findWaiter)).every((row) => row.pid !== pid),
    );
    await query('rollback');

    context.expect(await countAlerts(server, [report])).toEqual([1]);
  });

  test('when a mail fails during a database outage', async (context) => {
    const { server, submitWithRetry } = await startRelayedServer(context);
    const { database } = server;
    let rejectSend: ((error: Error) => void) | undefined;
    vi.spyOn(server.context.mailer, 'send').mockImplementationOnce(
      () => new Promise((_resolve, reject) => (rejectSend = reject)),
    );
    const report = await submitWithRetry();
    await until('the mail job is running', () => rejectSend);

    await setConnectionsAllowed(database.name, false);
    await database.terminateConnections();
    rejectSend!(new Error('SMTP timeout'));
    await until('the failure is logged', () => server.logs.join('').includes('SMTP timeout'));
    await setConnectionsAllowed(database.name, true);
    await server.expireHeartbeats();

    context.expect(await countAlerts(server, [report])).toEqual([1]);
  });
});
