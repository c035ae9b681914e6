import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { PHOTO_KINDS } from '@tidecall/core/reports/vocabulary';
import { HOUR_MS } from '@tidecall/core/time';
import { coalesce } from '../../lib/coalesce';
import { isUpload } from '../../models/report/job';
import {
  UNSTORED_RETRY_DELAY_MS,
  classifyError,
  startAttempt,
  type AttemptDependencies,
  type JobAttempt,
} from './job-attempt';
import { selectDueJobs, selectExistingJobIds, selectNextRetry, type StoredJob } from './job-table';
import type { Transfer } from './queue-summary';
import { canStartJob } from './scheduling';

/** How many due jobs to read for each running attempt, to see past those that it blocks. */
const LOOKAHEAD_PER_ATTEMPT = 1 + MAX_PHOTOS * PHOTO_KINDS.length;

/** Starts each job when it is due and `canStartJob` allows it. */
export interface Dispatcher {
  /** Whose jobs to send, or null for nobody's. A change cancels every attempt. */
  setSender(ownerId: string | null): void;
  /** Reads the jobs again. Never rejects. */
  dispatch(): Promise<void>;
  /** Restarts the running attempts if they stall, and retries them at once if they fail. */
  expediteAttempts(): void;
  /** Resolves when nothing is running and nothing is due. */
  waitUntilIdle(): Promise<void>;
}

interface DispatcherListeners {
  onTransfersChange: (transfers: Transfer[]) => void;
  /** The server, or its proxy, has failed a record. */
  onServerFailure: () => void;
}

export function createDispatcher(
  dependencies: AttemptDependencies,
  { onServerFailure, onTransfersChange }: DispatcherListeners,
): Dispatcher {
  const { clock, database, store } = dependencies;
  const attempts = new Set<JobAttempt>();
  const restartedJobIds = new Set<number>();
  let senderId: string | null = null;
  let cancelTimer: (() => void) | undefined;
  /** Counts the events that make a list of due jobs stale while it is being read. */
  let generation = 0;

  function publishTransfers() {
    onTransfersChange(
      [...attempts].map(({ job: { reportId, kind, subject }, progress, isStalled }) => ({
        reportId,
        kind,
        subject,
        progress,
        isStalled,
      })),
    );
  }

  /** Only once for each failure, or repeated taps would keep a slow request from ever finishing. */
  function restartStalledAttempts() {
    for (const { job, isExpedited, isStalled, cancel } of attempts) {
      if (!isExpedited || !isStalled || restartedJobIds.has(job.id)) continue;
      restartedJobIds.add(job.id);
      cancel();
    }
  }

  function startJob(job: StoredJob) {
    const attempt = startAttempt(job, dependencies, ({ isStalled }) => {
      publishTransfers();
      // Other jobs can now start, and screens read that a record may have arrived.
      if (isStalled) store.notifyListeners([job.reportId]);
    });
    attempts.add(attempt);
    publishTransfers();
    void attempt.settled.then((retryReason) => {
      generation += 1;
      attempts.delete(attempt);
      if (retryReason) restartedJobIds.delete(job.id);
      if (retryReason === 'server' && !isUpload(job)) onServerFailure();
      publishTransfers();
      return dispatch();
    });
  }

  /** An edit or a deletion has removed these jobs, and their attempts are using the link. */
  async function cancelObsoleteAttempts() {
    const checkedAttempts = [...attempts];
    const jobIds = checkedAttempts.map(({ job }) => job.id);
    const existingIds = await selectExistingJobIds(database, jobIds);
    for (const { job, cancel } of checkedAttempts) if (!existingIds.includes(job.id)) cancel();
  }

  async function startDueJobs(now: number) {
    while (senderId) {
      const readGeneration = generation;
      const limit = attempts.size * LOOKAHEAD_PER_ATTEMPT + 1;
      const dueJobs = await selectDueJobs(database, senderId, now, limit);
      if (readGeneration !== generation) continue;
      const nextJob = dueJobs.find((job) => canStartJob(job, [...attempts]));
      if (!nextJob) return;
      startJob(nextJob);
    }
  }

  function scheduleDispatch(delayMs: number | null) {
    cancelTimer?.();
    if (!senderId || delayMs === null) return;
    // A clock set back by weeks would overflow the timer, which then fires at once.
    cancelTimer = clock.after(Math.min(delayMs, HOUR_MS), () => void dispatch());
  }

  const dispatch = coalesce(async () => {
    if (!senderId) return;
    try {
      const now = clock.now();
      restartStalledAttempts();
      await cancelObsoleteAttempts();
      await startDueJobs(now);
      const retry = await selectNextRetry(database, senderId, now);
      scheduleDispatch(retry && retry.dueAt - clock.now());
    } catch (error) {
      classifyError(error, 'dispatch');
      scheduleDispatch(UNSTORED_RETRY_DELAY_MS);
    }
  });

  return {
    dispatch,
    setSender(ownerId) {
      if (ownerId === senderId) return;
      senderId = ownerId;
      generation += 1;
      cancelTimer?.();
      attempts.forEach((attempt) => attempt.cancel());
    },
    expediteAttempts: () => attempts.forEach((attempt) => (attempt.isExpedited = true)),
    async waitUntilIdle() {
      let idleGeneration;
      do {
        await Promise.all([...attempts].map(({ settled }) => settled));
        idleGeneration = generation;
        await dispatch();
      } while (attempts.size > 0 || idleGeneration !== generation);
    },
  };
}
