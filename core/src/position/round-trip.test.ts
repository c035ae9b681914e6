import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metresBetween } from './distance';
import { formatDecimalDegrees, formatDegreesMinutes, formatMapLink } from './format';
import { parsePosition } from './parse-position';

const SEEDED = { seed: 1823, numRuns: 300 };
const angle = (limit: number) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6);
const anywhere = fc.record({ lat: angle(90), lng: angle(180) });

function figures(value: number, letters: string) {
  const hundredths = Math.round(Math.abs(value) * 360_000);
  const rest = hundredths % 360_000;
  return {
    h: letters[value < 0 ? 1 : 0],
    sign: value < 0 ? '-' : '',
    decimal: Math.abs(value).toFixed(6),
    d: Math.floor(hundredths / 360_000),
    m: Math.floor(rest / 6000),
    minutes: (rest / 6000).toFixed(4),
    s: ((rest % 6000) / 100).toFixed(2),
  };
}
const both =
  (write, gap = ' ') =>
  ({ lat, lng }) =>
    [figures(lat, 'NS'), figures(lng, 'EW')].map(write).join(gap);
const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
const TRADITIONAL = { N: '北緯', S: '南緯', E: '東經', W: '西經' };
const SIMPLIFIED = { N: '北纬', S: '南纬', E: '东经', W: '西经' };

const FORMATS = {
  'our decimal degrees': formatDecimalDegrees,
  'our degrees and minutes': formatDegreesMinutes,
  'our map link': formatMapLink,
  'longitude first': (position) => formatDegreesMinutes(position).split(' ').reverse().join(' '),
  'full width': (position) => fullWidth(formatDegreesMinutes(position)),
  'decimal commas': both(({ sign, decimal }) => sign + decimal.replace('.', ',')),
  'decimal degrees with letters': both(({ decimal, h }) => `${decimal}°${h}`, ', '),
  'letters first': both(({ h, d, minutes }) => `${h}${d}°${minutes}'`),
  'bare minutes': both(({ sign, d, minutes }) => `${sign}${d} ${minutes}`),
  dashes: both(({ d, minutes, h }) => `${d}-${minutes}${h.toLowerCase()}`),
  seconds: both(({ d, m, s, h }) => `${d}°${m}′${s}″${h}`),
  'bare seconds': both(({ sign, d, m, s }) => `${sign}${d} ${m} ${s}`, ', '),
  'Traditional Chinese': both(({ h, d, minutes }) => `${TRADITIONAL[h]}${d}度${minutes}分`, ''),
  'Simplified Chinese': both(({ h, d, m, s }) => `${SIMPLIFIED[h]}${d}度${m}分${s}秒`, '，'),
  labels: ({ lat, lng }) => `Lat: ${lat.toFixed(6)} Lon: ${lng.toFixed(6)}`,
  'geo link': ({ lat, lng }) => `geo:${lat.toFixed(6)},${lng.toFixed(6)}`,
  'map link': (position) =>
    `https://maps.google.com/?q=${encodeURIComponent(formatDecimalDegrees(position))}`,
  message: (position) => `2 turtles at ${formatDegreesMinutes(position)} since 14:30`,
};

describe('writing a position and reading it back', () => {
  it.each(Object.entries(FORMATS))('%s', (_name, write) => {
    fc.assert(
      fc.property(anywhere, (position) => {
        const reading = parsePosition(write(position));
        expect(reading, write(position)).toMatchObject({ ok: true });
        expect(metresBetween(reading, position)).toBeLessThanOrEqual(2);
      }),
      SEEDED,
    );
  });

  it('gives a real position or a reason for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...`0122459 .,-°'"NSEW度分%`), maxLength: 24 });
    fc.assert(
      fc.property(fc.oneof(text, fc.string({ unit: 'binary' })), (typed) => {
        const { ok, lat, lng, reason } = parsePosition(typed);
        return ok ? Math.abs(lat) <= 90 && Math.abs(lng) <= 180 : reason.length > 0;
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });

  it('carries rounded minutes into the degrees, and writes no negative zero', () => {
    const position = { lat: 22.9999999, lng: -0.0000001 };
    expect(formatDegreesMinutes(position)).toBe("23°00.000'N 0°00.000'E");
    expect(formatDecimalDegrees(position)).toBe('23.00000, 0.00000');
  });
});
