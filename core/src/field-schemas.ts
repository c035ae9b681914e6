import { z } from 'zod';
import { countCharacters } from './characters';
import { problem } from './errors';
import { parsePhone } from './phone';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
// The longest emoji take 15 code units; the cap stops one letter with endless accents.
const MAX_UNITS_PER_CHARACTER = 16;
const EARLIEST_INSTANT = Date.UTC(1970, 0, 1);
const LATEST_INSTANT = Date.UTC(2200, 0, 1);

export const storableString = z
  .string(problem('invalid'))
  .refine((text) => !UNSTORABLE.test(text), problem('bad_characters'));

export function boundedText(maxCharacters: number) {
  return storableString
    .trim()
    .refine(
      (text) =>
        text.length <= maxCharacters ||
        (text.length <= maxCharacters * MAX_UNITS_PER_CHARACTER &&
          countCharacters(text) <= maxCharacters),
      problem('too_long'),
    )
    .describe(`At most ${maxCharacters} characters`);
}

/** A phone number as typed, read into E.164. Empty stays empty. */
export const phoneOrEmpty = z
  .string(problem('phone_invalid'))
  .trim()
  .transform((text, context) => {
    if (text === '') return text;
    const reading = parsePhone(text);
    if (reading.ok) return reading.phone;
    context.addIssue({ code: 'custom', message: reading.reason });
    return text;
  });

export const uuid = z.uuid(problem('invalid')).toLowerCase();

/** An ISO 8601 instant with any offset, rewritten in UTC. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, ...problem('invalid') })
  .refine((text) => {
    const time = Date.parse(text);
    return time >= EARLIEST_INSTANT && time < LATEST_INSTANT;
  }, problem('invalid'))
  .overwrite((text) => new Date(text).toISOString());

export const latitude = z.number(problem('latitude_out_of_range')).min(-90).max(90);
export const longitude = z.number(problem('longitude_out_of_range')).min(-180).max(180);
