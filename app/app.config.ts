import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { version } from '../package.json';
import en from './src/locales/en/shell.json';
import zhHans from './src/locales/zh-Hans/shell.json';
import zhHant from './src/locales/zh-Hant/shell.json';

const { env } = process;
const APP_ID = env.TIDECALL_APP_ID ?? 'hk.tidecall.app';
// Google Play's limit for versionCode.
const MAX_BUILD_NUMBER = 2_100_000_000;
const BACKGROUND_SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const FONT_PACKAGE = '../node_modules/@expo-google-fonts/atkinson-hyperlegible-next';
const FONTS = ['400Regular', '400Regular_Italic', '700Bold', '800ExtraBold'].map((face) => ({
  path: `${FONT_PACKAGE}/${face}/AtkinsonHyperlegibleNext_${face}.ttf`,
  weight: parseInt(face),
  style: face.endsWith('Italic') ? 'italic' : 'normal',
}));

/** A build is a release unless it says otherwise, so plain http can't ship by accident. */
function apiUrl(): string {
  const address = env.TIDECALL_API_URL?.trim() ?? '';
  const allowed = env.TIDECALL_BUILD === 'development' ? ['https:', 'http:'] : ['https:'];
  if (URL.canParse(address) && allowed.includes(new URL(address).protocol))
    return address.replace(/\/+$/, '');
  throw new Error(
    `Set TIDECALL_API_URL to the https address of the Tidecall server (it is ${address ? `"${address}"` : 'not set'}). ` +
      'Plain http is allowed only with TIDECALL_BUILD=development.',
  );
}

/** The stores refuse a number that they have seen, so the default rises with `version`. */
function getBuildNumber(): number {
  const [major = 0, minor = 0, patch = 0] = version.split('.').map(Number);
  const value = env.TIDECALL_BUILD_NUMBER?.trim() || major * 1e6 + minor * 1e4 + patch * 100;
  const buildNumber = Number(value);
  if (Number.isInteger(buildNumber) && buildNumber >= 1 && buildNumber <= MAX_BUILD_NUMBER) {
    return buildNumber;
  }
  throw new Error(
    `TIDECALL_BUILD_NUMBER must be an integer from 1 to ${MAX_BUILD_NUMBER} (it is "${value}").`,
  );
}

/** react-native-background-actions declares its service with no type, which Android 14 refuses. */
const withShortServiceType: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const attributes = {
      'android:name': BACKGROUND_SERVICE,
      'android:foregroundServiceType': 'shortService',
    };
    const otherServices = application.service?.filter(
      ({ $ }) => $['android:name'] !== BACKGROUND_SERVICE,
    );
    application.service = [...(otherServices ?? []), { $: attributes }];
    return manifestConfig;
  });

function systemTexts({ common, permissions }: typeof en) {
  return {
    ios: {
      CFBundleDisplayName: common.appName,
      NSCameraUsageDescription: permissions.camera,
      NSLocationWhenInUseUsageDescription: permissions.location,
      NSMotionUsageDescription: permissions.motion,
      NSPhotoLibraryUsageDescription: permissions.photos,
    },
    android: { app_name: common.appName },
  };
}

const mapKeys = { ios: env.GOOGLE_MAPS_IOS_KEY, android: env.GOOGLE_MAPS_ANDROID_KEY };

const config: ExpoConfig = {
  name: en.common.appName,
  slug: 'tidecall',
  scheme: 'tidecall',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: systemTexts(en), 'zh-Hant': systemTexts(zhHant), 'zh-Hans': systemTexts(zhHans) },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(getBuildNumber()),
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: getBuildNumber(),
    // React Native's headless task service takes a wake lock.
    permissions: ['android.permission.WAKE_LOCK'],
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0a79d4',
    },
    // Google Play refuses the two photo permissions to an app that can use the system's picker.
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ].map((name) => `android.permission.${name}`),
  },
  extra: {
    apiUrl: apiUrl(),
    hasGoogleMapsKey: { ios: Boolean(mapKeys.ios), android: Boolean(mapKeys.android) },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    // Built with Xcode 27, an app with no scene manifest crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hant', 'zh-Hans'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0a79d4' }],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android },
    ],
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Atkinson Hyperlegible Next', fontDefinitions: FONTS }] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#fbfdff',
        dark: { backgroundColor: '#09131d' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: en.permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: en.permissions.photos,
        cameraPermission: en.permissions.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: en.permissions.photos,
        savePhotosPermission: false,
        isAccessMediaLocationEnabled: true,
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location always links Core Motion, and App Store Connect requires its text.
        motionUsagePermission: en.permissions.motion,
      },
    ],
  ],
};

export default withShortServiceType(config);
