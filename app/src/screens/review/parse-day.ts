import { z } from 'zod';

export type DayReading =
  { ok: true; day: string } | { ok: false; problem: 'unreadable' | 'ambiguous' | 'no_such_day' };

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const isYear = (part: string) => /^20\d\d$/.test(part);
const isSmallNumber = (part: string) => /^\d\d?$/.test(part);
const monthNamed = (part: string) =>
  part.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(part)) + 1;

function dayOf(...yearMonthDay: (string | number)[]): DayReading {
  const day = yearMonthDay.map((part) => String(part).padStart(2, '0')).join('-');
  return z.iso.date().safeParse(day).success
    ? { ok: true, day }
    : { ok: false, problem: 'no_such_day' };
}

/** Reads 2027-01-25, 20270125, 2027年1月25日, 25/1/2027 and 25 Jan 2027 alike, as `YYYY-MM-DD`. */
export function parseDay(text: string): DayReading {
  const parts =
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
      .replace(/^\s*(\d{4})(\d\d)(\d\d)\s*$/, '$1 $2 $3')
      .match(/\d+|[a-z]+/g) ?? [];
  const [first = '', middle = '', last = ''] = parts.length === 3 ? parts : [];
  const [year, one, other] = isYear(first) ? [first, middle, last] : [last, first, middle];

  if (!isYear(year)) return { ok: false, problem: 'unreadable' };
  if (monthNamed(one) && isSmallNumber(other)) return dayOf(year, monthNamed(one), other);
  if (monthNamed(other) && isSmallNumber(one)) return dayOf(year, monthNamed(other), one);
  if (!isSmallNumber(one) || !isSmallNumber(other)) return { ok: false, problem: 'unreadable' };
  if (isYear(first) || Number(other) > MONTHS.length) return dayOf(year, one, other);
  if (Number(one) > MONTHS.length || Number(one) === Number(other)) return dayOf(year, other, one);
  return { ok: false, problem: 'ambiguous' };
}
