import { Chart } from '@tidecall/app/src/features/chart/chart';
import { systemClock } from '@tidecall/app/src/services/clock/clock';
import type { DeviceServices } from '@tidecall/app/src/services/device-services';
import { phoneNetwork } from '@tidecall/app/src/services/network/phone-network';
import { phoneRandom } from '@tidecall/app/src/services/random/phone-random';
import { version } from '../../package.json';
import { browserBackground } from './browser-background';
import { browserCamera } from './browser-camera';
import { openBrowserDatabase } from './browser-database';
import { BrowserDatePicker } from './browser-date-picker';
import { browserDialer } from './browser-dialer';
import { browserFiles } from './browser-files';
import { browserLaunchCache } from './browser-launch-cache';
import { createBrowserLocator } from './browser-locator';
import { browserNotifications } from './browser-notifications';
import { browserSharing } from './browser-sharing';
import { browserPhotoLibrary } from './browser-photo-library';
import { browserPhotoResizer } from './browser-photo-resizer';
import { browserTokens } from './browser-tokens';

/** The phone's own modules wherever they run in a browser, and stand-ins for the rest. */
export const browserServices: DeviceServices = {
  // An exported preview is served with the API beside it.
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `${location.origin}/api`,
  appVersion: version,
  background: browserBackground,
  camera: browserCamera,
  clock: systemClock,
  DatePicker: BrowserDatePicker,
  dialer: browserDialer,
  files: browserFiles,
  launchCache: browserLaunchCache,
  locator: createBrowserLocator(),
  // A getter, so that the chart loads when it is first shown.
  get OnlineMap() {
    return Chart;
  },
  network: phoneNetwork,
  notifications: browserNotifications,
  openDatabase: openBrowserDatabase,
  photoLibrary: browserPhotoLibrary,
  photoResizer: browserPhotoResizer,
  random: phoneRandom,
  sharing: browserSharing,
  tokens: browserTokens,
};
