import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  NO_OPERATOR_WARNING,
  startOperatorWarning,
} from '@tidecall/api/server/content/operator-warning';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runAdmin } from '../admin/run-admin';
import { startTestServer, type TestServer } from '../support/test-server';
import { OPERATOR, edited } from './edited';

let server: TestServer;
let folder: string;
beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), 'tidecall-content-'));
});
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

const served = async () => (await server.nobody.get('/content')).body;

async function exportEditImport(edit) {
  const file = join(folder, 'content.json');
  await runAdmin(server.context, `export-content ${file}`);
  await writeFile(file, JSON.stringify(edited(JSON.parse(await readFile(file, 'utf8')), edit)));
  return runAdmin(server.context, `import-content ${file}`);
}

const countWarnings = () =>
  server.logs.filter((line) => JSON.parse(line).msg === NO_OPERATOR_WARNING).length;

it('warns at start-up and on import while there is no operator', async () => {
  expect(await exportEditImport(() => {})).toContain(NO_OPERATOR_WARNING);
  await expect.poll(countWarnings).toBe(1);
});

it('removes the operator that a file sets to null', async () => {
  await exportEditImport((file) => (file.operator = OPERATOR));
  expect(await exportEditImport((file) => (file.operator = null))).toMatch(/^Removed the operator/);
  expect((await served()).operator).toBeUndefined();
});

it('serves an imported operator, and stops warning', async () => {
  expect(await exportEditImport((file) => (file.operator = OPERATOR))).toBe('Saved the operator');
  expect((await served()).operator).toEqual(OPERATOR);
  const stopWarning = startOperatorWarning(server.context);
  await stopWarning();
  expect(countWarnings()).toBe(1);
});

it('imports an edited export, says what changed, and changes nothing the second time', async () => {
  const printed = await exportEditImport(({ contacts, tips }) => {
    contacts[0].phone = '5550 0100';
    tips.pop();
  });
  expect(printed).toBe('Saved hong-kong-hotline\nRemoved dead-dont-remove-gear');
  expect((await served()).contacts).toMatchObject([{ phone: '55500100' }]);
  expect(await exportEditImport(() => {})).toMatch(/^Nothing changed/);
});

it('imports none of a file that has a fault, and names each record', async () => {
  const before = await served();
  const attempt = exportEditImport(({ contacts, species }) => {
    contacts[0].phone = '55500200';
    species[0].group = 'fish';
    species[1].commonName.en = ' ';
  });
  await expect(attempt).rejects.toThrow(/"sousa-chinensis", group.*\n.*"neophocaena-phocaenoides"/);
  expect(await served()).toEqual(before);
});

it('prints the export when no file is named, and says so when a file is missing', async () => {
  const printed = JSON.parse(await runAdmin(server.context, 'export-content'));
  expect(printed.species).toEqual((await served()).species);
  const missing = join(folder, 'missing', 'content.json');
  await expect(runAdmin(server.context, `import-content ${missing}`)).rejects.toThrow(
    "can't be read",
  );
  await expect(runAdmin(server.context, `export-content ${missing}`)).rejects.toThrow(
    "can't be written",
  );
});
