import { createPhotoResizer } from '@tidecall/app/src/services/photo-resizer/create-photo-resizer';

/** The phone's resizer, with blobs for temporary files. */
export const browserPhotoResizer = createPhotoResizer({
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  discard: (uri) => URL.revokeObjectURL(uri),
});
