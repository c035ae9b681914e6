import { sql } from 'kysely';
import * as v from 'valibot';
import { defineOperation } from '../http/operation';

export const HEALTH_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/health',
    summary: 'Check that the database responds',
    access: 'anyone',
    responses: { 200: v.object({ ok: v.literal(true) }) },
    errors: ['unavailable'],
    async handle({ context, response }) {
      await sql`select 1`.execute(context.db);
      response.json({ ok: true });
    },
  }),
];
