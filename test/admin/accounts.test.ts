import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { runAdmin } from './run-admin';

const server = await startTestServer();
afterAll(server.close);
const admin = (line: string) => runAdmin(server.context, line);

test('someone with no e-mail chooses a new password with a code from the operator', async () => {
  const kit = await server.signUp('kit', { phone: '+85261230001' });
  for (const account of ['６１２３ ０００１', kit.id]) {
    const code = /: (\d{8})\n/.exec(await admin(`reset-code ${account}`))![1];
    const reset = { login: kit.phone, code, password: 'a new password' };
    expect((await server.nobody.post('/auth/reset-password', reset)).body.user.id).toBe(kit.id);
  }
});

test('a freed number can be registered by its owner, and the other account can mend its own', async () => {
  const phone = '+85261230002';
  const mistyper = await server.signUp('kit', { phone });
  const register = () => server.signUp('mei', { phone, email: null });
  await expect(register()).rejects.toThrow('login_taken');

  expect(await admin('free-phone 00852 6123-0002')).toContain(`${phone} is free`);
  expect((await register()).id).not.toBe(mistyper.id);
  await expect(admin(`reset-code ${mistyper.id}`)).rejects.toThrow('no login');

  await mistyper.put('/me', { phone: '61230003', currentPassword: mistyper.password });
  const credentials = { login: '61230003', password: mistyper.password };
  expect((await server.nobody.post('/auth/login', credentials)).body.user.id).toBe(mistyper.id);
});

test.each([
  ['free-phone mei@example.org', 'is not a phone number'],
  ['free-phone 6123 9999', 'No account has the login +85261239999'],
  ['reset-code Nobody@Example.org', 'No account has the login nobody@example.org'],
])('%s is refused', async (line, message) => {
  await expect(admin(line)).rejects.toThrow(message);
});
