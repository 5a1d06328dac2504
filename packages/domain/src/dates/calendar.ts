import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { PartialDate } from './partial-date';

dayjs.extend(utc);

/** Represents the calendar date `date` in UTC, so that the device's time zone cannot shift it. */
export function toUtcDate(date: string): Dayjs {
  return dayjs.utc(date);
}

/** Returns `YYYY-MM-DD`, or null when the one-based `month` or `day` does not exist in `year`. */
function createCalendarDate(year: number, month = 1, day = 1): string | null {
  const utcDate = new Date(Date.UTC(year, month - 1, day));
  const exists =
    utcDate.getUTCFullYear() === year &&
    utcDate.getUTCMonth() === month - 1 &&
    utcDate.getUTCDate() === day;
  return exists ? utcDate.toISOString().slice(0, 10) : null;
}

/** Returns the date up to its first undefined part, or null when it does not exist. */
export function createPartialDate(year: number, month?: number, day?: number): PartialDate | null {
  const date = createCalendarDate(year, month, month === undefined ? 1 : day);
  if (date === null) return null;
  if (month === undefined) return { date, datePrecision: 'year' };
  return { date, datePrecision: day === undefined ? 'month' : 'day' };
}
