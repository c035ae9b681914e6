import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import type { AlertKind, Announcement } from './alert-rules';
import { addPendingAlerts } from './outbox';
import { readReviewers } from './recipients';
import { summarySchema, type Summary } from './summary';

export type NewAnnouncement = Announcement & { kind: AlertKind };

interface StoredAnnouncement extends Announcement {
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
      { ...row, summary: v.parse(summarySchema, summary) },
    ]),
  );
}

/** Queues alerts for every channel of every reviewer. `context.db` must hold the alert lock. */
export async function announceReports(context: ServerContext, announcements: NewAnnouncement[]) {
  if (announcements.length === 0) return;
  const rows = announcements.map((announcement) => ({
    ...announcement,
    id: randomUUID(),
    reportId: announcement.summary.id,
    undeliveredSince: sql<Date>`now()`,
  }));
  await context.db
    .insertInto('alerts')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('reportId').doUpdateSet((eb) => ({
        id: eb.ref('excluded.id'),
        kind: eb.ref('excluded.kind'),
        summary: eb.ref('excluded.summary'),
        updateCount: eb.ref('excluded.updateCount'),
        undeliveredSince: sql`coalesce(alerts.undelivered_since, now())`,
      })),
    )
    .execute();

  const recipients = (await readReviewers(context)).flatMap(({ id: userId, channels }) =>
    channels.map(({ id: channel }) => ({ userId, channel })),
  );
  await addPendingAlerts(
    context.db,
    rows.flatMap(({ reportId, kind }) =>
      recipients.map((recipient) => ({ ...recipient, reportId, kind })),
    ),
  );
}

/** Queues a withdrawal for those who have heard of each report. Requires the alert lock. */
export async function withdrawReports(trx: Database, summaries: Summary[]): Promise<void> {
  if (summaries.length === 0) return;
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  const reportIds = anyOf([...summariesById.keys()]);
  const deliveries = await trx
    .deleteFrom('alertDeliveries')
    .where('reportId', '=', reportIds)
    .returning(['userId', 'channel', 'reportId'])
    .execute();
  await addPendingAlerts(
    trx,
    deliveries.map((delivery) => ({
      ...delivery,
      kind: 'withdrawn',
      withdrawnSummary: summariesById.get(delivery.reportId),
    })),
  );

  // A report that still exists keeps its row, because an update alerts if its report ever did.
  await trx
    .deleteFrom('alerts')
    .where('reportId', '=', reportIds)
    .where('reportId', 'not in', trx.selectFrom('reports').select('id').where('id', '=', reportIds))
    .execute();
  await trx
    .updateTable('alerts')
    .set({ kind: 'withdrawn', undeliveredSince: null })
    .where('reportId', '=', reportIds)
    .execute();
}

/** Records `summary` and `updateCount` as known, and alerts nobody. Requires the alert lock. */
export async function recordWithoutAlert(trx: Database, summary: Summary, updateCount: number) {
  await trx
    .insertInto('alerts')
    .values({ reportId: summary.id, id: randomUUID(), kind: 'suppressed', summary, updateCount })
    .onConflict((conflict) => conflict.column('reportId').doUpdateSet({ summary, updateCount }))
    .execute();
}
