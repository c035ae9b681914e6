import { SECOND_MS } from '@tidecall/core/time';
import type { Fix } from '../../models/position/pin';
import type { Locator } from '../../services/locator/locator';

const RETRY_MS = 5 * SECOND_MS;
// Without Google Play services, expo-location reports neither a fix nor an error.
const FIRST_FIX_TIMEOUT_MS = 60 * SECOND_MS;
const IN_STEP_MS = 400;

/**
 * Fixes may carry the satellites' time, so on a phone whose clock is wrong all of them look stale.
 * Fixes whose times advance in step with the clock are live, and are given the phone's time.
 */
function createRetimer(): (fix: Fix) => Fix {
  let last: { arrivedAt: number; lagMs: number } | undefined;
  return (fix) => {
    const arrivedAt = Date.now();
    const lagMs = arrivedAt - fix.at;
    const isLive =
      last &&
      arrivedAt - last.arrivedAt > 2 * IN_STEP_MS &&
      Math.abs(lagMs - last.lagMs) < IN_STEP_MS;
    last = { arrivedAt, lagMs };
    return isLive ? { ...fix, at: arrivedAt } : fix;
  };
}

/**
 * Watches until the returned function is called, and starts again whenever the phone gives up.
 * `onFailure` is also called if the first fix times out, and the watch then continues.
 */
export function followFixes(
  locator: Locator,
  onFix: (fix: Fix) => void,
  onFailure: () => void,
): () => void {
  const retimed = createRetimer();
  let retry: ReturnType<typeof setTimeout> | undefined;
  const firstFixTimer = setTimeout(onFailure, FIRST_FIX_TIMEOUT_MS);
  let stopWatching = watch();

  function watch() {
    return locator.watch(
      (fix) => {
        clearTimeout(firstFixTimer);
        onFix(retimed(fix));
      },
      () => {
        onFailure();
        clearTimeout(retry);
        retry = setTimeout(() => {
          stopWatching();
          stopWatching = watch();
        }, RETRY_MS);
      },
    );
  }

  return () => {
    clearTimeout(firstFixTimer);
    clearTimeout(retry);
    stopWatching();
  };
}
