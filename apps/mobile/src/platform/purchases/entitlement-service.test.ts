import { ApiError, NetworkError } from '@storytelling/client';
import { entitlementsApi } from '@storytelling/domain';
import { Platform } from 'react-native';
import { fakeStore, finishTransaction, requestPurchase } from '../../../test/device/fake-iap';
import { storeClient } from './store-client';
import { createEntitlementService, StoreError } from '.';

jest.mock('expo-iap', () => jest.requireActual('../../../test/device/fake-iap'));

const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
const activeUntil = '2099-01-01T00:00:00.000Z';
const entitlement = {
  activeUntil,
  subscription: { store, activeUntil, willRenew: true },
  stores: [store],
  productIds: ['yearly', 'monthly'],
};

/** Every fake resolves in microtasks, so one macrotask completes all started work. */
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

const reportError = jest.fn();
let account;
let service;
let plan;
let emitLifecycleEvent;
let stopObserving;

async function restartApp() {
  stopObserving?.();
  const subscribeToEvents = (listener) => {
    emitLifecycleEvent = listener;
    return jest.fn();
  };
  service = createEntitlementService(storeClient, {
    lifecycle: { subscribeToEvents },
    reportError,
  });
  stopObserving = service.observePurchases(account);
  await flushPromises();
}

beforeEach(async () => {
  fakeStore.resetState();
  account = {
    api: { call: jest.fn(async () => entitlement) },
    user: { getState: () => ({ id: 'user-id' }) },
    synchronize: jest.fn(async () => undefined),
    getEffectiveTime: Date.now,
  };
  await restartApp();
  [plan] = await service.listPlans(entitlement);
});

afterEach(() => expect(reportError).not.toHaveBeenCalled());

test("plans have the store's recurring prices, in the server's order", async () => {
  expect(await service.listPlans(entitlement)).toMatchObject([
    { productId: 'yearly', displayPrice: '39,99 €', period: { unit: 'year', count: 1 } },
    { productId: 'monthly', displayPrice: '4,99 €', period: { unit: 'month', count: 1 } },
  ]);
});

test('nothing is on sale if the server cannot verify this store', async () => {
  expect(await service.listPlans({ ...entitlement, stores: [] })).toEqual([]);
});

test('a purchase names the account, and two events make one submission', async () => {
  expect(await service.purchasePlan(account, plan)).toBe('purchased');
  const subscriptionOffers = [{ sku: 'yearly', offerToken: 'yearly-base' }];
  expect(requestPurchase.mock.calls[0][0].request).toMatchObject(
    Platform.OS === 'ios'
      ? { apple: { sku: 'yearly', appAccountToken: 'user-id' } }
      : { google: { obfuscatedAccountId: 'user-id', subscriptionOffers } },
  );
  await restartApp();
  expect(account.api.call.mock.calls).toEqual([
    [entitlementsApi.submitPurchase, { body: { store, token: 'token-of-transaction-0' } }],
  ]);
  expect(finishTransaction).toHaveBeenCalledTimes(1);
  expect(account.synchronize).toHaveBeenCalledTimes(1);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
])('%s submits and finishes nothing', async (result, expected) => {
  fakeStore.nextResult = result;
  expect(await service.purchasePlan(account, plan)).toBe(expected);
  await restartApp();
  expect(account.api.call).not.toHaveBeenCalled();
  expect(finishTransaction).not.toHaveBeenCalled();
});

test('a pending purchase is delivered when it is paid', async () => {
  fakeStore.nextResult = 'pending';
  await service.purchasePlan(account, plan);
  fakeStore.emitPurchase(Object.assign(fakeStore.purchases[0], { purchaseState: 'purchased' }));
  await flushPromises();
  expect(fakeStore.purchases[0].isFinished).toBe(true);
});

test.each([
  ['restart', restartApp],
  ['return to the foreground', () => emitLifecycleEvent('foreground')],
])('an unverified purchase stays unfinished until the next %s', async (_name, triggerRetry) => {
  account.api.call.mockRejectedValue(new NetworkError());
  expect(await service.purchasePlan(account, plan)).toBe('unconfirmed');
  expect(finishTransaction).not.toHaveBeenCalled();

  account.api.call.mockResolvedValue(entitlement);
  await triggerRetry();
  await flushPromises();
  expect(fakeStore.purchases[0].isFinished).toBe(true);
});

test('a failure to finish keeps the purchase, and the next launch finishes it', async () => {
  finishTransaction.mockRejectedValueOnce(new Error('Service disconnected'));
  expect(await service.purchasePlan(account, plan)).toBe('purchased');
  expect(fakeStore.purchases[0].isFinished).toBe(false);
  await restartApp();
  expect(fakeStore.purchases[0].isFinished).toBe(true);
});

test('a replayed transaction that has expired is finished and does not count as a purchase', async () => {
  account.api.call.mockResolvedValue({ ...entitlement, activeUntil: null, subscription: null });
  await expect(service.purchasePlan(account, plan)).rejects.toThrow(StoreError);
  expect(fakeStore.purchases[0].isFinished).toBe(true);
});

test("an owned plan is restored, unless it is another account's", async () => {
  fakeStore.addPurchase({ isFinished: true });
  fakeStore.nextResult = 'already-owned';
  expect(await service.purchasePlan(account, plan)).toBe('purchased');

  const error = new ApiError(409, 'purchase_in_use', 'Bound to another account');
  account.api.call.mockRejectedValue(error);
  await expect(service.purchasePlan(account, plan)).rejects.toBe(error);
});

test('restore submits finished purchases, then queries the server', async () => {
  fakeStore.addPurchase({ isFinished: true });
  expect(await service.restorePurchases(account)).toBe(true);
  expect(account.api.call.mock.calls.map(([endpoint]) => endpoint)).toEqual([
    entitlementsApi.submitPurchase,
    entitlementsApi.getEntitlement,
  ]);
});

test("without a store, restore still finds the server's access, or else names the failure", async () => {
  fakeStore.isAvailable = false;
  expect(await service.restorePurchases(account)).toBe(true);
  account.api.call.mockResolvedValue({ ...entitlement, activeUntil: null });
  await expect(service.restorePurchases(account)).rejects.toThrow(StoreError);
});

test('a device without a store starts without an error, and refuses a purchase', async () => {
  fakeStore.isAvailable = false;
  await restartApp();
  await expect(service.purchasePlan(account, plan)).rejects.toThrow(StoreError);
});
