export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch, as `Date.now`. */
  now: () => number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Formats `epochMs` in the canonical UTC form, whose string order is its time order. */
export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
