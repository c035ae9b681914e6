import { ACCESS_TOKEN_LIFE_MS } from '@tidecall/core/accounts/token-life';
import { BUNDLED_CONTENT, BUNDLE_VERSION } from '@tidecall/core/content/bundled';
import { changesSince } from '@tidecall/core/content/changes-since';
import { contentCursor } from '@tidecall/core/content/cursor';
import { deltaBetween, touchedIds } from '@tidecall/core/content/delta';
import { retireUnlistedSpecies } from '@tidecall/core/content/retired-species';
import {
  contentQuerySchema,
  type Content,
  type ContentChanges,
} from '@tidecall/core/content/schemas';
import { createAccountTables, createFakeAccounts } from './fake-accounts';
import { createFakeReports } from './fake-reports';
import { createFakeReview } from './fake-review';
import { createFakeUploads } from './fake-uploads';
import { parse, Refusal } from './refusal';
import { deleteReportsOfUser } from './report-deletion';
import { createReportStore, createReportTables } from './report-store';
import { createReportViews } from './report-views';

export interface FakeModelOptions {
  now?: () => Date;
  accessTokenLifeMs?: number;
}

/** The API with no HTTP in it. A method takes the caller's access token and throws a `Refusal`. */
export function createFakeModel({
  now = () => new Date(),
  accessTokenLifeMs = ACCESS_TOKEN_LIFE_MS,
}: FakeModelOptions = {}) {
  const editions = [BUNDLED_CONTENT];

  const listKnownSpecies = () => editions.flatMap(({ species }) => species);

  /** If `group` is given, some edition must have had the species in it. */
  function readKnownSpecies(speciesId: string | null, field = 'speciesId', group?: string) {
    if (speciesId === null) return undefined;
    const versions = listKnownSpecies().filter(({ id }) => id === speciesId);
    if (!versions.some((species) => !group || species.group === group)) {
      throw new Refusal('validation_failed', { [field]: 'unknown_species' });
    }
    return versions.at(-1);
  }

  const tables = { ...createAccountTables(), ...createReportTables() };
  const accounts = createFakeAccounts(tables, now, accessTokenLifeMs);
  const store = createReportStore(tables, readKnownSpecies, now);
  const views = createReportViews(store, accounts.nameOf);
  const reports = createFakeReports(accounts, store, views, now);

  return {
    now,
    ...accounts.routes,
    ...accounts.controls,
    ...reports,
    ...createFakeReview(accounts, store, views),
    ...createFakeUploads({
      getProfile: reports.authenticateSender,
      getReport: reports.getWritableReport,
      uploadPhoto: reports.uploadPhoto,
    }),

    deleteAccount(token: string | undefined): void {
      const user = accounts.authenticate(token);
      deleteReportsOfUser(store, user);
      accounts.remove(user.id);
    },

    getContent(since?: unknown): ContentChanges {
      parse(contentQuerySchema, { since });
      const held = editions.find((edition) => contentCursor(edition) === since);
      const served = editions.at(-1)!;
      const operatorIds = touchedIds(deltaBetween(BUNDLED_CONTENT, served));
      return changesSince(served, held, { bundleVersion: BUNDLE_VERSION, operatorIds });
    },

    publishContent(content: Content): void {
      editions.push(retireUnlistedSpecies(content, listKnownSpecies()));
    },

    /** A backup of the accounts, sessions, reports and photos. */
    takeSnapshot: () => structuredClone(tables),

    /** Discards everything since `snapshot`. Alerts that were sent stay in `inspect.alerts()`. */
    restoreSnapshot(snapshot: typeof tables): void {
      for (const [name, rows] of Object.entries(structuredClone(snapshot))) {
        tables[name].clear();
        for (const [key, row] of rows) tables[name].set(key, row);
      }
    },

    inspect: {
      /** In the reviewer's view, oldest first. */
      reports: () => store.listRows().map(views.serialiseForReviewer),
      uploads: () => store.listRows().flatMap(({ uploads }) => uploads),
      alerts: () => [...store.alerts],
      resetCodeOf: accounts.resetCodeOf,
    },
  };
}

export type FakeModel = ReturnType<typeof createFakeModel>;
