import { getYear, type Memory } from '@storytelling/domain';

/** Returns "1971–1973" or "1971", or '' if no date is more precise than a decade. */
export function formatYearRange(memories: Pick<Memory, 'date' | 'datePrecision'>[]): string {
  const years = memories
    .flatMap(({ date, datePrecision }) =>
      date && datePrecision !== 'decade' ? getYear({ date }) : [],
    )
    .sort();
  return [...new Set([years[0], years.at(-1)])].join('–');
}
