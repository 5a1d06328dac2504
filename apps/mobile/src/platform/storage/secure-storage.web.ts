import type { SecureStorage } from '@storytelling/client';
import { getBrowserDatabase, writeToStore } from './browser-database';
import { detectStorageFull } from './storage-full';

export const secureStorage: SecureStorage = {
  getItem: async (key) => (await (await getBrowserDatabase()).get('secrets', key)) ?? null,
  setItem: (key, value) =>
    detectStorageFull(() => writeToStore('secrets', (store) => [store.put(value, key)])),
  deleteItem: (key) => writeToStore('secrets', (store) => [store.delete(key)]),
};
