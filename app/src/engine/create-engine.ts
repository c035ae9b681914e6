import { createStore } from 'zustand/vanilla';
import { createHttpApi, createOpenRoutes } from '../services/api/http-api';
import type { TidecallApi } from '../services/api/tidecall-api';
import { createTransport } from '../services/api/transport';
import { prepareDatabase, type Database } from '../services/database/database';
import { loadPreferences, type Preferences } from '../services/database/preferences';
import type { EngineDevice } from '../services/device-services';
import type { PhotoFiles } from '../services/files/photo-files';
import { createAccountDebts } from './auth/account-debts';
import { loadAccountState } from './auth/account-state';
import { authoriseCurrent } from './auth/authorise-current';
import { createKeyring } from './auth/keyring';
import { createSession, type Session } from './auth/session';
import { createOutbox, type Outbox } from './queue/outbox';
import { EMPTY_SUMMARY } from './queue/outbox-summary';
import { createFileSweeper } from './reports/file-sweeper';
import { createReportStore } from './reports/report-store';
import { wipeOwned, wipeOwnerless } from './reports/report-wipe';
import { createReports, type Reports } from './reports/reports';

/** All that the app does without a screen. Nothing in it imports React or React Native. */
export interface Engine {
  database: Database;
  preferences: Preferences;
  /** Keep photos through these, not the device's own, so that no sweep races a capture. */
  files: PhotoFiles;
  api: TidecallApi;
  session: Session;
  reports: Reports;
  outbox: Outbox;
}

const engines = new WeakMap<EngineDevice, Promise<Engine>>();

/**
 * Waits for the database alone, and sends nothing until the outbox is started. One device has one
 * engine, since the screens and the background task may be running in the same process.
 */
export function openEngine(device: EngineDevice): Promise<Engine> {
  const engine = engines.get(device) ?? assemble(device);
  engines.set(device, engine);
  engine.catch(() => engines.delete(device));
  return engine;
}

async function assemble(device: EngineDevice): Promise<Engine> {
  const { clock, network, random } = device;
  // The database opens on another thread, so the HTTP client's modules load in the meantime.
  const pendingConnection = device.openDatabase();
  const transport = createTransport(device);
  const database = await prepareDatabase(await pendingConnection);
  const preferences = await loadPreferences(database);

  const summary = createStore(() => EMPTY_SUMMARY);
  const sweeper = createFileSweeper(database, device.files);
  const store = createReportStore({
    database,
    sweeper,
    onStorage(storageFull) {
      if (storageFull !== summary.getState().storageFull) summary.setState({ storageFull });
    },
  });
  const storage = { database, preferences, store, sweeper, files: sweeper.files };

  const account = loadAccountState(preferences);
  const keyring = createKeyring(device.tokens, createOpenRoutes(transport), clock);
  const api = createHttpApi(transport, authoriseCurrent(account, keyring));
  const debts = createAccountDebts({
    account,
    keyring,
    apiAs: (keyId) => createHttpApi(transport, keyring.authoriser(keyId)),
    wipe: (userId) => wipeOwned(storage, userId),
  });
  const parts = { ...storage, account, api, clock, debts, keyring, network, random, summary };

  return {
    database,
    preferences,
    files: sweeper.files,
    api,
    session: createSession({ ...parts, wipeOwnerless: (userId) => wipeOwnerless(storage, userId) }),
    reports: createReports(parts),
    outbox: createOutbox(parts),
  };
}
