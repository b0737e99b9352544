import type { ExpoConfig } from 'expo/config';

const APP_ID = 'kr.consumersafety.app';

if (process.env.EAS_BUILD_PROFILE === 'production' && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('A production build needs EXPO_PUBLIC_API_URL set to the https address of the backend.');
}

const config: ExpoConfig = {
  name: '소비자 안전',
  slug: 'consumer-safety',
  version: '0.1.0',
  scheme: 'consumersafety',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSCameraUsageDescription: '바코드를 읽고 증빙 사진을 찍을 때 카메라를 사용해요.' },
  },
  android: { package: APP_ID, allowBackup: false, permissions: ['android.permission.CAMERA'] },
  web: { output: 'single', lang: 'ko' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: ['expo-background-task', ['expo-image-picker', { microphonePermission: false }]],
};

export default config;
