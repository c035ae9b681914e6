import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
  useQuery,
  useInfiniteQuery,
} from '@tanstack/react-query';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { ReportFilter } from '@tidecall/core/reports/request-schemas';
import { STATUSES, isIncident } from '@tidecall/core/reports/vocabulary';
import { SECOND_MS } from '@tidecall/core/time';
import { useIsFocused } from 'expo-router';
import type { Engine } from '../engine/create-engine';
import { useEngine } from '../providers/services';
import { failedWith } from '../services/api/api-error';
import { useSession } from './session';

/** Incidents that nobody has acknowledged. */
export const UNANSWERED = {
  state: ['queued', 'submitted'],
  status: STATUSES.filter(isIncident),
} satisfies ReportFilter;

export const ALL_REVIEW_DATA = { queryKey: ['review'] };
export const REVIEW_LISTS = { queryKey: ['review', 'list'] };

// Push may be off, or have no credentials, so the open app also asks.
const POLL_MS = 5 * SECOND_MS;
// The tab's count stops at "9+".
const MOST_COUNTED = 10;

/** A refusal may mean that the role was revoked, which only the profile can tell. */
export function checkingRole<Answer>({ session }: Engine, request: Promise<Answer>) {
  return request.catch(async (error: unknown) => {
    if (failedWith(error, 'not_allowed', 'not_found'))
      await session.refreshProfile().catch(() => undefined);
    throw error;
  });
}

export const unansweredQuery = (engine: Engine) =>
  queryOptions({
    queryKey: ['review', 'unanswered'],
    queryFn: ({ signal }) =>
      checkingRole(engine, engine.api.listReports({ ...UNANSWERED, limit: MOST_COUNTED }, signal)),
    refetchInterval: POLL_MS,
  });

export const reviewListQuery = (engine: Engine, filter: ReportFilter | null) =>
  infiniteQueryOptions({
    queryKey: [...REVIEW_LISTS.queryKey, filter],
    queryFn: filter
      ? ({ pageParam: cursor, signal }) =>
          checkingRole(engine, engine.api.listReports({ ...filter, cursor }, signal))
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

export const reviewedReportQuery = (engine: Engine, id: string) =>
  queryOptions({
    queryKey: ['review', 'report', id],
    queryFn: ({ signal }) => checkingRole(engine, engine.api.getReport(id, signal)),
    refetchInterval: POLL_MS,
  });

const NONE: Report[] = [];

export function useCanReview(): boolean {
  const { user, expired } = useSession();
  return user?.role === 'reviewer' && !expired;
}

/** The newest incidents that nobody has acknowledged. There are none for a reporter. */
export function useUnanswered(): Report[] {
  const enabled = useCanReview();
  const { data } = useQuery({ ...unansweredQuery(useEngine()), enabled });
  return enabled && data ? data.items : NONE;
}

/** Fetched afresh each time that the tab comes into view. */
export function useReviewList(filter: ReportFilter | null) {
  return useInfiniteQuery({ ...reviewListQuery(useEngine(), filter), enabled: useIsFocused() });
}
export type ReviewListing = ReturnType<typeof useReviewList>;
