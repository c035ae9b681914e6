import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readContentFile } from '@tidecall/api/server/content/content-file';
import { importContent } from '@tidecall/api/server/content/import-content';
import {
  getContent,
  refreshCopy,
  savedCopySchema,
} from '@tidecall/app/src/engine/content/saved-copy';
import { parseContentChanges } from '@tidecall/app/src/services/api/parse-responses';
import { BUNDLED_CONTENT, BUNDLE_VERSION } from '@tidecall/core/content/bundled';
import { EMPTY_DELTA, NO_CONTENT, applyDelta } from '@tidecall/core/content/delta';
import { findReportedSpecies } from '@tidecall/core/content/retired-species';
import * as v from 'valibot';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { clientOf } from '../contract/client';
import { startTestServer } from '../support/test-server';
import { createTestSite } from '../support/test-site';
import { OPERATOR, edited, withHotline, withOrca } from './edited';

const readFixture = (name: string) =>
  readFile(join(import.meta.dirname, '../server/releases/1.0.0', name), 'utf8');
const bundle = { content: BUNDLED_CONTENT, version: BUNDLE_VERSION };

let site;
let server;
/** The content that 1.0.0 bundled, and its cursor. */
let firstEdition;
beforeAll(async () => {
  site = await createTestSite({ isMigrated: false });
  await site.database.query(`${await readFixture('dump.sql')}; reset all`);
  [firstEdition] = await site.database.query('select cursor, content from content_editions');
  await site.database.query(`insert into content_editions values ('with-orca', $1)`, [
    withOrca(firstEdition.content),
  ]);
  await site.database.query(`update reports set "group" = 'turtle' where species_id is not null`);
  server = await startTestServer({ site });
});
afterAll(() => server.close().then(site.close));

const fetchChanges = async (since = '') =>
  (await server.nobody.get(`/content?since=${since}`)).body;

describe('this app, against a 1.0.0 server', () => {
  const receive = (saved, data) =>
    refreshCopy(saved, BUNDLED_CONTENT, async () => parseContentChanges({ data }));
  const receiveAll = (content) =>
    receive(null, { ...content, removed: [], cursor: firstEdition.cursor, complete: true });

  it('keeps its own tips, ranks and species', async () => {
    expect(firstEdition.content.tips).not.toEqual(BUNDLED_CONTENT.tips);
    expect(getContent(await receiveAll(firstEdition.content), bundle)).toEqual(BUNDLED_CONTENT);
  });

  it('takes the operator’s changes and removals', async () => {
    const applyOperatorEdits = (content) =>
      edited(withHotline(content, '55500100'), (copy) => {
        copy.tips = copy.tips.filter(({ id }) => id !== 'dead-dont-remove-gear');
      });
    const saved = await receiveAll(applyOperatorEdits(firstEdition.content));
    expect(getContent(saved, bundle)).toEqual(applyOperatorEdits(BUNDLED_CONTENT));
  });

  it('names a species that the operator then removes', async () => {
    const { id, commonName } = BUNDLED_CONTENT.species.at(-1);
    const removal = { ...EMPTY_DELTA, removed: [id], cursor: 'f'.repeat(32), complete: false };
    const shown = getContent(
      await receive(await receiveAll(firstEdition.content), removal),
      bundle,
    );
    expect(shown.species).toEqual(BUNDLED_CONTENT.species.slice(0, -1));
    expect(findReportedSpecies(shown, id)).toMatchObject({ commonName });
  });

  it('follows the server through its upgrade', async () => {
    const saved = await receiveAll(firstEdition.content);
    const refreshed = await receive(saved, await fetchChanges(saved.cursor));
    expect(getContent(refreshed, bundle)).toMatchObject({
      tips: BUNDLED_CONTENT.tips,
      retiredSpecies: [{ commonName: { en: 'Killer whale' } }],
    });
  });
});

it('opens a copy that the 1.0.0 app saved, over the new bundle', () => {
  const { contacts } = withHotline(firstEdition.content, '55500100');
  const saved = v.parse(savedCopySchema, {
    cursor: 'f'.repeat(32),
    bundleCursor: firstEdition.cursor,
    delta: { species: [], tips: [], contacts, removed: [] },
  });
  expect(getContent(saved, bundle)).toEqual({ ...BUNDLED_CONTENT, contacts });
});

describe('a server upgraded from 1.0.0', () => {
  it('sends the 1.0.0 app this release’s tips as a delta', async () => {
    const changes = await fetchChanges(firstEdition.cursor);
    const { tips } = applyDelta({ ...NO_CONTENT, ...firstEdition.content }, changes);
    expect(changes.complete).toBe(false);
    expect(tips).toEqual(BUNDLED_CONTENT.tips);
  });

  it('accepts an update to a stored report whose species does not fit its group', async () => {
    const { reporter, reports } = JSON.parse(await readFixture('facts.json'));
    const { accessToken } = (await server.nobody.post('/auth/login', reporter)).body;
    const report = reports.find(({ speciesId }) => speciesId);
    const response = await clientOf(server.url, accessToken).sendUpdate(report, {
      change: 'weaker',
    });
    expect(response.status).toBe(201);
  });

  it('imports a 1.0.0 content file whole, and keeps the operator', async () => {
    await importContent(server.context, { ...BUNDLED_CONTENT, operator: OPERATOR });
    const file = Buffer.from(JSON.stringify(firstEdition.content));
    await importContent(server.context, readContentFile(file));
    const { tips, contacts } = firstEdition.content;
    expect(await fetchChanges()).toMatchObject({ tips, contacts, operator: OPERATOR });
  });
});
