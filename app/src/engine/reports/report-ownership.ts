import type { Database } from '../../services/database/database';
import type { FileSweeper } from './file-sweeper';
import type { ReportStore } from './report-store';
import { selectOwnedIds } from './report-table';

/** The operations on all of one account's reports. */
export interface ReportOwnership {
  /** What was entered here while signed out counts as this user's, unless they declined it. */
  wipeOwnerless(userId: string): Promise<void>;
  wipeOwned(userId: string): Promise<void>;
  transfer(fromUserId: string, toUserId: string): Promise<void>;
}

export function createReportOwnership(
  database: Database,
  store: ReportStore,
  sweeper: FileSweeper,
): ReportOwnership {
  return {
    async wipeOwnerless(userId) {
      await store.change(await selectOwnedIds(database, null), (report) => {
        if (!report?.declinedBy.includes(userId)) return { action: 'delete' };
        const declinedBy = report.declinedBy.filter((id) => id !== userId);
        return { action: 'save', report: { ...report, declinedBy } };
      });
    },

    async wipeOwned(userId) {
      const ids = await selectOwnedIds(database, userId);
      await store.change(ids, () => ({ action: 'delete' }));
      // Only the first time: a retry may run while the next user is taking a photo.
      if (ids.length > 0) await sweeper.purge();
      // The write-ahead log still holds the old rows.
      await database.all('PRAGMA wal_checkpoint(TRUNCATE)');
    },

    async transfer(fromUserId, toUserId) {
      await store.change(await selectOwnedIds(database, fromUserId), (report) =>
        report ? { action: 'save', report: { ...report, ownerId: toUserId } } : { action: 'none' },
      );
    },
  };
}
