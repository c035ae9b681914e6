import {
  reportPageSchema,
  reportSchema,
  reviewerReportPageSchema,
  reviewerReportSchema,
} from '@tidecall/core/reports/answer-schemas';
import { entryRequestSchema } from '@tidecall/core/reports/entry-schemas';
import {
  reportPathSchema,
  reportQuerySchema,
  submissionSchema,
  viewQuerySchema,
} from '@tidecall/core/reports/request-schemas';
import * as v from 'valibot';
import { defineOperation } from '../http/operation';
import { addEntry } from '../reports/add-entry';
import { deleteReport } from '../reports/delete-report';
import { listReports } from '../reports/list-reports';
import { readReport } from '../reports/read-report';
import { submitReport } from '../reports/submit-report';

const eitherViewSchema = v.union([reviewerReportSchema, reportSchema]);

export const REPORT_OPERATIONS = [
  defineOperation({
    method: 'post',
    path: '/reports',
    summary: 'Store a report or an edit of it, ahead of its photos',
    access: 'signed in',
    acceptsBackgroundToken: true,
    json: submissionSchema,
    responses: { 200: reportSchema, 201: reportSchema },
    errors: ['not_found', 'already_acknowledged', 'report_deleted', 'rate_limited'],
    async handle({ context, caller, body, request, response }) {
      await context.rates.spend('reportsByUser', caller.userId);
      const { created, report } = await submitReport(context, caller.userId, {
        ...body,
        sentNames: Object.keys(request.body),
      });
      response.status(created ? 201 : 200).json(report);
    },
  }),
  defineOperation({
    method: 'get',
    path: '/reports',
    summary: 'List your own reports, or as a reviewer all of them',
    access: 'signed in',
    query: reportQuerySchema,
    responses: { 200: v.union([reviewerReportPageSchema, reportPageSchema]) },
    errors: ['not_allowed'],
    async handle({ context, caller, query, response }) {
      response.json(await listReports(context.db, caller, query));
    },
  }),
  defineOperation({
    method: 'get',
    path: '/reports/{id}',
    summary: 'Read a report',
    access: 'signed in',
    params: reportPathSchema,
    query: viewQuerySchema,
    responses: { 200: eitherViewSchema },
    errors: ['report_deleted'],
    async handle({ context, caller, params, query, response }) {
      const role = query.mine ? 'reporter' : caller.role;
      response.json(await readReport(context.db, { ...caller, role }, params.id));
    },
  }),
  defineOperation({
    method: 'delete',
    path: '/reports/{id}',
    summary: 'Erase your report, or anonymise it once acknowledged',
    access: 'signed in',
    params: reportPathSchema,
    responses: { 204: null },
    errors: ['rate_limited'],
    async handle({ context, caller, params, response }) {
      await context.rates.spend('reportsByUser', caller.userId);
      await deleteReport(context, caller.userId, params.id);
      response.status(204).end();
    },
  }),
  defineOperation({
    method: 'post',
    path: '/reports/{id}/entries',
    summary: 'Add an update to your report, or as a reviewer a message or a team note',
    access: 'signed in',
    acceptsBackgroundToken: true,
    params: reportPathSchema,
    json: entryRequestSchema,
    responses: { 200: eitherViewSchema, 201: eitherViewSchema },
    errors: ['not_allowed', 'report_deleted', 'rate_limited'],
    async handle({ context, caller, params, body, response }) {
      await context.rates.spend('reportsByUser', caller.userId);
      const { created, report } = await addEntry(context, caller, params.id, body);
      response.status(created ? 201 : 200).json(report);
    },
  }),
];
