import type { Feature } from '../../feature';
import { purgeDeletedRowsJob } from './purge-job';
import { registerHistoryRoutes } from './routes';

export const historyFeature: Feature = {
  registerRoutes: registerHistoryRoutes,
  jobs: [purgeDeletedRowsJob],
};
