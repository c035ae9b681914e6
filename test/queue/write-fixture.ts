// Writes a phone's database as this release leaves it: npx tsx test/queue/write-fixture.ts
// Run it for each new migration, and keep the earlier files. upgrade.test.ts opens them all.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS } from '@tidecall/app/src/services/database/migrations';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { isLost, scriptedLink } from '../link/scripted-link';
import { modelAdapter } from '../support/model-adapter';
import { nodeDatabase } from '../support/node-database';
import { createNodeDevice } from '../support/node-device';
import { keptPhoto, sampleForm } from '../support/sample-forms';
import { createWorld, registrationOf } from './world';

const file = join(import.meta.dirname, `fixtures/phone-${MIGRATIONS.length}.sqlite`);
rmSync(file, { force: true });

const { clock, model, acknowledge } = createWorld();
const link = scriptedLink(clock, modelAdapter(model));
const device = createNodeDevice({
  clock,
  httpAdapter: link.adapter,
  openDatabase: nodeDatabase(file),
});
const { database, queue, reports, session } = await openEngine(device);

async function enter(how: 'submit' | 'saveDraft', notes: string, changes = {}) {
  const identity = reports.newIdentity();
  const incident = { status: 'injured' as const, photos: [keptPhoto(device)] };
  await reports[how](identity, sampleForm({ ...incident, notes, ...changes }, clock.now()));
  await queue.drainOnce();
  return identity.id;
}

await enter('submit', 'made while signed out');
await session.register(registrationOf('mei'));
acknowledge(await enter('submit', 'acknowledged'));
await reports.refresh('all');
await enter('submit', 'refused', { speciesId: 'kraken' });
const deletedId = await enter('submit', 'deleted');
link.set(isLost, 'full');
await enter('submit', 'photo to come');
link.set(isLost);
await reports.remove(deletedId);
await enter('submit', 'queued');
await enter('saveDraft', '未寫完 🐬');
await database.close();
