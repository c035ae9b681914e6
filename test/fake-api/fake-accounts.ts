import { randomInt, randomUUID } from 'node:crypto';
import { RESET_CODE_DIGITS } from '@tidecall/core/accounts/limits';
import { loginOf } from '@tidecall/core/accounts/login';
import {
  credentialsSchema,
  passwordResetSchema,
  profileChangeSchema,
  pushDeviceSchema,
  refreshTokenSchema,
  registrationSchema,
  resetRequestSchema,
  type Profile,
  type SignIn,
} from '@tidecall/core/accounts/schemas';
import { parse, Refusal } from './refusal';

interface Account {
  profile: Profile;
  password: string;
  resetCode?: string;
}

export function createFakeAccounts(now: () => Date, accessTokenLifeMs: number) {
  const accounts = new Map<string, Account>();
  const signIns = new Map<string, Account>();
  const accessTokens = new Map<string, { refreshToken: string; expiresAt: number }>();

  const byLogin = (login: string) =>
    [...accounts.values()].find(({ profile }) => profile.authId === login);

  function issueTokens(account: Account, refreshToken: string = randomUUID()): SignIn {
    const accessToken = randomUUID();
    signIns.set(refreshToken, account);
    accessTokens.set(accessToken, { refreshToken, expiresAt: now().getTime() + accessTokenLifeMs });
    return { accessToken, refreshToken, user: { ...account.profile } };
  }

  function caller(token: string | undefined): Profile {
    const access = accessTokens.get(token ?? '');
    const account =
      access && access.expiresAt > now().getTime() && signIns.get(access.refreshToken);
    if (!account) throw new Refusal('not_signed_in');
    return account.profile;
  }

  function endSignIns(userId: string) {
    for (const [refreshToken, { profile }] of signIns) {
      if (profile.id === userId) signIns.delete(refreshToken);
    }
  }

  const routes = {
    register(body: unknown): SignIn {
      const { password, ...fields } = parse(registrationSchema, body);
      const authId = loginOf(fields);
      const existing = byLogin(authId);
      if (existing && existing.password !== password) {
        throw new Refusal('login_taken', { [fields.email ? 'email' : 'phone']: 'taken' });
      }
      const createdAt = now().toISOString();
      const account: Account = existing ?? {
        profile: { ...fields, id: randomUUID(), authId, role: 'reporter', createdAt },
        password,
      };
      accounts.set(account.profile.id, account);
      return issueTokens(account);
    },

    login(body: unknown): SignIn {
      const { login, password } = parse(credentialsSchema, body);
      const account = byLogin(login);
      if (account?.password !== password) throw new Refusal('wrong_credentials');
      return issueTokens(account);
    },

    refresh(body: unknown): SignIn {
      const { refreshToken } = parse(refreshTokenSchema, body);
      const account = signIns.get(refreshToken);
      if (!account) throw new Refusal('not_signed_in');
      return issueTokens(account, refreshToken);
    },

    logout(body: unknown): void {
      signIns.delete(parse(refreshTokenSchema, body).refreshToken);
    },

    forgotPassword(body: unknown): void {
      const account = byLogin(parse(resetRequestSchema, body).login);
      const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
      if (account?.profile.email) account.resetCode = code;
    },

    resetPassword(body: unknown): SignIn {
      const { login, code, password } = parse(passwordResetSchema, body);
      const account = byLogin(login);
      if (account?.resetCode !== code) {
        throw new Refusal('validation_failed', { code: 'code_wrong' });
      }
      Object.assign(account, { password, resetCode: undefined });
      endSignIns(account.profile.id);
      return issueTokens(account);
    },

    getProfile: (token: string | undefined): Profile => ({ ...caller(token) }),

    changeProfile(token: string | undefined, body: unknown): Profile {
      const profile = caller(token);
      const changed = { ...profile, ...parse(profileChangeSchema, body) };
      const authId = loginOf(changed);
      if (authId !== profile.authId && byLogin(authId)) {
        throw new Refusal('login_taken', { [changed.email ? 'email' : 'phone']: 'taken' });
      }
      return { ...Object.assign(profile, changed, { authId }) };
    },

    registerDevice(token: string | undefined, body: unknown): void {
      caller(token);
      parse(pushDeviceSchema, body);
    },
  };

  const controls = {
    endSignIns,
    expireAccessTokens: () => accessTokens.clear(),
    grantReviewer(userId: string) {
      accounts.get(userId)!.profile.role = 'reviewer';
    },
  };

  return {
    routes,
    controls,
    caller,
    nameOf: (userId: string | null) => accounts.get(userId ?? '')?.profile.displayName ?? null,
    resetCodeOf: (login: string) => byLogin(login)?.resetCode,
    remove(userId: string) {
      endSignIns(userId);
      accounts.delete(userId);
    },
  };
}

export type FakeAccounts = ReturnType<typeof createFakeAccounts>;
