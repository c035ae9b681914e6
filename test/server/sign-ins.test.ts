import { issueResetCode } from '@tidecall/api/server/accounts/reset-codes';
import { DAY_MS, MINUTE_MS } from '@tidecall/core/time';
import jwt from 'jsonwebtoken';
import { afterAll, describe, expect, test } from 'vitest';
import { refusal } from '../contract/client';
import { apiClient } from '../support/api-client';
import type { Person } from '../support/cast';
import { startTestServer } from '../support/test-server';
import { dumpAllRows } from './dump-all-rows';

const server = await startTestServer();
afterAll(server.close);
const postAuth = (route: string, body: object) => server.nobody.post(`/auth/${route}`, body);
const refreshTokens = ({ refreshToken }: { refreshToken: string }) =>
  postAuth('refresh', { refreshToken });
const getProfileStatus = async (token: string) =>
  (await apiClient(server.url, token).get('/me')).status;

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const mei = await server.signUp('mei');
    await server.advanceClock(15 * MINUTE_MS);
    expect(await getProfileStatus(mei.accessToken)).toBe(401);
  });

  test('a session lasts a year from its last use', async () => {
    let tokens = await server.signUp('mei');
    for (const days of [360, 360]) {
      await server.advanceClock(days * DAY_MS);
      tokens = (await refreshTokens(tokens)).body;
      expect(await getProfileStatus(tokens.accessToken)).toBe(200);
    }
    await server.advanceClock(366 * DAY_MS);
    expect(await refreshTokens(tokens)).toMatchObject(refusal(401, 'not_signed_in'));
  });

  test('a refresh token works, five times at once too, until its successor is used', async () => {
    const mei = await server.signUp('mei');
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => refreshTokens(mei)));
    expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(200));
    const latest = (await refreshTokens(answers[2].body)).body;
    expect([(await refreshTokens(mei)).status, (await refreshTokens(latest)).status]).toEqual([
      401, 200,
    ]);
  });

  test("neither kind of token passes for the other, nor does another server's", async () => {
    const { accessToken, refreshToken } = await server.signUp('mei');
    expect(await getProfileStatus(refreshToken)).toBe(401);
    expect((await refreshTokens({ refreshToken: accessToken })).status).toBe(401);
    expect(await getProfileStatus(jwt.sign(jwt.decode(accessToken)!, 'another secret'))).toBe(401);
  });

  test("signing out ends one phone's sign-in and push token, and not another's", async () => {
    const rosa = await server.signUp('rosa');
    const { body } = await postAuth('login', { login: rosa.email, password: rosa.password });
    const tablet = apiClient(server.url, body.accessToken);
    await rosa.put('/me/device', { platform: 'ios', token: 'phone' });
    await tablet.put('/me/device', { platform: 'ios', token: 'tablet' });
    await postAuth('logout', { refreshToken: rosa.refreshToken });
    expect(await server.database.query('select token from devices')).toEqual([{ token: 'tablet' }]);
    expect((await tablet.get('/me')).status).toBe(200);
  });
});

describe('a change of login', () => {
  const changeEmail = ({ id, password, put }: Person) =>
    put('/me', { email: `${id}@example.org`, currentPassword: password });

  test("is mailed to the old address, in its owner's language", async () => {
    const wen = await server.signUp('wen');
    await changeEmail(wen);
    expect(await server.mail.waitFor(({ to }) => to === wen.email)).toMatchObject({
      subject: '你的海讯登录名已更改',
      text: expect.stringContaining(wen.id),
    });
  });

  test('leaves no copy of the old address', async () => {
    const mei = await server.signUp('mei');
    await changeEmail(mei);
    await server.jobsSettled();
    expect(await dumpAllRows(server.database)).not.toContain(mei.email);
  });
});

describe('a reset code', () => {
  const WRONG_CODE_ERROR = refusal(422, 'validation_failed', { code: 'code_wrong' });
  const resetPassword = ({ email }: Pick<Person, 'email'>, code: string) =>
    postAuth('reset-password', { login: email, code, password: 'a new password' });

  async function requestResetCode({ email }: Person) {
    server.mail.received.length = 0;
    await postAuth('forgot-password', { login: ` ${email!.toUpperCase()} ` });
    return /\d{8}/.exec((await server.mail.waitFor(({ to }) => to === email)).text)![0];
  }

  test("is mailed in its owner's language", async () => {
    await requestResetCode(await server.signUp('wen'));
    expect(server.mail.received[0].subject).toBe('海讯重置密码验证码');
  });

  test('is not stored in clear text', async () => {
    const code = await requestResetCode(await server.signUp('wen'));
    expect(await dumpAllRows(server.database)).not.toContain(code);
  });

  test('is accepted in spaced full-width digits', async () => {
    const wen = await server.signUp('wen');
    const code = await requestResetCode(wen);
    const typed = [...code].map((digit) => '０１２３４５６７８９'[Number(digit)]).join(' ');
    expect((await resetPassword(wen, typed)).status).toBe(200);
  });

  test('revokes existing sessions and the old password', async () => {
    const wen = await server.signUp('wen');
    await resetPassword(wen, await requestResetCode(wen));
    expect((await refreshTokens(wen)).status).toBe(401);
    expect((await postAuth('login', { login: wen.email, password: wen.password })).status).toBe(
      401,
    );
  });

  test('works once, even if it is sent twice at once', async () => {
    const mei = await server.signUp('mei');
    const code = await requestResetCode(mei);
    const answers = await Promise.all([resetPassword(mei, code), resetPassword(mei, code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i mistyped tries gets %i', async (attemptCount, status) => {
    const mei = await server.signUp('mei');
    const code = await requestResetCode(mei);
    const mistyped = `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
    await Promise.all(Array.from({ length: attemptCount }, () => resetPassword(mei, mistyped)));
    expect((await resetPassword(mei, code)).status).toBe(status);
  });

  test('is invalidated by a newer code', async () => {
    const mei = await server.signUp('mei');
    const olderCode = await requestResetCode(mei);
    await requestResetCode(mei);
    await server.jobsSettled();
    expect(await resetPassword(mei, olderCode)).toMatchObject(WRONG_CODE_ERROR);
  });

  async function requestRefusedCode({ email }: Person) {
    server.mail.refused.add(email!);
    await postAuth('forgot-password', { login: email });
    await server.jobsSettled();
  }

  async function retryMail() {
    await server.advanceClock(MINUTE_MS);
    await server.jobsSettled();
  }

  test('stays valid while SMTP refuses a newer one', async () => {
    const mei = await server.signUp('mei');
    const code = await requestResetCode(mei);
    await requestRefusedCode(mei);
    await retryMail();
    expect((await resetPassword(mei, code)).status).toBe(200);
  });

  test("from the operator stays valid when an earlier request's mail is retried", async () => {
    const mei = await server.signUp('mei');
    await requestRefusedCode(mei);
    const code = await issueResetCode(server.context, mei.id);
    server.mail.refused.delete(mei.email!);
    await retryMail();
    expect((await resetPassword(mei, code)).status).toBe(200);
  });

  test('works if its mail is accepted on a retry', async () => {
    const mei = await server.signUp('mei');
    await requestRefusedCode(mei);
    server.mail.refused.delete(mei.email!);
    await retryMail();
    const { text } = await server.mail.waitFor(({ to }) => to === mei.email);
    expect((await resetPassword(mei, /\d{8}/.exec(text)![0])).status).toBe(200);
  });

  test('is invalidated by a change of e-mail address', async () => {
    const mei = await server.signUp('mei');
    const code = await requestResetCode(mei);
    await mei.put('/me', { email: 'moved@example.org', currentPassword: mei.password });
    const moved = { ...mei, email: 'moved@example.org' };
    expect(await resetPassword(moved, code)).toMatchObject(WRONG_CODE_ERROR);
  });

  test('expires after 30 minutes', async () => {
    const mei = await server.signUp('mei');
    const code = await requestResetCode(mei);
    await server.advanceClock(30 * MINUTE_MS);
    expect(await resetPassword(mei, code)).toMatchObject(WRONG_CODE_ERROR);
  });

  test('opens no other account', async () => {
    const [mei, rosa] = [await server.signUp('mei'), await server.signUp('rosa')];
    await requestResetCode(rosa);
    expect(await resetPassword(rosa, await requestResetCode(mei))).toMatchObject(WRONG_CODE_ERROR);
  });
});
