import type { ExpoConfig } from 'expo/config';

import { buildNumber, description, version } from '../package.json';

const APP_ID = 'com.truckload.loadplanning';
const GROUND = '#07070F';

// Expo's template and modules ask for these. Files come through the system picker, which needs none.
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Truckload',
  slug: 'truckload',
  scheme: 'truckload',
  version,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: String(buildNumber), supportsTablet: true },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: GROUND,
    },
    // A backup would upload the jobs and the session token.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: {
    name: 'Truckload Load Planning',
    description,
    bundler: 'metro',
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: GROUND,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: GROUND }],
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        // Never shown, since the picker asks for no permission, but the App Store wants it of any app that links Photos.
        photosPermission: 'Choose the logo that heads your bills of lading.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['./plugins/with-storage-size', { megabytes: 256 }],
  ],
  experiments: { typedRoutes: true },
  // The web build has no `ios` or `android` section, so the screens read both figures from here.
  extra: { version, buildNumber: String(buildNumber) },
};

export default config;
