import { useContent } from '../../queries/content';
import type { LaunchCache } from '../../services/launch-cache/launch-cache';

/** Makes "Call now" dial the operator's lines even before the database is open. */
export function applyCachedContacts(cache: LaunchCache): void {
  const json = cache.read('contacts');
  try {
    if (json) useContent.setState({ contacts: JSON.parse(json) });
  } catch {
    // A kill truncated the file. The bundled contacts stand until the database is open.
  }
}
