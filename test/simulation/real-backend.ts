import { randomUUID } from 'node:crypto';
import assert from 'node:assert/strict';
import { MAX_MULTIPART_BYTES } from '@tidecall/app/src/engine/uploads/photo-uploader';
import { getAdapter } from 'axios';
import sharp from 'sharp';
import { apiClient } from '../support/api-client';
import { manualClock } from '../support/manual-clock';
import { makeJpeg } from '../support/samples';
import { startTestServer } from '../support/test-server';
import type { Backend } from './backend';

/** Noise does not compress, so this is uploaded in chunks. */
async function createLargeJpeg() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const create = { width: 400, height: 300, channels: 3, background: 'grey', noise } as const;
  const jpeg = await sharp({ create }).jpeg({ quality: 95 }).toBuffer();
  assert.ok(jpeg.length > MAX_MULTIPART_BYTES);
  return jpeg;
}

/** The real server, over HTTP, with PostgreSQL and SMTP. It reads the time from the run's clock. */
export async function startRealBackend(): Promise<Backend & { close(): Promise<void> }> {
  const clock = manualClock(Date.now());
  const server = await startTestServer({ parts: { clock: () => new Date(clock.now()) } });
  const { refreshToken } = await server.signUp('rosa');
  async function signInReviewer() {
    const { body } = await server.nobody.post('/auth/refresh', { refreshToken });
    return apiClient(server.url, body.accessToken);
  }

  return {
    clock,
    apiUrl: server.url,
    jpegs: { small: await makeJpeg({ width: 160, height: 120 }), large: await createLargeJpeg() },
    async serve(request) {
      const response = await getAdapter('http')({
        ...request,
        baseURL: server.url,
        headers: { ...request.headers },
        // Progress events come on real timers, which would make a seed unrepeatable.
        onDownloadProgress: undefined,
      });
      // Node takes this header from the real clock.
      response.headers.date = new Date(clock.now()).toUTCString();
      return response;
    },
    listReports: async () => (await (await signInReviewer()).get('/reports?limit=100')).body.items,
    async acknowledge({ id, state }) {
      const move = { id: randomUUID(), from: state, to: 'acknowledged' };
      assert.equal((await (await signInReviewer()).post(`/reports/${id}/state`, move)).status, 200);
    },
    async endSessions(userId) {
      await server.database.query('delete from sessions where user_id = $1', [userId]);
    },
    async countAlerts({ refCode }) {
      await server.jobsSettled();
      // Alerts that wait together are sent as one mail, which names each report in its text.
      return server.mail.received.filter(({ subject, text }) =>
        `${subject} ${text}`.includes(refCode),
      ).length;
    },
    close: server.close,
  };
}
