import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  DATE_PRECISIONS,
  formatPartialDate,
  getAgeAtDate,
  parsePartialDate,
  truncateDate,
} from '.';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const LOCALES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter((region) => regionNames.of(region))
  .concat('001', '150', '419')
  .flatMap((region) => [`en-${region}`, `es-${region}`]);

const partialDateArbitrary = fc
  .tuple(
    fc.date({ min: new Date('1500-01-01'), max: new Date('2200-01-01'), noInvalidDate: true }),
    fc.constantFrom(...DATE_PRECISIONS),
  )
  .map(([date, datePrecision]) => ({
    date: truncateDate(date.toISOString().slice(0, 10), datePrecision),
    datePrecision,
  }));

afterEach(() => vi.unstubAllEnvs());

describe('formatPartialDate', () => {
  test.each([
    ['1968-01-01', 'year', 'en-US', '1968'],
    ['1962-06-01', 'month', 'en-US', 'June 1962'],
    ['1970-01-01', 'decade', 'en-US', '1970s'],
    ['1941-03-03', 'day', 'en-US', 'March 3, 1941'],
    ['1941-03-03', 'day', 'en-GB', '3 March 1941'],
    ['1941-03-03', 'day', 'fr-FR', '3 March 1941'],
    ['1582-10-10', 'day', 'en-GB', '10 October 1582'],
    ['1941-03-03', 'day', 'es', '3 de marzo de 1941'],
    ['1962-06-01', 'month', 'es-MX', 'junio de 1962'],
    ['1970-01-01', 'decade', 'es-ES', 'década de 1970'],
  ])('formats %s at %s precision in %s as %j', (date, datePrecision, locale, expected) => {
    expect(formatPartialDate({ date, datePrecision }, locale)).toBe(expected);
  });

  test('round-trips through parsePartialDate in every region of both languages', () => {
    LOCALES.forEach((locale, seed) => {
      fc.assert(
        fc.property(partialDateArbitrary, (partialDate) => {
          const text = formatPartialDate(partialDate, locale);
          expect(parsePartialDate(text, locale)).toEqual({ ok: true, ...partialDate });
        }),
        { seed, numRuns: 20 },
      );
    });
  });

  // Kiritimati skipped 1994-12-31. Each case has a locale that no earlier test has cached.
  test.each([
    ['Pacific/Kiritimati', -840, 'en_GB'],
    ['Pacific/Pago_Pago', 660, 'en_NZ'],
  ])('shifts no date in time zone %s', (timeZone, offsetMinutes, locale) => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2020-01-01').getTimezoneOffset()).toBe(offsetMinutes);
    const birth = { date: '1970-01-01', datePrecision: 'day' };
    const target = { date: '1994-12-31', datePrecision: 'day' };
    expect(formatPartialDate(birth, locale)).toBe('1 January 1970');
    expect(formatPartialDate(target, locale)).toBe('31 December 1994');
    expect(parsePartialDate('Saturday 31/12/1994', locale)).toEqual({ ok: true, ...target });
    expect(getAgeAtDate(birth, target)).toEqual({ years: 24, isApproximate: false });
  });
});
