import * as v from 'valibot';
import { expect, test } from 'vitest';
import { emailAddress, rejectArray, timestamp, uuidString } from './base-schemas';

test.for([
  ['2028-02-29T10:00:00.5+08:00', true],
  ['2027-02-29T10:00:00Z', false],
  ['2027-13-01T10:00:00Z', false],
  ['2027-01-07 10:00:00Z', false],
  ['2027-01-07T10:00:00+08', false],
])('the timestamp %s is valid: %s', ([text, expected]) => {
  expect(v.is(timestamp, text)).toBe(expected);
});

test.for([
  ["o'neil+sea@example.org", true],
  ['rosa@localhost', false],
  ['rosa..chan@example.org', false],
])('the e-mail address %s is valid: %s', ([text, expected]) => {
  expect(v.is(emailAddress, text)).toBe(expected);
});

test('a UUID with an undefined variant is invalid', () => {
  expect(v.is(uuidString, '11111111-1111-4111-1111-111111111111')).toBe(false);
});

test('an array does not pass as an object with only optional entries', () => {
  expect(v.is(rejectArray(v.object({ note: v.optional(v.string()) })), [])).toBe(false);
});
