import { fieldProblems, type ErrorCode, type FieldProblems } from '@tidecall/core/errors';
import type { z } from 'zod';

/** For developers. The app translates the code and never shows these. */
export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  malformed_request: 'The request could not be read.',
  not_signed_in: 'The token is missing, has expired or was ended.',
  wrong_credentials: 'The login or the password is wrong.',
  account_deleted: 'The account was deleted.',
  not_allowed: 'Only reviewers may do this.',
  not_found: 'Nothing is here for this account.',
  login_taken: 'Another account has this login.',
  state_out_of_date: 'The report is no longer in that state.',
  already_acknowledged: 'The report was acknowledged and can no longer be edited.',
  photo_not_listed: 'The report does not list this photo.',
  report_deleted: 'The report was deleted.',
  too_large: 'The request is too large.',
  validation_failed: 'Some fields are wrong.',
  rate_limited: 'Too many requests. Try again after Retry-After seconds.',
  server_error: 'The server failed. Try again.',
  unavailable: 'The server cannot do this just now. Try again.',
};

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: { fields?: FieldProblems; retryAfterSeconds?: number } = {},
  ) {
    super(ERROR_MESSAGES[code]);
  }
}

export function invalid(fields: FieldProblems): ApiError {
  return new ApiError('validation_failed', { fields });
}

/** A request's input as its schema reads it, or a 422 that names the fields. */
export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(fieldProblems(result.error));
  return result.data;
}
