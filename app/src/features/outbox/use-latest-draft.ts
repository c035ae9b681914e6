import type { LocalReport } from './local-report';
import type { Reports } from './reports';
import { useReportsReading } from './use-reports-reading';

const latestDraft = (reports: Reports) => reports.latestDraft();

/** Undefined while it is being read, and null when nothing is unfinished. */
export function useLatestDraft(): LocalReport | null | undefined {
  return useReportsReading(latestDraft);
}
