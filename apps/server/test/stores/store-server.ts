import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { accountApi, DAY_MS, entitlementsApi, type StoreName } from '@storytelling/domain';
import fastify from 'fastify';
import { afterAll, afterEach, vi } from 'vitest';
import { createStoreLoaders } from '../../src/adapters/stores';
import { startServerForFile } from '../server-for-file';
import type { TestUser } from '../test-user';
import { registerAppStoreMock } from './app-store-mock';
import { registerGooglePlayMock } from './google-play-mock';
import { APP_IDENTIFIER, type MockPurchase } from './mock-purchase';

/** Starts a server whose real store adapters send every request to a mock on loopback. */
export async function startServerWithStores() {
  const mockApp = fastify({ forceCloseConnections: true });
  const purchases = new Map<string, MockPurchase>();
  /** Runs before each response of the mock, to delay it or to change its status. */
  const interceptResponse = vi.fn();
  mockApp.addHook('onSend', async (request, reply) => {
    await interceptResponse(reply, request);
  });
  const mocks = {
    appStore: registerAppStoreMock(mockApp, purchases),
    googlePlay: registerGooglePlayMock(mockApp, purchases),
  };
  const mockUrl = await mockApp.listen({ host: '127.0.0.1', port: 0 });

  const directory = await mkdtemp(path.join(tmpdir(), 'storytelling-stores-'));
  const storeSettings = {
    APP_IDENTIFIER,
    SUBSCRIPTION_PRODUCT_IDS: 'yearly, monthly',
    TERMS_URL: 'https://stories.example.test/terms',
    PRIVACY_URL: 'https://stories.example.test/privacy',
    ...mocks.appStore.settings,
    ...mocks.googlePlay.settings,
  };
  const files = { ...mocks.appStore.files, ...mocks.googlePlay.files };
  for (const [name, content] of Object.entries(files)) {
    storeSettings[name] = path.join(directory, name);
    await writeFile(storeSettings[name], content);
  }

  // It starts without stores, so that no adapter ever has the default transport.
  const server = await startServerForFile({
    settings: storeSettings,
    services: { storeLoaders: {} },
  });
  server.services.storeLoaders = createStoreLoaders(server.services.config, {
    hasOnlineChecks: false,
    fetch(url, init) {
      const { host, pathname, search } = new URL(url as string | URL);
      return fetch(`${mockUrl}/${host}${pathname}${search}`, init);
    },
  });
  afterEach(() => {
    interceptResponse.mockReset();
    server.clock.offsetMs = 0;
  });
  afterAll(() => Promise.all([mockApp.close(), rm(directory, { recursive: true })]));

  return {
    server,
    mocks,
    storeSettings,
    interceptResponse,
    createPurchase: (buyer: TestUser | null, overrides: Partial<MockPurchase> = {}) => {
      const id = String(2_000_000_000 + purchases.size);
      const endMs = Date.now() + 30 * DAY_MS;
      const defaults = { id, productId: 'monthly', state: 'active', endMs } as const;
      purchases.set(id, { ...defaults, accountId: buyer?.id, ...overrides });
      return purchases.get(id);
    },
    submitPurchase: async (user: TestUser, store: StoreName, purchase: MockPurchase | string) => {
      const token =
        typeof purchase === 'string' ? purchase : await mocks[store].createToken(purchase);
      return user.call(entitlementsApi.submitPurchase, { body: { store, token } });
    },
    /** Resolves to the response status. */
    sendNotification: async (notification) => {
      const { path: routePath, body, headers } = await notification;
      return (await server.request('POST', routePath, body, headers)).status;
    },
    getAccessEndMs: async (user: TestUser) => {
      const { entitlementActiveUntil } = (await user.call(accountApi.getAccount, {})).user;
      return entitlementActiveUntil && Date.parse(entitlementActiveUntil);
    },
  };
}
