import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { GoogleMap } from './google-map';
import type { MapSurface } from './map-surface';

/** Null in a build with no key for this platform. The wrapper keeps the map's modules from loading at launch. */
export function phoneMap(): MapSurface | null {
  if (!Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]) return null;
  return function OnlineMap(props) {
    return createElement(GoogleMap, props);
  };
}
