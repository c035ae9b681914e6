import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import type { Settings } from '../settings';
import { openPushGateways } from './open-gateways';

const folder = await mkdtemp(join(tmpdir(), 'tidecall-keys-'));
afterAll(() => rm(folder, { recursive: true }));

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
const [keyFile, accountFile] = [join(folder, 'apns.p8'), join(folder, 'account.json')];
const account = { project_id: 'tidecall-test', client_email: 'push@example.org', private_key: pem };
await writeFile(keyFile, pem);
await writeFile(accountFile, `\uFEFF${JSON.stringify(account)}`);

const apns = { APNS_KEY_ID: 'KEY', APNS_TEAM_ID: 'TEAM', APNS_BUNDLE_ID: 'org.example.tidecall' };
const open = (settings: Partial<Settings>) => openPushGateways(settings as Settings);

test('each platform has a gateway only if it has credentials', async () => {
  expect(await open({})).toEqual({});
  expect(await open({ ...apns, APNS_KEY_FILE: keyFile })).toEqual({ ios: expect.anything() });
  expect(await open({ FCM_KEY_FILE: accountFile })).toEqual({ android: expect.anything() });
});

test.each([
  ['Set all of APNS_KEY_FILE', apns],
  ['APNS_KEY_FILE must be', { ...apns, APNS_KEY_FILE: accountFile }],
  ['FCM_KEY_FILE must be', { FCM_KEY_FILE: keyFile }],
  ['FCM_KEY_FILE must be', { FCM_KEY_FILE: join(folder, 'missing.json') }],
])('wrong credentials stop the start with "%s…"', async (message, settings) => {
  await expect(open(settings)).rejects.toThrow(message);
});
