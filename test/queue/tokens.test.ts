import { DAY_MS, HOUR_MS, SECOND_MS } from '@tidecall/core/time';
import { expect, test, vi } from 'vitest';
import { hangs, isAnswered, isLost, losesAnswer, meetsLoginPage } from '../link/scripted-link';
import { startPhone } from './test-phone';

const REFRESH = 'post /auth/refresh';

test('five 401s at once make one refresh', async () => {
  const phone = await startPhone();
  phone.model.expireAccessTokens();
  const profiles = await Promise.all([1, 2, 3, 4, 5].map(() => phone.engine.api.getProfile()));
  expect(profiles.map(({ displayName }) => displayName)).toEqual(Array(5).fill('mei'));
  expect(phone.link.sent(REFRESH)).toHaveLength(1);
});

test('a refresh whose answer was lost is repeated', async () => {
  const phone = await startPhone();
  phone.model.expireAccessTokens();
  phone.link.set(losesAnswer, REFRESH);
  const report = await phone.submit(phone.sighting());
  await phone.sendNow();
  expect(await phone.stage(report)).toBe('submitted');
  expect(phone.link.sent(REFRESH)).toHaveLength(2);
});

test('after a season unused, a report goes without a sign-in or a wasted round trip', async () => {
  const phone = await startPhone();
  await phone.relaunch({ inBackground: true });
  await phone.clock.advance(180 * DAY_MS);
  await phone.relaunch();
  const report = await phone.submit(phone.sighting());
  expect(phone.link.log.map(({ what }) => what)).toEqual([REFRESH, 'record']);
  expect(await phone.stage(report)).toBe('submitted');
});

test.each([
  ['is lost', isLost],
  ['times out', hangs],
  ['gets a 500', isAnswered(500)],
  ['meets a login page', meetsLoginPage],
  ["gets a proxy's 401", isAnswered(401, 'Unauthorized')],
])('sign-in and queue survive when every request, refresh too, %s', async (_, fate) => {
  const phone = await startPhone();
  phone.link.set(fate);
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(HOUR_MS / 2);
  await phone.relaunch();
  expect(phone.link.sent(REFRESH)).not.toEqual([]);
  expect(phone.engine.session.getState()).toMatchObject({
    user: { displayName: 'mei' },
    expired: false,
  });

  await phone.sendNow();
  await phone.clock.advance(30 * SECOND_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('a refused refresh asks for a sign-in, and the queue waits for it', async () => {
  const phone = await startPhone();
  phone.model.endSignIns(phone.engine.session.getState().user!.id);
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(HOUR_MS / 4);
  expect(await phone.stage(report)).toBe('needs_sign_in');
  expect(phone.link.sent('record', REFRESH)).toHaveLength(2);

  await phone.signIn('mei');
  expect(await phone.stage(report)).toBe('submitted');
});

test('a keychain that is locked signs nobody out', async () => {
  const phone = await startPhone();
  const read = vi.spyOn(phone.device.tokens, 'read');
  read.mockRejectedValue(new Error('User interaction is not allowed.'));
  await phone.relaunch();
  const report = await phone.submit(phone.incident());
  expect(await phone.stage(report)).toBe('not_sent');

  read.mockRestore();
  await phone.clock.advance(5 * SECOND_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('signing out with no signal works at once, and the server hears of it later', async () => {
  const phone = await startPhone();
  const [{ refreshToken }] = JSON.parse((await phone.device.tokens.read())!);
  phone.link.set(isLost);
  await phone.engine.session.signOut();
  await phone.relaunch();
  expect(phone.engine.session.getState().user).toBeNull();

  phone.link.heal();
  await phone.clock.advance(30 * SECOND_MS);
  expect(() => phone.model.refresh({ refreshToken })).toThrow();
  expect(await phone.device.tokens.read()).toBe('[]');
});

test('tokens that iOS kept through a reinstall sign nobody in', async () => {
  const before = await startPhone();
  const reinstalled = await startPhone({ world: before, signedIn: false });
  await reinstalled.device.tokens.write((await before.device.tokens.read())!);
  await reinstalled.relaunch();
  expect(reinstalled.engine.session.getState().user).toBeNull();
  expect(await reinstalled.device.tokens.read()).toBe('[]');
});
