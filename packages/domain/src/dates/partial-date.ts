import { z } from 'zod';
import { MIN_YEAR } from '../limits';

export const DATE_PRECISIONS = ['day', 'month', 'year', 'decade'] as const;
export const datePrecisionSchema = z.enum(DATE_PRECISIONS);
export type DatePrecision = z.infer<typeof datePrecisionSchema>;

/** A `YYYY-MM-DD` string. It is never converted to a local `Date`, so no time zone shifts it. */
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= `${MIN_YEAR}-01-01`, `Year is before MIN_YEAR (${MIN_YEAR})`);

export interface PartialDate {
  /** The first day of the period that `datePrecision` names. */
  date: string;
  datePrecision: DatePrecision;
}

/** Returns the first day of the `datePrecision` period that contains `date`. */
export function truncateDate(date: string, datePrecision: DatePrecision): string {
  switch (datePrecision) {
    case 'day':
      return date;
    case 'month':
      return `${date.slice(0, 7)}-01`;
    case 'year':
      return `${date.slice(0, 4)}-01-01`;
    case 'decade':
      return `${date.slice(0, 3)}0-01-01`;
  }
}

export function getYear({ date }: Pick<PartialDate, 'date'>): number {
  return Number(date.slice(0, 4));
}
