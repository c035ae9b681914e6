import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDay } from './parse-day';

test.each([
  '2027-01-25',
  ' 2027/1/25 ',
  '2027.01.25',
  '20270125',
  '２０２７－０１－２５',
  '2027年1月25日',
  '25/1/2027',
  '1/25/2027',
  '25 Jan 2027',
  '25JAN2027',
  'January 25th, 2027',
])('reads %s as 25 January 2027', (text) => {
  expect(parseDay(text)).toEqual({ ok: true, day: '2027-01-25' });
});

test.each([
  ['7/1/2027', 'ambiguous'],
  ['2027-02-29', 'no_such_day'],
  ['2027-25-01', 'no_such_day'],
  ['31/31/2027', 'no_such_day'],
  ['25/1/27', 'unreadable'],
  ['25 Jan', 'unreadable'],
  ['25 Ju 2027', 'unreadable'],
  ['2027-01-25 to 2027-01-26', 'unreadable'],
  ['yesterday', 'unreadable'],
])('refuses %s as %s', (text, problem) => {
  expect(parseDay(text)).toEqual({ ok: false, problem });
});

test('never reads a date as another day, whichever order it is written in', () => {
  const dates = fc.date({ min: new Date('2000'), max: new Date('2099'), noInvalidDate: true });
  const property = fc.property(dates, fc.constantFrom('-', '/', '.', ' '), (date, separator) => {
    const day = date.toISOString().slice(0, 10);
    const [y, m, d] = day.split('-').map(Number);
    expect(parseDay([y, m, d].join(separator))).toEqual({ ok: true, day });
    for (const order of [
      [d, m, y],
      [m, d, y],
    ]) {
      const reading = parseDay(order.join(separator));
      expect([day, 'ambiguous']).toContain(reading.ok ? reading.day : reading.problem);
    }
  });
  fc.assert(property, { seed: 7 });
});
