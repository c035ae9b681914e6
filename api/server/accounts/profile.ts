import { loginOf } from '@tidecall/core/accounts/login';
import type { Profile } from '@tidecall/core/accounts/schemas';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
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

export async function readUser(db: Database, userId: string): Promise<User> {
  const user = await findUser(db, 'id', userId);
  if (!user) throw new ApiError('not_signed_in');
  return user;
}

export async function readProfile(db: Database, userId: string): Promise<Profile> {
  return toProfile(await readUser(db, userId));
}

export function loginTaken({ email }: Pick<User, 'email'>): ApiError {
  return new ApiError('login_taken', { fields: { [email ? 'email' : 'phone']: 'taken' } });
}
