import { hongKongClock } from '@tidecall/core/time';
import sharp from 'sharp';
import { makeJpeg } from '../../support/samples';
import type { Phone } from './phone';

const formatExifDegrees = (degrees: number) => `${Math.round(degrees * 1e6)}/1000000 0/1 0/1`;

/** Returns a JPEG with the EXIF time, offset and optional GPS tags of a camera in Hong Kong. */
export async function makeLibraryPhoto({
  takenAt = Date.now(),
  gps = null,
  orientation = 1,
  ...pixels
}) {
  const { date, time } = hongKongClock(takenAt);
  return sharp(await makeJpeg(pixels))
    .withMetadata({ orientation })
    .withExifMerge({
      IFD2: {
        DateTimeOriginal: `${date.replaceAll('-', ':')} ${time}`,
        OffsetTimeOriginal: '+08:00',
      },
      ...(gps && {
        IFD3: {
          GPSLatitudeRef: 'N',
          GPSLatitude: formatExifDegrees(gps.lat),
          GPSLongitudeRef: 'E',
          GPSLongitude: formatExifDegrees(gps.lng),
        },
      }),
    })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** On Capture. */
export async function pickFromLibrary({ page, tap }: Phone, files: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Pick from library')]);
  await chooser.setFiles(
    files.map((buffer, index) => ({ name: `IMG_${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
