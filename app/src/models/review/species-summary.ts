import type { SummaryRow } from '@tidecall/core/reports/answer-schemas';

type ReportCounts = Pick<SummaryRow, 'sightings' | 'incidents'>;

export interface SpeciesSummary extends ReportCounts, Pick<SummaryRow, 'group' | 'speciesId'> {
  /** `speciesId`, or `group` for reports with no species. */
  id: string;
  /** January first. */
  months: ReportCounts[];
}

const NO_REPORTS: ReportCounts = { sightings: 0, incidents: 0 };

export const countReports = ({ sightings, incidents }: ReportCounts) => sightings + incidents;

function sumCounts(rows: ReportCounts[]): ReportCounts {
  return rows.reduce(
    (sum, row) => ({
      sightings: sum.sightings + row.sightings,
      incidents: sum.incidents + row.incidents,
    }),
    NO_REPORTS,
  );
}

const getRowId = ({ speciesId, group }: SummaryRow) => speciesId ?? group;
const getMonthIndex = ({ month }: SummaryRow) => Number(month.slice('YYYY-'.length)) - 1;

/** Groups one year's `rows`: the most reported species first, and unidentified animals last. */
export function summariseBySpecies(rows: SummaryRow[]): SpeciesSummary[] {
  return [...new Map(rows.map((row) => [getRowId(row), row]))]
    .map(([id, { group, speciesId }]) => {
      const speciesRows = rows.filter((row) => getRowId(row) === id);
      const months = Array.from({ length: 12 }, (_, monthIndex) =>
        sumCounts(speciesRows.filter((row) => getMonthIndex(row) === monthIndex)),
      );
      return { id, group, speciesId, months, ...sumCounts(months) };
    })
    .sort(
      (first, second) =>
        Number(first.speciesId === null) - Number(second.speciesId === null) ||
        countReports(second) - countReports(first),
    );
}
