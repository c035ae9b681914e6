import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger as WorkerLogger, runTaskList, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import type { Job } from './job';
import { unlockJobsOfWorker } from './upkeep';

const RESTART_DELAY_MS = 1000;
const SHUTDOWN_TIMEOUT_MS = 3000;

// Without these two batchers, or with `localQueue`, a lost connection is an unhandled rejection.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

interface LaneOptions {
  /** Handed to each job. */
  context: ServerContext;
  /** Used by graphile-worker itself. */
  pool: Pool;
  jobs: Job[];
  concurrency: number;
}

/** Starts one graphile-worker pool. `onFault` reports a fault of its own, not of a job. */
function startLaneWorker({ context, pool, jobs, concurrency }: LaneOptions, onFault: () => void) {
  const runningJobs = new Set<Promise<void>>();
  function runJob(job: Job, payload: unknown) {
    const completion = job.run(payload, context).finally(() => runningJobs.delete(completion));
    runningJobs.add(completion);
    return completion;
  }
  const tasks = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => runJob(job, payload)]),
  );

  const logger = new WorkerLogger(() => (level, message, meta) => {
    if (['error', 'warning'].includes(level)) context.logger.warn(message);
    if (meta?.fatalError || (meta?.error && !meta.job)) onFault();
  });
  const events: WorkerEvents = new EventEmitter();
  events.on('worker:getJob:error', onFault);
  const options = { concurrency, logger, events, preset: PRESET, noHandleSignals: true };
  const worker = runTaskList(options, tasks, pool);
  worker.promise.then(onFault, onFault);

  function logShutdownError(err: unknown) {
    context.logger.warn({ err }, 'A worker did not stop cleanly');
  }

  return {
    id: worker.id,
    /** Waits for the running jobs, then unlocks any that the worker still holds. */
    async shutDown(): Promise<void> {
      const shutdown = Promise.resolve(worker.gracefulShutdown()).catch(logShutdownError);
      await Promise.allSettled(runningJobs);
      // `gracefulShutdown` can hang after a batcher fails.
      await Promise.race([shutdown, delay(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
      await unlockJobsOfWorker(context.db, worker.id).catch(logShutdownError);
    },
  };
}

/**
 * Runs `jobs` until it is stopped. After a lost connection graphile-worker may hold a job that it
 * will never run or finish, so any fault replaces the worker. The new one does not wait for the old
 * one's jobs, since a slow mail can take minutes.
 */
export function startLane(options: LaneOptions) {
  const shutdownsByWorkerId = new Map<string, Promise<unknown>>();
  let isStopped = false;
  let endWorker: () => void;

  async function runWorkers() {
    while (!isStopped) {
      const ended = new Promise<void>((resolve) => (endWorker = resolve));
      const worker = startLaneWorker(options, endWorker);
      const shutdown = ended
        .then(() => worker.shutDown())
        .then(() => shutdownsByWorkerId.delete(worker.id));
      shutdownsByWorkerId.set(worker.id, shutdown);
      await ended;
      if (!isStopped) await delay(RESTART_DELAY_MS);
    }
    await Promise.all(shutdownsByWorkerId.values());
  }

  const running = runWorkers();
  return {
    getWorkerIds: () => [...shutdownsByWorkerId.keys()],
    stop(): Promise<void> {
      isStopped = true;
      endWorker();
      return running;
    },
  };
}
