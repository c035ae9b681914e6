import { expect, test } from 'vitest';
import { checkObservedAt } from './observed-at';

const now = new Date('2027-01-31T12:00:00.000Z');

test.each([
  ['2027-01-01T11:59:59.999Z', { ok: false, reason: 'too_old' }],
  ['2027-01-01T12:00:00.000Z', { ok: true, observedAt: '2027-01-01T12:00:00.000Z' }],
  ['2027-01-31T12:00:00.000Z', { ok: true, observedAt: '2027-01-31T12:00:00.000Z' }],
  ['2027-01-31T12:15:00.000Z', { ok: true, observedAt: '2027-01-31T12:00:00.000Z' }],
  ['2027-01-31T12:15:00.001Z', { ok: false, reason: 'in_future' }],
])('at noon on 31 January, %s gives %j', (observedAt, expected) => {
  expect(checkObservedAt(observedAt, now)).toEqual(expected);
});
