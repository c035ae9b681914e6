export interface Clock {
  now(): number;
  /** Milliseconds from an arbitrary origin. Setting the clock does not change it; sleep may stop it. */
  getUptime(): number;
  /** Runs `task` once after `delayMs`. The returned function cancels it. */
  after(delayMs: number, task: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getUptime: () => performance.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
