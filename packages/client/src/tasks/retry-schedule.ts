import { MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import { createEmitter } from './emitter';
import type { TaskScope } from './task-scope';

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];

interface RetryState {
  failureCount: number;
  isDue: boolean;
  cancelTimer?: () => void;
}

export type RetrySchedule = ReturnType<typeof createRetrySchedule>;

/** Tracks failed attempts by key. After the last delay a key stays failed until `resetAll`. */
export function createRetrySchedule(scope: TaskScope) {
  const states = new Map<string, RetryState>();
  const dueKeys = createEmitter<string>();
  const changedKeys = createEmitter<string>();
  const getFailureCount = (key: string) => states.get(key)?.failureCount ?? 0;

  function reset(key: string): void {
    states.get(key)?.cancelTimer?.();
    if (states.delete(key)) changedKeys.emit(key);
  }

  function recordFailure(key: string): void {
    const delayMs = RETRY_DELAYS_MS[getFailureCount(key)];
    const state: RetryState = { failureCount: getFailureCount(key) + 1, isDue: false };
    states.get(key)?.cancelTimer?.();
    states.set(key, state);
    changedKeys.emit(key);
    if (delayMs === undefined) return;
    state.cancelTimer = scope.schedule(() => {
      state.isDue = true;
      dueKeys.emit(key);
    }, delayMs);
  }

  return {
    recordFailure,
    reset,
    resetAll: () => [...states.keys()].forEach(reset),
    subscribeToDueKeys: dueKeys.subscribe,
    subscribeToChangedKeys: changedKeys.subscribe,
    hasFailures: (key: string) => states.has(key),
    isDue: (key: string) => states.get(key)?.isDue ?? true,
    isExhausted: (key: string) => getFailureCount(key) > RETRY_DELAYS_MS.length,
  };
}
