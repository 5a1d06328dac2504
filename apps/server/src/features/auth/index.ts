import type { Feature } from '../../feature';
import { purgeExpiredCredentialsJob } from './purge-job';
import { registerAuthRoutes } from './routes';

export { registerAccessControl } from './access-control';
export { createSession, findSession } from './sessions';

export const authFeature: Feature = {
  registerRoutes: registerAuthRoutes,
  jobs: [purgeExpiredCredentialsJob],
};
