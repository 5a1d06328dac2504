export { PaywallScreen } from './paywall-screen';
export { PurchaseObserver } from './purchase-observer';
export { SubscriptionSection } from './subscription-section';
export { TrialNotice } from './trial-notice';
