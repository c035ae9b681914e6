import { uuidString } from '@tidecall/core/base-schemas';
import { MINUTE_MS } from '@tidecall/core/time';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { LOW_PRIORITY, defineJob, enqueue } from '../jobs/job';
import { isStanding, needsReminder } from './alert-rules';
import { announceReports, readAnnouncements } from './announcements';
import { withAlertLock } from './outbox';
import { readReportSnapshots } from './summary';

const REMINDER_MINUTES = [10, 30];

async function remindReviewers(context: ServerContext, reportId: string): Promise<void> {
  const previous = (await readAnnouncements(context.db, [reportId])).get(reportId);
  const current = (await readReportSnapshots(context.db, [reportId])).get(reportId);
  if (previous && isStanding(previous) && current && needsReminder(current)) {
    await announceReports(context, [{ ...previous, kind: 'reminder' }]);
  }
}

export const remindJob = defineJob(
  'remind_reviewers',
  v.object({ reportId: uuidString }),
  ({ reportId }, context) =>
    withAlertLock(context.db, (db) => remindReviewers({ ...context, db }, reportId)),
);

export function scheduleReminders(db: Database, reportIds: string[]): Promise<void> {
  const jobs = reportIds.flatMap((reportId) =>
    REMINDER_MINUTES.map((minutes) =>
      remindJob.with(
        { reportId },
        {
          key: `remind:${minutes}:${reportId}`,
          delayMs: minutes * MINUTE_MS,
          priority: LOW_PRIORITY,
        },
      ),
    ),
  );
  return enqueue(db, ...jobs);
}
