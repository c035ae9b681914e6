import { APP_VERSION_HEADER } from '@tidecall/core/app-version';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const VERSION_NUMBER = /^\d{1,4}(\.\d{1,4}){2}\b/;

/** Logs the route's pattern and the app's version number, and no address, query or body. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          appVersion: request.get(APP_VERSION_HEADER)?.match(VERSION_NUMBER)?.[0],
          ms: Math.round(performance.now() - start),
        },
        response.writableFinished ? 'Answered' : 'Cut off',
      );
    });
    next();
  };
}
