import * as v from 'valibot';
import { integer, timestamp, uuidString } from './base-schemas';
import { countCharacters } from './characters';
import { problem, type FieldProblem } from './errors';
import { parsePhone } from './phone';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
// The longest emoji take 15 code units; the cap stops one letter with endless accents.
const MAX_UNITS_PER_CHARACTER = 16;
const EARLIEST_INSTANT = Date.UTC(1970, 0, 1);
const LATEST_INSTANT = Date.UTC(2200, 0, 1);

export const storableString = v.pipe(
  v.string(problem('invalid')),
  v.check((text) => !UNSTORABLE.test(text), problem('bad_characters')),
);

export function boundedText(maxCharacters: number) {
  return v.pipe(
    storableString,
    v.trim(),
    v.check(
      (text) =>
        text.length <= maxCharacters ||
        (text.length <= maxCharacters * MAX_UNITS_PER_CHARACTER &&
          countCharacters(text) <= maxCharacters),
      problem('too_long'),
    ),
    v.description(`At most ${maxCharacters} characters`),
  );
}

export function boundedInteger(min: number, max: number, code: FieldProblem = 'invalid') {
  return v.message(v.pipe(integer, v.minValue(min), v.maxValue(max)), problem(code));
}

/** A phone number as typed, read into E.164. Empty stays empty. */
export const phoneOrEmpty = v.pipe(
  v.string(problem('phone_invalid')),
  v.trim(),
  v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
    if (text === '') return text;
    const reading = parsePhone(text);
    if (reading.ok) return reading.phone;
    addIssue({ message: reading.reason });
    return NEVER;
  }),
);

export const uuid = v.message(v.pipe(uuidString, v.toLowerCase()), problem('invalid'));

/** An ISO 8601 instant with any offset, rewritten in UTC. */
export const instant = v.message(
  v.pipe(
    timestamp,
    v.check((text) => {
      const time = Date.parse(text);
      return time >= EARLIEST_INSTANT && time < LATEST_INSTANT;
    }),
    v.transform((text) => new Date(text).toISOString()),
  ),
  problem('invalid'),
);

export const latitude = v.message(
  v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  problem('latitude_out_of_range'),
);
export const longitude = v.message(
  v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  problem('longitude_out_of_range'),
);
