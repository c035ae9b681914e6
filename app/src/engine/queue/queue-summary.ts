import { MAX_REPORT_AGE_MS } from '@tidecall/core/reports/limits';
import type { Job, Retry } from '../../models/report/job';
import { getSenderId } from '../../models/session-state';
import type { Sql } from '../../services/database/database';
import type { AccountState } from '../auth/account-state';
import { countBacklog, countUnsentOfOthers, type BacklogCounts } from '../reports/report-table';
import { countJobs, selectNextRetry } from './job-table';

export interface Transfer extends Pick<Job, 'reportId' | 'kind' | 'subject'> {
  /** The fraction that the server has confirmed, from 0 to 1. */
  progress: number;
  isStalled: boolean;
}

export interface QueueSummary extends BacklogCounts {
  /** Hidden records that wait for their owner to sign in, and that the server would still accept. */
  unsentOfOthers: number;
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
  edits: 0,
  unsentIncidents: 0,
  mayHaveArrived: 0,
  needSignIn: 0,
  updates: 0,
  incidentUpdates: 0,
  refused: 0,
  photosLeft: 0,
  deletions: 0,
  notices: 0,
  unsentOfOthers: 0,
  jobCount: 0,
  retry: null,
  transfers: [],
  hasSignal: null,
  storageFull: false,
};

/** The part of the summary that comes from the database. */
export async function readSummary(
  sql: Sql,
  account: AccountState,
  now: number,
): Promise<Partial<QueueSummary>> {
  const session = account.session.getState();
  const senderId = getSenderId(session);
  const excludedOwnerIds = account.get().deletedUserIds.concat(session.user?.id ?? []);
  const oldestAccepted = new Date(now - MAX_REPORT_AGE_MS).toISOString();
  return {
    ...(await countBacklog(sql, session.user?.id ?? null, session.expired)),
    unsentOfOthers: await countUnsentOfOthers(sql, excludedOwnerIds, oldestAccepted),
    jobCount: await countJobs(sql, senderId),
    retry: await selectNextRetry(sql, senderId, -1),
  };
}
