import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { carryOver, filterRecords } from '@tidecall/core/content/delta';
import type { Database } from '../db/database';
import { keepEdition, lockServedContent, serveContent } from './editions';

/** Serves this release's content, except for the records that the operator changed or removed. */
export function loadBundledContent(db: Database, bundle = BUNDLED_CONTENT): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { content, operatorIds } = await lockServedContent(trx);
    const theirs = filterRecords(content, ({ id }) => operatorIds.includes(id));
    // A fresh install holds the bundle as it is, whatever the operator has done to it here.
    await keepEdition(trx, bundle);
    await serveContent(trx, {
      content: carryOver({ ...theirs, operator: content.operator, removed: operatorIds }, bundle),
      operatorIds,
    });
  });
}
