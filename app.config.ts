import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { palettes } from './src/theme/colors';

const APPLICATION_ID = 'app.watchfloor';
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
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/icons/adaptive-icon.png', backgroundColor },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
