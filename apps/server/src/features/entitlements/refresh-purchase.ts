import { idSchema, toTimestamp, type StoreName } from '@storytelling/domain';
import type { Store, StoreSubscription } from '../../adapters/stores';
import { defineStatement, type Connection } from '../../database';
import { ProblemError } from '../../http';
import type { ServerServices } from '../../services';

export interface PurchaseKey {
  store: StoreName;
  storePurchaseId: string;
}

const selectTimeStatement = defineStatement<{ checkedAt: string }>('SELECT now() AS "checkedAt"');

export async function loadStore(services: ServerServices, store: StoreName): Promise<Store> {
  const loader = services.storeLoaders[store];
  if (!loader) throw new ProblemError('not_found', `Store ${store} is not configured`);
  return loader();
}

export function findPurchase({ db }: Connection, { store, storePurchaseId }: PurchaseKey) {
  return db
    .selectFrom('purchase')
    .select(['id', 'userId'])
    .where('store', '=', store)
    .where('storePurchaseId', '=', storePurchaseId)
    .executeTakeFirst();
}

/** Resolves to `userId` if that account exists, and holds off its deletion until the commit. */
async function lockUser({ db }: Connection, userId?: string): Promise<string | undefined> {
  const id = idSchema.safeParse(userId).data;
  if (!id) return undefined;
  const query = db.selectFrom('appUser').select('id').where('id', '=', id).forKeyShare();
  return (await query.executeTakeFirst())?.id;
}

/**
 * The owner is the first that exists of: the account that paid, the present owner, the owner of the
 * replaced purchase, and `claimantId`. Without an owner nothing is stored.
 */
async function storePurchase(
  transaction: Connection,
  key: PurchaseKey,
  subscription: StoreSubscription & { checkedAt: string },
  claimantId?: string,
): Promise<void> {
  const { activeUntilMs, willRenew, checkedAt, accountId, previousPurchaseId } = subscription;
  const buyerId = await lockUser(transaction, accountId);
  const knownPurchase =
    (await findPurchase(transaction, key)) ??
    (previousPurchaseId === undefined
      ? undefined
      : await findPurchase(transaction, { ...key, storePurchaseId: previousPurchaseId }));
  const userId = buyerId ?? (await lockUser(transaction, knownPurchase?.userId ?? claimantId));
  if (!userId) return;
  const activeUntil = activeUntilMs === null ? null : toTimestamp(activeUntilMs);
  const state = { activeUntil, willRenew, checkedAt };
  await transaction.db
    .insertInto('purchase')
    .values({ ...key, ...state, userId })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'storePurchaseId'])
        .doUpdateSet({ ...state, ...(buyerId && { userId: buyerId }) })
        // A slow response must not replace that of a later request.
        .where('purchase.checkedAt', '<=', checkedAt),
    )
    .execute();
}

/**
 * Fetches and stores the present state of a purchase. Tokens and notifications only name the
 * purchase, so their order, age and repetition have no effect on the result.
 */
export async function refreshPurchase(
  services: ServerServices,
  key: PurchaseKey,
  claimantId?: string,
): Promise<StoreSubscription | null> {
  const store = await loadStore(services, key.store);
  const { checkedAt } = await services.database.executeOne(selectTimeStatement, []);
  const subscription = await store.fetchSubscription(key.storePurchaseId);
  if (subscription) {
    await services.database.runAsSystem((transaction) =>
      storePurchase(transaction, key, { ...subscription, checkedAt }, claimantId),
    );
  }
  return subscription;
}
