import { DAY_MS, defineEndpoint } from '@storytelling/domain';
import { Alert, Platform } from 'react-native';
import type { PlatformServices } from '../src/platform';
import {
  createEntitlementService,
  type EntitlementService,
  type Plan,
  type StoreClient,
  type StorePurchase,
} from '../src/platform/purchases';

const TOKEN_STORAGE_KEY = 'fake-store-token';
const PLANS: Plan[] = [
  { id: 'yearly', productId: 'yearly', displayPrice: '$39.99', period: { unit: 'year', count: 1 } },
  {
    id: 'monthly',
    productId: 'monthly',
    displayPrice: '$4.99',
    period: { unit: 'month', count: 1 },
  },
];

/** Served by apps/server/dev/fake-store.ts. */
const clearAccessEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/fake-store/access',
  summary: 'Clear access',
  access: 'session',
});

function requestConfirmation(question: string): Promise<boolean> {
  const title = 'Simulated store';
  if (Platform.OS === 'web') return Promise.resolve(window.confirm(`${title}\n\n${question}`));
  return new Promise((resolve) =>
    Alert.alert(title, question, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      { text: 'OK', onPress: () => resolve(true) },
    ]),
  );
}

function createPurchase(token: string): StorePurchase {
  return { transactionId: token, token, isPaid: true, finishTransaction: () => Promise.resolve() };
}

/** Remembers the latest purchase on the device, as a store account would. */
function createFakeStoreClient({ secureStorage, clock }: PlatformServices): StoreClient {
  return {
    store: 'googlePlay',
    fetchPlans: () => Promise.resolve(PLANS),
    async requestPurchase({ displayPrice, period }, accountId) {
      if (!(await requestConfirmation(`Subscribe for ${displayPrice}? Nothing is charged.`)))
        return 'cancelled';
      const durationMs = (period.unit === 'year' ? 365 : 30) * DAY_MS;
      const token = `fake:${accountId}:${clock.now() + durationMs}`;
      await secureStorage.setItem(TOKEN_STORAGE_KEY, token);
      return createPurchase(token);
    },
    async restorePurchases() {
      const token = await secureStorage.getItem(TOKEN_STORAGE_KEY);
      return token ? [createPurchase(token)] : [];
    },
    listUnfinishedPurchases: () => Promise.resolve([]),
    subscribeToPurchases: () => () => undefined,
    openManagement: () => Promise.resolve(),
  };
}

/** Simulates purchase, cancel and restore. "Manage subscription" clears the account's access. */
export function createFakeEntitlementService(services: PlatformServices): EntitlementService {
  return {
    ...createEntitlementService(createFakeStoreClient(services), services),
    async openManagement(account) {
      if (!(await requestConfirmation('End the trial and clear access? Restore brings it back.')))
        return;
      await account.api.call(clearAccessEndpoint, {});
      await account.synchronize();
    },
  };
}
