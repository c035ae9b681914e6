import { afterEach, beforeEach, expect, test } from 'vitest';
import { startFakeApi } from './fake-api';

let api: Awaited<ReturnType<typeof startFakeApi>>;
beforeEach(async () => {
  api = await startFakeApi();
});
afterEach(() => api.close());

test('offline drops the connection until it is switched back', async () => {
  api.switches.offline = true;
  await expect(fetch(`${api.url}/health`)).rejects.toThrow('fetch failed');
  api.switches.offline = false;
  expect((await fetch(`${api.url}/health`)).status).toBe(200);
});

test('slow outlasts a timeout', async () => {
  api.switches.slowMs = 60_000;
  const request = fetch(`${api.url}/health`, { signal: AbortSignal.timeout(50) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('refusing gives the chosen error and its Retry-After', async () => {
  api.switches.refusing = { code: 'rate_limited', retryAfterSeconds: 7 };
  const response = await fetch(`${api.url}/content`);
  expect([response.status, response.headers.get('retry-after')]).toEqual([429, '7']);
  expect(await response.json()).toMatchObject({ error: { code: 'rate_limited' } });
});
