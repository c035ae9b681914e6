import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { fieldProblems } from '../errors';
import { reportFilterSchema, submissionSchema } from './request-schemas';

const idOf = (n: number) => `00000000-0000-4000-8000-00000000000${n}`;
const photo = (n: number) => ({
  id: idOf(n),
  takenAt: '2027-01-07T04:00:00Z',
  width: 4,
  height: 3,
});
const incident = {
  id: idOf(0),
  refCode: 'K7M2X9PQ',
  status: 'injured',
  group: 'turtle',
  count: 12,
  setting: 'sea',
  activity: 'fishing',
  lat: 22.2,
  lng: 113.9,
  observedAt: '2027-01-07T00:30:00+08:00',
  notes: '',
  contactName: '陳美玲',
  contactPhone: '９１２３ ４５６７',
  photos: [photo(1)],
};

function problemsWith(changes: object) {
  const { issues } = v.safeParse(submissionSchema, { ...incident, ...changes });
  return issues ? fieldProblems(issues) : {};
}

test('a submission is tidied once, and stays the same when it is read again', () => {
  const read = v.parse(submissionSchema, incident);
  expect(read).toMatchObject({
    revision: 1,
    accuracyM: null,
    contactPhone: '+85291234567',
    observedAt: '2027-01-06T16:30:00.000Z',
  });
  expect(v.parse(submissionSchema, read)).toEqual(read);
});

test.each<[string, string, unknown]>([
  ['count', 'count_out_of_range', 0],
  ['count', 'count_out_of_range', 1000],
  ['count', 'count_out_of_range', 1.5],
  ['lat', 'latitude_out_of_range', 90.1],
  ['lng', 'longitude_out_of_range', -180.1],
  ['refCode', 'invalid', 'K7M2X9P0'],
  ['observedAt', 'invalid', '2027-01-07T00:30:00'],
  ['notes', 'too_long', '豚'.repeat(1001)],
  ['notes', 'bad_characters', 'a\0'],
  ['notes', 'bad_characters', '\uD83D'],
  ['photos', 'too_many_photos', [1, 2, 3, 4, 5, 6].map(photo)],
  ['photos', 'duplicate_photo', [1, 1].map(photo)],
])('%s is refused as %s (%#)', (field, problem, value) => {
  expect(problemsWith({ [field]: value })).toEqual({ [field]: problem });
});

test.each(['豚', '👨‍👩‍👧'])('notes hold a thousand of %s', (character) => {
  expect(problemsWith({ notes: character.repeat(1000) })).toEqual({});
});

test('only an incident needs a photo and a contact, and all its problems show at once', () => {
  const bare = { photos: [], contactName: ' ', contactPhone: '' };
  expect(problemsWith({ ...bare, status: 'sighting' })).toEqual({});
  expect(problemsWith({ ...bare, count: undefined })).toEqual({
    count: 'required',
    photos: 'photo_required',
    contactName: 'required',
    contactPhone: 'required',
  });
});

test('any value in a field is accepted, or blamed on that field alone', () => {
  const fields = fc.constantFrom(...Object.keys(incident));
  const blamed = fc.property(fields, fc.jsonValue(), (field, value) =>
    Object.keys(problemsWith({ [field]: value })).every((name) => name === field),
  );
  fc.assert(blamed, { seed: 1823, numRuns: 500 });
});

test('a filter reads days as Hong Kong days', () => {
  expect(v.parse(reportFilterSchema, { from: '2027-01-07', to: '2027-01-07' })).toEqual({
    from: '2027-01-06T16:00:00.000Z',
    to: '2027-01-07T15:59:59.999Z',
  });
});
