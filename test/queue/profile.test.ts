import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { isLoginEdited, pickEditedFields } from '@tidecall/app/src/models/profile-change';
import { SECOND_MS } from '@tidecall/core/time';
import { describe, expect, test } from 'vitest';
import { isLost, losesAnswer } from '../link/scripted-link';
import { startPhone, type TestPhone } from './test-phone';
import { registrationOf } from './world';

const { email: login, password } = registrationOf('mei');

function delayResponses({ clock, link }: TestPhone, route: string) {
  link.set(({ deliver }) => deliver().finally(() => clock.sleep(SECOND_MS)), route);
}

test('an e-mail changed on one phone survives a change of name on another', async () => {
  const phone = await startPhone();
  const { session: staleSession } = (await startPhone({ world: phone })).engine;
  await phone.engine.session.updateProfile({ email: 'new@example.org', currentPassword: password });

  const staleProfile = staleSession.getState().user!;
  const change = pickEditedFields({ ...staleProfile, displayName: 'Mei Chan' }, ['displayName']);
  expect(await staleSession.updateProfile(change)).toMatchObject({
    authId: 'new@example.org',
    displayName: 'Mei Chan',
  });
});

test.each([
  ['mei@example.org', { email: ' MEI@example。org', phone: '6123 4567' }, false],
  ['mei@example.org', { email: 'mei@', phone: '9123 4567' }, true],
  ['mei@example.org', { email: '', phone: '9123 4567' }, true],
  [null, { email: '', phone: '+852 9123-4567' }, false],
  [null, { email: '', phone: '6123 4567' }, true],
  [null, { email: 'm', phone: '9123 4567' }, true],
])('with the e-mail %s, whether %j edits the login is %s', (email, typed, expected) => {
  expect(isLoginEdited({ email, phone: '+85291234567' }, typed)).toBe(expected);
});

describe('the language', () => {
  async function readLanguages({ engine }: TestPhone) {
    await engine.languageChoice.sync();
    return [engine.languageChoice.get(), (await engine.api.getProfile()).language];
  }

  test('is cached for the next launch', async () => {
    const { engine, device } = await startPhone({ signedIn: false });
    await engine.languageChoice.set('zh-Hant');
    expect(device.launchCache.read('language')).toBe('zh-Hant');
  });

  test('is cached at launch if only the database has it, as after an upgrade', async () => {
    const { engine, device } = await startPhone({ signedIn: false });
    await engine.languageChoice.set('zh-Hant');
    device.launchCache.write('language', '');
    await openEngine({ ...device });
    expect(device.launchCache.read('language')).toBe('zh-Hant');
  });

  test('chosen before a sign-in replaces that of the profile', async () => {
    const phone = await startPhone({ signedIn: false });
    await phone.engine.languageChoice.set('zh-Hant');
    await phone.signIn('mei');
    expect(await readLanguages(phone)).toEqual(['zh-Hant', 'zh-Hant']);
  });

  test('follows a later choice on another phone', async () => {
    const phone = await startPhone();
    await phone.engine.languageChoice.set('zh-Hant');
    await phone.engine.languageChoice.sync();
    await (
      await startPhone({ world: phone })
    ).engine.session.updateProfile({ language: 'zh-Hans' });
    await phone.engine.session.refreshProfile();
    expect(await readLanguages(phone)).toEqual(['zh-Hans', 'zh-Hans']);
  });

  test('keeps a correction that was made while the first choice was in flight', async () => {
    const phone = await startPhone();
    delayResponses(phone, 'put /me');
    for (const language of ['zh-Hans', 'en'] as const) {
      await phone.engine.languageChoice.set(language);
      void phone.engine.languageChoice.sync();
      await phone.clock.advance();
    }
    await phone.clock.advance(3 * SECOND_MS);
    expect(await readLanguages(phone)).toEqual(['en', 'en']);
  });

  test('is not undone by a slow read of the profile', async () => {
    const phone = await startPhone();
    delayResponses(phone, 'get /me');
    void phone.engine.session.refreshProfile();
    await phone.clock.advance();
    phone.link.heal();
    await phone.engine.languageChoice.set('zh-Hant');
    await phone.engine.languageChoice.sync();
    await phone.clock.advance(SECOND_MS);
    expect(await readLanguages(phone)).toEqual(['zh-Hant', 'zh-Hant']);
  });
});

describe('a password reset that is repeated', () => {
  test('succeeds if only its response was lost', async () => {
    const { engine, link, model } = await startPhone();
    await engine.session.requestPasswordReset(login);
    const reset = { login, code: model.inspect.resetCodeOf(login), password: 'a new password' };
    link.set(losesAnswer, 'post /auth/reset-password');
    await expect(engine.session.resetPassword(reset)).rejects.toThrow('no_link');
    link.heal();
    expect(await engine.session.resetPassword(reset)).toMatchObject({ authId: login });
  });

  test('still reports a wrong code', async () => {
    const { engine, link } = await startPhone();
    const reset = { login, code: '00000000', password: 'a new password' };
    link.set(isLost);
    await expect(engine.session.resetPassword(reset)).rejects.toThrow('no_link');
    link.heal();
    await expect(engine.session.resetPassword(reset)).rejects.toMatchObject({
      fields: { code: 'code_wrong' },
    });
  });
});
