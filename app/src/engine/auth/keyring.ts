import type { SignIn } from '@tidecall/core/accounts/schemas';
import { ACCESS_TOKEN_LIFE_MS } from '@tidecall/core/accounts/token-life';
import { MINUTE_MS } from '@tidecall/core/time';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { ApiError, failedWith } from '../../services/api/api-error';
import type { Authorise } from '../../services/api/http-api';
import type { OpenRoutes } from '../../services/api/tidecall-api';
import type { Clock } from '../../services/clock/clock';
import type { TokenStore } from '../../services/tokens/token-store';

const RENEW_AFTER_MS = ACCESS_TOKEN_LIFE_MS - MINUTE_MS;

const keySchema = z.object({
  id: z.string(),
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  issuedAt: z.number(),
});
/** The tokens of one sign-in. A key outlives a sign-out until the server has been told. */
export type Key = z.infer<typeof keySchema>;

export interface Keyring {
  list(): Promise<Key[]>;
  add(id: string, signIn: SignIn): Promise<void>;
  remove(id: string): Promise<void>;
  /** Its calls fail with `not_signed_in` only once the server has refused the refresh token. */
  authoriser(id: string): Authorise;
}

export function createKeyring(tokens: TokenStore, api: OpenRoutes, clock: Clock): Keyring {
  const storage = new Mutex();
  const renewals = new Map<string, Promise<Key>>();
  let cached: Key[] | undefined;

  async function load(): Promise<Key[]> {
    cached ??= z.array(keySchema).parse(JSON.parse((await tokens.read()) ?? '[]'));
    return cached;
  }
  const list = () => storage.runExclusive(load);
  const change = (edit: (keys: Key[]) => Key[]) =>
    storage.runExclusive(async () => {
      cached = edit(await load());
      await tokens.write(JSON.stringify(cached));
    });

  async function find(id: string): Promise<Key> {
    const keys = await list().catch((cause: unknown) => {
      // A locked keychain passes, like a lost signal.
      throw new ApiError('no_link', { cause });
    });
    const key = keys.find((candidate) => candidate.id === id);
    if (!key) throw new ApiError('not_signed_in');
    return key;
  }

  async function replace(stale: Key): Promise<Key> {
    const latest = await find(stale.id);
    if (latest !== stale) return latest;
    const issuedAt = clock.now();
    const renewed = { ...stale, ...(await api.refresh(stale.refreshToken)), issuedAt };
    // On a full disk the new tokens still work from memory, and the report matters more.
    await change((keys) => keys.map((key) => (key === stale ? renewed : key))).catch(
      () => undefined,
    );
    return renewed;
  }

  function renew(stale: Key): Promise<Key> {
    const renewal =
      renewals.get(stale.accessToken) ??
      replace(stale).finally(() => renewals.delete(stale.accessToken));
    renewals.set(stale.accessToken, renewal);
    return renewal;
  }

  async function withRenewed<Result>(stale: Key, request: (token: string) => Promise<Result>) {
    const { accessToken } = await renew(stale);
    return request(accessToken).catch((cause: unknown) => {
      // The server has just vouched for this sign-in. If it has since ended, the next refresh says so.
      throw failedWith(cause, 'not_signed_in') ? new ApiError('unavailable', { cause }) : cause;
    });
  }

  return {
    list,
    add: (id, { user, ...issued }) =>
      change((keys) => [...keys, { id, userId: user.id, ...issued, issuedAt: clock.now() }]),
    remove: (id) => change((keys) => keys.filter((key) => key.id !== id)),
    authoriser: (id) => async (request) => {
      const key = await find(id);
      if (clock.now() - key.issuedAt >= RENEW_AFTER_MS) return withRenewed(key, request);
      return request(key.accessToken).catch((error: unknown) => {
        if (!failedWith(error, 'not_signed_in')) throw error;
        return withRenewed(key, request);
      });
    },
  };
}
