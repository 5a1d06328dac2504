import { getDistanceKm, placesApi } from '@storytelling/domain';
import { describe, expect, test } from 'vitest';
import { getGazetteerTemplate } from '../../../test';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ templateName: await getGazetteerTemplate() });
const user = await server.createUser();

async function searchPlaces(query, options = {}) {
  return (await user.call(placesApi.searchPlaces, { query: { query, ...options } })).results;
}

const FIRST_RESULTS = {
  'former and foreign names': {
    Breslau: 'Wrocław, Lower Silesia, Poland',
    Bombay: 'Mumbai, Maharashtra, India',
    Lemberg: 'Lviv, Ukraine',
    Munchen: 'Munich, Bavaria, Germany',
    Київ: 'Kyiv, Ukraine',
    東京: 'Tokyo, Japan',
    القاهرة: 'Cairo, Egypt',
  },
  'accents, abbreviations and typos': {
    Bialystok: 'Białystok, Podlasie, Poland',
    'Sa\u0303o  PAULO ': 'São Paulo, Brazil',
    'Saint Louis MO': 'St. Louis, Missouri, United States',
    'Ft. Worth': 'Fort Worth, Texas, United States',
    'O’Fallon IL': "O'Fallon, Illinois, United States",
    'Cd. Obregón, Son.': 'Ciudad Obregón, Sonora, Mexico',
    Chicgao: 'Chicago, Illinois, United States',
    Albakerky: 'Albuquerque, New Mexico, United States',
    'Pittsburg PA': 'Pittsburgh, Pennsylvania, United States',
    'Boston, Masachusets': 'Boston, Massachusetts, United States',
  },
  'countries and regions': {
    Ireland: 'Ireland',
    Alemania: 'Germany',
    Wyoming: 'Wyoming, United States',
    Sicily: 'Sicily, Italy',
    Baviera: 'Bavaria, Germany',
    'Estado de México': 'México, Mexico',
    'Cook County': 'Cook County, Illinois, United States',
    Czechoslovakia: 'Czechoslovakia',
  },
  qualifiers: {
    Paris: 'Paris, Île-de-France, France',
    'paris tx': 'Paris, Texas, United States',
    'Columbus IN': 'Columbus, Indiana, United States',
    'State College PA': 'State College, Pennsylvania, United States',
    'Bristol, VA': 'Bristol, Virginia, United States',
    'Hartford CT': 'Hartford, Connecticut, United States',
    'Kansas City, Kansas': 'Kansas City, Kansas, United States',
    'Newark, New York': 'Newark, New York, United States',
    'Coyoacán, Mexico City': 'Coyoacán, Mexico City, Mexico',
    'Italy Naples': 'Naples, Campania, Italy',
  },
  'stale qualifiers': {
    'Breslau, Germany': 'Wrocław, Lower Silesia, Poland',
    'Kiev, Russia': 'Kyiv, Ukraine',
    'Leningrad, USSR': 'Saint Petersburg, Russia',
    'Lemberg, Galicia, Austria': 'Lviv, Ukraine',
  },
  'postal codes': {
    '02134': 'Allston, Massachusetts 02134, United States',
    '62704-1234': 'Springfield, Illinois 62704, United States',
    'Springfield 62704': 'Springfield, Illinois, United States',
    'Berlin 10115': 'Berlin, Germany',
  },
  prefixes: {
    Guadal: 'Guadalajara, Jalisco, Mexico',
    'Springfield, Ore': 'Springfield, Oregon, United States',
  },
  'streets and landmarks': {
    '12 elm st springfield il 62704': '12 elm st, Springfield, Illinois, United States',
    'Washington Street, Boston': 'Washington Street, Boston, Massachusetts, United States',
    'Calle Hidalgo 45, Guadalajara, Jal.': 'Calle Hidalgo 45, Guadalajara, Jalisco, Mexico',
    'Mercy Hospital Chicago': 'Mercy Hospital, Chicago, Illinois, United States',
    'Ballyfoo, Ireland': 'Ballyfoo, Ireland',
  },
};

describe.each(Object.entries(FIRST_RESULTS))('%s', (_topic, cases) => {
  test.each(Object.entries(cases))('%s finds %s', async (query, expected) => {
    expect((await searchPlaces(query))[0]?.formattedAddress).toBe(expected);
  });
});

test("a street has its town's coordinates and is approximate", async () => {
  const [street] = await searchPlaces('12 Elm St, Springfield, IL');
  expect(street).toMatchObject({ label: '12 Elm St', kind: 'town', isApproximate: true });
  expect(getDistanceKm(street, { latitude: 39.8, longitude: -89.64 })).toBeLessThan(2);
});

test('the label keeps the name that the query used', async () => {
  expect((await searchPlaces('breslau'))[0]).toMatchObject({
    label: 'Breslau',
    isApproximate: false,
  });
});

test('results follow the language and favor the country of the caller', async () => {
  const [munich] = await searchPlaces('Munich', { language: 'es' });
  expect(munich.formattedAddress).toBe('Múnich, Baviera, Alemania');
  expect((await searchPlaces('Valencia'))[0].formattedAddress).toContain('Venezuela');
  expect((await searchPlaces('Valencia', { countryCode: 'ES' }))[0].formattedAddress).toContain(
    'Spain',
  );
});

test.each(['', ' , ', 'xqzzzt', '12 Elm St', "Grandma's house", '%_\\', '\0', '🏠'])(
  '%j has no results',
  async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  },
);

test('a search needs a session and a query within the limit', async () => {
  expect((await server.request('GET', '/places/search?query=Paris')).status).toBe(401);
  await expect(searchPlaces('a'.repeat(201))).rejects.toMatchObject({ code: 'invalid' });
});

test.each([
  [39.78, -89.65, 'Springfield, Illinois, United States'],
  [48.8584, 2.2945, 'Paris, Île-de-France, France'],
  [37.81, 13.3, 'Corleone, Sicily, Italy'],
  [41.885, -87.785, 'Oak Park, Illinois, United States'],
  [30, -40, undefined],
])('the town at %d, %d is %s', async (latitude, longitude, expected) => {
  const { result } = await user.call(placesApi.findNearestTown, { query: { latitude, longitude } });
  expect(result?.formattedAddress).toBe(expected);
});

test.each(['91', '', 'north'])('the latitude %j is invalid', async (latitude) => {
  await expect(
    user.call(placesApi.findNearestTown, { query: { latitude, longitude: '0' } }),
  ).rejects.toMatchObject({ code: 'invalid' });
});
