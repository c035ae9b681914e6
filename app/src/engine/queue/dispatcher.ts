import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { PHOTO_KINDS } from '@tidecall/core/reports/vocabulary';
import { HOUR_MS } from '@tidecall/core/time';
import { coalesce } from '../../lib/coalesce';
import type { Job } from '../../models/report/job';
import { STORAGE_RETRY_MS, launch, type Flight, type FlightParts } from './flight';
import { dueJobs, nextRetry, survivingJobIds } from './job-table';
import type { Transfer } from './outbox-summary';
import { isUpload, mayStart } from './right-of-way';

const MOST_JOBS_PER_REPORT = 1 + MAX_PHOTOS * PHOTO_KINDS.length;
const tryKey = ({ id, failures }: Job) => `${id} ${failures}`;

/** Starts each job when it is due and has the right of way. */
export interface Dispatcher {
  /** Whose jobs to send, or null for nobody's. A change cancels whatever is in flight. */
  sendAs(ownerId: string | null): void;
  /** Looks at the jobs again. Never rejects. */
  dispatch(): Promise<void>;
  hurryFlights(): void;
  /** Resolves when nothing is in flight and nothing is due. */
  idle(): Promise<void>;
}

export function createDispatcher(
  parts: FlightParts,
  onTransfers: (transfers: Transfer[]) => void,
): Dispatcher {
  const { clock, database } = parts;
  const flights = new Set<Flight>();
  const restarts = new Set<string>();
  let senderId: string | null = null;
  let stopTimer: (() => void) | undefined;
  /** Counts the events that make a list of due jobs stale while it is being read. */
  let generation = 0;

  function publish() {
    onTransfers(
      [...flights].map(({ job: { reportId, kind, subject }, share }) => ({
        reportId,
        kind,
        subject,
        share,
      })),
    );
  }

  /**
   * A record costs little to start again, while an upload may be nearly there. Only once, or
   * impatient taps would keep a slow record from ever arriving.
   */
  function restartStale() {
    for (const { job, isHurried, isQuiet, cancel } of flights) {
      if (!isHurried || !isQuiet || isUpload(job) || restarts.has(tryKey(job))) continue;
      restarts.add(tryKey(job));
      cancel();
    }
  }

  function start(job: Job) {
    const flight = launch(job, parts, ({ isQuiet }) => (isQuiet ? void dispatch() : publish()));
    flights.add(flight);
    publish();
    void flight.landed.then(() => {
      generation += 1;
      flights.delete(flight);
      publish();
      return dispatch();
    });
  }

  /** An edit or a deletion has made these pointless, and they are using the link. */
  async function cancelObsolete() {
    const checked = [...flights];
    const surviving = await survivingJobIds(
      database,
      checked.map(({ job }) => job.id),
    );
    checked.filter(({ job }) => !surviving.includes(job.id)).forEach((flight) => flight.cancel());
  }

  async function startDue(now: number) {
    while (senderId) {
      const readAt = generation;
      // Enough to see past every job of the reports in flight, however long the queue is.
      const due = await dueJobs(database, senderId, now, flights.size * MOST_JOBS_PER_REPORT + 1);
      if (readAt !== generation) continue;
      const next = due.find((job) => mayStart(job, [...flights]));
      if (!next) return;
      start(next);
    }
  }

  function dispatchIn(delayMs: number | null) {
    stopTimer?.();
    if (!senderId || delayMs === null) return;
    // A clock put back by weeks would overflow the timer, which then fires at once.
    stopTimer = clock.after(Math.min(delayMs, HOUR_MS), () => void dispatch());
  }

  const dispatch = coalesce(async () => {
    if (!senderId) return;
    try {
      const now = clock.now();
      restartStale();
      await cancelObsolete();
      await startDue(now);
      const retry = await nextRetry(database, senderId, now);
      dispatchIn(retry && retry.dueAt - clock.now());
    } catch {
      dispatchIn(STORAGE_RETRY_MS);
    }
  });

  return {
    dispatch,
    sendAs(ownerId) {
      if (ownerId === senderId) return;
      senderId = ownerId;
      generation += 1;
      stopTimer?.();
      flights.forEach((flight) => flight.cancel());
    },
    hurryFlights: () => flights.forEach((flight) => (flight.isHurried = true)),
    async idle() {
      let settledAt;
      do {
        await Promise.all([...flights].map(({ landed }) => landed));
        settledAt = generation;
        await dispatch();
      } while (flights.size > 0 || settledAt !== generation);
    },
  };
}
