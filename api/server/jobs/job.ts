import { sql } from 'kysely';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

/** Payloads hold no names, addresses or tokens. One with a `userId` is dropped with that account. */
type Payload = Record<string, unknown> & { userId?: string };

/** Each lane has workers of its own, so a mail server or a disk that hangs blocks no other lane. */
export type LaneName = 'main' | 'mail' | 'push' | 'accounts' | 'photos';

export interface Job {
  name: string;
  lane: LaneName;
  run(payload: unknown, context: ServerContext): Promise<void>;
}

/** For a job that must not go ahead of a new alert in its lane. */
export const LOW_PRIORITY = 10;

interface JobOptions {
  /** Replaces a waiting job that has the same key. Must be unique within one `enqueue` call. */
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
  payloadSchema: v.GenericSchema<unknown, Shape>,
  handle: (payload: Shape, context: ServerContext) => Promise<void>,
  lane: LaneName = 'main',
) {
  return {
    name,
    lane,
    run: (payload: unknown, context: ServerContext) =>
      handle(v.parse(payloadSchema, payload), context),
    with: (payload: Shape, options?: JobOptions): JobRequest => ({ name, payload, ...options }),
  };
}

/** Adds `jobs` in one statement. Given a transaction, they exist only if that commits. */
export async function enqueue(db: Database, ...jobs: JobRequest[]): Promise<void> {
  if (jobs.length === 0) return;
  const specs = jobs.map((job) => ({ ...job, flags: job.payload.userId && [job.payload.userId] }));
  await sql`select count(*) from graphile_worker.add_jobs(array(
    select (
      name, payload, null, clock_timestamp() + coalesce("delayMs", 0) * interval '1 millisecond',
      "maxAttempts", key, priority, flags
    )::graphile_worker.job_spec
    from json_to_recordset(${JSON.stringify(specs)}) as spec (
      name text, payload json, "delayMs" float8, "maxAttempts" smallint, key text,
      priority smallint, flags text[]
    )
  ))`.execute(db);
}

export async function dropJobsOfUser(db: Database, userId: string): Promise<void> {
  await sql`select from graphile_worker.complete_jobs(
    array(select id from graphile_worker.jobs where flags ? ${userId})
  )`.execute(db);
}
