import { sql } from 'kysely';
import { ApiError } from '../http/api-error';
import type { Database } from './database';

// Locks are taken in one order everywhere: the user, then reports.

/** A transaction that either ends before the account's deletion begins, or is refused after it. */
export function asUser<Result>(
  db: Database,
  userId: string,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('not_signed_in'));
    return work(trx);
  });
}

/** Held until the transaction ends, whether or not the report exists. */
export async function lockReport(trx: Database, reportId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(report_lock(${reportId}))`.execute(trx);
}

/** Waits for the account's writes in flight, and keeps new ones out until the transaction ends. */
export function lockUser(trx: Database, userId: string) {
  return trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_signed_in'));
}
