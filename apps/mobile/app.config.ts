import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'kr.consumersafety.app';
const BLUE = '#1D5BD6';
const CAMERA = 'The camera reads barcodes and takes photos of evidence.';

const profile = process.env.EAS_BUILD_PROFILE;
// A preview is a release build too: it has no Metro to find the backend by, and may not use plain http.
if (profile && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(`A ${profile} build needs EXPO_PUBLIC_API_URL set to the https address of the backend.`);
}
if (profile === 'production' && !existsSync(join(__dirname, 'snapshot', 'recall-index.json'))) {
  throw new Error('A production build needs real bundled data. Run: consumer-safety snapshot --data DIR');
}

const config: ExpoConfig = {
  name: 'Consumer Safety',
  slug: 'consumer-safety',
  version: '0.1.0',
  scheme: 'consumersafety',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { ko: './locales/ko.json' },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BLUE },
    permissions: ['android.permission.CAMERA'],
  },
  web: { output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    './plugins/least-permissions',
    './plugins/local-notifications-only',
    './plugins/exclude-from-backup',
    './plugins/no-third-party-reports',
    './plugins/privacy-manifest',
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        photosPermission: 'Choose photos to attach to a request.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#14171C' },
      },
    ],
  ],
};

export default config;
