import { setTimeout as delay } from 'node:timers/promises';
import { Logger as WorkerLogger, runTaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import type { Job } from './job';
import { freeJobsOf } from './upkeep';

const RESTART_DELAY_MS = 1000;

/**
 * Runs `jobs` until it is stopped. After a cut connection graphile-worker may hold a job that it
 * will never run or finish, so any fault of its own replaces the worker and frees all its jobs.
 */
export function startLane(context: ServerContext, pool: Pool, jobs: Job[], concurrency: number) {
  const note = (err: unknown) => context.logger.warn({ err }, 'A worker did not stop cleanly');
  const tasks = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(payload, context)]),
  );
  let workerId = '';
  let stopped = false;
  let endWorker: () => void;

  const logger = new WorkerLogger(() => (level, message, meta) => {
    if (['error', 'warning'].includes(level)) context.logger.warn(message);
    if (meta?.error && !meta.job) endWorker();
  });

  async function runWorker() {
    const ended = new Promise<void>((resolve) => (endWorker = resolve));
    // Unbatched, a failure to record a job's end is a rejection that nobody hears.
    const batching = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };
    const preset = { worker: { ...batching, localQueue: { size: concurrency } } };
    const worker = runTaskList({ concurrency, logger, preset, noHandleSignals: true }, tasks, pool);
    workerId = worker.id;
    await Promise.race([worker.promise, ended])
      .then(() => worker.gracefulShutdown())
      .catch(note);
    await freeJobsOf(context.db, worker.id).catch(note);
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
