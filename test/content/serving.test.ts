import { readReportSnapshots } from '@tidecall/api/server/alerts/summary';
import { importContent } from '@tidecall/api/server/content/import-content';
import { loadBundledContent } from '@tidecall/api/server/content/load-bundle';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { contentCursor } from '@tidecall/core/content/cursor';
import { EMPTY_DELTA, NO_CONTENT, applyDelta, idsOf } from '@tidecall/core/content/delta';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { sightingBody } from '../support/samples';
import { startTestServer, type TestServer } from '../support/test-server';
import { OPERATOR, edited, withHotline, withOrca } from './edited';
import { restoreFirstBackup } from './first-backup';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => restoreFirstBackup(server));

const start = (bundle?) => loadBundledContent(server.context.db, bundle);
const publish = (content) => importContent(server.context, content);
const changes = async (since = '') => (await server.nobody.get(`/content?since=${since}`)).body;
const NOTHING = { ...EMPTY_DELTA, complete: false };

describe('GET /content', () => {
  it('sends a fresh install only what the operator changed', async () => {
    const shipped = contentCursor(BUNDLED_CONTENT);
    expect(await changes(shipped)).toEqual({ ...NOTHING, cursor: shipped });

    await publish(edited(withHotline(BUNDLED_CONTENT, '55500100'), ({ tips }) => tips.shift()));
    const answer = await changes(shipped);
    expect(answer).toMatchObject({
      ...NOTHING,
      contacts: [{ phone: '55500100' }],
      removed: [BUNDLED_CONTENT.tips[0].id],
    });
    expect(answer.contacts[0].updatedAt).not.toBe(BUNDLED_CONTENT.contacts[0].updatedAt);
    expect(await changes(answer.cursor)).toMatchObject(NOTHING);
  });

  it('starts a phone afresh when a restored backup never saw its cursor', async () => {
    await publish(withHotline(BUNDLED_CONTENT, '55500100'));
    const { cursor } = await changes();
    await restoreFirstBackup(server);
    await publish(withHotline(BUNDLED_CONTENT, '55500200'));
    expect(await changes(cursor)).toMatchObject({
      complete: true,
      tips: BUNDLED_CONTENT.tips,
      contacts: [{ phone: '55500200' }],
    });
  });

  it('skips no change while imports and starts race with it', async () => {
    const snapshots = await Promise.all(
      [0, 1, 2, 3].map(async (index) => {
        const content = edited(BUNDLED_CONTENT, ({ tips }) => tips.splice(index, 1));
        await Promise.all([publish(content), start()]);
        return changes();
      }),
    );
    const { cursor } = await changes();
    expect(cursor).not.toBe(contentCursor(BUNDLED_CONTENT));
    for (const held of snapshots) {
      expect(
        contentCursor(applyDelta({ ...NO_CONTENT, ...held }, await changes(held.cursor))),
      ).toBe(cursor);
    }
  });

  it.each(['yesterday', '%00', '1&since=2'])('refuses the cursor %s', async (since) => {
    expect((await changes(since)).error).toMatchObject({
      code: 'validation_failed',
      fields: { since: 'invalid' },
    });
  });
});

describe('an upgrade', () => {
  const [changedTip, removedTip, untouchedTip, retiredTip] = BUNDLED_CONTENT.tips;
  const nextBundle = edited(withHotline(BUNDLED_CONTENT, '55500999'), ({ tips }) => {
    for (const tip of tips) tip.text.en = 'Newly bundled';
    tips.splice(3, 1);
  });

  it('brings new text, but never overwrites or revives what the operator touched', async () => {
    await publish(
      edited(withHotline(BUNDLED_CONTENT, '55500100'), ({ tips }) => {
        tips[0].text.en = 'The operator’s words';
        tips[1].id = 'added-by-operator';
      }),
    );
    await publish(edited(await changes(), ({ tips }) => tips.pop()));
    await Promise.all([start(nextBundle), start(nextBundle)]);

    const served = await changes();
    const words = ({ id }) => served.tips.find((tip) => tip.id === id)?.text.en;
    expect(served.contacts).toMatchObject([{ phone: '55500100' }]);
    expect([changedTip, removedTip, untouchedTip, retiredTip].map(words)).toEqual([
      'The operator’s words',
      undefined,
      'Newly bundled',
      undefined,
    ]);
    expect(idsOf(served)).toContain('added-by-operator');
  });

  it('keeps the operator record', async () => {
    await publish({ ...BUNDLED_CONTENT, operator: OPERATOR });
    await start(nextBundle);
    expect((await changes()).operator).toEqual(OPERATOR);
  });

  it('takes over a record that the operator has put back as it was', async () => {
    await publish(withHotline(BUNDLED_CONTENT, '55500100'));
    await publish(withHotline(await changes(), '1823'));
    await start(nextBundle);
    expect((await changes()).cursor).toBe(contentCursor(nextBundle));
  });
});

describe('a species that the operator added', () => {
  beforeEach(() => publish(withOrca(BUNDLED_CONTENT)));

  it('stays retired through a restart', async () => {
    await publish(BUNDLED_CONTENT);
    await start();
    expect((await changes()).retiredSpecies).toMatchObject([{ id: 'orcinus-orca' }]);
  });

  it('keeps its name in an alert once it is removed', async () => {
    await publish(BUNDLED_CONTENT);
    const report = sightingBody({ speciesId: 'orcinus-orca' });
    await (await server.signUp('mei')).post('/reports', report);
    const snapshots = await readReportSnapshots(server.context.db, [report.id]);
    expect(snapshots.get(report.id).summary.speciesName.en).toBe('Killer whale');
  });

  it('is no longer retired once it is added again', async () => {
    await publish(BUNDLED_CONTENT);
    const { cursor } = await changes();
    await publish(withOrca(BUNDLED_CONTENT));
    expect((await changes(cursor)).retiredSpecies).toEqual([]);
  });
});
