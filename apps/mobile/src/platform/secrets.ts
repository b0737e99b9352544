import type { RedressPorts } from '@consumer-safety/core/redress/ports';
import * as SecureStore from 'expo-secure-store';

// Readable by the background task while the phone is locked, and never copied to a backup or another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: RedressPorts['secrets'] = {
  get: async (name) => (await SecureStore.getItemAsync(name, OPTIONS)) ?? undefined,
  set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  delete: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
