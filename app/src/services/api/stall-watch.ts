import { SECOND_MS } from '@tidecall/core/time';
import type { Clock } from '../clock/clock';

const SILENCE_LIMIT_MS = 25 * SECOND_MS;
const SLOWEST_BYTES_PER_SECOND = 2000;
// One probe can drown in the upload's own traffic.
const FAILED_PROBES_TO_GIVE_UP = 2;

export interface StallWatch {
  /** Something moved. An upload also says how much it has handed to the system in all. */
  progressed(bytesHandedOver?: number): void;
  stop(): void;
}

/**
 * Calls `onStall` when a request has stopped moving, however long it has taken so far.
 *
 * Progress events count the bytes handed to the socket's buffer, which can swallow a whole photo,
 * so a slow upload is as silent as a dead one. While those bytes could still be draining, a probe
 * tells the two apart.
 */
export function watchForStall(
  clock: Clock,
  isReachable: () => Promise<boolean>,
  onStall: () => void,
): StallWatch {
  let silence = begin(0);
  let stopped = false;

  function begin(bytesHandedOver: number) {
    let drainMsLeft = (bytesHandedOver / SLOWEST_BYTES_PER_SECOND) * SECOND_MS;
    let failedProbes = 0;
    let ended = false;
    let cancelTimer = clock.after(SILENCE_LIMIT_MS, () => void check());

    async function check() {
      if (drainMsLeft <= 0) return onStall();
      drainMsLeft -= SILENCE_LIMIT_MS;
      failedProbes = (await isReachable()) ? 0 : failedProbes + 1;
      if (ended) return;
      if (failedProbes === FAILED_PROBES_TO_GIVE_UP) return onStall();
      cancelTimer = clock.after(SILENCE_LIMIT_MS, () => void check());
    }

    return {
      end() {
        ended = true;
        cancelTimer();
      },
    };
  }

  return {
    progressed(bytesHandedOver = 0) {
      // axios delivers a last throttled progress event after the answer.
      if (stopped) return;
      silence.end();
      silence = begin(bytesHandedOver);
    },
    stop() {
      stopped = true;
      silence.end();
    },
  };
}
