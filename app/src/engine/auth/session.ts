import type {
  Credentials,
  PasswordReset,
  Profile,
  ProfileChange,
  Registration,
  SignIn,
} from '@tidecall/core/accounts/schemas';
import type { StoreApi } from 'zustand/vanilla';
import type { SessionState } from '../../models/session-state';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { Random } from '../../services/random/random';
import type { ReportOwnership } from '../reports/report-ownership';
import type { AccountState } from './account-state';
import type { CredentialStore } from './credential-store';
import type { PendingRevocations } from './pending-revocations';

/** A zustand store, so `useStore(session)` reads it. Its calls throw `ApiError`. */
export interface Session extends Omit<StoreApi<SessionState>, 'setState'> {
  signIn(credentials: Credentials): Promise<Profile>;
  register(registration: Registration): Promise<Profile>;
  /** Works offline. Drafts and the queue are kept for this user, hidden from the next. */
  signOut(): Promise<void>;
  updateProfile(change: ProfileChange): Promise<Profile>;
  refreshProfile(): Promise<Profile>;
  requestPasswordReset(login: string): Promise<void>;
  /** Signs in too. */
  resetPassword(reset: PasswordReset): Promise<Profile>;
  /**
   * Throws, with nothing changed, if the server is unreachable. Otherwise the phone is wiped, and
   * `unconfirmed` means that the request is retried until the server responds.
   */
  deleteAccount(): Promise<'deleted' | 'unconfirmed'>;
  /** Removes the user's data from this phone and signs out. Does nothing unless `accountDeleted`. */
  wipeDeletedAccount(): Promise<void>;
  /** The bearer token for requests that the system sends later. Null if nobody can send. */
  getBackgroundToken(): Promise<string | null>;
}

interface Dependencies {
  account: AccountState;
  api: TidecallApi;
  credentials: CredentialStore;
  ownership: ReportOwnership;
  random: Random;
  revocations: PendingRevocations;
}

const getLogin = ({ email, phone }: Profile) => email ?? phone;

export function createSession(dependencies: Dependencies): Session {
  const { account, api, credentials, ownership, random, revocations } = dependencies;
  const { getState, getInitialState, subscribe } = account.session;

  /** A restore can lose an account. Its reports then follow the login to the new account. */
  async function transferOrphanedReports(user: Profile) {
    const { accountDeleted, expired, user: previous } = getState();
    if (!previous || !expired || accountDeleted || previous.id === user.id) return;
    if (getLogin(previous) === getLogin(user)) await ownership.transfer(previous.id, user.id);
  }

  async function startSession(requestSignIn: () => Promise<SignIn>): Promise<Profile> {
    // Otherwise registering again could sign in to the account that is being deleted.
    if (account.get().pendingDeletions.length > 0) await revocations.flush();
    const signIn = await requestSignIn();
    const { user } = signIn;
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

  async function storeProfile(request: Promise<Profile>): Promise<Profile> {
    const credentialId = account.get().current?.credentialId;
    const user = await request;
    await account.updateCurrent(credentialId, { user });
    return user;
  }

  return {
    getState,
    getInitialState,
    subscribe,
    signIn: (login) => startSession(() => api.login(login)),
    register: (registration) => startSession(() => api.register(registration)),
    resetPassword: (reset) => startSession(() => api.resetPassword(reset)),
    requestPasswordReset: (login) => api.requestPasswordReset(login),
    signOut: () => account.update({ current: null }),
    updateProfile: (change) => storeProfile(api.updateProfile(change)),
    refreshProfile: () => storeProfile(api.getProfile()),

    async deleteAccount() {
      const credentialId = account.get().current?.credentialId ?? '';
      // Proves that link and session work, so that a later 401 can be read as "already deleted".
      const user = await api.getProfile();
      await ownership.wipeOwnerless(user.id);
      await account.update({
        current: null,
        pendingDeletions: [...account.get().pendingDeletions, credentialId],
      });
      await revocations.flush();
      return account.get().pendingDeletions.includes(credentialId) ? 'unconfirmed' : 'deleted';
    },

    async wipeDeletedAccount() {
      const { accountDeleted, user } = getState();
      if (!user || !accountDeleted) return;
      await ownership.wipeOwned(user.id);
      await account.update({ current: null });
    },

    async getBackgroundToken() {
      const { current } = account.get();
      if (!current || current.expired) return null;
      const credential = (await credentials.list()).find(({ id }) => id === current.credentialId);
      return credential?.backgroundToken ?? credential?.accessToken ?? null;
    },
  };
}
