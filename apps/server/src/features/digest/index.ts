import type { Feature } from '../../feature';
import { registerUnsubscribeRoutes } from '../mail';
import { digestList, sendDigestMailJob } from './digest-mail';
import { enqueueDigestsJob } from './enqueue-job';

export const digestFeature: Feature = {
  registerRoutes: (api, services) => registerUnsubscribeRoutes(api, services, digestList),
  jobs: [enqueueDigestsJob, sendDigestMailJob],
};
