import { BUNDLE_VERSION } from '@tidecall/core/content/bundled';
import { changesSince } from '@tidecall/core/content/changes-since';
import { contentCursor } from '@tidecall/core/content/cursor';
import { EMPTY_DELTA, NO_CONTENT } from '@tidecall/core/content/delta';
import { retireUnlistedSpecies } from '@tidecall/core/content/retired-species';
import type { Content, ContentChanges, Operator, Species } from '@tidecall/core/content/schemas';
import { sql } from 'kysely';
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
  // An edition that 1.0.0 stored has only the record lists.
  return row && { ...NO_CONTENT, ...row.content };
}

async function listSpeciesOfAllEditions(db: Database): Promise<Species[]> {
  const { rows } = await sql<{ species: Species }>`
    select distinct on (species ->> 'id') species
    from content_editions, jsonb_array_elements(content -> 'species') as species
    order by species ->> 'id', species ->> 'updatedAt' desc
  `.execute(db);
  return rows.map(({ species }) => species);
}

export async function readServedContent(db: Database): Promise<Content> {
  const { cursor } = await readState(db).executeTakeFirstOrThrow();
  return (await readEdition(db, cursor)) ?? NO_CONTENT;
}

/** Null until `import-content` has set one. */
export async function readOperator(db: Database): Promise<Operator | null> {
  return (await readServedContent(db)).operator;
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

/** Serves `content`, with `retiredSpecies` derived from the earlier editions. */
export async function serveContent(
  trx: Database,
  { content, operatorIds }: ServedContent,
): Promise<void> {
  const previous = await readServedContent(trx);
  const edition = retireUnlistedSpecies(content, [
    ...(await listSpeciesOfAllEditions(trx)),
    ...previous.retiredSpecies,
    ...previous.species,
  ]);
  const cursor = await keepEdition(trx, edition);
  await trx.updateTable('contentState').set({ cursor, operatorIds }).execute();
}

/** Everything, if `since` is missing or names an edition that this database never saw. */
export async function readChanges(db: Database, since?: string): Promise<ContentChanges> {
  const { cursor, operatorIds } = await readState(db).executeTakeFirstOrThrow();
  if (cursor === since) return { ...EMPTY_DELTA, cursor, complete: false };
  const [served = NO_CONTENT, held] = await Promise.all([
    readEdition(db, cursor),
    readEdition(db, since),
  ]);
  return changesSince(served, held, { bundleVersion: BUNDLE_VERSION, operatorIds });
}
