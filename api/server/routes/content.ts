import { contentQuerySchema } from '@tidecall/core/content/schemas';
import { Router } from 'express';
import { readChanges } from '../content/editions';
import type { ServerContext } from '../context';
import { parse } from '../http/api-error';

export function contentRouter({ db }: ServerContext): Router {
  return Router().get('/content', async (request, response) => {
    const { since } = parse(contentQuerySchema, request.query);
    response.json(await readChanges(db, since));
  });
}
