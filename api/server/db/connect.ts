import { Client } from 'pg';
import { OperatorError } from '../operator-error';

const CONNECT_TIMEOUT_MS = 10_000;

function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** One connection of its own, or a message that says what to set. */
export async function connect(databaseUrl: string): Promise<Client> {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw new OperatorError(
      `PostgreSQL can't be reached: ${reasonOf(error)}.\n` +
        'Start it, or set DATABASE_URL to its address: postgres://user:password@host:5432/database',
    );
  }
}
