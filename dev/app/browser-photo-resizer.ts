import { createPhotoResizer } from '@tidecall/app/src/services/photo-resizer/create-photo-resizer';

/** The phone's resizer, with blobs for temporary files. */
export const browserPhotoResizer = createPhotoResizer({
  sizeOf: async (uri) => (await (await fetch(uri)).blob()).size,
  discard: (uri) => URL.revokeObjectURL(uri),
});
