import isEqual from 'fast-deep-equal';
import { profileSchema } from '@tidecall/core/accounts/schemas';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionState } from '../../models/session-state';
import { ApiError, failedWith } from '../../services/api/api-error';
import type { Authorise } from '../../services/api/http-api';
import type { Preferences } from '../../services/database/preferences';
import type { CredentialStore } from './credential-store';

const signInSchema = v.object({
  credentialId: v.string(),
  user: profileSchema,
  expired: v.boolean(),
});
const accountSchema = v.object({
  current: v.nullable(signInSchema),
  /** Ids of the credentials whose account is to be deleted, until the server confirms it. */
  pendingDeletions: v.array(v.string()),
  /** Accounts that were deleted elsewhere, and whose data has not been wiped from this phone. */
  deletedUserIds: v.optional(v.array(v.string()), []),
  deletionFailed: v.optional(v.boolean(), false),
});
type Account = v.InferOutput<typeof accountSchema>;
export const ACCOUNT = { key: 'account', schema: accountSchema };

/**
 * Who is signed in. The database decides this and the keychain does not, since iOS keeps the
 * keychain through a reinstall and may refuse to open it.
 */
export interface AccountState {
  session: StoreApi<SessionState>;
  get(): Account;
  update(change: Partial<Account>): Promise<void>;
  /** Resolves once the latest `update` has been written, or has failed. */
  waitUntilSaved(): Promise<void>;
  /** Does nothing unless `credentialId` is still the current one. */
  updateCurrent(
    credentialId: string | undefined,
    change: Partial<v.InferOutput<typeof signInSchema>>,
  ): Promise<void>;
}

export function loadAccountState(preferences: Preferences): AccountState {
  let account = preferences.get(ACCOUNT) ?? {
    current: null,
    pendingDeletions: [],
    deletedUserIds: [],
    deletionFailed: false,
  };
  const getSessionState = (): SessionState => ({
    user: account.current?.user ?? null,
    expired: account.current?.expired ?? false,
    accountDeleted: account.deletedUserIds.length > 0,
    deletionFailed: account.deletionFailed,
  });
  const session = createStore(getSessionState);
  let saved = Promise.resolve();

  function update(change: Partial<Account>) {
    account = { ...account, ...change };
    saved = preferences.set(ACCOUNT, account);
    if (!isEqual(getSessionState(), session.getState())) session.setState(getSessionState());
    return saved;
  }

  return {
    session,
    get: () => account,
    update,
    waitUntilSaved: () => saved.catch(() => undefined),
    async updateCurrent(credentialId, change) {
      const { current } = account;
      if (!current || current.credentialId !== credentialId) return;
      await update({ current: { ...current, ...change } });
    },
  };
}

/** A call belongs to whoever is signed in when it is made, even if it is retried after a switch. */
export function createCurrentUserAuthoriser(
  account: AccountState,
  credentials: CredentialStore,
  onAccountDeleted: (userId: string) => Promise<void>,
): Authorise {
  return async (request) => {
    const { current } = account.get();
    if (!current || current.expired) throw new ApiError('not_signed_in');
    try {
      return await credentials.createAuthoriser(current.credentialId)(request);
    } catch (error) {
      // If either is not saved, the next launch gets the same refusal.
      if (failedWith(error, 'not_signed_in')) {
        await account.updateCurrent(current.credentialId, { expired: true }).catch(() => undefined);
      } else if (failedWith(error, 'account_deleted')) {
        await onAccountDeleted(current.user.id).catch(() => undefined);
      }
      throw error;
    }
  };
}
