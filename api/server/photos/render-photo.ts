import pLimit from 'p-limit';
import sharp from 'sharp';
import { createValidationError } from '../http/api-error';
import { MAX_PHOTO_PIXELS } from '../limits/sizes';
import { drawStamp, type Size } from './stamp';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const THUMB_LONG_EDGE_PX = 320;
const THUMB_QUALITY = 70;

// A progressive JPEG is decoded whole, at 6 bytes a pixel, which each thread's allocator then keeps.
const MAX_PROGRESSIVE_PIXELS = 13_000_000;
// Progressive photos, and any over this size, are rendered one at a time.
const HUGE_PIXELS = 5_000_000;
const renderAlone = pLimit(1);
const thumbInTurn = pLimit(2);

// Each photo is seen once, so a cache would only hold memory.
sharp.cache(false);

function refuse(): never {
  throw createValidationError({ file: 'not_a_jpeg' });
}

function fitted({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** An upload made upright, no longer than `longEdge`, stamped, and rid of all its metadata. */
export async function renderPhoto(upload: Buffer, longEdge: number, stamp: string[]) {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) refuse();
  // Whole files from real cameras raise warnings. One that is cut short is an error.
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient: upright, isProgressive } = await image.metadata().catch(refuse);
  const pixels = upright.width * upright.height;
  const maxPixels = isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PHOTO_PIXELS;
  if (pixels > maxPixels) throw createValidationError({ file: 'too_many_pixels' });

  const size = fitted(upright, longEdge);
  image.resize({ ...size, fit: 'fill' }).composite([await drawStamp(stamp, size)]);
  const encode = () => image.jpeg().toBuffer().catch(refuse);
  return {
    size,
    jpeg: await (isProgressive || pixels > HUGE_PIXELS ? renderAlone(encode) : encode()),
  };
}

export function renderThumb(jpeg: Buffer): Promise<Buffer> {
  return thumbInTurn(() =>
    sharp(jpeg)
      .resize(THUMB_LONG_EDGE_PX, THUMB_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: THUMB_QUALITY })
      .toBuffer(),
  );
}
