import { randomInt } from 'node:crypto';
import { RESET_CODE_DIGITS } from '@tidecall/core/accounts/limits';
import { MINUTE_MS } from '@tidecall/core/time';
import type { ServerContext } from '../context';

export const RESET_CODE_MINUTES = 30;
const RESET_CODE_TRIES = 5;

/** Replaces any earlier code. Only its digest is stored. */
export async function issueResetCode({ db, clock, signer }: ServerContext, userId: string) {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const fresh = {
    codeHash: signer.digest(`${userId} ${code}`),
    triesLeft: RESET_CODE_TRIES,
    expiresAt: new Date(clock().getTime() + RESET_CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('resetCodes')
    .values({ userId, ...fresh })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fresh))
    .execute();
  return code;
}

/** True at most once for a code. One statement, so tries that arrive together are all counted. */
export async function redeemResetCode(
  { db, clock, signer }: ServerContext,
  userId: string,
  code: string,
): Promise<boolean> {
  const codeHash = signer.digest(`${userId} ${code}`);
  const tried = await db
    .updateTable('resetCodes')
    .set('triesLeft', (eb) =>
      eb
        .case()
        .when('codeHash', '=', codeHash)
        .then(0)
        .else(eb('triesLeft', '-', 1))
        .end(),
    )
    .where('userId', '=', userId)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', clock())
    .returning('codeHash')
    .executeTakeFirst();
  return tried?.codeHash === codeHash;
}
