import Constants from 'expo-constants';
import { version } from '../../package.json';
import { phoneBackground } from '../src/services/background/phone-background';
import { phoneCamera } from '../src/services/camera/phone-camera';
import { systemClock } from '../src/services/clock/clock';
import { openPhoneDatabase } from '../src/services/database/phone-database';
import { PhoneDatePicker } from '../src/services/date-picker/phone-date-picker';
import type { DeviceServices } from '../src/services/device-services';
import { phoneDialer } from '../src/services/dialer/phone-dialer';
import { phoneFiles } from '../src/services/files/phone-files';
import { phoneLaunchCache } from '../src/services/launch-cache/phone-launch-cache';
import { phoneLocator } from '../src/services/locator/phone-locator';
import { phoneMap } from '../src/services/map/phone-map';
import { phoneNetwork } from '../src/services/network/phone-network';
import { phoneNotifications } from '../src/services/notifications/phone-notifications';
import { phonePhotoLibrary } from '../src/services/photo-library/phone-photo-library';
import { phonePhotoResizer } from '../src/services/photo-resizer/phone-photo-resizer';
import { phoneRandom } from '../src/services/random/phone-random';
import { phoneSharing } from '../src/services/sharing/phone-sharing';
import { phoneTokens } from '../src/services/tokens/phone-tokens';

export const phoneServices: DeviceServices = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  appVersion: version,
  camera: phoneCamera,
  clock: systemClock,
  dialer: phoneDialer,
  files: phoneFiles,
  launchCache: phoneLaunchCache,
  OnlineMap: phoneMap(),
  network: phoneNetwork,
  openDatabase: openPhoneDatabase,
  photoLibrary: phonePhotoLibrary,
  photoResizer: phonePhotoResizer,
  sharing: phoneSharing,

  // Getters, because evaluating these modules loads a native library that Start does not need.
  get background() {
    return phoneBackground;
  },
  get DatePicker() {
    return PhoneDatePicker;
  },
  get locator() {
    return phoneLocator;
  },
  get notifications() {
    return phoneNotifications;
  },
  get random() {
    return phoneRandom;
  },
  get tokens() {
    return phoneTokens;
  },
};
