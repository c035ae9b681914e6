// Writes this release's database dump and photos, the fixture that later migrations must pass.
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { version } from '../../package.json';
import { clientOf } from '../contract/client';
import { incidentBody, sightingBody } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { createTestSite } from '../support/test-site';

const outputDirectory = join(import.meta.dirname, 'releases', version);
const site = await createTestSite();
const server = await startTestServer({ site });
const users = [await server.signUp('kit'), await server.signUp('rosa')];
const [kit, rosa] = users.map(({ accessToken }) => clientOf(server.url, accessToken));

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
await site.jobsSettled();
await site.mail.stop();
await kit.submit(queued);
await site.jobsSettled();

const { authId: login, password } = users[0];
const facts = {
  reporter: { login, password },
  reports: (await kit.get('/reports?mine=1')).body.items,
  deletedId: deleted.id,
  unsentAlert: queued.refCode,
};
await server.close();

const { stdout } = await execa`pg_dump --inserts --no-owner --no-privileges ${site.database.url}`;
// Strips psql meta-commands and comments, so that the pg client can execute the dump.
const sql = stdout.replace(/^(\\(un)?restrict .*|--.*|)\n/gm, '');
await rm(outputDirectory, { recursive: true, force: true });
await mkdir(outputDirectory, { recursive: true });
await writeFile(join(outputDirectory, 'dump.sql'), sql);
await writeFile(join(outputDirectory, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
await cp(site.photoDir, join(outputDirectory, 'photos'), { recursive: true });
await site.close();
