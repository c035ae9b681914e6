import { randomUUID } from 'node:crypto';
import type { PasswordReset, SignIn } from '@tidecall/core/accounts/schemas';
import type { ServerContext } from '../context';
import { lockUser } from '../db/locks';
import { createValidationError } from '../http/api-error';
import { enqueue } from '../jobs/job';
import { hashPassword } from './passwords';
import { findUser } from './profile';
import { redeemResetCode } from './reset-codes';
import { mailResetCodeJob } from './reset-mail';
import { deleteSessionsOfUser, startSession } from './sessions';
import { forgiveWrongPasswords } from './sign-in';

// Someone is waiting for this mail; hours later it would only puzzle them.
const MAIL_ATTEMPTS = 7;

/** Ends the same way whether or not the login exists. */
export async function requestReset({ db, rates }: ServerContext, login: string, address: string) {
  await rates.spend('resetsByAddress', address);
  await rates.spend('resetMailsByLogin', login);
  const user = await findUser(db, 'login', login);
  if (!user?.email) return;
  const options = { key: `reset:${user.id}`, maxAttempts: MAIL_ATTEMPTS };
  await enqueue(db, mailResetCodeJob.with({ userId: user.id, requestId: randomUUID() }, options));
}

export async function resetPassword(
  context: ServerContext,
  { login, code, password }: PasswordReset,
  address: string,
): Promise<SignIn> {
  const { db, rates } = context;
  await rates.spend('resetsByAddress', address);
  const id = (await findUser(db, 'login', login))?.id;
  if (!id || !(await redeemResetCode(context, id, code)))
    throw createValidationError({ code: 'code_wrong' });

  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, id);
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await deleteSessionsOfUser(trx, id, context.clock());
  });
  await forgiveWrongPasswords(rates, login, address);
  return startSession(context, { id, passwordHash });
}
