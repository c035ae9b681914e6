import { plateFor } from '@tidecall/app/src/art/plate-catalogue';
import { makeRefCode } from '@tidecall/core/reports/ref-code';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { HOUR_MS } from '@tidecall/core/time';
import { randomBytes, randomUUID } from 'node:crypto';
import { renderDrawing } from '../scripts/render-drawing';
import { TEST_LOGINS } from './test-logins';

const PHOTO_SIZE = { width: 1200, height: 600 };

const SAMPLES = [
  {
    hoursAgo: 52,
    status: 'sighting',
    group: 'cetacean',
    speciesId: 'sousa-chinensis',
    count: 3,
    setting: 'sea',
    activity: 'sailing',
    lat: 22.2471,
    lng: 113.8402,
    notes: 'Two adults and a grey calf, heading north.',
    answer: undefined,
  },
  {
    hoursAgo: 27,
    status: 'injured',
    group: 'turtle',
    speciesId: 'chelonia-mydas',
    count: 1,
    setting: 'sea',
    activity: 'diving',
    lat: 22.2812,
    lng: 114.3104,
    notes: 'Floating and unable to dive.',
    answer: 'A boat is on its way. Please keep the turtle in sight.',
  },
  {
    hoursAgo: 3,
    status: 'dead',
    group: 'cetacean',
    speciesId: 'neophocaena-phocaenoides',
    count: 1,
    setting: 'shore',
    activity: 'beach',
    lat: 22.2389,
    lng: 113.9764,
    notes: 'At the high-tide line, near the east end of the beach.',
    answer: undefined,
  },
] as const;

/** Each sample as the app would send it, with its species' plate for a photo. */
export function sampleReports() {
  return Promise.all(
    SAMPLES.map(async ({ hoursAgo, answer, ...sample }) => {
      const observedAt = new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
      const place = { lat: sample.lat, lng: sample.lng, locationEstimated: false };
      const photo = { id: randomUUID(), takenAt: observedAt, ...place, ...PHOTO_SIZE };
      const submission: Submission = {
        ...sample,
        ...place,
        id: randomUUID(),
        refCode: makeRefCode(randomBytes),
        revision: 1,
        accuracyM: 12,
        observedAt,
        contactName: TEST_LOGINS.reporter.displayName,
        contactPhone: TEST_LOGINS.reporter.phone,
        photos: [photo],
      };
      const jpeg = await renderDrawing(plateFor(sample.speciesId, sample.group), PHOTO_SIZE.width)
        .flatten({ background: sample.setting === 'sea' ? '#4f93b3' : '#d9c7a0' })
        .jpeg()
        .toBuffer();
      return {
        submission,
        upload: { id: photo.id, file: new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }) },
        answer,
      };
    }),
  );
}
