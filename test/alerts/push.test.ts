import { afterAll, beforeEach, expect, describe, test } from 'vitest';
import { clientOf } from '../contract/client';
import { incidentBody } from '../support/samples';
import { until } from '../support/until';
import { headlineOf, startAlertScene } from './alert-scene';
import { startLocalApns, startLocalFcm } from './local-gateways';

const [apns, fcm] = await Promise.all([startLocalApns(), startLocalFcm()]);
afterAll(() => Promise.all([apns.close(), fcm.close()]));
const scene = await startAlertScene({
  parts: { push: { ios: apns.gateway, android: fcm.gateway } },
});
const { server, mei, rosa, wen, report, remove, letMinutesPass, mailsAbout, blockMail } = scene;

const tokens = async () =>
  (await server.database.query('select token from devices order by 1')).map(({ token }) => token);
const androidMessages = () => fcm.received.map(({ body }) => body.message);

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
    /Mei Chan|91234567|Green net/,
  );
});

test('a live animal rings on the urgent channel, a withdrawal and a carcass on the ordinary one', async () => {
  await remove(await report());
  await report({ status: 'dead' });
  const channels = androidMessages().map(({ android }) => android.notification.channel_id);
  expect(channels).toEqual(['live-animal', 'reports', 'reports']);
});

test('a sighting that cannot wait rings on the ordinary channel', async () => {
  await report({ status: 'sighting', speciesHint: 'whale' });
  expect(androidMessages()).toMatchObject([
    { android: { notification: { channel_id: 'reports' } } },
  ]);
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

test('a mail server that hangs on alerts and password resets holds up no push', async () => {
  const mail = blockMail();
  for (const { email } of [mei, rosa, wen])
    await server.nobody.post('/auth/forgot-password', { login: email });
  await until('both reset workers are blocked', () => mail.countBlocked() === 2);

  for (const sent of [incidentBody(), incidentBody()]) {
    await mei.post('/reports', sent);
    await until('both phones have the push', () =>
      [apns, fcm].every(({ received }) => JSON.stringify(received).includes(sent.refCode)),
    );
    expect(mailsAbout(sent)).toEqual([]);
  }
  await mail.release();
});

test('an alert that was already on its way when the report was deleted is withdrawn too', async () => {
  const mail = blockMail();
  const sent = incidentBody({ status: 'dead' });
  await mei.post('/reports', sent);
  await until('both alerts are on their way', () => mail.countBlocked() === 2);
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

describe("the reporter's phone", () => {
  const listReporterPushes = () => androidMessages().filter(({ token }) => token === 'mei-phone');
  beforeEach(() => mei.put('/me/device', { platform: 'android', token: 'mei-phone' }));

  test('is told of each message once, without its text', async () => {
    const sent = await report();
    await scene.addReviewerEntry(sent, 'message', 'Please send one more photo');
    await scene.sendUpdate(sent, { change: 'no_change' });
    await scene.addReviewerEntry(sent, 'message', 'Please stay');

    const expected = {
      notification: { body: expect.stringContaining(sent.refCode) },
      data: { ownReportId: sent.id },
      android: { notification: { channel_id: 'reports' } },
    };
    expect(listReporterPushes()).toMatchObject([expected, expected]);
    expect(JSON.stringify(listReporterPushes())).not.toMatch(/Please|Rosa/);
  });

  test('is told of a state note', async () => {
    const sent = await report();
    const reviewer = clientOf(server.url, rosa.accessToken);
    await reviewer.move(sent, 'queued', 'acknowledged', { note: 'On our way' });
    await server.jobsSettled();
    expect(listReporterPushes()).toMatchObject([{ data: { ownReportId: sent.id } }]);
  });

  test('is not told of a team note, or of a state change without a note', async () => {
    const sent = await report();
    await scene.addReviewerEntry(sent, 'note', 'Probably a plastic bag');
    await scene.acknowledge(sent);
    expect(listReporterPushes()).toEqual([]);
  });
});
