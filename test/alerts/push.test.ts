import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { incidentBody } from '../support/samples';
import { until } from '../support/until';
import { headlineOf, startAlertScene } from './alert-scene';
import { startLocalApns, startLocalFcm } from './local-gateways';

const [apns, fcm] = await Promise.all([startLocalApns(), startLocalFcm()]);
afterAll(() => Promise.all([apns.close(), fcm.close()]));
const { server, mei, rosa, wen, report, remove, letMinutesPass, mailsAbout } =
  await startAlertScene({
    parts: { push: { ios: apns.gateway, android: fcm.gateway } },
  });

const tokens = async () =>
  (await server.database.query('select token from devices order by 1')).map(({ token }) => token);
const androidMessages = () => fcm.received.map(({ body }) => body.message);

/** Holds every mail on its way out, as a mail server that has stopped answering would. */
function holdMail() {
  const { send } = server.context.mailer;
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const held = vi.spyOn(server.context.mailer, 'send');
  held.mockImplementation((mail) => released.then(() => send(mail)));
  return {
    count: () => held.mock.calls.length,
    release() {
      held.mockRestore();
      release();
      return server.jobsSettled();
    },
  };
}

beforeEach(async () => {
  await rosa.put('/me/device', { platform: 'ios', token: 'rosa-phone' });
  await wen.put('/me/device', { platform: 'android', token: 'wen-phone' });
  apns.received.length = fcm.received.length = 0;
});

test("each reviewer's phone gets the alert in its owner's language, with the report to open", async () => {
  const { id, refCode } = await report({ status: 'injured', count: 2 });
  const body = expect.stringContaining(refCode);
  expect(apns.received).toMatchObject([
    {
      path: '/3/device/rosa-phone',
      body: {
        aps: { alert: { title: 'Injured: Dolphin or whale × 2', body } },
        body: { reportId: id },
      },
    },
  ]);
  expect(androidMessages()).toMatchObject([
    {
      token: 'wen-phone',
      notification: { title: '受伤：海豚或鲸 × 2', body },
      data: { reportId: id },
    },
  ]);
  expect(JSON.stringify([apns.received[0].body, androidMessages()])).not.toMatch(
    /Mei|91234567|Green net/,
  );
});

test('a live animal rings on the urgent channel, a withdrawal and a carcass on the ordinary one', async () => {
  await remove(await report());
  await report({ status: 'dead' });
  const channels = androidMessages().map(({ android }) => android.notification.channel_id);
  expect(channels).toEqual(['live-animal', 'reports', 'reports']);
});

test('a dead token is dropped, and one that may only be misconfigured is kept', async () => {
  apns.answers.push({ status: 400, body: { reason: 'BadDeviceToken' } });
  const error = { status: 'NOT_FOUND', details: [{ errorCode: 'UNREGISTERED' }] };
  fcm.answers.push({ status: 404, body: { error } });
  await report({ status: 'dead' });
  expect(await tokens()).toEqual(['rosa-phone']);
  expect(server.logs.join('')).toContain('BadDeviceToken');
  expect(server.logs.join('')).not.toMatch(/rosa-phone|wen-phone/);
});

test('a failing gateway is tried again, and a busy one when it asked', async () => {
  fcm.answers.push({ status: 502 }, { status: 429, headers: { 'retry-after': '180' } });
  await report({ status: 'dead' });
  const tries = [];
  for (const minutes of [1, 1, 2, 1]) {
    await letMinutesPass(minutes);
    tries.push(fcm.received.length);
  }
  expect([tries, apns.received.length]).toEqual([[2, 2, 3, 3], 1]);
});

test('a phone on which a reporter has since signed in gets no alert', async () => {
  await mei.put('/me/device', { platform: 'ios', token: 'rosa-phone' });
  await report();
  expect([apns.received.length, fcm.received.length]).toEqual([0, 1]);
});

test('a mail server that hangs holds up no push', async () => {
  const mail = holdMail();
  for (let count = 0; count < 12; count++) await mei.post('/reports', incidentBody());
  await until('every push has gone', () => apns.received.length + fcm.received.length === 24);
  expect(mail.count()).toBeLessThan(24);
  await mail.release();
});

test('an alert that was already on its way when the report was deleted is withdrawn too', async () => {
  const mail = holdMail();
  const sent = incidentBody({ status: 'dead' });
  await mei.post('/reports', sent);
  await until('both alerts are on their way', () => mail.count() === 2);
  await mei.delete(`/reports/${sent.id}`);
  await until('the withdrawal is noticed', async () => {
    const alerts = await server.database.query('select from alerts where report_id = $1', [
      sent.id,
    ]);
    return alerts.length === 0;
  });
  await mail.release();
  expect(mailsAbout(sent).map(headlineOf)).toEqual(['Dead', 'Withdrawn · Dead']);
});
