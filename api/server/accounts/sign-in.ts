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

/** Every check of a password goes through here, so that all count against the same limits. */
export async function verifyPassword(
  { rates }: ServerContext,
  { login, password }: Credentials,
  passwordHash: string | undefined,
  address: string,
): Promise<boolean> {
  await rates.spend('loginsByAddress', address);
  // The tighter limit comes first, so one address can't use up the other and lock a reviewer out.
  await rates.spend('passwordsByLoginAndAddress', `${login} ${address}`);
  await rates.spend('passwordsByLogin', login);
  if (!(await isPasswordOf(passwordHash, password))) return false;
  await forgiveWrongPasswords(rates, login, address);
  return true;
}

async function findByCredentials(
  context: ServerContext,
  credentials: Credentials,
  address: string,
): Promise<User | undefined> {
  const user = await findUser(context.db, 'login', credentials.login);
  const isVerified = await verifyPassword(context, credentials, user?.passwordHash, address);
  return isVerified ? user : undefined;
}

export async function verifyCredentials(
  context: ServerContext,
  credentials: Credentials,
  address: string,
): Promise<User> {
  const user = await findByCredentials(context, credentials, address);
  if (!user) throw new ApiError('wrong_credentials');
  return user;
}

export async function logIn(
  context: ServerContext,
  credentials: Credentials,
  address: string,
): Promise<SignIn> {
  return startSession(context, await verifyCredentials(context, credentials, address));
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
