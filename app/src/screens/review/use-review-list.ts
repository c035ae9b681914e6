import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReportFilter } from '@tidecall/core/reports/request-schemas';
import { useIsFocused } from 'expo-router';
import { reviewListQuery } from '../../features/alerts/review-queries';
import { useEngine } from '../../providers/services';

/** Fetched afresh each time that the tab comes into view. */
export function useReviewList(filter: ReportFilter | null) {
  return useInfiniteQuery({ ...reviewListQuery(useEngine(), filter), enabled: useIsFocused() });
}
export type ReviewListing = ReturnType<typeof useReviewList>;
