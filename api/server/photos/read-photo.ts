import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Caller } from '../middleware/authenticate';
import { readReport } from '../reports/read-report';
import { recordFilePresence } from './lost-photos';

/** The best copy so far, for the report's owner or a reviewer. */
export async function readPhoto(
  context: ServerContext,
  caller: Caller,
  { id: reportId, photoId }: { id: string; photoId: string },
) {
  const { db, photoStore } = context;
  // Throws unless `caller` may read the report.
  await readReport(db, caller, reportId);

  async function readCurrentFile() {
    const photo = await db
      .selectFrom('reportPhotos')
      .select(['reportId', 'id', 'stored', 'storageKey'])
      .where((eb) => eb.and({ reportId, id: photoId }))
      .executeTakeFirst();
    if (!photo?.storageKey) throw new ApiError('not_found');
    const jpeg = await photoStore.get(photo.storageKey);
    await recordFilePresence(context, photo, Boolean(jpeg?.length));
    return jpeg?.length ? { jpeg, stored: photo.stored } : undefined;
  }
  // The full photo can replace a preview between the reading of the row and of the file.
  const found = (await readCurrentFile()) ?? (await readCurrentFile());
  if (!found) throw new ApiError('not_found');
  return found;
}
