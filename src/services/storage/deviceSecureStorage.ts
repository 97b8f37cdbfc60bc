import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecureStorage } from './types';

export const deviceSecureStorage: SecureStorage = {
  getItem: getItemAsync,
  // By default, an iOS backup would restore the session and the PIN hash to another phone.
  setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};
