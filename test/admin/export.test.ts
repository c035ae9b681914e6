import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { clientOf } from '../contract/client';
import { incidentBody, listedPhoto } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { runAdmin } from './run-admin';

const server = await startTestServer();
afterAll(server.close);
const [mei, rosa] = [await server.signUp('mei'), await server.signUp('rosa')];
const reporter = clientOf(server.url, mei.accessToken);
for (const status of ['dead', 'injured', 'live_stranded'] as const) {
  await mei.post('/reports', incidentBody({ status }));
}
const expected = (await rosa.get('/export/reports.csv?status=dead,live_stranded')).body.toString();
const file = join(server.photoDir, 'reports.csv');

test.each([
  '--status Live-stranded，DEAD --from 2020/1/7 --to ２１００年１月７日',
  '--status dead --status live_stranded --state queued, --group Cetacean',
])('export %s writes the file that Review gets', async (options) => {
  await runAdmin(server.context, `export ${file} ${options}`);
  expect(await readFile(file, 'utf8')).toBe(expected);
});

test.each([
  ['--from 7/1/2027', '--from must be a Hong Kong day with the year first'],
  ['--to 2027-02-30', '--to must be a Hong Kong day'],
  ['--status dead, injured', '"injured" was read as the file name'],
  ['--status hurt', '--status must be one or more of sighting, live_stranded'],
  ['--from 2027-02-01 --to 2027-01-01', '--from is after --to'],
  ['--species-id mermaid', '--species-id "mermaid" is not a species'],
  ['no-such-folder/reports.csv', "The file can't be written"],
])('export %s is refused', async (options, message) => {
  await expect(runAdmin(server.context, `export ${options}`)).rejects.toThrow(message);
});

async function submitWithPhoto() {
  const { body: report } = await reporter.submit(incidentBody());
  const { body: photo } = await reporter.upload(report, report.photos[0]);
  const directory = join(server.photoDir, `export-${report.refCode}`);
  const command = `export ${file} --ref-code ${report.refCode} --photos ${directory}`;
  return { report, storageKey: photo.storageKey, directory, command };
}

test('--photos writes the stamped photos of a report and its updates', async () => {
  const { report, storageKey, directory, command } = await submitWithPhoto();
  const updatePhoto = listedPhoto();
  await reporter.sendUpdate(report, { photos: [updatePhoto, listedPhoto()] });
  await reporter.upload(report, updatePhoto);

  expect(await runAdmin(server.context, command)).toContain('Wrote 2 photos');
  const names = await readdir(directory);
  expect(names).toEqual([`${report.refCode}-1.jpg`, `${report.refCode}-2.jpg`]);
  const storedJpeg = await server.context.photoStore.get(storageKey);
  expect((await readFile(join(directory, names[0]))).equals(storedJpeg)).toBe(true);
});

test('--photos names a photo whose file is lost', async () => {
  const { report, storageKey, command } = await submitWithPhoto();
  await server.context.photoStore.remove(storageKey);
  await expect(runAdmin(server.context, command)).rejects.toThrow(`${report.refCode}-1.jpg`);
});
