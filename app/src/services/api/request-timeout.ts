import { SECOND_MS } from '@tidecall/core/time';
import type { Clock } from '../clock/clock';
import { ApiError, isLinkFailure, type ApiErrorCode } from './api-error';

export const IDLE_TIMEOUT_MS = 25 * SECOND_MS;
const PROBE_LEAD_MS = 10 * SECOND_MS;

interface TimeoutOptions {
  clock: Clock;
  timeoutMs: number;
  /** Requests `/health`. Absent when the request is itself a probe. */
  probeServer?: () => Promise<unknown>;
  onTimeout: (error: ApiError) => void;
}

/**
 * Calls `onTimeout` after `timeoutMs` with no call of `restart`. A probe starts shortly before
 * that, so that the error says whether the link or the server failed.
 */
export function startIdleTimeout({ clock, timeoutMs, probeServer, onTimeout }: TimeoutOptions) {
  let code: ApiErrorCode = 'no_response';
  let isStopped = false;
  let timerCancellers = startTimers();

  async function findCause() {
    code = 'no_response';
    if (!probeServer) return;
    code = await probeServer().then(
      () => 'server_error' as const,
      (error: unknown) => (isLinkFailure(error) ? error.code : 'server_error'),
    );
  }

  function startTimers() {
    return [
      clock.after(timeoutMs - PROBE_LEAD_MS, () => void findCause()),
      clock.after(timeoutMs, () => onTimeout(new ApiError(code, { mayHaveArrived: true }))),
    ];
  }

  const cancelTimers = () => timerCancellers.forEach((cancel) => cancel());

  return {
    restart() {
      // axios delivers a last throttled progress event after the response.
      if (isStopped) return;
      cancelTimers();
      timerCancellers = startTimers();
    },
    stop() {
      isStopped = true;
      cancelTimers();
    },
  };
}
