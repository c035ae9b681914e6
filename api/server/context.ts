import type { Report } from '@tidecall/core/reports/answer-schemas';
import type { Logger } from 'pino';
import { findCallers } from './accounts/callers';
import { createSigner, type Signer } from './accounts/signer';
import { batched } from './db/batched';
import { openDatabase, type Database } from './db/database';
import { createRates, type Rates } from './limits/rates';
import type { Mailer } from './mail/mailer';
import type { Caller } from './middleware/authenticate';
import type { PhotoStore } from './photos/photo-store';
import type { PushGateways } from './push/gateway';
import { storeNewReports, type Newcomer } from './reports/store-new-reports';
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
  findCaller: (sessionId: string) => Promise<Caller | undefined>;
  storeIfNew: (newcomer: Newcomer) => Promise<Report | undefined>;
}

/** Connects to the database and migrates it. End with `closeContext`. */
export async function openContext(settings: Settings, parts: ServerParts): Promise<ServerContext> {
  const { db, pool } = await openDatabase(settings.DATABASE_URL, parts.logger);
  const signer = createSigner(settings.TOKEN_SECRET, parts.clock);
  return {
    ...parts,
    settings,
    db,
    signer,
    rates: createRates(pool, signer),
    findCaller: batched((sessionIds) => findCallers(db, sessionIds)),
    storeIfNew: batched((newcomers) => storeNewReports(db, newcomers)),
  };
}

export async function closeContext({ db, mailer, push }: ServerContext): Promise<void> {
  mailer.close();
  await Promise.all(Object.values(push).map((gateway) => gateway?.close?.()));
  await db.destroy();
}
