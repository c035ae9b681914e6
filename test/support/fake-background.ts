import {
  type BackgroundExecution,
  type BackgroundRequest,
  RUN_TIME_LIMITS,
} from '@tidecall/app/src/services/background/background';
import type { Clock } from '@tidecall/app/src/services/clock/clock';
import { SECOND_MS } from '@tidecall/core/time';

const SYSTEM_LIMITS_MS = { ios: 30 * SECOND_MS, android: 180 * SECOND_MS };

export interface HeldUpload {
  request: BackgroundRequest;
  finish(status: number): void;
}

/**
 * Freezes an app that is in the background with no run time, as `platform` does. Both stop its
 * timers. iOS also cuts its requests, and tells it only when it next runs.
 */
export function createFakeOperatingSystem(platform: 'ios' | 'android', clock: Clock) {
  const lifecycleListeners = new Set<() => void>();
  const deferredTasks = new Set<() => void>();
  const requestCutters = new Set<() => void>();
  const heldUploads = new Set<HeldUpload>();
  let isForeground = true;
  let lease: { onExpiration: () => void; cancelTimer?: () => void } | undefined;

  const isFrozen = () => !isForeground && !lease;

  function runWhenUnfrozen(task: () => void) {
    if (isFrozen()) deferredTasks.add(task);
    else task();
  }

  function applyState() {
    if (isFrozen() && platform === 'ios') requestCutters.forEach((cut) => cut());
    for (const task of deferredTasks) {
      if (isFrozen()) break;
      deferredTasks.delete(task);
      task();
    }
  }

  function endLease() {
    lease?.cancelTimer?.();
    lease = undefined;
    applyState();
  }

  function expireLease() {
    if (platform === 'ios') lease?.onExpiration();
    endLease();
  }

  function startLeaseTimer() {
    if (lease) lease.cancelTimer = clock.after(SYSTEM_LIMITS_MS[platform], expireLease);
  }

  const background: BackgroundExecution = {
    isForeground: () => isForeground,
    subscribe(listener) {
      lifecycleListeners.add(listener);
      return () => lifecycleListeners.delete(listener);
    },
    runTimeLimit: RUN_TIME_LIMITS[platform],
    acquireRunTime(onExpiration) {
      const acquiredLease = { onExpiration };
      if (platform === 'android' && !isForeground) {
        queueMicrotask(onExpiration);
      } else {
        lease = acquiredLease;
        if (platform === 'android' || !isForeground) startLeaseTimer();
        queueMicrotask(applyState);
      }
      return () => lease === acquiredLease && endLease();
    },
    uploadSession: platform === 'ios' ? { upload, deleteRequestBodies: () => undefined } : null,
  };

  function upload(request: BackgroundRequest, signal: AbortSignal) {
    let held: HeldUpload;
    return new Promise<number>((finish, reject) => {
      held = { request, finish };
      heldUploads.add(held);
      signal.addEventListener('abort', () => reject(new Error('AbortError')));
    }).finally(() => heldUploads.delete(held));
  }

  return {
    background,
    /** The clock that the app must use. */
    clock: {
      ...clock,
      after(delayMs: number, task: () => void) {
        const run = () => task();
        const cancel = clock.after(delayMs, () => runWhenUnfrozen(run));
        return () => {
          cancel();
          deferredTasks.delete(run);
        };
      },
    },
    /** Wraps the app's `httpAdapter`. */
    wrapAdapter: (adapter) => (request) =>
      new Promise((resolve, reject) => {
        function cut() {
          requestCutters.delete(cut);
          runWhenUnfrozen(() => reject(new Error('The network connection was lost.')));
        }
        if (isFrozen() && platform === 'ios') return cut();
        requestCutters.add(cut);
        adapter(request).then(
          (response) => requestCutters.delete(cut) && resolve(response),
          (error) => requestCutters.delete(cut) && reject(error),
        );
      }),
    hasRunTime: () => lease !== undefined,
    expireLease,
    listHeldUploads: () => [...heldUploads],
    setForeground(value: boolean) {
      if (isForeground === value) return;
      isForeground = value;
      if (platform === 'ios' && value) lease?.cancelTimer?.();
      if (platform === 'ios' && !value) startLeaseTimer();
      lifecycleListeners.forEach((listener) => listener());
      applyState();
    },
  };
}

/** Converts a handed-off request to the form that an `httpAdapter` takes. */
export async function toHttpRequest({ method, url, headers, body }: BackgroundRequest, files) {
  const request = { method: method.toLowerCase(), url: new URL(url).pathname, headers };
  if (body.type === 'json') return { ...request, data: JSON.stringify(body.value) };
  if (body.type === 'bytes') return { ...request, data: new Uint8Array(body.bytes).buffer };
  const data = new FormData();
  for (const [name, value] of Object.entries(body.fields)) data.append(name, value);
  data.append('file', await files.uploadPart(body.jpegUri.split('/').at(-1)));
  return { ...request, data };
}
