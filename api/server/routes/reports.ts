import {
  reportPathSchema,
  reportQuerySchema,
  stateMoveSchema,
  submissionSchema,
} from '@tidecall/core/reports/request-schemas';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { parse } from '../http/api-error';
import { authenticate, requireReviewer } from '../middleware/authenticate';
import { moveState } from '../reports/change-state';
import { deleteReport } from '../reports/delete-report';
import { listReports } from '../reports/list-reports';
import { readReport } from '../reports/read-report';
import { submitReport } from '../reports/submit-report';

export function reportsRouter(context: ServerContext): Router {
  const { db, rates } = context;
  return Router()
    .post('/reports', async (request, response) => {
      const caller = await authenticate(context, request);
      const sent = parse(submissionSchema, request.body);
      await rates.spend('reportsByUser', caller.userId);
      const { created, report } = await submitReport(context, caller, sent);
      response.status(created ? 201 : 200).json(report);
    })
    .get('/reports', async (request, response) => {
      const caller = await authenticate(context, request);
      response.json(await listReports(db, caller, parse(reportQuerySchema, request.query)));
    })
    .get('/reports/:id', async (request, response) => {
      const caller = await authenticate(context, request);
      response.json(await readReport(db, caller, parse(reportPathSchema, request.params).id));
    })
    .delete('/reports/:id', async (request, response) => {
      const { userId } = await authenticate(context, request);
      const { id } = parse(reportPathSchema, request.params);
      await rates.spend('reportsByUser', userId);
      await deleteReport(context, userId, id);
      response.status(204).end();
    })
    .post('/reports/:id/state', async (request, response) => {
      const reviewer = requireReviewer(await authenticate(context, request));
      const { id } = parse(reportPathSchema, request.params);
      response.json(await moveState(context, reviewer, id, parse(stateMoveSchema, request.body)));
    });
}
