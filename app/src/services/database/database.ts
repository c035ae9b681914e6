import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

export interface Sql {
  run(statement: string, values?: SqlValue[]): Promise<void>;
  all<Row>(query: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  /** Runs several statements that take no values. */
  exec(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface Database extends Sql {
  /** Inside `work`, use only the `sql` handed in: the database itself is waiting for `work`. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// FULL makes a commit survive a flat battery. secure_delete overwrites what a person has deleted.
const PRAGMAS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;`;

/**
 * Migrates the connection and puts it behind a queue. expo-sqlite's own transactions either take
 * in unrelated queries or lock them out. `afterMigration` runs in the migrations' transaction.
 */
export async function prepareDatabase(
  connection: SqlConnection,
  afterMigration?: (sql: Sql) => Promise<void>,
): Promise<Database> {
  const queue = new Mutex();
  const database: Database = {
    run: (statement, values) => queue.runExclusive(() => connection.run(statement, values)),
    all: (query, values) => queue.runExclusive(() => connection.all(query, values)),
    transaction: (work) => queue.runExclusive(() => inTransaction(connection, work)),
    close: () => queue.runExclusive(() => connection.close()),
  };
  try {
    await connection.exec(PRAGMAS);
    await runMigrations(connection, afterMigration);
  } catch (error) {
    // The next attempt opens a connection of its own.
    await connection.close().catch(() => undefined);
    throw error;
  }
  return database;
}

async function inTransaction<Result>(
  connection: SqlConnection,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await connection.exec('BEGIN');
  try {
    const result = await work(connection);
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and the first error is the one to report.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function runMigrations(
  connection: SqlConnection,
  afterMigration?: (sql: Sql) => Promise<void>,
) {
  const [header] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const pendingMigrations = MIGRATIONS.slice(header?.user_version);
  if (pendingMigrations.length === 0) return;
  await inTransaction(connection, async () => {
    for (const { script, migrateRows } of pendingMigrations) {
      await connection.exec(script);
      await migrateRows?.(connection);
    }
    await afterMigration?.(connection);
    await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
