import { randomBytes, randomUUID } from 'node:crypto';
import { systemClock } from '@tidecall/app/src/services/clock/clock';
import type { EngineDevice } from '@tidecall/app/src/services/device-services';
import { memoryFiles } from './memory-files';
import { nodeDatabase } from './node-database';

type Changes = Partial<Omit<EngineDevice, 'files' | 'network'>>;
export type NodeDevice = ReturnType<typeof createNodeDevice>;

const noSignal = () => Promise.reject(new Error('The Internet connection appears to be offline.'));

/**
 * What the engine needs of a phone. Give it an `apiUrl` or an `httpAdapter`; with neither it has no
 * signal. `openEngine({ ...device })` is the next launch on the same phone.
 */
export function createNodeDevice(changes: Changes = {}) {
  const listeners = new Set<() => void>();
  let secret: string | null = null;
  const cachedTexts = new Map<string, string>();
  return {
    apiUrl: 'http://tidecall.invalid',
    appVersion: '1.1.0',
    httpAdapter: changes.apiUrl ? 'http' : noSignal,
    openDatabase: changes.openDatabase ?? nodeDatabase(),
    tokens: { read: async () => secret, write: async (text: string) => void (secret = text) },
    launchCache: {
      read: (key: string) => cachedTexts.get(key) ?? '',
      write: (key: string, text: string) => void cachedTexts.set(key, text),
    },
    clock: systemClock,
    random: { uuid: () => randomUUID(), bytes: (count: number) => randomBytes(count) },
    ...changes,
    files: memoryFiles(),
    network: {
      onReconnect(listener: () => void) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      isOffline: async () => false,
      reconnect: () => listeners.forEach((listener) => listener()),
    },
  };
}
