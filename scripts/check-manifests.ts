import { deepEqual, equal, match } from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { libraryManifests, withNativeProjects } from './support/prebuild';
import { runScript } from './support/run-script';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

function checkIos(folder: string): void {
  const info = plist.parse(read(folder, 'Info.plist'));
  const scenes = info.UIApplicationSceneManifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  equal(scenes?.[0].UISceneDelegateClassName, 'EXExpoAppSceneDelegate', 'iOS: there is no scene manifest');
  match(
    read(folder, 'AppDelegate.swift'),
    /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
    'iOS: the scene has no way to start React Native',
  );
  deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSPhotoLibraryUsageDescription'],
  );
  equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false, 'iOS: plain HTTP is allowed');
  for (const key of ['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad']) {
    match(info[key].join(), /Portrait.*LandscapeLeft.*LandscapeRight/, `iOS: ${key} lacks an orientation`);
  }
}

async function checkAndroid(folder: string): Promise<void> {
  const app = await readAndroidManifestAsync(join(folder, 'app/src/main/AndroidManifest.xml'));
  const libraries = await Promise.all(libraryManifests().map((path) => readAndroidManifestAsync(path)));
  const asked = [app, ...libraries].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const held = new Set(asked.map(({ $ }) => $['android:name']));
  for (const { $ } of app.manifest['uses-permission'] ?? []) {
    if ($['tools:node'] === 'remove') held.delete($['android:name']);
  }
  deepEqual([...held].sort(), ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.INTERNET']);

  const { $: application } = getMainApplicationOrThrow(app);
  equal(application['android:allowBackup'], 'false', 'Android: backup is on');
  equal(application['android:usesCleartextTraffic'], undefined, 'Android: plain HTTP is allowed');
  const { $: activity } = getMainActivityOrThrow(app);
  equal(activity['android:screenOrientation'], 'unspecified', 'Android: the orientation is locked');
  match(
    read(folder, 'gradle.properties'),
    /^AsyncStorage_db_size_in_MB=256$/m,
    'Android: jobs lack their room',
  );
}

runScript(() =>
  withNativeProjects(async (app) => {
    checkIos(join(app, 'ios/Truckload'));
    await checkAndroid(join(app, 'android'));
    console.log('The iOS and Android manifests are as they should be.');
  }),
);
