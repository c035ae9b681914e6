import type { SqlConnection } from '@tidecall/app/src/services/database/database';
import sqlite from 'node-sqlite3-wasm';

/**
 * Real SQLite, in memory unless given a file. Opening it again is a new launch: what was committed
 * is there, and a transaction that was under way is gone.
 */
export function nodeDatabase(file?: string) {
  const database = new sqlite.Database(file);
  const statements = new Map<string, sqlite.Statement>();

  // Preparing a statement takes longer than running it, so each is cached until it fails.
  function query(sql: string, values) {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    try {
      return statement.all(values);
    } catch (error) {
      statements.delete(sql);
      // This throws the same error, once it has freed the statement.
      statement.finalize();
      throw error;
    }
  }

  const connection: SqlConnection = {
    exec: async (script) => database.exec(script),
    run: async (statement, values) => void query(statement, values),
    all: async (statement, values) => query(statement, values) as never,
    async close() {
      statements.forEach((statement) => statement.finalize());
      database.close();
    },
  };
  // This build has no shared memory, and without that a write-ahead log needs the file to itself.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return async () => {
    if (database.inTransaction) database.exec('ROLLBACK');
    return connection;
  };
}
