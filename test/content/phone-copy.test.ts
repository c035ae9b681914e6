import { importContent } from '@tidecall/api/server/content/import-content';
import { loadBundledContent } from '@tidecall/api/server/content/load-bundle';
import { openContentCache } from '@tidecall/app/src/engine/content/content-cache';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { BUNDLED_CONTENT, BUNDLE_VERSION } from '@tidecall/core/content/bundled';
import { EMPTY_DELTA } from '@tidecall/core/content/delta';
import { findReportedSpecies } from '@tidecall/core/content/retired-species';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createNodeDevice } from '../support/node-device';
import { startTestServer, type TestServer } from '../support/test-server';
import { OPERATOR, edited, withHotline, withOrca } from './edited';
import { restoreFirstBackup } from './first-backup';

let server: TestServer;
let device;
let intercept;
beforeAll(async () => {
  const middleware = [(_request, response, next) => (intercept ? intercept(response) : next())];
  server = await startTestServer({ parts: { middleware } });
});
afterAll(() => server.close());
beforeEach(async () => {
  device = createNodeDevice({ apiUrl: server.url });
  await restoreFirstBackup(server);
});

const publish = (content) => importContent(server.context, content);
const noSignal = (response) => response.socket.destroy();

/** Starts the app, lets it try one refresh, and gives what it then shows. */
async function launch({
  bundle = BUNDLED_CONTENT,
  version = BUNDLE_VERSION,
  answer,
  isRejected = Boolean(answer),
} = {}) {
  intercept = answer;
  let shown;
  const cache = openContentCache(await openEngine({ ...device }), (content) => (shown = content), {
    content: bundle,
    version,
  });
  if (isRejected) await expect(cache.refresh()).rejects.toThrow();
  else await cache.refresh();
  return shown;
}

it('shows the bundle on a fresh install, with or without signal', async () => {
  expect(await launch({ answer: noSignal })).toBe(BUNDLED_CONTENT);
  expect(await launch()).toBe(BUNDLED_CONTENT);
});

it('takes changes and removals one after another, and keeps them with no signal', async () => {
  const fewerTips = edited(BUNDLED_CONTENT, ({ tips }) => tips.shift());
  await publish(fewerTips);
  expect(await launch()).toEqual(fewerTips);

  await publish(withHotline(fewerTips, '55500100'));
  const shown = await launch();
  expect(shown).toMatchObject({ tips: fewerTips.tips, contacts: [{ phone: '55500100' }] });
  expect(await launch({ answer: noSignal })).toEqual(shown);

  await publish(BUNDLED_CONTENT);
  expect(await launch()).toEqual(BUNDLED_CONTENT);
});

const empty = { ...EMPTY_DELTA, cursor: 'f'.repeat(32), complete: false };
it.each([
  ['a server error', (response) => response.sendStatus(500)],
  ['a Wi-Fi login page', (response) => response.send('<html>Sign in</html>')],
  ['a cut body', (response) => response.type('json').send('{"species":[{"id":"sou')],
  ['content with no hotline', (response) => response.json({ ...empty, complete: true })],
])('keeps the last good copy after %s', async (_name, answer) => {
  await publish(withHotline(BUNDLED_CONTENT, '55500100'));
  const good = await launch();
  expect(await launch({ answer })).toEqual(good);
  expect(await launch({ answer: noSignal })).toEqual(good);
});

it('keeps its version of a record that only a newer app can read', async () => {
  const [unreadable, ...tips] = BUNDLED_CONTENT.tips;
  const changes = { ...BUNDLED_CONTENT, tips: [{ ...unreadable, kind: 'warning' }, ...tips] };
  const answer = (response) => response.json({ ...empty, ...changes, complete: true });
  expect(await launch({ answer, isRejected: false })).toEqual(BUNDLED_CONTENT);
});

it('drops what a restored server no longer has', async () => {
  await publish(
    edited(BUNDLED_CONTENT, ({ contacts }) => contacts.push({ ...contacts[0], id: 'second-line' })),
  );
  expect((await launch()).contacts).toHaveLength(2);
  await restoreFirstBackup(server);
  expect(await launch()).toEqual(BUNDLED_CONTENT);
});

it('shows an upgrade’s new text with the operator’s changes, before and after a refresh', async () => {
  await publish(edited(withHotline(BUNDLED_CONTENT, '55500100'), ({ tips }) => tips.shift()));
  await launch();

  const bundle = edited(BUNDLED_CONTENT, ({ tips }) => (tips[1].text.en = 'Newly bundled'));
  await loadBundledContent(server.context.db, bundle);
  const both = { tips: bundle.tips.slice(1), contacts: [{ phone: '55500100' }] };
  expect(await launch({ bundle, answer: noSignal })).toMatchObject(both);
  expect(await launch({ bundle })).toMatchObject(both);
});

it('stops offering a species that an older server would refuse', async () => {
  const shown = await launch({ bundle: withOrca(BUNDLED_CONTENT), version: BUNDLE_VERSION + 1 });
  expect(shown.species).toEqual(BUNDLED_CONTENT.species);
});

const otherBundle = edited(BUNDLED_CONTENT, ({ tips }) => {
  tips[0].text.en = 'Reworded';
  tips.at(-1).id = 'added-tip';
});
const newerApp = { bundle: otherBundle, version: BUNDLE_VERSION + 1 };

it('keeps its reworded, added and withdrawn tips against an older server', async () => {
  expect(await launch(newerApp)).toEqual(otherBundle);
});

it('returns to its newer tip when an older server’s operator undoes an edit', async () => {
  await publish(edited(BUNDLED_CONTENT, ({ tips }) => (tips[0].text.en = 'Edited')));
  expect((await launch(newerApp)).tips[0].text.en).toBe('Edited');
  await publish(BUNDLED_CONTENT);
  expect(await launch(newerApp)).toEqual(otherBundle);
});

it('takes all of a newer server’s content', async () => {
  expect(await launch({ bundle: otherBundle, version: BUNDLE_VERSION - 1 })).toEqual(
    BUNDLED_CONTENT,
  );
});

it('keeps the operator through other changes and with no signal, until it is removed', async () => {
  await publish({ ...BUNDLED_CONTENT, operator: OPERATOR });
  await launch();
  await publish({ ...withHotline(BUNDLED_CONTENT, '55500100'), operator: OPERATOR });
  await launch();
  expect((await launch({ answer: noSignal })).operator).toEqual(OPERATOR);
  await publish(BUNDLED_CONTENT);
  expect((await launch()).operator).toBeNull();
});

it('names a species that was added and removed before the app was installed', async () => {
  await publish(withOrca(BUNDLED_CONTENT));
  await publish(BUNDLED_CONTENT);
  const shown = await launch();
  expect(shown.species).toEqual(BUNDLED_CONTENT.species);
  expect(findReportedSpecies(shown, 'orcinus-orca').commonName.en).toBe('Killer whale');
});

it('falls back to the bundle when its copy is unreadable, and then mends it', async () => {
  await publish(withHotline(BUNDLED_CONTENT, '55500100'));
  await launch();
  await (await device.openDatabase()).run(`UPDATE content_cache SET json = '{'`);
  expect(await launch({ answer: noSignal })).toBe(BUNDLED_CONTENT);
  expect((await launch()).contacts).toMatchObject([{ phone: '55500100' }]);
});
