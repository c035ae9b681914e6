import type { Exif } from '@tidecall/app/src/services/photo-library/photo-library';
import ExifReader from 'exifreader';

interface Tag {
  value: unknown;
  description: string;
}

/** ExifReader wraps text in an array, and gives a rational as `[numerator, denominator]`. */
function toPickerValue({ value }: Tag): unknown {
  if (!Array.isArray(value)) return value;
  const [first, second] = value as unknown[];
  if (typeof first === 'string') return first;
  const isRational = value.length === 2 && typeof first === 'number' && typeof second === 'number';
  return isRational ? first / second : value;
}

/** Every EXIF, TIFF and GPS tag of a file, flat, as the iOS picker gives them. */
export function readPickerExif(bytes: ArrayBuffer): Exif {
  try {
    const { exif, gps } = ExifReader.load(bytes, { expanded: true });
    const tags = { ...exif } as Record<string, Tag>;
    return {
      ...Object.fromEntries(Object.entries(tags).map(([name, tag]) => [name, toPickerValue(tag)])),
      GPSLatitude: gps?.Latitude && Math.abs(gps.Latitude),
      GPSLongitude: gps?.Longitude && Math.abs(gps.Longitude),
      GPSTimeStamp: tags.GPSTimeStamp?.description,
    };
  } catch {
    // Not an image. The resizer reports that.
    return {};
  }
}
