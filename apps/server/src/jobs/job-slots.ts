import { Mutex } from 'async-mutex';
import type { WorkerEvents } from 'graphile-worker';
import type { Job } from './job';

/** Slots that jobs with a `maxConcurrency` can never fill. */
const SHARED_SLOT_COUNT = 4;

/**
 * Returns the runner options that enforce each job's `maxConcurrency`. A queued job carries its
 * name as a flag, and the worker skips the names that are at their limit.
 */
export function createSlotOptions(
  jobs: readonly Job[],
  runningJobs: ReadonlySet<{ name: string }>,
  events: WorkerEvents,
) {
  // Concurrent fetches would all see the same free slot.
  const fetchMutex = new Mutex();
  const releaseMutex = () => fetchMutex.release();
  events.on('job:start', releaseMutex);
  events.on('worker:getJob:empty', releaseMutex);
  events.on('worker:getJob:error', releaseMutex);

  const isAtLimit = ({ name, maxConcurrency = Infinity }: Job) =>
    [...runningJobs].filter((job) => job.name === name).length >= maxConcurrency;

  return {
    concurrency: jobs.reduce((sum, job) => sum + (job.maxConcurrency ?? 0), SHARED_SLOT_COUNT),
    forbiddenFlags: async () => {
      await fetchMutex.acquire();
      return jobs.filter(isAtLimit).map(({ name }) => name);
    },
  };
}
