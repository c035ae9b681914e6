import type { SqlConnection } from '@tidecall/app/src/services/database/database';
import { openPhoneDatabase } from '@tidecall/app/src/services/database/phone-database';

const RELOAD_DELAY_MS = 3000;

/**
 * A browser lets one page per origin open the SQLite file, and expo-sqlite can't retry within a
 * page. So while another tab holds the file, this page says so and reloads.
 */
export function openBrowserDatabase(): Promise<SqlConnection> {
  return openPhoneDatabase().catch((error: unknown) => {
    if (String(error).includes('Access Handle')) {
      document.body.textContent =
        'The preview is open in another tab. Close that tab, or open a second phone at ' +
        `http://reviewer.localhost:${location.port}.`;
      setTimeout(() => location.reload(), RELOAD_DELAY_MS);
    }
    throw error;
  });
}
