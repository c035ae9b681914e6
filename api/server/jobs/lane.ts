import { setTimeout as delay } from 'node:timers/promises';
import { Logger as WorkerLogger, runTaskList, type WorkerPool } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import type { Job } from './job';
import { freeJobsOf } from './upkeep';

const RESTART_DELAY_MS = 1000;
const SHUTDOWN_TIMEOUT_MS = 3000;

// Without these two batchers, or with `localQueue`, a lost connection is an unhandled rejection.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/**
 * Runs `jobs` until it is stopped. After a cut connection graphile-worker may hold a job that it
 * will never run or finish, so any fault of its own replaces the worker and frees all its jobs.
 */
export function startLane(context: ServerContext, pool: Pool, jobs: Job[], concurrency: number) {
  const runningJobs = new Set<Promise<void>>();
  let workerId = '';
  let stopped = false;
  let endWorker: () => void;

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
    if (meta?.fatalError || (meta?.error && !meta.job)) endWorker();
  });

  function logShutdownError(err: unknown) {
    context.logger.warn({ err }, 'A worker did not stop cleanly');
  }

  /** `gracefulShutdown` can hang after a batcher fails, so it times out once the jobs have ended. */
  function shutDownWorker(worker: WorkerPool) {
    const timeout = Promise.allSettled(runningJobs).then(() =>
      delay(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }),
    );
    return Promise.race([worker.gracefulShutdown(), timeout]);
  }

  async function runWorker() {
    const ended = new Promise<void>((resolve) => (endWorker = resolve));
    const options = { concurrency, logger, preset: PRESET, noHandleSignals: true };
    const worker = runTaskList(options, tasks, pool);
    workerId = worker.id;
    await Promise.race([worker.promise, ended])
      .then(() => shutDownWorker(worker))
      .catch(logShutdownError);
    await freeJobsOf(context.db, worker.id).catch(logShutdownError);
  }

  async function keepRunning() {
    while (!stopped) {
      await runWorker();
      if (!stopped) await delay(RESTART_DELAY_MS);
    }
  }

  const running = keepRunning();
  return {
    workerId: () => workerId,
    stop(): Promise<void> {
      stopped = true;
      endWorker();
      return running;
    },
  };
}
