import { sql } from 'kysely';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { enqueue, type JobRequest } from '../jobs/job';
import { ATTEMPTS_FOR_THREE_DAYS } from '../jobs/upkeep';
import type { AlertKind } from './alert-rules';
import { MAIL_CHANNEL } from './recipients';
import type { Summary } from './summary';
import type { Recipient } from './tables';

// A recipient with pending alerts has exactly one job, which sends them all as one message. Jobs run
// first in, first out, so a new alert reaches everyone within one pass over the recipients.

export const SEND_JOB_NAMES = { mail: 'send_mail_alerts', push: 'send_push_alerts' };

export interface PendingAlert {
  reportId: string;
  kind: AlertKind;
  withdrawnSummary?: Summary | null;
}

/**
 * Serialises all writes to the alert tables and their jobs until the transaction ends. A holder must
 * not wait for any other lock, or for the network.
 */
export async function lockAlerts(trx: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('tidecall alerts'))`.execute(trx);
}

export function withAlertLock<Result>(
  db: Database,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await lockAlerts(trx);
    return work(trx);
  });
}

const getSendJobKey = ({ userId, channel }: Recipient) => `alerts:${userId}:${channel}`;

function createSendJob(recipient: Recipient, delayMs = 0): JobRequest {
  return {
    name: recipient.channel === MAIL_CHANNEL ? SEND_JOB_NAMES.mail : SEND_JOB_NAMES.push,
    payload: { userId: recipient.userId, channel: recipient.channel },
    key: getSendJobKey(recipient),
    delayMs,
    maxAttempts: ATTEMPTS_FOR_THREE_DAYS,
  };
}

/** A job that is running or about to keeps its position. One that waits to retry runs at once. */
async function scheduleSendJobs(trx: Database, recipients: Recipient[]): Promise<void> {
  const jobsByKey = new Map(
    recipients.map((recipient) => [getSendJobKey(recipient), createSendJob(recipient)]),
  );
  const scheduled = await sql<{ key: string }>`
    select key from graphile_worker.jobs
    where key = any(${[...jobsByKey.keys()]}) and attempts < max_attempts
      and run_at < clock_timestamp() + interval '1 second'
  `.execute(trx);
  for (const { key } of scheduled.rows) jobsByKey.delete(key);
  await enqueue(trx, ...jobsByKey.values());
}

/** Requires the alert lock. */
export async function addPendingAlerts(trx: Database, alerts: (Recipient & PendingAlert)[]) {
  if (alerts.length === 0) return;
  // As JSON, because reports times recipients can exceed the limit on a statement's parameters.
  await sql`
    insert into pending_alerts (user_id, channel, report_id, kind, withdrawn_summary)
    select * from json_to_recordset(${JSON.stringify(alerts)}) as alert (
      "userId" uuid, channel text, "reportId" uuid, kind text, "withdrawnSummary" jsonb
    )
  `.execute(trx);
  await scheduleSendJobs(trx, alerts);
}

/** Oldest first. */
export function readPendingAlerts(db: Database, recipient: Recipient) {
  return db
    .selectFrom('pendingAlerts')
    .select(['id', 'reportId', 'kind', 'withdrawnSummary'])
    .select(sql<boolean>`queued_at < now() - interval '3 days'`.as('isExpired'))
    .where((eb) => eb.and(recipient))
    .orderBy('id')
    .execute();
}

/**
 * Ends the running job of `recipient`: removes `pendingIds`, and queues a job after `delayMs` for
 * any alerts that remain. Requires the alert lock.
 */
export async function finishSendJob(
  trx: Database,
  recipient: Recipient,
  { pendingIds = [], delayMs = 0 }: { pendingIds?: string[]; delayMs?: number },
): Promise<void> {
  await trx.deleteFrom('pendingAlerts').where('id', '=', anyOf(pendingIds)).execute();
  const remaining = await readPendingAlerts(trx, recipient);
  // Either call takes the key from the running job, so the next alert does not count on that job.
  if (remaining.length > 0) await enqueue(trx, createSendJob(recipient, delayMs));
  else await sql`select from graphile_worker.remove_job(${getSendJobKey(recipient)})`.execute(trx);
}

/** Call last in the transaction that deletes the account, since it holds up all alerts until commit. */
export async function deleteAlertsOfUser(trx: Database, userId: string): Promise<void> {
  await lockAlerts(trx);
  await trx.deleteFrom('pendingAlerts').where('userId', '=', userId).execute();
  await trx.deleteFrom('alertDeliveries').where('userId', '=', userId).execute();
}
