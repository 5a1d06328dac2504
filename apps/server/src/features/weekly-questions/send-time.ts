import { DAY_MS, MINUTE_MS, QUESTION_SEND_HOUR, toTimestamp } from '@storytelling/domain';

/** Every time zone's offset is a multiple of this. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;
/** Neither a changed day nor a question that was sent late brings the next one closer than this. */
const MIN_SEND_INTERVAL_MS = 4 * DAY_MS;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

interface ScheduleTiming {
  weekday: number;
  timeZone: string;
  lastSentAt?: string | null;
}

/** The first instant after `nowMs` at which it is QUESTION_SEND_HOUR on `weekday` in `timeZone`. */
export function computeNextSendTime(
  { weekday, timeZone, lastSentAt }: ScheduleTiming,
  nowMs: number,
): string {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  const isSendTime = (timeMs: number) => {
    const parts = new Map(format.formatToParts(timeMs).map(({ type, value }) => [type, value]));
    return (
      parts.get('weekday') === WEEKDAY_NAMES[weekday] &&
      Number(parts.get('hour')) === QUESTION_SEND_HOUR &&
      Number(parts.get('minute')) * MINUTE_MS < OFFSET_STEP_MS
    );
  };
  const earliestMs = Math.max(
    nowMs,
    lastSentAt ? Date.parse(lastSentAt) + MIN_SEND_INTERVAL_MS : 0,
  );
  let timeMs = (Math.floor(earliestMs / OFFSET_STEP_MS) + 1) * OFFSET_STEP_MS;
  while (!isSendTime(timeMs)) timeMs += OFFSET_STEP_MS;
  return toTimestamp(timeMs);
}
