import type { ExpoConfig } from 'expo/config';

import { buildNumber, version } from '../package.json';

const APP_ID = 'com.truckload.loadplanning';
const GROUND = '#07070F';

const config: ExpoConfig = {
  name: 'Truckload',
  slug: 'truckload',
  scheme: 'truckload',
  version,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  ios: { bundleIdentifier: APP_ID, buildNumber: String(buildNumber), supportsTablet: true },
  android: { package: APP_ID, versionCode: buildNumber },
  web: { name: 'Truckload Load Planning', bundler: 'metro', output: 'single', themeColor: GROUND },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
  // The web build has no `ios` or `android` section, so the screens read both figures from here.
  extra: { version, buildNumber: String(buildNumber) },
};

export default config;
