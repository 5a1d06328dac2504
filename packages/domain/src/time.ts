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

/** Formats `durationSec` as `4:12` or `1:04:12`. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
