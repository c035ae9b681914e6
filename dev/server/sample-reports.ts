import { makeRefCode } from '@tidecall/core/reports/ref-code';
import type { ReportFields } from '@tidecall/core/reports/report-fields';
import { submissionSchema, type Submission } from '@tidecall/core/reports/request-schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidecall/core/time';
import { randomBytes, randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { TEST_LOGINS } from './test-logins';

export const SAMPLE_PHOTO_SIZE = { width: 800, height: 400 };
/** Sends every sample that is not the test login's. The number is fictional, like theirs. */
export const OTHER_REPORTER = { displayName: 'Sam Ho', phone: '+12025550113', email: null };
export const PLASTIC_BAG_NOTES = 'Something white, floating and not moving. Seen from the ferry.';

const SIGHTING_COUNT = 200;
const PHOTOGRAPHED_SIGHTING_COUNT = 8;

const WHITE_DOLPHIN = { group: 'cetacean', speciesId: 'sousa-chinensis' } as const;
const PORPOISE = { group: 'cetacean', speciesId: 'neophocaena-phocaenoides' } as const;
const GREEN_TURTLE = { group: 'turtle', speciesId: 'chelonia-mydas' } as const;
const ON_A_BEACH = { setting: 'shore', activity: 'beach' } as const;

interface Sample extends Partial<ReportFields> {
  ageMs: number;
  hasPhoto?: boolean;
}

function buildSubmission({ ageMs, hasPhoto = true, ...fields }: Sample): Submission {
  const observedAt = new Date(Date.now() - ageMs).toISOString();
  const { lat, lng } = fields;
  const photo = { id: randomUUID(), takenAt: observedAt, lat, lng, ...SAMPLE_PHOTO_SIZE };
  return v.parse(submissionSchema, {
    id: randomUUID(),
    refCode: makeRefCode(randomBytes),
    count: 1,
    setting: 'sea',
    activity: 'sailing',
    accuracyM: 12,
    observedAt,
    contactName: OTHER_REPORTER.displayName,
    contactPhone: OTHER_REPORTER.phone,
    photos: hasPhoto ? [photo] : [],
    ...fields,
  });
}

/** The reports of the reporter's test login. */
export function buildOwnReports() {
  const { displayName: contactName, phone: contactPhone } = TEST_LOGINS.reporter;
  const buildOwn = (sample: Sample) => buildSubmission({ ...sample, contactName, contactPhone });
  return {
    acceptedSighting: buildOwn({
      ...WHITE_DOLPHIN,
      ageMs: 52 * HOUR_MS,
      status: 'sighting',
      count: 3,
      lat: 22.2471,
      lng: 113.8402,
      notes: 'Two adults and a grey calf, heading north.',
    }),
    injuredTurtle: buildOwn({
      ...GREEN_TURTLE,
      ageMs: 27 * HOUR_MS,
      status: 'injured',
      activity: 'diving',
      lat: 22.2812,
      lng: 114.3104,
      notes: 'Floating and unable to dive.',
    }),
    carcass: buildOwn({
      ...PORPOISE,
      ...ON_A_BEACH,
      ageMs: 4 * HOUR_MS,
      status: 'dead',
      lat: 22.2389,
      lng: 113.9764,
      notes: 'At the high-tide line, near the east end of the beach.',
    }),
  };
}

// Ten people's accounts of one drifting carcass. As reported, they total 25 animals of 4 taxa.
const WHALE_ACCOUNTS: Partial<ReportFields>[] = [
  { speciesHint: 'whale', count: 1, notes: 'A whale floating belly up. Call me on 202 555 0113.' },
  { speciesId: 'balaenoptera-edeni', count: 1, notes: 'About 8 m long, with cuts on its back.' },
  { speciesId: 'balaenoptera-omurai', count: 2 },
  { speciesHint: 'whale', count: 3, notes: 'Several dark shapes in the water.' },
  { speciesId: 'megaptera-novaeangliae', count: 1 },
  { speciesId: 'balaenoptera-edeni', count: 10, notes: 'About ten boats around it.' },
  { speciesHint: 'whale', count: 2 },
  { speciesId: 'balaenoptera-edeni', count: 1 },
  { speciesId: 'balaenoptera-omurai', count: 3 },
  { speciesHint: 'whale', count: 1, notes: 'Drifting south-east, out of Port Shelter.' },
];

/** With the test login's carcass, these put 16 reports under "To answer". */
export function buildBadDay() {
  return {
    nettedTurtle: buildSubmission({
      ...GREEN_TURTLE,
      ageMs: 200 * MINUTE_MS,
      status: 'entangled',
      gear: 'net',
      activity: 'fishing',
      lat: 22.1751,
      lng: 114.1453,
      notes: 'Net around both front flippers. Still coming up to breathe.',
    }),
    whaleReports: WHALE_ACCOUNTS.map((account, index) =>
      buildSubmission({
        ...account,
        ageMs: (180 - index * 18) * MINUTE_MS,
        status: 'dead',
        group: 'cetacean',
        lat: 22.345 - index * 0.0021,
        lng: 114.297 + index * 0.0026,
      }),
    ),
    plasticBag: buildSubmission({
      ...WHITE_DOLPHIN,
      ageMs: 95 * MINUTE_MS,
      status: 'dead',
      lat: 22.3402,
      lng: 113.8705,
      notes: PLASTIC_BAG_NOTES,
    }),
    otherReports: [
      buildSubmission({
        ...PORPOISE,
        ageMs: 70 * MINUTE_MS,
        status: 'dead',
        lat: 22.155,
        lng: 113.93,
      }),
      buildSubmission({
        ...GREEN_TURTLE,
        ageMs: 40 * MINUTE_MS,
        status: 'dead',
        lat: 22.49,
        lng: 114.39,
      }),
      buildSubmission({
        ...GREEN_TURTLE,
        ...ON_A_BEACH,
        ageMs: 10 * MINUTE_MS,
        status: 'sighting',
        lat: 22.1905,
        lng: 114.1365,
        notes: 'Digging in the sand above the tide line.',
      }),
    ],
  };
}

/** Four weeks of ordinary sightings that nobody has checked, newest first. */
export function buildSightings() {
  return Array.from({ length: SIGHTING_COUNT }, (_, index) => {
    const offset = (index % 17) * 0.002;
    const animal =
      index % 3 === 0
        ? { ...PORPOISE, lat: 22.17, lng: 113.99 + offset }
        : { ...WHITE_DOLPHIN, lat: 22.215 + offset, lng: 113.825 };
    return buildSubmission({
      ...animal,
      ageMs: 6 * HOUR_MS + (index * 28 * DAY_MS) / SIGHTING_COUNT,
      status: 'sighting',
      count: 1 + (index % 5),
      hasPhoto: index < PHOTOGRAPHED_SIGHTING_COUNT,
    });
  });
}
