import { randomUUID } from 'node:crypto';
import { loginOf } from '@tidecall/core/accounts/login';
import type { Credentials, Registration, SignIn } from '@tidecall/core/accounts/schemas';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Rates } from '../limits/rates';
import { hashPassword, isPasswordOf } from './passwords';
import { findUser, loginTaken, type User } from './profile';
import { startSession } from './sessions';

export async function forgiveWrongPasswords(rates: Rates, login: string, address: string) {
  await rates.clear('passwordsByLoginAndAddress', `${login} ${address}`);
  await rates.clear('passwordsByLogin', login);
}

async function findByCredentials(
  { db, rates }: ServerContext,
  { login, password }: Credentials,
  address: string,
): Promise<User | undefined> {
  // The tighter limit comes first, so one address can't use up the other and lock a reviewer out.
  await rates.spend('passwordsByLoginAndAddress', `${login} ${address}`);
  await rates.spend('passwordsByLogin', login);
  const user = await findUser(db, 'login', login);
  if (!(await isPasswordOf(user?.passwordHash, password))) return undefined;
  await forgiveWrongPasswords(rates, login, address);
  return user;
}

export async function logIn(
  context: ServerContext,
  credentials: Credentials,
  address: string,
): Promise<SignIn> {
  await context.rates.spend('loginsByAddress', address);
  const user = await findByCredentials(context, credentials, address);
  if (!user) throw new ApiError('wrong_credentials');
  return startSession(context, user);
}

/** Registering again with the same login and password signs in: the first answer may be lost. */
export async function register(
  context: ServerContext,
  { password, ...profile }: Registration,
  address: string,
): Promise<SignIn> {
  await context.rates.spend('registrationsByAddress', address);
  const login = loginOf(profile);
  const passwordHash = await hashPassword(password);
  const created = await context.db
    .insertInto('users')
    .values({ ...profile, id: randomUUID(), login, passwordHash, createdAt: context.clock() })
    .onConflict((conflict) => conflict.column('login').doNothing())
    .returningAll()
    .executeTakeFirst();
  const user = created ?? (await findByCredentials(context, { login, password }, address));
  if (!user) throw loginTaken(profile);
  return startSession(context, user);
}
