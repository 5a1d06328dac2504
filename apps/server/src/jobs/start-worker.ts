import { availableParallelism } from 'node:os';
import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import type { ServerServices } from '../services';
import type { Job } from './job';

export async function startWorker(services: ServerServices, jobs: readonly Job[]) {
  const createTask =
    (job: Job): Task =>
    async (payload, helpers) => {
      try {
        await job.run(services, job.payloadSchema.parse(payload), {
          signal: helpers.abortSignal,
          attemptCount: helpers.job.attempts,
        });
      } catch (error) {
        services.logger.error(
          { err: error, jobName: job.name, jobId: helpers.job.id },
          'Job failed',
        );
        throw error;
      }
    };
  const runner = await run({
    pgPool: services.database.pool,
    concurrency: availableParallelism(),
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  return { stop: () => runner.stop() };
}
