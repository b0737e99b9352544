// Stand-ins for native modules that every screen needs. A test that needs more of one mocks it again.
require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-vision-camera', () => ({
  useCameraPermission: () => ({ hasPermission: false }),
  useCameraDevice: () => undefined,
  useObjectOutput: (options) => options,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ useBarcodeScannerOutput: (options) => options }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  AndroidImportance: { HIGH: 6 },
  scheduleNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  cancelScheduledNotificationAsync: jest.fn(),
}));
// The stock stand-ins of these two give no random bytes, and forget what they are given.
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    kept,
    getItemAsync: async (name) => kept.get(name) ?? null,
    setItemAsync: async (name, value) => void kept.set(name, value),
    deleteItemAsync: async (name) => void kept.delete(name),
  };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
}));
// FlashList draws no row until it has measured a box, and its own Jest setup leaves the component undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:8080';
