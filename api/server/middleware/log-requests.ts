import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and nothing that the caller wrote: no address, query, header or body. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          ms: Math.round(performance.now() - start),
        },
        response.writableFinished ? 'Answered' : 'Cut off',
      );
    });
    next();
  };
}
