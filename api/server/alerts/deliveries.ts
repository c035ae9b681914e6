import { sql } from 'kysely';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { isStanding, mergePendingAlerts, type DueAlert } from './alert-rules';
import { readAnnouncements } from './announcements';
import { addPendingAlerts, type PendingAlert } from './outbox';
import { readReportSnapshots, type Summary } from './summary';
import type { Recipient } from './tables';

/** What a recipient knows of one report once their due alerts are sent. */
interface Delivery {
  summary: Summary;
  announcementId: string;
  updateCount: number;
}

/** Returns one alert for each report in `pending` that still has news, as that report stands now. */
export async function readDueAlerts(db: Database, recipient: Recipient, pending: PendingAlert[]) {
  const reportIds = [...new Set(pending.map(({ reportId }) => reportId))];
  const announcements = await readAnnouncements(db, reportIds);
  const snapshots = await readReportSnapshots(db, reportIds);
  const earlierDeliveries = await db
    .selectFrom('alertDeliveries')
    .select(['reportId', 'updateCount'])
    .where((eb) => eb.and(recipient))
    .where('reportId', '=', anyOf(reportIds))
    .execute();

  const alerts: DueAlert[] = [];
  const deliveries: Delivery[] = [];
  for (const reportId of reportIds) {
    const rows = pending.filter((row) => row.reportId === reportId);
    const announcement = announcements.get(reportId);
    const snapshot = snapshots.get(reportId);
    if (announcement && isStanding(announcement) && snapshot) {
      const earlier = earlierDeliveries.find((delivery) => delivery.reportId === reportId);
      const pendingKinds = rows.map(({ kind }) => kind);
      const alert = mergePendingAlerts(pendingKinds, snapshot, earlier?.updateCount);
      if (alert) alerts.push(alert);
      const { summary, updates } = snapshot;
      deliveries.push({ summary, announcementId: announcement.id, updateCount: updates.length });
    } else {
      const summary = rows.find(({ kind }) => kind === 'withdrawn')?.withdrawnSummary;
      if (summary) alerts.push({ kind: 'withdrawn', summary, updates: [] });
    }
  }
  return { alerts, deliveries };
}

/** Requires the alert lock. */
export async function recordDeliveries(
  trx: Database,
  recipient: Recipient,
  deliveries: Delivery[],
) {
  const user = trx.selectFrom('users').select('id').where('id', '=', recipient.userId);
  if (!(await user.executeTakeFirst())) return;

  const reportIds = deliveries.map(({ summary }) => summary.id);
  const announcements = await readAnnouncements(trx, reportIds);
  const standing = deliveries.filter(({ summary }) => isStanding(announcements.get(summary.id)));
  const withdrawnInTransit = deliveries.filter((delivery) => !standing.includes(delivery));
  await addPendingAlerts(
    trx,
    withdrawnInTransit.map(({ summary }) => ({
      ...recipient,
      reportId: summary.id,
      kind: 'withdrawn',
      withdrawnSummary: summary,
    })),
  );
  if (standing.length === 0) return;

  await trx
    .insertInto('alertDeliveries')
    .values(
      standing.map(({ summary, updateCount }) => ({
        ...recipient,
        reportId: summary.id,
        updateCount,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['reportId', 'userId', 'channel'])
        .doUpdateSet((eb) => ({ updateCount: eb.ref('excluded.updateCount') })),
    )
    .execute();
  // An announcement that was made while this message was in transit has still reached nobody.
  const deliveredIds = standing.map(({ announcementId }) => announcementId);
  await trx
    .updateTable('alerts')
    .set({ undeliveredSince: sql`case when id <> all(${deliveredIds}) then now() end` })
    .where('reportId', '=', anyOf(reportIds))
    .where('undeliveredSince', 'is not', null)
    .execute();
}
