import * as v from 'valibot';

// Each schema here narrows a Valibot built-in to what the wire contract and the database accept.

const UUID_VERSION_AND_VARIANT = /^(.{14}[1-8].{4}[89ab].*|[0-]+|[f-]+)$/i;
const RFC_3339_TIMESTAMP =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;
// `v.email` rejects an apostrophe, and `v.rfcEmail` accepts a domain with no dot.
const EMAIL_ADDRESS = /^([\w'+-]+\.)*[\w'+-]*[\w+-]@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;

/** `Date` reads 30 February as a day in March, so the date must survive a round trip. */
function startsWithCalendarDate(text: string): boolean {
  const date = text.slice(0, 'YYYY-MM-DD'.length);
  const time = Date.parse(date);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date);
}

export const finiteNumber = v.pipe(v.number(), v.finite());

export const integer = v.pipe(v.number(), v.safeInteger());

export const uuidString = v.pipe(
  v.string(),
  v.uuid(),
  v.check((text) => UUID_VERSION_AND_VARIANT.test(text)),
);

export const emailAddress = v.pipe(
  v.string(),
  v.check((text) => EMAIL_ADDRESS.test(text)),
);

export const calendarDate = v.pipe(v.string(), v.isoDate(), v.check(startsWithCalendarDate));

export const timestamp = v.pipe(
  v.string(),
  v.check((text) => RFC_3339_TIMESTAMP.test(text) && startsWithCalendarDate(text)),
  v.metadata({ format: 'date-time' }),
);

export const utcTimestamp = v.pipe(timestamp, v.endsWith('Z'));

/** `v.object` accepts an array, which a schema with only optional entries would read as `{}`. */
export function rejectArray<Schema extends v.GenericSchema>(schema: Schema) {
  return v.pipe(
    v.custom<unknown>((input) => !Array.isArray(input)),
    schema,
  );
}

/** Makes `schema` optional, and reads each of `blankValues` as absent, as in `?state=&from=`. */
export function allowBlank<Output>(
  schema: v.GenericSchema<unknown, Output>,
  blankValues: unknown[] = [''],
) {
  return v.optional(
    v.pipe(
      v.unknown(),
      v.transform((value): unknown => (blankValues.includes(value) ? undefined : value)),
      v.optional(schema),
    ),
  );
}

/** The output of `schema`, or undefined if `input` is invalid. */
export function tryParse<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output | undefined {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : undefined;
}
