import { randomUUID } from 'node:crypto';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { becomesSubmitted } from '@tidecall/core/reports/revision-rules';
import { SUBMISSION_STEP } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { sql } from 'kysely';
import { checkIncidentJob } from '../alerts/incident-changes';
import type { Database } from '../db/database';
import { addJobCall } from '../jobs/job';

function newReport(userId: string, sent: Submission, at: string): Report {
  const reportId = sent.id;
  const report: Report = {
    ...sent,
    userId,
    state: 'queued',
    receivedAt: at,
    createdAt: at,
    updatedAt: at,
    photos: sent.photos.map((photo) => ({ ...photo, reportId, storageKey: null, stored: 'none' })),
    history: [],
  };
  if (!becomesSubmitted(report.state, report.photos)) return report;
  const entry = { id: randomUUID(), reportId, byUserId: userId, byName: null, note: null, at };
  return { ...report, state: SUBMISSION_STEP.to, history: [{ ...entry, ...SUBMISSION_STEP }] };
}

/**
 * Stores a report and queues its alert in one statement. Gives undefined, having written nothing,
 * if the id is known or was deleted, the code is taken or the account is gone.
 */
export async function storeNewReport(
  db: Database,
  userId: string,
  sent: Submission,
  { observedAt, now }: { observedAt: string; now: Date },
): Promise<Report | undefined> {
  const report = newReport(userId, { ...sent, observedAt }, now.toISOString());
  const alert = isIncident(report.status)
    ? sql`(${addJobCall(checkIncidentJob.with({ reportId: report.id }))}).id`
    : sql``;
  const { rows } = await sql`
    select ${alert} from store_new_report(${report}, ${sent.observedAt}) as stored where stored
  `.execute(db);
  return rows.length > 0 ? report : undefined;
}
