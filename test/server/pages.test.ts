import { importContent } from '@tidecall/api/server/content/import-content';
import { RATES } from '@tidecall/api/server/limits/rates';
import { PAGE_PALETTES } from '@tidecall/api/server/pages/style';
import { PALETTES } from '@tidecall/app/src/config/theme';
import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { afterAll, describe, expect, test } from 'vitest';
import { refusal } from '../contract/client';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.close);

const readPage = async (path: string, headers = {}) =>
  String((await server.nobody.send('GET', path, undefined, headers)).body);

async function submitDeletion(fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  return { status: response.status, html: await response.text() };
}

test("the pages have the app's colours", () => {
  expect(PALETTES).toMatchObject(PAGE_PALETTES);
});

test.each([
  ['/privacy', 'fr', 'Privacy notice'],
  ['/privacy', 'fr, zh-HK;q=0.9, en;q=0.8', '私隱聲明'],
  ['/privacy', 'zh-Hans-HK', '隐私声明'],
  ['/delete-account?lang=zh-Hant', 'zh-CN', '刪除帳戶及資料'],
  ['/delete-account?lang=unknown', 'zh-CN', '删除账户及数据'],
])('%s with Accept-Language "%s" is titled %s', async (path, acceptLanguage, title) => {
  expect(await readPage(path, { 'accept-language': acceptLanguage })).toContain(`<h1>${title}<`);
});

test('every asset that a page refers to is served', async () => {
  const assetPaths = [...new Set((await readPage('/privacy')).match(/assets\/[\w.]+/g))];
  const responses = await Promise.all(assetPaths.map((path) => server.nobody.get(`/${path}`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('the notice names an operator only once there is one, as text', async () => {
  expect(await readPage('/privacy')).not.toContain('is run by');
  const operator = { name: { en: 'Fins & <Flukes>' }, email: 'team@example.org' };
  await importContent(server.context, { ...BUNDLED_CONTENT, operator });
  expect(await readPage('/privacy')).toMatch(/Fins &amp; &lt;Flukes&gt;.*mailto:team@example.org/s);
});

describe('the deletion form', () => {
  test('deletes the account, given its login as people type it', async () => {
    const { password, refreshToken } = await server.signUp('kit', { phone: '+85261234567' });
    const { html } = await submitDeletion({ login: '６１２３ ４５６７', password });
    expect(html).toContain('Your account and data are deleted');
    expect(await server.nobody.post('/auth/refresh', { refreshToken })).toMatchObject(
      refusal(401, 'account_deleted'),
    );
  });

  test.each([
    ['mistyped', 401, 'don’t match'],
    ['', 422, 'Enter your login and your password'],
  ])('keeps the account if the password is "%s"', async (password, status, message) => {
    const mei = await server.signUp('mei');
    expect(await submitDeletion({ login: mei.authId, password })).toEqual({
      status,
      html: expect.stringContaining(message),
    });
    expect((await mei.get('/me')).status).toBe(200);
  });

  test('fills in a refused login again, as text', async () => {
    const { html } = await submitDeletion({ login: '"><b>', password: 'mistyped' });
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  test('shares the limit of sign-in, and says how long to wait', async () => {
    const { authId: login, password } = await server.signUp('mei');
    await server.nobody.post('/auth/login', { login, password: 'mistyped' });
    await server.database.query('update rate_limits set points = $1', [
      RATES.passwordsByLoginAndAddress.points,
    ]);
    expect(await submitDeletion({ login, password })).toEqual({
      status: 429,
      html: expect.stringContaining('Try again in 15 minutes'),
    });
  });
});
