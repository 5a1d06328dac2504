import { once } from 'node:events';
import { createServer } from 'node:http';
import { placesApi } from '@storytelling/domain';
import { pino } from 'pino';
import { afterAll, expect, test, vi } from 'vitest';
import { getGazetteerTemplate } from '../../../test';
import { startServerForFile } from '../../../test/server-for-file';

const HOUSE_FEATURE = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [-89.6612, 39.8123] },
  properties: {
    type: 'house',
    housenumber: '12',
    street: 'Elm Street',
    city: 'Springfield',
    state: 'Illinois',
    country: 'United States',
    countrycode: 'US',
  },
};

const handleRequest = vi.fn();
const photon = createServer(handleRequest).listen(0, '127.0.0.1');
await once(photon, 'listening');
afterAll(() => photon.close().closeAllConnections());

const logLines = [];
const server = await startServerForFile({
  templateName: await getGazetteerTemplate(),
  settings: { GEOCODER_URL: `http://127.0.0.1:${photon.address().port}` },
  services: { logger: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }) },
});
const user = await server.createUser();
const searchPlaces = (query) => user.call(placesApi.searchPlaces, { query: { query } });
const sendHouse = (_request, response) =>
  response.end(JSON.stringify({ features: [HOUSE_FEATURE] }));

test("Photon's exact address comes before the approximate one", async () => {
  handleRequest.mockImplementation(sendHouse);
  const { results, attribution } = await searchPlaces('12 Elm St, Springfield, IL');
  expect(results).toMatchObject([
    {
      formattedAddress: '12 Elm Street, Springfield, Illinois, United States',
      label: '12 Elm Street',
      latitude: 39.8123,
      longitude: -89.6612,
      isApproximate: false,
    },
    { label: '12 Elm St', isApproximate: true },
  ]);
  expect(attribution).toContain('OpenStreetMap');
});

test('a former name keeps the first rank', async () => {
  handleRequest.mockImplementation(sendHouse);
  expect((await searchPlaces('Breslau')).results[0].formattedAddress).toContain('Wrocław');
});

test('Photon receives the query as one parameter, and no session token', async () => {
  handleRequest.mockImplementation(sendHouse);
  await searchPlaces('5th & Main #2');
  const [{ url, headers }] = handleRequest.mock.lastCall;
  expect(url).toBe('/api?q=5th+%26+Main+%232&limit=6');
  expect(headers).not.toHaveProperty('authorization');
});

test.each([
  ['an error status', (_request, response) => response.writeHead(503).end('{"features":[]}')],
  ['a malformed body', (request, response) => response.end(`<p>${request.url}`)],
  ['a broken connection', (request) => request.destroy()],
  ['a timeout', () => undefined],
])('after %s the gazetteer answers, and the log omits the query', async (_failure, handler) => {
  handleRequest.mockImplementation(handler);
  logLines.length = 0;
  const { results } = await searchPlaces('12 Elm St, Springfield, IL');
  expect(results[0]).toMatchObject({ label: '12 Elm St', isApproximate: true });
  expect(logLines.join()).toContain('Geocoder request failed');
  expect(logLines.join()).not.toMatch(/\bElm\b|Springfield/i);
});
