import { randomUUID } from 'node:crypto';
import { RESET_CODE_DIGITS } from '@tidecall/core/accounts/limits';
import { MINUTE_MS } from '@tidecall/core/time';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { lockUser } from '../db/locks';

export const RESET_CODE_MINUTES = 30;
const RESET_CODE_TRIES = 5;

/**
 * Stores the digest of the code that `seed` derives, and leaves earlier codes valid. A repeat with
 * the same `seed` only extends the expiry, so a code that was used or revoked stays invalid.
 */
export async function storeResetCode(
  { db, clock, signer }: ServerContext,
  userId: string,
  seed: string,
) {
  const code = signer.deriveDigits(seed, RESET_CODE_DIGITS);
  const codeHash = signer.digest(`${userId} ${code}`);
  const expiresAt = new Date(clock().getTime() + RESET_CODE_MINUTES * MINUTE_MS);
  await db
    .deleteFrom('resetCodes')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', clock())
    .where('codeHash', '!=', codeHash)
    .execute();
  const { id, triesLeft } = await db
    .insertInto('resetCodes')
    .values({ userId, codeHash, triesLeft: RESET_CODE_TRIES, expiresAt })
    .onConflict((conflict) => conflict.columns(['userId', 'codeHash']).doUpdateSet({ expiresAt }))
    .returning(['id', 'triesLeft'])
    .executeTakeFirstOrThrow();
  return { id, code, isValid: triesLeft > 0 };
}

export async function revokeEarlierCodes(db: Database, userId: string, codeId: number) {
  await db
    .updateTable('resetCodes')
    .set({ triesLeft: 0 })
    .where('userId', '=', userId)
    .where('id', '<', codeId)
    .execute();
}

/** Replaces every earlier code. */
export async function issueResetCode(context: ServerContext, userId: string): Promise<string> {
  const { id, code } = await storeResetCode(context, userId, randomUUID());
  await revokeEarlierCodes(context.db, userId, id);
  return code;
}

/** A wrong `code` costs every valid code of the account one try, and a right one revokes them all. */
export function redeemResetCode(
  { db, clock, signer }: ServerContext,
  userId: string,
  code: string,
): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    // Serialises concurrent tries, so that each is counted and only one succeeds.
    await lockUser(trx, userId);
    const update = trx.updateTable('resetCodes').where('userId', '=', userId);
    const validCodes = await update
      .set('triesLeft', (eb) => eb('triesLeft', '-', 1))
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', clock())
      .returning('codeHash')
      .execute();
    const codeHash = signer.digest(`${userId} ${code}`);
    const isMatch = validCodes.some((row) => row.codeHash === codeHash);
    if (isMatch) await update.set({ triesLeft: 0 }).execute();
    return isMatch;
  });
}
