import type { Feature } from '../../feature';
import { registerRealtimeRoutes } from './routes';

export const realtimeFeature: Feature = { registerRoutes: registerRealtimeRoutes };
