import { loginOf } from '@tidecall/core/accounts/login';
import type { Profile, ProfileChange } from '@tidecall/core/accounts/schemas';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import { violates } from '../db/database-errors';
import { lockUser } from '../db/locks';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/api-error';

export type User = Selectable<Tables['users']>;

export function toProfile(user: User): Profile {
  const { id, displayName, phone, email, language, role } = user;
  const createdAt = user.createdAt.toISOString();
  return { id, authId: loginOf(user), displayName, phone, email, language, role, createdAt };
}

export function findUser(db: Database, by: 'id' | 'login', value: string) {
  return db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function readProfile(db: Database, userId: string): Promise<Profile> {
  const user = await findUser(db, 'id', userId);
  if (!user) throw new ApiError('not_signed_in');
  return toProfile(user);
}

export function loginTaken({ email }: Pick<User, 'email'>): ApiError {
  return new ApiError('login_taken', { fields: { [email ? 'email' : 'phone']: 'taken' } });
}

export function changeProfile(db: Database, userId: string, change: ProfileChange) {
  return db.transaction().execute(async (trx): Promise<Profile> => {
    const before = await lockUser(trx, userId);
    const after = { ...before, ...change };
    if (loginOf(after) !== loginOf(before)) {
      after.login = loginOf(after);
      // A code that went to the old address must not open the account.
      await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
    }
    await trx
      .updateTable('users')
      .set({ ...change, login: after.login })
      .where('id', '=', userId)
      .execute()
      .catch((error: unknown) => {
        throw violates(error, 'users_login_key') ? loginTaken(after) : error;
      });
    return toProfile(after);
  });
}
