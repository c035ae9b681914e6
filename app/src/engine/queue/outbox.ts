import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import { coalesce } from '../../lib/coalesce';
import { getSenderId } from '../../models/session-state';
import type { Preferences } from '../../services/database/preferences';
import type { NetworkMonitor } from '../../services/network/network-monitor';
import type { AccountDebts } from '../auth/account-debts';
import type { AccountState } from '../auth/account-state';
import type { FileSweeper } from '../reports/file-sweeper';
import { createDispatcher } from './dispatcher';
import type { FlightParts } from './flight';
import { hurryJobs, isWaitingForLink, type HurryScope } from './job-table';
import { createLinkWatch } from './link-watch';
import { countBacklog, type OutboxSummary } from './outbox-summary';
import { remindOnce, type SignInReminder } from './sign-in-reminder';

/** Sends what the reports owe. A zustand store, so `useStore(outbox)` reads its summary. */
export interface Outbox extends Omit<StoreApi<OutboxSummary>, 'setState'> {
  /** For as long as the app is open. It wakes by itself on launch, reconnect and sign-in. */
  start(remind?: SignInReminder): void;
  /** Resolves when what was in flight has been cancelled. */
  stop(): Promise<void>;
  /** Ends every wait but those that the server asked for: for "Send now" and the foreground. */
  wake(): void;
  /** For the background task: sends until all has gone or failed, whether started or not. */
  drainOnce(remind?: SignInReminder): Promise<void>;
}

interface Parts extends FlightParts {
  account: AccountState;
  debts: AccountDebts;
  network: NetworkMonitor;
  preferences: Preferences;
  summary: StoreApi<OutboxSummary>;
  sweeper: FileSweeper;
}

export function createOutbox(parts: Parts): Outbox {
  const { account, api, clock, database, debts, network, store, summary, sweeper } = parts;
  const { getState, getInitialState, subscribe } = summary;
  const sender = () => getSenderId(account.session.getState());
  const dispatcher = createDispatcher(parts, (transfers) => summary.setState({ transfers }));
  let foreground: { remind?: SignInReminder; stops: (() => void)[] } | undefined;
  let drains = 0;
  let hasDebts = false;
  const isRunning = () => foreground !== undefined || drains > 0;
  const chooseSender = () => dispatcher.sendAs(isRunning() ? sender() : null);

  const linkWatch = createLinkWatch({
    api,
    clock,
    isAnythingWaiting: async () =>
      hasDebts || (sender() ? isWaitingForLink(database, sender()) : getState().needSignIn > 0),
    async onResult(hasSignal) {
      const hadSignal = getState().hasSignal;
      if (hasSignal !== hadSignal) summary.setState({ hasSignal });
      if (!hasSignal) return;
      // A link that passes probes and drops full photos has not come back: those keep their waits.
      await Promise.all([hurry(hadSignal ? 'smallCutOff' : 'cutOff'), settleDebts()]);
      if (hadSignal === false && foreground?.remind) await remindOnce(parts, foreground.remind);
    },
  });

  const recount = coalesce(async () => {
    const counts = await countBacklog(database, account.session.getState()).catch(() => undefined);
    const before = getState();
    if (!counts || isEqual(before, { ...before, ...counts })) return;
    summary.setState(counts);
    if (foreground && counts.needSignIn > before.needSignIn) void linkWatch.check();
  });

  async function hurry(scope: HurryScope) {
    // On a full disk the waits stand, and what is due still goes.
    await hurryJobs(database, scope).catch(() => undefined);
    store.announce();
  }

  async function settleDebts() {
    hasDebts = !(await debts.settle());
  }

  async function wake() {
    if (!isRunning()) return;
    dispatcher.hurryFlights();
    // With nobody to send as, only a probe can tell that the signal is back.
    if (foreground && !sender()) void linkWatch.check();
    await Promise.all([hurry('everything'), settleDebts()]);
  }

  store.subscribe(() => {
    void dispatcher.dispatch().then(recount);
  });
  account.session.subscribe((session, previous) => {
    if (session.user?.id === previous.user?.id && session.expired === previous.expired) return;
    chooseSender();
    void recount();
    void wake();
  });

  return {
    getState,
    getInitialState,
    subscribe,
    wake: () => void wake(),
    start(remind) {
      if (foreground) return;
      foreground = { remind, stops: [network.onReconnect(() => void wake()), linkWatch.start()] };
      chooseSender();
      void wake();
      void sweeper.sweep();
    },
    stop() {
      foreground?.stops.forEach((stop) => stop());
      foreground = undefined;
      chooseSender();
      return dispatcher.idle();
    },
    async drainOnce(remind) {
      drains += 1;
      chooseSender();
      try {
        await wake();
        await dispatcher.idle();
        await recount();
        const needsReminder = remind && !sender() && getState().needSignIn > 0;
        if (needsReminder && (await api.isReachable())) await remindOnce(parts, remind);
      } finally {
        drains -= 1;
        chooseSender();
      }
    },
  };
}
