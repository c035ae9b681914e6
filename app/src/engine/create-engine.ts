import { createStore } from 'zustand/vanilla';
import { createHttpApi, createOpenRoutes } from '../services/api/http-api';
import type { TidecallApi } from '../services/api/tidecall-api';
import { createTransport } from '../services/api/transport';
import { prepareDatabase, type Database } from '../services/database/database';
import { loadPreferences, type Preferences } from '../services/database/preferences';
import type { EngineDevice } from '../services/device-services';
import type { PhotoFiles } from '../services/files/photo-files';
import { createAccountData } from './auth/account-data';
import { createCurrentUserAuthoriser, loadAccountState } from './auth/account-state';
import { createCredentialStore } from './auth/credential-store';
import { createLanguageChoice, type LanguageChoice } from './auth/language-choice';
import { createPendingRevocations } from './auth/pending-revocations';
import { createSession, type Session } from './auth/session';
import { createQueue, type Queue } from './queue/queue';
import { EMPTY_SUMMARY } from './queue/queue-summary';
import { createFileSweeper } from './reports/file-sweeper';
import { createReportOwnership } from './reports/report-ownership';
import { createReportStore } from './reports/report-store';
import { reindexReports } from './reports/report-table';
import { createReports, type Reports } from './reports/reports';
import { createServerClock, type ServerClock } from './server-clock';
import { createPhotoUploader } from './uploads/photo-uploader';

/** All that the app does without a screen. Nothing in it imports React or React Native. */
export interface Engine {
  database: Database;
  preferences: Preferences;
  /** Keep photos through these, not the device's own, so that no sweep races a capture. */
  files: PhotoFiles;
  api: TidecallApi;
  serverClock: ServerClock;
  session: Session;
  languageChoice: LanguageChoice;
  reports: Reports;
  queue: Queue;
}

const engines = new WeakMap<EngineDevice, Promise<Engine>>();

/**
 * Waits only for the database, and sends nothing until the queue is started. One device has one
 * engine, since the screens and the background task may be running in the same process.
 */
export function openEngine(device: EngineDevice): Promise<Engine> {
  const engine = engines.get(device) ?? createEngine(device);
  engines.set(device, engine);
  engine.catch(() => engines.delete(device));
  return engine;
}

async function createEngine(device: EngineDevice): Promise<Engine> {
  const { clock, network, random } = device;
  const database = await prepareDatabase(await device.openDatabase(), reindexReports);
  const preferences = await loadPreferences(database);
  const transport = createTransport(device);
  const serverClock = createServerClock(device, transport, preferences);

  const summary = createStore(() => EMPTY_SUMMARY);
  const sweeper = createFileSweeper(database, device.files);
  const { files } = sweeper;
  const store = createReportStore({
    clock,
    database,
    random,
    serverClock,
    sweeper,
    onStorageFull(storageFull) {
      if (storageFull !== summary.getState().storageFull) summary.setState({ storageFull });
    },
  });
  const ownership = createReportOwnership(database, store, sweeper);

  const account = loadAccountState(preferences);
  const accountData = createAccountData({ account, database, ownership, preferences });
  const credentials = createCredentialStore(device.tokens, createOpenRoutes(transport), clock);
  const api = createHttpApi(
    transport,
    createCurrentUserAuthoriser(account, credentials, accountData.hide),
  );
  const revocations = createPendingRevocations({
    account,
    credentials,
    createApi: (id) => createHttpApi(transport, credentials.createAuthoriser(id)),
    wipeUserData: accountData.wipe,
  });

  const shared = { account, api, clock, database, preferences, random, serverClock, store };
  const session = createSession({ ...shared, accountData, credentials, ownership, revocations });
  const languageChoice = createLanguageChoice(preferences, session, device.launchCache);
  const reports = createReports({ ...shared, ownership });
  let queue: Queue | undefined;
  return {
    database,
    preferences,
    files,
    api,
    serverClock,
    session,
    languageChoice,
    reports,
    // Created on first use, so that opening the engine blocks the JavaScript thread for less time.
    get queue() {
      return (queue ??= createQueue({
        ...shared,
        network,
        reports,
        revocations,
        summary,
        sweeper,
        uploader: createPhotoUploader({ api, clock, files }),
      }));
    },
  };
}
