import { getResponseReason, type ResponseReason } from '@tidecall/core/reports/urgency';
import { getCurrentRecord } from '../../models/report/current-record';
import type { StoredReport } from '../../models/report/stored-report';
import { listAcceptedUpdates } from '../../models/report/updates';
import { useReportedSpecies } from '../../queries/content';

/** Why `report`, with its queued edits and updates, needs a response. Undefined if it needs none. */
export function useResponseReason(report: StoredReport): ResponseReason | undefined {
  const record = getCurrentRecord(report) ?? report.form;
  const species = useReportedSpecies(record.speciesId);
  return getResponseReason({ ...record, entries: listAcceptedUpdates(report) }, species);
}
