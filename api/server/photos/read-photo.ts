import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Caller } from '../middleware/authenticate';
import { readReport } from '../reports/read-report';

/** The best copy so far, for the report's owner or a reviewer. */
export async function readPhoto(
  { db, photoStore }: ServerContext,
  caller: Caller,
  { id, photoId }: { id: string; photoId: string },
) {
  async function read() {
    const { photos } = await readReport(db, caller, id);
    const photo = photos.find((listed) => listed.id === photoId);
    if (!photo?.storageKey) throw new ApiError('not_found');
    const jpeg = await photoStore.get(photo.storageKey);
    return jpeg && { jpeg, stored: photo.stored };
  }
  // The full photo can replace a preview between the reading of the row and of the file.
  const found = (await read()) ?? (await read());
  if (!found) throw new ApiError('not_found');
  return found;
}
