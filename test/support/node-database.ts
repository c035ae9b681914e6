import type { SqlConnection } from '@tidecall/app/src/services/database/database';
import sqlite from 'node-sqlite3-wasm';

/**
 * Real SQLite, in memory unless given a file. Opening it again is a new launch: what was committed
 * is there, and a transaction that was under way is gone.
 */
export function nodeDatabase(file?: string) {
  const database = new sqlite.Database(file);
  const connection: SqlConnection = {
    exec: async (script) => database.exec(script),
    run: async (statement, values) => void database.run(statement, values),
    all: async (query, values) => database.all(query, values) as never,
    close: async () => database.close(),
  };
  // This build has no shared memory, and without that a write-ahead log needs the file to itself.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return async () => {
    if (database.inTransaction) database.exec('ROLLBACK');
    return connection;
  };
}
