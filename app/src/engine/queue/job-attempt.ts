import { SECOND_MS } from '@tidecall/core/time';
import type { RetryReason } from '../../models/report/job';
import { ApiError, type ApiErrorCode } from '../../services/api/api-error';
import type { Clock } from '../../services/clock/clock';
import type { Database } from '../../services/database/database';
import { isStorageFull } from '../../services/files/storage-full';
import type { ReportStore } from '../reports/report-store';
import { readReport, setMayHaveArrived } from '../reports/report-table';
import { HANDLERS } from './handlers';
import type { SendContext } from './handlers/handler';
import {
  recordFailure,
  resetLinkBackoffs,
  selectExistingJobIds,
  type StoredJob,
} from './job-table';
import { getStallTimeoutMs } from './scheduling';

/** The delay before a retry whose backoff could not be written to the database. */
export const UNSTORED_RETRY_DELAY_MS = 30 * SECOND_MS;
/** A job can need a second request, after a merge or a clock correction, but never many. */
const MAX_SENDS_PER_ATTEMPT = 3;

const RETRY_REASONS: Partial<Record<ApiErrorCode, RetryReason>> = {
  no_link: 'no_link',
  no_response: 'no_response',
  wrong_date: 'wrong_date',
  rate_limited: 'busy',
};

export interface AttemptDependencies extends Pick<SendContext, 'api' | 'serverClock' | 'uploader'> {
  clock: Clock;
  database: Database;
  store: ReportStore;
}

export interface JobAttempt {
  job: StoredJob;
  progress: number;
  isStalled: boolean;
  /** Set if the job is expedited meanwhile. A failure of this attempt is then retried at once. */
  isExpedited: boolean;
  /** Resolves, with the reason if it failed, once the outcome is stored. Never rejects. */
  settled: Promise<RetryReason | null>;
  /** Ends the attempt without counting a failure. */
  cancel(): void;
}

/** Logs `error` unless it is an expected failure of the link, the server or a full disk. */
export function classifyError(error: unknown, operation: string): RetryReason {
  if (error instanceof ApiError) return RETRY_REASONS[error.code] ?? 'server';
  if (isStorageFull(error)) return 'storage';
  console.error(`Unexpected exception in ${operation}`, error);
  return 'fault';
}

export function startAttempt(
  job: StoredJob,
  dependencies: AttemptDependencies,
  onChange: (attempt: JobAttempt) => void,
): JobAttempt {
  const { clock, database, store } = dependencies;
  const { kind, ownerId, reportId, subject } = job;
  const operation = `job ${kind} of report ${reportId}`;
  const controller = new AbortController();
  const { signal } = controller;
  let cancelStallTimer = startStallTimer();
  /** No earlier request with this job's record can have arrived. */
  let isFirstUnconfirmedRequest = false;

  function startStallTimer() {
    return clock.after(getStallTimeoutMs(job), () => {
      attempt.isStalled = true;
      onChange(attempt);
    });
  }

  function onProgress(progress: number) {
    cancelStallTimer();
    cancelStallTimer = startStallTimer();
    attempt.progress = progress;
    attempt.isStalled = false;
    onChange(attempt);
  }

  async function sendJob(): Promise<null> {
    if (kind === 'record') {
      // Written first, since the app may be killed in flight. A full disk must not stop the alert.
      isFirstUnconfirmedRequest = await setMayHaveArrived(database, reportId, true).catch(
        () => false,
      );
    }
    for (let sendCount = 0; sendCount < MAX_SENDS_PER_ATTEMPT; sendCount += 1) {
      const report = await readReport(database, reportId);
      if (!report) return null;
      const applyResults = store.beginRequest();
      const context = { ...dependencies, signal, onProgress };
      const result = await HANDLERS[kind].send(report, subject, context);
      await applyResults(new Map([[reportId, result]]), ownerId);
      // The link has carried a whole photo, so what failed on it earlier can go too.
      if (result.action === 'store_photo') await resetLinkBackoffs(database);
      if ((await selectExistingJobIds(database, [job.id])).length === 0) return null;
    }
    throw new ApiError('server_error', { mayHaveArrived: true });
  }

  async function storeFailure(error: unknown): Promise<RetryReason | null> {
    if (signal.aborted) return null;
    const reason = classifyError(error, operation);
    const apiError = error instanceof ApiError ? error : null;
    if (isFirstUnconfirmedRequest && apiError?.mayHaveArrived === false) {
      await setMayHaveArrived(database, reportId, false);
    }
    const { isExpedited, progress } = attempt;
    const retryAfterMs = apiError?.retryAfterMs ?? 0;
    const now = clock.now();
    await recordFailure(database, job, { reason, retryAfterMs, progress, isExpedited, now });
    store.notifyListeners([reportId]);
    return reason;
  }

  /** Keeps the attempt open, so that the dispatcher does not restart the job at once. */
  function backOffInMemory(error: unknown): Promise<RetryReason> {
    const reason = classifyError(error, operation);
    return new Promise((resolve) => {
      if (signal.aborted) return resolve(reason);
      const cancelTimer = clock.after(UNSTORED_RETRY_DELAY_MS, () => resolve(reason));
      signal.addEventListener('abort', () => {
        cancelTimer();
        resolve(reason);
      });
    });
  }

  const attempt: JobAttempt = {
    job,
    progress: 0,
    isStalled: false,
    isExpedited: false,
    settled: sendJob()
      .catch(storeFailure)
      .catch(backOffInMemory)
      .finally(() => cancelStallTimer()),
    cancel: () => controller.abort(),
  };
  return attempt;
}
