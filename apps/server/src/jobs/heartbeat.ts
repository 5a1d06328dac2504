import { SECOND_MS } from '@storytelling/domain';
import { defineStatement } from '../database';
import type { ServerServices } from '../services';
import type { Job } from './job';
import { waitUnlessAborted } from './wait-unless-aborted';

const HEARTBEATS_PER_TIMEOUT = 4;

const recordStatement = defineStatement(`
  INSERT INTO job_heartbeat (job_id, expires_at)
  SELECT DISTINCT unnest($1::bigint[]), now() + make_interval(secs => $2)
  ON CONFLICT (job_id) DO UPDATE SET expires_at = excluded.expires_at
`);

// A heartbeat per job, not per worker, also finds a job whose fetch response was lost.
const unlockStatement = defineStatement<{ jobIds: string[] }>(`
  WITH expired AS (DELETE FROM job_heartbeat WHERE expires_at < now())
  SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by)), array_agg(id) AS "jobIds"
  FROM graphile_worker.jobs
  WHERE locked_at < now() - make_interval(secs => $1)
    AND id NOT IN (SELECT job_id FROM job_heartbeat WHERE expires_at >= now())
  HAVING count(*) > 0
`);

// Counted attempts lengthen the delay after the next failure exponentially, and the 25th is the last.
// The delay here still spaces the attempts, in case the job does take its worker down.
const refundAttemptStatement = defineStatement(`
  SELECT graphile_worker.reschedule_jobs(
    ARRAY[id], attempts := greatest(attempts - 1, 0),
    run_at := now() + least((now() - created_at) / 10, interval '10 minutes')
  )
  FROM graphile_worker.jobs WHERE id = ANY ($1) AND task_identifier = ANY ($2)
`);

/**
 * Until `signal` aborts, records that `runningJobs` are alive, and returns to the queue the jobs of
 * any worker that has stopped doing so. graphile-worker alone would keep them locked for 4 hours.
 */
export async function sendHeartbeats(
  { config, database, logger }: ServerServices,
  jobs: readonly Job[],
  runningJobs: ReadonlySet<{ id: string }>,
  signal: AbortSignal,
): Promise<void> {
  const timeoutSec = config.JOB_HEARTBEAT_TIMEOUT_SEC;
  const isolatedJobNames = jobs.filter((job) => job.isCrashIsolated).map(({ name }) => name);
  while (!signal.aborted) {
    try {
      await database.execute(recordStatement, [[...runningJobs].map(({ id }) => id), timeoutSec]);
      await database.runAsSystem(async ({ execute }) => {
        const [unlocked] = await execute(unlockStatement, [timeoutSec]);
        if (unlocked) await execute(refundAttemptStatement, [unlocked.jobIds, isolatedJobNames]);
      });
    } catch (error) {
      logger.warn({ err: error }, 'Job heartbeat failed');
    }
    await waitUnlessAborted((timeoutSec * SECOND_MS) / HEARTBEATS_PER_TIMEOUT, signal);
  }
}
