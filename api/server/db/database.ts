import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { CONNECT_TIMEOUT_MS } from './connect';
import { migrate } from './migrate';
import type { Tables } from './tables';

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 10;

export function openPool(databaseUrl: string, size: number, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // The pool replaces a cut connection. Unheard, its error event would end the process.
  const noteCut = (err: Error) => logger.warn({ err }, 'A database connection was cut');
  return pool.on('connect', (client) => client.on('error', noteCut)).on('error', () => undefined);
}

export async function openDatabase(databaseUrl: string, logger: Logger) {
  await migrate(databaseUrl);
  const pool = openPool(databaseUrl, POOL_SIZE, logger);
  const db: Database = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
