import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import {
  LINK_RETRY_REASONS,
  PRIORITY,
  isLinkReason,
  type Job,
  type PlannedJob,
  type Retry,
  type RetryReason,
} from '../../models/report/job';
import type { StoredReport } from '../../models/report/stored-report';
import type { Sql } from '../../services/database/database';

const INITIAL_BACKOFFS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];
const MAX_BACKOFF_MS = 10 * MINUTE_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

const JOB_COLUMNS = `id, report_id AS reportId, owner_id AS ownerId, kind, subject, priority, failures,
  failed_at AS failedAt, scheduled_at AS scheduledAt, best_progress AS bestProgress`;
const FAILED_ON_LINK = `retry_reason IN (${LINK_RETRY_REASONS.map((reason) => `'${reason}'`)})`;
const IS_RECORD = `priority <= ${PRIORITY.record}`;

export interface StoredJob extends Job {
  ownerId: string;
  failures: number;
  failedAt: number;
  /** When the backoff ends. The job's `due_at` is earlier once it has been expedited. */
  scheduledAt: number;
  /** The highest progress of any earlier attempt. */
  bestProgress: number;
}

/** Makes the report's jobs match `plannedJobs`. A job that stays keeps its order and its backoff. */
export async function syncJobs(sql: Sql, report: StoredReport, plannedJobs: PlannedJob[]) {
  const storedJobs = await sql.all<StoredJob>(
    `SELECT ${JOB_COLUMNS} FROM jobs WHERE report_id = ?`,
    [report.id],
  );
  const isSameJob = (job: PlannedJob, other: PlannedJob) =>
    job.kind === other.kind && job.subject === other.subject;

  for (const stored of storedJobs) {
    if (plannedJobs.some((planned) => isSameJob(planned, stored))) continue;
    await sql.run('DELETE FROM jobs WHERE id = ?', [stored.id]);
  }
  for (const planned of plannedJobs) {
    const stored = storedJobs.find((job) => isSameJob(job, planned));
    if (stored?.priority === planned.priority && stored.ownerId === report.ownerId) continue;
    await sql.run(
      `INSERT INTO jobs (report_id, owner_id, kind, subject, priority) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET priority = excluded.priority, owner_id = excluded.owner_id`,
      [report.id, report.ownerId, planned.kind, planned.subject, planned.priority],
    );
  }
}

/**
 * In the order of sending. An upload waits for the first quick retries of its report's more urgent
 * jobs, whose bandwidth it would take on a link that keeps dropping. A job that failed in the
 * future is due, since the phone's clock has been set back.
 */
export function selectDueJobs(sql: Sql, ownerId: string, now: number, limit: number) {
  return sql.all<StoredJob>(
    `SELECT ${JOB_COLUMNS} FROM jobs
     WHERE owner_id = ?1 AND (due_at <= ?2 OR failed_at > ?2) AND (${IS_RECORD} OR NOT EXISTS (
       SELECT 1 FROM jobs AS blocker
       WHERE blocker.report_id = jobs.report_id AND blocker.priority < jobs.priority
         AND blocker.${FAILED_ON_LINK} AND blocker.failures < ?3))
     ORDER BY priority, id LIMIT ?4`,
    [ownerId, now, INITIAL_BACKOFFS_MS.length, limit],
  );
}

/** In the order of sending, due or not. */
export function selectJobs(sql: Sql, ownerId: string | null) {
  return sql.all<StoredJob>(
    `SELECT ${JOB_COLUMNS} FROM jobs WHERE owner_id = ? ORDER BY priority, id`,
    [ownerId],
  );
}

export async function countJobs(sql: Sql, ownerId: string | null): Promise<number> {
  const [row] = await sql.all<{ jobCount: number }>(
    'SELECT count(*) AS jobCount FROM jobs WHERE owner_id = ?',
    [ownerId],
  );
  return row?.jobCount ?? 0;
}

export async function selectExistingJobIds(sql: Sql, ids: number[]): Promise<number[]> {
  if (ids.length === 0) return [];
  const rows = await sql.all<{ id: number }>(
    'SELECT id FROM jobs WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return rows.map(({ id }) => id);
}

/** The failed job that is due soonest after `time`. */
export async function selectNextRetry(sql: Sql, ownerId: string | null, time: number) {
  const [retry] = await sql.all<Retry>(
    `SELECT kind, subject, retry_reason AS reason, due_at AS dueAt FROM jobs
     WHERE owner_id = ? AND retry_reason IS NOT NULL AND due_at > ? ORDER BY due_at LIMIT 1`,
    [ownerId, time],
  );
  return retry ?? null;
}

const FAILED_JOB_SCOPES = {
  all: 'retry_reason IS NOT NULL',
  /** Excludes uploads that the server failed, which cost too much data to retry early. */
  recordsAndLinkFailures: `retry_reason IS NOT NULL AND (${IS_RECORD} OR ${FAILED_ON_LINK})`,
  linkFailures: FAILED_ON_LINK,
  recordLinkFailures: `${FAILED_ON_LINK} AND ${IS_RECORD}`,
};
export type FailedJobScope = keyof typeof FAILED_JOB_SCOPES;

export async function hasFailedJobs(sql: Sql, ownerId: string, scope: FailedJobScope) {
  const rows = await sql.all(
    `SELECT 1 FROM jobs WHERE owner_id = ? AND ${FAILED_JOB_SCOPES[scope]} LIMIT 1`,
    [ownerId],
  );
  return rows.length > 0;
}

/** Makes failed jobs due now, or when their `Retry-After` ends. */
export function expediteJobs(sql: Sql, scope: FailedJobScope): Promise<void> {
  return sql.run(`UPDATE jobs SET due_at = not_before WHERE ${FAILED_JOB_SCOPES[scope]}`);
}

/** Makes the jobs that failed on the link due now, and restarts their backoff from its first step. */
export function resetLinkBackoffs(sql: Sql): Promise<void> {
  return sql.run(
    `UPDATE jobs SET failures = 0, scheduled_at = 0, due_at = not_before WHERE ${FAILED_ON_LINK}`,
  );
}

export interface JobFailure {
  reason: RetryReason;
  retryAfterMs: number;
  progress: number;
  /** The job was expedited while this attempt was in flight. */
  isExpedited: boolean;
  now: number;
}

/** New progress resets the backoff. An attempt that failed before the backoff ended leaves it alone. */
function computeBackoff(job: StoredJob, { now, progress }: JobFailure) {
  const hasProgressed = progress > job.bestProgress;
  const wasEarly = now >= job.failedAt && now < job.scheduledAt;
  if (wasEarly && !hasProgressed) return job;
  const earlierFailures = hasProgressed ? 0 : job.failures;
  const backoffMs = INITIAL_BACKOFFS_MS[earlierFailures] ?? MAX_BACKOFF_MS;
  return { failures: earlierFailures + 1, scheduledAt: now + backoffMs };
}

export function recordFailure(sql: Sql, job: StoredJob, failure: JobFailure): Promise<void> {
  const { isExpedited, now, progress, reason, retryAfterMs } = failure;
  const { failures, scheduledAt } = computeBackoff(job, failure);
  const notBefore = retryAfterMs > 0 ? now + Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) : 0;
  // The link carried data a moment ago, so a new connection will probably work.
  const wasInterrupted = progress > job.bestProgress && isLinkReason(reason);
  const dueAt = isExpedited || wasInterrupted ? notBefore : Math.max(notBefore, scheduledAt);
  return sql.run(
    `UPDATE jobs SET failures = ?, retry_reason = ?, failed_at = ?, scheduled_at = ?, due_at = ?,
       not_before = ?, best_progress = max(best_progress, ?) WHERE id = ?`,
    [failures, reason, now, scheduledAt, dueAt, notBefore, progress, job.id],
  );
}
