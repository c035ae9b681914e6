import type { Coordinates } from '@tidecall/core/position/coordinates';
import { PHOTO_LONG_EDGE_PX, PREVIEW_LONG_EDGE_PX } from '@tidecall/core/reports/limits';
import { improvesOn } from '@tidecall/core/reports/revision-rules';
import type { PhotoKind } from '@tidecall/core/reports/vocabulary';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser, lockReport } from '../db/locks';
import { ApiError } from '../http/api-error';
import { submitIfComplete } from '../reports/change-state';
import { findOwnReport } from '../reports/read-report';
import type { StoredReport } from '../reports/sql/reports';
import { recordFilePresence } from './lost-photos';
import { buildStorageKey, cleanUpPhotos, schedulePhotoCleanup } from './photo-cleanup';
import { renderPhoto } from './render-photo';
import { buildStampLines, type Size } from './stamp';

// Only the uploads being rendered are in memory, and a preview never waits behind full photos.
const RENDER_OPTIONS = {
  preview: { longEdge: PREVIEW_LONG_EDGE_PX, limit: pLimit(1) },
  full: { longEdge: PHOTO_LONG_EDGE_PX, limit: pLimit(2) },
};

interface PhotoTarget {
  userId: string;
  reportId: string;
  id: string;
  kind: PhotoKind;
}

/** `existingKey` is set if the server holds a copy at least as good as `kind`. */
async function findListedPhoto(db: Database, { userId, reportId, id, kind }: PhotoTarget) {
  const report = await findOwnReport(db, userId, reportId);
  if (!report) throw new ApiError('not_found', { values: { reportId } });
  if (report === 'deleted') throw new ApiError('report_deleted', { values: { reportId } });
  const photo = report.photos.find((listed) => listed.id === id);
  if (!photo) throw new ApiError('photo_not_listed', { values: { photoId: id } });
  return { report, photo, existingKey: improvesOn(photo.stored, kind) ? null : photo.storageKey };
}

/** Throws unless `target.userId` may upload this photo. A lost file does not count as existing. */
export async function checkPhotoTarget(context: ServerContext, target: PhotoTarget) {
  const listing = await findListedPhoto(context.db, target);
  if (!listing.existingKey || (await context.photoStore.has(listing.existingKey))) return listing;
  await recordFilePresence(context, listing.photo, false);
  return { ...listing, existingKey: null };
}

/** For a photo with no position of its own: its update's, or else its report's. */
function getFallbackPosition(report: StoredReport, entryId: string | null): Coordinates {
  const updates = report.entries.filter((entry) => entry.kind === 'update');
  const update = updates.find(({ id }) => id === entryId);
  return { lat: update?.lat ?? report.lat, lng: update?.lng ?? report.lng };
}

/** Returns the photo's storage key after the change. */
function updatePhotoRow(
  { db, clock }: ServerContext,
  target: PhotoTarget,
  changes: { storageKey: string } & Partial<Size>,
): Promise<string> {
  const { userId, reportId, id, kind } = target;
  return asUser(db, userId, async (trx) => {
    await lockReport(trx, reportId);
    // No lock was held until now, so anything may have happened to the report.
    const { report, existingKey } = await findListedPhoto(trx, target);
    if (existingKey) return existingKey;
    await trx
      .updateTable('reportPhotos')
      .set({ stored: kind, ...changes })
      .where((eb) => eb.and({ reportId, id }))
      .execute();
    await submitIfComplete(trx, report, clock());
    return changes.storageKey;
  });
}

/**
 * Returns the key of the best copy held. A repeat or a late preview changes nothing. The file is
 * written outside any transaction, so a hung disk holds no lock and no database connection.
 */
export async function storePhoto(
  context: ServerContext,
  { readFile, ...target }: PhotoTarget & { readFile: () => Promise<Buffer> },
): Promise<string> {
  const { db, photoStore } = context;
  const { reportId, id, kind } = target;
  const { report, photo, existingKey } = await checkPhotoTarget(context, target);
  if (existingKey) return existingKey;

  const { longEdge, limit } = RENDER_OPTIONS[kind];
  const stampLines = buildStampLines(photo, getFallbackPosition(report, photo.entryId));
  const { jpeg, size } = await limit(async () =>
    renderPhoto(await readFile(), longEdge, stampLines),
  );

  // Committed ahead of the file, in case the file is written and its row is not.
  await schedulePhotoCleanup(db, [reportId]);
  const storageKey = buildStorageKey(reportId, id, kind);
  try {
    await photoStore.put(storageKey, jpeg).catch(async (error: unknown) => {
      // Cleanup removes a half-written file that a deletion or a better copy has made useless.
      if (!(await findListedPhoto(db, target)).existingKey) throw error;
    });
    const changes = { storageKey, ...(kind === 'full' && size) };
    return await updatePhotoRow(context, target, changes);
  } finally {
    await cleanUpPhotos(context, [reportId]);
  }
}
