import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePhone } from './index';
import { formatPhone } from './phone';

const NUMBERS = {
  '+85291234567': [
    '9123 4567',
    '９１２３４５６７',
    '(852) 9123-4567',
    '00852 9123 4567',
    '85291234567',
    '＋８５２　９１２３　４５６７',
    '(+852) 9123.4567',
    '\u202A+852 9123‑4567\u202C',
    '\uFEFF9123 4567\n',
    'tel:+852-9123-4567',
    'Tel: 9123 4567',
    '電話：9123 4567',
    '001 852 9123 4567',
  ],
  '+85228521234': ['2852 1234'],
  '+8613800138000': ['+86 138 0013 8000', '13800138000', '86 138-0013-8000', '0086 13800138000'],
  '+85366123456': ['+853 6612 3456', '853 6612 3456', '00853 66123456'],
  '+442079460958': ['+44 (0)20 7946 0958', '0044 20 7946 0958'],
  '+12025550123': ['+1 202 555 0123', '001 202 555 0123'],
};

const REFUSALS = {
  phone_too_short: [
    '9123 456',
    '+852 9123 456',
    '1823',
    '999',
    '+86 138 0013 800',
    '1380013800',
    '+853 6612 345',
  ],
  phone_too_long: [
    '9123 45678',
    '91234567890',
    '138 0013 80000',
    '9123 4567 / 6123 4567',
    '9'.repeat(400),
  ],
  phone_invalid: ['call me', '', '9123 456O', '9123 4567 ext 2', '9123+4567', '0123 4567'],
};

describe('parsePhone', () => {
  describe.each(Object.entries(NUMBERS))('%s', (phone, texts) => {
    it.each(texts)('reads %j', (text) => expect(parsePhone(text)).toEqual({ ok: true, phone }));
  });

  describe.each(Object.entries(REFUSALS))('%s', (reason, texts) => {
    it.each(texts)('refuses %j', (text) => expect(parsePhone(text)).toEqual({ ok: false, reason }));
  });

  it('reads back any mobile number that it has formatted', () => {
    fc.assert(
      fc.property(fc.integer({ min: 90_100_000, max: 98_999_999 }), (digits) => {
        const phone = `+852${digits}`;
        expect(parsePhone(formatPhone(phone))).toEqual({ ok: true, phone });
      }),
      { seed: 1823 },
    );
  });
});

describe('formatPhone', () => {
  it.each([
    ['+85291234567', '+852 9123 4567'],
    ['55500100', '5550 0100'],
    ['1823', '1823'],
  ])('formats %s as %s', (phone, expected) => expect(formatPhone(phone)).toBe(expected));
});
