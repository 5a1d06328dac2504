import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { executeMaintenanceStatement } from '../../dev/postgres';
import { startServerForFile } from '../../test/server-for-file';
import { defineJob, enqueueJob, startWorker } from '.';

const TIMEOUT_MS = 30_000;
const server = await startServerForFile({
  settings: { PROCESS_ROLE: 'api', JOB_HEARTBEAT_TIMEOUT_SEC: '2', LOG_LEVEL: 'silent' },
});
const queryRows = async (text) => (await server.database.pool.query(text)).rows;

/** A job that records each start, and ends once `unblock` has been called. */
function createBlockedJob(name, options = {}) {
  const startedIndexes = [];
  const controller = new AbortController();
  const unblocked = once(controller.signal, 'abort');
  const job = defineJob({
    name,
    payloadSchema: z.object({ index: z.int() }),
    async run(_services, { index }) {
      startedIndexes.push(index);
      await unblocked;
    },
    ...options,
  });
  async function enqueue(count) {
    for (let index = 0; index < count; index += 1)
      await enqueueJob(server.database, job, { index });
  }
  const listRows = (condition = 'true') =>
    queryRows(
      `SELECT id FROM graphile_worker.jobs WHERE task_identifier = '${name}' AND ${condition}`,
    );
  return { job, startedIndexes, enqueue, listRows, unblock: () => controller.abort() };
}

async function startTestWorker(...testJobs) {
  const worker = await startWorker(
    server.services,
    testJobs.map(({ job }) => job),
  );
  onTestFinished(async () => {
    for (const { unblock } of testJobs) unblock();
    await worker.stop();
  });
}

const waitForLength = (getList, length) =>
  vi.waitFor(async () => expect(await getList()).toHaveLength(length), TIMEOUT_MS);

test('a backlog of long jobs stays within maxConcurrency and lets later jobs run', async () => {
  const longJob = createBlockedJob('long', { maxConcurrency: 2 });
  const shortJob = createBlockedJob('short');
  shortJob.unblock();
  await longJob.enqueue(12);
  await startTestWorker(longJob, shortJob);
  await shortJob.enqueue(10);
  await waitForLength(() => shortJob.startedIndexes, 10);
  expect(longJob.startedIndexes).toEqual([0, 1]);
  longJob.unblock();
  await waitForLength(() => longJob.startedIndexes, 12);
});

test("a dead worker's job runs again, and a live worker's long job does not", async () => {
  const [orphanedJob, liveJob] = [createBlockedJob('orphaned'), createBlockedJob('live')];
  await orphanedJob.enqueue(1);
  await queryRows(`UPDATE graphile_worker._private_jobs SET locked_by = 'dead', locked_at = now()`);
  await liveJob.enqueue(1);
  await startTestWorker(orphanedJob, liveJob);
  await waitForLength(() => orphanedJob.startedIndexes, 1);
  await waitForLength(() => liveJob.listRows(`locked_at < now() - interval '4 seconds'`), 1);
  expect(liveJob.startedIndexes).toEqual([0]);
});

test('a crash-isolated job runs although every attempt so far ended with its worker', async () => {
  const isolatedJob = createBlockedJob('isolated', { isCrashIsolated: true });
  await isolatedJob.enqueue(1);
  await queryRows(
    `UPDATE graphile_worker._private_jobs SET locked_by = 'dead', locked_at = now() - interval '1 minute', attempts = max_attempts`,
  );
  await startTestWorker(isolatedJob);
  await waitForLength(() => isolatedJob.startedIndexes, 1);
});

test('an interrupted crash-isolated job waits at most 10 minutes, whatever its age', async () => {
  const restoredJob = createBlockedJob('restored', { isCrashIsolated: true });
  await restoredJob.enqueue(1);
  await queryRows(
    `UPDATE graphile_worker._private_jobs SET locked_by = 'dead', locked_at = now() - interval '30 days', created_at = now() - interval '30 days'`,
  );
  await startTestWorker(restoredJob);
  await waitForLength(() => restoredJob.listRows('locked_at IS NULL'), 1);
  expect(
    await restoredJob.listRows(`run_at - now() BETWEEN '9 minutes' AND '10 minutes'`),
  ).toHaveLength(1);
});

test.each([
  ['recording an outcome', '_private_jobs', true],
  ['its first fetch', '_private_tasks', false],
])(
  'the worker survives losing its connections during %s',
  async (_phase, table, isStartedFirst) => {
    const testJob = createBlockedJob(`interrupted${table}`);
    await testJob.enqueue(8);
    if (isStartedFirst) {
      await startTestWorker(testJob);
      await waitForLength(() => testJob.startedIndexes, 4);
    }
    // The table lock holds the worker's statement in flight until its connection is cut.
    const lockClient = await server.database.pool.connect();
    await lockClient.query(`BEGIN; LOCK graphile_worker.${table} IN EXCLUSIVE MODE`);
    testJob.unblock();
    if (!isStartedFirst) await startTestWorker(testJob);
    const ownSessions = `pg_stat_activity WHERE datname = '${lockClient.database}'`;
    await waitForLength(
      () => queryRows(`SELECT FROM ${ownSessions} AND wait_event_type = 'Lock' LIMIT 1`),
      1,
    );
    await executeMaintenanceStatement(
      `SELECT pg_terminate_backend(pid) FROM (SELECT pid FROM ${ownSessions} ORDER BY state) AS session`,
    );
    lockClient.release(true);

    await waitForLength(testJob.listRows, 0);
    expect(new Set(testJob.startedIndexes).size).toBe(8);
  },
);
