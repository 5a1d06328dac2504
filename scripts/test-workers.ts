import { availableParallelism } from 'node:os';

/** Each worker holds connection pools, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;

/** The extra worker uses the time that the others spend waiting for the disk and for timers. */
export const TEST_WORKER_COUNT = Math.min(availableParallelism() + 1, MAX_WORKER_COUNT);
