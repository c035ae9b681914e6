import type { PhotoResizer } from '@tidecall/app/src/services/photo-resizer/photo-resizer';

/** Gives a uri that names its source and size. */
export function createFakePhotoResizer(): PhotoResizer {
  return {
    fit: async (uri, { longEdgePx }) => ({
      uri: `${uri}@${longEdgePx}`,
      width: longEdgePx,
      height: longEdgePx * 0.75,
    }),
    discard: () => undefined,
  };
}
