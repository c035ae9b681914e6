import type { Job, Retry } from '../../models/report/job';
import { getSenderId, type SessionState } from '../../models/session-state';
import type { Sql } from '../../services/database/database';
import { countBacklog, type BacklogCounts } from '../reports/report-table';
import { countJobs, selectNextRetry } from './job-table';

export interface Transfer extends Pick<Job, 'reportId' | 'kind' | 'subject'> {
  /** The fraction that the server has confirmed, from 0 to 1. */
  progress: number;
  isStalled: boolean;
}

export interface QueueSummary extends BacklogCounts {
  /** The jobs of the signed-in user. 0 when nobody can send. */
  jobCount: number;
  /** The next retry, with its reason. */
  retry: Retry | null;
  /** The attempts in flight. */
  transfers: Transfer[];
  /** Whether the last probe got a response. Null when nothing needs probing. */
  hasSignal: boolean | null;
  storageFull: boolean;
}

export const EMPTY_SUMMARY: QueueSummary = {
  unsent: 0,
  unsentIncidents: 0,
  mayHaveArrived: 0,
  needSignIn: 0,
  updates: 0,
  incidentUpdates: 0,
  refused: 0,
  photosLeft: 0,
  deletions: 0,
  notices: 0,
  jobCount: 0,
  retry: null,
  transfers: [],
  hasSignal: null,
  storageFull: false,
};

/** The part of the summary that comes from the database. */
export async function readSummary(sql: Sql, session: SessionState): Promise<Partial<QueueSummary>> {
  const senderId = getSenderId(session);
  return {
    ...(await countBacklog(sql, session.user?.id ?? null, session.expired)),
    jobCount: await countJobs(sql, senderId),
    retry: await selectNextRetry(sql, senderId, -1),
  };
}
