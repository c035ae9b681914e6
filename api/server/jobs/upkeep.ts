import { sql } from 'kysely';
import type { Database } from '../db/database';

export const UPKEEP_INTERVAL_MS = 2000;
const HEARTBEAT_TIMEOUT = sql`interval '10 seconds'`;
const MAX_RETRY_DELAY = sql`interval '15 seconds'`;
/** Three days at the longest delay: a mail server may be down for a weekend. */
export const ATTEMPTS_FOR_THREE_DAYS = 17_280;

export async function unlockJobsOfWorker(db: Database, workerId: string): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(${[workerId]})`.execute(db);
}

export async function recordHeartbeats(db: Database, workerIds: string[]): Promise<void> {
  await sql`
    insert into worker_heartbeats select unnest(${workerIds}::text[]), now()
    on conflict (worker_id) do update set at = now()
  `.execute(db);
}

export async function isAnyWorkerAlive(db: Database): Promise<boolean> {
  const { rows } = await sql`
    select from worker_heartbeats where at >= now() - ${HEARTBEAT_TIMEOUT} limit 1
  `.execute(db);
  return rows.length > 0;
}

/** Left to itself, graphile-worker keeps the jobs of a killed process locked for four hours. */
export async function unlockJobsOfDeadWorkers(db: Database): Promise<void> {
  await sql`delete from worker_heartbeats where at < now() - ${HEARTBEAT_TIMEOUT}`.execute(db);
  await sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_at < now() - ${HEARTBEAT_TIMEOUT}
    except select worker_id from worker_heartbeats
  ))`.execute(db);
}

/** graphile-worker's own delays grow to six hours. */
export async function capRetryDelays(db: Database, jobNames: string[]): Promise<void> {
  await sql`select from graphile_worker.reschedule_jobs(
    array(
      select id from graphile_worker.jobs
      where task_identifier = any(${jobNames}) and attempts > 0
        and run_at > now() + ${MAX_RETRY_DELAY}
    ),
    run_at => now() + ${MAX_RETRY_DELAY}
  )`.execute(db);
}
