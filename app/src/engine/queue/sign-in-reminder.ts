import * as v from 'valibot';
import { getSenderId } from '../../models/session-state';
import type { Database } from '../../services/database/database';
import type { Preferences } from '../../services/database/preferences';
import type { AccountState } from '../auth/account-state';
import { selectVisibleReports } from '../reports/report-table';

const REMINDED_REPORT_IDS = { key: 'queue.remindedReportIds', schema: v.array(v.string()) };

/** Tells the user that there is signal, and that a report is waiting for them to sign in. */
export type SignInReminder = () => Promise<void> | void;

interface Dependencies {
  account: AccountState;
  database: Database;
  preferences: Preferences;
}

/** Reminds once for each report, however often the signal returns. */
export async function remindOnce(
  { account, database, preferences }: Dependencies,
  remind: SignInReminder,
) {
  const session = account.session.getState();
  if (getSenderId(session)) return;
  const viewerId = session.user?.id ?? null;
  const reports = await selectVisibleReports(database, viewerId, { filter: 'queued' });
  const queuedIds = reports.map(({ id }) => id);
  const remindedIds = preferences.get(REMINDED_REPORT_IDS) ?? [];
  if (queuedIds.every((id) => remindedIds.includes(id))) return;
  await remind();
  await preferences.set(REMINDED_REPORT_IDS, queuedIds);
}
