import type { Profile } from '@tidecall/core/accounts/schemas';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';

export interface Caller {
  userId: string;
  sessionId: string;
  role: Profile['role'];
}

function readCaller(db: Database, sessionId: string): Promise<Caller> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'sessions.id as sessionId', 'role'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('not_signed_in'));
}

/** Queries the database every time, so that a sign-out or a revoked role takes effect at once. */
export async function authenticate(
  { db, signer }: ServerContext,
  request: Request,
  { acceptsBackgroundToken = false } = {},
): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const sessionId = signer.readAccessToken(token);
  if (sessionId) return readCaller(db, sessionId);

  const backgroundSessionId = acceptsBackgroundToken && signer.readBackgroundToken(token);
  if (!backgroundSessionId) throw new ApiError('not_signed_in');
  return { ...(await readCaller(db, backgroundSessionId)), role: 'reporter' };
}

export function requireReviewer(caller: Caller): Caller {
  const { role } = caller;
  if (role !== 'reviewer') throw new ApiError('not_allowed', { values: { role } });
  return caller;
}
