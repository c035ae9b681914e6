import { randomUUID } from 'node:crypto';
import { enqueueAlertCheck } from '@tidecall/api/server/alerts/alert-check';
import { listAlertProblems } from '@tidecall/api/server/alerts/health';
import { lockAlerts } from '@tidecall/api/server/alerts/outbox';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { incidentBody, sightingBody } from '../support/samples';
import { until } from '../support/until';
import { headlineOf, startAlertScene } from './alert-scene';

const { server, mei, rosa, report, acknowledge, letMinutesPass, mailsAbout } =
  await startAlertScene();
const { query, countBlockedQueries } = server.database;
const startTransaction = () => server.context.db.startTransaction().execute();

describe('GET /health/alerts', () => {
  const getStatus = async () => (await server.nobody.get('/health/alerts')).status;
  const ageAlerts = (seconds: number) =>
    query(`update alerts set undelivered_since = undelivered_since - $1 * interval '1 s'`, [
      seconds,
    ]);

  test('is 503, with a warning, from 60 s after an alert until it reaches someone', async () => {
    await server.mail.stop();
    await report({ status: 'dead' });
    await ageAlerts(45);
    expect(await getStatus()).toBe(200);

    await ageAlerts(15);
    expect(await getStatus()).toBe(503);
    await until('it is logged', () => server.logs.join('').includes('has reached nobody for 60'));

    await server.mail.start();
    await letMinutesPass(1);
    expect(await getStatus()).toBe(200);
  });

  test('is 200 while an alert has reached only some reviewers', async () => {
    server.mail.refused.add(rosa.email!);
    await report({ status: 'dead' });
    server.mail.refused.clear();
    await ageAlerts(60);
    expect(await getStatus()).toBe(200);
  });

  test('is 503 while no reviewer can be reached, and until what they missed is acknowledged', async () => {
    const reviewers = await query(
      `update users set role = 'reporter' where role = 'reviewer' returning id`,
    );
    expect(await getStatus()).toBe(503);

    const missed = await report({ status: 'dead' });
    await ageAlerts(60);
    await query(`update users set role = 'reviewer' where id = any($1)`, [
      reviewers.map(({ id }) => id),
    ]);
    expect(await getStatus()).toBe(503);
    await acknowledge(missed);
    expect(await getStatus()).toBe(200);
  });

  test('is 503 while the check of an incident has waited for 60 s', async () => {
    const trx = await startTransaction();
    await lockAlerts(trx);
    await mei.post('/reports', incidentBody({ status: 'dead' }));
    await query(`update alert_checks set queued_at = now() - interval '60 s'`);
    const status = await getStatus();
    await trx.rollback().execute();
    await server.jobsSettled();
    expect(status).toBe(503);
  });

  test('finds no worker once every heartbeat is stale', async () => {
    const trx = await startTransaction();
    await sql`lock table worker_heartbeats`.execute(trx);
    await sql`update worker_heartbeats set at = at - interval '1 minute'`.execute(trx);
    const problems = await listAlertProblems({ ...server.context, db: trx });
    await trx.rollback().execute();
    expect(problems).toEqual(['no_worker']);
  });
});

describe('an alert does not wait', () => {
  const waitForAlert = ({ refCode }: { refCode: string }) =>
    server.mail.waitFor(({ to, text }) => to === rosa.email && text.includes(refCode));

  test('behind the checks of 5,000 deleted sightings', async () => {
    await server.jobsSettled();
    const [first, second] = [await startTransaction(), await startTransaction()];
    await lockAlerts(first);
    await enqueueAlertCheck(
      server.context.db,
      Array.from({ length: 5000 }, () => randomUUID()),
    );
    const sent = incidentBody();
    await mei.post('/reports', sent);

    // Each of the two workers gets to check one batch between these transactions.
    await until('both workers wait', async () => (await countBlockedQueries()) === 2);
    const secondLock = lockAlerts(second);
    await until('the second transaction waits', async () => (await countBlockedQueries()) === 3);
    await first.rollback().execute();
    await secondLock;
    const announced = await query('select from alerts where report_id = $1', [sent.id]);
    await second.rollback().execute();
    await server.jobsSettled();
    expect(announced).toHaveLength(1);
  });

  test('for a connection, when requests hold all of theirs', async () => {
    await server.mail.stop();
    const sent = await report({ status: 'dead' });
    const transactions = await Promise.all(Array.from({ length: 10 }, startTransaction));
    await server.mail.start();
    await letMinutesPass(1);
    expect(mailsAbout(sent)).toHaveLength(1);
    await Promise.all(transactions.map((trx) => trx.rollback().execute()));
  });

  test("for the deletion of a reviewer's account", async () => {
    const leaver = await server.signUp('rosa');
    await leaver.post('/reports', sightingBody());
    await query('begin; lock table deleted_reports in share mode');
    const deletion = leaver.delete('/me');
    await until('the deletion is under way', countBlockedQueries);

    const sent = incidentBody();
    await mei.post('/reports', sent);
    await waitForAlert(sent);
    await query('rollback');
    expect((await deletion).status).toBe(204);
  });
});

test('a withdrawal that 1.0.0 left waiting is sent', async () => {
  const sent = incidentBody({ status: 'injured' });
  const { id, refCode, status, group, count, setting, lat, lng, accuracyM, observedAt } = sent;
  const position = { lat, lng, accuracyM, locationEstimated: false };
  const withdrawn = { id, refCode, status, group, count, setting, observedAt, ...position };
  await query(`select graphile_worker.add_job('mail_alert', $1)`, [
    { userId: rosa.id, channel: 'mail', withdrawn },
  ]);
  await server.jobsSettled();
  expect(mailsAbout(sent).map(headlineOf)).toEqual(['Withdrawn · Injured']);
});
