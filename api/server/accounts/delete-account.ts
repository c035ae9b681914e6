import { deleteAlertsOfUser } from '../alerts/outbox';
import type { ServerContext } from '../context';
import { lockUser } from '../db/locks';
import { dropJobsOfUser } from '../jobs/job';
import { cleanUpPhotos } from '../photos/photo-cleanup';
import { deleteReportsOfUser, redactLinkedTeamNotes } from '../reports/delete-report';
import { deleteSessionsOfUser } from './sessions';

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await redactLinkedTeamNotes(context, userId);
  const reportIdsWithPhotos = await context.db.transaction().execute(async (trx) => {
    const reportIds = await deleteReportsOfUser(trx, await lockUser(trx, userId), context.clock());
    await deleteSessionsOfUser(trx, userId, context.clock());
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await deleteAlertsOfUser(trx, userId);
    await dropJobsOfUser(trx, userId);
    return reportIds;
  });
  await cleanUpPhotos(context, reportIdsWithPhotos);
}
