import type { Entry } from '@tidecall/core/reports/answer-schemas';
import { sql, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/database';
import { AUTHOR_NAME, selectChildRows } from './child-rows';
import type { ReportTables } from './tables';

type OmitFromUnion<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never;

export type StoredEntry = OmitFromUnion<Entry, 'photos'> & { byUserId: string | null };
export type NewEntry = OmitFromUnion<StoredEntry, 'byName' | 'at'> & { reportId: string; at: Date };

export const ENTRIES = selectChildRows<StoredEntry>('reportEntries', 'seq', {
  id: true,
  kind: true,
  byUserId: true,
  byName: AUTHOR_NAME,
  at: true,
  text: true,
  observedAt: true,
  change: true,
  lat: true,
  lng: true,
  accuracyM: true,
  correctedFields: true,
  findings: true,
  leadRefCode: true,
});

export async function insertEntries(trx: Database, entries: NewEntry[]): Promise<void> {
  await trx.insertInto('reportEntries').values(entries).execute();
}

export async function updateEntry(
  trx: Database,
  key: { reportId: string; id: string },
  values: Pick<Updateable<ReportTables['reportEntries']>, 'byUserId' | 'text' | 'correctedFields'>,
): Promise<void> {
  await trx
    .updateTable('reportEntries')
    .set(values)
    .where((eb) => eb.and(key))
    .execute();
}

export function listEntryTexts(db: Database, reportIds: string[]) {
  return db
    .selectFrom('reportEntries')
    .select(['reportId', 'id', 'kind', 'text', 'correctedFields'])
    .where('reportId', '=', anyOf(reportIds))
    .execute();
}

/**
 * Erases the text and the corrected `fieldNames` of every update and message on `reportIds`, and of
 * those that `authorId` wrote on any report. Returns the ids of the reports that changed.
 */
export async function eraseEntryTexts(
  trx: Database,
  reportIds: string[],
  authorId: string,
  fieldNames: readonly string[],
): Promise<string[]> {
  const rows = await trx
    .updateTable('reportEntries')
    .set({ text: null, correctedFields: sql`corrected_fields - ${fieldNames}::text[]` })
    .where('kind', 'in', ['update', 'message'])
    .where((eb) => eb('reportId', '=', anyOf(reportIds)).or('byUserId', '=', authorId))
    .returning('reportId')
    .execute();
  return rows.map(({ reportId }) => reportId);
}
