import type { RequestHandler } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';

/** Helmet's full set is for pages, and would double the size of a small answer on a thin link. */
export const answerHeaders: RequestHandler[] = [
  strictTransportSecurity({ includeSubDomains: false }),
  xContentTypeOptions(),
  (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  },
];
