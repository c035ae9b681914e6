import { changesSince } from '@tidecall/core/content/changes-since';
import { contentCursor } from '@tidecall/core/content/cursor';
import { NO_CONTENT } from '@tidecall/core/content/delta';
import type { Content, ContentChanges } from '@tidecall/core/content/schemas';
import type { Database } from '../db/database';

interface ServedContent {
  content: Content;
  operatorIds: string[];
}

const readState = (db: Database) => db.selectFrom('contentState').select(['cursor', 'operatorIds']);

async function readEdition(db: Database, cursor?: string | null): Promise<Content | undefined> {
  if (!cursor) return undefined;
  const row = await db
    .selectFrom('contentEditions')
    .select('content')
    .where('cursor', '=', cursor)
    .executeTakeFirst();
  return row?.content;
}

export async function keepEdition(db: Database, content: Content): Promise<string> {
  const cursor = contentCursor(content);
  await db
    .insertInto('contentEditions')
    .values({ cursor, content: JSON.stringify(content) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (content.species.length > 0) {
    await db
      .insertInto('knownSpecies')
      .values(content.species.map(({ id, group, presence }) => ({ id, group, presence })))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) => ({
          group: eb.ref('excluded.group'),
          presence: eb.ref('excluded.presence'),
        })),
      )
      .execute();
  }
  return cursor;
}

/** What is being served. No other process can change it until the transaction ends. */
export async function lockServedContent(trx: Database): Promise<ServedContent> {
  const { cursor, operatorIds } = await readState(trx).forUpdate().executeTakeFirstOrThrow();
  return { content: (await readEdition(trx, cursor)) ?? NO_CONTENT, operatorIds };
}

export async function serveContent(
  trx: Database,
  { content, operatorIds }: ServedContent,
): Promise<void> {
  const cursor = await keepEdition(trx, content);
  await trx.updateTable('contentState').set({ cursor, operatorIds }).execute();
}

/** Everything, if `since` is missing or names an edition that this database never saw. */
export async function readChanges(db: Database, since?: string): Promise<ContentChanges> {
  const { cursor } = await readState(db).executeTakeFirstOrThrow();
  if (cursor === since) return { ...NO_CONTENT, removed: [], cursor, complete: false };
  const [served = NO_CONTENT, held] = await Promise.all([
    readEdition(db, cursor),
    readEdition(db, since),
  ]);
  return changesSince(served, held);
}
