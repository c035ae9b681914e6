import { uuidString } from '@tidecall/core/base-schemas';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { defineJob } from '../jobs/job';
import { enqueueAlertCheck } from './alert-check';
import { addPendingAlerts, withAlertLock, type PendingAlert } from './outbox';
import { recipientSchema } from './send-alerts';
import { summarySchema } from './summary';

const payloadSchema = v.union([
  v.object({ ...recipientSchema.entries, alertId: uuidString }),
  v.object({ ...recipientSchema.entries, withdrawn: summarySchema }),
]);
type Payload = v.InferOutput<typeof payloadSchema>;

/** Returns undefined if a later announcement has superseded the one in `payload`. */
async function findPendingAlert(db: Database, payload: Payload): Promise<PendingAlert | undefined> {
  if ('withdrawn' in payload) {
    const { withdrawn } = payload;
    return { reportId: withdrawn.id, kind: 'withdrawn', withdrawnSummary: withdrawn };
  }
  return db
    .selectFrom('alerts')
    .select(['reportId', 'kind'])
    .where('id', '=', payload.alertId)
    .$narrowType<{ kind: PendingAlert['kind'] }>()
    .executeTakeFirst();
}

function moveToOutbox(payload: Payload, { db }: ServerContext): Promise<void> {
  const { userId, channel } = payload;
  return withAlertLock(db, async (trx) => {
    const alert = await findPendingAlert(trx, payload);
    if (alert) await addPendingAlerts(trx, [{ userId, channel, ...alert }]);
  });
}

/** Release 1.0.0 queued these, and some may still be waiting at the upgrade. */
export const LEGACY_JOBS = [
  defineJob('check_incident', v.object({ reportId: uuidString }), ({ reportId }, { db }) =>
    enqueueAlertCheck(db, [reportId]),
  ),
  defineJob('mail_alert', payloadSchema, moveToOutbox, 'mail'),
  defineJob('push_alert', payloadSchema, moveToOutbox, 'push'),
];
