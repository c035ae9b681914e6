import { expect, test } from 'vitest';
import { readRefCode } from './read-ref-code';

test.each(['K7M2QX9D', 'k7m2 qx9d', ' K7M2-QX9D ', 'k 7 m 2 q x 9 d', 'Ｋ７Ｍ２　ｑｘ９ｄ'])(
  'reads %s as K7M2QX9D',
  (text) => expect(readRefCode(text)).toEqual({ ok: true, refCode: 'K7M2QX9D' }),
);

test.each([
  'Reference: YBWNNMZP.',
  'reference: ybwn nmzp',
  '"YBWNNMZP"',
  'REF YBWN-NMZP',
  '參考編號：YBWNNMZP。',
  'Live stranded: Green turtle near Tai O (YBWNNMZP)\nMei Chan, +852 9234 5678',
])('finds the code in the pasted text %j', (text) => {
  expect(readRefCode(text)).toEqual({ ok: true, refCode: 'YBWNNMZP' });
});

test.each([
  ['YBWNNMZP and K7M2QX9D', 'several'],
  ['k7m', 'too_short'],
  ['K7M2QX9DA', 'too_long'],
  ['K7O', 'bad_character'],
  ['K7M2QX91', 'bad_character'],
  ['海龜', 'bad_character'],
])('says that %s is %s', (text, problem) => {
  expect(readRefCode(text)).toEqual({ ok: false, problem });
});

test('takes spaces for nothing typed', () => expect(readRefCode('  ')).toBeNull());
