import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { changesSince } from '@tidecall/core/content/changes-since';
import { contentCursor } from '@tidecall/core/content/cursor';
import type { Content, ContentChanges } from '@tidecall/core/content/schemas';
import { MINUTE_MS } from '@tidecall/core/time';
import { createFakeAccounts } from './fake-accounts';
import { createFakeReports } from './fake-reports';
import { createReportStore } from './report-store';

export interface FakeModelOptions {
  now?: () => Date;
  accessTokenLifeMs?: number;
}

/** The API with no HTTP in it. A method takes the caller's access token and throws a `Refusal`. */
export function createFakeModel({
  now = () => new Date(),
  accessTokenLifeMs = 15 * MINUTE_MS,
}: FakeModelOptions = {}) {
  const accounts = createFakeAccounts(now, accessTokenLifeMs);
  const store = createReportStore(now);
  const editions = [BUNDLED_CONTENT];
  const speciesEverExisted = (speciesId: string) =>
    editions.some(({ species }) => species.some(({ id }) => id === speciesId));

  return {
    ...accounts.routes,
    ...accounts.controls,
    ...createFakeReports(accounts, store, speciesEverExisted, now),

    deleteAccount(token: string | undefined): void {
      const { id } = accounts.caller(token);
      store.forgetUser(id);
      accounts.remove(id);
    },

    getContent(since?: unknown): ContentChanges {
      const held = editions.find((edition) => contentCursor(edition) === since);
      return changesSince(editions.at(-1)!, held);
    },

    publishContent: (content: Content) => void editions.push(content),

    inspect: {
      reports: () => [...store.entries.values()].map(({ report }) => report),
      uploads: () => [...store.entries.values()].flatMap(({ uploads }) => uploads),
      alerts: () => [...store.alerts],
      resetCodeOf: accounts.resetCodeOf,
    },
  };
}

export type FakeModel = ReturnType<typeof createFakeModel>;
