import { Mutex } from 'async-mutex';
import { failedWith } from '../../services/api/api-error';
import type { TidecallApi } from '../../services/api/tidecall-api';
import type { AccountState } from './account-state';
import type { Credential, CredentialStore } from './credential-store';

/** Sign-outs and account deletions that are done on the phone and not yet on the server. */
export interface PendingRevocations {
  /** Attempts each once, and resolves to whether none is left. Never rejects. */
  flush(): Promise<boolean>;
  /** Keeps a new credential from being revoked before `signIn` has made it the current one. */
  excludeDuring(credentialId: string, signIn: () => Promise<void>): Promise<void>;
}

interface Dependencies {
  account: AccountState;
  credentials: CredentialStore;
  createApi: (credentialId: string) => TidecallApi;
  wipeUserData: (userId: string) => Promise<void>;
}

export function createPendingRevocations(dependencies: Dependencies): PendingRevocations {
  const { account, createApi, credentials, wipeUserData } = dependencies;
  const mutex = new Mutex();
  const excludedIds = new Set<string>();
  const isPending = ({ id }: Credential) =>
    id !== account.get().current?.credentialId && !excludedIds.has(id);

  async function revokeCredential({ id, userId, refreshToken }: Credential) {
    const api = createApi(id);
    const isDeletion = account.get().pendingDeletions.includes(id);
    // The app may have been killed before it finished the wipe.
    if (isDeletion) await wipeUserData(userId);
    try {
      await (isDeletion ? api.deleteAccount() : api.logout(refreshToken));
    } catch (error) {
      // `account_deleted` means that an earlier attempt succeeded, and only its response was lost.
      if (!failedWith(error, 'not_signed_in', 'account_deleted')) throw error;
      if (isDeletion && failedWith(error, 'not_signed_in'))
        await account.update({ deletionFailed: true });
    }
    await credentials.remove(id);
    if (!isDeletion) return;
    const pendingDeletions = account.get().pendingDeletions.filter((other) => other !== id);
    await account.update({ pendingDeletions });
  }

  async function revokeAll() {
    const pending = (await credentials.list()).filter(isPending);
    // Otherwise a kill could leave a revoked credential stored as the current one.
    await account.waitUntilSaved();
    const results = await Promise.allSettled(pending.map(revokeCredential));
    return results.every(({ status }) => status === 'fulfilled');
  }

  return {
    flush: () => mutex.runExclusive(revokeAll).catch(() => false),
    async excludeDuring(credentialId, signIn) {
      excludedIds.add(credentialId);
      await signIn().finally(() => excludedIds.delete(credentialId));
    },
  };
}
