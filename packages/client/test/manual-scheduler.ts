/** A `Scheduler` whose timers fire only when a test advances it. */
export function createManualScheduler() {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let nowMs = 0;

  return {
    schedule(callback: () => void, delayMs: number) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Fires the timers due within `durationMs` in order, and awaits `afterTimer` after each. */
    async advanceTime(durationMs: number, afterTimer: () => Promise<void>) {
      const endMs = nowMs + durationMs;
      for (;;) {
        const [timer] = [...timers].sort((left, right) => left.dueMs - right.dueMs);
        if (!timer || timer.dueMs > endMs) break;
        timers.delete(timer);
        nowMs = timer.dueMs;
        timer.callback();
        await afterTimer();
      }
      nowMs = endMs;
    },
  };
}
