import { readdirSync, readFileSync } from 'node:fs';
import { ApiError, NetworkError, StorageFullError } from '@storytelling/client';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@storytelling/domain';
import { renderHook } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import {
  defineMessages,
  formatDuration,
  LocaleProvider,
  useDescribeError,
  useFormat,
  useLocale,
  useMessages,
} from '.';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const messages = defineMessages('test', {
  en: { credit: '{{title}} by {{author}}', pages_one: 'One page', pages_other: '{{count}} pages' },
  es: {
    credit: '{{title}} de {{author}}',
    pages_one: 'Una página',
    pages_other: '{{count}} páginas',
  },
});

const useTestMessages = () => useMessages(messages);

function renderLocalizedHook(hook, deviceTags = ['en-US'], preferredLanguage = null) {
  useLocales.mockReturnValue(
    deviceTags.map((tag) => ({ languageCode: tag.slice(0, 2), regionCode: tag.slice(3) || null })),
  );
  const wrapper = ({ children }) => (
    <LocaleProvider preferredLanguage={preferredLanguage}>{children}</LocaleProvider>
  );
  return renderHook(hook, { wrapper }).result.current;
}

test.each([
  [['es-MX'], null, 'es-MX'],
  [['ca-ES', 'es-ES'], null, 'es-ES'],
  [['de-DE'], null, 'en-DE'],
  [['en'], 'es', 'es'],
])('device locales %j with the preference %s give %s', (deviceTags, preference, expected) => {
  expect(renderLocalizedHook(useLocale, deviceTags, preference).locale).toBe(expected);
});

test.each(['{{author}}', '$t(pages_one)', "$& $' $1", '<b>Tom & Ana</b>'])(
  'inserts the user text %s verbatim',
  (title) => {
    const t = renderLocalizedHook(useTestMessages);
    expect(t('credit', { title, author: 'Rosa' })).toBe(`${title} by Rosa`);
  },
);

test.each([
  ['en-US', 1, 'One page'],
  ['en-US', 0, '0 pages'],
  ['es-MX', 1, 'Una página'],
  ['es-ES', 1_000_000, '1.000.000 páginas'],
])('selects the plural form in %s for %d', (tag, count, expected) => {
  expect(renderLocalizedHook(useTestMessages, [tag])('pages', { count })).toBe(expected);
});

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS, '1 minute ago'],
  [2.9 * HOUR_MS, '2 hours ago'],
  [6 * DAY_MS, '6 days ago'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  const { formatRelativeTime } = renderLocalizedHook(useFormat);
  expect(formatRelativeTime(toTimestamp(Date.now() - ageMs))).toBe(expected);
});

test('formats durations', () => {
  expect([0, 59.9, 252, 3852].map(formatDuration)).toEqual(['0:00', '0:59', '4:12', '1:04:12']);
});

test.each([
  [new ApiError(403, 'forbidden', 'role is viewer'), /^You don't have permission$/],
  [new ApiError(410, 'invite_invalid', 'code expired'), /^This invite is no longer valid$/],
  [new NetworkError('timeout'), /can't connect/],
  [new StorageFullError('ENOSPC'), /out of space/],
  [new TypeError('value is undefined'), /^Something went wrong/],
])('describes %s in plain words', (error, expected) => {
  expect(renderLocalizedHook(useDescribeError)(error)).toMatch(expected);
});

test('every Spanish catalogue quotes with « and »', () => {
  const sourceDirectory = `${__dirname}/..`;
  const catalogues = readdirSync(sourceDirectory, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap(
      (file) =>
        readFileSync(`${sourceDirectory}/${file}`, 'utf8').match(/^ {2}es: \{.*?^\}/gms) ?? [],
    );
  expect(catalogues.join()).toContain('«');
  expect(catalogues.join().match(/^.*["“”‘].*$/gm)).toBeNull();
});
