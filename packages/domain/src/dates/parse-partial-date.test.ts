import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listCases } from '../../test/list-cases';
import { calendarDateSchema, parsePartialDate, truncateDate } from '.';

const LOCALES = ['en-US', 'en-GB', 'es-MX', 'es-PR', 'de-DE'];

describe('parsePartialDate', () => {
  test.each(
    listCases({
      '1941-03-03 day': `3rd March 1941 | March 3, 1941 | MARCH  3RD,1941 | 1941-03-03 | 1941/03/03
        | 3-Mar-1941 | 3.3.1941 | 03 / 03 / 1941 | 3mar1941 | Monday, 3 March 1941 | 19410303
        | the 3rd of March, 1941 | March the third 1941 | 3 de marzo de 1941 | 03031941
        | lunes, 3 de marzo de 1.941 | tres de marzo del año 1941 | 3.III.1941 | 1941 Mar 3
        | 1941-03-03T23:30:00-10:00 | 3/3/1941 11:30 PM | 1941:03:03 10:00:00 | Mar. 3, 1941.
        | 3\u00A0March\u202F1941 | \u200E3/\u200E3/\u200E1941 | １９４１－０３－０３ | 1941–03–03`,
      '1941-03-04 day': 'mar, 4 mar 1941 | mar. 4 de marzo de 1941 | Mar 4 1941 | mar 4 del 1941',
      '1941-09-03 day': 'Sept 3 1941 | 3 de setiembre de 1941 | septiembre 3 de 1941',
      '1950-05-01 day': `1º de mayo del 1950 | 1.º de mayo de 1950 | 1° mayo 1950 | May 1st 1950
        | 1ro de mayo de 1950 | primero de mayo de 1950`,
      '1950-12-31 day': `31/12/1950 | 12/31/1950 | December thirty-first, 1950
        | treinta y uno de diciembre de 1950`,
      '2000-02-29 day': '29 Feb 2000',
      '1968-06-01 month': `June 1968 | jun. 1968 | 6/1968 | 1968-06 | June of 1968 | June, 1968
        | junio de 1968 | mid-June 1968 | a finales de junio de 1968`,
      '1950-01-01 year': `1950 | about 1950 | c. 1950 | ca.1950 | ~1950 | 1950? | (1950) | 1950ish
        | hacia 1950 | en el año 1950 | summer of 1950 | otoño de 1950 | 1.950`,
      '1500-01-01 year': '1500',
      '1970-01-01 decade': `1970s | the 1970's | the 1970’s | 1970´S | 1970 s | late 1970s
        | década de 1970 | de\u0301cada de los 1970 | los años 1970`,
    }),
  )('reads %j as %s in every locale', (text, expected) => {
    const [date, datePrecision] = expected.split(' ');
    for (const locale of LOCALES) {
      expect(parsePartialDate(text, locale)).toEqual({ ok: true, date, datePrecision });
    }
  });

  test.each(
    listCases({
      empty: '',
      impossible_date: `30 February 1941 | 29 Feb 1900 | 13/13/1941 | 1941-13-01 | 1941-00 | 13/1968
        | 0/3/1941 | 31 de abril de 1941 | 4/31/1941`,
      two_digit_year: `68 | '68 | 3/4/41 | 6/68 | June 68 | June ’12 | 3 March 12 | the 70s | '70s
        | the seventies | los años 70 | años treinta | década de los setenta`,
      year_too_early: '1499 | 31 December 1499 | 1490s | 968 | 0001-01-01',
      missing_year: 'March | March 3 | 3rd March | 3/4 | 3 de marzo',
      date_range: `1968-1970 | 1968–69 | before 1950 | antes de 1950 | 1950 or 1951 | Mar-Apr 1941
        | 3-5 March 1941 | 1960s-1970s`,
      weekday_mismatch: 'Friday, 3 March 1941 | sábado 3 de marzo de 1941',
      unrecognized: `yesterday | Marhc 1941 | 19411 | 1975s | June 1970s | 1950 BC | <1950 | ? | the
        | 1/2/3/1941 | constructor 1950 | 20 years ago`,
    }),
  )('refuses %j with reason %s', (text, reason) => {
    for (const locale of LOCALES) {
      expect(parsePartialDate(text, locale)).toEqual({ ok: false, reason });
    }
  });

  test.each(
    listCases({
      '1941-03-04': 'en | en-US | en_US@posix | en-CA | en-PH | es-PR | ',
      '1941-04-03': 'en-GB | en_AU | en-Latn-IE | en-ZA | es | es-MX | es-419 | de | ar-EG | th-TH',
    }),
  )('reads 3/4/1941 in locale %j as %s', (locale, date) => {
    expect(parsePartialDate('3/4/1941', locale)).toEqual({ ok: true, date, datePrecision: 'day' });
  });

  test('refuses text that is too long to be a date', () => {
    const text = `${'the '.repeat(100_000)}1950`;
    expect(parsePartialDate(text, 'en')).toEqual({ ok: false, reason: 'unrecognized' });
  });

  test('accepts only storable dates whose year is in the text', () => {
    const fragment = fc.oneof(
      fc.nat(40).map(String),
      fc.integer({ min: 1400, max: 2100 }).map(String),
      fc.constantFrom('feb', 'de', 's', 'th', 'monday', 'años'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const fragments = fc.array(fragment, { maxLength: 4 });
    fc.assert(
      fc.property(fragments, fc.constantFrom(' ', '/', '-'), (parts, separator) => {
        const result = parsePartialDate(parts.join(separator), 'en-GB');
        fc.pre(result.ok);
        expect(calendarDateSchema.parse(result.date)).toBe(
          truncateDate(result.date, result.datePrecision),
        );
        expect(parts).toContain(result.date.slice(0, 4));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
