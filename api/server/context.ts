import type { Logger } from 'pino';
import { createSigner, type Signer } from './accounts/signer';
import { openDatabase, type Database } from './db/database';
import { createRates, type Rates } from './limits/rates';
import type { Mailer } from './mail/mailer';
import type { PhotoStore } from './photos/photo-store';
import type { PushGateways } from './push/gateway';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface ServerParts {
  clock: () => Date;
  photoStore: PhotoStore;
  mailer: Mailer;
  push: PushGateways;
  logger: Logger;
}

export interface ServerContext extends ServerParts {
  settings: Settings;
  db: Database;
  signer: Signer;
  rates: Rates;
}

/** Connects to the database and migrates it. End with `closeContext`. */
export async function openContext(settings: Settings, parts: ServerParts): Promise<ServerContext> {
  const { db, pool } = await openDatabase(settings, parts.logger);
  const signer = createSigner(settings.TOKEN_SECRET, parts.clock);
  return {
    ...parts,
    settings,
    db,
    signer,
    rates: createRates(pool, signer),
  };
}

export async function closeContext({ db, mailer, push }: ServerContext): Promise<void> {
  mailer.close();
  await Promise.all(Object.values(push).map((gateway) => gateway?.close?.()));
  await db.destroy();
}
