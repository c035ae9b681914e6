import { alertChange } from '@tidecall/core/reports/revision-rules';
import { isLiveIncident } from '@tidecall/core/reports/vocabulary';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { defineJob, enqueue } from '../jobs/job';
import { announce, withAlertLock } from './announce';
import { closeAlert } from './deliveries';
import { scheduleReminders } from './reminders';
import { sendingJob } from './send-alert';
import { readAlerted, readSummary } from './summary';

/** Compares a report with what reviewers last heard of it, so a second run does nothing. */
async function checkIncident(context: ServerContext, reportId: string): Promise<void> {
  const { db } = context;
  const alerted = await readAlerted(db, reportId);
  const current = await readSummary(db, reportId);
  const change = alertChange(alerted, current);

  if (alerted && change === 'withdrawn') {
    const told = await closeAlert(db, reportId);
    await enqueue(db, ...told.map((addressee) => sendingJob({ ...addressee, withdrawn: alerted })));
  }
  if (current && (change === 'new' || change === 'changed')) {
    await announce(context, change, current);
    const wasLive = alerted && isLiveIncident(alerted.status);
    if (isLiveIncident(current.status) && !wasLive) await scheduleReminders(db, reportId);
  }
}

export const checkIncidentJob = defineJob(
  'check_incident',
  z.object({ reportId: z.uuid() }),
  ({ reportId }, context) =>
    withAlertLock(context, reportId, (locked) => checkIncident(locked, reportId)),
);

/** Call it in the transaction that stores, revises or erases these reports. */
export function noteIncidentChanges(trx: Database, reportIds: string[]): Promise<void> {
  return enqueue(trx, ...reportIds.map((reportId) => checkIncidentJob.with({ reportId })));
}
