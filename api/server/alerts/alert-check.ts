import { STATUSES, isLiveIncident } from '@tidecall/core/reports/vocabulary';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { defineJob, enqueue } from '../jobs/job';
import { ATTEMPTS_FOR_THREE_DAYS } from '../jobs/upkeep';
import { isStanding, planAnnouncement } from './alert-rules';
import {
  announceReports,
  readAnnouncements,
  recordWithoutAlert,
  withdrawReports,
  type NewAnnouncement,
} from './announcements';
import { lockAlerts, withAlertLock } from './outbox';
import { scheduleReminders } from './reminders';
import { notifyReporters } from './reporter-push';
import { readReportSnapshots, type Summary } from './summary';

const BATCH_SIZE = 200;

/** Removes and returns the next batch of waiting checks, live animals first. */
async function takeCheckBatch(trx: Database): Promise<string[]> {
  const { rows } = await sql<{ reportId: string }>`
    delete from alert_checks where id = any(array(
      select alert_checks.id from alert_checks left join reports on reports.id = report_id
      order by status = any(${STATUSES.filter(isLiveIncident)}) desc nulls last,
        needs_response desc, alert_checks.id
      limit ${BATCH_SIZE}
    )) returning report_id
  `.execute(trx);
  return [...new Set(rows.map(({ reportId }) => reportId))];
}

/**
 * Compares each report of a batch with its latest announcement, and announces what is new. It takes
 * the same few statements for any batch, so a crowd does not add its round trips to the wait.
 */
async function checkBatch(context: ServerContext): Promise<void> {
  const { db } = context;
  const reportIds = await takeCheckBatch(db);
  if (reportIds.length === 0) return;
  const previousAnnouncements = await readAnnouncements(db, reportIds);
  const snapshots = await readReportSnapshots(db, reportIds);

  const announcements: NewAnnouncement[] = [];
  const withdrawals: Summary[] = [];
  const newlyLiveIds: string[] = [];
  for (const reportId of reportIds) {
    const previous = previousAnnouncements.get(reportId);
    const current = snapshots.get(reportId);
    const kind = planAnnouncement(previous, current);
    if (previous && kind === 'withdrawn') {
      withdrawals.push(previous.summary);
    } else if (current && kind) {
      announcements.push({ kind, summary: current.summary, updateCount: current.updates.length });
      const wasLive = previous && isStanding(previous) && isLiveIncident(previous.summary.status);
      if (isLiveIncident(current.summary.status) && !wasLive) newlyLiveIds.push(reportId);
    }
  }

  await announceReports(context, announcements);
  await withdrawReports(db, withdrawals);
  await scheduleReminders(db, newlyLiveIds);
  await notifyReporters(db, [...snapshots.values()]);
}

async function hasWaitingChecks(db: Database): Promise<boolean> {
  return (await db.selectFrom('alertChecks').select('id').limit(1).execute()).length > 0;
}

export const checkReportsJob = defineJob('check_reports', v.object({}), async (_, context) => {
  while (await hasWaitingChecks(context.db)) {
    await withAlertLock(context.db, (db) => checkBatch({ ...context, db }));
  }
});

/** Call in every transaction that stores, changes or erases `reportIds`, or adds an entry to one. */
export async function enqueueAlertCheck(trx: Database, reportIds: string[]): Promise<void> {
  if (reportIds.length === 0) return;
  await sql`insert into alert_checks (report_id) select unnest(${reportIds}::uuid[])`.execute(trx);
  await enqueue(trx, checkReportsJob.with({}, { maxAttempts: ATTEMPTS_FOR_THREE_DAYS }));
}

/**
 * Call instead of `enqueueAlertCheck`, and last in the transaction, for a report or an update that
 * was sent with `lastKnownState: "closed"`.
 */
export async function suppressAlert(trx: Database, reportId: string): Promise<void> {
  const current = (await readReportSnapshots(trx, [reportId])).get(reportId);
  if (!current) return;
  await lockAlerts(trx);
  await recordWithoutAlert(trx, current.summary, current.updates.length);
}
