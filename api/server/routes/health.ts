import { Router } from 'express';
import { sql } from 'kysely';
import type { ServerContext } from '../context';

export function healthRouter({ db }: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    await sql`select 1`.execute(db);
    response.json({ ok: true });
  });
}
