import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { cleanUpPhotos, schedulePhotoCleanup } from './photo-cleanup';

export { photoCleanupJob as tidyPhotosJob } from './photo-cleanup';
export const tidyPhotos = (context: ServerContext, id: string) => cleanUpPhotos(context, [id]);
export const tidyPhotosLater = (db: Database, id: string) => schedulePhotoCleanup(db, [id]);
