import { SECOND_MS } from '@storytelling/domain';
import type { TaskScope } from './task-scope';

/** A timer whose delay doubles from 1 s to `maxDelayMs` with each `start`, until `reset`. */
export function createBackoffTimer(scope: TaskScope, maxDelayMs: number, callback: () => void) {
  let delayMs = SECOND_MS;
  let cancelTimer: (() => void) | null = null;
  return {
    /** Has no effect while the timer is running. */
    start: (): void => {
      cancelTimer ??= scope.schedule(() => {
        cancelTimer = null;
        delayMs = Math.min(delayMs * 2, maxDelayMs);
        callback();
      }, delayMs);
    },
    reset: (): void => {
      cancelTimer?.();
      cancelTimer = null;
      delayMs = SECOND_MS;
    },
  };
}
