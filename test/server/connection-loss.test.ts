import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { onLocalServer } from '../../dev/server/local-database';
import { castOf } from '../support/cast';
import { incidentBody } from '../support/samples';
import { startServerProcess } from '../support/server-process';
import { startTestServer } from '../support/test-server';
import { createTestSite } from '../support/test-site';
import { until } from '../support/until';

const TERMINATION_COUNT = 8;
const REPORTS_PER_TERMINATION = 20;
// Longer than the workers' restart delay, so that each termination interrupts running jobs.
const RECOVERY_DELAY_MS = 1100;
const BLOCKED_MAIL_COUNT = 4;
const MAIL_FAILURE_INTERVAL_MS = 200;

function setConnectionsAllowed(databaseName: string, isAllowed: boolean) {
  return onLocalServer((connection) =>
    connection.query(`alter database ${databaseName} allow_connections ${isAllowed}`),
  );
}

test('the process survives repeated termination of its database connections', async () => {
  const site = await createTestSite();
  onTestFinished(site.close);
  const server = await startServerProcess(site.environment);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const rosa = await castOf(server.url, site.database)('rosa');

  for (let round = 0; round < TERMINATION_COUNT; round++) {
    await Promise.allSettled(
      Array.from({ length: REPORTS_PER_TERMINATION }, () => rosa.post('/reports', incidentBody())),
    );
    await site.database.terminateConnections();
    await sleep(RECOVERY_DELAY_MS);
  }
  expect(server.child.exitCode, server.output().slice(-2000)).toBeNull();
});

test('alerts whose jobs fail during a database outage are sent after it', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { database, mail } = server;
  const rosa = await server.signUp('rosa');
  const rejectCallbacks: ((error: Error) => void)[] = [];
  const sendSpy = vi
    .spyOn(server.context.mailer, 'send')
    .mockImplementation(() => new Promise((_resolve, reject) => rejectCallbacks.push(reject)));
  for (let index = 0; index < BLOCKED_MAIL_COUNT; index++)
    await rosa.post('/reports', incidentBody());
  await until('every mail job is running', () => rejectCallbacks.length === BLOCKED_MAIL_COUNT);
  sendSpy.mockRestore();

  await setConnectionsAllowed(database.name, false);
  await database.terminateConnections();
  for (const rejectSend of rejectCallbacks) {
    rejectSend(new Error('SMTP timeout'));
    await sleep(MAIL_FAILURE_INTERVAL_MS);
  }
  await setConnectionsAllowed(database.name, true);

  await expect.poll(() => mail.received.length, { timeout: 30_000 }).toBe(BLOCKED_MAIL_COUNT);
});
