import { execa } from 'execa';
import getPort from 'get-port';
import { expect, test } from 'vitest';

test.each(['dev', 'dev:phone'])('npm run %s says what to set with no database', async (script) => {
  const DATABASE_URL = `postgres://tidecall@127.0.0.1:${await getPort()}/postgres`;
  const { exitCode, stderr } = await execa('npm', ['run', '--silent', script], {
    env: { DATABASE_URL },
    reject: false,
  });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/PostgreSQL can't be reached.*\nStart it, or set DATABASE_URL/);
});
