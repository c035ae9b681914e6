import { sql, type InferResult, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/database';
import type { CompleteRow } from '../../db/tables';
import { ENTRIES } from './entries';
import { EDITS, HISTORY } from './history';
import { PHOTOS } from './photos';
import type { ReportTables } from './tables';

const LINKED_COUNT = sql<number>`(
  select count(*)::integer from reports as followers
  where followers.lead_id = coalesce(reports.lead_id, reports.id)
)`;

/** Reports with all their child rows, read in one statement so that they agree. */
export function selectReports(db: Database) {
  return db
    .selectFrom('reports')
    .selectAll('reports')
    .select([
      PHOTOS.as('photos'),
      HISTORY.as('history'),
      EDITS.as('edits'),
      ENTRIES.as('entries'),
      LINKED_COUNT.as('linkedCount'),
    ]);
}

/** Its fields follow the latest correction, and `photos` includes those of its updates. */
export type StoredReport = InferResult<ReturnType<typeof selectReports>>[number];

export function findReport(db: Database, id: string): Promise<StoredReport | undefined> {
  return selectReports(db).where('id', '=', id).executeTakeFirst();
}

/** Returns false, having written nothing, if `row.refCode` is taken. */
export async function insertReport(trx: Database, row: CompleteRow<'reports'>): Promise<boolean> {
  const inserted = await trx
    .insertInto('reports')
    .values(row)
    .onConflict((conflict) => conflict.column('refCode').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

/** `updatedAt` is required, so that it follows every change. */
export async function updateReports(
  trx: Database,
  ids: string[],
  values: Updateable<ReportTables['reports']> & { updatedAt: Date },
): Promise<void> {
  await trx.updateTable('reports').set(values).where('id', '=', anyOf(ids)).execute();
}

/**
 * Locks and reads `reportIds` with every report that is linked to one of them. A transaction that
 * changes links excludes all others that call this, so the set cannot change once it is read.
 */
export async function lockLinkedReports(
  trx: Database,
  reportIds: string[],
  { changesLinks } = { changesLinks: false },
): Promise<StoredReport[]> {
  const linksLock = sql`hashtextextended('report links', 0)`;
  await (
    changesLinks
      ? sql`select pg_advisory_xact_lock(${linksLock})`
      : sql`select pg_advisory_xact_lock_shared(${linksLock})`
  ).execute(trx);

  const leadIds = sql<string>`any(array(
    select coalesce(lead_id, id) from reports where id = ${anyOf(reportIds)}
  ))`;
  const members = await trx
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb('id', '=', leadIds).or('leadId', '=', leadIds))
    .orderBy('id')
    .execute();
  const ids = members.map(({ id }) => id);
  await lockOwners(trx, ids);
  await sql`select pg_advisory_xact_lock(report_lock(id)) from unnest(${ids}::uuid[]) as id`.execute(
    trx,
  );
  return selectReports(trx).where('id', '=', anyOf(ids)).execute();
}

/** Excludes the deletion of the accounts that own `reportIds`. Call before locking the reports. */
export async function lockOwners(trx: Database, reportIds: string[]): Promise<void> {
  const ownerIds = trx
    .selectFrom('reports')
    .select((eb) => eb.fn.coalesce('userId', 'formerUserId').as('ownerId'))
    .where('id', '=', anyOf(reportIds));
  await trx.selectFrom('users').select('id').where('id', 'in', ownerIds).forKeyShare().execute();
}

/** The reports of `userId` that have a lead or are one, including those that they have anonymised. */
export async function listLinkedReportIdsOfUser(
  db: Database,
  userId: string,
  onlyReportId?: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb('userId', '=', userId).or('formerUserId', '=', userId))
    .where((eb) => eb.and({ id: onlyReportId }))
    .where(LINKED_COUNT, '>', 0)
    .execute();
  return rows.map(({ id }) => id);
}

/** Locks and lists the reports of `userId`, including those that they have anonymised. */
export function lockReportsOfUser(trx: Database, userId: string) {
  return trx
    .selectFrom('reports')
    .select(['id', 'state', 'contactName', 'contactPhone', 'submittedFields'])
    .where((eb) => eb('userId', '=', userId).or('formerUserId', '=', userId))
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function removeSubmittedFields(
  trx: Database,
  ids: string[],
  fieldNames: readonly string[],
): Promise<void> {
  await trx
    .updateTable('reports')
    .set({ submittedFields: sql`submitted_fields - ${fieldNames}::text[]` })
    .where('id', '=', anyOf(ids))
    .where(sql<boolean>`submitted_fields <> '{}'`)
    .execute();
}

/** Deletes the reports and their child rows, and leaves a tombstone for each. */
export async function deleteReports(trx: Database, ids: string[], formerUserId: string | null) {
  await trx.deleteFrom('reports').where('id', '=', anyOf(ids)).execute();
  await sql`
    insert into deleted_reports (report_id, former_user_id)
    select unnest(${ids}::uuid[]), ${formerUserId}
  `.execute(trx);
}

/** For a deletion that arrives before its report. It binds `userId` alone. */
export async function insertEarlyTombstone(trx: Database, reportId: string, userId: string) {
  await trx.insertInto('deletedReports').values({ reportId, userId }).execute();
}

export function findTombstone(db: Database, reportId: string, userId: string) {
  return db
    .selectFrom('deletedReports')
    .select('formerUserId')
    .where('reportId', '=', reportId)
    .where((eb) => eb('userId', 'is', null).or('userId', '=', userId))
    .executeTakeFirst();
}
