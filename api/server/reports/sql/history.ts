import type { ReportEdit, StateChange } from '@tidecall/core/reports/answer-schemas';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/database';
import type { CompleteRow } from '../../db/tables';
import { AUTHOR_NAME, selectChildRows } from './child-rows';

// Keeps the size of a report bounded, however often it is edited.
const MAX_STORED_EDITS = 50;

export const HISTORY = selectChildRows<StateChange>('stateChanges', 'seq', {
  id: true,
  reportId: true,
  from: true,
  to: true,
  skipped: true,
  byUserId: true,
  byName: AUTHOR_NAME,
  note: true,
  at: true,
});

export const EDITS = selectChildRows<ReportEdit>('reportEdits', 'revision', {
  revision: true,
  submissionId: true,
  changedFields: true,
  previousStatus: true,
  at: true,
});

export async function insertStateChanges(trx: Database, rows: CompleteRow<'stateChanges'>[]) {
  await trx.insertInto('stateChanges').values(rows).execute();
}

export async function insertEdit(trx: Database, edit: CompleteRow<'reportEdits'>): Promise<void> {
  await trx.insertInto('reportEdits').values(edit).execute();
  await trx
    .deleteFrom('reportEdits')
    .where('reportId', '=', edit.reportId)
    .where('revision', '<=', edit.revision - MAX_STORED_EDITS)
    .execute();
}

export async function updateStateChange(
  trx: Database,
  key: Pick<StateChange, 'reportId' | 'id'>,
  values: Pick<StateChange, 'byUserId' | 'note'>,
): Promise<void> {
  await trx
    .updateTable('stateChanges')
    .set(values)
    .where((eb) => eb.and(key))
    .execute();
}

/** Erases every note on `reportIds`, and every note that `authorId` wrote on any report. */
export async function eraseStateNotes(trx: Database, reportIds: string[], authorId: string) {
  const rows = await trx
    .updateTable('stateChanges')
    .set({ note: null })
    .where('note', 'is not', null)
    .where((eb) => eb('reportId', '=', anyOf(reportIds)).or('byUserId', '=', authorId))
    .returning('reportId')
    .execute();
  return rows.map(({ reportId }) => reportId);
}
