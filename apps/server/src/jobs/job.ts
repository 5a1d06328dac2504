import type { z } from 'zod';
import { defineStatement, type Connection } from '../database';
import type { ServerServices } from '../services';

interface JobContext {
  /** Aborts on shutdown. */
  signal: AbortSignal;
  /** 1 on the first attempt. */
  attemptCount: number;
}

/** A job runs at least once, so `run` must be idempotent. Payloads hold ids only, never content. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A cron pattern in UTC. One worker runs each occurrence, with an empty payload. */
  schedule?: string;
  /** Lower runs first. The default is 0. */
  priority?: number;
  /** The most that one worker runs at once. A long job sets it, so that it cannot starve the others. */
  maxConcurrency?: number;
  /** The job reads or writes a whole story, which would hold up the event loop of the API. */
  isBulk?: boolean;
  /** The job cannot crash its worker, so an attempt that ends with the worker is not counted. */
  isCrashIsolated?: boolean;
  run(services: ServerServices, payload: Payload, context: JobContext): Promise<void>;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

const enqueueStatement = defineStatement('SELECT enqueue_job($1, $2, $3, $4, $5)');

/** Enqueues `job` as part of the transaction. A waiting job with the same `jobKey` is replaced. */
export async function enqueueJob<Payload>(
  transaction: Connection,
  job: Job<Payload>,
  payload: Payload,
  { jobKey, delayMs = 0 }: { jobKey?: string; delayMs?: number } = {},
): Promise<void> {
  await transaction.execute(enqueueStatement, [
    job.name,
    JSON.stringify(payload),
    jobKey,
    job.priority,
    delayMs,
  ]);
}
