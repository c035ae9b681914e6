import type { PushDevice } from '@tidecall/core/accounts/schemas';
import type { Database } from '../db/database';
import { asUser } from '../db/locks';
import { ApiError } from '../http/api-error';
import type { Caller } from '../middleware/authenticate';

/** A session has one token, and a token belongs to the session that gave it last. */
export function registerDevice(db: Database, { userId, sessionId }: Caller, device: PushDevice) {
  return asUser(db, userId, async (trx) => {
    await trx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('not_signed_in'));
    await trx.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
    const row = { ...device, userId, sessionId };
    await trx
      .insertInto('devices')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
  });
}
