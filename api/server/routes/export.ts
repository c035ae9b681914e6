import { reportFilterSchema } from '@tidecall/core/reports/request-schemas';
import { hongKongClock } from '@tidecall/core/time';
import * as v from 'valibot';
import { writeReportsCsv } from '../export/write-csv';
import { defineOperation } from '../http/operation';

const clientDisconnectSchema = v.object({
  code: v.picklist(['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE']),
});

export const EXPORT_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/export/reports.csv',
    summary: 'Export reports in Darwin Core terms',
    access: 'reviewer',
    query: reportFilterSchema,
    responses: { 200: 'text/csv' },
    async handle({ context, query, response }) {
      response.attachment(`tidecall-reports-${hongKongClock(context.clock()).date}.csv`);
      await writeReportsCsv(context.db, query, response).catch((error: unknown) => {
        if (!v.safeParse(clientDisconnectSchema, error).success) throw error;
      });
    },
  }),
];
