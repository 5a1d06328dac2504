import { serveRequests } from './child-process';
import { parseConfig } from './config';
import { features } from './features';
import type { BulkJobRequest } from './jobs';
import { createServices } from './services';

const services = createServices(parseConfig(process.env));

serveRequests(async ({ jobName, payload, attemptCount }: BulkJobRequest) => {
  const job = features.flatMap(({ jobs = [] }) => jobs).find(({ name }) => name === jobName);
  if (!job) throw new RangeError(`No job has the name ${jobName}`);
  try {
    // On shutdown the worker kills this process, so the signal never aborts.
    await job.run(services, payload, { signal: new AbortController().signal, attemptCount });
  } catch (error) {
    // The error reaches the worker without its codes.
    services.logger.warn({ err: error, jobName }, 'Bulk job failed');
    throw error;
  }
});
