import isEqual from 'fast-deep-equal';
import { createReportFromServer } from '../../models/report/server-changes';
import type { ReportChange, StoredReport } from '../../models/report/stored-report';
import { applySyncResult, type SyncResult } from '../../models/report/sync-result';
import type { Clock } from '../../services/clock/clock';
import type { Database, Sql } from '../../services/database/database';
import { isStorageFull } from '../../services/files/storage-full';
import type { Random } from '../../services/random/random';
import { listFileNames } from '../queue/handlers';
import type { ServerClock } from '../server-clock';
import type { FileSweeper } from './file-sweeper';
import { deleteReportRow, readReport, setCheckedAt, writeReport } from './report-table';

type Transition = (report: StoredReport | undefined, id: string) => ReportChange;

/** Gets the ids of the reports that changed, or undefined when any of them may have. */
export type ReportListener = (ids?: string[]) => void;

/** Applies results, by report id. A report that the phone lacks is added only for `ownerId`. */
export type ApplyResults = (results: Map<string, SyncResult>, ownerId: string) => Promise<void>;

/** Every write to a report goes through here, as an atomic read, change and write. */
export interface ReportStore {
  change(ids: string[], transition: Transition): Promise<void>;
  /** Call it before a request. It notes the moment, so that an overtaken response is recognised. */
  beginRequest(): ApplyResults;
  /** True of a report deleted since launch, which a slow response or autosave must not re-create. */
  wasDeleted(id: string): boolean;
  subscribe(listener: ReportListener): () => void;
  notifyListeners: ReportListener;
}

interface Dependencies {
  clock: Clock;
  database: Database;
  random: Random;
  serverClock: ServerClock;
  sweeper: FileSweeper;
  onStorageFull: (isFull: boolean) => void;
}

export function createReportStore(dependencies: Dependencies): ReportStore {
  const { clock, database, onStorageFull, random, serverClock, sweeper } = dependencies;
  const listeners = new Set<ReportListener>();
  const deletedIds = new Set<string>();
  /** For each report, the value of `sequence` after its server copy was last written. */
  const serverCopySequences = new Map<string, number>();
  let sequence = 0;
  const notifyListeners: ReportListener = (ids) => listeners.forEach((listener) => listener(ids));

  async function change(ids: string[], transition: Transition, checkedIds: string[] = []) {
    const changedIds: string[] = [];
    const newlyDeletedIds: string[] = [];
    const unusedFileNames: string[] = [];

    async function changeReport(sql: Sql, id: string) {
      const before = await readReport(sql, id);
      const result = transition(before, id);
      const after = result.action === 'save' ? result.report : undefined;
      if (result.action === 'none' || isEqual(before, after)) return;
      await (after ? writeReport(sql, after) : deleteReportRow(sql, id));

      changedIds.push(id);
      if (!isEqual(before?.server, after?.server)) serverCopySequences.set(id, (sequence += 1));
      if (!before) return;
      if (after && !after.deleted) {
        unusedFileNames.push(...after.releasedFileNames.slice(before.releasedFileNames.length));
        return;
      }
      unusedFileNames.push(...listFileNames(before));
      newlyDeletedIds.push(id);
      // Before the commit, since the next transaction may begin before this function resumes.
      deletedIds.add(id);
    }

    try {
      await database.transaction(async (sql) => {
        for (const id of ids) await changeReport(sql, id);
        if (checkedIds.length === 0) return;
        changedIds.push(...(await setCheckedAt(sql, checkedIds, clock.now())));
      });
    } catch (error) {
      newlyDeletedIds.forEach((id) => deletedIds.delete(id));
      if (isStorageFull(error)) onStorageFull(true);
      throw error;
    }
    if (changedIds.length === 0) return;
    onStorageFull(false);
    notifyListeners(changedIds);
    await sweeper.release(unusedFileNames);
  }

  function beginRequest(): ApplyResults {
    const startSequence = sequence;
    return (results, ownerId) => {
      const applyResult: Transition = (report, id) => {
        const result = results.get(id) ?? { action: 'none' };
        if (!report && result.action === 'store_copy' && !deletedIds.has(id)) {
          return { action: 'save', report: createReportFromServer(result.copy, ownerId) };
        }
        if (report?.ownerId !== ownerId) return { action: 'none' };
        return applySyncResult(report, result, {
          now: new Date(serverClock.getTime()),
          createId: random.uuid,
          clockSample: serverClock.getSample(),
          isFresh: (serverCopySequences.get(id) ?? 0) <= startSequence,
        });
      };
      const ids = [...results.keys()];
      const checkedIds = ids.filter((id) => results.get(id)?.action === 'store_copy');
      return change(ids, applyResult, checkedIds);
    };
  }

  return {
    change,
    beginRequest,
    wasDeleted: (id) => deletedIds.has(id),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners,
  };
}
