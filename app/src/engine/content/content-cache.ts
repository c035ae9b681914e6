import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import type { Content } from '@tidecall/core/content/schemas';
import { Mutex } from 'async-mutex';
import type { Database } from '../../services/database/database';
import type { Engine } from '../create-engine';
import { getContent, refreshCopy, savedCopySchema, type SavedCopy } from './saved-copy';

async function readCopy(database: Database): Promise<SavedCopy | null> {
  const [row] = await database.all<{ json: string }>('SELECT json FROM content_cache');
  return row ? savedCopySchema.parse(JSON.parse(row.json)) : null;
}

/** Calls `onChange` with the phone's copy once it is read, and again whenever a refresh changes it. */
export function openContentCache(
  { database, api }: Pick<Engine, 'database' | 'api'>,
  onChange: (content: Content) => void,
  bundle = BUNDLED_CONTENT,
) {
  const mutex = new Mutex();
  let saved: SavedCopy | null = null;

  function publishCopy(copy: SavedCopy | null) {
    saved = copy;
    onChange(getContent(copy, bundle));
  }

  async function refresh() {
    const copy = await refreshCopy(saved, bundle, (since) => api.getContent(since));
    if (copy === saved) return;
    // Shown before it is saved: a full disk must not hide a new hotline.
    publishCopy(copy);
    await (copy
      ? database.run('REPLACE INTO content_cache VALUES (1, ?)', [JSON.stringify(copy)])
      : database.run('DELETE FROM content_cache'));
  }

  // An unreadable copy counts as none, and the next refresh fetches what it held.
  void mutex.runExclusive(async () => publishCopy(await readCopy(database).catch(() => null)));

  return {
    /** If it fails, the last good copy stays. */
    refresh: () => mutex.runExclusive(refresh),
  };
}
