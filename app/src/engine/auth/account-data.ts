import * as v from 'valibot';
import type { Database } from '../../services/database/database';
import type { Preferences } from '../../services/database/preferences';
import type { ReportOwnership } from '../reports/report-ownership';
import { ACCOUNT, type AccountState } from './account-state';

/** The reports that `hide` left in view as ownerless ones, so that they can still be sent. */
const getReleasedIdsPreference = (userId: string) => ({
  key: `reports.releasedIds.${userId}`,
  schema: v.array(v.string()),
});

/** Hides or wipes what the phone holds of a deleted account. */
export interface AccountData {
  /** For an account that was deleted elsewhere: signs it out, and lists it for `wipeHidden`. */
  hide(userId: string): Promise<void>;
  wipeHidden(): Promise<void>;
  /** Idempotent. Reports made while signed out stay, since they may be someone else's. */
  wipe(userId: string): Promise<void>;
  /** The write-ahead log holds deleted and replaced rows until it is truncated. */
  truncateLog(): Promise<unknown>;
}

interface Dependencies {
  account: AccountState;
  database: Database;
  ownership: ReportOwnership;
  preferences: Preferences;
}

export function createAccountData(dependencies: Dependencies): AccountData {
  const { account, database, ownership, preferences } = dependencies;
  const truncateLog = () => database.all('PRAGMA wal_checkpoint(TRUNCATE)');

  async function wipeUser(userId: string) {
    const releasedIds = getReleasedIdsPreference(userId);
    await ownership.reclaimReports(userId, preferences.get(releasedIds) ?? []);
    await preferences.set(releasedIds, undefined);
    // Matching on values covers every feature's preferences, with no list of keys to keep in step.
    const ids = [userId, ...(await ownership.listOwnedIds(userId))];
    await preferences.removeWhere(
      (key, json) => key !== ACCOUNT.key && ids.some((id) => json.includes(id)),
    );
    await ownership.wipeOwned(userId);
    const deletedUserIds = account.get().deletedUserIds.filter((id) => id !== userId);
    await account.update({ deletedUserIds });
    await truncateLog();
  }

  return {
    async hide(userId) {
      const { current, deletedUserIds } = account.get();
      if (current?.user.id !== userId) return;
      // The release is queued first and not awaited, so no autosave can run between the two.
      const [releasedIds] = await Promise.all([
        ownership.releaseEdited(userId),
        account.update({ current: null, deletedUserIds: [...deletedUserIds, userId] }),
      ]);
      await preferences.set(getReleasedIdsPreference(userId), releasedIds);
    },
    async wipeHidden() {
      for (const userId of account.get().deletedUserIds) await wipeUser(userId);
    },
    wipe: wipeUser,
    truncateLog,
  };
}
