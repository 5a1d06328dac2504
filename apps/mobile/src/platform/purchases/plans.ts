import type { ProductSubscriptionAndroid, ProductSubscriptionIOS } from 'expo-iap';
import type { PeriodUnit, Plan } from './types';

const UNIT_BY_DESIGNATOR: Record<string, PeriodUnit> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function listAppStorePlans(product: ProductSubscriptionIOS): Plan[] {
  const { id, displayPrice, subscriptionPeriodUnitIOS: unit } = product;
  const count = Number(product.subscriptionPeriodNumberIOS);
  if (!unit || unit === 'empty' || !count) return [];
  return [{ id, productId: id, displayPrice, period: { unit, count } }];
}

/** Play Billing's `RecurrenceMode.INFINITE_RECURRING`. */
const INFINITE_RECURRENCE_MODE = 1;

/** Lists the auto-renewing base plans. Other offers have terms that the paywall does not state. */
export function listGooglePlayPlans(product: ProductSubscriptionAndroid): Plan[] {
  return product.subscriptionOffers.flatMap((offer) => {
    const phase = offer.pricingPhasesAndroid?.pricingPhaseList[0];
    const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(phase?.billingPeriod ?? '') ?? [];
    const unit = UNIT_BY_DESIGNATOR[designator];
    const isBasePlan =
      phase?.recurrenceMode === INFINITE_RECURRENCE_MODE && !offer.installmentPlanDetailsAndroid;
    if (!isBasePlan || !unit || !offer.offerTokenAndroid) return [];
    return {
      id: `${product.id}:${offer.basePlanIdAndroid}`,
      productId: product.id,
      offerToken: offer.offerTokenAndroid,
      displayPrice: phase.formattedPrice,
      period: { unit, count: Number(count) },
    };
  });
}
