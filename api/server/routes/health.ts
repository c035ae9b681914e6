import { sql } from 'kysely';
import { z } from 'zod';
import { defineOperation } from '../http/operation';

export const HEALTH_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/health',
    summary: 'Check that the database responds',
    access: 'anyone',
    responses: { 200: z.object({ ok: z.literal(true) }) },
    errors: ['unavailable'],
    async handle({ context, response }) {
      await sql`select 1`.execute(context.db);
      response.json({ ok: true });
    },
  }),
];
