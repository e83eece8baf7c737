import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { version } from './package.json';
import { palettes } from './src/theme/colors';

const APPLICATION_ID = 'app.watchfloor';
// Each store requires a higher number for every upload.
const BUILD_NUMBER = 1;
// The template and libraries declare these.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];
const backgroundColor = palettes.dark.background;

const config: ExpoConfig = {
  name: 'Watchfloor',
  slug: 'watchfloor',
  scheme: 'watchfloor',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor,
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        // Some feeds link to their articles with http URLs.
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/icons/adaptive-icon.png', backgroundColor },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icons/splash-icon.png', imageWidth: 160, backgroundColor },
    ],
    [
      'expo-notifications',
      { icon: './assets/icons/notification-icon.png', color: palettes.dark.link },
    ],
    // This plugin's backup rules would exclude the saved items from Android's backups.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
};

/** Lets the in-app browser load http URLs. Android has no such setting for web views alone. */
function withCleartextTraffic(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return modConfig;
  });
}

export default withCleartextTraffic(config);
