import { importContent } from '@tidecall/api/server/content/import-content';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { carryOver, NO_CONTENT } from '@tidecall/core/content/delta';
import type { Content } from '@tidecall/core/content/schemas';
import { afterAll, beforeAll, describe } from 'vitest';
import { runAdmin } from '../admin/run-admin';
import { startFakeApi } from '../fake-api/fake-api';
import { startTestServer } from '../support/test-server';
import { clientOf, signUp } from './client';

/** An API, and the few things that a test must do to it from outside the wire contract. */
interface Target {
  url: string;
  grantReviewer(userId: string): unknown;
  publishContent(content: Content): unknown;
  resetCodeOf(email: string): Promise<string | undefined> | string | undefined;
  close(): Promise<void>;
}

async function startFake(): Promise<Target> {
  const { url, model, close } = await startFakeApi();
  return { ...model, url, close, resetCodeOf: model.inspect.resetCodeOf };
}

async function startReal(): Promise<Target> {
  const { url, context, mail, close } = await startTestServer();
  return {
    url,
    close,
    grantReviewer: (userId) => runAdmin(context, `grant-reviewer ${userId}`),
    publishContent: (content) => importContent(context, content),
    resetCodeOf: async (email) =>
      /\d{4} ?\d{4}/.exec((await mail.waitFor(({ to }) => to === email)).text)?.[0],
  };
}

async function withCast(target: Target) {
  const join = (changes?: object) => signUp(target.url, changes);
  const [reporter, stranger, reviewer] = await Promise.all([
    join(),
    join(),
    join({ displayName: 'Rosa Lam' }),
  ]);
  await target.grantReviewer(reviewer.id);
  return {
    ...target,
    nobody: clientOf(target.url),
    reporter,
    stranger,
    reviewer,
    signUp: join,
    removeSpecies: (id: string) =>
      target.publishContent(carryOver({ ...NO_CONTENT, removed: [id] }, BUNDLED_CONTENT)),
  };
}

type Api = Awaited<ReturnType<typeof withCast>>;

/** Runs the same tests against the fake and the real server. `api` is filled in before they run. */
export function describeContract(name: string, defineTests: (api: Api) => void) {
  describe.each([
    ['the fake', startFake],
    ['the real server', startReal],
  ])(`${name}, on %s`, (_, start) => {
    const api = {} as Api;
    beforeAll(async () => {
      Object.assign(api, await start());
      Object.assign(api, await withCast(api));
    });
    afterAll(() => api.close());
    defineTests(api);
  });
}
