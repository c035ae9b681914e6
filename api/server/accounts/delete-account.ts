import { deletionOutcome } from '@tidecall/core/reports/state-machine';
import type { ServerContext } from '../context';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { lockUser } from '../db/locks';
import { dropJobsOfUser } from '../jobs/job';
import { tidyPhotos, tidyPhotosLater } from '../photos/tidy-photos';
import { anonymiseReports, eraseReports } from '../reports/delete-report';
import { collectPersonalDetails, redactHistoryNotes } from '../reports/redact-notes';

/** Gives the ids of the reports that had photos. */
async function eraseAccount(trx: Database, userId: string): Promise<Set<string>> {
  const user = await lockUser(trx, userId);
  const reports = await trx
    .selectFrom('reports')
    .select(['id', 'state', 'contactName', 'contactPhone'])
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  const idsToBe = (outcome: ReturnType<typeof deletionOutcome>) =>
    reports.filter(({ state }) => deletionOutcome(state) === outcome).map(({ id }) => id);
  const [erased, kept] = [idsToBe('erased'), idsToBe('anonymised')];

  const photos = await trx
    .deleteFrom('reportPhotos')
    .where('reportId', '=', anyOf([...erased, ...kept]))
    .returning('reportId')
    .execute();
  const hadPhotos = new Set(photos.map(({ reportId }) => reportId));
  for (const reportId of hadPhotos) await tidyPhotosLater(trx, reportId);

  await eraseReports(trx, erased);
  await anonymiseReports(trx, kept, userId);
  await trx.updateTable('reports').set({ notes: '' }).where('id', '=', anyOf(kept)).execute();
  await redactHistoryNotes(trx, collectPersonalDetails(user, reports), {
    reportIds: kept,
    authorIds: [userId],
  });
  await dropJobsOfUser(trx, userId);
  await trx.deleteFrom('users').where('id', '=', userId).execute();
  return hadPhotos;
}

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const hadPhotos = await context.db.transaction().execute((trx) => eraseAccount(trx, userId));
  for (const reportId of hadPhotos) await tidyPhotos(context, reportId);
}
