import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf, signUp, type Client } from '../contract/client';
import { incidentBody, listedPhoto } from '../support/samples';

const RETRY_DELAY_MS = 200;
const ATTEMPT_TIMEOUT_MS = 60_000;
const MAX_ATTEMPTS = 100;

/** Creates a client behind a round-robin load balancer: each attempt goes to `getNextUrl()`. */
export async function createDrillPhone(
  getNextUrl: () => string,
  recordStatus: (status: number | 'none') => void,
) {
  const { accessToken, email, password } = await signUp(getNextUrl());
  const report = incidentBody({ photos: [listedPhoto(), listedPhoto()] });

  /** A request that succeeded is never repeated, so a false success shows up as data loss. */
  async function sendWithRetry(sendRequest: (client: Client) => ReturnType<Client['get']>) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const response = await Promise.race([
        sendRequest(clientOf(getNextUrl(), accessToken)).catch(() => undefined),
        sleep(ATTEMPT_TIMEOUT_MS, undefined, { ref: false }),
      ]);
      recordStatus(response?.status ?? 'none');
      if (response && response.status < 500) return;
      await sleep(RETRY_DELAY_MS);
    }
  }

  return {
    report,
    signIn: () => sendWithRetry((client) => client.post('/auth/login', { login: email, password })),
    async sendReport(jpegs: { preview: Buffer; full: Buffer }) {
      await sendWithRetry((client) => client.submit(report));
      for (const kind of ['preview', 'full'] as const) {
        for (const photo of report.photos) {
          await sendWithRetry((client) => client.upload(report, photo, kind, jpegs[kind]));
        }
      }
    },
  };
}
