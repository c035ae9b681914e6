import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Does `work` now and again after each pause. The function it returns stops that. */
export function repeat(
  pauseMs: number,
  logger: Logger,
  work: () => Promise<void>,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function loop() {
    while (!signal.aborted) {
      await work().catch((err: unknown) => logger.warn({ err }, 'A routine check failed'));
      await delay(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const running = loop();
  return () => {
    stopping.abort();
    return running;
  };
}
