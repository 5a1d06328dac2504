import type { Feature } from '../../feature';
import { sendPauseMailJob } from './pause-mail';
import { registerScheduleRoutes } from './routes';
import { enqueueWeeklyQuestionsJob, sendWeeklyQuestionJob } from './send-jobs';

export const weeklyQuestionsFeature: Feature = {
  registerRoutes: registerScheduleRoutes,
  jobs: [enqueueWeeklyQuestionsJob, sendWeeklyQuestionJob, sendPauseMailJob],
};
