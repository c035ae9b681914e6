import { inconsistenciesOf } from '@tidecall/core/content/consistency';
import { contentCursor } from '@tidecall/core/content/cursor';
import { applyDelta, carryOver, deltaBetween, filterRecords } from '@tidecall/core/content/delta';
import { contentDeltaSchema, type Content } from '@tidecall/core/content/schemas';
import { z } from 'zod';
import type { ReceivedContentChanges } from '../../services/api/parse-responses';

/**
 * The phone keeps only what differs from its bundle. So after an app upgrade, even with no signal,
 * it shows the new bundle with the operator's changes still on top.
 */
export const savedCopySchema = z.object({
  cursor: z.string(),
  bundleCursor: z.string(),
  delta: contentDeltaSchema,
});
export type SavedCopy = z.infer<typeof savedCopySchema>;

export function getContent(saved: SavedCopy | null, bundle: Content): Content {
  return saved ? carryOver(saved.delta, bundle) : bundle;
}

/** Brings a copy up to date, or throws. It gives the same object back if nothing has changed. */
export async function refreshCopy(
  saved: SavedCopy | null,
  bundle: Content,
  fetchChanges: (since: string) => Promise<ReceivedContentChanges>,
): Promise<SavedCopy | null> {
  const bundleCursor = contentCursor(bundle);
  // A copy saved over another bundle no longer adds up to the content that its cursor names.
  const current = saved?.bundleCursor === bundleCursor ? saved : null;
  const since = current?.cursor ?? bundleCursor;

  const changes = await fetchChanges(since);
  if (changes.cursor === since) return current;

  // A record that only a newer app can read keeps the version that this phone has.
  const keptContent = filterRecords(
    getContent(current, bundle),
    ({ id }) => !changes.complete || changes.unreadableIds.includes(id),
  );
  const content = applyDelta(keptContent, changes);
  const [problem] = inconsistenciesOf(content);
  if (problem) throw new Error(`The server's content is unusable: ${problem}`);
  return { cursor: changes.cursor, bundleCursor, delta: deltaBetween(bundle, content) };
}
