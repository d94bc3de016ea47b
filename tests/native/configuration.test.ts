import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDirectory, runExpoCommand } from './expoCommand';

const projectDirectory = createTemporaryDirectory();

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins', 'modules']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpoCommand(['expo', 'prebuild', '--no-install'], projectDirectory);
});

function readGeneratedFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runExpoCommand(['expo-modules-autolinking', command, '-p', platform, '--json']),
  );
}

describe('iOS', () => {
  it('describes only the permissions in use, each in Wattle’s words', () => {
    const descriptions = [
      ...readGeneratedFile('ios/Wattle/Info.plist').matchAll(
        /NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g,
      ),
    ];

    expect(Object.fromEntries(descriptions.map((match) => match.slice(1)))).toEqual({
      BluetoothAlways: 'Wattle',
      Camera: 'Wattle',
      LocationWhenInUse: 'Wattle',
      Motion: 'Wattle',
      // expo-dev-client adds this key, and a build phase that removes it from release builds.
      LocalNetwork: 'Expo',
    });
  });

  it('has no background mode', () => {
    expect(readGeneratedFile('ios/Wattle/Info.plist')).not.toContain('UIBackgroundModes');
  });

  it('adopts the scene lifecycle', () => {
    expect(readGeneratedFile('ios/Wattle/Info.plist')).toContain('UIApplicationSceneManifest');
  });

  it('has no push entitlement', () => {
    expect(readGeneratedFile('ios/Wattle/Wattle.entitlements')).not.toContain('aps-environment');
  });

  it('links the store billing module', () => {
    expect(JSON.stringify(runAutolinking('resolve', 'apple').modules)).toContain(
      'StoreBillingModule',
    );
  });
});

describe('Android', () => {
  const readAppManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  function readLibraryManifests() {
    const sourceDirectories = [
      ...runAutolinking('resolve', 'android').modules.flatMap((module) => module.projects),
      ...Object.values(runAutolinking('react-native-config', 'android').dependencies).map(
        (library) => library.platforms.android,
      ),
    ].map((project) => project.sourceDir);
    return sourceDirectories
      .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => readFileSync(path, 'utf8'));
  }

  function listPermissions(manifest, tagPattern = /<uses-permission[^>]*>/g) {
    return (manifest.match(tagPattern) ?? []).map(
      (tag) => /android:name="[\w.]*\.(\w+)"/.exec(tag)[1],
    );
  }

  it('requests only the permissions in use, counting those of libraries', () => {
    const removedPermissions = listPermissions(
      readAppManifest(),
      /<uses-permission[^>]*tools:node="remove"[^>]*>/g,
    );
    const permissions = [readAppManifest(), ...readLibraryManifests()].flatMap((manifest) =>
      listPermissions(manifest),
    );

    expect(new Set(permissions.filter((name) => !removedPermissions.includes(name)))).toEqual(
      new Set([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'BLUETOOTH',
        'BLUETOOTH_ADMIN',
        'BLUETOOTH_CONNECT',
        'BLUETOOTH_SCAN',
        'CAMERA',
        'HIGH_SAMPLING_RATE_SENSORS',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
      ]),
    );
  });

  it('declares that Bluetooth scans are not for location', () => {
    expect(readAppManifest()).toMatch(/BLUETOOTH_SCAN"[^>]*neverForLocation/);
  });

  it('keeps the database out of system backups', () => {
    expect(readAppManifest()).toContain('android:allowBackup="false"');
  });

  it('builds the camera from source without ML Kit', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
    expect(runAutolinking('resolve', 'android').configuration.buildFromSource).toContain(
      'expo-camera',
    );
  });
});
