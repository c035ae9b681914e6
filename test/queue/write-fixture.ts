// Writes phone databases as this release leaves them: npx tsx test/queue/write-fixture.ts
// Run it for each new migration, and keep the earlier files. upgrade.test.ts opens them all.
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { createUpdateDraft } from '@tidecall/app/src/models/form/update-form';
import { MIGRATIONS } from '@tidecall/app/src/services/database/migrations';
import { isCutAt, isLost, isRefused, scriptedLink } from '../link/scripted-link';
import { modelAdapter } from '../support/model-adapter';
import { nodeDatabase } from '../support/node-database';
import { createNodeDevice } from '../support/node-device';
import { keptPhoto, sampleForm } from '../support/sample-forms';
import { createWorld, registrationOf } from './world';

async function createFixture(name: string) {
  const file = join(import.meta.dirname, `fixtures/${name}-${MIGRATIONS.length}.sqlite`);
  rmSync(file, { force: true });

  const world = createWorld();
  const { clock, model } = world;
  const link = scriptedLink(clock, modelAdapter(model));
  const device = createNodeDevice({
    clock,
    httpAdapter: link.adapter,
    openDatabase: nodeDatabase(file),
  });
  const engine = await openEngine(device);

  async function addReport(method: 'submit' | 'saveDraft', notes: string, changes = {}) {
    const identity = engine.reports.newIdentity();
    const incident = { status: 'injured' as const, photos: [keptPhoto(device)], notes };
    await engine.reports[method](identity, sampleForm({ ...incident, ...changes }, clock.now()));
    await engine.queue.drainOnce();
    return identity.id;
  }

  async function close() {
    await clock.advance();
    await engine.database.close();
  }

  return { ...world, ...engine, addReport, close, device, link };
}

async function writeStagesFixture() {
  const { acknowledge, addReport, close, link, reports, session } = await createFixture('phone');
  await addReport('submit', 'made while signed out');
  await session.register(registrationOf('mei'));
  acknowledge(await addReport('submit', 'acknowledged'));
  await reports.refresh('all');
  await addReport('submit', 'refused', { speciesId: 'kraken' });
  const deletedId = await addReport('submit', 'deleted');
  link.set(isLost, 'full');
  await addReport('submit', 'photo to come');
  link.set(isLost);
  await reports.remove(deletedId);
  await addReport('submit', 'queued');
  await addReport('saveDraft', '未寫完 🐬');
  await close();
}

async function writeUpdatesFixture() {
  const phone = await createFixture('updates');
  const { device, link, queue, reports } = phone;
  await phone.session.register(registrationOf('mei'));
  const turtle = { status: 'entangled', group: 'turtle', gear: 'net' };
  const id = await phone.addReport('submit', 'with updates', turtle);
  const buildDraft = (text: string, changes = {}) => ({
    ...createUpdateDraft(randomUUID()),
    change: 'weaker' as const,
    text,
    ...changes,
  });

  async function sendUpdate(text: string, changes = {}) {
    await reports.sendUpdate(id, buildDraft(text, changes));
    await queue.drainOnce();
  }

  async function sendCorrection(changes: object) {
    const report = (await reports.get(id))!;
    await reports.submit(report, { ...report.form, ...changes });
    await queue.drainOnce();
  }

  phone.acknowledge(id);
  phone.sendMessage(id, '請保持距離');
  await reports.refresh('all');
  await sendCorrection({ count: '2' });
  link.set(isCutAt(0.5), ({ request }) => request.method === 'patch');
  await sendUpdate('partly uploaded', {
    photos: [keptPhoto(device, { full: new Uint8Array(1e6) })],
  });
  link.set(isRefused(422, 'validation_failed', { text: 'invalid' }), 'post /reports/:id/entries');
  await sendUpdate('refused');
  link.set(isLost);
  await sendCorrection({ gear: 'hook' });
  await sendUpdate('queued', { position: { lat: 22.2, lng: 114.1, accuracyM: 9 } });
  await reports.saveUpdateDraft(id, buildDraft('未寫完 🐢', { photos: [keptPhoto(device)] }));
  await phone.close();
}

await writeStagesFixture();
await writeUpdatesFixture();
