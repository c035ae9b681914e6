import type { ReportPhoto } from '@tidecall/core/reports/answer-schemas';
import type { ListedPhoto } from '@tidecall/core/reports/request-schemas';
import { anyOf } from '../../db/any-of';
import type { Database } from '../../db/database';
import type { CompleteRow } from '../../db/tables';
import { selectChildRows } from './child-rows';

export interface StoredPhoto extends ReportPhoto {
  /** Null for a photo of the report itself. */
  entryId: string | null;
}

export const PHOTOS = selectChildRows<StoredPhoto>('reportPhotos', 'position', {
  id: true,
  reportId: true,
  entryId: true,
  storageKey: true,
  stored: true,
  takenAt: true,
  lat: true,
  lng: true,
  locationEstimated: true,
  timeEstimated: true,
  replacesId: true,
  width: true,
  height: true,
});

/**
 * Stores the photo list of a report or of one update. A photo that is already listed keeps the time
 * and position stamped on it. A re-stamped copy inherits the storage key of the photo that it
 * replaces, as its preview, so that the file is served and kept until the copy is stored.
 */
export async function upsertPhotos(
  trx: Database,
  parent: Pick<StoredPhoto, 'reportId' | 'entryId'>,
  photos: ListedPhoto[],
  previousPhotos: StoredPhoto[],
): Promise<void> {
  if (photos.length === 0) return;
  const rows = photos.map((photo, position): CompleteRow<'reportPhotos'> => {
    const { replacesId = null } = photo;
    const storageKey = previousPhotos.find(({ id }) => id === replacesId)?.storageKey ?? null;
    const stored = storageKey ? 'preview' : 'none';
    return { ...photo, ...parent, replacesId, position, storageKey, stored };
  });
  await trx
    .insertInto('reportPhotos')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['reportId', 'id'])
        .doUpdateSet((eb) => ({ position: eb.ref('excluded.position') })),
    )
    .execute();
}

/** The stored level of each of the report's own photos. Those of its updates are left out. */
export function listStoredLevels(db: Database, reportId: string) {
  return db
    .selectFrom('reportPhotos')
    .select('stored')
    .where('reportId', '=', reportId)
    .where('entryId', 'is', null)
    .execute();
}

export async function deletePhotos(trx: Database, reportId: string, ids: string[]): Promise<void> {
  await trx
    .deleteFrom('reportPhotos')
    .where('reportId', '=', reportId)
    .where('id', '=', anyOf(ids))
    .execute();
}

/** Returns the ids of the reports that listed a photo. */
export async function deletePhotosOfReports(trx: Database, reportIds: string[]): Promise<string[]> {
  const photos = await trx
    .deleteFrom('reportPhotos')
    .where('reportId', '=', anyOf(reportIds))
    .returning('reportId')
    .execute();
  return [...new Set(photos.map(({ reportId }) => reportId))];
}
