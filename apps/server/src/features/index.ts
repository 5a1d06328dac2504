import type { Feature } from '../feature';
import { accountFeature } from './account';
import { authFeature } from './auth';
import { feedbackFeature } from './feedback';
import { healthFeature } from './health';
import { membersFeature } from './members';
import { realtimeFeature } from './realtime';
import { syncFeature } from './sync';
import { webAppFeature } from './web-app';

export const features: readonly Feature[] = [
  accountFeature,
  authFeature,
  feedbackFeature,
  healthFeature,
  membersFeature,
  realtimeFeature,
  syncFeature,
  webAppFeature,
];
