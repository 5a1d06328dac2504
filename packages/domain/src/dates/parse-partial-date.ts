import { MIN_YEAR } from '../limits';
import { createPartialDate, toUtcDate } from './calendar';
import { getLocaleConventions } from './locale-conventions';
import type { PartialDate } from './partial-date';
import { tokenizeDate, type DateToken } from './tokenize-date';

const MAX_DATE_TEXT_LENGTH = 200;

export type DateFailureReason =
  | 'empty'
  /** "30 February 1941", "13/13/1941". */
  | 'impossible_date'
  /** "3/4/41", "the 70s". */
  | 'two_digit_year'
  /** The year is before MIN_YEAR. */
  | 'year_too_early'
  /** "3 March". */
  | 'missing_year'
  /** "1968-1970", "before 1950". */
  | 'date_range'
  /** "Friday, 3 March 1941", which was a Monday. */
  | 'weekday_mismatch'
  | 'unrecognized';

export type DateParseResult =
  ({ ok: true } & PartialDate) | { ok: false; reason: DateFailureReason };

type DateParts = [year: number, month?: number, day?: number];

/** Assigns `tokens` to year, month and day, or returns null when they form no known layout. */
function orderParts(tokens: DateToken[], locale: string): DateParts | null {
  const [first = 0, second = 0, third = 0] = tokens.map(({ value }) => value);
  switch (tokens.map(({ kind }) => kind).join(' ')) {
    case 'year':
      return [first];
    case 'month year':
    case 'number year':
      return [second, first];
    case 'year month':
    case 'year number':
      return [first, second];
    case 'year number number':
    case 'year month number':
    case 'year month day':
      return [first, second, third];
    case 'year number month':
    case 'year day month':
      return [first, third, second];
    case 'month number year':
    case 'month day year':
    case 'number day year':
      return [third, first, second];
    case 'number month year':
    case 'day month year':
    case 'day number year':
      return [third, second, first];
    case 'number number year': {
      const isMonthFirst =
        second > 12 || (first <= 12 && getLocaleConventions(locale).isNumericMonthFirst);
      return isMonthFirst ? [third, first, second] : [third, second, first];
    }
    default:
      return null;
  }
}

/** Names the cause for `tokens` that form no known layout. */
function diagnoseTokens(tokens: DateToken[], isDecade: boolean): DateFailureReason {
  const countKind = (kind: DateToken['kind']) =>
    tokens.filter((token) => token.kind === kind).length;
  if (tokens.length === 0 || countKind('unknown') > 0) return 'unrecognized';
  const yearCount = countKind('year') + countKind('shortYear');
  if (countKind('range') > 0) return tokens.length > 1 ? 'date_range' : 'unrecognized';
  if (yearCount > 1 || countKind('month') > 1) return 'date_range';
  if (countKind('year') > 0 || tokens.length > 3) {
    return countKind('month') > 0 ? 'date_range' : 'unrecognized';
  }
  const hasShortYear =
    isDecade ||
    yearCount > 0 ||
    tokens.length === 3 ||
    tokens.some(({ kind, value }) => kind === 'number' && (value > 31 || tokens.length === 1));
  return hasShortYear ? 'two_digit_year' : 'missing_year';
}

function interpretTokens(tokens: DateToken[], locale: string): PartialDate | DateFailureReason {
  const isDecade = tokens.some(({ kind }) => kind === 'decade');
  const partTokens = tokens.filter(({ kind }) => kind !== 'decade' && kind !== 'weekday');
  const parts = orderParts(partTokens, locale);
  if (parts === null) return diagnoseTokens(partTokens, isDecade);

  const [year, month, day] = parts;
  if (year < MIN_YEAR) return 'year_too_early';
  const partialDate = createPartialDate(year, month, day);
  if (partialDate === null) {
    // "1968-69" abbreviates two years.
    const isYearRange =
      partTokens[0]?.kind === 'year' && day === undefined && (month ?? 0) > year % 100;
    return isYearRange ? 'date_range' : 'impossible_date';
  }
  if (isDecade) {
    const isDecadeStart = month === undefined && year % 10 === 0;
    return isDecadeStart ? { ...partialDate, datePrecision: 'decade' } : 'unrecognized';
  }
  const hasWeekdayMismatch =
    day !== undefined &&
    tokens.some(
      ({ kind, value }) => kind === 'weekday' && value !== toUtcDate(partialDate.date).day(),
    );
  return hasWeekdayMismatch ? 'weekday_mismatch' : partialDate;
}

/**
 * Reads a date as people type it, in English or Spanish. The BCP 47 `locale` decides only the
 * order of a numeric day and month that are valid in both orders.
 */
export function parsePartialDate(text: string, locale: string): DateParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, reason: 'empty' };
  if (trimmedText.length > MAX_DATE_TEXT_LENGTH) return { ok: false, reason: 'unrecognized' };
  const result = interpretTokens(tokenizeDate(trimmedText), locale);
  return typeof result === 'string' ? { ok: false, reason: result } : { ok: true, ...result };
}

/** Returns the date in `text` if it is the same whichever of day and month comes first. */
export function parseUnambiguousDate(text: string): PartialDate | null {
  if (text.length > MAX_DATE_TEXT_LENGTH) return null;
  const tokens = tokenizeDate(text);
  const monthFirst = interpretTokens(tokens, 'en-US');
  const dayFirst = interpretTokens(tokens, 'en-GB');
  if (typeof monthFirst === 'string' || typeof dayFirst === 'string') return null;
  return monthFirst.date === dayFirst.date ? dayFirst : null;
}
