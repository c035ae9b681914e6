import { SECOND_MS } from '@tidecall/core/time';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Signer } from '../accounts/signer';
import { ApiError } from '../http/api-error';

const HOUR = 3600;

/** A whole ferry shares one address, so limits by address are wide and limits by person are tight. */
export const RATES = {
  registrationsByAddress: { points: 2000, duration: HOUR },
  loginsByAddress: { points: 2000, duration: HOUR },
  passwordsByLoginAndAddress: { points: 20, duration: HOUR / 4 },
  passwordsByLogin: { points: 200, duration: HOUR },
  resetsByAddress: { points: 200, duration: HOUR },
  resetMailsByLogin: { points: 5, duration: HOUR },
  reportsByUser: { points: 3000, duration: HOUR },
  photosByUser: { points: 6000, duration: HOUR },
};
type RateName = keyof typeof RATES;

export interface Rates {
  /** Counts one use, and throws a 429 past the limit. */
  spend(rate: RateName, subject: string): Promise<void>;
  clear(rate: RateName, subject: string): Promise<void>;
}

export function createRates(pool: Pool, signer: Signer): Rates {
  const limiters: Partial<Record<RateName, RateLimiterPostgres>> = {};
  const limiter = (rate: RateName) =>
    (limiters[rate] ??= new RateLimiterPostgres({
      ...RATES[rate],
      keyPrefix: rate,
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
    }));

  // Subjects are stored as digests, so the table names no person and no address.
  return {
    async spend(rate, subject) {
      try {
        await limiter(rate).consume(signer.digest(subject));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const retryAfterSeconds = Math.max(1, Math.ceil(refusal.msBeforeNext / SECOND_MS));
        throw new ApiError('rate_limited', { retryAfterSeconds });
      }
    },
    async clear(rate, subject) {
      await limiter(rate).delete(signer.digest(subject));
    },
  };
}
