import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './database';

export async function openPhoneDatabase(): Promise<SqlConnection> {
  // On Android a second open would share the first one's handle, and lose it when that is collected.
  const connection = await openDatabaseAsync('tidecall.db', { useNewConnection: true });
  // A connection left by an earlier JavaScript runtime in this process may still hold the lock.
  await connection.execAsync('PRAGMA busy_timeout = 5000');
  return {
    exec: (script) => connection.execAsync(script),
    async run(statement, values = []) {
      await connection.runAsync(statement, values);
    },
    all: (query, values = []) => connection.getAllAsync(query, values),
    close: () => connection.closeAsync(),
  };
}
