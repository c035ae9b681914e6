import { Image, type ImageRef as DecodedImage } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Jpeg, PhotoResizer } from './photo-resizer';

interface TemporaryFiles extends Pick<PhotoResizer, 'discard'> {
  readBytes(uri: string): Promise<Uint8Array>;
}

const QUALITIES = [0.8, 0.65, 0.5, 0.35];
const SHRINK_STEP = 0.85;

const getLongEdge = ({ width, height }: ImageRef) => Math.max(width, height);

async function renderImage(
  source: DecodedImage | ImageRef,
  size?: { width: number } | { height: number },
) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** The manipulator stretches when given both sides. */
function shrinkImage(image: ImageRef, edgePx: number) {
  return renderImage(image, image.width >= image.height ? { width: edgePx } : { height: edgePx });
}

/** Downsamples while decoding. The manipulator would decode at full size: 200 MB for 50 MP. */
async function loadUpright(uri: string, maxEdgePx: number): Promise<ImageRef> {
  const decoded = await Image.loadAsync(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
  try {
    // loadAsync always caches on disk, where a copy would outlive the report's deletion.
    await Image.clearDiskCache();
    return await renderImage(decoded);
  } finally {
    decoded.release();
  }
}

function hasEndOfImageMarker(jpeg: Uint8Array): boolean {
  return jpeg[jpeg.length - 2] === 0xff && jpeg[jpeg.length - 1] === 0xd9;
}

export function createPhotoResizer({ readBytes, discard }: TemporaryFiles): PhotoResizer {
  async function encodeWithin(image: ImageRef, maxBytes: number): Promise<Jpeg | null> {
    for (const compress of QUALITIES) {
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      const bytes = await readBytes(uri);
      const isComplete = hasEndOfImageMarker(bytes);
      if (isComplete && bytes.length <= maxBytes) return { uri, width, height };
      discard(uri);
      // On Android, saveAsync ignores a failed write.
      if (!isComplete) throw new Error(`JPEG truncated at ${bytes.length} bytes: the disk is full`);
    }
    return null;
  }

  return {
    discard,
    async fit(uri, { longEdgePx, maxBytes }) {
      // Cameras and pickers may report a sideways size, so it is read from the upright pixels.
      const upright = await loadUpright(uri, longEdgePx);
      try {
        // Glittering water can be too detailed for any quality, and then gives up pixels.
        for (let edgePx = Math.min(longEdgePx, getLongEdge(upright)); ; edgePx *= SHRINK_STEP) {
          const image =
            edgePx < getLongEdge(upright)
              ? await shrinkImage(upright, Math.round(edgePx))
              : upright;
          const jpeg = await encodeWithin(image, maxBytes).finally(() => {
            if (image !== upright) image.release();
          });
          if (jpeg) return jpeg;
        }
      } finally {
        upright.release();
      }
    },
  };
}
