import type { SqlConnection } from '@storytelling/client';

const IDLE_INTERVAL_MS = 250;
const IDLE_TIMEOUT_MS = 4_000;

/** Observes SQL calls, so that a tab can finish its queued writes before it unloads. */
export function createDatabaseActivity() {
  let startedCallCount = 0;
  let finishedCallCount = 0;

  function trackCall<T>(call: Promise<T>): Promise<T> {
    startedCallCount += 1;
    return call.finally(() => (finishedCallCount += 1));
  }

  return {
    trackConnection: (connection: SqlConnection): SqlConnection => ({
      execute: (statements) => trackCall(connection.execute(statements)),
      run: (statement, parameters) => trackCall(connection.run(statement, parameters)),
      selectAll: (statement, parameters) => trackCall(connection.selectAll(statement, parameters)),
      close: connection.close,
    }),
    /** Resolves after an interval in which no call ran, or at the timeout during a long sync. */
    async waitUntilIdle(): Promise<void> {
      const deadlineMs = performance.now() + IDLE_TIMEOUT_MS;
      let previousFinishedCount;
      do {
        previousFinishedCount = finishedCallCount;
        await new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS));
      } while (startedCallCount > previousFinishedCount && performance.now() < deadlineMs);
    },
  };
}
