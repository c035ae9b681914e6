import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { connect } from '@tidecall/api/server/db/connect';
import { OperatorError } from '@tidecall/api/server/operator-error';

// Debian and Ubuntu let the current user in only by the socket. Homebrew keeps its socket in /tmp.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

type Connection = Awaited<ReturnType<typeof connect>>;

/** DATABASE_URL, or else the local server as the current user. */
export function localServerUrl(): string {
  const given = process.env.DATABASE_URL?.trim();
  if (given) return given;
  const socket = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  const user = encodeURIComponent(userInfo().username);
  return `postgres://${user}@${encodeURIComponent(socket ?? 'localhost')}/postgres`;
}

/** The address of another database on that server. */
export function localDatabaseUrl(name: string): string {
  return localServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function onLocalServer<Result>(
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = await connect(localServerUrl());
  try {
    return await work(connection);
  } finally {
    await connection.end();
  }
}

/** Creates the database unless it exists, and gives its address. */
export function ensureLocalDatabase(name: string): Promise<string> {
  return onLocalServer(async (server) => {
    const found = await server.query('select from pg_database where datname = $1', [name]);
    if (found.rowCount === 0) {
      await server
        .query(
          `create database ${server.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
        )
        .catch((error: Error) => {
          throw new OperatorError(
            `The database ${name} can't be created: ${error.message}.\n` +
              'Give your PostgreSQL role CREATEDB, or set DATABASE_URL to a role that has it.',
          );
        });
    }
    return localDatabaseUrl(name);
  });
}
