import { systemClock } from '@tidecall/app/src/services/clock/clock';
import { createFakeOperatingSystem } from './fake-background';
import { createFakeCamera } from './fake-camera';
import { createFakeDialer } from './fake-dialer';
import { createFakeLocator } from './fake-locator';
import { createFakeNotifications } from './fake-notifications';
import { createFakeSharing } from './fake-sharing';
import { createFakePhotoLibrary } from './fake-photo-library';
import { createFakePhotoResizer } from './fake-photo-resizer';
import { createNodeDevice } from './node-device';

/** A whole pretend phone, for component tests. */
export function createFakeDevice(engineParts: Parameters<typeof createNodeDevice>[0] = {}) {
  return {
    ...createNodeDevice(engineParts),
    background: createFakeOperatingSystem('ios', systemClock).background,
    camera: createFakeCamera(),
    photoLibrary: createFakePhotoLibrary(),
    photoResizer: createFakePhotoResizer(),
    dialer: createFakeDialer(),
    locator: createFakeLocator(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    DatePicker: () => null,
    OnlineMap: null,
  };
}
