import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import type { BackgroundExecution } from '../../services/background/background';
import type { EngineDevice } from '../../services/device-services';
import type { Engine } from '../create-engine';
import { handOffBacklog } from './hand-off';

// Android counts from the start of its service, so a backlog in the foreground restarts it.
const RENEWAL_INTERVAL_MS = MINUTE_MS;
// iOS creates an upload task on another thread and does not say when. A suspension would stop that.
const UPLOAD_START_DELAY_MS = 3 * SECOND_MS;

/** The local notification that an incident is unsent. The system shows it, so a kill cannot stop it. */
export interface UnsentWarning {
  schedule(delayMs: number): void;
  cancel(): void;
}

interface RunTimeLease {
  acquiredAt: number;
  release: () => void;
}

/**
 * Keeps the queue running after the app leaves the foreground, until the backlog is empty or the
 * system's run time ends. Returns the function that stops it.
 */
export function startBackgroundSending(
  engine: Engine,
  device: EngineDevice & { background: BackgroundExecution },
  warning: UnsentWarning,
): () => void {
  const { queue } = engine;
  const { background, clock } = device;
  const { runTimeLimit, uploadSession } = background;
  // All instants are uptime, which a change of the phone's date does not move.
  let lease: RunTimeLease | undefined;
  let leftForegroundAt: number | undefined;
  /** Set from the end of the run time until the app next runs. Aborting it cancels the hand-off. */
  let suspension: AbortController | undefined;
  let isWarningScheduled = false;
  let cancelLeaseTimer: (() => void) | undefined;

  function acquireLease() {
    const acquiredLease: RunTimeLease = {
      acquiredAt: clock.getUptime(),
      release: background.acquireRunTime(() => {
        if (lease === acquiredLease && !background.isForeground()) void suspend();
      }),
    };
    lease = acquiredLease;
  }

  function releaseLease() {
    cancelLeaseTimer?.();
    lease?.release();
    lease = undefined;
  }

  function renewLease() {
    releaseLease();
    reconcile();
  }

  /** Until the renewal in the foreground, and until the end of the run time in the background. */
  function getRemainingMs({ acquiredAt }: RunTimeLease) {
    const now = clock.getUptime();
    if (leftForegroundAt === undefined) return acquiredAt + RENEWAL_INTERVAL_MS - now;
    const startedAt =
      runTimeLimit.countsFrom === 'background'
        ? Math.max(acquiredAt, leftForegroundAt)
        : acquiredAt;
    return startedAt + runTimeLimit.durationMs - now;
  }

  async function suspend() {
    if (suspension) return;
    suspension = new AbortController();
    const { signal } = suspension;
    if (!uploadSession) return releaseLease();
    cancelLeaseTimer?.();
    await queue.pause();
    await handOffBacklog({ engine, device, uploadSession, signal, onServerReached: resume });
    if (!signal.aborted) cancelLeaseTimer = clock.after(UPLOAD_START_DELAY_MS, releaseLease);
  }

  function resume() {
    if (!suspension) return;
    suspension.abort();
    suspension = undefined;
    queue.resume();
    renewLease();
  }

  function updateWarning() {
    const { unsentIncidents, incidentUpdates } = queue.getState();
    const isNeeded = unsentIncidents + incidentUpdates > 0 && !background.isForeground();
    if (isNeeded === isWarningScheduled) return;
    isWarningScheduled = isNeeded;
    if (isNeeded) warning.schedule(lease ? getRemainingMs(lease) : runTimeLimit.durationMs);
    else warning.cancel();
  }

  function reconcile() {
    if (!suspension) {
      if (queue.getState().jobCount === 0) releaseLease();
      else if (!lease) acquireLease();

      cancelLeaseTimer?.();
      const onTimeout = background.isForeground() ? renewLease : suspend;
      cancelLeaseTimer = lease && clock.after(getRemainingMs(lease), onTimeout);
    }
    updateWarning();
  }

  function handleLifecycleChange() {
    if (background.isForeground()) {
      leftForegroundAt = undefined;
      resume();
    } else {
      leftForegroundAt ??= clock.getUptime();
    }
    reconcile();
  }

  // An earlier process may have left either behind.
  warning.cancel();
  uploadSession?.deleteRequestBodies();
  const subscriptions = [queue.subscribe(reconcile), background.subscribe(handleLifecycleChange)];
  handleLifecycleChange();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    resume();
    releaseLease();
  };
}
