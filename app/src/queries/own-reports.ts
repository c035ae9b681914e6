import { replaceEqualDeep, useQuery, queryOptions, useQueryClient } from '@tanstack/react-query';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useCallback } from 'react';
import type { Engine } from '../engine/create-engine';
import type { Reports } from '../engine/reports/reports';
import { useErrorWords } from '../hooks/use-error-words';
import { coalesce } from '../lib/coalesce';
import type { LocalReport } from '../models/report/stored-report';
import { getSenderId } from '../models/session-state';
import { useEngine } from '../providers/services';
import { showToast } from '../stores/toast';
import { useSession } from './session';

/**
 * What `read` gives, read again whenever the reports change. Undefined until the first reading,
 * and again after a change of account, so one person's reports never show to the next.
 */
export function useReportsReading<Value>(read: (reports: Reports) => Promise<Value>) {
  const { reports } = useEngine();
  const viewerId = useSession().user?.id;
  const [reading, setReading] = useState<{ viewerId: string | undefined; value: Value }>();

  useEffect(() => {
    let isWanted = true;
    const reread = coalesce(async () => {
      try {
        const value = await read(reports);
        if (isWanted) setReading((held) => replaceEqualDeep(held, { viewerId, value }));
      } catch (error) {
        // Thrown while rendering, it reaches the failure screen, which still gives the hotline.
        setReading(() => {
          throw error;
        });
      }
    });
    void reread();
    const stop = reports.subscribe(() => void reread());
    return () => {
      isWanted = false;
      stop();
    };
  }, [reports, viewerId, read]);

  // What was read while signed out has no owner, so anyone may see it.
  return (reading?.viewerId ?? viewerId) === viewerId ? reading?.value : undefined;
}

/** Undefined while it is being read, and null when this person has no such report on the phone. */
export function useLocalReport(id: string): LocalReport | null | undefined {
  const reading = useReportsReading(
    useCallback(async (reports: Reports) => ({ id, report: await reports.get(id) }), [id]),
  );
  return reading?.id === id ? reading.report : undefined;
}

const AWAITING_RESPONDER_MS = 10 * SECOND_MS;

/** `useLocalReport`, kept fresh from the server for as long as its screen is in front. */
export function useLiveReport(id: string): LocalReport | null | undefined {
  const { reports } = useEngine();
  const report = useLocalReport(id);
  const isFocused = useIsFocused();
  const server = report?.server;
  const awaitsResponder = server && isIncident(server.status) && !isAcknowledged(server.state);

  // The answer goes into the phone's store. With no signal, the last one stands.
  useQuery({
    queryKey: ['own-report', id],
    queryFn: () => reports.refreshOne(id).then(() => null),
    enabled: isFocused && (report === null || Boolean(server)),
    refetchInterval: awaitsResponder ? AWAITING_RESPONDER_MS : MINUTE_MS,
    gcTime: 0,
  });
  return report;
}

const latestDraft = (reports: Reports) => reports.latestDraft();

/** Undefined while it is being read, and null when nothing is unfinished. */
export function useLatestDraft(): LocalReport | null | undefined {
  return useReportsReading(latestDraft);
}

const PAGE_SIZE = 30;

interface ReportList {
  /** Newest first. Undefined while the first page is being read. */
  reports: LocalReport[] | undefined;
  /** For `onEndReached`. Does nothing while a page is on its way, or at the end. */
  loadMore: () => void;
}

export function useReportList(): ReportList {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const reports = useReportsReading(useCallback((all: Reports) => all.list({ limit }), [limit]));
  return {
    reports,
    loadMore() {
      if (reports?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}

/** Its answer goes into the phone's store, so the query holds only how the last try went. */
export const recentReportsQuery = ({ reports }: Engine, senderId: string | null) =>
  queryOptions({
    queryKey: ['own-reports', senderId],
    queryFn: () => reports.refresh('recent').then(() => null),
  });

const RETRY_MS = 10_000;

/** Opening the tab fetches the newest reports, and a pull fetches them all. */
export function useListRefresh() {
  const engine = useEngine();
  const client = useQueryClient();
  const { forError } = useErrorWords();
  const recent = recentReportsQuery(engine, getSenderId(useSession()));
  const { error, isLoading } = useQuery({
    ...recent,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : false),
  });

  async function refreshAll() {
    try {
      await engine.reports.refresh('all');
      client.setQueryData(recent.queryKey, null);
    } catch (failure) {
      showToast(forError(failure) ?? '', 'danger');
    }
  }

  return { error, isLoading, refreshAll };
}

const WATCHED_REPORTS = 10;

async function readNews(reports: Reports) {
  const newest = await reports.list({ limit: WATCHED_REPORTS });
  const open = newest.flatMap(({ server }) => (server && server.state !== 'closed' ? server : []));
  return {
    unseen: await reports.countUnseen(),
    mayChange: open.length > 0,
    hasOpenIncident: open.some(({ status }) => isIncident(status)),
  };
}

/** For the tab. It spends signal on asking the server only while a report may yet move on. */
export function useUnseenCount(): number {
  const news = useReportsReading(readNews);
  useQuery({
    ...recentReportsQuery(useEngine(), getSenderId(useSession())),
    enabled: news?.mayChange ?? false,
    staleTime: MINUTE_MS,
    refetchInterval: news?.hasOpenIncident ? MINUTE_MS : false,
  });
  return news?.unseen ?? 0;
}
