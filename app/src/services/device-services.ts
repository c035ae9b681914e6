import type { TransportDevice } from './api/transport';
import type { BackgroundExecution } from './background/background';
import type { Camera } from './camera/camera';
import type { SqlConnection } from './database/database';
import type { DatePicker } from './date-picker/date-picker';
import type { Dialer } from './dialer/dialer';
import type { PhotoFiles } from './files/photo-files';
import type { LaunchCache } from './launch-cache/launch-cache';
import type { Locator } from './locator/locator';
import type { MapSurface } from './map/map-surface';
import type { NetworkMonitor } from './network/network-monitor';
import type { Notifications } from './notifications/notifications';
import type { PhotoLibrary } from './photo-library/photo-library';
import type { PhotoResizer } from './photo-resizer/photo-resizer';
import type { Random } from './random/random';
import type { Sharing } from './sharing/sharing';
import type { TokenStore } from './tokens/token-store';

/** The services that the engine uses. None of them needs a screen. */
export interface EngineDevice extends TransportDevice {
  openDatabase: () => Promise<SqlConnection>;
  tokens: TokenStore;
  files: PhotoFiles;
  launchCache: LaunchCache;
  network: NetworkMonitor;
  random: Random;
}

/** What an entry point hands to the app. */
export interface DeviceServices extends EngineDevice {
  background: BackgroundExecution;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoResizer: PhotoResizer;
  dialer: Dialer;
  locator: Locator;
  notifications: Notifications;
  sharing: Sharing;
  DatePicker: DatePicker;
  /** Null in a build with no map key. */
  OnlineMap: MapSurface | null;
}
