import type { Submission } from '@tidecall/core/reports/request-schemas';
import { noteIncidentChanges } from '../alerts/incident-changes';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { tidyPhotosLater } from '../photos/tidy-photos';
import { submitIfComplete } from './change-state';
import type { StoredReport } from './read-report';

async function relistPhotos(trx: Database, { id: reportId, photos }: Submission) {
  const dropped = await trx
    .deleteFrom('reportPhotos')
    .where('reportId', '=', reportId)
    .where((eb) => eb.not(eb('id', '=', anyOf(photos.map(({ id }) => id)))))
    .returning('id')
    .execute();
  if (dropped.length > 0) await tidyPhotosLater(trx, reportId);
  if (photos.length === 0) return;

  // A photo that stays keeps the time and position that are stamped on it.
  await trx
    .insertInto('reportPhotos')
    .values(photos.map((photo, position) => ({ ...photo, reportId, position })))
    .onConflict((conflict) =>
      conflict
        .columns(['reportId', 'id'])
        .doUpdateSet((eb) => ({ position: eb.ref('excluded.position') })),
    )
    .execute();
}

export async function reviseReport(
  trx: Database,
  stored: StoredReport,
  sent: Submission,
  { observedAt, now }: { observedAt: string; now: Date },
): Promise<void> {
  // The code may already have been read out on the hotline, so no edit changes it.
  const { id, refCode, photos, ...fields } = sent;
  await trx
    .updateTable('reports')
    .set({ ...fields, observedAt, observedAtAsSent: sent.observedAt, updatedAt: now })
    .where('id', '=', id)
    .execute();
  await relistPhotos(trx, sent);
  await submitIfComplete(trx, stored, now);
  await noteIncidentChanges(trx, [id]);
}
