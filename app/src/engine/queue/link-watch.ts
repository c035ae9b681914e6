import { SECOND_MS } from '@tidecall/core/time';
import { coalesce } from '../../lib/coalesce';
import type { OpenRoutes } from '../../services/api/tidecall-api';
import type { Clock } from '../../services/clock/clock';

const PROBE_INTERVAL_MS = 30 * SECOND_MS;

/** Notices a dead link coming back, which the system's connectivity flag often does not. */
export interface LinkWatch {
  /** Probes now, if anything is waiting. Never rejects. */
  check(): Promise<void>;
  /** Checks at intervals until the returned function is called. */
  start(): () => void;
}

interface Parts {
  api: OpenRoutes;
  clock: Clock;
  isAnythingWaiting: () => Promise<boolean>;
  /** `hasSignal` is null when nothing called for a probe. */
  onResult: (hasSignal: boolean | null) => Promise<void>;
}

export function createLinkWatch({ api, clock, isAnythingWaiting, onResult }: Parts): LinkWatch {
  const probe = async () => onResult((await isAnythingWaiting()) ? await api.isReachable() : null);
  // If storage fails, the next check tries again.
  const check = coalesce(() => probe().catch(() => undefined));

  return {
    check,
    start() {
      let stopTimer = clock.after(PROBE_INTERVAL_MS, function tick() {
        stopTimer = clock.after(PROBE_INTERVAL_MS, tick);
        void check();
      });
      return () => stopTimer();
    },
  };
}
