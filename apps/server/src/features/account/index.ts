import type { Feature } from '../../feature';
import { registerAccountRoutes } from './routes';

export const accountFeature: Feature = { registerRoutes: registerAccountRoutes };
