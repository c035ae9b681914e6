import { summarySchema } from '@tidecall/core/reports/answer-schemas';
import { summaryQuerySchema } from '@tidecall/core/reports/request-schemas';
import { defineOperation } from '../http/operation';
import { countReportsByMonth } from '../reports/sql/summary';

export const SUMMARY_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/summary',
    summary: 'Count reports by month and species',
    access: 'reviewer',
    query: summaryQuerySchema,
    responses: { 200: summarySchema },
    async handle({ context, query, response }) {
      response.json({ rows: await countReportsByMonth(context.db, query) });
    },
  }),
];
