import type { Report, ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections, listUpdates } from '@tidecall/core/reports/current-report';
import type { ReportQuery } from '@tidecall/core/reports/request-schemas';
import type { ReportRow, ReportStore } from './report-store';

const copyReport = (report: Report): Report => JSON.parse(JSON.stringify(report));

/** The fake's reads. */
export function createReportViews(
  store: ReportStore,
  getName: (userId: string | null) => string | null,
) {
  function serialiseForReporter(row: ReportRow): Report {
    const report = copyReport(row.report);
    const { outcome, speciesId } = store.getLead(row).findings;
    return {
      ...report,
      entries: report.entries.filter(({ kind }) => kind === 'update' || kind === 'message'),
      ...(report.state === 'closed' && { outcome, confirmedSpeciesId: speciesId }),
    };
  }

  function serialiseForReviewer(row: ReportRow): ReviewerReport {
    const report = copyReport(row.report);
    for (const change of report.history) change.byName = getName(change.byUserId);
    for (const entry of report.entries) entry.byName = getName(row.authorIdByEntryId[entry.id]);
    return {
      ...report,
      findings: { ...store.getLead(row).findings },
      leadId: row.leadId,
      linkedCount: store.listMembers(row).length - 1,
      needsResponse: store.isResponseNeeded(row),
      lastKnownState: row.lastKnownState,
    };
  }

  /** The report after its corrections, with the species and group of the findings if it has them. */
  function getEffectiveReport(row: ReportRow) {
    const report = applyCorrections(row.report);
    const { speciesId, outcome } = store.getLead(row).findings;
    return {
      ...report,
      speciesId: speciesId ?? report.speciesId,
      group: store.readKnownSpecies(speciesId)?.group ?? report.group,
      needsResponse: store.isResponseNeeded(row),
      outcome,
    };
  }

  /** Newest first. */
  function filterRows(filter: Partial<ReportQuery>, { followsFindings = true } = {}): ReportRow[] {
    const { updatesSince } = filter;
    return store
      .listRows()
      .reverse()
      .filter((row) => {
        const report = {
          ...getEffectiveReport(row),
          ...(!followsFindings && applyCorrections(row.report)),
        };
        return (
          ['state', 'status', 'group'].every(
            (name) => filter[name]?.includes(report[name]) ?? true,
          ) &&
          ['refCode', 'speciesId', 'needsResponse'].every(
            (name) => filter[name] === undefined || filter[name] === report[name],
          ) &&
          (!updatesSince || listUpdates(report).some(({ at }) => at >= updatesSince)) &&
          report.observedAt >= (filter.from ?? report.observedAt) &&
          report.observedAt <= (filter.to ?? report.observedAt)
        );
      });
  }

  return { serialiseForReporter, serialiseForReviewer, getEffectiveReport, filterRows };
}

export type ReportViews = ReturnType<typeof createReportViews>;
