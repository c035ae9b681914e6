import type { Database } from '../../services/database/database';
import type { FileSweeper } from './file-sweeper';
import type { ReportStore } from './report-store';
import { selectOwnedIds, selectIdsDeclinedBy } from './report-table';

/** What happens to reports when an account ends, or another takes its place. */
export interface ReportOwnership {
  /** Records that the form of `reportId` was saved in this launch. */
  markEdited(reportId: string): void;
  /** Makes the unsent reports that `userId` edited in this launch ownerless. Returns their ids. */
  releaseEdited(userId: string): Promise<string[]>;
  /** Gives those of `reportIds` that are still ownerless back to `userId`. */
  reclaimReports(userId: string, reportIds: string[]): Promise<void>;
  /** Records that `reportId` was first submitted while nobody could send it. */
  markProvisional(reportId: string): void;
  /**
   * Call at each sign-in and sign-out. If `claimedId` is provisional it becomes ownerless, so that
   * whoever answers its Submit by signing in can adopt it. The others stay with their owner.
   */
  endProvisionalOwnership(claimedId?: string): Promise<void>;
  listOwnedIds(userId: string): Promise<string[]>;
  /** Deletes the reports and files of `userId`, and removes that id from all other reports. */
  wipeOwned(userId: string): Promise<void>;
  transfer(fromUserId: string, toUserId: string): Promise<void>;
}

export function createReportOwnership(
  database: Database,
  store: ReportStore,
  sweeper: FileSweeper,
): ReportOwnership {
  const editedIds = new Set<string>();
  const provisionalIds = new Set<string>();

  return {
    markEdited: (reportId) => void editedIds.add(reportId),
    async releaseEdited(userId) {
      const releasedIds: string[] = [];
      await store.change([...editedIds], (report) => {
        if (report?.ownerId !== userId || report.server || report.deleted)
          return { action: 'none' };
        releasedIds.push(report.id);
        return { action: 'save', report: { ...report, ownerId: null } };
      });
      return releasedIds;
    },
    reclaimReports: (userId, reportIds) =>
      store.change(reportIds, (report) =>
        report?.ownerId === null
          ? { action: 'save', report: { ...report, ownerId: userId } }
          : { action: 'none' },
      ),

    markProvisional: (reportId) => void provisionalIds.add(reportId),
    async endProvisionalOwnership(claimedId) {
      const isProvisional = claimedId !== undefined && provisionalIds.has(claimedId);
      provisionalIds.clear();
      if (!isProvisional) return;
      await store.change([claimedId], (report) =>
        report && !report.deleted
          ? { action: 'save', report: { ...report, ownerId: null } }
          : { action: 'none' },
      );
    },

    listOwnedIds: (userId) => selectOwnedIds(database, userId),

    async wipeOwned(userId) {
      await store.change(await selectIdsDeclinedBy(database, userId), (report) => {
        if (!report) return { action: 'none' };
        const declinedBy = report.declinedBy.filter((id) => id !== userId);
        return { action: 'save', report: { ...report, declinedBy } };
      });
      const ids = await selectOwnedIds(database, userId);
      await store.change(ids, () => ({ action: 'delete' }));
      // Only the first time: a retry may run while the next user is taking a photo.
      if (ids.length > 0) await sweeper.purge();
    },

    async transfer(fromUserId, toUserId) {
      await store.change(await selectOwnedIds(database, fromUserId), (report) =>
        report ? { action: 'save', report: { ...report, ownerId: toUserId } } : { action: 'none' },
      );
    },
  };
}
