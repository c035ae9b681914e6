import { contentCursor } from './cursor';
import { NO_CONTENT, deltaBetween } from './delta';
import type { Content, ContentChanges } from './schemas';

/** The answer for someone who holds `held`, or everything when their copy is not a known one. */
export function changesSince(current: Content, held: Content | undefined): ContentChanges {
  return {
    ...deltaBetween(held ?? NO_CONTENT, current),
    cursor: contentCursor(current),
    complete: held === undefined,
  };
}
