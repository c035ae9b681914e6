import { rejectArray } from '@tidecall/core/base-schemas';
import {
  fieldProblems,
  type ErrorCode,
  type FieldProblem,
  type FieldProblems,
} from '@tidecall/core/errors';
import {
  MAX_COUNT,
  MAX_PHOTOS,
  MAX_REPORT_AGE_MS,
  MAX_UPDATES,
  MIN_COUNT,
} from '@tidecall/core/reports/limits';
import { DAY_MS } from '@tidecall/core/time';
import { inspect } from 'node:util';
import * as v from 'valibot';

/** For developers. The app translates the code and never shows these. */
export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  malformed_request: 'The request body could not be parsed.',
  not_signed_in: 'The token is missing, expired or revoked.',
  wrong_credentials: '`login` or `password` is wrong.',
  account_deleted: 'The account of this token was deleted.',
  not_allowed: "The caller's role does not allow this request.",
  not_found: 'No such resource exists for this account.',
  login_taken: 'Another account has this login.',
  state_out_of_date: 'The report is no longer in state `from`.',
  already_acknowledged: 'The report was acknowledged. Send the edit as a correction.',
  photo_not_listed: 'Neither the report nor its updates list this photo id.',
  upload_conflict: "`Upload-Offset` differs from the server's offset.",
  report_deleted: 'The report was deleted.',
  unsupported_version: '`Tus-Resumable` must be 1.0.0.',
  too_large: 'The request body exceeds the size limit.',
  validation_failed: 'Validation failed.',
  rate_limited: 'The rate limit is exceeded. Retry after `Retry-After` seconds.',
  server_error: 'The server failed unexpectedly. Retry the request.',
  unavailable: 'The database or the photo storage is unavailable. Retry the request.',
};

const PROBLEM_MESSAGES: Record<FieldProblem, string> = {
  required: 'is required',
  invalid: 'is not an accepted value',
  too_long: 'exceeds its maximum length',
  bad_characters: 'contains NUL or an unpaired surrogate',
  count_out_of_range: `must be an integer from ${MIN_COUNT} to ${MAX_COUNT}`,
  latitude_out_of_range: 'must be a latitude from -90 to 90',
  longitude_out_of_range: 'must be a longitude from -180 to 180',
  in_future: "is later than the server's time",
  too_old: `is more than ${MAX_REPORT_AGE_MS / DAY_MS} days old`,
  photo_required: 'must list a photo for an incident',
  too_many_photos: `lists more than ${MAX_PHOTOS} photos`,
  duplicate_photo: 'repeats a photo id',
  not_a_jpeg: 'is not a complete JPEG',
  too_many_pixels: 'exceeds the pixel limit',
  unknown_species: 'is not a species id of the guide, or its species is not in `group`',
  phone_invalid: 'is not a phone number',
  phone_too_short: 'has too few digits',
  phone_too_long: 'has too many digits',
  email_invalid: 'is not an e-mail address',
  password_too_short: 'is below the minimum length',
  password_wrong: "is not the account's password",
  taken: 'is already in use',
  code_wrong: 'is wrong or has expired',
  too_many_updates: `would exceed the limit of ${MAX_UPDATES} updates`,
  link_loop: 'would link the report to itself',
  lead_closed: 'is closed, and cannot lead an open live incident',
};

const SECRET_FIELD = /password|token|^code$|^body$/i;
const VALUE_FORMAT = { depth: 0, maxStringLength: 40, maxArrayLength: 5, breakLength: Infinity };
const MAX_VALUE_LENGTH = 120;

type Values = Record<string, unknown>;

interface ErrorDetails {
  fields?: FieldProblems;
  /** The values that caused the error, by name. They go into the message, and are never logged. */
  values?: Values;
  retryAfterSeconds?: number;
}

function formatMessage(code: ErrorCode, { fields = {}, values = {} }: ErrorDetails): string {
  const problems = Object.entries(fields).flatMap(([name, problem]) =>
    problem ? `\`${name}\` ${PROBLEM_MESSAGES[problem]}.` : [],
  );
  const assignments = Object.entries(values)
    .filter(([name, value]) => value !== undefined && !SECRET_FIELD.test(name))
    .map(([name, value]) => `${name} = ${inspect(value, VALUE_FORMAT).slice(0, MAX_VALUE_LENGTH)}`);
  const received = assignments.length > 0 ? [`Got ${assignments.join(', ')}.`] : [];
  return [ERROR_MESSAGES[code], ...problems, ...received].join(' ');
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(formatMessage(code, details));
  }
}

export function createValidationError(fields: FieldProblems, values?: Values): ApiError {
  return new ApiError('validation_failed', { fields, values });
}

/** The properties of `input` that `fields` names. */
export function pickValues(input: unknown, fields: FieldProblems): Values {
  if (typeof input !== 'object' || input === null) return {};
  return Object.fromEntries(Object.entries(input).filter(([name]) => Object.hasOwn(fields, name)));
}

/** `input` as `schema` reads it. Throws a 422 that names each invalid field and its value. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(rejectArray(schema), input);
  if (result.success) return result.output;
  const fields = fieldProblems(result.issues);
  throw createValidationError(fields, pickValues(input, fields));
}
