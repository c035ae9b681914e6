import { randomBytes } from 'node:crypto';
import { Pool } from 'pg';
import { ensureLocalDatabase, onLocalServer } from '../../dev/server/local-database';

const PREFIX = 'tidecall_test_';
const ABANDONED_AFTER_MS = 3_600_000;

/** A run that was killed could not drop its own. */
function dropAbandoned() {
  return onLocalServer(async (server) => {
    const { rows } = await server.query(
      `select datname from pg_database where datname ~ $1 and datname < $2
       and datname not in (select datname from pg_stat_activity where datname is not null)`,
      [`^${PREFIX}\\d{13}_[0-9a-f]{8}$`, `${PREFIX}${Date.now() - ABANDONED_AFTER_MS}`],
    );
    for (const { datname } of rows) await server.query(`drop database if exists ${datname}`);
  });
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty throw-away database. A server migrates it when it starts. */
export async function createTestDatabase() {
  await dropAbandoned();
  const name = `${PREFIX}${Date.now()}_${randomBytes(4).toString('hex')}`;
  const url = await ensureLocalDatabase(name);
  const pool = new Pool({ connectionString: url, max: 1 }).on('error', () => undefined);

  return {
    name,
    url,
    /** Plain SQL; gives the rows. */
    query: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    /** How many statements are waiting for a lock. */
    async countBlockedQueries() {
      // Inside a transaction, pg_stat_activity is a cached snapshot.
      await pool.query('select pg_stat_clear_snapshot()');
      const blocked = `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`;
      return (await pool.query(blocked, [name])).rows.length;
    },
    /** Terminates every backend of this database except the test's own. */
    terminateConnections: () =>
      pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`),
    async drop() {
      await pool.end();
      await onLocalServer((server) =>
        // FORCE needs the right to end every session, and autovacuum's is not ours to end.
        server
          .query(`drop database ${name} with (force)`)
          .catch(() => server.query(`drop database ${name}`)),
      );
    },
  };
}
