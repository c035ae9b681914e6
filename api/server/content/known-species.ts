import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import type { Database } from '../db/database';

const BUNDLED_IDS = new Set(BUNDLED_CONTENT.species.map(({ id }) => id));

/** True also for a species that has since left the guide. A bundled one costs no query. */
export async function speciesEverExisted(db: Database, id: string): Promise<boolean> {
  if (BUNDLED_IDS.has(id)) return true;
  const row = await db
    .selectFrom('knownSpecies')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}
