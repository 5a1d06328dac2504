import { defineMessages } from '../../i18n';

export const messages = defineMessages('dateField', {
  en: {
    examples: 'For example: 1968, June 1968 or 1970s',
    precision: 'How exact is it?',
    'precision.day': 'Day',
    'precision.month': 'Month',
    'precision.year': 'Year',
    'precision.decade': 'Decade',
    'problem.required': 'Enter a date. A year or a decade is enough.',
    'problem.imprecise': 'Type more of the date, or pick a less exact choice below.',
    'problem.impossible_date': "That date isn't on the calendar. Check the day and the month.",
    'problem.two_digit_year': 'Write the year with all four digits, like 1968.',
    'problem.year_too_early': 'The year must be {{minYear}} or later.',
    'problem.missing_year': 'Add the year, even if it is your best guess.',
    'problem.date_range': 'Choose one date, or a decade like 1970s, instead of a range.',
    'problem.weekday_mismatch':
      'That date fell on a different day of the week. Check it, or leave out the weekday.',
    'problem.unrecognized':
      "We couldn't read that date. Try 1968, June 1968, 3 March 1941 or 1970s.",
  },
  es: {
    examples: 'Por ejemplo: 1968, junio de 1968 o década de 1970',
    precision: '¿Qué tan exacta es?',
    'precision.day': 'Día',
    'precision.month': 'Mes',
    'precision.year': 'Año',
    'precision.decade': 'Década',
    'problem.required': 'Escribe una fecha. Basta con el año o la década.',
    'problem.imprecise': 'Completa la fecha o elige abajo una opción menos exacta.',
    'problem.impossible_date': 'Esa fecha no existe en el calendario. Revisa el día y el mes.',
    'problem.two_digit_year': 'Escribe el año con sus cuatro cifras, como 1968.',
    'problem.year_too_early': 'El año debe ser {{minYear}} o posterior.',
    'problem.missing_year': 'Añade el año, aunque sea aproximado.',
    'problem.date_range': 'Elige una sola fecha o una década en lugar de un periodo.',
    'problem.weekday_mismatch':
      'Esa fecha cayó en otro día de la semana. Revísala o quita el día de la semana.',
    'problem.unrecognized':
      'No entendimos esa fecha. Prueba con 1968, junio de 1968 o 3 de marzo de 1941.',
  },
});
