import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createNotificationReader } from './google-play-notifications';
import type { GooglePlaySettings } from './settings';
import {
  createStoreUnavailableError,
  STORE_TIMEOUT_MS,
  type Store,
  type StoreSubscription,
  type StoreTransport,
} from './store';

/** A cancelled subscription lasts until its expiryTime, which a grace period extends. */
const ENTITLED_STATES: unknown[] = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];
const ENDED_STATES: unknown[] = [
  'SUBSCRIPTION_STATE_EXPIRED',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

interface RequestError {
  status?: number;
}

function throwUnavailableError({ status }: RequestError): never {
  throw createStoreUnavailableError('googlePlay', status);
}

export function createGooglePlay(settings: GooglePlaySettings, transport: StoreTransport): Store {
  const packageName = settings.APP_IDENTIFIER;
  // An explicit key keeps the library from searching for default credentials.
  const authClient = new auth.JWT({
    ...settings.GOOGLE_PLAY_KEY_FILE,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation: transport.fetch, timeout: STORE_TIMEOUT_MS },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false });

  async function getSubscription(token: string): Promise<StoreSubscription | null> {
    const { data } = await purchases.subscriptionsv2.get({ packageName, token });
    const items = (data.lineItems ?? []).filter(({ productId }) =>
      settings.SUBSCRIPTION_PRODUCT_IDS.includes(productId ?? ''),
    );
    const subscriptionId = items[0]?.productId;
    if (!subscriptionId) return null;
    const expiryTimes = items.flatMap(({ expiryTime }) =>
      expiryTime ? Date.parse(expiryTime) : [],
    );
    const isEntitled = ENTITLED_STATES.includes(data.subscriptionState) && expiryTimes.length > 0;
    // A resubscription in the Play Store, outside the app, names only the expired purchase.
    const resubscription = data.outOfAppPurchaseContext;
    const account =
      data.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
    const acknowledgePurchase = async () => {
      await purchases.subscriptions
        .acknowledge({ packageName, subscriptionId, token, requestBody: {} })
        .catch(throwUnavailableError);
    };
    return {
      activeUntilMs: isEntitled ? Math.max(...expiryTimes) : null,
      willRenew:
        !ENDED_STATES.includes(data.subscriptionState) &&
        items.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
      accountId: account?.obfuscatedExternalAccountId ?? undefined,
      previousPurchaseId:
        data.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? undefined,
      ...(isEntitled &&
        data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledgePurchase }),
    };
  }

  return {
    readPurchaseId: (token) => Promise.resolve(token),
    readNotification: createNotificationReader(settings, transport),

    async fetchSubscription(token) {
      // A refused key also answers 400, which must not count as an unknown purchase.
      await authClient.getAccessToken().catch(throwUnavailableError);
      return getSubscription(token).catch((error: RequestError) => {
        // Google discards a purchase 60 days after its expiry.
        if (error.status === 410) return { activeUntilMs: null, willRenew: false };
        return error.status === 400 || error.status === 404 ? null : throwUnavailableError(error);
      });
    },
  };
}
