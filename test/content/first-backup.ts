import { loadBundledContent } from '@tidecall/api/server/content/load-bundle';
import type { TestServer } from '../support/test-server';

/** Puts the content back as it was at the server's first start, forgetting every later edition. */
export async function restoreFirstBackup({ database, context }: TestServer) {
  await database.query(
    `update content_state set cursor = null, operator_ids = '{}'; delete from content_editions`,
  );
  await loadBundledContent(context.db);
}
