import type { SecureStorage } from '@storytelling/client';
import { getBrowserDatabase, writeToStore } from './browser-database';

export const secureStorage: SecureStorage = {
  getItem: async (key) => (await (await getBrowserDatabase()).get('secrets', key)) ?? null,
  setItem: (key, value) => writeToStore('secrets', (store) => [store.put(value, key)]),
  deleteItem: (key) => writeToStore('secrets', (store) => [store.delete(key)]),
};
