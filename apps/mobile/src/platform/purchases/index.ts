export { createEntitlementService } from './entitlement-service';
export { StoreError } from './store-error';
export type * from './types';
