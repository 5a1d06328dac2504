import { setTimeout } from 'node:timers/promises';

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
}
