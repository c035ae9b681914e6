import { getQueueMessage } from '@tidecall/app/src/features/delivery/queue-message';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { isLost } from '../link/scripted-link';
import { startPhone } from './test-phone';
import { registrationOf } from './world';

test('drafts and the queue wait, unseen and unsent, while someone else is signed in', async () => {
  const phone = await startPhone();
  const { reports, session } = phone.engine;
  phone.link.set(isLost);
  const queued = await phone.submit(phone.incident());
  const draft = reports.newIdentity();
  await reports.saveDraft(draft, phone.incident());
  await session.signOut();
  expect(await phone.listed()).toEqual([]);

  phone.link.heal();
  await phone.signIn('kit');
  await reports.adopt([queued.id]);
  await reports.remove(draft.id);
  await phone.relaunch();
  expect([await phone.listed(), await phone.local(queued)]).toEqual([[], null]);
  expect(phone.summary()).toMatchObject({ unsent: 0, retry: null });
  expect(phone.model.inspect.reports()).toEqual([]);

  const mei = await phone.signIn('mei');
  expect(phone.model.inspect.reports()).toMatchObject([{ userId: mei.id, state: 'submitted' }]);
  expect(await phone.stage(draft)).toBe('draft');
});

test('a request that meets a 401 during a switch is not repeated as the next person', async () => {
  const phone = await startPhone();
  phone.model.expireAccessTokens();
  phone.link.set(({ deliver }) => phone.clock.sleep(SECOND_MS).then(deliver), 'post /auth/refresh');
  await phone.submit(phone.incident());
  await phone.signIn('kit');
  await phone.clock.advance(MINUTE_MS);
  expect(phone.model.inspect.reports()).toEqual([]);
  expect(phone.engine.session.getState()).toMatchObject({
    user: { displayName: 'kit' },
    expired: false,
  });
});

/** `isKnown` is whether the phone learns that the session has ended before Submit, or by it. */
async function submitWithEndedSession(isKnown: boolean) {
  const phone = await startPhone();
  phone.model.endSignIns(phone.engine.session.getState().user!.id);
  if (isKnown) await expect(phone.refresh()).rejects.toThrow('not_signed_in');
  return { phone, report: await phone.submit(phone.incident()) };
}

test.each([
  { isKnown: true, signsOut: true },
  { isKnown: true, signsOut: false },
  { isKnown: false, signsOut: true },
])('the next user sees only that an ended session’s incident waits: %j', async (order) => {
  const { phone, report } = await submitWithEndedSession(order.isKnown);
  if (order.signsOut) await phone.engine.session.signOut();
  await phone.signIn('kit');
  await phone.engine.reports.adopt([report.id]);
  await phone.clock.advance();
  expect([await phone.listed(), phone.model.inspect.reports()]).toEqual([[], []]);
  expect(getQueueMessage(phone.summary(), true)).toMatchObject({ count: 1, reason: 'ownerSignIn' });

  await phone.signIn('mei');
  expect(await phone.stage(report)).toBe('submitted');
});

test('whoever answers a Submit by signing in sends it, although another’s session had ended', async () => {
  const { phone, report } = await submitWithEndedSession(true);
  const kit = await phone.engine.session.register(registrationOf('kit'), report.id);
  await phone.engine.reports.adopt([report.id]);
  await phone.clock.advance();
  expect(phone.getServerReport(report).userId).toBe(kit.id);
});

async function submittedWhileSignedOut() {
  const phone = await startPhone({ signedIn: false });
  phone.link.set(isLost);
  const report = await phone.submit(phone.incident());
  phone.link.heal();
  return { phone, report };
}

test('a report made while signed out goes only as someone who says yes; each is asked once', async () => {
  const { phone, report } = await submittedWhileSignedOut();
  expect(await phone.stage(report)).toBe('needs_sign_in');

  await phone.signIn('kit');
  expect(await phone.engine.reports.listAwaitingOwner()).toMatchObject([{ id: report.id }]);
  await phone.engine.reports.decline([report.id]);
  await phone.relaunch();
  expect(await phone.engine.reports.listAwaitingOwner()).toEqual([]);
  expect([phone.summary().unsent, phone.model.inspect.reports()]).toEqual([0, []]);

  const mei = await phone.signIn('mei');
  expect(await phone.engine.reports.listAwaitingOwner()).toMatchObject([{ id: report.id }]);
  await phone.engine.reports.adopt([report.id]);
  await phone.clock.advance();
  expect(phone.model.inspect.reports()).toMatchObject([
    { refCode: report.refCode, userId: mei.id, state: 'submitted' },
  ]);
});

test('when signal returns it reminds the person to sign in, once', async () => {
  const { phone } = await submittedWhileSignedOut();
  expect(phone.remind).not.toHaveBeenCalled();
  await phone.clock.advance(30 * SECOND_MS);
  expect(phone.summary()).toMatchObject({ needSignIn: 1, hasSignal: true });

  phone.link.set(isLost);
  await phone.relaunch();
  phone.link.heal();
  await phone.clock.advance(MINUTE_MS);
  expect(phone.remind).toHaveBeenCalledOnce();
});

test('a reconnection reminds at once, as the system may soon suspend the app', async () => {
  const { phone } = await submittedWhileSignedOut();
  phone.device.network.reconnect();
  await phone.clock.advance();
  expect(phone.remind).toHaveBeenCalledOnce();
});

test('the background task reminds too, but only with signal', async () => {
  const { phone } = await submittedWhileSignedOut();
  await phone.relaunch({ inBackground: true });
  phone.link.set(isLost);
  await phone.engine.queue.drainOnce(phone.remind);
  expect(phone.remind).not.toHaveBeenCalled();

  phone.link.heal();
  await phone.engine.queue.drainOnce(phone.remind);
  expect(phone.remind).toHaveBeenCalledOnce();
});
