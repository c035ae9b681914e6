import { findReportedSpecies } from '@tidecall/core/content/retired-species';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { needsResponse } from '@tidecall/core/reports/urgency';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import type { Reports } from '../engine/reports/reports';
import { useAppActive } from '../hooks/use-app-active';
import { useErrorWords } from '../hooks/use-error-words';
import type { UpdateDraft } from '../models/form/update-form';
import { getCurrentRecord } from '../models/report/current-record';
import { isClosed, type LocalReport } from '../models/report/stored-report';
import { listAcceptedUpdates } from '../models/report/updates';
import { getSenderId } from '../models/session-state';
import { useDevice, useEngine } from '../providers/services';
import { showToast } from '../stores/toast';
import { useContent } from './content';
import { useSession } from './session';

// A local query reads the phone's database. A remote one writes the server's response to that
// database, and itself holds only the outcome of the last attempt.
const LOCAL_KEY = 'local-reports';
const REMOTE_KEY = 'own-reports';

const PAGE_SIZE = 30;
const OPEN_REPORT_LIMIT = 30;
const FAST_POLL_INTERVAL_MS = 5 * SECOND_MS;
const SLOW_POLL_INTERVAL_MS = 15 * SECOND_MS;
const LIST_RETRY_INTERVAL_MS = 10 * SECOND_MS;

export function isLocalReportsQuery({ queryKey }: Query): boolean {
  return queryKey[0] === LOCAL_KEY;
}

/** Refetches the local queries that a change to the reports `ids` may affect; by default, all. */
export async function invalidateLocalReports(client: QueryClient, ids?: string[]): Promise<void> {
  function predicate(query: Query) {
    const [, , name, id] = query.queryKey;
    return isLocalReportsQuery(query) && (name !== 'report' || (ids?.includes(String(id)) ?? true));
  }
  // Cancelling the reads in flight would leave a screen blank for as long as the queue keeps
  // writing. They finish, and are repeated since they may have begun before the change.
  const refetch = () => client.invalidateQueries({ predicate }, { cancelRefetch: false });
  if (client.isFetching({ predicate }) > 0) await refetch();
  await refetch();
}

function useLocalQuery<Data>(
  key: [name: string, parameter?: string | number],
  read: (reports: Reports) => Promise<Data>,
): Data | undefined {
  const { reports } = useEngine();
  const viewerId = useSession().user?.id ?? null;
  const [name, parameter] = key;
  // Not shared between components: a new screen would start from a value that a write has
  // outdated, and Confirmation would read a report that was just submitted as deleted.
  const componentId = useId();
  return useQuery({
    queryKey: [LOCAL_KEY, viewerId, name, parameter, componentId],
    queryFn: async () => ({ value: await read(reports) }),
    // Keeps the screen in place while a list grows, and across a sign-in from signed out.
    placeholderData(previous, previousQuery) {
      const [, previousViewerId, , previousParameter] = previousQuery?.queryKey ?? [];
      const isSameSubject = name === 'list' || previousParameter === parameter;
      return isSameSubject && (previousViewerId ?? viewerId) === viewerId ? previous : undefined;
    },
    staleTime: Infinity,
    gcTime: 0,
    // The failure screen still gives the hotline.
    throwOnError: true,
  }).data?.value;
}

/** Undefined while it is being read, and null if the viewer has no such report on the phone. */
export function useLocalReport(id: string): LocalReport | null | undefined {
  return useLocalQuery(['report', id], (reports) => reports.get(id));
}

/** Drafts, refused reports, and reports with unsubmitted edits or a draft update. Newest first. */
export function useUnfinishedReports(): LocalReport[] | undefined {
  return useLocalQuery(['unfinished'], (reports) =>
    reports.list({ filter: 'unfinished', limit: PAGE_SIZE }),
  );
}

export function useReportsAwaitingOwner(): LocalReport[] | undefined {
  return useLocalQuery(['awaiting-owner'], (reports) => reports.listAwaitingOwner());
}

function useOpenReports(): LocalReport[] | undefined {
  return useLocalQuery(['open'], (reports) =>
    reports.list({ filter: 'open', limit: OPEN_REPORT_LIMIT }),
  );
}

function useNeedsResponse(): (report: LocalReport) => boolean {
  const content = useContent();
  return (report) => {
    const record = getCurrentRecord(report);
    if (!record || isClosed(report)) return false;
    const species = findReportedSpecies(content, record.speciesId);
    return needsResponse({ ...record, entries: listAcceptedUpdates(report) }, species);
  };
}

/** The queued or sent reports that need a response and are not closed. Newest first. */
export function useOpenIncidents(): LocalReport[] | undefined {
  const isResponseNeeded = useNeedsResponse();
  return useOpenReports()?.filter(isResponseNeeded);
}

export function useReportList() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const reports = useLocalQuery(['list', limit], (all) => all.list({ limit }));
  return {
    /** Newest first. Undefined while the first page is being read. */
    reports,
    /** Does nothing while a page is being read, or at the end. */
    loadMore() {
      if (reports?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}

function useRemoteReportOptions(id: string) {
  const { reports } = useEngine();
  return {
    queryKey: [REMOTE_KEY, getSenderId(useSession()), id],
    queryFn: () => reports.refreshOne(id).then(() => null),
    gcTime: 0,
  };
}

/** `useLocalReport`, polled from the server for as long as its screen is focused. */
export function useLiveReport(id: string): LocalReport | null | undefined {
  const report = useLocalReport(id);
  const isResponseNeeded = useNeedsResponse();
  const isFocused = useIsFocused();
  const hasMessage = report?.server?.entries.some(({ kind }) => kind === 'message');
  const isActive = report && (isResponseNeeded(report) || (hasMessage && !isClosed(report)));
  useQuery({
    ...useRemoteReportOptions(id),
    enabled: isFocused && (report === null || Boolean(report?.server)),
    refetchInterval: isActive ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS,
  });
  return report;
}

/** Whether the last fetch of `useLiveReport(id)` failed. */
export function useLastCheckFailed(id: string): boolean {
  const query = useQuery({ ...useRemoteReportOptions(id), enabled: false });
  return query.errorUpdatedAt > query.dataUpdatedAt;
}

/** Fetches the report once, on mount. Offline, the stored copy stays. */
export function useRefreshReport(id: string): void {
  useQuery(useRemoteReportOptions(id));
}

function useRemoteListOptions() {
  const { reports } = useEngine();
  return {
    queryKey: [REMOTE_KEY, getSenderId(useSession())],
    queryFn: () => reports.refresh('recent'),
  };
}

/** Opening the tab fetches the newest reports, and `refreshAll` fetches them all. */
export function useListRefresh() {
  const { reports } = useEngine();
  const client = useQueryClient();
  const { forError } = useErrorWords();
  const options = useRemoteListOptions();
  const { data, error, isLoading } = useQuery({
    ...options,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.error ? LIST_RETRY_INTERVAL_MS : false),
  });

  async function refreshAll() {
    try {
      client.setQueryData(options.queryKey, await reports.refresh('all'));
    } catch (failure) {
      showToast(forError(failure) ?? '', 'danger');
    }
  }

  return { error, isLoading, unreadableCount: data?.unreadableCount ?? 0, refreshAll };
}

/** For the tab's badge. It uses the network only while a report is open. */
export function useUnseenCount(): number {
  const { notifications } = useDevice();
  const client = useQueryClient();
  const isResponseNeeded = useNeedsResponse();
  const sentReports = useOpenReports()?.filter(({ server }) => server) ?? [];
  const incident = sentReports.find(isResponseNeeded);
  const incidentAgeMs = (incident?.serverCheckedAt ?? 0) - Date.parse(incident?.createdAt ?? '');

  useQuery({
    ...useRemoteListOptions(),
    enabled: sentReports.length > 0,
    staleTime: MINUTE_MS,
    refetchInterval: incident ? MINUTE_MS : false,
  });
  // One report costs far less data than the list, so today's incident is polled more often.
  useQuery({
    ...useRemoteReportOptions(incident?.id ?? ''),
    enabled: incident !== undefined && incidentAgeMs < DAY_MS,
    staleTime: SLOW_POLL_INTERVAL_MS,
    refetchInterval: SLOW_POLL_INTERVAL_MS,
  });
  useEffect(
    () => notifications.onArrival(() => void client.invalidateQueries({ queryKey: [REMOTE_KEY] })),
    [notifications, client],
  );
  return useLocalQuery(['unseen-count'], (reports) => reports.countUnseen()) ?? 0;
}

function useReportsMutation<Result, Input = void>(
  mutate: (reports: Reports, input: Input) => Promise<Result>,
) {
  const { reports } = useEngine();
  return useMutation({ mutationFn: (input: Input) => mutate(reports, input) });
}

export function useSaveUpdateDraft(id: string) {
  return useReportsMutation((reports, draft: UpdateDraft | null) =>
    reports.saveUpdateDraft(id, draft),
  );
}

export function useSendUpdate(id: string) {
  return useReportsMutation((reports, draft: UpdateDraft) => reports.sendUpdate(id, draft));
}

export function useDiscardUpdate(id: string) {
  return useReportsMutation((reports, updateId: string) => reports.discardUpdate(id, updateId));
}

export function useDiscardEdits(id: string) {
  return useReportsMutation((reports) => reports.discardEdits(id));
}

export function useDeleteReport(id: string) {
  return useReportsMutation((reports) => reports.remove(id));
}

export function useAdoptReports() {
  return useReportsMutation((reports, ids: string[]) => reports.adopt(ids));
}

export function useDeclineReports() {
  return useReportsMutation((reports, ids: string[]) => reports.decline(ids));
}

/** Clears the unseen flags of `report` while its screen is in view. */
export function useMarkSeen({ id, unseenChange, unseenNotice }: LocalReport): void {
  const { mutate } = useReportsMutation((reports, reportId: string) => reports.markSeen(reportId));
  const [isFocused, isActive] = [useIsFocused(), useAppActive()];
  const isSeeingChange = isFocused && isActive && (unseenChange || unseenNotice);
  useEffect(() => {
    if (isSeeingChange) mutate(id);
  }, [mutate, id, isSeeingChange]);
}
