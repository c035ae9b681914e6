import { createHmac, createSecretKey } from 'node:crypto';
import { ACCESS_TOKEN_LIFE_MS } from '@tidecall/core/accounts/token-life';
import { finiteNumber, integer, uuidString } from '@tidecall/core/base-schemas';
import { SECOND_MS } from '@tidecall/core/time';
import jwt from 'jsonwebtoken';
import * as v from 'valibot';

const ACCESS_TOKEN_SECONDS = ACCESS_TOKEN_LIFE_MS / SECOND_MS;

// No kind of token has another's claims, so none can pass for another.
const accessClaims = v.object({ sid: uuidString, exp: finiteNumber });
const backgroundClaims = v.object({ bid: uuidString, exp: finiteNumber });
const refreshClaims = v.object({ sessionId: uuidString, generation: integer });
export type RefreshClaims = v.InferOutput<typeof refreshClaims>;

export type Signer = ReturnType<typeof createSigner>;

/** Everything that needs TOKEN_SECRET. */
export function createSigner(secret: string, clock: () => Date) {
  const key = createSecretKey(secret, 'utf8');
  // Callers choose what is digested, so that key must not be the one that signs tokens.
  const digestKey = createHmac('sha256', key).update('digests').digest();
  const digitsKey = createHmac('sha256', key).update('digits').digest();
  const seconds = () => Math.floor(clock().getTime() / SECOND_MS);

  function read<Claims>(
    schema: v.GenericSchema<unknown, Claims>,
    token: string,
  ): Claims | undefined {
    try {
      return v.parse(
        schema,
        jwt.verify(token, key, { algorithms: ['HS256'], clockTimestamp: seconds() }),
      );
    } catch {
      return undefined;
    }
  }

  return {
    accessToken: (sessionId: string) =>
      jwt.sign({ sid: sessionId, iat: seconds() }, key, { expiresIn: ACCESS_TOKEN_SECONDS }),
    readAccessToken: (token: string) => read(accessClaims, token)?.sid,
    signBackgroundToken: (sessionId: string, expiresAt: Date) =>
      jwt.sign({ bid: sessionId, exp: Math.floor(expiresAt.getTime() / SECOND_MS) }, key, {
        noTimestamp: true,
      }),
    readBackgroundToken: (token: string) => read(backgroundClaims, token)?.bid,
    refreshToken: (claims: RefreshClaims) => jwt.sign(claims, key, { noTimestamp: true }),
    readRefreshToken: (token: string) => read(refreshClaims, token),
    /** A one-way stand-in for text that must be recognised but not kept. */
    digest: (text: string) => createHmac('sha256', digestKey).update(text).digest('base64url'),
    /** The same `seed` gives the same digits, which are unpredictable without the secret. */
    deriveDigits(seed: string, digitCount: number): string {
      const value = createHmac('sha256', digitsKey).update(seed).digest().readBigUInt64BE();
      return String(value).padStart(digitCount, '0').slice(-digitCount);
    },
  };
}
