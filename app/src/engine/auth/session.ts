import type {
  Credentials,
  PasswordReset,
  Profile,
  ProfileChange,
  Registration,
  SignIn,
} from '@tidecall/core/accounts/schemas';
import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';
import { getSenderId, type SessionState } from '../../models/session-state';
import { ApiError, failedWith } from '../../services/api/api-error';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { Random } from '../../services/random/random';
import type { ReportOwnership } from '../reports/report-ownership';
import type { AccountData } from './account-data';
import type { AccountState } from './account-state';
import type { CredentialStore } from './credential-store';
import type { PendingRevocations } from './pending-revocations';

/** A zustand store, so `useStore(session)` reads it. Its calls throw `ApiError`. */
export interface Session extends Omit<StoreApi<SessionState>, 'setState'> {
  /** `reportId` is the report whose Submit asked for this sign-in: see `ReportOwnership`. */
  signIn(credentials: Credentials, reportId?: string): Promise<Profile>;
  register(registration: Registration, reportId?: string): Promise<Profile>;
  /** Works offline. Drafts and the queue are kept for this user, hidden from the next. */
  signOut(): Promise<void>;
  updateProfile(change: ProfileChange): Promise<Profile>;
  refreshProfile(): Promise<Profile>;
  requestPasswordReset(login: string): Promise<void>;
  /** Signs in too. It can be repeated after a lost response. */
  resetPassword(reset: PasswordReset, reportId?: string): Promise<Profile>;
  /**
   * Throws, with nothing changed, if the server is unreachable. Otherwise the phone is wiped, and
   * `unconfirmed` means that the request is retried until the server responds. For `failed`, see
   * `deletionFailed`. `signal` can cancel it for as long as the user is still signed in.
   */
  deleteAccount(signal?: AbortSignal): Promise<'deleted' | 'unconfirmed' | 'failed' | 'cancelled'>;
  dismissDeletionFailure(): Promise<void>;
  /** An expired session sends no other request, so only this tells it that its account is deleted. */
  checkForDeletion(): Promise<void>;
  /** Wipes the data of each account that was deleted elsewhere. */
  wipeDeletedAccount(): Promise<void>;
  /** The bearer token for requests that the system sends later. Null if nobody can send. */
  getBackgroundToken(): Promise<string | null>;
}

interface Dependencies {
  account: AccountState;
  accountData: AccountData;
  api: TidecallApi;
  credentials: CredentialStore;
  ownership: ReportOwnership;
  random: Random;
  revocations: PendingRevocations;
}

const getLogin = ({ email, phone }: Profile) => email ?? phone;

export function createSession(dependencies: Dependencies): Session {
  const { account, accountData, api, credentials, ownership, random, revocations } = dependencies;
  const { getState, getInitialState, subscribe } = account.session;
  const profileWriteMutex = new Mutex();
  let profileWriteCount = 0;
  /** The last reset that got no verdict from the server, and so may have used up its code. */
  let unconfirmedReset: PasswordReset | undefined;

  async function findCurrentCredential() {
    const credentialId = account.get().current?.credentialId;
    return (await credentials.list()).find(({ id }) => id === credentialId);
  }

  /** A restore can lose an account. Its reports then follow the login to the new account. */
  async function transferOrphanedReports(user: Profile) {
    const { expired, user: previous } = getState();
    if (!previous || !expired || previous.id === user.id) return;
    if (getLogin(previous) === getLogin(user)) await ownership.transfer(previous.id, user.id);
  }

  async function startSession(
    requestSignIn: () => Promise<SignIn>,
    reportId?: string,
  ): Promise<Profile> {
    // Otherwise registering again could sign in to the account that is being deleted.
    if (account.get().pendingDeletions.length > 0) await revocations.flush();
    const signIn = await requestSignIn();
    const { user } = signIn;
    await ownership.endProvisionalOwnership(reportId);
    await transferOrphanedReports(user);
    const credentialId = random.uuid();
    await revocations.excludeDuring(credentialId, async () => {
      await credentials.add(credentialId, signIn);
      const others = (await credentials.list()).filter(({ userId }) => userId !== user.id);
      await account.update({
        current: { credentialId, user, expired: false },
        // Signing in again cancels an unconfirmed deletion of the same account.
        pendingDeletions: account
          .get()
          .pendingDeletions.filter((id) => others.some((other) => other.id === id)),
      });
    });
    return user;
  }

  async function requestReset(reset: PasswordReset): Promise<SignIn> {
    try {
      return await api.resetPassword(reset);
    } catch (error) {
      if (!failedWith(error, 'validation_failed')) unconfirmedReset = reset;
      else if (isEqual(reset, unconfirmedReset)) {
        // If the earlier attempt was applied, the new password signs in.
        return api
          .login({ login: reset.login, password: reset.password })
          .catch((loginError: unknown) => {
            throw failedWith(loginError, 'wrong_credentials') ? error : loginError;
          });
      }
      throw error;
    }
  }

  return {
    getState,
    getInitialState,
    subscribe,
    signIn: (login, reportId) => startSession(() => api.login(login), reportId),
    register: (registration, reportId) => startSession(() => api.register(registration), reportId),
    requestPasswordReset: (login) => api.requestPasswordReset(login),

    async resetPassword(reset, reportId) {
      const user = await startSession(() => requestReset(reset), reportId);
      unconfirmedReset = undefined;
      return user;
    },

    async signOut() {
      await Promise.all([ownership.endProvisionalOwnership(), account.update({ current: null })]);
      await accountData.truncateLog();
    },

    updateProfile(change) {
      const credentialId = account.get().current?.credentialId;
      // One at a time, so that the server applies changes in the order in which they were made.
      return profileWriteMutex.runExclusive(async () => {
        if (account.get().current?.credentialId !== credentialId)
          throw new ApiError('not_signed_in');
        const user = await api.updateProfile(change);
        profileWriteCount += 1;
        await account.updateCurrent(credentialId, { user });
        return user;
      });
    },

    async refreshProfile() {
      const credentialId = account.get().current?.credentialId;
      const writeCountBefore = profileWriteCount;
      const user = await api.getProfile();
      // A response that a write has overtaken is stale.
      if (profileWriteCount === writeCountBefore)
        await account.updateCurrent(credentialId, { user });
      return user;
    },

    async deleteAccount(signal) {
      const credentialId = account.get().current?.credentialId ?? '';
      // Proves that link and session work, before anything on the phone is wiped.
      const profile = await api.getProfile().catch((error: unknown) => {
        if (!failedWith(error, 'account_deleted')) throw error;
      });
      if (signal?.aborted) return 'cancelled';
      if (!profile) {
        await accountData.wipeHidden();
        return 'deleted';
      }
      await account.update({
        current: null,
        pendingDeletions: [...account.get().pendingDeletions, credentialId],
        deletionFailed: false,
      });
      await revocations.flush();
      if (account.get().deletionFailed) return 'failed';
      return account.get().pendingDeletions.includes(credentialId) ? 'unconfirmed' : 'deleted';
    },

    dismissDeletionFailure: () => account.update({ deletionFailed: false }),

    async checkForDeletion() {
      const credential = await findCurrentCredential();
      if (!credential) return;
      await api.refresh(credential.refreshToken).catch((error: unknown) => {
        if (failedWith(error, 'account_deleted')) return accountData.hide(credential.userId);
        if (!failedWith(error, 'not_signed_in')) throw error;
      });
    },

    wipeDeletedAccount: accountData.wipeHidden,

    async getBackgroundToken() {
      if (!getSenderId(getState())) return null;
      const credential = await findCurrentCredential();
      return credential?.backgroundToken ?? credential?.accessToken ?? null;
    },
  };
}
