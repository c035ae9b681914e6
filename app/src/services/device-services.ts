import type { Camera } from './camera/camera';
import type { Dialer } from './dialer/dialer';
import type { Locator } from './locator/locator';
import type { MapSurface } from './map/map-surface';
import type { Notifications } from './notifications/notifications';
import type { EngineDevice } from './open-engine';
import type { PhotoLibrary } from './photo-library/photo-library';
import type { PhotoResizer } from './photo-resizer/photo-resizer';
import type { Sharing } from './sharing/sharing';

/** What an entry point hands to the app. */
export interface DeviceServices extends EngineDevice {
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoResizer: PhotoResizer;
  dialer: Dialer;
  locator: Locator;
  notifications: Notifications;
  sharing: Sharing;
  /** Null in a build with no map key. */
  OnlineMap: MapSurface | null;
}
