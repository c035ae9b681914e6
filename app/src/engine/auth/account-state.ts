import isEqual from 'fast-deep-equal';
import { profileSchema, type Profile } from '@tidecall/core/accounts/schemas';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionState } from '../../models/session-state';
import type { Preferences } from '../../services/database/preferences';

const accountSchema = z.object({
  current: z.object({ keyId: z.string(), user: profileSchema, expired: z.boolean() }).nullable(),
  /** Keys whose account is to be deleted, until the server confirms it. */
  deletionsOwed: z.array(z.string()),
});
type Account = z.infer<typeof accountSchema>;
const ACCOUNT = { key: 'account', schema: accountSchema };

/**
 * Who is signed in. The database decides this and the keychain does not, since iOS keeps the
 * keychain through a reinstall and may refuse to open it.
 */
export interface AccountState {
  session: StoreApi<SessionState>;
  get(): Account;
  update(change: Partial<Account>): Promise<void>;
  /** Does nothing if someone else has signed in meanwhile. */
  amend(keyId: string | undefined, change: { user: Profile } | { expired: true }): Promise<void>;
}

export function loadAccountState(preferences: Preferences): AccountState {
  let account = preferences.get(ACCOUNT) ?? { current: null, deletionsOwed: [] };
  const view = (): SessionState => ({
    user: account.current?.user ?? null,
    expired: account.current?.expired ?? false,
  });
  const session = createStore(view);

  function update(change: Partial<Account>) {
    account = { ...account, ...change };
    const saved = preferences.set(ACCOUNT, account);
    if (!isEqual(view(), session.getState())) session.setState(view());
    return saved;
  }

  return {
    session,
    get: () => account,
    update,
    async amend(keyId, change) {
      const { current } = account;
      if (current && current.keyId === keyId) await update({ current: { ...current, ...change } });
    },
  };
}
