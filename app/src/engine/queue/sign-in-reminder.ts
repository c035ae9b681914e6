import { z } from 'zod';
import { getSenderId } from '../../models/session-state';
import type { Database } from '../../services/database/database';
import type { Preferences } from '../../services/database/preferences';
import type { AccountState } from '../auth/account-state';
import { VISIBLE, selectIds } from '../reports/report-table';

const REMINDED_OF = { key: 'outbox.remindedOf', schema: z.array(z.string()) };

/** Tells the person that there is signal, and that a report is waiting for them to sign in. */
export type SignInReminder = () => Promise<void> | void;

interface Parts {
  account: AccountState;
  database: Database;
  preferences: Preferences;
}

/** Reminds once for each report, however often the signal comes and goes. */
export async function remindOnce(
  { account, database, preferences }: Parts,
  remind: SignInReminder,
) {
  const session = account.session.getState();
  if (getSenderId(session)) return;
  const waiting = await selectIds(database, `backlog = 'record' AND ${VISIBLE}`, [
    session.user?.id ?? null,
  ]);
  const reminded = preferences.get(REMINDED_OF) ?? [];
  if (waiting.every((id) => reminded.includes(id))) return;
  await remind();
  await preferences.set(REMINDED_OF, waiting);
}
