import { isIncident } from '@tidecall/core/reports/vocabulary';
import { planJobs } from '../../models/report/job';
import {
  fileNamesOf,
  statusOf,
  type LocalReport,
  type StoredReport,
} from '../../models/report/stored-report';
import type { Sql, SqlValue } from '../../services/database/database';
import { syncJobs } from '../queue/job-table';

/** What keeps a report on the reporter's mind, the most pressing first. */
export type Backlog = 'deletion' | 'record' | 'refused' | 'photos' | 'notice';

/** Takes the viewer's id, or null when signed out. */
export const VISIBLE = 'NOT deleted AND (owner_id IS NULL OR owner_id = ?)';

function backlogOf(report: StoredReport, photosLeft: number): Backlog | null {
  if (report.deleted) return 'deletion';
  if (report.outgoing) return 'record';
  if (report.refusal) return 'refused';
  if (photosLeft > 0) return 'photos';
  return report.unseenNotice ? 'notice' : null;
}

export async function readReport(sql: Sql, id: string): Promise<StoredReport | undefined> {
  const [row] = await sql.all<{ json: string }>('SELECT json FROM reports WHERE id = ?', [id]);
  return row && JSON.parse(row.json);
}

export async function writeReport(
  sql: Sql,
  before: StoredReport | undefined,
  report: StoredReport,
) {
  const photosLeft = planJobs(report).filter(({ kind }) => kind === 'full').length;
  await sql.run(
    `INSERT INTO reports VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11)
     ON CONFLICT DO UPDATE SET owner_id = ?2, deleted = ?4, incident = ?5, backlog = ?6,
       photos_left = ?7, received_at = ?8, unseen_change = ?9, file_names = ?10, json = ?11`,
    [
      report.id,
      report.ownerId,
      report.createdAt,
      Number(report.deleted),
      Number(isIncident(statusOf(report))),
      backlogOf(report, photosLeft),
      photosLeft,
      report.server?.receivedAt ?? null,
      Number(report.unseenChange),
      JSON.stringify(fileNamesOf(report)),
      JSON.stringify(report),
    ],
  );
  await syncJobs(sql, before, report);
}

/** `clauses` is everything after WHERE. */
export async function selectReports(sql: Sql, clauses: string, values: SqlValue[]) {
  const rows = await sql.all<{ json: string; retries: string }>(
    `SELECT json, (
       SELECT json_group_array(
         json_object('kind', kind, 'subject', subject, 'trouble', trouble, 'dueAt', due_at))
       FROM jobs WHERE report_id = reports.id AND failures > 0) AS retries
     FROM reports WHERE ${clauses}`,
    values,
  );
  return rows.map((row): LocalReport => ({
    ...JSON.parse(row.json),
    retries: JSON.parse(row.retries),
  }));
}

export async function selectIds(sql: Sql, condition: string, values: SqlValue[]) {
  const rows = await sql.all<{ id: string }>(`SELECT id FROM reports WHERE ${condition}`, values);
  return rows.map(({ id }) => id);
}

export async function referencedFileNames(sql: Sql): Promise<Set<string>> {
  const rows = await sql.all<{ value: string }>('SELECT value FROM reports, json_each(file_names)');
  return new Set(rows.map(({ value }) => value));
}
