import { randomUUID } from 'node:crypto';
import type { Profile, SignIn } from '@tidecall/core/accounts/schemas';
import { DAY_MS } from '@tidecall/core/time';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { lockUser } from '../db/locks';
import { ApiError } from '../http/api-error';
import { readProfile, toProfile, type User } from './profile';
import type { RefreshClaims, Signer } from './signer';

const UNUSED_SESSION_LIFE_MS = 365 * DAY_MS;

const expiryFrom = (now: Date) => new Date(now.getTime() + UNUSED_SESSION_LIFE_MS);

function issueTokens(
  signer: Signer,
  claims: RefreshClaims,
  expiresAt: Date,
  user: Profile,
): SignIn {
  return {
    accessToken: signer.accessToken(claims.sessionId),
    refreshToken: signer.refreshToken(claims),
    backgroundToken: signer.signBackgroundToken(claims.sessionId, expiresAt),
    user,
  };
}

/** `passwordHash` is the one that was checked. If a reset has since replaced it, this refuses. */
export function startSession(
  { db, clock, signer }: ServerContext,
  { id: userId, passwordHash }: Pick<User, 'id' | 'passwordHash'>,
): Promise<SignIn> {
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    if (user.passwordHash !== passwordHash) throw new ApiError('wrong_credentials');
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('expiresAt', '<=', clock())
      .execute();
    const session = { id: randomUUID(), userId, generation: 0, expiresAt: expiryFrom(clock()) };
    await trx.insertInto('sessions').values(session).execute();
    const claims = { sessionId: session.id, generation: 0 };
    return issueTokens(signer, claims, session.expiresAt, toProfile(user));
  });
}

/** A refresh token works until its successor is used, so a lost answer can be asked for again. */
export async function refreshSession(
  { db, clock, signer }: ServerContext,
  refreshToken: string,
): Promise<SignIn> {
  const claims = signer.readRefreshToken(refreshToken);
  if (!claims) throw new ApiError('not_signed_in');
  const { sessionId, generation } = claims;
  const expiresAt = expiryFrom(clock());
  const session = await db
    .updateTable('sessions')
    .set({ generation, expiresAt })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .where('expiresAt', '>', clock())
    .returning('userId')
    .executeTakeFirst();
  if (!session) {
    const trace = await db
      .selectFrom('deletedSessions')
      .select('id')
      .where('id', '=', sessionId)
      .where('userId', 'is', null)
      .executeTakeFirst();
    throw new ApiError(trace ? 'account_deleted' : 'not_signed_in');
  }
  const nextClaims = { sessionId, generation: generation + 1 };
  return issueTokens(signer, nextClaims, expiresAt, await readProfile(db, session.userId));
}

/** The phone's push token goes with the session. */
export async function endSession({ db, signer }: ServerContext, refreshToken: string) {
  const claims = signer.readRefreshToken(refreshToken);
  if (claims) await db.deleteFrom('sessions').where('id', '=', claims.sessionId).execute();
}

/** Keeps each session's id, so that its refresh gives `account_deleted` once `userId` is deleted. */
export async function deleteSessionsOfUser(trx: Database, userId: string, now: Date) {
  const columns = ['id', 'userId', 'expiresAt'] as const;
  await trx.deleteFrom('deletedSessions').where('expiresAt', '<=', now).execute();
  await trx
    .with('removed', (db) =>
      db.deleteFrom('sessions').where('userId', '=', userId).returning(columns),
    )
    .insertInto('deletedSessions')
    .columns(columns)
    .expression((eb) => eb.selectFrom('removed').select(columns))
    .execute();
}
