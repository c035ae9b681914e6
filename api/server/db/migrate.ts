import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { DatabaseError } from 'pg';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { connect } from './connect';

const INSUFFICIENT_PRIVILEGE = '42501';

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
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new OperatorError(
        `Migration failed: ${error.message}.\nThe role in DATABASE_URL must own the database.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}
