import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getSyncStatus } from '@tidecall/app/src/models/report/sync-status';
import { prepareDatabase } from '@tidecall/app/src/services/database/database';
import { MIGRATIONS } from '@tidecall/app/src/services/database/migrations';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { expect, onTestFinished, test } from 'vitest';
import { modelAdapter } from '../support/model-adapter';
import { nodeDatabase } from '../support/node-database';
import { createNodeDevice } from '../support/node-device';
import { keptPhoto } from '../support/sample-forms';
import { createWorld, registrationOf } from './world';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

async function openCopyOf(fixture: string) {
  const folder = mkdtempSync(join(tmpdir(), 'tidecall-phone-'));
  copyFileSync(join(FIXTURES, fixture), join(folder, fixture));
  const { clock, model } = createWorld();
  const openDatabase = nodeDatabase(join(folder, fixture));
  const device = createNodeDevice({ clock, httpAdapter: modelAdapter(model), openDatabase });
  const engine = await openEngine(device);
  onTestFinished(() => engine.database.close().then(() => rmSync(folder, { recursive: true })));
  return { ...engine, device, model };
}

test('there is a fixture of the current schema', () => {
  expect(readdirSync(FIXTURES)).toContain(`phone-${MIGRATIONS.length}.sqlite`);
});

test.each(readdirSync(FIXTURES))(
  '%s opens with nothing lost, and its queue goes',
  async (fixture) => {
    const { database, device, model, queue, reports, session } = await openCopyOf(fixture);
    const fresh = await prepareDatabase(await nodeDatabase()());
    expect(await database.all(SCHEMA)).toEqual(await fresh.all(SCHEMA));

    const held = await reports.list({ limit: 100 });
    const stages = held.map((report) => [
      report.form.notes,
      getSyncStatus(report, session.getState()).stage,
    ]);
    expect(Object.fromEntries(stages)).toEqual({
      'made while signed out': 'needs_sign_in',
      acknowledged: 'acknowledged',
      refused: 'refused',
      'photo to come': 'received',
      queued: 'not_sent',
      '未寫完 🐬': 'draft',
    });

    // The keychain and the photo files are not part of the database.
    const [key] = await database.all<object>(
      `SELECT json ->> '$.current.keyId' AS id FROM preferences WHERE key = 'account'`,
    );
    const { accessToken, refreshToken, user } = model.register(registrationOf('mei'));
    await device.tokens.write(
      JSON.stringify([{ ...key, userId: user.id, accessToken, refreshToken, issuedAt: 0 }]),
    );
    held.flatMap(({ form }) => form.photos).forEach(({ id }) => keptPhoto(device, { id }));

    const draft = held.find(({ revision }) => revision === 0)!;
    await reports.submit(draft, draft.form);
    await queue.drainOnce();
    expect(model.inspect.reports()).toMatchObject([
      { notes: 'queued', state: 'submitted' },
      { notes: '未寫完 🐬', state: 'submitted' },
    ]);
    expect(queue.getState()).toMatchObject({ deletions: 0, unsent: 1, needSignIn: 1 });
  },
);
