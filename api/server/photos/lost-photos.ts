import { PHOTO_KINDS, type StoredLevel } from '@tidecall/core/reports/vocabulary';
import { DAY_MS } from '@tidecall/core/time';
import type { ServerContext } from '../context';
import { lockReport } from '../db/locks';
import { submitIfComplete } from '../reports/change-state';
import { findReport } from '../reports/sql/reports';
import { buildStorageKey } from './photo-cleanup';

/** How long a phone keeps its full-size copy, and so can upload it again. */
const RECOVERY_PERIOD_MS = 30 * DAY_MS;

interface PhotoRow {
  reportId: string;
  id: string;
  stored: StoredLevel;
  storageKey: string | null;
}

/**
 * Makes `stored` say whether the photo's file exists, so that the phone uploads a lost one again.
 * The row keeps its `storageKey`, in case the disk was only unmounted.
 */
export async function recordFilePresence(
  { db, clock, logger }: ServerContext,
  { reportId, id, stored, storageKey }: PhotoRow,
  isPresent: boolean,
): Promise<void> {
  // No kind matches while a re-stamped photo has the file of the one that it replaces.
  const kind = PHOTO_KINDS.find((kind) => buildStorageKey(reportId, id, kind) === storageKey);
  if (!kind || stored === (isPresent ? kind : 'none')) return;

  await db.transaction().execute(async (trx) => {
    await lockReport(trx, reportId);
    const report = await findReport(trx, reportId);
    if (!report?.photos.some((photo) => photo.storageKey === storageKey)) return;
    await trx
      .updateTable('reportPhotos')
      .set({ stored: isPresent ? kind : 'none' })
      .where((eb) => eb.and({ reportId, id }))
      .execute();
    await submitIfComplete(trx, report, clock());
    if (!isPresent) logger.warn({ storageKey }, 'A photo file is missing from PHOTO_DIR');
  });
}

/** Checks the file of each photo that a phone may still hold. */
export async function findLostPhotos(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const { db, clock, photoStore } = context;
  const photos = await db
    .selectFrom('reportPhotos')
    .innerJoin('reports', 'reports.id', 'reportPhotos.reportId')
    .select(['reportId', 'reportPhotos.id', 'stored', 'storageKey'])
    .where('reports.updatedAt', '>', new Date(clock().getTime() - RECOVERY_PERIOD_MS))
    .execute();
  for (const photo of photos) {
    if (signal?.aborted) return;
    if (!photo.storageKey) continue;
    await recordFilePresence(context, photo, await photoStore.has(photo.storageKey));
  }
}
