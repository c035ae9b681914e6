export { noteIncidentChanges as enqueueAlertCheck } from './incident-changes';
import type { Database } from '../db/database';

/** Call instead of `enqueueAlertCheck` when storing a report sent with `lastKnownState: "closed"`. */
export async function suppressAlert(trx: Database, reportId: string): Promise<void> {
  await trx.insertInto('suppressedAlerts').values({ reportId }).execute();
}
