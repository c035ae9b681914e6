import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyCorrections,
  findLatestUpdate,
  getLatestPosition,
  listCorrectedPhotos,
} from './current-report';

const SUBMITTED = {
  count: 1,
  notes: '',
  lat: 22.1,
  lng: 114.1,
  observedAt: '2027-01-07T01:00:00.000Z',
};
const UPDATED_AT = '2027-01-07T02:00:00.000Z';

const buildUpdate = (fields: object) => ({
  kind: 'update',
  change: 'moved',
  at: UPDATED_AT,
  observedAt: UPDATED_AT,
  lat: null,
  lng: null,
  correctedFields: null,
  ...fields,
});
const buildCorrection = (correctedFields: object) =>
  buildUpdate({ change: 'correction', correctedFields });
const buildReport = (entries: object[], edits: object[] = []): any => ({
  ...SUBMITTED,
  entries,
  edits,
});

describe('applyCorrections', () => {
  test('each field has its value from the last correction that names it', () => {
    const correctedFields = fc.record(
      { count: fc.nat(), notes: fc.string() },
      { requiredKeys: [] },
    );
    const property = fc.property(fc.array(correctedFields), (corrections) => {
      const corrected = applyCorrections(buildReport(corrections.map(buildCorrection)));
      for (const name of ['count', 'notes'] as const) {
        const source = corrections.findLast((fields) => name in fields) ?? SUBMITTED;
        expect(corrected[name]).toBe(source[name]);
      }
    });
    fc.assert(property, { seed: 1823 });
  });

  test('a later edit overrides only the corrected fields that it changed', () => {
    const edit = { at: '2027-01-07T03:00:00.000Z', changedFields: ['count'] };
    const report = buildReport([buildCorrection({ count: 5, notes: 'A calf' })], [edit]);
    expect(applyCorrections(report)).toMatchObject({ count: 1, notes: 'A calf' });
  });
});

test.each([
  ['no update with a position', [buildUpdate({})], { lat: 22.1, observedAt: SUBMITTED.observedAt }],
  [
    'a move',
    [buildUpdate({ lat: 22.2, lng: 114.2 }), buildCorrection({ count: 2 })],
    { lat: 22.2, observedAt: UPDATED_AT },
  ],
  [
    'a corrected pin, then a move',
    [buildCorrection({ lat: 22.3 }), buildUpdate({ lat: 22.2, lng: 114.2 })],
    { lat: 22.2 },
  ],
  [
    'a move, then a corrected pin',
    [buildUpdate({ lat: 22.2, lng: 114.2 }), buildCorrection({ lat: 22.3 })],
    { lat: 22.3, lng: 114.1 },
  ],
])('the latest position after %s', (_, entries, expected) => {
  expect(getLatestPosition(buildReport(entries))).toMatchObject(expected);
});

test.each([
  ['of the pin after a move replaces', '03:00', ['lat'], SUBMITTED.lat],
  ['of the pin before a move keeps', '01:30', ['lat'], 22.2],
  ['of the count after a move keeps', '03:00', ['count'], 22.2],
])('an edit %s the update’s position', (_, time, changedFields, expectedLat) => {
  const edit = { at: `2027-01-07T${time}:00.000Z`, changedFields };
  const report = buildReport([buildUpdate({ lat: 22.2, lng: 114.2 })], [edit]);
  expect(getLatestPosition(report).lat).toBe(expectedLat);
});

test('the corrected photos include those of a correction, and not of another update', () => {
  const entries = [
    buildUpdate({ photos: ['moved'] }),
    { ...buildCorrection({}), photos: ['added'] },
  ];
  const report = { ...buildReport(entries), photos: ['original'] };
  expect(listCorrectedPhotos(report)).toEqual(['original', 'added']);
});

test('the latest update is neither a correction nor a message', () => {
  const update = buildUpdate({ change: 'seems_dead' });
  const report = buildReport([update, buildCorrection({ count: 2 }), { kind: 'message' }]);
  expect(findLatestUpdate(report)).toBe(update);
});
