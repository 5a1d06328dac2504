import type { Feature } from '../../feature';
import { registerCodeRoutes } from './code-routes';
import { registerDeviceRoutes } from './device-routes';
import { purgeExpiredCredentialsJob } from './purge-job';

export { registerAccessControl } from './access-control';
export { deleteCodes } from './codes';
export { createSession, findSession } from './sessions';

export const authFeature: Feature = {
  registerRoutes(api, services) {
    registerCodeRoutes(api, services);
    registerDeviceRoutes(api, services);
  },
  jobs: [purgeExpiredCredentialsJob],
};
