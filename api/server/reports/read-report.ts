import type { Report, ReportPhoto, StateChange } from '@tidecall/core/reports/answer-schemas';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Caller } from '../middleware/authenticate';

const photos = sql<ReportPhoto[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'reportId', report_id, 'storageKey', storage_key, 'stored', stored,
    'takenAt', taken_at, 'lat', lat, 'lng', lng, 'locationEstimated', location_estimated,
    'width', width, 'height', height
  ) order by position), '[]')
  from report_photos where report_id = reports.id
)`.as('photos');

const history = sql<StateChange[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'reportId', report_id, 'from', "from", 'to', "to", 'byUserId', by_user_id,
    'byName', (select display_name from users where users.id = by_user_id),
    'note', note, 'at', at
  ) order by seq), '[]')
  from state_changes where report_id = reports.id
)`.as('history');

/** Reports with their photos and history, read in one statement so that the three agree. */
export function selectReports(db: Database) {
  return db.selectFrom('reports').selectAll('reports').select([photos, history]);
}
export type StoredReport = InferResult<ReturnType<typeof selectReports>>[number];

const iso = (instant: Date | string) => new Date(instant).toISOString();

/** The wire form, as a reader in this role may see it. */
export function toReport(stored: StoredReport, { role }: Pick<Caller, 'role'>): Report {
  const { seq, observedAtAsSent, ...report } = stored;
  return {
    ...report,
    observedAt: iso(report.observedAt),
    receivedAt: iso(report.receivedAt),
    createdAt: iso(report.receivedAt),
    updatedAt: iso(report.updatedAt),
    photos: report.photos.map((photo) => ({ ...photo, takenAt: iso(photo.takenAt) })),
    history: report.history.map((change) => ({
      ...change,
      byName: role === 'reviewer' ? change.byName : null,
      at: iso(change.at),
    })),
  };
}

export function findReport(db: Database, id: string): Promise<StoredReport | undefined> {
  return selectReports(db).where('id', '=', id).executeTakeFirst();
}

/** For its owner and for reviewers. To anyone else it does not exist. */
export async function readReport(db: Database, caller: Caller, id: string): Promise<Report> {
  const report = await findReport(db, id);
  if (!report || (caller.role !== 'reviewer' && report.userId !== caller.userId)) {
    throw new ApiError('not_found');
  }
  return toReport(report, caller);
}

/** What an id is to a user who wants to write to it. Someone else's report is refused. */
export async function findOwnReport(
  db: Database,
  userId: string,
  id: string,
): Promise<StoredReport | 'deleted' | undefined> {
  const report = await findReport(db, id);
  if (report?.userId === userId) return report;
  if (report?.userId) throw new ApiError('not_found');
  // An anonymised record keeps no trace of whose it was, so it counts as deleted for everyone.
  if (report) return 'deleted';

  const tombstone = await db
    .selectFrom('deletedReports')
    .select('reportId')
    .where('reportId', '=', id)
    .where((eb) => eb('userId', 'is', null).or('userId', '=', userId))
    .executeTakeFirst();
  return tombstone && 'deleted';
}
