import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import type { ServerContext } from '../context';
import { MAX_JSON_BYTES } from '../limits/sizes';
import { answerErrors } from '../middleware/answer-errors';
import { answerHeaders } from '../middleware/answer-headers';
import { logRequests } from '../middleware/log-requests';
import { rejectOversizedBody } from '../middleware/reject-oversized-body';
import { createDocsRouter } from '../routes/docs';
import { OPERATIONS } from '../routes/operations';
import { applyMethodOverride } from '../routes/uploads';
import { ApiError } from './api-error';
import { createOperationsRouter } from './operation';

// Compressing less than this costs more than it saves.
const ONE_PACKET_BYTES = 1400;

export function createApp(context: ServerContext, middleware: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY).disable('x-powered-by').disable('etag');
  app.use(
    ...middleware,
    logRequests(context.logger),
    ...answerHeaders,
    rejectOversizedBody,
    compression({ threshold: ONE_PACKET_BYTES }),
    express.json({ limit: MAX_JSON_BYTES }),
  );
  app.use('/uploads', applyMethodOverride);
  app.use(createOperationsRouter(context, OPERATIONS), createDocsRouter(OPERATIONS));
  app.use(() => {
    throw new ApiError('not_found');
  });
  return app.use(answerErrors(context.logger));
}
