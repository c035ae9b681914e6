import { ALERT_CHANNELS } from '@tidecall/core/alerts';
import { tryParse } from '@tidecall/core/base-schemas';
import { SECOND_MS } from '@tidecall/core/time';
import { JWT } from 'google-auth-library';
import * as v from 'valibot';
import { GATEWAY_TIMEOUT_MS, type PushGateway, type PushOutcome } from './gateway';

export const serviceAccountSchema = v.object({
  project_id: v.pipe(v.string(), v.regex(/^[\w.:-]+$/)),
  client_email: v.string(),
  private_key: v.string(),
});

const failureSchema = v.object({
  error: v.object({
    status: v.string(),
    message: v.optional(v.string(), ''),
    details: v.optional(v.array(v.object({ errorCode: v.optional(v.string()) })), []),
  }),
});

function readFailure(status: number, headers: Headers, body: unknown): PushOutcome {
  // A proxy's 502 is HTML.
  const failure = tryParse(failureSchema, body)?.error;
  const errorCode = failure?.details.find((detail) => detail.errorCode)?.errorCode;
  const reason = errorCode ?? failure?.status ?? `status ${status}`;
  if (reason === 'UNREGISTERED') return { result: 'dead_token' };
  if (reason === 'INVALID_ARGUMENT' && failure?.message.includes('registration token')) {
    return { result: 'dead_token' };
  }
  if (reason === 'INVALID_ARGUMENT' || reason === 'SENDER_ID_MISMATCH') {
    return { result: 'refused', reason };
  }
  const retryAfterMs = Number(headers.get('retry-after')) * SECOND_MS;
  if (retryAfterMs > 0) return { result: 'deferred', reason, retryAfterMs };
  throw new Error(`FCM: ${reason}`);
}

export function createFcmGateway(
  account: v.InferOutput<typeof serviceAccountSchema>,
  fetchImplementation: typeof fetch,
): PushGateway {
  // A JWT client uses only the key that it is given. GoogleAuth would look for others on the network.
  const client = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { fetchImplementation, timeout: GATEWAY_TIMEOUT_MS },
  });

  return {
    async send(token, { title, body, urgent, data }) {
      const channel = urgent ? ALERT_CHANNELS.urgent : ALERT_CHANNELS.ordinary;
      const android = { priority: 'HIGH', notification: { channel_id: channel } };
      const answer = await client.request({
        method: 'POST',
        url: `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`,
        data: { message: { token, notification: { title, body }, data, android } },
        validateStatus: () => true,
      });
      if (answer.status === 200) return { result: 'sent' };
      return readFailure(answer.status, answer.headers, answer.data);
    },
  };
}
