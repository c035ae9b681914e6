import { contentCursor } from './cursor';
import { NO_CONTENT, deltaBetween } from './delta';
import type { Content, ContentChanges, ContentOrigin } from './schemas';

/** The answer for someone who holds `held`, or everything when their copy is not a known one. */
export function changesSince(
  current: Content,
  held: Content | undefined,
  origin: ContentOrigin,
): ContentChanges {
  return {
    ...deltaBetween(held ?? NO_CONTENT, current),
    origin,
    cursor: contentCursor(current),
    complete: held === undefined,
  };
}
