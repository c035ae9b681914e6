import { once } from 'node:events';
import { uuidString } from '@tidecall/core/base-schemas';
import { improvesOn } from '@tidecall/core/reports/revision-rules';
import { PHOTO_KINDS, type PhotoKind } from '@tidecall/core/reports/vocabulary';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { defineJob, enqueue } from '../jobs/job';
import { parseUploadId } from '../uploads/partial-files';

/** How long a response waits for files to be removed. */
const CLEANUP_WAIT_MS = 2 * SECOND_MS;

export function buildStorageKey(reportId: string, photoId: string, kind: PhotoKind): string {
  return `${reportId}/${photoId}.${kind}.jpg`;
}

/**
 * Removes each file of a report that no listed photo has or awaits. It holds no lock while it uses
 * the disk. Instead it lists the files before it reads the rows, so it never sees a file that is
 * newer than its row.
 */
async function removeUnusedFiles({ db, photoStore }: ServerContext, reportId: string) {
  const keys = await photoStore.listKeys(reportId);
  const uploadIds = await photoStore.partialFiles.listIds();
  const photos = await db
    .selectFrom('reportPhotos')
    .innerJoin('reports', 'reports.id', 'reportPhotos.reportId')
    .select(['reportPhotos.id', 'stored', 'storageKey', 'reports.userId'])
    .where('reportId', '=', reportId)
    .execute();

  const usedKeys = photos.flatMap(({ id, stored, storageKey }) => {
    const awaitedKinds = PHOTO_KINDS.filter((kind) => improvesOn(stored, kind));
    return awaitedKinds.map((kind) => buildStorageKey(reportId, id, kind)).concat(storageKey ?? []);
  });
  for (const key of keys) {
    // A file that is being written has a suffix after its key.
    if (!usedKeys.some((usedKey) => key.startsWith(usedKey))) await photoStore.remove(key);
  }
  if (photos.length === 0) await photoStore.removeDirectoryIfEmpty(reportId);

  for (const uploadId of uploadIds) {
    const target = parseUploadId(uploadId);
    if (target?.reportId !== reportId) continue;
    const photo = photos.find(({ id }) => id === target.photoId);
    const canBeResumed = photo && photo.userId !== null && photo.stored !== 'full';
    if (!canBeResumed) await photoStore.partialFiles.remove(uploadId);
  }
}

export const photoCleanupJob = defineJob(
  'tidy_photos',
  v.object({ reportId: uuidString }),
  ({ reportId }, context) => removeUnusedFiles(context, reportId),
  'photos',
);

/** Enqueues the jobs that finish the work if `cleanUpPhotos` fails, times out or never runs. */
export function schedulePhotoCleanup(db: Database, reportIds: string[]): Promise<void> {
  const jobs = [...new Set(reportIds)].map((reportId) =>
    photoCleanupJob.with({ reportId }, { key: `tidy:${reportId}`, delayMs: MINUTE_MS }),
  );
  return enqueue(db, ...jobs);
}

/** Call after the commit. Never rejects, and resolves within `CLEANUP_WAIT_MS`. */
export async function cleanUpPhotos(context: ServerContext, reportIds: string[]): Promise<void> {
  const deadline = AbortSignal.timeout(CLEANUP_WAIT_MS);
  async function removeUntilDeadline() {
    for (const reportId of reportIds) {
      if (!deadline.aborted) await removeUnusedFiles(context, reportId);
    }
  }
  await Promise.race([removeUntilDeadline(), once(deadline, 'abort')]).catch((err: unknown) =>
    context.logger.warn({ err }, 'Photo cleanup failed, and is left to its job'),
  );
}
