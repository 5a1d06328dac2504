import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Linking, Platform } from 'react-native';
import { listAppStorePlans, listGooglePlayPlans } from './plans';
import { StoreError } from './store-error';
import type { Plan, StoreClient, StorePurchase } from './types';

const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const RESULT_BY_ERROR_CODE = new Map<unknown, 'cancelled' | 'pending' | 'alreadyOwned'>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
]);

const isAppStore = Platform.OS === 'ios';

/** Connects before each request, since Play Billing can disconnect. A repeated call is a no-op. */
async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    await initConnection();
    return await request();
  } catch (error) {
    throw new StoreError('Store request failed', { cause: error });
  }
}

function toStorePurchase(purchase: Purchase): StorePurchase {
  return {
    transactionId: purchase.id,
    token: purchase.purchaseToken ?? '',
    isPaid: purchase.purchaseState === 'purchased',
    finishTransaction: () => callStore(() => finishTransaction({ purchase, isConsumable: false })),
  };
}

/** The result arrives through the listeners, the returned promise, or both. */
function runPurchaseFlow({ productId: sku, offerToken }: Plan, accountId: string) {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    const acceptPurchase = (purchase: Purchase | null) => {
      if (purchase?.productId === sku) resolve(purchase);
    };
    subscriptions.push(purchaseUpdatedListener(acceptPurchase), purchaseErrorListener(reject));
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: accountId },
        google: {
          skus: [sku],
          obfuscatedAccountId: accountId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : null,
        },
      },
    }).then((result) => {
      // A change of plan that starts at the next renewal returns the present product's transaction.
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export const storeClient: StoreClient | null = {
  store: isAppStore ? 'appStore' : 'googlePlay',

  fetchPlans: (skus) =>
    callStore(async () => {
      const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
      return products
        .flatMap((product) => {
          if (product.type !== 'subs') return [];
          return product.platform === 'ios'
            ? listAppStorePlans(product)
            : listGooglePlayPlans(product);
        })
        .sort((first, second) => skus.indexOf(first.productId) - skus.indexOf(second.productId));
    }),

  requestPurchase: (plan, accountId) =>
    callStore(() =>
      runPurchaseFlow(plan, accountId).then(toStorePurchase, (error: Error & { code?: string }) => {
        const result = RESULT_BY_ERROR_CODE.get(error.code);
        if (!result) throw error;
        return result;
      }),
    ),

  restorePurchases: () =>
    callStore(async () => {
      await restorePurchases();
      return (await getAvailablePurchases()).map(toStorePurchase);
    }),

  listUnfinishedPurchases: () =>
    callStore(async () => {
      const purchases = await (isAppStore ? getPendingTransactionsIOS() : getAvailablePurchases());
      return purchases
        .filter(
          (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
        )
        .map(toStorePurchase);
    }),

  subscribeToPurchases(listener) {
    const subscription = purchaseUpdatedListener((purchase) => listener(toStorePurchase(purchase)));
    return () => subscription.remove();
  },

  openManagement: () =>
    callStore(async () => {
      if (isAppStore) await deepLinkToSubscriptions();
      else await Linking.openURL(GOOGLE_PLAY_SUBSCRIPTIONS_URL);
    }),
};
