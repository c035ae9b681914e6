import { randomInt, randomUUID } from 'node:crypto';
import { RESET_CODE_DIGITS } from '@tidecall/core/accounts/limits';
import { changesLogin, loginOf } from '@tidecall/core/accounts/login';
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

export const createAccountTables = () => ({
  accounts: new Map<string, Account>(),
  /** `generation` is that of the oldest refresh token which still works. */
  sessions: new Map<string, { userId: string; generation: number }>(),
  deletedSessions: new Map<string, { userId: string }>(),
});

export function createFakeAccounts(
  { accounts, sessions, deletedSessions }: ReturnType<typeof createAccountTables>,
  now: () => Date,
  accessTokenLifeMs: number,
) {
  // The real tokens are signed and not stored, so these are no part of a snapshot.
  const accessTokens = new Map<string, { sessionId: string; expiresAt: number }>();
  const refreshTokens = new Map<string, { sessionId: string; generation: number }>();
  const backgroundTokens = new Map<string, { sessionId: string }>();

  const byLogin = (login: string) =>
    [...accounts.values()].find(({ profile }) => profile.authId === login);

  function getSessionProfile(sessionId = ''): Profile {
    const session = sessions.get(sessionId);
    if (!session) throw new Refusal('not_signed_in');
    return accounts.get(session.userId)!.profile;
  }

  function issueTokens(sessionId: string, generation: number): SignIn {
    const [accessToken, refreshToken, backgroundToken] = [randomUUID(), randomUUID(), randomUUID()];
    accessTokens.set(accessToken, { sessionId, expiresAt: now().getTime() + accessTokenLifeMs });
    refreshTokens.set(refreshToken, { sessionId, generation });
    backgroundTokens.set(backgroundToken, { sessionId });
    return {
      accessToken,
      refreshToken,
      backgroundToken,
      user: { ...getSessionProfile(sessionId) },
    };
  }

  function startSession({ profile }: Account): SignIn {
    const sessionId = randomUUID();
    sessions.set(sessionId, { userId: profile.id, generation: 0 });
    return issueTokens(sessionId, 0);
  }

  function authenticate(token = '', { acceptsBackgroundToken = false } = {}): Profile {
    const background = acceptsBackgroundToken && backgroundTokens.get(token);
    if (background) return { ...getSessionProfile(background.sessionId), role: 'reporter' };
    const access = accessTokens.get(token);
    if (!access || access.expiresAt <= now().getTime()) throw new Refusal('not_signed_in');
    return getSessionProfile(access.sessionId);
  }

  function authenticateReviewer(token: string | undefined): Profile {
    const user = authenticate(token);
    if (user.role !== 'reviewer') throw new Refusal('not_allowed');
    return user;
  }

  function endSignIns(userId: string) {
    for (const [sessionId, session] of sessions) {
      if (session.userId === userId) sessions.delete(sessionId);
    }
  }

  function deleteSessionsOfUser(userId: string) {
    for (const [sessionId, session] of sessions) {
      if (session.userId === userId) deletedSessions.set(sessionId, { userId });
    }
    endSignIns(userId);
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
      return startSession(account);
    },

    login(body: unknown): SignIn {
      const { login, password } = parse(credentialsSchema, body);
      const account = byLogin(login);
      if (account?.password !== password) throw new Refusal('wrong_credentials');
      return startSession(account);
    },

    refresh(body: unknown): SignIn {
      const claims = refreshTokens.get(parse(refreshTokenSchema, body).refreshToken);
      const deletedSession = claims && deletedSessions.get(claims.sessionId);
      if (deletedSession && !accounts.has(deletedSession.userId))
        throw new Refusal('account_deleted');
      const session = claims && sessions.get(claims.sessionId);
      if (!session || claims.generation < session.generation) throw new Refusal('not_signed_in');
      session.generation = claims.generation;
      return issueTokens(claims.sessionId, claims.generation + 1);
    },

    logout(body: unknown): void {
      const claims = refreshTokens.get(parse(refreshTokenSchema, body).refreshToken);
      if (claims) sessions.delete(claims.sessionId);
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
      deleteSessionsOfUser(account.profile.id);
      return startSession(account);
    },

    getProfile: (token: string | undefined): Profile => ({ ...authenticate(token) }),

    changeProfile(token: string | undefined, body: unknown): Profile {
      const profile = authenticate(token);
      const { currentPassword, ...fields } = parse(profileChangeSchema, body);
      const needsPassword = currentPassword || changesLogin(profile, fields);
      if (needsPassword && currentPassword !== accounts.get(profile.id)!.password) {
        throw new Refusal('validation_failed', {
          currentPassword: currentPassword ? 'password_wrong' : 'required',
        });
      }
      const changed = { ...profile, ...fields };
      const authId = loginOf(changed);
      if (authId !== profile.authId && byLogin(authId)) {
        throw new Refusal('login_taken', { [changed.email ? 'email' : 'phone']: 'taken' });
      }
      return { ...Object.assign(profile, changed, { authId }) };
    },

    registerDevice(token: string | undefined, body: unknown): void {
      authenticate(token);
      parse(pushDeviceSchema, body);
    },
  };

  const controls = {
    endSignIns,
    expireAccessTokens: () => accessTokens.clear(),
    grantReviewer(userId: string) {
      accounts.get(userId)!.profile.role = 'reviewer';
    },

    revokeReviewer(userId: string) {
      accounts.get(userId)!.profile.role = 'reporter';
    },
  };

  return {
    routes,
    controls,
    authenticate,
    authenticateReviewer,
    nameOf: (userId: string | null) => accounts.get(userId ?? '')?.profile.displayName ?? null,
    resetCodeOf: (login: string) => byLogin(login)?.resetCode,
    remove(userId: string) {
      deleteSessionsOfUser(userId);
      accounts.delete(userId);
    },
  };
}

export type FakeAccounts = ReturnType<typeof createFakeAccounts>;
