import type {
  NearbyReports,
  ReportPage,
  ReviewerReportPage,
} from '@tidecall/core/reports/answer-schemas';
import {
  listCompatibleGroups,
  listSearchCentres,
  rankNearbyReports,
  selectNearbyIds,
} from '@tidecall/core/reports/nearby';
import type { ReportQuery } from '@tidecall/core/reports/request-schemas';
import { getUrgencyRank } from '@tidecall/core/reports/urgency';
import type { Database } from '../db/database';
import { createValidationError } from '../http/api-error';
import { requireReviewer, type Caller } from '../middleware/authenticate';
import { readStoredReport } from './read-report';
import { serialiseForReporter, serialiseForReviewer } from './serialise-report';
import {
  findReports,
  findReportsById,
  listLinkedIds,
  listPositionsAround,
  type SortKey,
} from './sql/report-search';
import type { StoredReport } from './sql/reports';

function formatCursor(report: StoredReport): string {
  return `${report.receivedAt.getTime()}-${report.seq}-${getUrgencyRank(report)}`;
}

function parseCursor(cursor: string): SortKey {
  const [, time, seq, rank = 0] = /^(\d{1,13})-(\d{1,18})(?:-(\d))?$/.exec(cursor) ?? [];
  if (!seq) throw createValidationError({ cursor: 'invalid' }, { cursor });
  return { receivedAt: new Date(Number(time)), seq, rank: Number(rank) };
}

export async function listReports(
  db: Database,
  caller: Caller,
  { mine, cursor, limit, ...query }: ReportQuery,
): Promise<ReportPage | ReviewerReportPage> {
  if (!mine) requireReviewer(caller);
  const reports = await findReports(db, {
    ...query,
    ownerId: mine ? caller.userId : undefined,
    after: cursor ? parseCursor(cursor) : undefined,
    limit: limit + 1,
  });
  const page = reports.slice(0, limit);
  const lastReport = reports.length > limit ? page.at(-1) : undefined;
  return {
    items: mine ? page.map(serialiseForReporter) : page.map(serialiseForReviewer),
    nextCursor: lastReport ? formatCursor(lastReport) : null,
  };
}

/** The reports linked to `id`, then the closest of those that could be of the same animal. */
export async function listNearbyReports(db: Database, id: string): Promise<NearbyReports> {
  const report = await readStoredReport(db, id);
  const groups = listCompatibleGroups(report.effectiveGroup);
  const centres = listSearchCentres(serialiseForReviewer(report));
  const [linkedIds, ...positions] = await Promise.all([
    listLinkedIds(db, report.leadId ?? id),
    ...centres.map((centre) => listPositionsAround(db, centre, groups)),
  ]);
  const rankedIds = rankNearbyReports(centres, positions.flat());
  const reports = await findReportsById(db, selectNearbyIds(id, linkedIds, rankedIds));
  return { items: reports.map(serialiseForReviewer) };
}
