import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { enqueue } from '../jobs/job';
import { readReviewers } from './recipients';
import { sendingJob } from './send-alert';
import type { Summary } from './summary';
import type { AlertKind } from './tables';

/**
 * Runs `work` in a transaction, one at a time for each report. The lock is not the report's own,
 * so an alert never waits behind a photo.
 */
export function withAlertLock(
  context: ServerContext,
  reportId: string,
  work: (locked: ServerContext) => Promise<void>,
): Promise<void> {
  return context.db.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`alert ${reportId}`}, 0))`.execute(
      db,
    );
    await work({ ...context, db });
  });
}

/** Makes this the incident's latest alert, with a job for each channel of each reviewer. */
export async function announce(
  context: ServerContext,
  kind: AlertKind,
  summary: Summary,
): Promise<void> {
  const alert = { id: randomUUID(), kind, summary };
  await context.db
    .insertInto('alerts')
    .values({ reportId: summary.id, ...alert })
    .onConflict((conflict) => conflict.column('reportId').doUpdateSet(alert))
    .execute();
  const jobs = (await readReviewers(context)).flatMap(({ id: userId, channels }) =>
    channels.map(({ id: channel }) => sendingJob({ userId, channel, alertId: alert.id })),
  );
  await enqueue(context.db, ...jobs);
}
