import { randomUUID } from 'node:crypto';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { becomesSubmitted } from '@tidecall/core/reports/revision-rules';
import { SUBMISSION_STEP } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { sql } from 'kysely';
import { checkIncidentJob } from '../alerts/incident-changes';
import type { Database } from '../db/database';

export interface Newcomer {
  userId: string;
  sent: Submission;
  /** With a fast clock corrected. */
  observedAt: string;
  now: Date;
}

function newReport({ userId, sent, observedAt, now }: Newcomer): Report {
  const at = now.toISOString();
  const reportId = sent.id;
  const report: Report = {
    ...sent,
    userId,
    observedAt,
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
 * Stores reports and queues their alerts in one statement. Queuing a job makes commits take turns
 * at the disk, so a crowd gets through far sooner by sharing one.
 * Gives undefined for each report that store_new_report turned down.
 */
export async function storeNewReports(
  db: Database,
  newcomers: readonly Newcomer[],
): Promise<(Report | undefined)[]> {
  const batch = newcomers.map((newcomer, place) => {
    const { id: reportId, status, observedAt } = newcomer.sent;
    const job = isIncident(status) && checkIncidentJob.with({ reportId });
    return { place, report: newReport(newcomer), as_sent: observedAt, ...job };
  });
  const { rows } = await sql<{ place: number }>`
    with stored as materialized (
      select place, name, payload
      from json_to_recordset(${JSON.stringify(batch)})
        as batch (place integer, report jsonb, as_sent timestamptz, name text, payload json)
      where store_new_report(report, as_sent)
    ), alerts as (
      select array_agg(
        (name, payload, null, null, null, null, null, null)::graphile_worker.job_spec
      ) as jobs
      from stored where name is not null having count(*) > 0
    )
    select place, (select count(*) from alerts, graphile_worker.add_jobs(jobs)) from stored
  `.execute(db);
  const stored = new Set(rows.map(({ place }) => place));
  return batch.map(({ place, report }) => (stored.has(place) ? report : undefined));
}
