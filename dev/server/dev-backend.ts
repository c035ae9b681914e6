import { realParts } from '@tidecall/api/server/real-parts';
import { readSettings } from '@tidecall/api/server/settings';
import { startServer, type EntryParts } from '@tidecall/api/server/start-server';
import { execa } from 'execa';
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from './expo';
import { ensureLocalDatabase } from './local-database';
import { renderSamplePhoto } from './sample-photos';
import { seed } from './seed';

const LOOPBACK = '127.0.0.1';
const DATA = path.join(ROOT, '.data');

// Random, as `dev:phone` opens the API to the local network; kept, so that sign-ins outlive a restart.
async function tokenSecret(): Promise<string> {
  const file = path.join(DATA, 'token-secret');
  await mkdir(DATA, { recursive: true });
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(file, 'utf8');
}

async function startMailCatcher() {
  const smtp = await getPort({ host: LOOPBACK, port: 1025 });
  const web = await getPort({ host: LOOPBACK, port: 1080 });
  const catcher = execa({
    preferLocal: true,
    reject: false,
    stderr: 'inherit',
  })`maildev --silent --ip ${LOOPBACK} --smtp ${smtp} --web ${web}`;
  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtp}`,
    inboxUrl: `http://${LOOPBACK}:${web}`,
    close: () => catcher.kill(),
  };
}

/** The real server on the dev database, with its mail caught locally. */
export async function startDevBackend({
  host = LOOPBACK,
  middleware,
}: { host?: string } & Pick<EntryParts, 'middleware'>) {
  const databaseUrl = await ensureLocalDatabase('tidecall_dev');
  const mail = await startMailCatcher();
  const settings = readSettings({
    ...process.env,
    HOST: host,
    DATABASE_URL: databaseUrl,
    TOKEN_SECRET: await tokenSecret(),
    PHOTO_DIR: path.join(DATA, 'photos'),
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'Tidecall <alerts@example.org>',
  });
  const parts = await realParts(settings);
  parts.logger.level = 'error';
  const server = await startServer(settings, { ...parts, middleware });
  await seed(server, renderSamplePhoto);
  return {
    port: new URL(server.url).port,
    inboxUrl: mail.inboxUrl,
    close: () => server.close().finally(mail.close),
  };
}
export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;
