import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

const ROOT = join(import.meta.dirname, '..');
const MODULES = join(ROOT, 'node_modules');

let folder;
const read = (file) => readFileSync(join(folder, file), 'utf8');

function expo(args, settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings };
  return promisify(execFile)(process.execPath, [join(MODULES, 'expo/bin/cli'), ...args], {
    cwd: folder,
    env,
  });
}

const permissionsIn = (manifest, removed) =>
  [...manifest.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name.replace('android.permission.', ''));

/** Gradle merges these into the app's own manifest. */
const libraryManifests = () =>
  readdirSync(MODULES)
    .flatMap((name) =>
      name.startsWith('@') ? readdirSync(join(MODULES, name)).map((sub) => join(name, sub)) : name,
    )
    .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'timecard-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'theme']) {
    cpSync(join(ROOT, 'mobile', name), join(folder, name), { recursive: true });
  }
  symlinkSync(MODULES, join(folder, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install'], {
    EXPO_PUBLIC_SERVER_URL: 'https://time.nordvik.example',
    TIMECARD_BUNDLE_ID: 'se.nordvik.timecard',
  });
});

test.afterAll(() => rmSync(folder, { recursive: true, force: true }));

test('the Android app asks only for what it uses, its libraries included', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const removed = permissionsIn(manifest, true);
  const asked = [manifest, ...libraryManifests()].flatMap((text) => permissionsIn(text, false));
  expect([...new Set(asked)].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(read('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
});

test('the iOS app asks only for the camera, photos and location while in use, in both languages', () => {
  const wanted = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  for (const file of ['Info.plist', 'Supporting/sv.lproj/InfoPlist.strings']) {
    expect(
      read(`ios/Timecard/${file}`)
        .match(/NS\w+UsageDescription/g)
        .sort(),
    ).toEqual(wanted);
  }
  expect(read('ios/Timecard/Info.plist')).not.toContain('UIBackgroundModes');
});

test('neither platform backs the data up', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_backup"');
  expect(read('android/app/src/main/res/xml/no_backup.xml')).toMatch(
    /<device-transfer>[^]*<exclude domain="database"/,
  );
  expect(read('ios/Timecard/Info.plist')).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  expect(read('ios/Timecard/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

test('neither platform allows plain HTTP', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:usesCleartextTraffic="false"');
  for (const key of ['NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking']) {
    expect(read('ios/Timecard/Info.plist')).toMatch(new RegExp(`${key}</key>\\s*<false/>`));
  }
});

test("both carry the employer's bundle id, the sign-in scheme and the splash image", () => {
  expect(read('android/app/build.gradle')).toContain("applicationId 'se.nordvik.timecard'");
  expect(read('ios/Timecard.xcodeproj/project.pbxproj')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?se\.nordvik\.timecard/,
  );
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="timecard"');
  expect(read('ios/Timecard/Info.plist')).toContain('<string>timecard</string>');
  expect(readdirSync(join(folder, 'android/app/src/main/res/drawable-xxhdpi'))).toContain(
    'splashscreen_logo.png',
  );
  expect(readdirSync(join(folder, 'ios/Timecard/Images.xcassets/SplashScreenLogo.imageset'))).toContain(
    'image.png',
  );
});

test('a wrong setting stops the build and is named', async () => {
  await expect(expo(['config'], { EXPO_PUBLIC_SERVER_URL: 'http://time.nordvik.example' })).rejects.toThrow(
    'EXPO_PUBLIC_SERVER_URL must look like https://time.example.com',
  );
  await expect(expo(['config'], { TIMECARD_BUNDLE_ID: 'Nordvik AB' })).rejects.toThrow(
    'TIMECARD_BUNDLE_ID must look like',
  );
});
