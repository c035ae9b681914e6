import { inconsistenciesOf } from '@tidecall/core/content/consistency';
import { contentCursor } from '@tidecall/core/content/cursor';
import {
  NO_CONTENT,
  applyDelta,
  carryOver,
  deltaBetween,
  filterRecords,
} from '@tidecall/core/content/delta';
import { inferFirstBundleOrigin } from '@tidecall/core/content/first-bundle';
import { retireUnlistedSpecies } from '@tidecall/core/content/retired-species';
import {
  contentDeltaSchema,
  contentOriginSchema,
  type Content,
  type ContentDelta,
} from '@tidecall/core/content/schemas';
import * as v from 'valibot';
import type { ReceivedContentChanges } from '../../services/api/parse-responses';

/** The content that this build of the app shipped with. */
export interface Bundle {
  content: Content;
  version: number;
}

/**
 * The phone keeps only how the server's content differs from its bundle. So after an app upgrade,
 * even with no signal, it shows the new bundle with the operator's changes still on top.
 */
export const savedCopySchema = v.object({
  cursor: v.string(),
  bundleCursor: v.string(),
  delta: contentDeltaSchema,
  // Absent from a copy that 1.0.0 saved.
  origin: v.optional(contentOriginSchema),
});
export type SavedCopy = v.InferOutput<typeof savedCopySchema>;

/**
 * From a server with an older bundle, only the operator's changes apply, so that it never reverts
 * newer advice. A species that it lacks is still removed, since it would refuse a report of one.
 */
function selectApplicableDelta({ delta, origin }: SavedCopy, bundle: Bundle): ContentDelta {
  if (!origin || origin.bundleVersion >= bundle.version) return delta;
  const operatorIds = new Set(origin.operatorIds);
  const speciesIds = new Set(bundle.content.species.map(({ id }) => id));
  return {
    ...delta,
    ...filterRecords(delta, ({ id }) => operatorIds.has(id)),
    removed: delta.removed.filter((id) => operatorIds.has(id) || speciesIds.has(id)),
  };
}

export function getContent(saved: SavedCopy | null, bundle: Bundle): Content {
  if (!saved) return bundle.content;
  const content = carryOver(selectApplicableDelta(saved, bundle), bundle.content);
  return retireUnlistedSpecies(content, [
    ...bundle.content.species,
    ...saved.delta.species,
    ...content.retiredSpecies,
  ]);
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

  const previous = current ? carryOver(current.delta, bundle) : bundle;
  // A record that only a newer app can read keeps the version that this phone has.
  const unreadableRecords = filterRecords(previous, ({ id }) => changes.unreadableIds.includes(id));
  const served = applyDelta(
    changes.complete ? { ...NO_CONTENT, ...unreadableRecords } : previous,
    changes,
  );
  const [problem] = inconsistenciesOf(served);
  if (problem) throw new Error(`The server's content is unusable: ${problem}`);
  return {
    cursor: changes.cursor,
    bundleCursor,
    delta: deltaBetween(bundle, served),
    origin: changes.origin ?? inferFirstBundleOrigin(served),
  };
}
