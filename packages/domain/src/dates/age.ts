import { toUtcDate } from './calendar';
import { getYear, type PartialDate } from './partial-date';

export interface Age {
  years: number;
  /** True when the precisions leave open whether that year's birthday had passed. */
  isApproximate: boolean;
}

function getLastDay(date: string, unit: 'day' | 'month' | 'year'): string {
  return toUtcDate(date).endOf(unit).format('YYYY-MM-DD');
}

function subtractYears(endDate: string, startDate: string): number {
  return getYear({ date: endDate }) - getYear({ date: startDate });
}

function countCompletedYears(startDate: string, endDate: string): number {
  return subtractYears(endDate, startDate) - (endDate.slice(5) < startDate.slice(5) ? 1 : 0);
}

/**
 * Returns the age at `target` of a person born at `birth`. Returns null when either is only a
 * decade, or when `target` is not certainly after `birth`.
 */
export function getAgeAtDate(birth: PartialDate, target: PartialDate): Age | null {
  if (birth.datePrecision === 'decade' || target.datePrecision === 'decade') return null;
  const latestBirthDate = getLastDay(birth.date, birth.datePrecision);
  if (target.date <= latestBirthDate) return null;
  const minYears = countCompletedYears(latestBirthDate, target.date);
  const maxYears = countCompletedYears(birth.date, getLastDay(target.date, target.datePrecision));
  return minYears === maxYears
    ? { years: minYears, isApproximate: false }
    : { years: subtractYears(target.date, birth.date), isApproximate: true };
}
