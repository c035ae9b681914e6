import jwt from 'jsonwebtoken';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startLocalApns, startLocalFcm } from './local-gateways';

const [apns, fcm] = await Promise.all([startLocalApns(), startLocalFcm()]);
afterAll(() => Promise.all([apns.close(), fcm.close()]));

const text = { title: '受傷：海龜', body: '大澳附近' };
const data = { reportId: '00000000-0000-4000-8000-000000000001' };
const message = { ...text, urgent: true, data };

describe('APNs', () => {
  const send = () => apns.gateway.send('ab12', message);
  const answer = (status: number, reason: string) =>
    apns.answers.push({ status, body: { reason } });

  test('a push is signed, names the app, and carries its tap data under "body"', async () => {
    expect(await send()).toEqual({ result: 'sent' });
    const { path, headers, body } = apns.received.at(-1)!;
    expect(path).toBe('/3/device/ab12');
    expect(headers).toMatchObject({
      'apns-topic': 'org.example.tidecall',
      'apns-push-type': 'alert',
      'apns-priority': '10',
    });
    const token = headers.authorization.replace('bearer ', '');
    expect(jwt.verify(token, apns.publicKey, { complete: true })).toMatchObject({
      header: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM' },
    });
    expect(body).toEqual({
      aps: { alert: text, sound: 'default', 'interruption-level': 'time-sensitive' },
      body: data,
    });
  });

  test.each([
    [410, 'Unregistered', 'dead_token'],
    [410, 'ExpiredToken', 'dead_token'],
    [400, 'BadDeviceToken', 'refused'],
    [400, 'DeviceTokenNotForTopic', 'refused'],
    [403, 'ExpiredProviderToken', 'sent'],
  ])('one answer of %i %s ends as %s', async (status, reason, result) => {
    answer(status, reason);
    expect(await send()).toMatchObject({ result });
  });

  test.each([
    [429, 'TooManyRequests'],
    [500, 'InternalServerError'],
    [503, 'ServiceUnavailable'],
  ])('a lasting %i %s is thrown, and a later try goes through', async (status, reason) => {
    answer(status, reason);
    answer(status, reason);
    await expect(send()).rejects.toThrow('APNs');
    expect(await send()).toEqual({ result: 'sent' });
  });

  test('a connection that has gone silent is replaced', async () => {
    const { gateway, silenceConnections, close } = await startLocalApns({ requestTimeout: 500 });
    onTestFinished(close);
    await gateway.send('ab12', message);
    silenceConnections();
    await expect(gateway.send('ab12', message)).rejects.toThrow('timeout');
    expect(await gateway.send('ab12', message)).toEqual({ result: 'sent' });
  });
});

describe('FCM', () => {
  const send = (urgent = true) => fcm.gateway.send('cd:34', { ...message, urgent });
  const failure = (status: string, errorCode?: string, words = '') => ({
    error: { status, message: words, details: [{ errorCode }] },
  });

  test.each([
    [true, 'live-animal'],
    [false, 'reports'],
  ])('a push with urgent: %s goes to the channel %s', async (urgent, channel) => {
    expect(await send(urgent)).toEqual({ result: 'sent' });
    const android = { priority: 'HIGH', notification: { channel_id: channel } };
    expect(fcm.received.at(-1)).toMatchObject({
      path: '/v1/projects/tidecall-test/messages:send',
      headers: { authorization: 'Bearer https://www.googleapis.com/auth/firebase.messaging' },
      body: { message: { token: 'cd:34', notification: text, data, android } },
    });
  });

  test.each([
    [404, 'dead_token', failure('NOT_FOUND', 'UNREGISTERED')],
    [
      400,
      'dead_token',
      failure('INVALID_ARGUMENT', undefined, 'Not a valid FCM registration token'),
    ],
    [400, 'refused', failure('INVALID_ARGUMENT', undefined, 'Message is too big')],
    [403, 'refused', failure('PERMISSION_DENIED', 'SENDER_ID_MISMATCH')],
  ])('%i ends as %s (%#)', async (status, result, body) => {
    fcm.answers.push({ status, body });
    expect(await send()).toMatchObject({ result });
  });

  test('Retry-After is passed on', async () => {
    const body = failure('RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED');
    fcm.answers.push({ status: 429, body, headers: { 'retry-after': '60' } });
    expect(await send()).toMatchObject({ result: 'deferred', retryAfterMs: 60_000 });
  });

  test.each([
    [502, '<html>Bad gateway</html>'],
    [503, failure('UNAVAILABLE')],
    [401, failure('UNAUTHENTICATED')],
    [404, failure('NOT_FOUND')],
  ])('%i is thrown, so the token is kept and the job tries again', async (status, body) => {
    fcm.answers.push({ status, body });
    await expect(send()).rejects.toThrow('FCM');
  });
});
