import { useCallback } from 'react';
import type { LocalReport } from './local-report';
import type { Reports } from './reports';
import { useReportsReading } from './use-reports-reading';

/** Undefined while it is being read, and null when this person has no such report on the phone. */
export function useLocalReport(id: string): LocalReport | null | undefined {
  const reading = useReportsReading(
    useCallback(async (reports: Reports) => ({ id, report: await reports.get(id) }), [id]),
  );
  return reading?.id === id ? reading.report : undefined;
}
