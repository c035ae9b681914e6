import { queryOptions } from '@tanstack/react-query';
import type { Engine } from '../../services/open-engine';

/** Its answer goes into the phone's store, so the query holds only how the last try went. */
export const recentReportsQuery = ({ reports }: Engine, senderId: string | null) =>
  queryOptions({
    queryKey: ['own-reports', senderId],
    queryFn: () => reports.refresh('recent').then(() => null),
  });
