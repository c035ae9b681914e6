import { SECOND_MS } from '@tidecall/core/time';
import { coalesce } from '../../lib/coalesce';
import type { OpenRoutes } from '../../services/api/tidecall-api';
import type { Clock } from '../../services/clock/clock';
import { classifyError } from './job-attempt';

const PROBE_INTERVAL_MS = 30 * SECOND_MS;

/** Detects the return of the link or the server, which the system's connectivity flag often misses. */
export interface LinkMonitor {
  /** Probes now, if `needsProbe` says so. Never rejects. */
  check(): Promise<void>;
  /** Checks at intervals until the returned function is called. */
  start(): () => void;
}

interface Options {
  api: OpenRoutes;
  clock: Clock;
  needsProbe: () => Promise<boolean>;
  /** `hasSignal` is null when no probe was needed. */
  onResult: (hasSignal: boolean | null) => Promise<void>;
  /** The first successful response to any request, after a probe that got an error status. */
  onServerRecovery: () => void;
}

export function createLinkMonitor(options: Options): LinkMonitor {
  const { api, clock, needsProbe, onResult, onServerRecovery } = options;
  let successCount = 0;
  let isServerDown = false;

  api.onResponse(({ isSuccess }) => {
    if (!isSuccess) return;
    successCount += 1;
    if (isServerDown) onServerRecovery();
    isServerDown = false;
  });

  async function probeIfNeeded() {
    if (!(await needsProbe())) return onResult(null);
    const earlierSuccessCount = successCount;
    const hasSignal = await api.isReachable();
    if (hasSignal && successCount === earlierSuccessCount) isServerDown = true;
    await onResult(hasSignal);
  }

  const check = coalesce(() =>
    probeIfNeeded().catch((error: unknown) => void classifyError(error, 'the link probe')),
  );

  return {
    check,
    start() {
      let cancelTimer = clock.after(PROBE_INTERVAL_MS, function runCheck() {
        cancelTimer = clock.after(PROBE_INTERVAL_MS, runCheck);
        void check();
      });
      return () => cancelTimer();
    },
  };
}
