import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task`, never concurrently. Calls share the next run that has not
 * started, so each call resolves after a run that began later than the call.
 */
export function coalesceTask<T>(task: () => Promise<T>): () => Promise<T> {
  const mutex = new Mutex();
  let nextRun: Promise<T> | null = null;
  return () =>
    (nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    }));
}
