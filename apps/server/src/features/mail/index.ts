import type { Feature } from '../../feature';
import { purgeUndeliveredMailJob } from './mail-queue';

export { renderMail, type MailTexts } from './layout';
export { defineMailJob, enqueueMail } from './mail-queue';
export { createUnsubscribeUrl, registerUnsubscribeRoutes, type MailingList } from './unsubscribe';

export const mailFeature: Feature = { jobs: [purgeUndeliveredMailJob] };
