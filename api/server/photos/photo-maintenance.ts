import { DAY_MS, HOUR_MS } from '@tidecall/core/time';
import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';
import { findLostPhotos } from './lost-photos';

/** Counted from the last byte received. A fishing trip can keep a phone out of range for days. */
export const PARTIAL_UPLOAD_LIFE_MS = 7 * DAY_MS;

export async function removeExpiredUploads({ clock, photoStore }: ServerContext): Promise<void> {
  const { partialFiles } = photoStore;
  for (const id of await partialFiles.listIds()) {
    const modifiedAt = (await partialFiles.getStats(id))?.mtime.getTime() ?? 0;
    if (clock().getTime() - modifiedAt > PARTIAL_UPLOAD_LIFE_MS) await partialFiles.remove(id);
  }
}

/** Checks the photo disk now and every hour. Returns the function that stops that. */
export function startPhotoMaintenance(context: ServerContext): () => Promise<void> {
  const controller = new AbortController();
  const stopRepeating = repeat(HOUR_MS, context.logger, async () => {
    await context.photoStore.assertWritable().catch((err: unknown) => {
      context.logger.error({ err }, 'PHOTO_DIR is not writable, so uploads are refused with 503');
    });
    await removeExpiredUploads(context);
    if (!controller.signal.aborted) await findLostPhotos(context, controller.signal);
  });
  return async () => {
    controller.abort();
    // Not awaited, so that a hung disk does not delay a restart.
    void stopRepeating();
  };
}
