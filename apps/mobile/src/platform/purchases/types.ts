import type { AccountClient } from '@storytelling/client';
import type { Entitlement, StoreName } from '@storytelling/domain';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export interface Plan {
  id: string;
  productId: string;
  /** Selects a base plan on Google Play. */
  offerToken?: string;
  /** The price of one period, in the store's own format and currency. */
  displayPrice: string;
  period: { unit: PeriodUnit; count: number };
}

export interface StorePurchase {
  transactionId: string;
  /** What the server verifies. */
  token: string;
  isPaid: boolean;
  /** Tells the store that the purchase was delivered. */
  finishTransaction: () => Promise<void>;
}

/** The device's store. Each function rejects with `StoreError`. */
export interface StoreClient {
  store: StoreName;
  fetchPlans: (productIds: string[]) => Promise<Plan[]>;
  requestPurchase: (
    plan: Plan,
    accountId: string,
  ) => Promise<StorePurchase | 'cancelled' | 'pending' | 'alreadyOwned'>;
  /** Lists the active purchases. The store may ask for its password. */
  restorePurchases: () => Promise<StorePurchase[]>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  subscribeToPurchases: (listener: (purchase: StorePurchase) => void) => () => void;
  openManagement: () => Promise<void>;
}

/**
 * `pending`: the store awaits a payment or an approval. `unconfirmed`: it is paid, but the server
 * has not verified it yet. `observePurchases` completes both.
 */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'unconfirmed';

export interface EntitlementService {
  /** Null in a browser, which cannot subscribe. */
  store: StoreName | null;
  getEntitlement: (account: AccountClient) => Promise<Entitlement>;
  /** Empty unless the server can verify this store's purchases. */
  listPlans: (entitlement: Entitlement) => Promise<Plan[]>;
  purchasePlan: (account: AccountClient, plan: Plan) => Promise<PurchaseOutcome>;
  /** Submits the store's purchases, queries the server, and resolves to whether access is active. */
  restorePurchases: (account: AccountClient) => Promise<boolean>;
  /** Completes interrupted and late purchases until the returned function is called. */
  observePurchases: (account: AccountClient) => () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement: (account: AccountClient) => Promise<void>;
}
