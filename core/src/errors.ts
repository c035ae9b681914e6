import type * as v from 'valibot';

/** Every refusal the API gives, with its HTTP status. The app translates these codes. */
export const ERROR_STATUS = {
  malformed_request: 400,
  not_signed_in: 401,
  wrong_credentials: 401,
  account_deleted: 401,
  not_allowed: 403,
  not_found: 404,
  login_taken: 409,
  state_out_of_date: 409,
  already_acknowledged: 409,
  photo_not_listed: 409,
  upload_conflict: 409,
  report_deleted: 410,
  unsupported_version: 412,
  too_large: 413,
  validation_failed: 422,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'too_long',
  'bad_characters',
  'count_out_of_range',
  'latitude_out_of_range',
  'longitude_out_of_range',
  'in_future',
  'too_old',
  'photo_required',
  'too_many_photos',
  'duplicate_photo',
  'not_a_jpeg',
  'too_many_pixels',
  'unknown_species',
  'phone_invalid',
  'phone_too_short',
  'phone_too_long',
  'email_invalid',
  'password_too_short',
  'password_wrong',
  'taken',
  'code_wrong',
  'too_many_updates',
  'link_loop',
  'lead_closed',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];
export type FieldProblems = Partial<Record<string, FieldProblem>>;

export function asFieldProblem(code: unknown): FieldProblem {
  return FIELD_PROBLEMS.find((known) => known === code) ?? 'invalid';
}

/** A schema message that reports `code`, or "required" when nothing was given. */
export function problem(code: FieldProblem) {
  return ({ input }: { input: unknown }): FieldProblem =>
    input === undefined || input === null || input === '' ? 'required' : code;
}

/** The first problem of each top-level field. */
export function fieldProblems(issues: v.GenericIssue[]): FieldProblems {
  const fields: FieldProblems = {};
  for (const { path, message } of issues) {
    // The object reports a missing key, so the field's own message does not apply.
    const isMissing = path?.at(-1)?.origin === 'key';
    fields[String(path?.[0].key ?? 'body')] ??= isMissing ? 'required' : asFieldProblem(message);
  }
  return fields;
}
