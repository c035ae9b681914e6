import type { ErrorCode, FieldProblems } from '@tidecall/core/errors';

/** `no_link`: nothing came back from Tidecall's server, so the request may or may not have arrived. */
export type ApiErrorCode = ErrorCode | 'no_link';

interface Details {
  fields?: FieldProblems;
  retryAfterMs?: number;
  cause?: unknown;
}

/** Every failed call throws this. Screens translate `code` and `fields`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fields: FieldProblems;
  readonly retryAfterMs: number;

  constructor(code: ApiErrorCode, { fields = {}, retryAfterMs = 0, cause }: Details = {}) {
    super(code, { cause });
    this.code = code;
    this.fields = fields;
    this.retryAfterMs = retryAfterMs;
  }
}

export function failedWith(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
