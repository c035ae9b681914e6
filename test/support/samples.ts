import { randomBytes, randomUUID } from 'node:crypto';
import type { UpdateRequest } from '@tidecall/core/reports/entry-schemas';
import { makeRefCode } from '@tidecall/core/reports/ref-code';
import type { ListedPhoto, Submission } from '@tidecall/core/reports/request-schemas';
import sharp from 'sharp';

const aMinuteAgo = () => new Date(Date.now() - 60_000).toISOString();

export function listedPhoto(changes: Partial<ListedPhoto> = {}): ListedPhoto {
  return {
    id: randomUUID(),
    takenAt: aMinuteAgo(),
    lat: 22.17512,
    lng: 114.12534,
    locationEstimated: false,
    timeEstimated: false,
    width: 640,
    height: 480,
    ...changes,
  };
}

/** A valid sighting with no photos. */
export function sightingBody(changes: Partial<Submission> = {}): Submission {
  return {
    id: randomUUID(),
    refCode: makeRefCode(randomBytes),
    revision: 1,
    status: 'sighting',
    group: 'cetacean',
    speciesId: null,
    speciesHint: null,
    gear: null,
    count: 1,
    setting: 'sea',
    activity: 'sailing',
    lat: 22.17512,
    lng: 114.12534,
    accuracyM: 12,
    locationEstimated: false,
    observedAt: aMinuteAgo(),
    timeEstimated: false,
    notes: '',
    contactName: '',
    contactPhone: '',
    photos: [],
    ...changes,
  };
}

/** A valid entangled report that lists one photo. */
export function incidentBody(changes: Partial<Submission> = {}): Submission {
  return sightingBody({
    status: 'entangled',
    notes: 'Green net around the tail',
    contactName: 'Mei Chan',
    contactPhone: '+85291234567',
    photos: [listedPhoto()],
    ...changes,
  });
}

/** A valid update with no text, position or photo. */
export function buildUpdateBody(changes: Partial<UpdateRequest> = {}): UpdateRequest {
  return {
    id: randomUUID(),
    kind: 'update',
    observedAt: aMinuteAgo(),
    change: changes.correctedFields ? 'correction' : 'no_change',
    text: null,
    lat: null,
    lng: null,
    accuracyM: null,
    photos: [],
    correctedFields: null,
    ...changes,
  };
}

/** `grain` adds sensor-like noise: at 2,048 × 1,536, a grain of 13 makes about 1 MB. */
export function makeJpeg({ width = 640, height = 480, colour = '#2a6f97', grain = 0 } = {}) {
  const noise = grain ? { noise: { type: 'gaussian' as const, mean: 128, sigma: grain } } : {};
  return sharp({ create: { width, height, channels: 3, background: colour, ...noise } })
    .jpeg({ quality: 88 })
    .toBuffer();
}
