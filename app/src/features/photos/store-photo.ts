import { PHOTO_LONG_EDGE_PX, PREVIEW_LONG_EDGE_PX } from '@tidecall/core/reports/limits';
import type { DraftPhoto } from '../../models/form/report-form';
import type { PhotoFiles } from '../../services/files/photo-files';
import type { PhotoResizer } from '../../services/photo-resizer/photo-resizer';
import type { Random } from '../../services/random/random';

export type StoredPhoto = Omit<DraftPhoto, 'takenAt' | 'lat' | 'lng' | 'locationEstimated'>;

interface Tools {
  photoResizer: PhotoResizer;
  files: PhotoFiles;
  random: Random;
}

const FULL = { longEdgePx: PHOTO_LONG_EDGE_PX, maxBytes: 1_000_000 };
const PREVIEW = { longEdgePx: PREVIEW_LONG_EDGE_PX, maxBytes: 40_000 };

/** Turns a temporary image into a photo and its preview, both out of the cache. */
export async function storePhoto(
  uri: string,
  { photoResizer, files, random }: Tools,
): Promise<StoredPhoto> {
  const full = await photoResizer.fit(uri, FULL).finally(() => photoResizer.discard(uri));
  const preview = await photoResizer.fit(full.uri, PREVIEW);
  const id = random.uuid();
  const names = { fileName: `${id}.jpg`, previewFileName: `${id}-preview.jpg` };
  await files.keep(full.uri, names.fileName);
  await files.keep(preview.uri, names.previewFileName);
  return { id, ...names, width: full.width, height: full.height };
}
