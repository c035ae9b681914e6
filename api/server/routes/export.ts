import { reportFilterSchema } from '@tidecall/core/reports/request-schemas';
import { hongKongClock } from '@tidecall/core/time';
import { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { writeReportsCsv } from '../export/write-csv';
import { parse } from '../http/api-error';
import { authenticate, requireReviewer } from '../middleware/authenticate';

const readerLeft = z.object({
  code: z.enum(['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE']),
});

export function exportRouter(context: ServerContext): Router {
  return Router().get('/export/reports.csv', async (request, response) => {
    requireReviewer(await authenticate(context, request));
    const filter = parse(reportFilterSchema, request.query);
    response.attachment(`tidecall-reports-${hongKongClock(context.clock()).date}.csv`);
    await writeReportsCsv(context.db, filter, response).catch((error: unknown) => {
      if (!readerLeft.safeParse(error).success) throw error;
    });
  });
}
