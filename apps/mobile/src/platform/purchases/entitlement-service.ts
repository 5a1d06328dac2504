import { ApiError, NetworkError, type AccountClient } from '@storytelling/client';
import { entitlementsApi, type Entitlement } from '@storytelling/domain';
import type { PlatformServices } from '../types';
import { StoreError } from './store-error';
import type { EntitlementService, PurchaseOutcome, StoreClient, StorePurchase } from './types';

function isServerError(error: unknown): boolean {
  return error instanceof NetworkError || error instanceof ApiError;
}

function isPurchaseInUse(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'purchase_in_use';
}

export function createEntitlementService(
  storeClient: StoreClient | null,
  { lifecycle, reportError }: Pick<PlatformServices, 'lifecycle' | 'reportError'>,
): EntitlementService {
  const runningSubmissions = new Map<string, Promise<Entitlement>>();

  /** For a failure that the next launch, reconnect or return to the foreground retries. */
  function reportUnexpectedError(error: unknown): void {
    if (!isServerError(error) && !(error instanceof StoreError)) reportError(error);
  }

  /** The store keeps a purchase for a retry until it is finished, so that comes last. */
  async function verifyAndFinish(
    account: AccountClient,
    { store }: StoreClient,
    purchase: StorePurchase,
  ) {
    const finishTransaction = () => purchase.finishTransaction().catch(reportUnexpectedError);
    const entitlement = await account.api
      .call(entitlementsApi.submitPurchase, { body: { store, token: purchase.token } })
      .catch(async (error: unknown) => {
        // The server has delivered the purchase to its owner.
        if (isPurchaseInUse(error)) await finishTransaction();
        throw error;
      });
    await finishTransaction();
    // Updates the user and sends the work that a 402 held.
    await account.synchronize().catch(reportUnexpectedError);
    return entitlement;
  }

  /** Submits the paid `purchases`. Events that repeat a transaction share its request. */
  function submitPurchases(
    account: AccountClient,
    client: StoreClient,
    purchases: StorePurchase[],
  ) {
    const submissions = purchases
      .filter(({ isPaid }) => isPaid)
      .map((purchase) => {
        const key = `${account.user.getState().id}:${purchase.transactionId}`;
        const submission =
          runningSubmissions.get(key) ??
          verifyAndFinish(account, client, purchase).finally(() => runningSubmissions.delete(key));
        runningSubmissions.set(key, submission);
        return submission;
      });
    return Promise.all(submissions);
  }

  const getEntitlement = (account: AccountClient) =>
    account.api.call(entitlementsApi.getEntitlement, {});

  return {
    store: storeClient?.store ?? null,
    getEntitlement,

    listPlans: async ({ stores, productIds }) =>
      storeClient && stores.includes(storeClient.store) ? storeClient.fetchPlans(productIds) : [],

    async purchasePlan(account, plan): Promise<PurchaseOutcome> {
      if (!storeClient) throw new StoreError('This platform has no store');
      const result = await storeClient.requestPurchase(plan, account.user.getState().id);
      if (result === 'cancelled' || result === 'pending') return result;
      if (result !== 'alreadyOwned' && !result.isPaid) return 'pending';
      const purchases = result === 'alreadyOwned' ? await storeClient.restorePurchases() : [result];
      try {
        const entitlements = await submitPurchases(account, storeClient, purchases);
        if (entitlements.some(({ subscription }) => subscription)) return 'purchased';
      } catch (error) {
        if (isServerError(error) && !isPurchaseInUse(error)) return 'unconfirmed';
        throw error;
      }
      // StoreKit answers with an expired transaction for as long as that one is unfinished.
      throw new StoreError(`The store returned no active purchase of ${plan.productId}`);
    },

    async restorePurchases(account) {
      const restoration = storeClient
        ?.restorePurchases()
        .then((purchases) => submitPurchases(account, storeClient, purchases));
      // Access can come from another store or a grant, so a failure here counts only without it.
      await restoration?.catch(reportUnexpectedError);
      const { activeUntil } = await getEntitlement(account);
      await account.synchronize();
      if (activeUntil !== null && account.getEffectiveTime() < Date.parse(activeUntil)) return true;
      await restoration;
      return false;
    },

    observePurchases(account) {
      if (!storeClient) return () => undefined;
      const reconcilePurchases = () =>
        storeClient
          .listUnfinishedPurchases()
          .then((purchases) => submitPurchases(account, storeClient, purchases))
          .catch(reportUnexpectedError);
      const unsubscribers = [
        storeClient.subscribeToPurchases((purchase) => {
          submitPurchases(account, storeClient, [purchase]).catch(reportUnexpectedError);
        }),
        lifecycle.subscribeToEvents((event) => {
          if (event !== 'background') void reconcilePurchases();
        }),
      ];
      void reconcilePurchases();
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },

    openManagement: async () => storeClient?.openManagement(),
  };
}
