import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import {
  RANK,
  planJobs,
  type Job,
  type PlannedJob,
  type Retry,
  type Trouble,
} from '../../models/report/job';
import type { StoredReport } from '../../models/report/stored-report';
import type { Sql } from '../../services/database/database';

const FIRST_WAITS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];
const LATER_WAIT_MS = 10 * MINUTE_MS;
const LONGEST_RETRY_AFTER_MS = HOUR_MS;

const JOB_COLUMNS = 'id, report_id AS reportId, kind, subject, rank, failures';

/** Makes the table match what the report owes. A job that stays keeps its place and its wait. */
export async function syncJobs(sql: Sql, before: StoredReport | undefined, after: StoredReport) {
  const [held, planned] = [before ? planJobs(before) : [], planJobs(after)];
  const twinOf = (job: PlannedJob, jobs: PlannedJob[]) =>
    jobs.find(({ kind, subject }) => kind === job.kind && subject === job.subject);

  for (const { kind, subject } of held.filter((job) => !twinOf(job, planned))) {
    await sql.run('DELETE FROM jobs WHERE report_id = ? AND kind = ? AND subject = ?', [
      after.id,
      kind,
      subject,
    ]);
  }
  for (const { kind, subject, rank } of planned.filter(
    (job) => twinOf(job, held)?.rank !== job.rank,
  )) {
    await sql.run(
      `INSERT INTO jobs (report_id, owner_id, kind, subject, rank) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET rank = excluded.rank`,
      [after.id, after.ownerId, kind, subject, rank],
    );
  }
}

/**
 * In the order of sending. A full photo stands back for the first quick retries of its report's
 * previews: on a link that keeps dropping, it would take the bandwidth that they need. A job that
 * failed in the future is due, since the phone's clock has been put back.
 */
export function dueJobs(sql: Sql, ownerId: string, now: number, limit: number): Promise<Job[]> {
  return sql.all(
    `SELECT ${JOB_COLUMNS} FROM jobs
     WHERE owner_id = ?1 AND (due_at <= ?2 OR failed_at > ?2) AND NOT (kind = 'full' AND EXISTS (
       SELECT 1 FROM jobs AS preview
       WHERE preview.report_id = jobs.report_id AND preview.kind = 'preview'
         AND preview.trouble = 'no_link' AND preview.failures < ?3))
     ORDER BY rank, id LIMIT ?4`,
    [ownerId, now, FIRST_WAITS_MS.length, limit],
  );
}

export async function survivingJobIds(sql: Sql, ids: number[]): Promise<number[]> {
  if (ids.length === 0) return [];
  const rows = await sql.all<{ id: number }>(
    'SELECT id FROM jobs WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return rows.map(({ id }) => id);
}

/** The failed job that comes due soonest after `instant`. */
export async function nextRetry(sql: Sql, ownerId: string | null, instant: number) {
  const [retry] = await sql.all<Retry>(
    `SELECT kind, subject, trouble, due_at AS dueAt FROM jobs
     WHERE owner_id = ? AND trouble IS NOT NULL AND due_at > ? ORDER BY due_at LIMIT 1`,
    [ownerId, instant],
  );
  return retry ?? null;
}

export async function isWaitingForLink(sql: Sql, ownerId: string | null): Promise<boolean> {
  const rows = await sql.all(
    "SELECT 1 FROM jobs WHERE owner_id = ? AND trouble = 'no_link' LIMIT 1",
    [ownerId],
  );
  return rows.length > 0;
}

export function postponeJob(
  sql: Sql,
  job: Job,
  { trouble, retryAfterMs, now }: { trouble: Trouble; retryAfterMs: number; now: number },
) {
  const notBefore = retryAfterMs > 0 ? now + Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS) : 0;
  const dueAt = Math.max(notBefore, now + (FIRST_WAITS_MS[job.failures] ?? LATER_WAIT_MS));
  return sql.run(
    `UPDATE jobs SET failures = failures + 1, trouble = ?, failed_at = ?, due_at = ?, not_before = ?
     WHERE id = ?`,
    [trouble, now, dueAt, notBefore, job.id],
  );
}

const HURRY = {
  everything: 'trouble IS NOT NULL',
  cutOff: "trouble = 'no_link'",
  smallCutOff: `trouble = 'no_link' AND rank <= ${RANK.preview}`,
};
export type HurryScope = keyof typeof HURRY | { jobId: number };

/** Ends waits early, except those that the server asked for. */
export function hurryJobs(sql: Sql, scope: HurryScope) {
  const [condition, values] =
    typeof scope === 'string' ? [HURRY[scope], []] : ['id = ?', [scope.jobId]];
  return sql.run(`UPDATE jobs SET due_at = not_before WHERE ${condition}`, values);
}
