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
import type { AccountDebts } from './account-debts';
import type { AccountState } from './account-state';
import type { Keyring } from './keyring';

/** A zustand store, so `useStore(session)` reads it. Its calls throw `ApiError`. */
export interface Session extends Omit<StoreApi<SessionState>, 'setState'> {
  signIn(credentials: Credentials): Promise<Profile>;
  register(registration: Registration): Promise<Profile>;
  /** Works with no signal. Drafts and the queue are kept, out of sight, for this person. */
  signOut(): Promise<void>;
  updateProfile(change: ProfileChange): Promise<Profile>;
  refreshProfile(): Promise<Profile>;
  requestPasswordReset(login: string): Promise<void>;
  /** Signs in too. */
  resetPassword(reset: PasswordReset): Promise<Profile>;
  /**
   * Throws, with nothing changed, when the server can't be reached to begin with. Otherwise the
   * phone is wiped; `unconfirmed` means that the request is repeated until the server answers.
   */
  deleteAccount(): Promise<'deleted' | 'unconfirmed'>;
}

interface Parts {
  account: AccountState;
  keyring: Keyring;
  debts: AccountDebts;
  api: TidecallApi;
  random: Random;
  wipeOwnerless: (userId: string) => Promise<void>;
}

export function createSession({
  account,
  keyring,
  debts,
  api,
  random,
  wipeOwnerless,
}: Parts): Session {
  const { getState, getInitialState, subscribe } = account.session;

  async function begin(signIn: () => Promise<SignIn>): Promise<Profile> {
    // Otherwise registering afresh could sign in to the very account that is being deleted.
    if (account.get().deletionsOwed.length > 0) await debts.settle();
    const answer = await signIn();
    const keyId = random.uuid();
    await debts.sparing(keyId, async () => {
      await keyring.add(keyId, answer);
      const others = (await keyring.list()).filter(({ userId }) => userId !== answer.user.id);
      await account.update({
        current: { keyId, user: answer.user, expired: false },
        // Someone who is back inside their account must not have it vanish under them.
        deletionsOwed: account
          .get()
          .deletionsOwed.filter((key) => others.some(({ id }) => id === key)),
      });
    });
    return answer.user;
  }

  async function keepProfile(request: Promise<Profile>): Promise<Profile> {
    const keyId = account.get().current?.keyId;
    const user = await request;
    await account.amend(keyId, { user });
    return user;
  }

  return {
    getState,
    getInitialState,
    subscribe,
    signIn: (credentials) => begin(() => api.login(credentials)),
    register: (registration) => begin(() => api.register(registration)),
    resetPassword: (reset) => begin(() => api.resetPassword(reset)),
    requestPasswordReset: (login) => api.requestPasswordReset(login),
    signOut: () => account.update({ current: null }),
    updateProfile: (change) => keepProfile(api.updateProfile(change)),
    refreshProfile: () => keepProfile(api.getProfile()),
    async deleteAccount() {
      const keyId = account.get().current?.keyId ?? '';
      // Proves that link and sign-in work, so that a later 401 can be read as "already deleted".
      const user = await api.getProfile();
      await wipeOwnerless(user.id);
      await account.update({
        current: null,
        deletionsOwed: [...account.get().deletionsOwed, keyId],
      });
      await debts.settle();
      return account.get().deletionsOwed.includes(keyId) ? 'unconfirmed' : 'deleted';
    },
  };
}
