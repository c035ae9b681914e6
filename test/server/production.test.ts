import { readFile } from 'node:fs/promises';
import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, expect, test } from 'vitest';
import { clientOf, signUp } from '../contract/client';
import { incidentBody } from '../support/samples';
import { buildServer, spawnServer } from '../support/server-process';
import { createTestSite } from '../support/test-site';
import { until } from '../support/until';

const builtNodeArguments = await buildServer();
const site = await createTestSite({ isMigrated: false });
const { query, countBlockedQueries } = site.database;
const [PORT, unusedPort] = [String(await getPort()), await getPort()];
const env = { ...site.environment, PORT };
const url = `http://127.0.0.1:${PORT}`;
const anonymousClient = clientOf(url);
const isListening = () => anonymousClient.get('/health').then(Boolean, () => false);

const npm = execa({ env, reject: false, stripFinalNewline: false });
const server = npm`npm start`;
afterAll(async () => {
  server.kill();
  await server;
  await site.close();
});
await until('npm start serves', isListening);

test('the built server serves the bundled content', async () => {
  expect((await anonymousClient.get('/content')).body.species).not.toEqual([]);
});

test('the built server starts with no account and no report', async () => {
  expect(await query('select from users union all select from reports')).toEqual([]);
});

test('the server bundle contains nothing from dev or test', async () => {
  const sources = (await readFile(builtNodeArguments[0], 'utf8')).match(/^\/\/ \.\.\/\w+/gm);
  expect(new Set(sources)).toEqual(new Set(['// ../core', '// ../node_modules']));
});

test('/docs is a page whose scripts and styles are served here too', async () => {
  const page = (await anonymousClient.get('/docs')).body.toString();
  expect(page).toContain('<title>Tidecall API</title>');
  const files = [...page.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, file]) => file);
  expect(files).toContain('./swagger-ui-bundle.js');
  for (const file of files) expect((await anonymousClient.get(`/docs/${file}`)).status).toBe(200);
});

test('a reviewer made by npm run admin is alerted, sees the photo and gets the export', async () => {
  const [mei, rosa] = [await signUp(url), await signUp(url)];
  const granted = await npm`npm run admin -- grant-reviewer ${rosa.id}`;
  expect(granted.stdout).toContain('is now a reviewer');

  const report = incidentBody();
  await mei.submit(report);
  await mei.upload(report, report.photos[0]);
  await site.mail.waitFor(({ to, text }) => to === rosa.email && text.includes(report.refCode));
  expect((await rosa.get(`/reports/${report.id}/photos/${report.photos[0].id}`)).status).toBe(200);

  const csv = (await rosa.get('/export/reports.csv')).body.toString();
  expect(await npm`npm run --silent admin -- export`).toMatchObject({ exitCode: 0, stdout: csv });
});

test('a command that fails says why in one line, and exits with 1', async () => {
  const admin = spawnServer(env, ['api/dist/admin.js', 'free-phone', 'soon']);
  expect([await admin.exited, admin.output()]).toEqual([1, '"soon" is not a phone number.\n']);
});

test('before a build, the scripts say what to run, with no stack', async () => {
  const unbuilt = spawnServer(env, ['--import', './api/require-build.mjs', 'api/dist/missing.js']);
  expect(await unbuilt.exited).toBe(1);
  expect(unbuilt.output()).toBe('The server has not been built. Run "npm run build" first.\n');
});

test.each([
  ['TOKEN_SECRET', 'short'],
  ['DATABASE_URL', `postgres://tidecall@127.0.0.1:${unusedPort}/tidecall`],
  ['PHOTO_DIR', 'package.json'],
  ['PORT', PORT],
])('a %s that cannot be used stops the start, by name and with no stack', async (name, value) => {
  const secondServer = spawnServer({ ...site.environment, [name]: value }, builtNodeArguments);
  expect(await secondServer.exited).toBe(1);
  expect(secondServer.output()).toContain(name);
  expect(secondServer.output()).not.toMatch(/^\s+at /m);
});

test('on SIGTERM it takes no new request, finishes the one in flight, and exits with 0', async () => {
  const mei = await signUp(url);
  await site.jobsSettled();
  await query('begin; lock table reports in share mode');
  const inFlight = mei.submit(incidentBody());
  await until('the request is in flight', countBlockedQueries);
  process.kill(server.pid!, 'SIGTERM');
  await until('it stops listening', async () => !(await isListening()));
  await query('rollback');
  expect([(await inFlight).status, (await server).exitCode]).toEqual([201, 0]);
});
