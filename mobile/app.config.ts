import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import brand from './theme/brand.json';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera is used to photograph receipts for your expense claims.',
    NSPhotoLibraryUsageDescription: 'You can choose a photo of a receipt for an expense claim.',
    NSLocationWhenInUseUsageDescription:
      'If you agree, your location is added at the moment you clock in or out.',
  },
  sv: {
    NSCameraUsageDescription: 'Kameran används för att fotografera kvitton till dina utlägg.',
    NSPhotoLibraryUsageDescription: 'Du kan välja ett foto av ett kvitto till ett utlägg.',
    NSLocationWhenInUseUsageDescription:
      'Om du samtycker läggs din plats till just när du stämplar in eller ut.',
  },
};

// Expo's template and our libraries ask for these, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/?$/;

function setting(name: string, value: string | undefined, form: RegExp, example: string): string | undefined {
  if (!value || form.test(value)) return value || undefined;
  throw new Error(`${name} must look like ${example}, not "${value}".`);
}

export default function appConfig(): ExpoConfig {
  const server = setting(
    'EXPO_PUBLIC_SERVER_URL',
    process.env.EXPO_PUBLIC_SERVER_URL,
    new RegExp(`^https://[^/\\s]+/?$|${LOOPBACK.source}`),
    'https://time.example.com',
  );
  const bundleId =
    setting(
      'TIMECARD_BUNDLE_ID',
      process.env.TIMECARD_BUNDLE_ID,
      /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
      'com.example.timecard',
    ) ?? 'com.example.timecard';

  return {
    name: 'Timecard',
    slug: 'timecard',
    version,
    scheme: 'timecard',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }]),
    ),
    ios: {
      bundleIdentifier: bundleId,
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        RCTAsyncStorageExcludeFromBackup: true,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          // Only a build for the demo, which runs on the developer's own machine.
          NSAllowsLocalNetworking: LOOPBACK.test(server ?? ''),
        },
      },
    },
    android: {
      package: bundleId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: brand.light,
      },
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: './assets/favicon.png', themeColor: brand.light },
    // The server hosts the web build under /app/.
    experiments: { baseUrl: '/app' },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 160,
          backgroundColor: brand.light,
          dark: { image: './assets/splash.png', backgroundColor: brand.dark },
        },
      ],
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      './plugins/with-private-data',
    ],
  };
}
