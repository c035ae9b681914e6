import type { ErrorCode, FieldProblems } from '@tidecall/core/errors';

/**
 * The server's codes, and those that the client decides:
 * - `no_link`: the connection failed, or a captive portal responded.
 * - `no_response`: the request timed out, and so did a probe of `/health`.
 * - `wrong_date`: TLS failed in a way that a wrong date on the phone can explain.
 * - `app_outdated`: the report has a value that this version of the app cannot represent.
 */
export type ApiErrorCode = ErrorCode | 'no_link' | 'no_response' | 'wrong_date' | 'app_outdated';

interface Details {
  fields?: FieldProblems;
  retryAfterMs?: number;
  status?: number;
  mayHaveArrived?: boolean;
  cause?: unknown;
}

/** Every failed call throws this. Screens translate `code` and `fields`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fields: FieldProblems;
  readonly retryAfterMs: number;
  /** The HTTP status, if there was a response. */
  readonly status: number | undefined;
  /** The server may have applied the request, although it did not confirm that. */
  readonly mayHaveArrived: boolean;

  constructor(code: ApiErrorCode, details: Details = {}) {
    super(code, { cause: details.cause });
    this.code = code;
    this.fields = details.fields ?? {};
    this.retryAfterMs = details.retryAfterMs ?? 0;
    this.status = details.status;
    this.mayHaveArrived = details.mayHaveArrived ?? false;
  }
}

export function failedWith(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** No response came from the server or its proxy, so a retry is worthwhile once a probe succeeds. */
export function isLinkFailure(error: unknown): error is ApiError {
  return failedWith(error, 'no_link', 'no_response', 'wrong_date');
}
