import type { Job, Retry } from '../../models/report/job';
import { getSenderId, type SessionState } from '../../models/session-state';
import type { Sql } from '../../services/database/database';
import type { Backlog } from '../reports/report-table';
import { nextRetry } from './job-table';

/** What has not gone yet, among the reports in view that this person has not disowned. */
export interface BacklogCounts {
  /** Records and edits that the server has not confirmed. */
  unsent: number;
  /** How many of `unsent` are incidents. */
  unsentIncidents: number;
  /** How many of `unsent` have no owner yet, or one whose sign-in has expired. */
  needSignIn: number;
  refused: number;
  photosLeft: number;
  deletions: number;
  /** Reports with a too-late edit or a lost photo that the reporter has not seen. */
  notices: number;
  /** The soonest retry, with the reason for it. */
  retry: Retry | null;
}

export interface Transfer extends Pick<Job, 'reportId' | 'kind' | 'subject'> {
  /** From 0 to 1. */
  share: number;
}

export interface OutboxSummary extends BacklogCounts {
  /** The requests in flight. */
  transfers: Transfer[];
  /** Whether the last probe got through. Null when nothing calls for probing. */
  hasSignal: boolean | null;
  storageFull: boolean;
}

export const EMPTY_SUMMARY: OutboxSummary = {
  unsent: 0,
  unsentIncidents: 0,
  needSignIn: 0,
  refused: 0,
  photosLeft: 0,
  deletions: 0,
  notices: 0,
  retry: null,
  transfers: [],
  hasSignal: null,
  storageFull: false,
};

interface Group {
  backlog: Backlog;
  reports: number;
  incidents: number;
  ownerless: number;
  photos: number;
}

export async function countBacklog(sql: Sql, session: SessionState): Promise<BacklogCounts> {
  const groups = await sql.all<Group>(
    `SELECT backlog, count(*) AS reports, sum(incident) AS incidents,
       sum(owner_id IS NULL) AS ownerless, sum(photos_left) AS photos
     FROM reports WHERE backlog IS NOT NULL AND (owner_id = ?1 OR owner_id IS NULL AND NOT EXISTS (
       SELECT 1 FROM json_each(reports.json, '$.declinedBy') WHERE value = ?1))
     GROUP BY backlog`,
    [session.user?.id ?? null],
  );
  const count = (backlog: Backlog, column: Exclude<keyof Group, 'backlog'> = 'reports') =>
    groups.find((group) => group.backlog === backlog)?.[column] ?? 0;
  return {
    unsent: count('record'),
    unsentIncidents: count('record', 'incidents'),
    needSignIn: count('record', session.expired ? 'reports' : 'ownerless'),
    refused: count('refused'),
    photosLeft: groups.reduce((sum, { photos }) => sum + photos, 0),
    deletions: count('deletion'),
    notices: count('notice'),
    retry: await nextRetry(sql, getSenderId(session), -1),
  };
}
