import { nearbyReportsSchema, reviewerReportSchema } from '@tidecall/core/reports/answer-schemas';
import { findingsPatchSchema, leadRequestSchema } from '@tidecall/core/reports/entry-schemas';
import { reportPathSchema, stateMoveSchema } from '@tidecall/core/reports/request-schemas';
import { defineOperation } from '../http/operation';
import { moveState } from '../reports/change-state';
import { setLead, updateFindings } from '../reports/findings-and-links';
import { listNearbyReports } from '../reports/list-reports';

export const REVIEW_OPERATIONS = [
  defineOperation({
    method: 'post',
    path: '/reports/{id}/state',
    summary: 'Move a report to its next state, or close one that has an outcome',
    access: 'reviewer',
    params: reportPathSchema,
    json: stateMoveSchema,
    responses: { 200: reviewerReportSchema },
    errors: ['state_out_of_date'],
    async handle({ context, caller, params, body, response }) {
      response.json(await moveState(context, caller.userId, params.id, body));
    },
  }),
  defineOperation({
    method: 'put',
    path: '/reports/{id}/findings',
    summary: 'Change the findings given. Null clears one',
    access: 'reviewer',
    params: reportPathSchema,
    json: findingsPatchSchema,
    responses: { 200: reviewerReportSchema },
    async handle({ context, caller, params, body, response }) {
      response.json(await updateFindings(context, caller.userId, params.id, body));
    },
  }),
  defineOperation({
    method: 'put',
    path: '/reports/{id}/lead',
    summary: 'Link a report to another of the same animal, or unlink it',
    access: 'reviewer',
    params: reportPathSchema,
    json: leadRequestSchema,
    responses: { 200: reviewerReportSchema },
    async handle({ context, caller, params, body, response }) {
      response.json(await setLead(context, caller.userId, params.id, body.leadId));
    },
  }),
  defineOperation({
    method: 'get',
    path: '/reports/{id}/nearby',
    summary: 'List the linked reports, and others that could be of the same animal',
    access: 'reviewer',
    params: reportPathSchema,
    responses: { 200: nearbyReportsSchema },
    async handle({ context, params, response }) {
      response.json(await listNearbyReports(context.db, params.id));
    },
  }),
];
