import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { getSyncStatus, listUpdateStatuses } from '@tidecall/app/src/models/report/sync-status';
import { prepareDatabase } from '@tidecall/app/src/services/database/database';
import { MIGRATIONS } from '@tidecall/app/src/services/database/migrations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { modelAdapter } from '../support/model-adapter';
import { nodeDatabase } from '../support/node-database';
import { createNodeDevice } from '../support/node-device';
import { keptPhoto } from '../support/sample-forms';
import { createWorld, registrationOf } from './world';

const FIXTURES_DIRECTORY = join(import.meta.dirname, 'fixtures');
const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

async function openFixture(fileName: string) {
  const directory = mkdtempSync(join(tmpdir(), 'tidecall-phone-'));
  copyFileSync(join(FIXTURES_DIRECTORY, fileName), join(directory, fileName));
  const world = createWorld();
  const device = createNodeDevice({
    clock: world.clock,
    httpAdapter: modelAdapter(world.model),
    openDatabase: nodeDatabase(join(directory, fileName)),
  });
  const engine = await openEngine(device);
  onTestFinished(() => engine.database.close().then(() => rmSync(directory, { recursive: true })));

  // The keychain and the photo files are not part of the database.
  const [credential] = await engine.database.all<object>(
    `SELECT json ->> '$.current.credentialId' AS id FROM preferences WHERE key = 'account'`,
  );
  const { accessToken, refreshToken, user } = world.model.register(registrationOf('mei'));
  await device.tokens.write(
    JSON.stringify([{ ...credential, userId: user.id, accessToken, refreshToken, issuedAt: 0 }]),
  );
  const storedReports = await engine.reports.list({});
  for (const { form, localPhotos } of storedReports) {
    [...form.photos, ...localPhotos].forEach(({ id }) => keptPhoto(device, { id }));
  }
  return { ...engine, ...world, accessToken, storedReports };
}

describe.each(MIGRATIONS.map((_, index) => `phone-${index + 1}.sqlite`))('%s', (fileName) => {
  test('migrates to the schema of a new database', async () => {
    const { database } = await openFixture(fileName);
    const newDatabase = await prepareDatabase(await nodeDatabase()());
    expect(await database.all(SCHEMA_QUERY)).toEqual(await newDatabase.all(SCHEMA_QUERY));
  });

  test('opens with every report at its stage', async () => {
    const { session, storedReports } = await openFixture(fileName);
    const stages = storedReports.map((report) => [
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
  });

  test('has its queue sent, and its draft once submitted', async () => {
    const { model, queue, reports, storedReports } = await openFixture(fileName);
    const draft = storedReports.find(({ form }) => form.notes === '未寫完 🐬')!;
    await reports.submit(draft, draft.form);
    await queue.drainOnce();

    const states = model.inspect.reports().map(({ notes, state }) => [notes, state]);
    expect(Object.fromEntries(states)).toEqual({
      queued: 'submitted',
      '未寫完 🐬': 'submitted',
      'photo to come': 'submitted',
    });
    expect(queue.getState()).toMatchObject({ jobCount: 0, unsent: 1, needSignIn: 1 });
  });
});

const updateFixtures = readdirSync(FIXTURES_DIRECTORY).filter((name) =>
  name.startsWith('updates-'),
);

describe.each(updateFixtures)('%s', (fileName) => {
  test('opens with every update at its stage, and the draft of the next', async () => {
    const [report] = (await openFixture(fileName)).storedReports;
    expect(listUpdateStatuses(report)).toMatchObject([
      { stage: 'sent', update: { correctedFields: { count: 2 } } },
      { stage: 'sent', update: { text: 'partly uploaded' }, photos: [{ stored: 'preview' }] },
      { stage: 'refused', update: { text: 'refused' } },
      { stage: 'queued', update: { correctedFields: { gear: 'hook' } } },
      { stage: 'queued', update: { text: 'queued', lat: 22.2 } },
    ]);
    expect(report.updateDraft).toMatchObject({ text: '未寫完 🐢', photos: [{}] });
  });

  test('has its corrections, updates and photos sent', async () => {
    const { getServerReport, queue, storedReports } = await openFixture(fileName);
    await queue.drainOnce();
    const serverReport = getServerReport(storedReports[0]);
    expect(serverReport).toMatchObject({ count: 2, gear: 'hook' });
    expect(serverReport.entries.filter(({ text }) => text)).toMatchObject([
      { text: 'partly uploaded', photos: [{ stored: 'full' }] },
      { text: 'queued' },
    ]);
  });
});

// Release 1.0.0 wrote this file. Each edit changes the notes and replaces the only photo, unsent.
describe('edits-1.sqlite', () => {
  async function sendEdit(notes: string) {
    const phone = await openFixture('edits-1.sqlite');
    for (const { server } of phone.storedReports) {
      const photos = server!.photos.map(({ replacesId, ...photo }) => photo);
      phone.model.submitReport(phone.accessToken, { ...server, photos, submissionId: undefined });
      if (server!.state === 'acknowledged') phone.acknowledge(server!.id);
    }
    await phone.queue.drainOnce();
    const report = phone.storedReports.find(({ form }) => form.notes === notes)!;
    const photos = [{ id: report.form.photos[0].id, stored: 'full' }];
    return { photos, serverReport: phone.getServerReport(report) };
  }

  test('has its queued edit sent', async () => {
    const { photos, serverReport } = await sendEdit('queued edit');
    expect(serverReport).toMatchObject({ notes: 'queued edit', photos });
  });

  test('gets other submission ids on a second phone', async () => {
    const phones = [await openFixture('edits-1.sqlite'), await openFixture('edits-1.sqlite')];
    const [firstId, secondId] = phones.map(
      ({ storedReports }) => storedReports[0].pending!.submissionId,
    );
    expect(secondId).not.toBe(firstId);
  });

  test('has its late edit sent as a correction', async () => {
    const { photos, serverReport } = await sendEdit('late edit');
    expect(serverReport).toMatchObject({
      photos: [],
      entries: [{ correctedFields: { notes: 'late edit' }, photos }],
    });
  });
});
