import { PHOTO_LONG_EDGE_PX, PREVIEW_LONG_EDGE_PX } from '@tidecall/core/reports/limits';
import type { DraftPhoto } from '../../models/form/report-form';
import type { PhotoFiles } from '../../services/files/photo-files';
import type { PhotoResizer } from '../../services/photo-resizer/photo-resizer';
import type { Random } from '../../services/random/random';

type StoredPhoto = Pick<DraftPhoto, 'id' | 'fileName' | 'previewFileName' | 'width' | 'height'>;

interface Dependencies {
  photoResizer: PhotoResizer;
  files: Pick<PhotoFiles, 'keep'>;
  random: Random;
}

const FULL = { longEdgePx: PHOTO_LONG_EDGE_PX, maxBytes: 1_000_000 };
const PREVIEW = { longEdgePx: PREVIEW_LONG_EDGE_PX, maxBytes: 40_000 };

/**
 * Turns the temporary image at `uri` into a photo and its preview, both out of the cache.
 * If it rejects, the image is still there for a retry.
 */
export async function storePhoto(
  uri: string,
  { photoResizer, files, random }: Dependencies,
): Promise<StoredPhoto> {
  const full = await photoResizer.fit(uri, FULL);
  const preview = await photoResizer.fit(full.uri, PREVIEW);
  const id = random.uuid();
  const names = { fileName: `${id}.jpg`, previewFileName: `${id}-preview.jpg` };
  await files.keep(full.uri, names.fileName);
  await files.keep(preview.uri, names.previewFileName);
  photoResizer.discard(uri);
  return { id, ...names, width: full.width, height: full.height };
}
