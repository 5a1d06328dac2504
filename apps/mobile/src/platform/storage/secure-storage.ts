import type { SecureStorage } from '@storytelling/client';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// The default makes a read fail while the phone is locked, and an overwrite cannot change it.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => deleteItemAsync(key, OPTIONS),
};
