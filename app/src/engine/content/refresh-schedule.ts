import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import type { EngineDevice } from '../../services/device-services';

// The first screen, and any report that was waiting for signal, go first.
const HEAD_START_MS = SECOND_MS;
const AFTER_FAILURE_MS = 5 * MINUTE_MS;
const AFTER_SUCCESS_MS = HOUR_MS;

/** Refreshes soon, whenever signal returns, and now and then. The returned function stops it. */
export function scheduleRefreshes(
  refresh: () => Promise<void>,
  { clock, network }: Pick<EngineDevice, 'clock' | 'network'>,
): () => void {
  let planned: { cancel: () => void } | undefined;

  function refreshIn(delayMs: number): void {
    planned?.cancel();
    // A request that ends late must not put off the refresh that new signal has since asked for.
    const thenIn = (nextMs: number) => () => planned === plan && refreshIn(nextMs);
    const run = (): void => void refresh().then(thenIn(AFTER_SUCCESS_MS), thenIn(AFTER_FAILURE_MS));
    const plan = { cancel: clock.after(delayMs, run) };
    planned = plan;
  }

  refreshIn(HEAD_START_MS);
  const stopListening = network.onReconnect(() => refreshIn(HEAD_START_MS));
  return () => {
    planned?.cancel();
    planned = undefined;
    stopListening();
  };
}
