import type { Feature } from '../../feature';
import { registerUnsubscribeRoutes } from '../mail';
import { registerAnswerRoutes } from './answer-routes';
import { registerLinkRoutes } from './link-routes';
import { purgeExpiredLinksJob } from './purge-job';
import { sendQuestionMailJob } from './question-mail';
import { questionList } from './recipients';

export { createLink } from './create-link';
export { authorizeRecipient, hasUnsubscribed } from './recipients';
export { requirePrompt, requireWriteAccess, runAsMember } from './request-checks';

export const answerLinksFeature: Feature = {
  registerRoutes(api, services) {
    registerLinkRoutes(api, services);
    registerAnswerRoutes(api, services);
    registerUnsubscribeRoutes(api, services, questionList);
  },
  jobs: [sendQuestionMailJob, purgeExpiredLinksJob],
};
