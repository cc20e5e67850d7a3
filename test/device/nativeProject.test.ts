import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { RELEASE_VARIABLES } from './releaseVariables';

function runExpoScript(script, ...commandArguments) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${script}`), ...commandArguments, '--json'],
    {
      env: { ...process.env, ...RELEASE_VARIABLES, APP_VARIANT: 'release', EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

/** Gradle merges the manifest of each linked library into the app's. */
function listLibraryPermissions() {
  const libraryPaths = [
    ...Object.values(runExpoScript('autolinking', 'search', '--platform', 'android')).map((library) => library.path),
    ...Object.values(runExpoScript('autolinking', 'react-native-config', '--platform', 'android').dependencies).map(
      (library) => library.root,
    ),
  ];
  return libraryPaths
    .map((libraryPath) => path.join(libraryPath, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g)])
    .map(([, name]) => name);
}

let manifest;
let infoPlist;

beforeAll(() => {
  const { android, ios } = runExpoScript('cli', 'config', '--type', 'introspect')._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

describe('Android', () => {
  it('declares only the permissions that the app uses, including those of its libraries', () => {
    const declarations = manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set([...listLibraryPermissions(), ...declarations.map((entry) => entry['android:name'])]);
    declarations
      .filter((entry) => entry['tools:node'] === 'remove')
      .forEach((entry) => permissions.delete(entry['android:name']));

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('has the map key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  it("delivers push messages on the alerts' channel", () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.firebase.messaging.default_notification_channel_id',
        'android:value': 'rarity-alerts',
      },
    });
  });

  it('has no backup rule that leaves out the database', () => {
    const attributes = manifest.application[0].$;

    expect(attributes['android:allowBackup']).toBe('true');
    expect(attributes['android:dataExtractionRules']).toBeUndefined();
  });
});

describe('iOS', () => {
  it('asks only for location while in use', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      // A build phase of expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('has only the background mode of the alert check', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  it('has the map key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
  });
});
