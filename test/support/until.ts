import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 15;

/** Asks again and again, and gives the first truthy answer. */
export async function until<Value>(
  what: string,
  ask: () => Value | Promise<Value>,
  timeoutMs = 45_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await ask();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Gave up waiting until ${what}`);
    await sleep(POLL_MS);
  }
}
