import { isIncident } from '@tidecall/core/reports/vocabulary';
import * as v from 'valibot';
import { getStatus } from '../../models/report/current-record';
import {
  hasUnsubmittedEdits,
  isClosed,
  isQueued,
  listQueuedUpdates,
  type LocalReport,
  type StoredReport,
} from '../../models/report/stored-report';
import { storedReportSchema } from '../../models/report/stored-report-schema';
import type { Sql, SqlValue } from '../../services/database/database';
import { listFileNames, planJobs } from '../queue/handlers';
import { syncJobs } from '../queue/job-table';

// Every statement on the `reports` table is in this module.

/** The most pressing thing that a report has outstanding, in that order. */
type Backlog = 'deletion' | 'record' | 'refused' | 'updates' | 'photos' | 'notice';

/** `?1` is the viewer's id, or null when signed out. */
const VISIBLE = 'NOT deleted AND (owner_id IS NULL OR owner_id = ?1)';

const FILTERS = {
  all: 'TRUE',
  /** A draft, or a report with unsubmitted edits or a draft update. */
  unfinished: 'unfinished',
  /** Queued or sent, and not closed. */
  open: 'is_open',
  queued: "backlog = 'record'",
};
export type ReportListFilter = keyof typeof FILTERS;

export interface ReportListQuery {
  filter?: ReportListFilter;
  limit?: number;
  /** The last report of the previous page. */
  after?: Pick<StoredReport, 'id' | 'createdAt'>;
}

function getBacklog(report: StoredReport, photosLeft: number): Backlog | null {
  if (report.deleted) return 'deletion';
  if (isQueued(report)) return 'record';
  if (report.refusal) return 'refused';
  if (listQueuedUpdates(report).length > 0) return 'updates';
  if (photosLeft > 0) return 'photos';
  return report.unseenNotice ? 'notice' : null;
}

function toColumns(report: StoredReport): Record<string, SqlValue> {
  const photosLeft = planJobs(report).filter(({ kind }) => kind === 'full').length;
  const isSubmitted = report.server !== null || isQueued(report);
  const isOpen = isSubmitted && !isClosed(report);
  const hasUnfinishedInput = hasUnsubmittedEdits(report) || report.updateDraft !== null;
  return {
    id: report.id,
    owner_id: report.ownerId,
    created_at: report.createdAt,
    deleted: Number(report.deleted),
    incident: Number(isOpen && isIncident(getStatus(report))),
    is_open: Number(isOpen),
    unfinished: Number(!isSubmitted || (isOpen && hasUnfinishedInput)),
    backlog: getBacklog(report, photosLeft),
    photos_left: photosLeft,
    updates_left: isSubmitted ? listQueuedUpdates(report).length : 0,
    photos_stored_at: report.photosStoredAt,
    received_at: report.server?.receivedAt ?? null,
    unseen_change: Number(report.unseenChange),
    file_names: JSON.stringify(listFileNames(report)),
    json: JSON.stringify(v.parse(storedReportSchema, report)),
    ...(!report.pending && { may_have_arrived: 0 }),
  };
}

const parseReport = (json: string) => v.parse(storedReportSchema, JSON.parse(json));

export async function readReport(sql: Sql, id: string): Promise<StoredReport | undefined> {
  const [row] = await sql.all<{ json: string }>('SELECT json FROM reports WHERE id = ?', [id]);
  return row && parseReport(row.json);
}

/** Writes `report` and its jobs. Call it in a transaction. Throws if it breaks an invariant. */
export async function writeReport(sql: Sql, report: StoredReport): Promise<void> {
  const columns = toColumns(report);
  const names = Object.keys(columns);
  await sql.run(
    `INSERT INTO reports (${names}) VALUES (${names.map(() => '?')})
     ON CONFLICT DO UPDATE SET ${names.slice(1).map((name) => `${name} = excluded.${name}`)}`,
    Object.values(columns),
  );
  await syncJobs(sql, report, planJobs(report));
}

export function deleteReportRow(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM reports WHERE id = ?', [id]);
}

/** Derives the columns and jobs of the reports whose JSON a migration has changed. */
export async function reindexReports(sql: Sql): Promise<void> {
  const rows = await sql.all<{ json: string }>('SELECT json FROM reports');
  for (const { json } of rows) await writeReport(sql, parseReport(json));
}

/** Resolves to whether the value changed. */
export async function setMayHaveArrived(sql: Sql, id: string, value: boolean): Promise<boolean> {
  const rows = await sql.all(
    `UPDATE reports SET may_have_arrived = ?2
     WHERE id = ?1 AND backlog = 'record' AND may_have_arrived != ?2 RETURNING id`,
    [id, Number(value)],
  );
  return rows.length > 0;
}

/** Screens show this time to the minute, so a row that has that minute is not written again. */
export async function setCheckedAt(sql: Sql, ids: string[], time: number): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `UPDATE reports SET checked_at = ?2 WHERE id IN (SELECT value FROM json_each(?1))
       AND checked_at / 60000 IS NOT CAST(?2 AS INTEGER) / 60000 RETURNING id`,
    [JSON.stringify(ids), time],
  );
  return rows.map(({ id }) => id);
}

interface LocalRow {
  json: string;
  retries: string;
  may_have_arrived: number;
  checked_at: number | null;
}

async function selectLocalReports(sql: Sql, clauses: string, values: SqlValue[]) {
  const rows = await sql.all<LocalRow>(
    `SELECT json, may_have_arrived, checked_at, (
       SELECT json_group_array(
         json_object('kind', kind, 'subject', subject, 'reason', retry_reason, 'dueAt', due_at))
       FROM jobs WHERE report_id = reports.id AND retry_reason IS NOT NULL) AS retries
     FROM reports WHERE ${VISIBLE} AND ${clauses}`,
    values,
  );
  return rows.map((row): LocalReport => ({
    ...parseReport(row.json),
    retries: JSON.parse(row.retries),
    mayHaveArrived: Boolean(row.may_have_arrived),
    serverCheckedAt: row.checked_at,
  }));
}

export async function selectVisibleReport(sql: Sql, viewerId: string | null, id: string) {
  return (await selectLocalReports(sql, 'id = ?2', [viewerId, id]))[0] ?? null;
}

/** Newest first. */
export function selectVisibleReports(
  sql: Sql,
  viewerId: string | null,
  { after, filter = 'all', limit = -1 }: ReportListQuery,
): Promise<LocalReport[]> {
  const pageCondition = after ? '(created_at, id) < (?3, ?4)' : 'TRUE';
  return selectLocalReports(
    sql,
    `${FILTERS[filter]} AND ${pageCondition} ORDER BY created_at DESC, id DESC LIMIT ?2`,
    [viewerId, limit, ...(after ? [after.createdAt, after.id] : [])],
  );
}

async function selectIds(sql: Sql, condition: string, values: SqlValue[]): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(`SELECT id FROM reports WHERE ${condition}`, values);
  return rows.map(({ id }) => id);
}

export function selectOwnedIds(sql: Sql, ownerId: string | null) {
  return selectIds(sql, 'owner_id IS ?', [ownerId]);
}

export function selectIdsDeclinedBy(sql: Sql, userId: string) {
  return selectIds(sql, "? IN (SELECT value FROM json_each(reports.json, '$.declinedBy'))", [
    userId,
  ]);
}

export function selectIdsReceivedAfter(sql: Sql, ownerId: string, instant: string) {
  return selectIds(sql, 'owner_id = ? AND received_at > ?', [ownerId, instant]);
}

export function selectIdsWithPhotosStoredBy(sql: Sql, ownerId: string, time: number) {
  return selectIds(sql, 'owner_id = ? AND photos_stored_at <= ?', [ownerId, time]);
}

export function selectUnseenIds(sql: Sql, viewerId: string | null) {
  return selectIds(sql, `unseen_change AND ${VISIBLE}`, [viewerId]);
}

export async function selectReferencedFileNames(sql: Sql): Promise<Set<string>> {
  const rows = await sql.all<{ value: string }>('SELECT value FROM reports, json_each(file_names)');
  return new Set(rows.map(({ value }) => value));
}

/** What has not been sent, among the viewer's reports and the ownerless ones not declined. */
export interface BacklogCounts {
  /** Records and edits that the server has not confirmed. */
  unsent: number;
  /** How many of `unsent` are edits of a report that the server has. */
  edits: number;
  /** How many of `unsent` are open incidents. */
  unsentIncidents: number;
  /** How many of `unsent` the server may have, although it has not confirmed them. */
  mayHaveArrived: number;
  /** How many of `unsent` have no owner yet, or one whose session has expired. */
  needSignIn: number;
  /** Updates and corrections that the server has not confirmed. */
  updates: number;
  /** How many of `updates` belong to open incidents. */
  incidentUpdates: number;
  refused: number;
  photosLeft: number;
  deletions: number;
  /** Reports with a lost photo or a refused update that the reporter has not seen. */
  notices: number;
}

export async function countBacklog(sql: Sql, viewerId: string | null, isExpired: boolean) {
  const [counts] = await sql.all<BacklogCounts>(
    `SELECT total(backlog = 'record') AS unsent,
       total(backlog = 'record' AND received_at IS NOT NULL) AS edits,
       total(backlog = 'record' AND incident) AS unsentIncidents,
       total(backlog = 'record' AND (?2 OR owner_id IS NULL)) AS needSignIn,
       total(backlog = 'record' AND may_have_arrived) AS mayHaveArrived,
       total(updates_left) AS updates,
       total(updates_left * incident) AS incidentUpdates,
       total(backlog = 'refused') AS refused,
       total(photos_left) AS photosLeft,
       total(backlog = 'deletion') AS deletions,
       total(backlog = 'notice') AS notices
     FROM reports WHERE backlog IS NOT NULL AND (owner_id = ?1 OR owner_id IS NULL AND NOT EXISTS (
       SELECT 1 FROM json_each(reports.json, '$.declinedBy') WHERE value = ?1))`,
    [viewerId, Number(isExpired)],
  );
  return counts;
}

/** Counts the unsent records created after `instant`, of every owner but `excludedOwnerIds`. */
export async function countUnsentOfOthers(sql: Sql, excludedOwnerIds: string[], instant: string) {
  const ids = await selectIds(
    sql,
    `backlog = 'record' AND created_at > ?2 AND owner_id IS NOT NULL
       AND owner_id NOT IN (SELECT value FROM json_each(?1))`,
    [JSON.stringify(excludedOwnerIds), instant],
  );
  return ids.length;
}
