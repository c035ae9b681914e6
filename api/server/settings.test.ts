import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const exampleFile = await readFile(new URL('../../.env.example', import.meta.url), 'utf8');
const VALID_ENVIRONMENT = { ...parseEnv(exampleFile), TOKEN_SECRET: 's'.repeat(32) };

test('.env.example lacks only TOKEN_SECRET', () => {
  expect(() => readSettings({ ...parseEnv(exampleFile) })).toThrow(/^TOKEN_SECRET is not set/);
});

test('.env.example documents the actual defaults', () => {
  const defaults = parseEnv(
    exampleFile.replace(/^# (HOST|PORT|TRUST_PROXY|DATABASE_|APNS_ENV)/gm, '$1'),
  );
  expect(readSettings({ ...defaults, ...VALID_ENVIRONMENT })).toEqual(
    readSettings(VALID_ENVIRONMENT),
  );
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({ PHOTO_DIR: ' ' })).toThrow(
    /^DATABASE_URL is not set.*\nTOKEN_SECRET .*\nPHOTO_DIR .*\nSMTP_URL .*\nMAIL_FROM /,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://tidecall:hunter2@localhost/tidecall'],
  ['TOKEN_SECRET', 's'.repeat(31)],
  ['SMTP_URL', 'mail.example.org:25'],
  ['MAIL_FROM', 'the duty officer'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['DATABASE_TIMEOUT_SECONDS', '15s'],
  ['PUBLIC_URL', 'http://tidecall.example.org'],
  ['PUBLIC_URL', 'https://tidecall.example.org/?from=mail'],
  ['APNS_ENVIRONMENT', 'staging'],
])('%s=%s is refused by its name, without its value', (name, value) => {
  const readInvalidSettings = () => readSettings({ ...VALID_ENVIRONMENT, [name]: value });
  expect(readInvalidSettings).toThrow(new RegExp(`^${name} must be`));
  expect(readInvalidSettings).not.toThrow(value);
});

test.each([
  [undefined, ['loopback']],
  ['0', 0],
  ['2', 2],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s is read as %j', (TRUST_PROXY, expected) => {
  expect(readSettings({ ...VALID_ENVIRONMENT, TRUST_PROXY }).TRUST_PROXY).toEqual(expected);
});

test('PUBLIC_URL keeps its path and loses a trailing slash', () => {
  const settings = readSettings({ ...VALID_ENVIRONMENT, PUBLIC_URL: 'https://Example.org/api/' });
  expect(settings.PUBLIC_URL).toBe('https://example.org/api');
});
