import { finished } from 'node:stream/promises';
import { integer, tryParse } from '@tidecall/core/base-schemas';
import { ERROR_STATUS } from '@tidecall/core/errors';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import * as v from 'valibot';
import { isDatabaseUnavailable } from '../db/database-errors';
import { ApiError } from '../http/api-error';
import { isBodyOversized } from './reject-oversized-body';

/** How Express and its body parser report a bad request. */
const expressRefusal = v.object({ status: v.pipe(integer, v.minValue(400), v.maxValue(499)) });

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = tryParse(expressRefusal, error)?.status;
  if (status) {
    return new ApiError(status === ERROR_STATUS.too_large ? 'too_large' : 'malformed_request');
  }
  return new ApiError(isDatabaseUnavailable(error) ? 'unavailable' : 'server_error');
}

/** A phone that is answered in mid-upload sees a network failure, and never learns of its 401. */
async function hearOut(request: Request): Promise<void> {
  if (request.complete || isBodyOversized(request)) return;
  await finished(request.resume()).catch(() => undefined);
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return async (error: unknown, request, response, _next) => {
    const { code, message, details, cause = error } = asApiError(error);
    const status = ERROR_STATUS[code];
    if (status >= ERROR_STATUS.server_error) logger.error({ err: cause }, 'A request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    await hearOut(request);
    if (details.retryAfterSeconds) response.setHeader('Retry-After', details.retryAfterSeconds);
    const answer = { error: { code, message, fields: details.fields } };
    response.status(status).type('json').json(answer);
  };
}
