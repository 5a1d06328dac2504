import { SECOND_MS, type StoreName } from '@storytelling/domain';
import { ProblemError } from '../../http/problem';

/** Below the app's 15 s timeout for an API call. */
export const STORE_TIMEOUT_MS = 10 * SECOND_MS;

export interface StoreSubscription {
  /** Includes a grace period. Null when expired, refunded, paused or unpaid. */
  activeUntilMs: number | null;
  willRenew: boolean;
  /** The user id that the app attached to the purchase. */
  accountId?: string;
  /** The purchase that this one replaces. */
  previousPurchaseId?: string;
  /** Present while the store would refund the purchase for lack of an acknowledgement. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreNotification {
  payload: string;
  authorizationHeader?: string;
}

/** Each function rejects with a `ProblemError` for unverifiable input or an unavailable store. */
export interface Store {
  /** Resolves to the id that stays the same over the renewals of the purchase. */
  readPurchaseId: (token: string) => Promise<string>;
  /** Authenticates `notification`, and resolves to the id of the purchase that it names, if any. */
  readNotification: (notification: StoreNotification) => Promise<string | null>;
  /** Resolves to null unless the store knows the purchase as one of SUBSCRIPTION_PRODUCT_IDS. */
  fetchSubscription: (purchaseId: string) => Promise<StoreSubscription | null>;
}

/** Holds a loader for each configured store. */
export type StoreLoaders = Partial<Record<StoreName, () => Promise<Store>>>;

export interface StoreTransport {
  fetch: typeof fetch;
  /** Whether Apple's library checks certificates by OCSP, for which it does not use `fetch`. */
  hasOnlineChecks: boolean;
}

/** Omits the library's error, whose request details hold credentials and purchase tokens. */
export function createStoreUnavailableError(store: StoreName, status?: number): ProblemError {
  const cause = status === undefined ? 'gave no usable response' : `answered ${status}`;
  return new ProblemError('unavailable', `Store ${store} ${cause}`);
}
