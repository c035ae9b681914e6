import type { Database } from '../../services/database/database';
import type { FileSweeper } from './file-sweeper';
import type { ReportStore } from './report-store';
import { selectIds } from './report-table';

interface Parts {
  database: Database;
  store: ReportStore;
  sweeper: FileSweeper;
}

/** What was entered here while signed out counts as this person's, unless they said otherwise. */
export async function wipeOwnerless({ database, store }: Parts, userId: string): Promise<void> {
  await store.change(await selectIds(database, 'owner_id IS NULL', []), (held) =>
    held?.declinedBy.includes(userId)
      ? { ...held, declinedBy: held.declinedBy.filter((id) => id !== userId) }
      : undefined,
  );
}

export async function wipeOwned(
  { database, store, sweeper }: Parts,
  userId: string,
): Promise<void> {
  const ids = await selectIds(database, 'owner_id = ?', [userId]);
  await store.change(ids, () => undefined);
  // Only the first time: a repeat may come while the next person is taking a photo.
  if (ids.length > 0) await sweeper.purge();
  // The write-ahead log still holds the old rows.
  await database.all('PRAGMA wal_checkpoint(TRUNCATE)');
}
