import { sql } from 'kysely';
import type { Database } from '../db/database';

export const UPKEEP_INTERVAL_MS = 2000;
const PRESUMED_DEAD_AFTER = sql`interval '10 seconds'`;
const LONGEST_RETRY_WAIT = sql`interval '15 seconds'`;
/** Three days at the longest wait: a mail server may be down for a weekend. */
export const ATTEMPTS_FOR_THREE_DAYS = 17_280;

export async function freeJobsOf(db: Database, workerId: string): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(${[workerId]})`.execute(db);
}

/** Left to itself, graphile-worker keeps the jobs of a killed process locked for four hours. */
export async function freeJobsOfDeadWorkers(db: Database, liveWorkerIds: string[]): Promise<void> {
  await sql`
    insert into worker_heartbeats select unnest(${liveWorkerIds}::text[]), now()
    on conflict (worker_id) do update set at = now()
  `.execute(db);
  await sql`delete from worker_heartbeats where at < now() - ${PRESUMED_DEAD_AFTER}`.execute(db);
  await sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < now() - ${PRESUMED_DEAD_AFTER}
    except select worker_id from worker_heartbeats
  ))`.execute(db);
}

/** graphile-worker's own waits grow to six hours. */
export async function shortenRetryWaits(db: Database, jobNames: string[]): Promise<void> {
  await sql`select from graphile_worker.reschedule_jobs(
    array(
      select id from graphile_worker.jobs
      where task_identifier = any(${jobNames}) and attempts > 0
        and run_at > now() + ${LONGEST_RETRY_WAIT}
    ),
    run_at => now() + ${LONGEST_RETRY_WAIT}
  )`.execute(db);
}
