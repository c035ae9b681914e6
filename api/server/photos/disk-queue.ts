import pLimit from 'p-limit';
import { ApiError } from '../http/api-error';

/** Half of libuv's thread pool, which DNS, compression and password hashing also need. */
const CONCURRENCY = 2;
const RETRY_AFTER_SECONDS = 120;

/** Runs one file-system operation. Any failure, or a timeout, becomes a 503. */
export type DiskQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

function createDiskError(cause: unknown): ApiError {
  const error = new ApiError('unavailable', { retryAfterSeconds: RETRY_AFTER_SECONDS });
  return Object.assign(error, { cause });
}

/**
 * An operation on a hung disk cannot be cancelled, and keeps its thread. So at most `CONCURRENCY`
 * run at once, and while all of those are past `timeoutMs`, new ones fail without waiting.
 */
export function createDiskQueue(timeoutMs: number): DiskQueue {
  const limit = pLimit(CONCURRENCY);
  const running = new Set<{ isOverdue: boolean }>();
  const createTimeoutError = () =>
    createDiskError(new Error(`PHOTO_DIR did not respond within ${timeoutMs} ms`));

  return (operation) =>
    new Promise((resolve, reject) => {
      const overdueCount = [...running].filter(({ isOverdue }) => isOverdue).length;
      if (overdueCount === CONCURRENCY) throw createTimeoutError();

      const task = { isOverdue: false };
      const timer = setTimeout(() => {
        task.isOverdue = true;
        reject(createTimeoutError());
      }, timeoutMs);
      void limit(async () => {
        if (task.isOverdue) return;
        running.add(task);
        await operation().then(resolve, (cause: unknown) => reject(createDiskError(cause)));
        running.delete(task);
        clearTimeout(timer);
      });
    });
}

export function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
