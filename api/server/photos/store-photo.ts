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
import { renderPhoto } from './render-photo';
import { stampLines } from './stamp';
import { tidyPhotos, tidyPhotosLater } from './tidy-photos';

// Only the uploads whose turn it is are in memory, and a preview never waits behind full photos.
const KINDS = {
  preview: { longEdge: PREVIEW_LONG_EDGE_PX, inTurn: pLimit(1) },
  full: { longEdge: PHOTO_LONG_EDGE_PX, inTurn: pLimit(2) },
};

interface Upload {
  userId: string;
  reportId: string;
  id: string;
  kind: PhotoKind;
  readFile: () => Promise<Buffer>;
}

async function findListed(db: Database, { userId, reportId, id, kind }: Upload) {
  const report = await findOwnReport(db, userId, reportId);
  if (!report) throw new ApiError('not_found');
  if (report === 'deleted') throw new ApiError('report_deleted');
  const photo = report.photos.find((listed) => listed.id === id);
  if (!photo) throw new ApiError('photo_not_listed');
  return { report, photo, keyOfAsGood: improvesOn(photo.stored, kind) ? null : photo.storageKey };
}

/** Gives the key of the best copy held. A repeat or a late preview changes nothing. */
export async function storePhoto(context: ServerContext, upload: Upload): Promise<string> {
  const { db, clock, photoStore } = context;
  const { userId, reportId, id, kind } = upload;
  const before = await findListed(db, upload);
  if (before.keyOfAsGood) return before.keyOfAsGood;

  const { longEdge, inTurn } = KINDS[kind];
  const stamp = stampLines(before.photo, before.report);
  const [{ jpeg, size }] = await inTurn(async () =>
    Promise.all([
      renderPhoto(await upload.readFile(), longEdge, stamp),
      // Committed ahead of the file, in case the file is written and its row is not.
      tidyPhotosLater(db, reportId),
    ]),
  );

  const stored = await asUser(db, userId, async (trx) => {
    await lockReport(trx, reportId);
    // Rendering held no lock, so anything may have happened to the report.
    const { report, photo, keyOfAsGood } = await findListed(trx, upload);
    if (keyOfAsGood) return { storageKey: keyOfAsGood };

    const storageKey = `${reportId}/${id}.${kind}.jpg`;
    await photoStore.put(storageKey, jpeg);
    await trx
      .updateTable('reportPhotos')
      .set({ stored: kind, storageKey, ...(kind === 'full' && size) })
      .where((eb) => eb.and({ reportId, id }))
      .execute();
    await submitIfComplete(trx, report, clock());
    return { storageKey, replaced: photo.storageKey };
  });
  if (stored.replaced) await tidyPhotos(context, reportId);
  return stored.storageKey;
}
