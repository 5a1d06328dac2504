import { expect, vi } from 'vitest';
import type { Database } from '../src/database';

const TIMEOUT_MS = 50_000;

/** Waits until every job that is due has run. */
export function waitUntilQueueIsIdle({ pool }: Database) {
  const query = 'SELECT task_identifier FROM graphile_worker.jobs WHERE run_at <= now()';
  return vi.waitFor(async () => expect((await pool.query(query)).rows).toEqual([]), TIMEOUT_MS);
}

/** Resolves, once a job has failed, to its error message and a function that retries it at once. */
export async function waitForFailedJob({ pool }: Database) {
  const { id, last_error } = await vi.waitUntil(async () => {
    const query = `SELECT * FROM graphile_worker.jobs WHERE last_error IS NOT NULL AND run_at > now()`;
    return (await pool.query(query)).rows[0];
  }, TIMEOUT_MS);
  return {
    message: last_error,
    retry: () => pool.query('SELECT graphile_worker.reschedule_jobs($1, run_at := now())', [[id]]),
  };
}
