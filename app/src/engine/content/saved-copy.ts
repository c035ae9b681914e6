import { inconsistenciesOf } from '@tidecall/core/content/consistency';
import { contentCursor } from '@tidecall/core/content/cursor';
import { NO_CONTENT, applyDelta, carryOver, deltaBetween } from '@tidecall/core/content/delta';
import {
  contentDeltaSchema,
  type Content,
  type ContentChanges,
} from '@tidecall/core/content/schemas';
import { z } from 'zod';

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

export function contentOf(saved: SavedCopy | null, bundle: Content): Content {
  return saved ? carryOver(saved.delta, bundle) : bundle;
}

/** Brings a copy up to date, or throws. It gives the same object back if nothing has changed. */
export async function refreshCopy(
  saved: SavedCopy | null,
  bundle: Content,
  fetchChanges: (since: string) => Promise<ContentChanges>,
): Promise<SavedCopy | null> {
  const bundleCursor = contentCursor(bundle);
  // A copy saved over another bundle no longer adds up to the content that its cursor names.
  const held = saved?.bundleCursor === bundleCursor ? saved : null;
  const since = held?.cursor ?? bundleCursor;

  const changes = await fetchChanges(since);
  if (changes.cursor === since) return held;

  const content = applyDelta(changes.complete ? NO_CONTENT : contentOf(held, bundle), changes);
  const [problem] = inconsistenciesOf(content);
  if (problem) throw new Error(`The server's content is unusable: ${problem}`);
  return { cursor: changes.cursor, bundleCursor, delta: deltaBetween(bundle, content) };
}
