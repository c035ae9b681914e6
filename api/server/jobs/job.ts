import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

/** Payloads hold no names, addresses or tokens. One with a `userId` is dropped with that account. */
type Payload = Record<string, unknown> & { userId?: string };

/** Each lane has workers of its own, so a mail server that hangs holds up only mail. */
export type LaneName = 'main' | 'mail' | 'push';

export interface Job {
  name: string;
  lane: LaneName;
  run(payload: unknown, context: ServerContext): Promise<void>;
}

interface JobOptions {
  /** Replaces a waiting job that has the same key. */
  key?: string;
  delayMs?: number;
  maxAttempts?: number;
  /** Lower runs first. The default is 0. */
  priority?: number;
}

export interface JobRequest extends JobOptions {
  name: string;
  payload: Payload;
}

export function defineJob<Shape extends Payload>(
  name: string,
  payloadSchema: z.ZodType<Shape>,
  handle: (payload: Shape, context: ServerContext) => Promise<void>,
  lane: LaneName = 'main',
) {
  return {
    name,
    lane,
    run: (payload: unknown, context: ServerContext) =>
      handle(payloadSchema.parse(payload), context),
    with: (payload: Shape, options?: JobOptions): JobRequest => ({ name, payload, ...options }),
  };
}

/** The SQL call that adds a job, for use inside a larger statement. */
export function addJobCall(job: JobRequest): RawBuilder<unknown> {
  const { userId } = job.payload;
  return sql`graphile_worker.add_job(
    ${job.name},
    ${JSON.stringify(job.payload)},
    run_at => now() + ${job.delayMs ?? 0} * interval '1 millisecond',
    job_key => ${job.key ?? null},
    max_attempts => ${job.maxAttempts ?? null},
    priority => ${job.priority ?? null},
    flags => ${userId ? [userId] : null}
  )`;
}

/** Given a transaction, the jobs exist only if that commits. */
export async function enqueue(db: Database, ...jobs: JobRequest[]): Promise<void> {
  if (jobs.length === 0) return;
  await sql`select cardinality(array[${sql.join(jobs.map(addJobCall))}])`.execute(db);
}

export async function dropJobsOfUser(db: Database, userId: string): Promise<void> {
  await sql`select from graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where flags ? ${userId})
  )`.execute(db);
}
