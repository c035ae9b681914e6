import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import { coalesce } from '../../lib/coalesce';
import { getSenderId } from '../../models/session-state';
import type { Preferences } from '../../services/database/preferences';
import type { NetworkMonitor } from '../../services/network/network-monitor';
import type { AccountState } from '../auth/account-state';
import type { PendingRevocations } from '../auth/pending-revocations';
import type { FileSweeper } from '../reports/file-sweeper';
import type { ReportRefresh } from '../reports/report-refresh';
import { createDispatcher } from './dispatcher';
import { classifyError, type AttemptDependencies } from './job-attempt';
import { expediteJobs, hasFailedJobs, type FailedJobScope } from './job-table';
import { createLinkMonitor } from './link-monitor';
import { listPendingRequests, type PendingRequest } from './pending-requests';
import { readSummary, type QueueSummary } from './queue-summary';
import { remindOnce, type SignInReminder } from './sign-in-reminder';

/** Sends the reports' jobs. A zustand store, so `useStore(queue)` reads its summary. */
export interface Queue extends Omit<StoreApi<QueueSummary>, 'setState'> {
  /** Runs for as long as the app is open. It wakes by itself on reconnection and sign-in. */
  start(remind?: SignInReminder): void;
  /** Resolves when the attempts in flight have been cancelled. */
  stop(): Promise<void>;
  /** For a return to the foreground: retries at once, except uploads that the server failed. */
  wake(): void;
  /** For "Send now": retries everything at once, unless a `Retry-After` forbids it. */
  sendNow(): void;
  /** Cancels the attempts in flight, without counting a failure, and starts none until `resume`. */
  pause(): Promise<void>;
  resume(): void;
  /** Attempts each job until it is sent or has failed once, also if stopped or paused. */
  drainOnce(remind?: SignInReminder): Promise<void>;
  /** What could be sent now, in order, for the system to send while the app is suspended. */
  listPendingRequests(): Promise<PendingRequest[]>;
}

interface Dependencies extends AttemptDependencies {
  account: AccountState;
  network: NetworkMonitor;
  preferences: Preferences;
  reports: Pick<ReportRefresh, 'releaseExpiredFiles'>;
  revocations: PendingRevocations;
  summary: StoreApi<QueueSummary>;
  sweeper: FileSweeper;
}

export function createQueue(dependencies: Dependencies): Queue {
  const { account, api, clock, database, network, revocations, store, summary } = dependencies;
  const { getState, getInitialState, subscribe } = summary;
  const getCurrentSenderId = () => getSenderId(account.session.getState());
  let foreground: { remind?: SignInReminder } | undefined;
  let drainCount = 0;
  let isPaused = false;
  let hasPendingRevocations = false;
  let unsubscribers: (() => void)[] = [];
  const isRunning = () => drainCount > 0 || (foreground !== undefined && !isPaused);

  const dispatcher = createDispatcher(dependencies, {
    onTransfersChange: (transfers) => summary.setState({ transfers }),
    onServerFailure: () => void linkMonitor.check(),
  });

  const linkMonitor = createLinkMonitor({
    api,
    clock,
    async needsProbe() {
      const senderId = getCurrentSenderId();
      if (hasPendingRevocations) return true;
      if (!senderId) return getState().needSignIn > 0;
      return hasFailedJobs(database, senderId, 'recordsAndLinkFailures');
    },
    async onResult(hasSignal) {
      const hadSignal = getState().hasSignal;
      if (hasSignal !== hadSignal) summary.setState({ hasSignal });
      if (!hasSignal) return;
      // A link that passes probes and drops uploads has not recovered, so those keep their backoff.
      const scope = hadSignal ? 'recordLinkFailures' : 'linkFailures';
      await Promise.all([expedite(scope), flushRevocations()]);
      const remind = foreground?.remind;
      if (hadSignal === false && remind) await remindOnce(dependencies, remind);
    },
    onServerRecovery: () => void expedite('all'),
  });

  const updateSummary = coalesce(async () => {
    const before = getState();
    const counts = await readSummary(database, account, clock.now()).catch(
      (error: unknown) => void classifyError(error, 'the queue summary'),
    );
    if (!counts || isEqual(before, { ...before, ...counts })) return;
    summary.setState(counts);
    if (foreground && getState().needSignIn > before.needSignIn) void linkMonitor.check();
  });

  async function expedite(scope: FailedJobScope) {
    // On a full disk the backoffs stay, and due jobs are still sent.
    await expediteJobs(database, scope).catch((error: unknown) => classifyError(error, 'expedite'));
    store.notifyListeners();
  }

  async function flushRevocations() {
    hasPendingRevocations = !(await revocations.flush());
  }

  async function wake(scope: FailedJobScope = 'recordsAndLinkFailures') {
    if (!isRunning()) return;
    dispatcher.expediteAttempts();
    // With nobody to send as, only a probe can tell that the signal is back.
    if (foreground && !getCurrentSenderId()) void linkMonitor.check();
    await Promise.all([expedite(scope), flushRevocations()]);
  }

  /** Starts or stops the dispatcher and the monitors, to match `isRunning`. */
  function applyRunState() {
    dispatcher.setSender(isRunning() ? getCurrentSenderId() : null);
    if (!isRunning()) {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    } else if (unsubscribers.length === 0) {
      unsubscribers = [network.onReconnect(() => void wake()), linkMonitor.start()];
    }
  }

  store.subscribe(() => void dispatcher.dispatch().then(updateSummary));
  account.session.subscribe((session, previous) => {
    if (session.user?.id === previous.user?.id && session.expired === previous.expired) return;
    applyRunState();
    void updateSummary();
    void wake('all');
  });

  return {
    getState,
    getInitialState,
    subscribe,
    wake: () => void wake(),
    sendNow: () => void wake('all'),
    start(remind) {
      if (foreground) return;
      foreground = { remind };
      applyRunState();
      void wake('all');
      void dependencies.sweeper.sweep();
      // Offline, the files stay until a later launch.
      dependencies.reports
        .releaseExpiredFiles()
        .catch((error: unknown) => classifyError(error, 'releaseExpiredFiles'));
    },
    stop() {
      foreground = undefined;
      applyRunState();
      return dispatcher.waitUntilIdle();
    },
    pause() {
      isPaused = true;
      applyRunState();
      return dispatcher.waitUntilIdle();
    },
    resume() {
      isPaused = false;
      applyRunState();
      void wake();
    },
    async drainOnce(remind) {
      drainCount += 1;
      applyRunState();
      try {
        await wake();
        await dispatcher.waitUntilIdle();
        await updateSummary();
        const needsReminder = remind && !getCurrentSenderId() && getState().needSignIn > 0;
        if (needsReminder && (await api.isReachable())) await remindOnce(dependencies, remind);
      } finally {
        drainCount -= 1;
        applyRunState();
      }
    },
    listPendingRequests: () =>
      listPendingRequests(database, getCurrentSenderId(), dependencies.serverClock.getSample()),
  };
}
