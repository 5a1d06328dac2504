import spanishLocale from 'dayjs/locale/es.js';
import { toUtcDate } from './calendar';
import { getLocaleConventions } from './locale-conventions';
import { truncateDate, type DatePrecision, type PartialDate } from './partial-date';

type Templates = Record<DatePrecision, string>;

const DAY_FIRST_TEMPLATES: Templates = {
  day: 'D MMMM YYYY',
  month: 'MMMM YYYY',
  year: 'YYYY',
  decade: 'YYYY[s]',
};
const MONTH_FIRST_TEMPLATES: Templates = { ...DAY_FIRST_TEMPLATES, day: 'MMMM D, YYYY' };
const SPANISH_TEMPLATES: Templates = {
  day: 'D [de] MMMM [de] YYYY',
  month: 'MMMM [de] YYYY',
  year: 'YYYY',
  decade: '[década de] YYYY',
};

/**
 * Formats a date in words at its precision: in Spanish for a Spanish `locale`, otherwise in
 * English. `parsePartialDate` reads every output back.
 */
export function formatPartialDate({ date, datePrecision }: PartialDate, locale: string): string {
  const { language, isWrittenMonthFirst } = getLocaleConventions(locale);
  const utcDate = toUtcDate(truncateDate(date, datePrecision));
  switch (language) {
    case 'es':
      return utcDate.locale(spanishLocale).format(SPANISH_TEMPLATES[datePrecision]);
    case 'en': {
      const templates = isWrittenMonthFirst ? MONTH_FIRST_TEMPLATES : DAY_FIRST_TEMPLATES;
      return utcDate.locale('en').format(templates[datePrecision]);
    }
  }
}
