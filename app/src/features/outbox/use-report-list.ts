import { useCallback, useState } from 'react';
import type { LocalReport } from './local-report';
import type { Reports } from './reports';
import { useReportsReading } from './use-reports-reading';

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
