import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIR } from '../paths';
import { connect } from './connect';

export async function migrate(databaseUrl: string): Promise<void> {
  const client = await connect(databaseUrl);
  try {
    // One lock over both schemas, so processes that start together take turns.
    await client.query("select pg_advisory_lock(hashtext('tidecall migrations'))");
    await migrateJobQueue({ connectionString: databaseUrl });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    });
  } finally {
    await client.end();
  }
}
