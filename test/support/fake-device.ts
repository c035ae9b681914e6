import { createFakeLocator } from './fake-locator';
import { createFakeNotifications } from './fake-notifications';
import { createFakeSharing } from './fake-sharing';
import { createNodeDevice } from './node-device';

/** A whole pretend phone, for component tests. */
export function createFakeDevice(engineParts: Parameters<typeof createNodeDevice>[0] = {}) {
  return {
    ...createNodeDevice(engineParts),
    locator: createFakeLocator(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    OnlineMap: null,
  };
}
