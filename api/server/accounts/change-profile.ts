import { changesLogin, loginOf } from '@tidecall/core/accounts/login';
import type { Profile, ProfileChange } from '@tidecall/core/accounts/schemas';
import type { ServerContext } from '../context';
import { violates } from '../db/database-errors';
import { lockUser } from '../db/locks';
import { createValidationError } from '../http/api-error';
import { enqueueLoginChangeNotice } from './login-change-mail';
import { loginTaken, readUser, toProfile } from './profile';
import { verifyPassword } from './sign-in';

/** Returns the hash that `password` matched. */
async function verifyCurrentPassword(
  context: ServerContext,
  userId: string,
  password: string,
  address: string,
): Promise<string> {
  const user = await readUser(context.db, userId);
  const credentials = { login: user.login ?? user.id, password };
  if (!(await verifyPassword(context, credentials, user.passwordHash, address)))
    throw createValidationError({ currentPassword: 'password_wrong' });
  return user.passwordHash;
}

/** A change of login needs `currentPassword`, and is reported to the former e-mail address. */
export async function changeProfile(
  context: ServerContext,
  userId: string,
  { currentPassword, ...fields }: ProfileChange,
  address: string,
): Promise<Profile> {
  // Hashing is slow, so it runs before the row is locked.
  const verifiedHash =
    currentPassword && (await verifyCurrentPassword(context, userId, currentPassword, address));

  return context.db.transaction().execute(async (trx) => {
    const before = await lockUser(trx, userId);
    const after = { ...before, ...fields };
    if (changesLogin(before, fields)) {
      if (verifiedHash !== before.passwordHash)
        throw createValidationError({
          currentPassword: verifiedHash ? 'password_wrong' : 'required',
        });
      after.login = loginOf(after);
      // A code that went to the old address must not open the account.
      await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
      await enqueueLoginChangeNotice(trx, before);
    }
    await trx
      .updateTable('users')
      .set({ ...fields, login: after.login })
      .where('id', '=', userId)
      .execute()
      .catch((error: unknown) => {
        throw violates(error, 'users_login_key') ? loginTaken(after) : error;
      });
    return toProfile(after);
  });
}
