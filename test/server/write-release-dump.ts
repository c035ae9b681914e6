// Writes this release's database dump and photos, the fixture that later migrations must pass.
import { randomUUID } from 'node:crypto';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { version } from '../../package.json';
import { SMALL_JPEG, clientOf } from '../contract/client';
import { incidentBody, listedPhoto, sightingBody } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { createTestSite } from '../support/test-site';
import { createTusClient } from '../uploads/tus-client';

const outputDirectory = join(import.meta.dirname, 'releases', version);
const site = await createTestSite();
const server = await startTestServer({ site });
const users = [await server.signUp('kit'), await server.signUp('rosa'), await server.signUp('mei')];
const [kit, rosa, mei] = users.map(({ accessToken }) => clientOf(server.url, accessToken));

const acknowledged = incidentBody({ speciesId: 'sousa-chinensis', notes: '尾鰭有漁網 🐬' });
const [sighting, deleted, queued] = [
  sightingBody(),
  sightingBody(),
  incidentBody({ status: 'dead' }),
];
for (const report of [acknowledged, sighting, deleted]) await kit.submit(report);
await kit.upload(acknowledged, acknowledged.photos[0]);
await kit.remove(deleted);
await rosa.put('/me/device', { platform: 'ios', token: 'ab12' });
await rosa.move(acknowledged, 'submitted', 'acknowledged', { note: 'A boat is on its way' });

const lead = incidentBody({ group: 'turtle', gear: 'net', submissionId: randomUUID() });
const linked = incidentBody({ group: 'turtle', speciesHint: 'unlisted', timeEstimated: true });
const closed = sightingBody();
const updatePhoto = listedPhoto();
for (const report of [lead, linked, closed]) await mei.submit(report);
await mei.submit({ ...lead, count: 2, baseRevision: 1, submissionId: randomUUID() });
await mei.sendUpdate(lead, { change: 'moved', lat: 22.2, lng: 114.1, photos: [updatePhoto] });
await mei.upload(lead, updatePhoto);
await rosa.setFindings(linked, { condition: 'alive' });
await rosa.setLead(linked, lead);
await mei.sendUpdate(lead, { correctedFields: { gear: 'hook' } });
await rosa.setFindings(lead, { speciesId: 'chelonia-mydas', humanInteraction: 'fishing_gear' });
await rosa.sendText(lead, 'message', '請保持距離');
await rosa.sendText(lead, 'note', 'The vet has been told');
await rosa.setFindings(closed, { outcome: 'sighting_accepted' });
await rosa.move(closed, 'submitted', 'closed');

const tus = createTusClient(server.url, users[2].accessToken);
const { path } = await tus.create(lead, lead.photos[0], SMALL_JPEG.length);
const { offset } = await tus.patch(path, 0, SMALL_JPEG.subarray(0, -32));

await site.jobsSettled();
await site.mail.stop();
await mei.sendUpdate(lead, { change: 'weaker' });
await kit.submit(queued);
await site.jobsSettled();

const credentials = users.map(({ authId, password }) => ({ login: authId, password }));
const facts = {
  reporter: credentials[0],
  reports: (await kit.get('/reports?mine=1')).body.items,
  deletedId: deleted.id,
  unsentAlert: queued.refCode,
};
const caseFacts = {
  reviewer: credentials[1],
  reporter: credentials[2],
  reports: (await rosa.get('/reports')).body.items,
  partialUpload: { path, offset, remainingHex: SMALL_JPEG.subarray(offset).toString('hex') },
  unsentUpdateAlert: lead.refCode,
};
await server.close();

const { stdout } = await execa`pg_dump --inserts --no-owner --no-privileges ${site.database.url}`;
// Strips psql meta-commands and comments, so that the pg client can execute the dump.
const sql = stdout.replace(/^(\\(un)?restrict .*|--.*|)\n/gm, '');
await rm(outputDirectory, { recursive: true, force: true });
await mkdir(outputDirectory, { recursive: true });
await writeFile(join(outputDirectory, 'dump.sql'), sql);
await writeFile(join(outputDirectory, 'facts.json'), JSON.stringify(facts));
await writeFile(join(outputDirectory, 'case-facts.json'), JSON.stringify(caseFacts));
await execa({ preferLocal: true })`prettier --write ${outputDirectory}`;
await cp(site.photoDir, join(outputDirectory, 'photos'), { recursive: true });
await site.close();
