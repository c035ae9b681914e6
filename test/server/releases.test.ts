import { createHash } from 'node:crypto';
import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from '@tidecall/api/server/db/migrate';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startLocalApns } from '../alerts/local-gateways';
import { clientOf } from '../contract/client';
import { sightingBody } from '../support/samples';
import { createTestDatabase, type TestDatabase } from '../support/test-database';
import { startTestServer } from '../support/test-server';
import { createTestSite } from '../support/test-site';
import { until } from '../support/until';
import { createTusClient } from '../uploads/tus-client';

const RELEASES_DIRECTORY = join(import.meta.dirname, 'releases');
const VERSIONS = await readdir(RELEASES_DIRECTORY);

async function restoreBackup(version: string, { setupSql = '', parts = {} } = {}) {
  const site = await createTestSite({ isMigrated: false });
  const dump = await readFile(join(RELEASES_DIRECTORY, version, 'dump.sql'));
  await site.database.query(`${dump}; reset all; ${setupSql}`);
  await cp(join(RELEASES_DIRECTORY, version, 'photos'), site.photoDir, { recursive: true });
  const server = await startTestServer({ site, parts });
  return {
    url: server.url,
    fetchToken: async (credentials: object) =>
      (await server.nobody.post('/auth/login', credentials)).body.accessToken,
    waitForAlert: (refCode: string) => site.mail.waitFor(({ text }) => text.includes(refCode)),
    close: () => server.close().then(site.close),
  };
}

test.each(VERSIONS)('a backup of %s restores, migrates and serves', async (version) => {
  const readFixture = (path: string) => readFile(join(RELEASES_DIRECTORY, version, path));
  const { reporter, reports, deletedId, unsentAlert } = JSON.parse(
    `${await readFixture('facts.json')}`,
  );
  const server = await restoreBackup(version);
  onTestFinished(server.close);

  const kit = clientOf(server.url, await server.fetchToken(reporter));
  expect((await kit.get('/reports?mine=1')).body.items).toMatchObject(reports);

  const [queued, , acknowledged] = reports;
  const { id, storageKey } = acknowledged.photos[0];
  const { body: jpeg } = await kit.get(`/reports/${acknowledged.id}/photos/${id}`);
  expect(jpeg.equals(await readFixture(`photos/${storageKey}`))).toBe(true);

  await kit.upload(queued, queued.photos[0]);
  expect((await kit.read(queued)).state).toBe('submitted');
  expect((await kit.submit(sightingBody({ id: deletedId }))).status).toBe(410);
  expect((await kit.get(`/reports/${deletedId}`)).status).toBe(410);
  expect((await kit.submit(sightingBody())).status).toBe(201);
  await server.waitForAlert(unsentAlert);
});

// 1.0.0 had no entries, findings, links or partial uploads.
describe.each(VERSIONS.filter((version) => version !== '1.0.0'))('the cases of %s', (version) => {
  let server;
  let facts;
  beforeAll(async () => {
    facts = JSON.parse(
      await readFile(join(RELEASES_DIRECTORY, version, 'case-facts.json'), 'utf8'),
    );
    server = await restoreBackup(version);
    return server.close;
  });

  test('keep their edits, entries, findings and links', async () => {
    const reviewer = clientOf(server.url, await server.fetchToken(facts.reviewer));
    expect((await reviewer.get('/reports')).body.items).toMatchObject(facts.reports);
  });

  test('send the waiting alert of an update', async () => {
    expect((await server.waitForAlert(facts.unsentUpdateAlert)).to).toBe(facts.reviewer.login);
  });

  test('resume a partial upload', async () => {
    const { path, offset, remainingHex } = facts.partialUpload;
    const tus = createTusClient(server.url, await server.fetchToken(facts.reporter));
    expect((await tus.patch(path, offset, Buffer.from(remainingHex, 'hex'))).status).toBe(204);
  });
});

describe('a job that 1.0.0 left waiting', () => {
  test('check_incident alerts an incident that was never announced', async () => {
    const server = await restoreBackup('1.0.0', {
      setupSql: `
        delete from graphile_worker._private_jobs;
        delete from alerts;
        update reports set ref_code = 'ABCD2345' where status = 'dead';
        select graphile_worker.add_job('check_incident', json_build_object('reportId', id))
        from reports where status = 'dead'`,
    });
    onTestFinished(server.close);
    expect((await server.waitForAlert('ABCD2345')).subject).toContain('Dead');
  });

  test('push_alert reaches the device', async () => {
    const apns = await startLocalApns();
    const channelId = createHash('sha256').update('ab12').digest('base64url');
    const server = await restoreBackup('1.0.0', {
      parts: { push: { ios: apns.gateway } },
      setupSql: `
        delete from graphile_worker._private_jobs where payload ->> 'channel' is null;
        select graphile_worker.add_job('push_alert', (payload::jsonb || '{"channel": "${channelId}"}')::json)
        from graphile_worker._private_jobs where payload ->> 'channel' = 'mail'`,
    });
    onTestFinished(() => server.close().then(apns.close));
    expect(await until('a push arrives', () => apns.received[0])).toMatchObject({
      path: '/3/device/ab12',
      body: { aps: { alert: { title: expect.stringMatching(/Dead/) } } },
    });
  });
});

describe('migrating the rows of 1.0.0', () => {
  let database: TestDatabase;
  beforeAll(async () => {
    database = await createTestDatabase({ isMigrated: false });
    await database.query(
      `${await readFile(join(RELEASES_DIRECTORY, '1.0.0/dump.sql'))}; reset all`,
    );
    await database.query(`
      update reports set species_id = 'physeter-macrocephalus' where status = 'sighting';
      update reports set status = 'sighting' where status = 'entangled';
      update state_changes set by_user_id = (select id from users where role = 'reviewer');
    `);
    await migrate(database.url);
    return database.drop;
  });

  test('marks an incident and a rare sighting as needing a response', async () => {
    const query = 'select status, species_id, needs_response from reports order by seq';
    expect((await database.query(query)).map(Object.values)).toEqual([
      ['sighting', 'sousa-chinensis', false],
      ['sighting', 'physeter-macrocephalus', true],
      ['dead', null, true],
    ]);
  });

  test('makes the reporter the submitter of a report that was acknowledged early', async () => {
    const query =
      'select distinct "to", role from state_changes join users on users.id = by_user_id order by 1';
    expect(await database.query(query)).toEqual([
      { to: 'acknowledged', role: 'reviewer' },
      { to: 'submitted', role: 'reporter' },
    ]);
  });
});
