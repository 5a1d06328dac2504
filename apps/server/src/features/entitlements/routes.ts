import {
  entitlementsApi,
  HOUR_MS,
  STORE_NAMES,
  storeNameSchema,
  type Entitlement,
  type StoreName,
} from '@storytelling/domain';
import type { FastifyInstance } from 'fastify';
import type { StoreNotification } from '../../adapters/stores';
import { enforceRateLimit, ProblemError, registerEndpoint, type RateLimit } from '../../http';
import type { ServerServices } from '../../services';
import { enqueuePurchaseCheck } from './jobs';
import { findPurchase, loadStore, refreshPurchase, type PurchaseKey } from './refresh-purchase';

const SUBMISSIONS_PER_USER: RateLimit = {
  name: 'submitted purchases per user',
  maxCount: 120,
  windowMs: HOUR_MS,
};

async function readEntitlement(
  { database: { db }, config, clock, storeLoaders }: ServerServices,
  userId: string,
): Promise<Entitlement> {
  const user = await db
    .selectFrom('appUser')
    .select('entitlementActiveUntil')
    .where('id', '=', userId)
    .executeTakeFirst();
  const rows = await db
    .selectFrom('purchase')
    .select(['store', 'activeUntil', 'willRenew'])
    .where('userId', '=', userId)
    .orderBy('activeUntil', 'desc')
    .execute();
  const purchases = rows.map((row) => ({ ...row, store: storeNameSchema.parse(row.store) }));
  const [subscription = null] = purchases.flatMap(({ activeUntil, ...purchase }) =>
    activeUntil && Date.parse(activeUntil) > clock.now() ? { ...purchase, activeUntil } : [],
  );
  const suspended = purchases.find(({ activeUntil, willRenew }) => !activeUntil && willRenew);
  return {
    activeUntil: user?.entitlementActiveUntil ?? null,
    subscription,
    suspendedStore: suspended?.store ?? null,
    stores: STORE_NAMES.filter((store) => store in storeLoaders),
    productIds: config.SUBSCRIPTION_PRODUCT_IDS ?? [],
    termsUrl: config.TERMS_URL ?? null,
    privacyUrl: config.PRIVACY_URL ?? null,
  };
}

/** Resolves to the id of the purchase's owner, if the store knows the purchase and it has one. */
async function processPurchase(services: ServerServices, key: PurchaseKey, claimantId?: string) {
  const { database } = services;
  const subscription = await refreshPurchase(services, key, claimantId);
  const purchase = subscription && (await findPurchase(database, key));
  if (!purchase) return undefined;
  if (subscription.acknowledgePurchase) await enqueuePurchaseCheck(database, purchase.id);
  if (subscription.previousPurchaseId) {
    const previousKey = { ...key, storePurchaseId: subscription.previousPurchaseId };
    const previous = await findPurchase(database, previousKey);
    if (previous) await enqueuePurchaseCheck(database, previous.id);
  }
  return purchase.userId;
}

export function registerEntitlementRoutes(api: FastifyInstance, services: ServerServices): void {
  // A store's refusal can mean a wrong setting, which only the log shows to the operator.
  api.addHook('onError', (request, _reply, error, done) => {
    if (error instanceof ProblemError && error.code !== 'unauthenticated')
      request.log.warn({ detail: error.message }, 'Purchase request failed');
    done();
  });

  registerEndpoint(api, entitlementsApi.getEntitlement, ({ session }) =>
    readEntitlement(services, session.user.id),
  );

  registerEndpoint(api, entitlementsApi.submitPurchase, async ({ session: { user }, body }) => {
    const { store, token } = body;
    await enforceRateLimit(services, SUBMISSIONS_PER_USER, user.id);
    const storePurchaseId = await (await loadStore(services, store)).readPurchaseId(token);
    const ownerId = await processPurchase(services, { store, storePurchaseId }, user.id);
    if (!ownerId)
      throw new ProblemError('invalid', 'token names no purchase of SUBSCRIPTION_PRODUCT_IDS');
    if (ownerId !== user.id)
      throw new ProblemError('purchase_in_use', 'The purchase is bound to another account');
    return readEntitlement(services, user.id);
  });

  // Both stores resend a notification after an error status.
  async function processNotification(store: StoreName, notification: StoreNotification) {
    const storePurchaseId = await (await loadStore(services, store)).readNotification(notification);
    if (storePurchaseId) await processPurchase(services, { store, storePurchaseId });
  }
  registerEndpoint(api, entitlementsApi.receiveAppStoreNotification, ({ body }) =>
    processNotification('appStore', { payload: body.signedPayload }),
  );
  registerEndpoint(api, entitlementsApi.receiveGooglePlayNotification, ({ body, request }) =>
    processNotification('googlePlay', {
      payload: body.message.data,
      authorizationHeader: request.headers.authorization,
    }),
  );
}
