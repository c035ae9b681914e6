import { SECOND_MS } from '@tidecall/core/time';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { enforceResponseTimeout } from './response-timeout';
import type { Tables } from './tables';

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATABASE_TIMEOUT_SECONDS'>;

const REQUEST_POOL_SIZE = 10;

export function openPool(settings: DatabaseSettings, size: number, logger: Logger): Pool {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * SECOND_MS;
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: size,
    connectionTimeoutMillis: timeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: timeoutMs,
    // Without it, PostgreSQL keeps the locks of a transaction whose connection has gone silent.
    idle_in_transaction_session_timeout: timeoutMs,
    // Shorter, or each silent connection that waits for such a lock would hold it in its turn.
    lock_timeout: timeoutMs * 0.75,
  });
  enforceResponseTimeout(pool, timeoutMs);
  // The pool replaces a lost connection. Without a listener, its error event would end the process.
  const logLoss = (err: Error) => logger.warn({ err }, 'A database connection was lost');
  return pool.on('connect', (client) => client.on('error', logLoss)).on('error', () => undefined);
}

export function createDatabase(pool: Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export async function openDatabase(settings: DatabaseSettings, logger: Logger) {
  await migrate(settings.DATABASE_URL);
  const pool = openPool(settings, REQUEST_POOL_SIZE, logger);
  return { db: createDatabase(pool), pool };
}
