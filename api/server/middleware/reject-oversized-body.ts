import type { Request, RequestHandler } from 'express';
import { ApiError } from '../http/api-error';
import { MAX_UPLOAD_BYTES } from '../limits/sizes';

export function isBodyOversized({ headers }: Request): boolean {
  return Number(headers['content-length']) > MAX_UPLOAD_BYTES;
}

/** Checks Content-Length first: the body parsers read the whole body before they reject it. */
export const rejectOversizedBody: RequestHandler = (request, _response, next) => {
  if (isBodyOversized(request)) throw new ApiError('too_large');
  next();
};
