import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startLocalFcm } from '../alerts/local-gateways';
import { startTestServer } from '../support/test-server';
import { runAdmin } from './run-admin';

const fcm = await startLocalFcm();
const server = await startTestServer({ parts: { push: { android: fcm.gateway } } });
afterAll(() => Promise.all([server.close(), fcm.close()]));
beforeEach(() => server.database.query('delete from users'));
const admin = (line: string, printed?: string[]) => runAdmin(server.context, line, printed);

test('granting and revoking take effect at once, and the list follows', async () => {
  const mei = await server.signUp('mei');
  const readOut = mei.id.toUpperCase().replaceAll('-', ' ');
  expect(await admin(`grant-reviewer ${readOut}`)).toBe(
    `Mei Chan (${mei.email}) is now a reviewer.`,
  );
  expect((await mei.get('/reports')).status).toBe(200);
  expect(await admin('list-reviewers')).toBe(`${mei.id}  Mei Chan (${mei.email}): mail`);

  expect(await admin(`revoke-reviewer ${mei.id}`)).toContain('No reviewer can be reached');
  expect((await mei.get('/reports')).status).toBe(403);
  await expect(admin(`revoke-reviewer ${mei.id}`)).rejects.toThrow('is not a reviewer');
});

test('the role goes to an account id, never to an address', async () => {
  const { email } = await server.signUp('mei');
  await expect(admin(`grant-reviewer ${email}`)).rejects.toThrow('copy it from their Profile');
  await expect(admin(`grant-reviewer ${randomUUID()}`)).rejects.toThrow('No account has the id');
});

test('a reviewer whom nothing reaches is pointed out, and a name cannot drive the terminal', async () => {
  const kit = await server.signUp('kit', { displayName: 'Kit\u001B[2J\nWong' });
  await kit.put('/me/device', { platform: 'ios', token: 'no-credentials-for-this' });
  expect(await admin(`grant-reviewer ${kit.id}`)).toContain('No alert can reach them yet');
  expect(await admin('list-reviewers')).toContain(`Kit [2J Wong (${kit.phone}): cannot be reached`);
});

test("a test alert goes by each of a reviewer's channels, in their language", async () => {
  const [wen] = [await server.signUp('wen'), await server.signUp('rosa')];
  await wen.put('/me/device', { platform: 'android', token: 'wen-phone' });
  expect(await admin(`test-alert ${wen.id}`)).toMatch(/^李文.*mail: sent\n李文.*android: sent$/);
  expect(server.mail.received.at(-1)).toMatchObject({ to: wen.email, subject: '[海讯] 测试通知' });
  expect(fcm.received).toMatchObject([
    { body: { message: { notification: { title: '测试通知' } } } },
  ]);
});

test('a test alert that fails says for whom, and still tries the others', async () => {
  await expect(admin('test-alert')).rejects.toThrow('No reviewer can be reached');
  const [rosa] = [await server.signUp('rosa'), await server.signUp('wen')];
  server.mail.refused.add(rosa.email!);
  const printed: string[] = [];
  await expect(admin('test-alert', printed)).rejects.toThrow('1 of the test alerts did not go');
  expect(printed.join('\n')).toMatch(/^Rosa.*FAILED.*550.*\n李文.*sent$/);
});
