import type { Report, ReportPage } from '@tidecall/core/reports/answer-schemas';
import { MAX_PAGE_SIZE } from '@tidecall/core/reports/limits';
import { z } from 'zod';
import { reportFromServer, withServerCopy } from '../../models/report/server-changes';
import type { StoredReport } from '../../models/report/stored-report';
import { getSenderId } from '../../models/session-state';
import { failedWith } from '../../services/api/api-error';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { Database } from '../../services/database/database';
import type { Preferences } from '../../services/database/preferences';
import type { AccountState } from '../auth/account-state';
import type { ReportStore } from './report-store';
import { readReport, selectIds } from './report-table';

const RECENT_REPORTS = 30;
/** The key of the sign-in whose reports have all been fetched once. */
const RESTORED_FOR = { key: 'reports.restoredFor', schema: z.string() };

/** Both only read from the server, do nothing when signed out, and throw `ApiError`. */
export interface ReportRefresh {
  /** `recent` is one small page, unless this sign-in has yet to fetch everything. */
  refresh(extent: 'recent' | 'all'): Promise<void>;
  refreshOne(id: string): Promise<void>;
}

export interface RefreshParts {
  account: AccountState;
  api: TidecallApi;
  database: Database;
  preferences: Preferences;
  store: ReportStore;
}

/** Null when the server has no such report of this person's. */
export function fetchServerCopy(api: TidecallApi, id: string, signal?: AbortSignal) {
  return api.getReport(id, signal).catch((error: unknown) => {
    if (failedWith(error, 'not_found', 'report_deleted')) return null;
    throw error;
  });
}

/** A report that the server once held was deleted elsewhere. One with a record to send asks again. */
export function withFetched(report: StoredReport, copy: Report | null): StoredReport | undefined {
  if (copy) return withServerCopy(report, copy);
  return report.outgoing ? report : undefined;
}

export function createReportRefresh(parts: RefreshParts): ReportRefresh {
  const { account, api, database, preferences, store } = parts;
  const sender = () => getSenderId(account.session.getState());

  function take(ownerId: string, copies: Map<string, Report | null>) {
    return store.change([...copies.keys()], (held, id) => {
      if (sender() !== ownerId || held?.deleted) return held;
      const copy = copies.get(id) ?? null;
      if (held) return held.ownerId === ownerId ? withFetched(held, copy) : held;
      const isNew = copy?.userId === ownerId && !store.wasDeleted(id);
      return isNew ? reportFromServer(copy, ownerId) : undefined;
    });
  }

  return {
    async refresh(extent) {
      const ownerId = sender();
      const keyId = account.get().current?.keyId;
      if (!ownerId) return;
      const wantsAll = extent === 'all' || preferences.get(RESTORED_FOR) !== keyId;
      const limit = wantsAll ? MAX_PAGE_SIZE : RECENT_REPORTS;
      const receivedAfter = (instant: string) =>
        selectIds(database, 'owner_id = ? AND received_at > ?', [ownerId, instant]);
      // Only a report that had arrived before the listing began can be missed by it.
      const unlisted = new Set(await receivedAfter(''));

      let page: ReportPage | undefined;
      do {
        if (sender() !== ownerId) return;
        page = await api.listReports({ mine: true, limit, cursor: page?.nextCursor ?? undefined });
        await take(ownerId, new Map(page.items.map((copy) => [copy.id, copy])));
        page.items.forEach(({ id }) => unlisted.delete(id));
      } while (wantsAll && page.nextCursor);

      const covered = await receivedAfter((page.nextCursor && page.items.at(-1)?.receivedAt) ?? '');
      await take(
        ownerId,
        new Map(covered.filter((id) => unlisted.has(id)).map((id) => [id, null])),
      );
      if (wantsAll) await preferences.set(RESTORED_FOR, keyId);
    },

    async refreshOne(id) {
      const held = await readReport(database, id);
      const ownerId = sender();
      // Until the record is confirmed, the outbox is the one asking.
      if (!ownerId || (held && (held.ownerId !== ownerId || !held.server))) return;
      await take(ownerId, new Map([[id, await fetchServerCopy(api, id)]]));
    },
  };
}
