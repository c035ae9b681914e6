import { setImmediate as nextTurn } from 'node:timers/promises';

export type ManualClock = ReturnType<typeof manualClock>;

/** A clock that moves only when told to, and lets all work finish at each instant on the way. */
export function manualClock(start = Date.UTC(2027, 0, 7, 5)) {
  const timers = new Set<{ at: number; task: () => void }>();
  const realWork = new Set<Promise<unknown>>();
  let now = start;

  async function settle() {
    do {
      await Promise.all(realWork);
      await nextTurn();
    } while (realWork.size > 0);
  }

  function after(delayMs: number, task: () => void) {
    const timer = { at: now + Math.max(0, delayMs), task };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  return {
    now: () => now,
    getUptime: () => now - start,
    after,
    sleep: (ms: number) => new Promise<void>((resolve) => after(ms, resolve)),
    /** Holds the clock still while real I/O is under way. */
    during<Result>(work: Promise<Result>) {
      const forget = () => realWork.delete(done);
      const done: Promise<unknown> = work.then(forget, forget);
      realWork.add(done);
      return work;
    },
    async advance(ms = 0) {
      const end = now + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!next) break;
        timers.delete(next);
        now = next.at;
        next.task();
      }
      now = end;
    },
  };
}
