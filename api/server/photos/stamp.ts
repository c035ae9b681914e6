import { createRequire } from 'node:module';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import { formatDecimalDegrees } from '@tidecall/core/position/format';
import type { ListedPhoto } from '@tidecall/core/reports/request-schemas';
import { HONG_KONG_OFFSET, hongKongClock } from '@tidecall/core/time';
import sharp, { type OverlayOptions } from 'sharp';

const FONT = 'Atkinson Hyperlegible Mono Bold';
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/atkinson-hyperlegible-mono/700Bold/AtkinsonHyperlegibleMono_700Bold.ttf',
);
const LETTER_WIDTH_EM = 0.64;
const PADDING_EM = 0.5;
const LONG_EDGE_EM = 56;
const MIN_PREFERRED_PX = 14;

export interface Size {
  width: number;
  height: number;
}

type StampedFields = Omit<ListedPhoto, 'id' | 'replacesId' | keyof Size>;

/** A photo with no position of its own is given the report's, as an estimate. */
export function buildStampLines(
  { takenAt, lat, lng, locationEstimated, timeEstimated }: StampedFields,
  report: Coordinates,
): string[] {
  const { date, time } = hongKongClock(takenAt);
  const own = lat !== null && lng !== null && { lat, lng };
  const estimates = [
    ...(own && !locationEstimated ? [] : ['position']),
    ...(timeEstimated ? ['time'] : []),
  ];
  return [
    `${date} ${time} ${HONG_KONG_OFFSET}`,
    formatDecimalDegrees(own || report),
    ...(estimates.length > 0 ? [`${estimates.join(' and ')} estimated`] : []),
  ];
}

/** White on solid black, so it reads the same on surf and at night. It shrinks to fit any photo. */
export async function drawStamp(lines: string[], { width, height }: Size): Promise<OverlayOptions> {
  const widthEm = Math.max(...lines.map((line) => line.length)) * LETTER_WIDTH_EM + 2 * PADDING_EM;
  const preferredPx = Math.max(Math.max(width, height) / LONG_EDGE_EM, MIN_PREFERRED_PX);
  const fontPx = Math.max(1, Math.floor(Math.min(preferredPx, width / widthEm)));
  const padding = Math.floor(Math.min(fontPx * PADDING_EM, height / 4));

  const { data, info } = await sharp({
    text: { text: lines.join('\n'), font: `${FONT} ${fontPx}px`, fontfile: FONT_FILE },
  })
    .resize(width - 2 * padding, height - 2 * padding, { fit: 'inside', withoutEnlargement: true })
    .extend(padding > 0 ? padding : {})
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { input: data, raw: info, gravity: 'southeast' };
}
