import { isDeepStrictEqual } from 'node:util';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { deltaBetween, inReadingOrder, touchedIds } from '@tidecall/core/content/delta';
import type { ContentDelta } from '@tidecall/core/content/schemas';
import type { ServerContext } from '../context';
import type { ContentFile } from './content-file';
import { lockServedContent, serveContent } from './editions';

/** A record keeps its date if nothing else in it differs from an earlier one. */
function setUpdateTimes<Dated extends { updatedAt: string }>(
  records: Dated[],
  earlier: Dated[],
  now: Date,
): Dated[] {
  return records.map(
    (record) =>
      earlier.find((old) => isDeepStrictEqual(old, { ...record, updatedAt: old.updatedAt })) ?? {
        ...record,
        updatedAt: now.toISOString(),
      },
  );
}

/** Serves `file` in place of all the content, and answers with what that changed. */
export function importContent(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  file: ContentFile,
): Promise<ContentDelta> {
  return db.transaction().execute(async (trx) => {
    const { content: served, operatorIds } = await lockServedContent(trx);
    const content = inReadingOrder({
      ...served,
      operator: file.operator === undefined ? served.operator : file.operator,
      species: setUpdateTimes(
        file.species,
        [...served.species, ...BUNDLED_CONTENT.species],
        clock(),
      ),
      tips: file.tips,
      contacts: setUpdateTimes(
        file.contacts,
        [...served.contacts, ...BUNDLED_CONTENT.contacts],
        clock(),
      ),
    });

    const changes = deltaBetween(served, content);
    const changed = touchedIds(changes);
    // A record that is put back as it was bundled follows upgrades again.
    const unlikeBundle = touchedIds(deltaBetween(BUNDLED_CONTENT, content));
    const isTheirs = (id: string) => unlikeBundle.includes(id) || changes.removed.includes(id);
    await serveContent(trx, {
      content,
      operatorIds: [
        ...operatorIds.filter((id) => !changed.includes(id)),
        ...changed.filter(isTheirs),
      ],
    });
    return changes;
  });
}
