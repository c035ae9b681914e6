import { MINUTE_MS } from '@tidecall/core/time';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { lockReport } from '../db/locks';
import { defineJob, enqueue } from '../jobs/job';

const BEHIND_ALERTS = 10;

/** Removes each of a report's files that no row points to. */
export function tidyPhotos({ db, photoStore }: ServerContext, reportId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockReport(trx, reportId);
    const photos = await trx
      .selectFrom('reportPhotos')
      .select('storageKey')
      .where('reportId', '=', reportId)
      .execute();
    await photoStore.keepOnly(
      reportId,
      photos.flatMap(({ storageKey }) => storageKey ?? []),
    );
  });
}

export const tidyPhotosJob = defineJob(
  'tidy_photos',
  z.object({ reportId: z.uuid() }),
  ({ reportId }, context) => tidyPhotos(context, reportId),
);

/** A request tidies up before it answers. This job does so if the process dies first. */
export function tidyPhotosLater(db: Database, reportId: string): Promise<void> {
  const options = { key: `tidy:${reportId}`, delayMs: MINUTE_MS, priority: BEHIND_ALERTS };
  return enqueue(db, tidyPhotosJob.with({ reportId }, options));
}
