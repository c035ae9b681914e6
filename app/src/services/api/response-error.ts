import { tryParse } from '@tidecall/core/base-schemas';
import { errorAnswerSchema } from '@tidecall/core/error-schema';
import { ERROR_STATUS, asFieldProblem, type ErrorCode } from '@tidecall/core/errors';
import { SECOND_MS } from '@tidecall/core/time';
import type { AxiosResponse } from 'axios';
import { ApiError, type ApiErrorCode } from './api-error';

export type HttpResponse = Pick<AxiosResponse<unknown>, 'status' | 'data' | 'headers'>;

/** What a newer server's unknown code is read as. No code here makes the app erase anything. */
const GENERAL_CODES: ErrorCode[] = [
  'malformed_request',
  'not_signed_in',
  'not_allowed',
  'not_found',
  'too_large',
  'validation_failed',
  'rate_limited',
  'unavailable',
];

/** For a response from a proxy or a captive portal, whose 4xx says nothing about the request. */
const INTERMEDIARY_CODES: Partial<Record<number, ApiErrorCode>> = {
  408: 'no_link',
  429: 'rate_limited',
  503: 'unavailable',
  511: 'no_link',
};

const isKnownCode = (code: string): code is ErrorCode => Object.keys(ERROR_STATUS).includes(code);

export function parseErrorBody({ data }: HttpResponse) {
  return tryParse(errorAnswerSchema, data)?.error;
}

function chooseErrorCode(status: number, serverCode: string | undefined): ApiErrorCode {
  if (serverCode === undefined) {
    return status < 400 ? 'no_link' : (INTERMEDIARY_CODES[status] ?? 'server_error');
  }
  if (isKnownCode(serverCode)) return serverCode;
  return GENERAL_CODES.find((code) => ERROR_STATUS[code] === status) ?? 'server_error';
}

/** `Retry-After` is a number of seconds, or a date on the sender's clock. */
function parseRetryAfterMs({ headers }: HttpResponse, now: number): number {
  const retryAfter = String(headers['retry-after']);
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * SECOND_MS;
  const delayMs = Date.parse(retryAfter) - (Date.parse(String(headers.date)) || now);
  return delayMs > 0 ? delayMs : 0;
}

/** Classifies a response whose status is 300 or above. */
export function classifyErrorResponse(response: HttpResponse, now: number): ApiError {
  const { status } = response;
  const body = parseErrorBody(response);
  const code = chooseErrorCode(status, body?.code);
  const fields = Object.entries(body?.fields ?? {});
  return new ApiError(code, {
    status,
    fields: Object.fromEntries(fields.map(([name, problem]) => [name, asFieldProblem(problem)])),
    retryAfterMs: parseRetryAfterMs(response, now),
    mayHaveArrived: status >= 500 && code !== 'no_link',
  });
}

/** Classifies a 2xx response that could not be parsed. A captive portal sends HTML, never JSON. */
export function classifyUnreadableResponse({ status, data }: HttpResponse, cause: unknown) {
  const isJson = typeof data === 'object' && data !== null;
  return new ApiError(isJson ? 'server_error' : 'no_link', {
    status,
    cause,
    mayHaveArrived: isJson,
  });
}
