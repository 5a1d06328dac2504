import { getCityName, searchTimeZones } from './city-name';
import { SPANISH_CITY_NAMES } from './spanish-city-names';

const TIME_ZONES = Intl.supportedValuesOf('timeZone');

test.each([
  ['Antarctica/DumontDUrville', "Dumont d'Urville", "Dumont d'Urville"],
  ['America/Bogota', 'Bogotá', 'Bogotá'],
  ['America/New_York', 'New York', 'Nueva York'],
  ['America/North_Dakota/Center', 'Center, North Dakota', 'Center, Dakota del Norte'],
  ['Asia/Calcutta', 'Kolkata', 'Calcuta'],
  ['UTC', 'UTC', 'UTC'],
])(
  '%s is shown as %s in English and as %s in Spanish',
  (timeZone, expectedEnglish, expectedSpanish) => {
    expect(getCityName(timeZone, 'en')).toBe(expectedEnglish);
    expect(getCityName(timeZone, 'es')).toBe(expectedSpanish);
  },
);

test('every Spanish name belongs to a time zone', () => {
  const segments = new Set(TIME_ZONES.flatMap((timeZone) => timeZone.split('/')));
  expect(Object.keys(SPANISH_CITY_NAMES).filter((key) => !segments.has(key))).toEqual([]);
});

test.each(['nueva york', 'New York'])(
  'a search in Spanish for "%s" finds New York',
  (searchText) => {
    expect(searchTimeZones(TIME_ZONES, searchText, 'es')).toEqual(['America/New_York']);
  },
);

test('matches are ordered by their displayed name, ignoring accents', () => {
  expect(
    searchTimeZones(['America/Havana', 'America/Mexico_City', 'Europe/Amsterdam'], '', 'es'),
  ).toEqual(['Europe/Amsterdam', 'America/Mexico_City', 'America/Havana']);
});
