import type { Report, ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Caller } from '../middleware/authenticate';
import { serialiseForReporter, serialiseForReviewer } from './serialise-report';
import { findReport, findTombstone, type StoredReport } from './sql/reports';

export function requireReport(reports: StoredReport[], id: string): StoredReport {
  const report = reports.find((candidate) => candidate.id === id);
  if (!report) throw new ApiError('not_found', { values: { id } });
  return report;
}

export async function readStoredReport(db: Database, id: string): Promise<StoredReport> {
  const report = await findReport(db, id);
  if (!report) throw new ApiError('not_found', { values: { id } });
  return report;
}

/**
 * The report in the view of `role`. Throws `report_deleted` if `userId` deleted it, which tells a
 * phone to erase its copy, and `not_found` if it is unknown or someone else's.
 */
export async function readReport(
  db: Database,
  { userId, role }: Pick<Caller, 'userId' | 'role'>,
  id: string,
): Promise<Report | ReviewerReport> {
  const report = await findReport(db, id);
  if (report && role === 'reviewer') return serialiseForReviewer(report);
  if (report?.userId === userId) return serialiseForReporter(report);

  const deletion = report?.userId ? undefined : (report ?? (await findTombstone(db, id, userId)));
  // 1.0.0 did not record who deleted a report, so a null `formerUserId` matches any reporter.
  const isDeletedByCaller =
    deletion?.formerUserId === userId || (deletion?.formerUserId === null && role === 'reporter');
  throw new ApiError(isDeletedByCaller ? 'report_deleted' : 'not_found', { values: { id } });
}

/** The report `id` for a write by `userId`. Throws `not_found` if it is someone else's. */
export async function findOwnReport(
  db: Database,
  userId: string,
  id: string,
): Promise<StoredReport | 'deleted' | undefined> {
  const report = await findReport(db, id);
  if (report?.userId === userId) return report;
  if (report?.userId) throw new ApiError('not_found', { values: { id } });
  // An anonymised record counts as deleted for everyone, so that no response says whose it was.
  return (report ?? (await findTombstone(db, id, userId))) && 'deleted';
}
