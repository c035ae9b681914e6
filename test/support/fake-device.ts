import { createFakeLocator } from './fake-locator';
import { createNodeDevice } from './node-device';

/** A whole pretend phone, for component tests. */
export function createFakeDevice(engineParts: Parameters<typeof createNodeDevice>[0] = {}) {
  return {
    ...createNodeDevice(engineParts),
    locator: createFakeLocator(),
    OnlineMap: null,
  };
}
