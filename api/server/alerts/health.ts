import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { isAnyWorkerAlive } from '../jobs/upkeep';
import { isAnyoneReachable, readReviewers } from './recipients';

export type AlertProblem = 'alert_late' | 'no_worker' | 'no_reviewer';

const LATE_THRESHOLD = sql`now() - interval '60 seconds'`;

/** An alert that every channel has refused counts until someone acknowledges its report. */
async function isAnyAlertLate(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select from alerts join reports on reports.id = alerts.report_id
    where undelivered_since < ${LATE_THRESHOLD}
      and (state in ('queued', 'submitted') or report_id in (select report_id from pending_alerts))
    union all
    select from alert_checks where queued_at < ${LATE_THRESHOLD}
    limit 1
  `.execute(db);
  return rows.length > 0;
}

/** Lists what keeps alerts from arriving now, across all processes. */
export async function listAlertProblems(context: ServerContext): Promise<AlertProblem[]> {
  const problems: AlertProblem[] = [];
  if (await isAnyAlertLate(context.db)) problems.push('alert_late');
  if (!(await isAnyWorkerAlive(context.db))) problems.push('no_worker');
  if (!isAnyoneReachable(await readReviewers(context))) problems.push('no_reviewer');
  return problems;
}
