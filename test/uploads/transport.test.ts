import { DAY_MS, HOUR_MS, SECOND_MS } from '@tidecall/core/time';
import { AxiosError } from 'axios';
import { describe, expect, test, vi } from 'vitest';
import {
  hangs,
  isAnswered,
  isLost,
  isRefused,
  isReset,
  meetsLoginPage,
  type Fate,
} from '../link/scripted-link';
import { createScriptedClient } from './scripted-client';

const TIMEOUT_MS = 25 * SECOND_MS;

/** As axios reports a failure of React Native's XMLHttpRequest. */
function failsNatively(responseText: string): Fate {
  return ({ request }) =>
    Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', request, { responseText }));
}

function requestWith(fate: Fate, client = createScriptedClient()) {
  client.link.set(fate, 'get /me');
  return client.settleWithin(TIMEOUT_MS, client.api.getProfile());
}

test("each request carries the app's version", async () => {
  const { api, device, link } = createScriptedClient();
  await Promise.all([api.isReachable(), api.getProfile()]);
  const versions = link.log.map(({ request }) => request.headers['Tidecall-App-Version']);
  expect(versions).toEqual([device.appVersion, device.appVersion]);
});

describe('the cause of a failure', () => {
  test.each([
    ['Unable to resolve host "example.org": No address associated with hostname', 'no_link', false],
    ['failed to connect to example.org/192.0.2.1 (port 443)', 'no_link', false],
    ['The Internet connection appears to be offline.', 'no_link', false],
    ['似乎已断开与互联网的连接。', 'no_link', false],
    ['Trust anchor for certification path not found.', 'no_link', false],
    ['The network connection was lost.', 'no_link', true],
    ['Read error: ssl=0x7b: I/O error during system call, Connection reset', 'no_link', true],
    ['Chain validation failed', 'wrong_date', false],
    ['Unacceptable certificate: CN=Example CA', 'wrong_date', false],
    ['The certificate for this server is invalid. You might be connecting', 'wrong_date', false],
    ['此伺服器的憑證無效。你所連接的伺服器可能是冒用', 'wrong_date', false],
    ['此服务器的证书无效。', 'wrong_date', false],
  ])('"%s" is %s, and mayHaveArrived is %s', async (message, code, mayHaveArrived) => {
    expect(await requestWith(failsNatively(message))).toMatchObject({ code, mayHaveArrived });
  });

  test.each([
    ["a captive portal's page", meetsLoginPage, 'no_link', false],
    ["a captive portal's redirect", isAnswered(302), 'no_link', false],
    ["a proxy's 413", isAnswered(413, '<html>'), 'server_error', false],
    ["a proxy's 404", isAnswered(404, '<html>'), 'server_error', false],
    ["a proxy's 502", isAnswered(502, '<html>'), 'server_error', true],
    ['JSON of another shape', isAnswered(200, { name: 1 }), 'server_error', true],
    ['an unknown 422 code', isRefused(422, 'too_vague'), 'validation_failed', false],
    ['an unknown 410 code', isRefused(410, 'report_archived'), 'server_error', false],
    ['an unknown 401 code', isRefused(401, 'account_locked'), 'not_signed_in', false],
  ])('%s', async (_description, fate, code, mayHaveArrived) => {
    expect(await requestWith(fate)).toMatchObject({ code, mayHaveArrived });
  });

  test('a request made while the system is offline cannot have arrived', async () => {
    const client = createScriptedClient();
    client.device.network.isOffline = async () => true;
    expect(await requestWith(isReset, client)).toMatchObject({ mayHaveArrived: false });
  });

  test('a certificate failure is not blamed on a date that the server has confirmed', async () => {
    const client = createScriptedClient();
    await client.api.getProfile();
    const error = await requestWith(failsNatively('Chain validation failed'), client);
    expect(error.code).toBe('no_link');
  });

  test.each([
    ['succeeds', 'server_error', isAnswered(200, { ok: true })],
    ['gets 502', 'server_error', isAnswered(502)],
    ['hangs too', 'no_response', hangs],
    ['cannot connect', 'no_link', isLost],
  ])('a timeout while /health %s is %s', async (_description, code, probeFate) => {
    const client = createScriptedClient();
    client.link.set(probeFate, 'probe');
    expect(await requestWith(hangs, client)).toMatchObject({ code, mayHaveArrived: true });
  });

  test("a Retry-After date is read on the sender's clock", async () => {
    const headers = {
      date: 'Thu, 07 Jan 2021 05:00:00 GMT',
      'retry-after': 'Thu, 07 Jan 2021 05:01:30 GMT',
    };
    expect((await requestWith(isAnswered(503, '', headers))).retryAfterMs).toBe(90 * SECOND_MS);
  });
});

test('a slow response that keeps arriving does not time out', async () => {
  const { api, clock, link, settleWithin } = createScriptedClient();
  link.set(async ({ request, deliver }) => {
    for (let step = 0; step < 10; step += 1) {
      await clock.sleep(TIMEOUT_MS - SECOND_MS);
      request.onDownloadProgress!({} as never);
    }
    return deliver();
  }, 'get /me');
  expect(await settleWithin(HOUR_MS, api.getProfile())).toMatchObject({ displayName: 'Mei Chan' });
});

describe('the clock offset', () => {
  async function listOffsets(status: number, body: unknown, delayMs = 0) {
    const { api, clock, device, link } = createScriptedClient();
    const date = new Date(clock.now() + 2 * DAY_MS).toUTCString();
    const offsets: unknown[] = [];
    api.onResponse(({ clockOffsetMs }) => offsets.push(clockOffsetMs));
    link.set((passage) => {
      // Time passes and no timer runs, as in a suspended app.
      vi.spyOn(device.clock, 'now').mockReturnValue(clock.now() + delayMs);
      return isAnswered(status, body, { date })(passage);
    });
    await api.isReachable();
    return offsets;
  }
  const TWO_DAYS_TO_THE_SECOND = expect.closeTo(2 * DAY_MS, -3.1);

  test('is learned from a success', async () => {
    expect(await listOffsets(200, { ok: true })).toEqual([TWO_DAYS_TO_THE_SECOND]);
  });

  test('is learned from a refusal', async () => {
    const body = { error: { code: 'validation_failed', message: '' } };
    expect(await listOffsets(422, body)).toEqual([TWO_DAYS_TO_THE_SECOND]);
  });

  test.each([200, 302, 511])("is not learned from a captive portal's %i", async (status) => {
    expect(await listOffsets(status, '<html>')).toEqual([]);
  });

  test('is not learned from a response that waited while the app was suspended', async () => {
    expect(await listOffsets(200, { ok: true }, HOUR_MS)).toEqual([null]);
  });
});
