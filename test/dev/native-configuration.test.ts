import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import italianLocale from '../../app/locales/it.json';
import { appDirectory, expoCliPath, expoEnvironment } from '../../app/scripts/export-app';

const runJsonCommand = (command: string, args: string[]) =>
  JSON.parse(execFileSync(command, [...args, '--json'], { cwd: appDirectory, env: expoEnvironment, encoding: 'utf8' }));

// Runs every config plugin, as `expo prebuild` does, without writing the native projects.
const { ios, android } = runJsonCommand('node', [expoCliPath, 'config', '--type', 'introspect'])._internal.modResults;

describe('iOS', () => {
  const permissionKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  // App Store Connect rejects a binary that links CoreMotion, as expo-location does, without NSMotionUsageDescription.
  test('has permission texts only for the camera, Face ID, foreground location and motion', () => {
    expect(permissionKeys).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('uses no default permission text', () => {
    expect(permissionKeys.filter((key) => ios.infoPlist[key].includes('$(PRODUCT_NAME)'))).toEqual([]);
  });

  test('has every permission text in Italian', () => {
    expect(Object.keys(italianLocale.ios).sort()).toEqual(permissionKeys);
  });

  test('allows plain HTTP only to localhost, where a simulator finds Metro', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSExceptionDomains: { localhost: { NSExceptionAllowsInsecureHTTPLoads: true } },
    });
  });

  test('builds SQLite with SQLCipher and full-text search', () => {
    expect(ios.podfileProperties).toMatchObject({
      'expo.sqlite.useSQLCipher': 'true',
      'expo.sqlite.enableFTS': 'true',
    });
  });

  test('links the module that excludes the data from backups', () => {
    const { modules } = runJsonCommand('npx', [
      '--no',
      '--',
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      'apple',
    ]);

    expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain('PrivateStorageSubscriber');
  });

  test('adopts the scene life cycle, without which a build from Xcode 27 crashes at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test('rotates', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  });

  test('opens agentcatalog:// links', () => {
    expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('agentcatalog');
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const [activity] = application.activity;

  test('declares only the camera, foreground location, biometrics, network and vibration', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('forbids plain HTTP', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test('builds SQLite with SQLCipher and full-text search', () => {
    const properties = Object.fromEntries(android.gradleProperties.map(({ key, value }) => [key, value]));

    expect(properties).toMatchObject({ 'expo.sqlite.useSQLCipher': 'true', 'expo.sqlite.enableFTS': 'true' });
  });

  test('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('includes no files in a device-to-device transfer, which ignores allowBackup', () => {
    const resourcePath = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = readFileSync(`node_modules/expo-secure-store/android/src/main/res/${resourcePath}.xml`, 'utf8');

    expect(rules.split('<device-transfer>')[1].match(/(?<=<include domain=")\w+/g)).toEqual(['sharedpref']);
  });

  test('rotates', () => {
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
  });

  test('opens agentcatalog:// links', () => {
    expect(activity['intent-filter'].flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'agentcatalog' },
    });
  });
});
