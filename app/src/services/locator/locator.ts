import type { Fix } from '../../models/position/pin';

/** `approximate` is granted too, but its fixes are kilometres off. */
export type LocationPermission = 'unasked' | 'denied' | 'approximate' | 'precise';

export interface Locator {
  /** Never prompts. */
  permission(): Promise<LocationPermission>;
  /** Opens the system's prompt, if the system still shows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Whether location is switched on for the whole phone. */
  isSwitchedOn(): Promise<boolean>;
  /** Opens this app's permissions, or the phone's own location switch. */
  openSettings(page: 'app' | 'phone'): Promise<void>;
  /** Reports fixes until the returned function is called. It may never report anything. */
  watch(onFix: (fix: Fix) => void, onFailure: () => void): () => void;
}
