import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import type { FindingsPatch, ReviewerEntryRequest } from '@tidecall/core/reports/entry-schemas';
import { MAX_PAGE_SIZE } from '@tidecall/core/reports/limits';
import type { ReportFilter } from '@tidecall/core/reports/request-schemas';
import { HOUR_MS, SECOND_MS, hongKongClock } from '@tidecall/core/time';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { Engine } from '../engine/create-engine';
import {
  addEntry,
  changeLinks,
  closeSightings,
  moveReport,
  updateFindings,
  type MoveRequest,
  type SightingsDecision,
} from '../engine/review/review-requests';
import type { LinkChange } from '../models/review/animal-case';
import {
  PRESET_QUERIES,
  convertDaysToInstants,
  type ListQuery,
} from '../models/review/review-filter';
import { summariseBySpecies } from '../models/review/species-summary';
import { useDevice, useEngine } from '../providers/services';
import { failedWith } from '../services/api/api-error';
import type { ReceivedPage } from '../services/api/parse-responses';
import { useSession } from './session';

const reviewKeys = {
  all: ['review'],
  list: (query: ListQuery | null) => ['review', 'list', query],
  recentlyUpdated: ['review', 'recently-updated'],
  report: (id: string) => ['review', 'report', id],
  nearby: (id: string) => ['review', 'nearby', id],
  summary: (year: number) => ['review', 'summary', year],
};

// Push may be off, or have no credentials, so the open app also polls.
const POLL_INTERVAL_MS = 5 * SECOND_MS;
// Live animals sort first, so this bound on polling costs none of them its banner.
const MAX_UNANSWERED_PAGES = 10;
const MAX_UPDATE_AGE_MS = HOUR_MS;
const NO_REPORTS: ReviewerReport[] = [];

export function useCanReview(): boolean {
  const { user, expired } = useSession();
  return user?.role === 'reviewer' && !expired;
}

/** A 403 or 404 may mean that the role was revoked, which only the profile can tell. */
function refreshRoleOnRefusal<Result>({ session }: Engine, request: Promise<Result>) {
  return request.catch(async (error: unknown) => {
    if (failedWith(error, 'not_allowed', 'not_found'))
      await session.refreshProfile().catch(() => undefined);
    throw error;
  });
}

const mergePages = ({ pages }: InfiniteData<ReceivedPage<ReviewerReport>>) => ({
  items: pages.flatMap(({ items }) => items),
  unreadable: pages.flatMap(({ unreadable }) => unreadable),
  pageCount: pages.length,
});

function usePolledList(query: ListQuery | null, enabled: boolean) {
  const engine = useEngine();
  return useInfiniteQuery({
    queryKey: reviewKeys.list(query),
    queryFn: query
      ? ({ pageParam: cursor, signal }) =>
          refreshRoleOnRefusal(engine, engine.api.listReviewerReports({ ...query, cursor }, signal))
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
    // A poll refetches every loaded page, so the interval grows to keep the request rate constant.
    refetchInterval: ({ state }) => POLL_INTERVAL_MS * (state.data?.pages.length ?? 1),
    enabled,
  });
}

/** Polls while its screen is focused. A null `query` fetches nothing. */
export function useReviewList(query: ListQuery | null) {
  return usePolledList(query, useIsFocused());
}
export type ReviewListing = ReturnType<typeof useReviewList>;

/** Every report under "To answer", most urgent first. Empty for a reporter. */
export function useUnanswered(): ReviewerReport[] {
  const enabled = useCanReview();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = usePolledList(
    PRESET_QUERIES.unanswered,
    enabled,
  );
  const pageCount = data?.pageCount ?? 0;
  const canLoadMore = enabled && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (canLoadMore && pageCount < MAX_UNANSWERED_PAGES)
      void fetchNextPage({ cancelRefetch: false });
  }, [canLoadMore, pageCount, fetchNextPage]);
  return enabled && data ? data.items : NO_REPORTS;
}

/** Acknowledged reports that need a response and have a recent update, most urgent first. */
export function useRecentlyUpdated(): ReviewerReport[] {
  const { api, serverClock } = useEngine();
  const { data } = useQuery({
    queryKey: reviewKeys.recentlyUpdated,
    queryFn({ signal }) {
      const query: ListQuery = {
        state: ['acknowledged', 'responded', 'closed'],
        needsResponse: true,
        updatesSince: new Date(serverClock.getTime() - MAX_UPDATE_AGE_MS).toISOString(),
        order: 'urgency',
        limit: MAX_PAGE_SIZE,
      };
      return api.listReviewerReports(query, signal);
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data?.items ?? NO_REPORTS;
}

export function useRefreshReviewOnPush() {
  const { notifications } = useDevice();
  const client = useQueryClient();
  useEffect(
    () =>
      notifications.onArrival(() => void client.invalidateQueries({ queryKey: reviewKeys.all })),
    [notifications, client],
  );
}

export function useReviewedReport(id: string) {
  const engine = useEngine();
  return useQuery({
    queryKey: reviewKeys.report(id),
    queryFn: ({ signal }) => refreshRoleOnRefusal(engine, engine.api.getReviewerReport(id, signal)),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
}

export function useNearbyReports(id: string) {
  const { api } = useEngine();
  return useQuery({
    queryKey: reviewKeys.nearby(id),
    queryFn: ({ signal }) => api.listNearbyReports(id, signal),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: useIsFocused(),
  });
}

export function useYearSummary(year: number) {
  const engine = useEngine();
  return useQuery({
    queryKey: reviewKeys.summary(year),
    async queryFn({ signal }) {
      const range = convertDaysToInstants({ from: `${year}-01-01`, to: `${year}-12-31` });
      const { rows } = await refreshRoleOnRefusal(engine, engine.api.getSummary(range, signal));
      return summariseBySpecies(rows);
    },
  });
}

function useReviewMutation<Variables>(
  sendRequests: (
    api: Engine['api'],
    variables: Variables,
  ) => Promise<ReviewerReport | ReviewerReport[]>,
) {
  const engine = useEngine();
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) =>
      [await refreshRoleOnRefusal(engine, sendRequests(engine.api, variables))].flat(),
    onSuccess(changedReports) {
      for (const report of changedReports)
        client.setQueryData(reviewKeys.report(report.id), report);
    },
    // After a failure too: only the response may have been lost, or another reviewer came first.
    onSettled: () => void client.invalidateQueries({ queryKey: reviewKeys.all }),
  });
}

export const useMoveReport = (id: string) =>
  useReviewMutation<MoveRequest>((api, move) => moveReport(api, id, move));

export const useAddEntry = (id: string) =>
  useReviewMutation<ReviewerEntryRequest>((api, entry) => addEntry(api, id, entry));

export const useUpdateFindings = (id: string) =>
  useReviewMutation<FindingsPatch>((api, patch) => updateFindings(api, id, patch));

export const useChangeLinks = () => useReviewMutation<LinkChange[]>(changeLinks);

export function useCloseSightings() {
  const { random } = useDevice();
  return useReviewMutation<SightingsDecision>((api, decision) =>
    closeSightings(api, random, decision),
  );
}

export function useShareExport() {
  const { api } = useEngine();
  const { sharing, clock } = useDevice();
  return useMutation({
    async mutationFn(filter: ReportFilter) {
      const baseName = `tidecall-reports-${hongKongClock(clock.now()).date}`;
      await sharing.shareFile(await api.exportSource(filter), baseName, 'csv');
    },
  });
}

export function useShareText() {
  const { sharing } = useDevice();
  return useMutation({ mutationFn: (text: string) => sharing.shareText(text) });
}

export function useSharePhoto({ id, refCode }: ReviewerReport) {
  const { api } = useEngine();
  const { sharing } = useDevice();
  return useMutation({
    async mutationFn({ photoId, photoNumber }: { photoId: string; photoNumber: number }) {
      await sharing.shareFile(
        await api.photoSource(id, photoId),
        `${refCode}-${photoNumber}`,
        'jpg',
      );
    },
  });
}
