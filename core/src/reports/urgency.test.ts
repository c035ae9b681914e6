import { expect, test } from 'vitest';
import { compareUrgency, getResponseReason } from './urgency';

const SIGHTING = {
  status: 'sighting',
  group: 'cetacean',
  setting: 'sea',
  speciesHint: null,
} as const;

test.each<[object, any, string | undefined]>([
  [{}, undefined, undefined],
  [{}, 'resident', undefined],
  [{ group: 'turtle' }, 'nesting', undefined],
  [{ entries: [{ kind: 'update', change: 'swam_off' }] }, undefined, undefined],
  [{ status: 'dead' }, 'resident', 'incident'],
  [{ speciesHint: 'whale' }, undefined, 'whale'],
  [{ speciesHint: 'unlisted' }, undefined, 'unlisted'],
  [{}, 'rare', 'rare_species'],
  [{ group: 'turtle', setting: 'shore' }, undefined, 'turtle_ashore'],
  [{ entries: [{ kind: 'update', change: 'seems_dead' }] }, undefined, 'seems_dead'],
])(
  'a sighting with %j, of presence %s, has the response reason %s',
  (changes, presence, expected) => {
    expect(getResponseReason({ ...SIGHTING, ...changes }, { presence })).toBe(expected);
  },
);

test('live animals come first, then those that nobody has taken, then the longest wait', () => {
  const expectedOrder = [
    ['injured', 'submitted', true, '04:00'],
    ['entangled', 'queued', true, '05:00'],
    ['live_stranded', 'acknowledged', true, '03:00'],
    ['sighting', 'submitted', true, '02:00'],
    ['dead', 'submitted', true, '02:30'],
    ['dead', 'responded', true, '01:00'],
    ['sighting', 'submitted', false, '00:00'],
  ].map(([status, state, needsResponse, time]): any => ({
    status,
    state,
    needsResponse,
    receivedAt: `2027-01-07T${time}:00.000Z`,
  }));
  expect([...expectedOrder].reverse().sort(compareUrgency)).toEqual(expectedOrder);
});
