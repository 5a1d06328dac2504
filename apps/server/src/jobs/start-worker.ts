import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@storytelling/domain';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import { serializeError } from '../logger';
import type { ServerServices } from '../services';
import { sendHeartbeats } from './heartbeat';
import type { Job } from './job';
import { createSlotOptions } from './job-slots';
import { waitUnlessAborted } from './wait-unless-aborted';

const RESTART_DELAY_MS = SECOND_MS;

type RunningJobs = Set<{ id: string; name: string }>;

function createTask(services: ServerServices, job: Job, runningJobs: RunningJobs): Task {
  return async (storedPayload, helpers) => {
    const runningJob = { id: helpers.job.id, name: job.name };
    runningJobs.add(runningJob);
    try {
      const payload = job.payloadSchema.parse(storedPayload);
      const [signal, attemptCount] = [helpers.abortSignal, helpers.job.attempts];
      await (job.isBulk && services.runBulkJob
        ? services.runBulkJob({ jobName: job.name, payload, attemptCount }, signal)
        : job.run(services, payload, { signal, attemptCount }));
    } catch (error) {
      const details = { err: error, jobName: job.name, jobId: runningJob.id };
      if (helpers.abortSignal.aborted) services.logger.info(details, 'Job interrupted');
      else services.logger.error(details, 'Job failed');
      // The queue stores the message, which can outlive the story or account that it quotes.
      throw new Error(JSON.stringify(serializeError(error)), { cause: error });
    } finally {
      runningJobs.delete(runningJob);
    }
  };
}

/** `stop` rejects when the runner is stopping already. `runner.promise` reports the end. */
const requestStop = (runner: Runner) => void runner.stop().catch(() => undefined);

async function startRunner(
  services: ServerServices,
  jobs: readonly Job[],
  runningJobs: RunningJobs,
) {
  const events: WorkerEvents = new EventEmitter();
  const runner = await run({
    ...createSlotOptions(jobs, runningJobs, events),
    events,
    pgPool: services.database.pool,
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, createTask(services, job, runningJobs)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    // With batching, a failure to record a job's outcome stops the runner instead of the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  // graphile-worker caches a failure of its first fetch, and then never fetches a job.
  const stopRunner = () => requestStop(runner);
  const confirmFetch = () => events.off('worker:getJob:error', stopRunner);
  events.once('worker:getJob:error', stopRunner);
  events.once('worker:getJob:empty', confirmFetch);
  events.once('job:start', confirmFetch);
  return runner;
}

/** Runs `jobs` until `stop`. A runner that ends after a database failure is started again. */
export async function startWorker(services: ServerServices, jobs: readonly Job[]) {
  const runningJobs: RunningJobs = new Set();
  const shutdown = new AbortController();
  const heartbeatShutdown = new AbortController();
  let runner = await startRunner(services, jobs, runningJobs);

  async function superviseRunner(): Promise<void> {
    for (;;) {
      await runner.promise;
      await waitUnlessAborted(RESTART_DELAY_MS, shutdown.signal);
      if (shutdown.signal.aborted) return;
      try {
        runner = await startRunner(services, jobs, runningJobs);
        services.logger.warn('Job runner restarted');
      } catch (error) {
        services.logger.warn({ err: error }, 'Job runner failed to restart');
      }
      if (shutdown.signal.aborted) requestStop(runner);
    }
  }

  const stopped = Promise.all([
    superviseRunner().finally(() => heartbeatShutdown.abort()),
    sendHeartbeats(services, jobs, runningJobs, heartbeatShutdown.signal),
  ]);
  return {
    async stop(): Promise<void> {
      shutdown.abort();
      requestStop(runner);
      await stopped;
    },
  };
}
