import { join } from 'node:path';
import { systemClock } from '@storytelling/domain';
import NodeWebSocket from 'ws';
import { systemScheduler, type ClientServices, type SecureStorage } from '../../src';
import { createNodeDatabaseDriver } from './database-driver';
import { createNodeFileStore } from './file-store';

function createMemorySecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

type NodeServicesOptions = Partial<ClientServices> & { serverUrl: string; directory: string };

/** The services of one device, stored under `directory`. Reuse the result to restart the device. */
export function createNodeServices({
  directory,
  ...overrides
}: NodeServicesOptions): ClientServices {
  const fetch = overrides.fetch ?? globalThis.fetch;
  return {
    deviceName: 'Node',
    clock: systemClock,
    scheduler: systemScheduler,
    fetch,
    createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    databaseDriver: createNodeDatabaseDriver(join(directory, 'databases')),
    fileStore: createNodeFileStore(join(directory, 'files'), fetch),
    secureStorage: createMemorySecureStorage(),
    reportError: console.error,
    ...overrides,
  };
}
