import { migrate } from '@tidecall/api/server/db/migrate';
import { MIGRATIONS_DIR } from '@tidecall/api/server/paths';
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Pool } from 'pg';
import {
  ensureLocalDatabase,
  localDatabaseUrl,
  onLocalServer,
} from '../../dev/server/local-database';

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

const createDatabaseName = () => `${PREFIX}${Date.now()}_${randomBytes(4).toString('hex')}`;

/** Changes with the migrations, and every hour so that `dropAbandoned` removes old templates. */
function getTemplateName() {
  const hash = createHash('sha256');
  for (const file of readdirSync(MIGRATIONS_DIR)) {
    hash.update(file).update(readFileSync(join(MIGRATIONS_DIR, file)));
  }
  const expiresAt = Math.ceil(Date.now() / ABANDONED_AFTER_MS) * ABANDONED_AFTER_MS;
  return `${PREFIX}${expiresAt}_${hash.digest('hex').slice(0, 8)}`;
}

function cloneMigratedTemplate(name: string) {
  const templateName = getTemplateName();
  return onLocalServer(async (server) => {
    await server.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    const found = await server.query('select from pg_database where datname = $1', [templateName]);
    if (found.rowCount === 0) {
      await dropAbandoned();
      // Renamed last, so that an interrupted migration leaves no partial template.
      const temporaryName = createDatabaseName();
      await migrate(await ensureLocalDatabase(temporaryName));
      await server.query(`alter database ${temporaryName} rename to ${templateName}`);
    }
    await server.query('select pg_advisory_unlock_all()');
    await server.query(`create database ${name} template ${templateName}`);
    return localDatabaseUrl(name);
  });
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates a throw-away database. With `isMigrated` false it has no tables. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const name = createDatabaseName();
  const url = await (isMigrated ? cloneMigratedTemplate(name) : ensureLocalDatabase(name));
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
