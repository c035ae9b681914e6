import { anyOf } from '../db/any-of';
import type { Database } from '../db/database';
import type { Caller } from '../middleware/authenticate';

export async function findCallers(
  db: Database,
  sessionIds: readonly string[],
): Promise<(Caller | undefined)[]> {
  const callers = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'sessions.id as sessionId', 'role'])
    .where('sessions.id', '=', anyOf(sessionIds))
    .execute();
  return sessionIds.map((id) => callers.find(({ sessionId }) => sessionId === id));
}
