import type { SignIn } from '@tidecall/core/accounts/schemas';
import { ACCESS_TOKEN_LIFE_MS } from '@tidecall/core/accounts/token-life';
import { finiteNumber } from '@tidecall/core/base-schemas';
import { MINUTE_MS } from '@tidecall/core/time';
import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { ApiError, failedWith } from '../../services/api/api-error';
import type { Authorise } from '../../services/api/http-api';
import type { OpenRoutes } from '../../services/api/tidecall-api';
import type { Clock } from '../../services/clock/clock';
import type { TokenStore } from '../../services/tokens/token-store';

const REFRESH_AFTER_MS = ACCESS_TOKEN_LIFE_MS - MINUTE_MS;

const credentialSchema = v.object({
  id: v.string(),
  userId: v.string(),
  accessToken: v.string(),
  refreshToken: v.string(),
  /** Absent from what release 1.0.0 stored. */
  backgroundToken: v.optional(v.string()),
  issuedAt: finiteNumber,
});
/** The tokens of one sign-in. They outlive a sign-out until the server has revoked them. */
export type Credential = v.InferOutput<typeof credentialSchema>;

export interface CredentialStore {
  list(): Promise<Credential[]>;
  add(id: string, signIn: SignIn): Promise<void>;
  remove(id: string): Promise<void>;
  /** Its calls fail with `not_signed_in` only once the server has refused the refresh token. */
  createAuthoriser(id: string): Authorise;
}

export function createCredentialStore(
  tokens: TokenStore,
  api: OpenRoutes,
  clock: Clock,
): CredentialStore {
  const storageMutex = new Mutex();
  const refreshesInFlight = new Map<string, Promise<Credential>>();
  let cached: Credential[] | undefined;

  async function loadCredentials(): Promise<Credential[]> {
    cached ??= v.parse(v.array(credentialSchema), JSON.parse((await tokens.read()) ?? '[]'));
    return cached;
  }

  const listCredentials = () => storageMutex.runExclusive(loadCredentials);

  function updateCredentials(update: (credentials: Credential[]) => Credential[]) {
    return storageMutex.runExclusive(async () => {
      cached = update(await loadCredentials());
      await tokens.write(JSON.stringify(cached));
    });
  }

  async function getCredential(id: string): Promise<Credential> {
    const credentials = await listCredentials().catch((cause: unknown) => {
      // A locked keychain is temporary, like a lost signal.
      throw new ApiError('no_link', { cause });
    });
    const credential = credentials.find((candidate) => candidate.id === id);
    if (!credential) throw new ApiError('not_signed_in');
    return credential;
  }

  async function requestRefresh(stale: Credential): Promise<Credential> {
    const latest = await getCredential(stale.id);
    if (latest !== stale) return latest;
    const issuedAt = clock.now();
    const refreshed = { ...stale, ...(await api.refresh(stale.refreshToken)), issuedAt };
    // On a full disk the new tokens still work from memory.
    await updateCredentials((all) => all.map((each) => (each === stale ? refreshed : each))).catch(
      () => undefined,
    );
    return refreshed;
  }

  /** Concurrent callers share one request. */
  function refreshOnce(stale: Credential): Promise<Credential> {
    const refresh =
      refreshesInFlight.get(stale.accessToken) ??
      requestRefresh(stale).finally(() => refreshesInFlight.delete(stale.accessToken));
    refreshesInFlight.set(stale.accessToken, refresh);
    return refresh;
  }

  async function refreshAndSend<Result>(
    stale: Credential,
    request: (token: string) => Promise<Result>,
  ) {
    const { accessToken } = await refreshOnce(stale);
    return request(accessToken).catch((cause: unknown) => {
      // The refresh has just succeeded. If the session has since ended, the next refresh says so.
      throw failedWith(cause, 'not_signed_in') ? new ApiError('unavailable', { cause }) : cause;
    });
  }

  return {
    list: listCredentials,
    add: (id, { user, ...issued }) =>
      updateCredentials((all) => [
        ...all,
        { id, userId: user.id, ...issued, issuedAt: clock.now() },
      ]),
    remove: (id) => updateCredentials((all) => all.filter((credential) => credential.id !== id)),
    createAuthoriser: (id) => async (request) => {
      const credential = await getCredential(id);
      const isExpiring = clock.now() - credential.issuedAt >= REFRESH_AFTER_MS;
      if (isExpiring) return refreshAndSend(credential, request);
      return request(credential.accessToken).catch((error: unknown) => {
        if (!failedWith(error, 'not_signed_in')) throw error;
        return refreshAndSend(credential, request);
      });
    },
  };
}
