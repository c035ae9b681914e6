import { isLiveIncident } from '@tidecall/core/reports/vocabulary';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { defineJob, enqueue } from '../jobs/job';
import { ATTEMPTS_FOR_THREE_DAYS } from '../jobs/upkeep';
import { isStanding, planAnnouncement } from './alert-rules';
import {
  announceReport,
  readAnnouncements,
  recordWithoutAlert,
  withdrawReport,
} from './announcements';
import { lockAlerts, withAlertLock } from './outbox';
import { scheduleReminders } from './reminders';
import { notifyReporter } from './reporter-push';
import { readReportSnapshots } from './summary';

/** Lower runs first. A `routine` check is of a report that needs no response, or of a bulk change. */
export const CHECK_PRIORITIES = { live: 0, needsResponse: 1, routine: 2 };
const RETRY_OPTIONS = { maxAttempts: ATTEMPTS_FOR_THREE_DAYS };
const BULK_OPTIONS = { ...RETRY_OPTIONS, priority: CHECK_PRIORITIES.routine };

/** Compares a report with its latest announcement, so a second run does nothing. */
async function announceChanges(context: ServerContext, reportId: string): Promise<void> {
  const { db } = context;
  const previous = (await readAnnouncements(db, [reportId])).get(reportId);
  const current = (await readReportSnapshots(db, [reportId])).get(reportId);
  const kind = planAnnouncement(previous, current);

  if (previous && kind === 'withdrawn') {
    await withdrawReport(db, previous.summary, { isDeleted: !current });
  } else if (current && kind) {
    const { summary, updates } = current;
    await announceReport(context, { kind, summary, updateCount: updates.length });
    const wasLive = previous && isStanding(previous) && isLiveIncident(previous.summary.status);
    if (isLiveIncident(summary.status) && !wasLive) await scheduleReminders(db, reportId);
  }
}

export const checkReportJob = defineJob(
  'check_incident',
  z.object({ reportId: z.uuid() }),
  async ({ reportId }, context) => {
    await withAlertLock(context.db, (db) => announceChanges({ ...context, db }, reportId));
    await notifyReporter(context, reportId);
  },
);

/** Skips deleted reports that never alerted: an account may have had thousands of sightings. */
async function splitBulkCheck(trx: Database, reportIds: string[]): Promise<void> {
  const rows = await trx
    .selectFrom('alerts')
    .select('reportId')
    .where('reportId', '=', anyOf(reportIds))
    .union(trx.selectFrom('reports').select('id as reportId').where('id', '=', anyOf(reportIds)))
    .execute();
  await enqueue(trx, ...rows.map((row) => checkReportJob.with(row, BULK_OPTIONS)));
}

export const checkReportsJob = defineJob(
  'check_reports',
  z.object({ reportIds: z.array(z.uuid()) }),
  ({ reportIds }, { db }) => withAlertLock(db, (trx) => splitBulkCheck(trx, reportIds)),
);

async function readCheckPriority(db: Database, reportId: string): Promise<number> {
  const report = await db
    .selectFrom('reports')
    .select(['status', 'needsResponse'])
    .where('id', '=', reportId)
    .executeTakeFirst();
  if (!report?.needsResponse) return CHECK_PRIORITIES.routine;
  return isLiveIncident(report.status) ? CHECK_PRIORITIES.live : CHECK_PRIORITIES.needsResponse;
}

/** Call in every transaction that stores, changes or erases `reportIds`, or adds an entry to one. */
export async function enqueueAlertCheck(trx: Database, reportIds: string[]): Promise<void> {
  const [reportId] = reportIds;
  if (!reportId) return;
  if (reportIds.length > 1) return enqueue(trx, checkReportsJob.with({ reportIds }, BULK_OPTIONS));
  const priority = await readCheckPriority(trx, reportId);
  return enqueue(trx, checkReportJob.with({ reportId }, { ...RETRY_OPTIONS, priority }));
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
