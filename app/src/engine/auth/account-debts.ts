import { Mutex } from 'async-mutex';
import { failedWith } from '../../services/api/api-error';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { AccountState } from './account-state';
import type { Key, Keyring } from './keyring';

/** Sign-outs and account deletions that are done on the phone and not yet on the server. */
export interface AccountDebts {
  /** Tries each once, and says whether none is left. Never throws. */
  settle(): Promise<boolean>;
  /** Keeps a new key from being taken for a signed-out one while `signIn` records it. */
  sparing(keyId: string, signIn: () => Promise<void>): Promise<void>;
}

interface Parts {
  account: AccountState;
  keyring: Keyring;
  apiAs: (keyId: string) => TidecallApi;
  wipe: (userId: string) => Promise<void>;
}

export function createAccountDebts({ account, keyring, apiAs, wipe }: Parts): AccountDebts {
  const turn = new Mutex();
  const spared = new Set<string>();
  const isOwed = ({ id }: Key) => id !== account.get().current?.keyId && !spared.has(id);

  async function pay({ id, userId, refreshToken }: Key) {
    const api = apiAs(id);
    const isDeletion = account.get().deletionsOwed.includes(id);
    // The app may have been killed before it finished the wipe.
    if (isDeletion) await wipe(userId);
    await (isDeletion ? api.deleteAccount() : api.logout(refreshToken)).catch((error: unknown) => {
      // An earlier try got through, and only its answer was lost.
      if (!failedWith(error, 'not_signed_in')) throw error;
    });
    await keyring.remove(id);
    if (!isDeletion) return;
    await account.update({
      deletionsOwed: account.get().deletionsOwed.filter((key) => key !== id),
    });
  }

  async function payAll() {
    const results = await Promise.allSettled((await keyring.list()).filter(isOwed).map(pay));
    return results.every(({ status }) => status === 'fulfilled');
  }

  return {
    settle: () => turn.runExclusive(payAll).catch(() => false),
    async sparing(keyId, signIn) {
      spared.add(keyId);
      await signIn().finally(() => spared.delete(keyId));
    },
  };
}
