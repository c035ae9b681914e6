import isEqual from 'fast-deep-equal';
import { fileNamesOf, type StoredReport } from '../../models/report/stored-report';
import type { Database } from '../../services/database/database';
import { isStorageFull } from '../../services/files/storage-full';
import type { FileSweeper } from './file-sweeper';
import { readReport, writeReport } from './report-table';

/** Gives the report as it should now be, or undefined for none. */
type Transition = (held: StoredReport | undefined, id: string) => StoredReport | undefined;

/** Hears the ids of the reports that changed, or nothing when any of them may have. */
export type ReportListener = (ids?: string[]) => void;

/** Every write to a report goes through here, as one read, change and write with nothing between. */
export interface ReportStore {
  change(ids: string[], transition: Transition): Promise<void>;
  /** Like `change`, for a report that exists and has not been deleted. */
  amend(id: string, transition: (held: StoredReport) => StoredReport | undefined): Promise<void>;
  /** True of a report deleted since launch, which a slow answer or a late autosave must not revive. */
  wasDeleted(id: string): boolean;
  subscribe(listener: ReportListener): () => void;
  announce: ReportListener;
}

interface Parts {
  database: Database;
  sweeper: FileSweeper;
  onStorage: (isFull: boolean) => void;
}

export function createReportStore({ database, sweeper, onStorage }: Parts): ReportStore {
  const listeners = new Set<ReportListener>();
  const deletedIds = new Set<string>();
  const announce: ReportListener = (ids) => listeners.forEach((listener) => listener(ids));

  async function change(ids: string[], transition: Transition) {
    const changed: string[] = [];
    const deleted: StoredReport[] = [];
    try {
      await database.transaction(async (sql) => {
        for (const id of ids) {
          const held = await readReport(sql, id);
          const next = transition(held, id);
          if (isEqual(held, next)) continue;
          if (next) await writeReport(sql, held, next);
          else await sql.run('DELETE FROM reports WHERE id = ?', [id]);
          changed.push(id);
          if (!held || (next && !next.deleted)) continue;
          deleted.push(held);
          // Now, since the next transaction may begin before this function resumes.
          deletedIds.add(id);
        }
      });
    } catch (error) {
      deleted.forEach(({ id }) => deletedIds.delete(id));
      if (isStorageFull(error)) onStorage(true);
      throw error;
    }
    if (changed.length === 0) return;
    onStorage(false);
    announce(changed);
    await sweeper.release(deleted.flatMap(fileNamesOf));
  }

  return {
    change,
    amend: (id, transition) =>
      change([id], (held) => (held && !held.deleted ? transition(held) : held)),
    wasDeleted: (id) => deletedIds.has(id),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    announce,
  };
}
