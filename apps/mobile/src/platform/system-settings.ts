import { Linking } from 'react-native';

/** Undefined on the web, where a page cannot open the browser's settings. */
export const openSystemSettings: (() => Promise<void>) | undefined =
  process.env.EXPO_OS === 'web' ? undefined : () => Linking.openSettings();
