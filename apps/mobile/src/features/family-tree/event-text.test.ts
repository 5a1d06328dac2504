import { createTranslate } from '../../i18n';
import { formatDateText } from './event-text';
import { messages } from './messages';

test.each([
  ['en', 'ABT 1947', 'about 1947'],
  ['en', 'Bef. 3 MAY 1950', 'before May 3, 1950'],
  ['en', '30 FEB 1950', '30 FEB 1950'],
  ['en', 'FROM 1945 TO 1985', 'from 1945 to 1985'],
  ['en', 'Before the war, at Cal Tech', 'Before the war, at Cal Tech'],
  ['es', 'BET 1940 AND 1942', 'entre 1940 y 1942'],
  ['es', 'FROM JAN 1966 TO 2 AUG 1999', 'desde enero de 1966 hasta 2 de agosto de 1999'],
  ['es', 'Spring and summer', 'Spring and summer'],
])('in %s, spells out %j as %j', (language, dateText, expected) => {
  const t = createTranslate(messages, language, String);
  expect(formatDateText(t, dateText, language)).toBe(expected);
});
