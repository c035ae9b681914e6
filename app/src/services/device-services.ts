import type { Locator } from './locator/locator';
import type { MapSurface } from './map/map-surface';
import type { EngineDevice } from './open-engine';

/** What an entry point hands to the app. */
export interface DeviceServices extends EngineDevice {
  locator: Locator;
  /** Null in a build with no map key. */
  OnlineMap: MapSurface | null;
}
