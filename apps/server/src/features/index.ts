import type { Feature } from '../feature';
import { accountFeature } from './account';
import { answerLinksFeature } from './answer-links';
import { appLinksFeature } from './app-links';
import { archiveFeature } from './archive';
import { authFeature } from './auth';
import { backupFeature } from './backup';
import { bookFeature } from './book';
import { crashReportsFeature } from './crash-reports';
import { digestFeature } from './digest';
import { entitlementsFeature } from './entitlements';
import { erasureFeature } from './erasure';
import { exportsFeature } from './exports';
import { feedbackFeature } from './feedback';
import { healthFeature } from './health';
import { historyFeature } from './history';
import { mailFeature } from './mail';
import { mapFeature } from './map';
import { mediaFeature } from './media';
import { membersFeature } from './members';
import { placesFeature } from './places';
import { realtimeFeature } from './realtime';
import { syncFeature } from './sync';
import { transcriptsFeature } from './transcripts';
import { webAppFeature } from './web-app';
import { weeklyQuestionsFeature } from './weekly-questions';

export const features: readonly Feature[] = [
  accountFeature,
  answerLinksFeature,
  appLinksFeature,
  archiveFeature,
  authFeature,
  backupFeature,
  bookFeature,
  crashReportsFeature,
  digestFeature,
  entitlementsFeature,
  erasureFeature,
  exportsFeature,
  feedbackFeature,
  healthFeature,
  historyFeature,
  mailFeature,
  mapFeature,
  mediaFeature,
  membersFeature,
  placesFeature,
  realtimeFeature,
  syncFeature,
  transcriptsFeature,
  webAppFeature,
  weeklyQuestionsFeature,
];
