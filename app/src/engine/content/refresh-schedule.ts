import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import type { EngineDevice } from '../../services/device-services';

// The first screen, and any report that was waiting for signal, go first.
const INITIAL_DELAY_MS = SECOND_MS;
const RETRY_DELAY_MS = 5 * MINUTE_MS;
const REFRESH_INTERVAL_MS = HOUR_MS;

/** Refreshes soon, whenever signal returns, and at intervals. The returned function stops it. */
export function scheduleRefreshes(
  refresh: () => Promise<void>,
  { clock, network }: Pick<EngineDevice, 'clock' | 'network'>,
): () => void {
  let planned: { cancel: () => void } | undefined;

  function scheduleRefresh(delayMs: number): void {
    planned?.cancel();
    // A request that ends late must not put off the refresh that new signal has since asked for.
    const scheduleNext = (nextMs: number) => () => planned === plan && scheduleRefresh(nextMs);
    const run = (): void =>
      void refresh().then(scheduleNext(REFRESH_INTERVAL_MS), scheduleNext(RETRY_DELAY_MS));
    const plan = { cancel: clock.after(delayMs, run) };
    planned = plan;
  }

  scheduleRefresh(INITIAL_DELAY_MS);
  const stopListening = network.onReconnect(() => scheduleRefresh(INITIAL_DELAY_MS));
  return () => {
    planned?.cancel();
    planned = undefined;
    stopListening();
  };
}
