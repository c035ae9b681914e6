import { MAX_PAGE_SIZE } from '@tidecall/core/reports/limits';
import * as v from 'valibot';
import { FULL_SIZE_RETENTION_MS } from '../../models/report/local-photos';
import type { SyncResult } from '../../models/report/sync-result';
import { getSenderId } from '../../models/session-state';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { Database } from '../../services/database/database';
import type { Preferences } from '../../services/database/preferences';
import type { AccountState } from '../auth/account-state';
import { fetchReport } from '../queue/handlers/handler';
import type { ServerClock } from '../server-clock';
import type { ReportStore } from './report-store';
import { readReport, selectIdsReceivedAfter, selectIdsWithPhotosStoredBy } from './report-table';

const RECENT_REPORT_COUNT = 30;
/** The id of the credential for which every report has been fetched once. */
const FULLY_FETCHED_FOR = { key: 'reports.fullyFetchedFor', schema: v.string() };

/** These only read from the server, do nothing when signed out, and throw `ApiError`. */
export interface ReportRefresh {
  /**
   * `recent` is one small page, unless this session has yet to fetch everything.
   * `unreadableCount` is the number of listed reports that need a newer app.
   */
  refresh(extent: 'recent' | 'all'): Promise<{ unreadableCount: number }>;
  refreshOne(id: string): Promise<void>;
  /** Deletes the full-size files past `FULL_SIZE_RETENTION_MS` that the server still has. */
  releaseExpiredFiles(): Promise<void>;
}

export interface RefreshDependencies {
  account: AccountState;
  api: TidecallApi;
  database: Database;
  preferences: Preferences;
  serverClock: ServerClock;
  store: ReportStore;
}

export function createReportRefresh(dependencies: RefreshDependencies): ReportRefresh {
  const { account, api, database, preferences, serverClock, store } = dependencies;
  const getCurrentSenderId = () => getSenderId(account.session.getState());

  async function fetchReports(ids: string[], ownerId: string) {
    for (const id of ids) {
      if (getCurrentSenderId() !== ownerId) return;
      const applyResults = store.beginRequest();
      const result = await fetchReport(api, id);
      if (getCurrentSenderId() === ownerId) await applyResults(new Map([[id, result]]), ownerId);
    }
  }

  async function fetchPage(ownerId: string, limit: number, cursor: string | undefined) {
    const applyResults = store.beginRequest();
    const page = await api.listReports({ mine: true, limit, cursor });
    const results = new Map<string, SyncResult>(
      page.items.map((copy) => [copy.id, { action: 'store_copy', copy }]),
    );
    if (getCurrentSenderId() === ownerId) await applyResults(results, ownerId);
    return page;
  }

  return {
    async refresh(extent) {
      const ownerId = getCurrentSenderId();
      const credentialId = account.get().current?.credentialId;
      if (!ownerId) return { unreadableCount: 0 };
      const fetchesAll = extent === 'all' || preferences.get(FULLY_FETCHED_FOR) !== credentialId;
      const limit = fetchesAll ? MAX_PAGE_SIZE : RECENT_REPORT_COUNT;
      // Only a report that had arrived before the listing began is expected in it.
      const unlistedIds = new Set(await selectIdsReceivedAfter(database, ownerId, ''));

      let unreadableCount = 0;
      let page;
      do {
        if (getCurrentSenderId() !== ownerId) return { unreadableCount: 0 };
        page = await fetchPage(ownerId, limit, page?.nextCursor ?? undefined);
        [...page.items, ...page.unreadable].forEach(({ id }) => unlistedIds.delete(id));
        unreadableCount += page.unreadable.length;
      } while (fetchesAll && page.nextCursor);

      // A list does not say whether a missing report was deleted or lost, so each is fetched.
      const listedSince = (page.nextCursor && page.items.at(-1)?.receivedAt) ?? '';
      const expectedIds = await selectIdsReceivedAfter(database, ownerId, listedSince);
      const missingIds = expectedIds.filter((id) => unlistedIds.has(id));
      await fetchReports(missingIds, ownerId);
      if (fetchesAll) await preferences.set(FULLY_FETCHED_FOR, credentialId);
      return { unreadableCount };
    },

    async refreshOne(id) {
      const report = await readReport(database, id);
      const ownerId = getCurrentSenderId();
      // Until the record is confirmed, the queue's own request fetches it.
      if (!ownerId || (report && (report.ownerId !== ownerId || !report.server))) return;
      await fetchReports([id], ownerId);
    },

    async releaseExpiredFiles() {
      const ownerId = getCurrentSenderId();
      if (!ownerId) return;
      const storedBy = serverClock.getTime() - FULL_SIZE_RETENTION_MS;
      await fetchReports(await selectIdsWithPhotosStoredBy(database, ownerId, storedBy), ownerId);
    },
  };
}
