import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import type { AlertKind, Announcement } from './alert-rules';
import { addPendingAlert } from './outbox';
import { readReviewers } from './recipients';
import { summarySchema, type Summary } from './summary';

export interface StoredAnnouncement extends Announcement {
  /** Changes with each announcement. */
  id: string;
}

/** Returns the latest announcement of each of `reportIds` that has ever alerted, by report id. */
export async function readAnnouncements(
  db: Database,
  reportIds: string[],
): Promise<Map<string, StoredAnnouncement>> {
  const rows = await db
    .selectFrom('alerts')
    .select(['reportId', 'id', 'kind', 'summary', 'updateCount'])
    .where('reportId', '=', anyOf(reportIds))
    .execute();
  return new Map(
    rows.map(({ reportId, summary, ...row }) => [
      reportId,
      { ...row, summary: summarySchema.parse(summary) },
    ]),
  );
}

/** Queues an alert for every channel of every reviewer. `context.db` must hold the alert lock. */
export async function announceReport(
  context: ServerContext,
  { kind, summary, updateCount }: Announcement & { kind: AlertKind },
): Promise<void> {
  const reportId = summary.id;
  const row = { id: randomUUID(), kind, summary, updateCount };
  await context.db
    .insertInto('alerts')
    .values({ ...row, reportId, undeliveredSince: sql`now()` })
    .onConflict((conflict) =>
      conflict
        .column('reportId')
        .doUpdateSet({ ...row, undeliveredSince: sql`coalesce(alerts.undelivered_since, now())` }),
    )
    .execute();
  const recipients = (await readReviewers(context)).flatMap(({ id: userId, channels }) =>
    channels.map(({ id: channel }) => ({ userId, channel })),
  );
  await addPendingAlert(context.db, recipients, { reportId, kind });
}

/** Queues a withdrawal for those who have heard of the report. Requires the alert lock. */
export async function withdrawReport(
  trx: Database,
  summary: Summary,
  { isDeleted }: { isDeleted: boolean },
): Promise<void> {
  const reportId = summary.id;
  const recipients = await trx
    .deleteFrom('alertDeliveries')
    .where('reportId', '=', reportId)
    .returning(['userId', 'channel'])
    .execute();
  await addPendingAlert(trx, recipients, {
    reportId,
    kind: 'withdrawn',
    withdrawnSummary: summary,
  });

  if (isDeleted) {
    await trx.deleteFrom('alerts').where('reportId', '=', reportId).execute();
  } else {
    // The row stays, because an update alerts if its report ever did.
    await trx
      .updateTable('alerts')
      .set({ kind: 'withdrawn', undeliveredSince: null })
      .where('reportId', '=', reportId)
      .execute();
  }
}

/** Records `summary` and `updateCount` as known, and alerts nobody. Requires the alert lock. */
export async function recordWithoutAlert(trx: Database, summary: Summary, updateCount: number) {
  await trx
    .insertInto('alerts')
    .values({ reportId: summary.id, id: randomUUID(), kind: 'suppressed', summary, updateCount })
    .onConflict((conflict) => conflict.column('reportId').doUpdateSet({ summary, updateCount }))
    .execute();
}
