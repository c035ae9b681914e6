import { plateFor } from '@tidecall/app/src/art/plate-catalogue';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import sharp from 'sharp';
import { renderDrawing } from '../scripts/render-drawing';
import { PLASTIC_BAG_NOTES, SAMPLE_PHOTO_SIZE } from './sample-reports';

const { width, height } = SAMPLE_PHOTO_SIZE;
const PLASTIC_BAG_SVG = `<svg width="${width}" height="${height}" viewBox="0 0 200 100">
  <path fill="#eef1f2" transform="rotate(-20 100 50)"
    d="M74 18h11l3 20q12 6 24 0l3-20h11l7 58q-14 10-33 6t-33-4z"/>
</svg>`;

function drawSubject({ notes, speciesId, group }: Submission) {
  if (notes === PLASTIC_BAG_NOTES) return sharp(Buffer.from(PLASTIC_BAG_SVG));
  const plate = plateFor(
    speciesId ?? 'balaenoptera-edeni',
    group === 'turtle' ? group : 'cetacean',
  );
  return renderDrawing(plate, width);
}

/** Returns a JPEG of the sample's species plate, on sea or sand. */
export function renderSamplePhoto(submission: Submission) {
  return drawSubject(submission)
    .flatten({ background: submission.setting === 'sea' ? '#4f93b3' : '#d9c7a0' })
    .jpeg()
    .toBuffer();
}
