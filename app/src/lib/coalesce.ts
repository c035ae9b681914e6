import { Mutex } from 'async-mutex';

/** Runs `task` one at a time. All the calls made during one run share the next. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= mutex.runExclusive(() => {
      next = undefined;
      return task();
    }));
}
