import { SECOND_MS } from '@tidecall/core/time';
import type { Job, Trouble } from '../../models/report/job';
import { ApiError, type ApiErrorCode } from '../../services/api/api-error';
import type { Clock } from '../../services/clock/clock';
import { hurryJobs, postponeJob } from './job-table';
import { patienceMs } from './right-of-way';
import { sendJob, type SenderParts } from './send-job';

export const STORAGE_RETRY_MS = 30 * SECOND_MS;
const TROUBLES: Partial<Record<ApiErrorCode, Trouble>> = {
  no_link: 'no_link',
  rate_limited: 'busy',
};

export interface FlightParts extends SenderParts {
  clock: Clock;
}

/** One try at one job. */
export interface Flight {
  job: Job;
  share: number;
  isQuiet: boolean;
  /** The link may be a new one, so this try no longer speaks for it. */
  isHurried: boolean;
  /** Resolves when the result, or the next try, has been stored. Never rejects. */
  landed: Promise<void>;
  /** Ends it without counting a failure. */
  cancel(): void;
}

export function launch(job: Job, parts: FlightParts, onChange: (flight: Flight) => void): Flight {
  const { clock, database, store } = parts;
  const controller = new AbortController();
  const { signal } = controller;
  let isOver = false;
  let stopWaiting = waitForQuiet();

  function waitForQuiet() {
    return clock.after(patienceMs(job), () => onChange(Object.assign(flight, { isQuiet: true })));
  }

  function onProgress(share: number) {
    if (isOver) return;
    stopWaiting();
    stopWaiting = waitForQuiet();
    onChange(Object.assign(flight, { share, isQuiet: false }));
  }

  async function postpone(error: unknown) {
    if (signal.aborted) return;
    if (!(error instanceof ApiError)) throw error;
    const { code, retryAfterMs } = error;
    const now = clock.now();
    await postponeJob(database, job, { trouble: TROUBLES[code] ?? 'server', retryAfterMs, now });
    if (flight.isHurried) await hurryJobs(database, { jobId: job.id });
    store.announce([job.reportId]);
  }

  /** The phone's own storage failed, so the wait can't be stored either: the job sits it out here. */
  const rest = () =>
    new Promise<void>((resolve) => {
      if (signal.aborted) return resolve();
      const stopTimer = clock.after(STORAGE_RETRY_MS, resolve);
      signal.addEventListener('abort', () => {
        stopTimer();
        resolve();
      });
    });

  const flight: Flight = {
    job,
    share: 0,
    isQuiet: false,
    isHurried: false,
    landed: sendJob(job, { ...parts, signal, onProgress })
      .catch(postpone)
      .catch(rest)
      .finally(() => {
        isOver = true;
        stopWaiting();
      }),
    cancel: () => controller.abort(),
  };
  return flight;
}
