import { setTimeout as delay } from 'node:timers/promises';
import apn, { type Provider, type ProviderOptions } from '@parse/node-apn';
import { GATEWAY_TIMEOUT_MS, type PushGateway } from './gateway';

const CLOSE_TIMEOUT_MS = 1000;

export function createApnsGateway(bundleId: string, options: ProviderOptions): PushGateway {
  // One retry is enough to renew an expired provider token; the job makes the others.
  const createProvider = () =>
    new apn.Provider({ connectionRetryLimit: 1, requestTimeout: GATEWAY_TIMEOUT_MS, ...options });
  let currentProvider = createProvider();

  /** A provider keeps using a connection that has gone silent. */
  function replaceProvider(provider: Provider) {
    if (provider !== currentProvider) return;
    currentProvider = createProvider();
    void provider.shutdown();
  }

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
      const provider = currentProvider;
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return { result: 'sent' };
      if (failure.status === 410) return { result: 'dead_token' };
      const reason = failure.response?.reason ?? failure.error?.message ?? 'no answer';
      if (failure.status === 400) return { result: 'refused', reason };
      if (typeof failure.status !== 'number') replaceProvider(provider);
      throw new Error(`APNs: ${reason}`);
    },
    // `shutdown` waits for the peer, which may be silent.
    close: () =>
      Promise.race([
        currentProvider.shutdown(),
        delay(CLOSE_TIMEOUT_MS, undefined, { ref: false }),
      ]),
  };
}
