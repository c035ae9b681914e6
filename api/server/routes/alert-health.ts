import { ERROR_STATUS } from '@tidecall/core/errors';
import * as v from 'valibot';
import { listAlertProblems } from '../alerts/health';
import { defineOperation } from '../http/operation';

export const ALERT_HEALTH_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/health/alerts',
    summary: 'Check that alerts reach reviewers',
    access: 'anyone',
    responses: { 200: v.object({ ok: v.literal(true) }) },
    errors: ['unavailable'],
    async handle({ context, response }) {
      const problems = await listAlertProblems(context);
      if (problems.length === 0) return response.json({ ok: true });
      // Not thrown, which would log an error on each poll of a monitor.
      const error = { code: 'unavailable', message: `Alerts are failing: ${problems.join(', ')}.` };
      return response.status(ERROR_STATUS.unavailable).json({ error });
    },
  }),
];
