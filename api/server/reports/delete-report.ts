import { deletionOutcome } from '@tidecall/core/reports/state-machine';
import { sql } from 'kysely';
import { readProfile } from '../accounts/profile';
import { noteIncidentChanges } from '../alerts/incident-changes';
import type { ServerContext } from '../context';
import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import { asUser, lockReport } from '../db/locks';
import { tidyPhotos, tidyPhotosLater } from '../photos/tidy-photos';
import { findOwnReport } from './read-report';
import { collectPersonalDetails, redactHistoryNotes } from './redact-notes';
import { redactText } from './redact-text';

/** Leaves only the ids. The caller sees to the files. */
export async function eraseReports(trx: Database, ids: string[]): Promise<void> {
  await trx.deleteFrom('reports').where('id', '=', anyOf(ids)).execute();
  await sql`insert into deleted_reports (report_id) select unnest(${ids}::uuid[])`.execute(trx);
  await noteIncidentChanges(trx, ids);
}

export async function anonymiseReports(trx: Database, ids: string[], ownerId: string) {
  await trx
    .updateTable('reports')
    .set({ userId: null, contactName: '', contactPhone: '' })
    .where('id', '=', anyOf(ids))
    .execute();
  await trx
    .updateTable('stateChanges')
    .set({ byUserId: null })
    .where('reportId', '=', anyOf(ids))
    .where('byUserId', '=', ownerId)
    .execute();
}

export async function deleteReport(context: ServerContext, userId: string, reportId: string) {
  await asUser(context.db, userId, async (trx) => {
    await lockReport(trx, reportId);
    const report = await findOwnReport(trx, userId, reportId);
    if (report === 'deleted') return;

    if (!report) {
      await trx.insertInto('deletedReports').values({ reportId, userId }).execute();
    } else if (deletionOutcome(report.state) === 'anonymised') {
      await anonymiseReports(trx, [reportId], userId);
      const details = collectPersonalDetails(await readProfile(trx, userId), [report]);
      const notes = redactText(report.notes, details);
      await trx.updateTable('reports').set({ notes }).where('id', '=', reportId).execute();
      await redactHistoryNotes(trx, details, { reportIds: [reportId] });
    } else {
      await eraseReports(trx, [reportId]);
      await tidyPhotosLater(trx, reportId);
    }
  });
  await tidyPhotos(context, reportId);
}
