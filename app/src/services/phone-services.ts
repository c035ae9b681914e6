import Constants from 'expo-constants';
import { phoneCamera } from './camera/phone-camera';
import { systemClock } from './clock/clock';
import { openPhoneDatabase } from './database/phone-database';
import type { DeviceServices } from './device-services';
import { phoneDialer } from './dialer/phone-dialer';
import { phoneFiles } from './files/phone-files';
import { phoneLocator } from './locator/phone-locator';
import { phoneMap } from './map/phone-map';
import { phoneNetwork } from './network/phone-network';
import { phoneNotifications } from './notifications/phone-notifications';
import { phonePhotoLibrary } from './photo-library/phone-photo-library';
import { phonePhotoResizer } from './photo-resizer/phone-photo-resizer';
import { phoneRandom } from './random/phone-random';
import { phoneSharing } from './sharing/phone-sharing';
import { phoneTokens } from './tokens/phone-tokens';

export const phoneServices: DeviceServices = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  camera: phoneCamera,
  clock: systemClock,
  dialer: phoneDialer,
  files: phoneFiles,
  locator: phoneLocator,
  OnlineMap: phoneMap(),
  network: phoneNetwork,
  notifications: phoneNotifications,
  openDatabase: openPhoneDatabase,
  photoLibrary: phonePhotoLibrary,
  photoResizer: phonePhotoResizer,
  random: phoneRandom,
  sharing: phoneSharing,
  tokens: phoneTokens,
};
