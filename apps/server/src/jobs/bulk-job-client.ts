import { DAY_MS, SECOND_MS } from '@storytelling/domain';
import { createProcessClient } from '../child-process';

export interface BulkJobRequest {
  jobName: string;
  payload: unknown;
  attemptCount: number;
}

export type BulkJobClient = ReturnType<typeof createBulkJobClient>;

/** Returns a function that runs a job in `bulk-job.process.ts`, with the settings of the environment. */
export function createBulkJobClient() {
  return createProcessClient<BulkJobRequest, undefined>('bulk-job', {
    idleTimeoutMs: 5 * SECOND_MS,
    callTimeoutMs: DAY_MS,
    isLowPriority: true,
    isTrusted: true,
    environment: { DATABASE_POOL_SIZE: '4' },
  });
}
