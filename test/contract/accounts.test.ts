import { profileSchema, signInSchema } from '@tidecall/core/accounts/schemas';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { sightingBody } from '../support/samples';
import { aRegistration, clientOf, refusal } from './client';
import { describeContract } from './describe-contract';

describeContract('accounts', (api) => {
  const auth = (route: string, body: object | string) => api.nobody.post(`/auth/${route}`, body);

  test('registering signs in as a reporter, with the phone number in E.164', async () => {
    const sent = aRegistration({ phone: '9123 4567', role: 'reviewer' });
    const { status, body } = await auth('register', sent);
    expect(status).toBe(201);
    const { user, accessToken } = v.parse(signInSchema, body);
    expect(user).toMatchObject({ authId: sent.email, phone: '+85291234567', role: 'reporter' });
    expect((await clientOf(api.url, accessToken).get('/me')).body).toEqual(user);
  });

  test('registering again signs in with the same password, and is 409 with another', async () => {
    const { id, email } = await api.signUp();
    expect((await auth('register', aRegistration({ email }))).body.user.id).toBe(id);
    const other = await auth('register', aRegistration({ email, password: 'another password' }));
    expect(other).toMatchObject(refusal(409, 'login_taken'));
  });

  test('the phone is the login of someone with no e-mail, and stops nobody who has one', async () => {
    const { id, password } = await api.signUp({ email: undefined, phone: '+85261234567' });
    await api.signUp({ phone: '+85261234567' });
    const answer = await auth('login', { login: '6123-4567', password });
    expect(answer).toMatchObject({ status: 200, body: { user: { id } } });
  });

  test('a wrong password and an unknown login get the same 401', async () => {
    for (const login of [api.reporter.email, 'nobody@example.org']) {
      const answer = await auth('login', { login, password: 'not the password' });
      expect(answer).toMatchObject(refusal(401, 'wrong_credentials'));
    }
  });

  test('a short password is 422, malformed JSON 400 and a huge body 413', async () => {
    expect(await auth('register', aRegistration({ password: '1234567' }))).toMatchObject(
      refusal(422, 'validation_failed', { password: 'password_too_short' }),
    );
    expect(await auth('login', '{"login":')).toMatchObject(refusal(400, 'malformed_request'));
    const huge = await auth('login', { login: 'x'.repeat(1_000_000) });
    expect(huge).toMatchObject(refusal(413, 'too_large'));
  });

  test('a refresh whose answer was lost can be repeated', async () => {
    const { refreshToken } = await api.signUp();
    await auth('refresh', { refreshToken });
    const { accessToken } = v.parse(signInSchema, (await auth('refresh', { refreshToken })).body);
    expect((await clientOf(api.url, accessToken).get('/me')).status).toBe(200);
  });

  test('a refresh token is refused once its successor has been used', async () => {
    const { refreshToken } = await api.signUp();
    const { body: successor } = await auth('refresh', { refreshToken });
    expect((await auth('refresh', { refreshToken: successor.refreshToken })).status).toBe(200);
    expect(await auth('refresh', { refreshToken })).toMatchObject(refusal(401, 'not_signed_in'));
  });

  test('a background token sends reports until its session ends, and reads nothing', async () => {
    const { backgroundToken, refreshToken } = (await auth('register', aRegistration())).body;
    const background = clientOf(api.url, backgroundToken);
    expect((await background.submit(sightingBody())).status).toBe(201);
    expect((await background.get('/reports?mine=1')).status).toBe(401);
    await auth('logout', { refreshToken });
    expect((await background.submit(sightingBody())).status).toBe(401);
  });

  test('signing out takes effect at once, and can be repeated', async () => {
    const { refreshToken, get } = await api.signUp();
    expect((await auth('logout', { refreshToken })).status).toBe(204);
    expect((await auth('logout', { refreshToken })).status).toBe(204);
    expect(await get('/me')).toMatchObject(refusal(401, 'not_signed_in'));
    expect((await auth('refresh', { refreshToken })).status).toBe(401);
  });

  test('a mailed code resets the password once, and ends other sign-ins', async () => {
    const { email: login, get } = await api.signUp();
    expect((await auth('forgot-password', { login: 'nobody@example.org' })).status).toBe(204);
    expect((await auth('forgot-password', { login })).status).toBe(204);
    const reset = { login, code: await api.resetCodeOf(login), password: 'a new password' };
    v.parse(signInSchema, (await auth('reset-password', reset)).body);

    expect((await get('/me')).status).toBe(401);
    expect((await auth('login', reset)).status).toBe(200);
    expect(await auth('reset-password', reset)).toMatchObject(
      refusal(422, 'validation_failed', { code: 'code_wrong' }),
    );
  });

  test('PUT /me changes only what it is given, and never the role', async () => {
    const { send, displayName } = await api.signUp();
    const { body } = await send('PUT', '/me', { language: 'zh-Hans', role: 'reviewer' });
    const expected = { displayName, language: 'zh-Hans', role: 'reporter' };
    expect(v.parse(profileSchema, body)).toMatchObject(expected);
  });

  test.each([
    [{ email: 'moved@example.org' }, 'required'],
    [{ email: null, currentPassword: '' }, 'required'],
    [{ email: 'moved@example.org', currentPassword: 'mistyped' }, 'password_wrong'],
  ])('a change of login by %j is refused as %s', async (change, currentPassword) => {
    expect(await api.reporter.send('PUT', '/me', change)).toMatchObject(
      refusal(422, 'validation_failed', { currentPassword }),
    );
  });

  test('a change of phone number needs the password only if that is the login', async () => {
    const fisher = await api.signUp({ email: undefined, phone: '+85261230001' });
    const change = { phone: '+85261230002' };
    expect((await api.stranger.send('PUT', '/me', change)).status).toBe(200);
    expect((await fisher.send('PUT', '/me', change)).status).toBe(422);
    const { body } = await fisher.send('PUT', '/me', {
      ...change,
      currentPassword: fisher.password,
    });
    expect(body.authId).toBe(change.phone);
  });

  test("a change to another account's login is 409", async () => {
    const change = { email: api.reporter.email, currentPassword: api.stranger.password };
    expect(await api.stranger.send('PUT', '/me', change)).toMatchObject(
      refusal(409, 'login_taken'),
    );
  });

  test('PUT /me/device takes a platform and a token', async () => {
    const put = (platform: string) =>
      api.reporter.send('PUT', '/me/device', { platform, token: 'ab12' });
    expect((await put('ios')).status).toBe(204);
    expect(await put('web')).toMatchObject(
      refusal(422, 'validation_failed', { platform: 'invalid' }),
    );
  });
});
