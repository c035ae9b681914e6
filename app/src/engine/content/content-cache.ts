import { BUNDLED_CONTENT, BUNDLE_VERSION } from '@tidecall/core/content/bundled';
import type { Content } from '@tidecall/core/content/schemas';
import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import type { Sql } from '../../services/database/database';
import type { EngineDevice } from '../../services/device-services';
import type { Engine } from '../create-engine';
import {
  getContent,
  refreshCopy,
  savedCopySchema,
  type Bundle,
  type SavedCopy,
} from './saved-copy';

const BUNDLE: Bundle = { content: BUNDLED_CONTENT, version: BUNDLE_VERSION };

async function readCopy(database: Sql): Promise<SavedCopy | null> {
  const [row] = await database.all<{ json: string }>('SELECT json FROM content_cache');
  return row ? v.parse(savedCopySchema, JSON.parse(row.json)) : null;
}

/** Reads the phone's copy with no engine and no write, so it works when a full disk stops the app. */
export async function readSavedContent({
  openDatabase,
}: Pick<EngineDevice, 'openDatabase'>): Promise<Content> {
  const connection = await openDatabase();
  try {
    return getContent(await readCopy(connection), BUNDLE);
  } finally {
    await connection.close();
  }
}

/** Calls `onChange` with the phone's copy once it is read, and again whenever a refresh changes it. */
export function openContentCache(
  { database, api }: Pick<Engine, 'database' | 'api'>,
  onChange: (content: Content) => void,
  bundle = BUNDLE,
) {
  const mutex = new Mutex();
  let saved: SavedCopy | null = null;

  function publishCopy(copy: SavedCopy | null) {
    saved = copy;
    onChange(getContent(copy, bundle));
  }

  async function refresh() {
    const copy = await refreshCopy(saved, bundle.content, (since) => api.getContent(since));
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
