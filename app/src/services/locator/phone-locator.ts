import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Fix } from '../../models/position/pin';
import type { LocationPermission, Locator } from './locator';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android otherwise reports only once the phone has moved, so a fix would never sharpen.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog is about network location, which is of no use at sea, and would cover "Call now".
  mayShowUserSettingsDialog: false,
};

function permissionOf(answer: Location.LocationPermissionResponse): LocationPermission {
  if (answer.status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  if (!answer.granted) return 'denied';
  const isApproximate = answer.android?.accuracy === 'coarse' || answer.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix | null {
  // iOS marks an invalid position with a negative accuracy, and Android an unknown accuracy with 0.
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  const accuracyM = coords.accuracy ? Math.ceil(coords.accuracy) : null;
  // iOS marks an unknown speed with -1.
  const speedMps = coords.speed !== null && coords.speed >= 0 ? coords.speed : undefined;
  const { latitude: lat, longitude: lng } = coords;
  return { lat, lng, accuracyM, speedMps, at: Math.round(timestamp) };
}

export const phoneLocator: Locator = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => permissionOf(await Location.requestForegroundPermissionsAsync()),
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),
  openSettings: (page) =>
    page === 'phone' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  watch(onFix, onFailure) {
    let isStopped = false;
    const fail = () => {
      if (!isStopped) onFailure();
    };
    const report = (location: Location.LocationObject) => {
      const fix = toFix(location);
      if (fix && !isStopped) onFix(fix);
    };
    const starting = Location.watchPositionAsync(WATCH_OPTIONS, report, fail).catch(fail);
    return () => {
      isStopped = true;
      void starting.then((subscription) => subscription?.remove());
    };
  },
};
