import { DAY_MS, toTimestamp } from '@storytelling/domain';

const WEEK_MS = 7 * DAY_MS;
/** Sunday at 16:00 UTC, which is daytime in the Americas and in Europe all year. */
const FIRST_PERIOD_END_MS = Date.UTC(1970, 0, 4, 16);

/** The latest week that has ended by `timeMs`. */
export function getDigestPeriod(timeMs: number) {
  const endMs = timeMs - ((timeMs - FIRST_PERIOD_END_MS) % WEEK_MS);
  return { startsAt: toTimestamp(endMs - WEEK_MS), endsAt: toTimestamp(endMs) };
}
