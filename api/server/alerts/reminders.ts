import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isLiveIncident } from '@tidecall/core/reports/vocabulary';
import { MINUTE_MS } from '@tidecall/core/time';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { defineJob, enqueue } from '../jobs/job';
import { announce, withAlertLock } from './announce';
import { readAlerted } from './summary';

const REMINDER_MINUTES = [10, 30];

async function remind(context: ServerContext, reportId: string): Promise<void> {
  const report = await context.db
    .selectFrom('reports')
    .select(['state', 'status'])
    .where('id', '=', reportId)
    .executeTakeFirst();
  if (!report || isAcknowledged(report.state) || !isLiveIncident(report.status)) return;
  const alerted = await readAlerted(context.db, reportId);
  if (alerted) await announce(context, 'reminder', alerted);
}

export const remindJob = defineJob(
  'remind_reviewers',
  z.object({ reportId: z.uuid() }),
  ({ reportId }, context) => withAlertLock(context, reportId, (locked) => remind(locked, reportId)),
);

export function scheduleReminders(db: Database, reportId: string): Promise<void> {
  const jobs = REMINDER_MINUTES.map((minutes) =>
    remindJob.with(
      { reportId },
      { key: `remind:${minutes}:${reportId}`, delayMs: minutes * MINUTE_MS },
    ),
  );
  return enqueue(db, ...jobs);
}
