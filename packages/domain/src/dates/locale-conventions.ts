import { LANGUAGES, type Language } from '../scalars';

interface LocaleConventions {
  language: Language;
  /** "March 3, 1941" rather than "3 March 1941". */
  isWrittenMonthFirst: boolean;
  /** "3/4/1941" is in March rather than in April. */
  isNumericMonthFirst: boolean;
}

const SAMPLE_EPOCH_MS = Date.UTC(2000, 10, 23);
// Constructing an Intl.DateTimeFormat costs far more than formatting a date.
const conventionsByLocale = new Map<string, LocaleConventions>();

function resolveConventions(locale: string): LocaleConventions {
  // Only the language and region subtags are kept: Intl throws on tags such as "en_US@posix".
  const [, language = 'en', region] =
    /^([a-z]{2,3})(?:[-_][a-z]{4})?(?:[-_]([a-z]{2}|\d{3}))?(?![a-z])/.exec(locale.toLowerCase()) ??
    [];
  const formatSample = (month: 'numeric' | 'long') =>
    new Intl.DateTimeFormat(`${language}${region ? `-${region}` : ''}-u-ca-gregory-nu-latn`, {
      year: 'numeric',
      month,
      day: 'numeric',
      timeZone: 'UTC',
    }).format(SAMPLE_EPOCH_MS);
  const isWrittenMonthFirst = !formatSample('long').startsWith('23');
  const firstNumber = /\d+/.exec(formatSample('numeric'))?.[0];
  return {
    language: LANGUAGES.find((code) => code === language) ?? 'en',
    isWrittenMonthFirst,
    // A year-first locale (en-CA, en-ZA) has no year-last format, so its written order decides.
    isNumericMonthFirst: firstNumber === '2000' ? isWrittenMonthFirst : firstNumber === '11',
  };
}

export function getLocaleConventions(locale: string): LocaleConventions {
  const conventions = conventionsByLocale.get(locale) ?? resolveConventions(locale);
  conventionsByLocale.set(locale, conventions);
  return conventions;
}
