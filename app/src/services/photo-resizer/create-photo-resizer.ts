import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Jpeg, PhotoResizer } from './photo-resizer';

interface TemporaryFiles extends Pick<PhotoResizer, 'discard'> {
  sizeOf(uri: string): Promise<number>;
}

const QUALITIES = [0.8, 0.65, 0.5, 0.35];
const SHRINK_STEP = 0.85;

const longEdgeOf = ({ width, height }: ImageRef) => Math.max(width, height);

async function render(source: string | ImageRef, size?: { width: number } | { height: number }) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** The manipulator stretches when given both sides. */
function shrunk(image: ImageRef, edgePx: number) {
  return render(image, image.width >= image.height ? { width: edgePx } : { height: edgePx });
}

export function createPhotoResizer({ sizeOf, discard }: TemporaryFiles): PhotoResizer {
  async function encodeWithin(image: ImageRef, maxBytes: number): Promise<Jpeg | null> {
    for (const compress of QUALITIES) {
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      if ((await sizeOf(uri)) <= maxBytes) return { uri, width, height };
      discard(uri);
    }
    return null;
  }

  return {
    discard,
    async fit(uri, { longEdgePx, maxBytes }) {
      // Cameras and pickers may report a sideways size, so it is read from the upright pixels.
      const upright = await render(uri);
      try {
        // Glittering water can be too detailed for any quality, and then gives up pixels.
        for (let edgePx = Math.min(longEdgePx, longEdgeOf(upright)); ; edgePx *= SHRINK_STEP) {
          const image =
            edgePx < longEdgeOf(upright) ? await shrunk(upright, Math.round(edgePx)) : upright;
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
