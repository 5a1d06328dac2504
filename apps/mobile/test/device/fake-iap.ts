// Stands in for expo-iap, with its faults: events fire twice, also for unpaid purchases.
import { Platform } from 'react-native';

export const ErrorCode = {
  AlreadyOwned: 'already-owned',
  DeferredPayment: 'deferred-payment',
  Pending: 'pending',
  UserCancelled: 'user-cancelled',
};

const PRODUCTS = [
  { id: 'monthly', price: '4,99 €', unit: 'month', billingPeriod: 'P1M' },
  { id: 'yearly', price: '39,99 €', unit: 'year', billingPeriod: 'P1Y' },
];

const purchaseListeners = new Set();
const errorListeners = new Set();

export const fakeStore = {
  purchases: [],
  /** A `purchaseState`, or the error code with which the next purchase fails. */
  nextResult: 'purchased',
  isAvailable: true,
  resetState() {
    Object.assign(fakeStore, { purchases: [], nextResult: 'purchased', isAvailable: true });
    requestPurchase.mockClear();
    finishTransaction.mockClear();
  },
  addPurchase(fields = {}) {
    const id = `transaction-${fakeStore.purchases.length}`;
    const defaults = { productId: 'yearly', purchaseState: 'purchased', isFinished: false };
    const purchase = { id, purchaseToken: `token-of-${id}`, ...defaults, ...fields };
    fakeStore.purchases.push(purchase);
    return purchase;
  },
  emitPurchase(purchase) {
    for (const listener of [...purchaseListeners, ...purchaseListeners]) listener({ ...purchase });
  },
};

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function createProduct({ id, price, unit, billingPeriod }) {
  const product = { id, type: 'subs', platform: Platform.OS };
  if (Platform.OS === 'ios') {
    const period = { subscriptionPeriodUnitIOS: unit, subscriptionPeriodNumberIOS: '1' };
    return { ...product, ...period, displayPrice: price };
  }
  const recurringPhase = { billingPeriod, formattedPrice: price, recurrenceMode: 1 };
  const freePhase = { billingPeriod: 'P1W', formattedPrice: 'Free', recurrenceMode: 2 };
  const createOffer = (name, pricingPhaseList) => ({
    basePlanIdAndroid: 'base',
    offerTokenAndroid: `${id}-${name}`,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  const subscriptionOffers = [
    createOffer('promotion', [freePhase, recurringPhase]),
    createOffer('base', [recurringPhase]),
  ];
  return { ...product, displayPrice: 'Free', subscriptionOffers };
}

export const purchaseUpdatedListener = (listener) => addListener(purchaseListeners, listener);
export const purchaseErrorListener = (listener) => addListener(errorListeners, listener);
export const restorePurchases = async () => undefined;

export async function initConnection() {
  if (!fakeStore.isAvailable) throw new Error('Billing is unavailable');
  return true;
}

export const fetchProducts = async ({ skus }) =>
  PRODUCTS.filter(({ id }) => skus.includes(id)).map(createProduct);

export const requestPurchase = jest.fn(async ({ request }) => {
  const { nextResult } = fakeStore;
  const productId = Platform.OS === 'ios' ? request.apple.sku : request.google.skus[0];
  if (nextResult === 'purchased' || nextResult === 'pending')
    fakeStore.emitPurchase(fakeStore.addPurchase({ productId, purchaseState: nextResult }));
  else errorListeners.forEach((listener) => listener({ code: nextResult }));
  return [];
});

export const finishTransaction = jest.fn(async ({ purchase }) => {
  fakeStore.purchases.find(({ id }) => id === purchase.id).isFinished = true;
});

export const getAvailablePurchases = async () =>
  fakeStore.purchases.map((purchase) => ({
    ...purchase,
    ...(Platform.OS === 'android' && { isAcknowledgedAndroid: purchase.isFinished }),
  }));

export async function getPendingTransactionsIOS() {
  if (Platform.OS !== 'ios') throw new Error('getPendingTransactionsIOS requires iOS');
  return fakeStore.purchases.filter(({ isFinished }) => !isFinished);
}
