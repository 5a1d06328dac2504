import { createTranslate } from '../../i18n';
import { spellOutDateKeywords } from './event-text';
import { messages } from './messages';

test.each([
  ['en', 'ABT 1947', 'about 1947'],
  ['en', 'Bef. 3 MAY 1950', 'before 3 MAY 1950'],
  ['en', 'FROM 1945 TO 1985', 'from 1945 to 1985'],
  ['en', 'Before the war, at Cal Tech', 'Before the war, at Cal Tech'],
  ['es', 'BET 1940 AND 1942', 'entre 1940 y 1942'],
  ['es', 'Spring and summer', 'Spring and summer'],
])('in %s, spells out %j as %j', (language, dateText, expected) => {
  const t = createTranslate(messages, language, String);
  expect(spellOutDateKeywords(t, dateText)).toBe(expected);
});
