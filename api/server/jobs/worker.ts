import { Logger as WorkerLogger, run } from 'graphile-worker';
import type { ServerContext } from '../context';
import { JOBS } from './job-list';

const CONCURRENT_JOBS = 4;

export function startWorker(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const logger = new WorkerLogger(() => (level, message) => {
    if (['error', 'warning'].includes(level)) context.logger.warn(message);
  });
  return run({
    connectionString: context.settings.DATABASE_URL,
    concurrency: CONCURRENT_JOBS,
    maxPoolSize: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger,
    parsedCronItems: [],
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => job.run(payload, context)]),
    ),
    // Only the batched forms retry when a connection is cut. The plain ones reject unheard.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
