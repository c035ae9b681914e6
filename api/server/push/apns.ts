import apn, { type ProviderOptions } from '@parse/node-apn';
import { GATEWAY_TIMEOUT_MS, type PushGateway } from './gateway';

export function createApnsGateway(bundleId: string, options: ProviderOptions): PushGateway {
  // One retry is enough to renew an expired provider token; the job makes the others.
  const provider = new apn.Provider({
    connectionRetryLimit: 1,
    requestTimeout: GATEWAY_TIMEOUT_MS,
    ...options,
  });

  return {
    async send(token, { title, body, urgent, data }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        interruptionLevel: urgent ? 'time-sensitive' : 'active',
        // expo-notifications reads a tap's data from this key alone.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return { result: 'sent' };
      if (failure.status === 410) return { result: 'dead_token' };
      const reason = failure.response?.reason ?? failure.error?.message ?? 'no answer';
      if (failure.status === 400) return { result: 'refused', reason };
      throw new Error(`APNs: ${reason}`);
    },
    close: () => provider.shutdown(),
  };
}
