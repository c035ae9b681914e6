import type { Profile } from '@tidecall/core/accounts/schemas';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';

export interface Caller {
  userId: string;
  sessionId: string;
  role: Profile['role'];
}

/** Asks the database every time, so that a sign-out or a revoked role takes effect at once. */
export async function authenticate(
  { findCaller, signer }: ServerContext,
  request: Request,
): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const sessionId = token && signer.readAccessToken(token);
  const caller = sessionId && (await findCaller(sessionId));
  if (!caller) throw new ApiError('not_signed_in');
  return caller;
}

export function requireReviewer(caller: Caller): Caller {
  if (caller.role !== 'reviewer') throw new ApiError('not_allowed');
  return caller;
}
