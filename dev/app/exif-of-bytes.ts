import type { Exif } from '@tidecall/app/src/services/photo-library/photo-library';
import ExifReader from 'exifreader';

const TEXT_TAGS = [
  'DateTimeOriginal',
  'DateTimeDigitized',
  'OffsetTimeOriginal',
  'GPSLatitudeRef',
  'GPSLongitudeRef',
  'GPSDateStamp',
];

/** A file's tags, flat, as a phone's picker gives them. */
export function exifOfBytes(bytes: ArrayBuffer): Exif {
  try {
    const { exif, gps } = ExifReader.load(bytes, { expanded: true });
    const tags = { ...exif } as Partial<Record<string, { value: unknown[]; description: string }>>;
    return {
      ...Object.fromEntries(TEXT_TAGS.map((name) => [name, tags[name]?.value[0]])),
      GPSLatitude: gps?.Latitude,
      GPSLongitude: gps?.Longitude,
      GPSTimeStamp: tags.GPSTimeStamp?.description,
      GPSHPositioningError: tags.GPSHPositioningError?.value.join('/'),
    };
  } catch {
    return {};
  }
}
