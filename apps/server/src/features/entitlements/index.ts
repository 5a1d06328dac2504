import type { Feature } from '../../feature';
import { grantAccessCommand } from './grant-access';
import { checkPurchaseJob, schedulePurchaseChecksJob } from './jobs';
import { registerEntitlementRoutes } from './routes';

export const entitlementsFeature: Feature = {
  registerRoutes: registerEntitlementRoutes,
  jobs: [checkPurchaseJob, schedulePurchaseChecksJob],
  commands: [grantAccessCommand],
};
