import { errorAnswerSchema } from '@tidecall/core/error-schema';
import { ERROR_STATUS, asFieldProblem, type ErrorCode } from '@tidecall/core/errors';
import { SECOND_MS } from '@tidecall/core/time';
import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { ApiError, type ApiErrorCode } from './api-error';

type Answer = Pick<AxiosResponse<unknown>, 'status' | 'data' | 'headers'>;

const NO_CONTENT = 204;
const REQUEST_TIMEOUT = 408;
const NETWORK_LOGIN_REQUIRED = 511;

/** Only an answer in Tidecall's own shape counts. A Wi-Fi login page says 200 to anything. */
export function readAnswer<Body>(answer: Answer, schema: ZodType<Body>, now: number): Body {
  if (answer.status >= 300) throw refusalIn(answer, now);
  const body = schema.safeParse(answer.status === NO_CONTENT ? undefined : (answer.data ?? null));
  if (!body.success) throw new ApiError('no_link', { cause: body.error });
  return body.data;
}

function refusalIn({ status, data, headers }: Answer, now: number): ApiError {
  const refusal = errorAnswerSchema.safeParse(data).data?.error;
  const fields = Object.entries(refusal?.fields ?? {});
  return new ApiError(codeOf(status, refusal?.code), {
    fields: Object.fromEntries(fields.map(([field, code]) => [field, asFieldProblem(code)])),
    retryAfterMs: retryAfterMs(String(headers['retry-after'] ?? ''), now),
  });
}

const isKnown = (code: string): code is ErrorCode => Object.keys(ERROR_STATUS).includes(code);

function codeOf(status: number, code: string | undefined): ApiErrorCode {
  if (status === REQUEST_TIMEOUT || status === NETWORK_LOGIN_REQUIRED) return 'no_link';
  if (status === ERROR_STATUS.rate_limited) return 'rate_limited';
  if (status === ERROR_STATUS.unavailable) return 'unavailable';
  if (status >= ERROR_STATUS.server_error) return 'server_error';
  if (code === undefined) return 'no_link';
  if (isKnown(code)) return code;
  // A newer server's code is read as the first that this app knows for the status.
  const known = Object.keys(ERROR_STATUS).filter(isKnown);
  return known.find((other) => ERROR_STATUS[other] === status) ?? 'server_error';
}

/** The header is either a number of seconds or a date. */
function retryAfterMs(header: string, now: number): number {
  const waitMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - now;
  return waitMs > 0 ? waitMs : 0;
}
