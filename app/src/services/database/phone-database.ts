import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './database';

export async function openPhoneDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync('tidecall.db');
  return {
    exec: (script) => connection.execAsync(script),
    async run(statement, values = []) {
      await connection.runAsync(statement, values);
    },
    all: (query, values = []) => connection.getAllAsync(query, values),
    close: () => connection.closeAsync(),
  };
}
