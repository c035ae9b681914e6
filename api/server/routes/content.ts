import { contentChangesSchema, contentQuerySchema } from '@tidecall/core/content/schemas';
import { readChanges } from '../content/editions';
import { defineOperation } from '../http/operation';

export const CONTENT_OPERATIONS = [
  defineOperation({
    method: 'get',
    path: '/content',
    summary: 'Get the species, tips and hotlines that changed since a cursor',
    access: 'anyone',
    query: contentQuerySchema,
    responses: { 200: contentChangesSchema },
    async handle({ context, query, response }) {
      response.json(await readChanges(context.db, query.since));
    },
  }),
];
