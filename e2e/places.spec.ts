import { once } from 'node:events';
import { createServer } from 'node:http';
import { getGazetteerTemplate } from '@storytelling/server/test';
import { expect, test, waitForDatabaseWrites } from './support';
import { getButton } from './support/memory-editor';

const CHICAGO = {
  label: 'First apartment',
  address: 'Chicago, Illinois, United States',
  lat: 41.85,
  lng: -87.65,
};

const getMap = (page) => page.getByRole('region', { name: /^Map/ });

async function createStory(server, places = []) {
  const user = await server.createUser();
  const storyId = await user.createStory();
  for (const place of places) {
    const placeId = await user.createRow(storyId, 'place', place);
    await user.createRow(storyId, 'memory', { type: 'place', title: place.label, placeId });
  }
  const pullPlaces = async () =>
    (await user.pull(storyId)).changes
      .filter(({ entity }) => entity === 'place')
      .map(({ row }) => row);
  return { user, storyId, path: `/stories/${storyId}`, pullPlaces };
}

test.describe('with the real gazetteer', () => {
  const gazetteerTest = test.extend({
    serverOptions: async ({ serverOptions }, use) =>
      use({ ...serverOptions, templateName: await getGazetteerTemplate() }),
  });
  // The first test of a run to use the gazetteer also loads it.
  test.slow();

  gazetteerTest(
    'acceptance 9: a searched address becomes a pin that opens the memory',
    async ({ server, openApp }) => {
      const { user, path, pullPlaces } = await createStory(server);
      const page = await openApp(user, `${path}/map`);
      await getButton(page, 'Add the first place').click();
      const labelField = page.getByRole('textbox', { name: 'Name of this place' });
      await getButton(page, 'Drop a pin').click();
      await labelField.fill('Our first house');
      await getButton(page, /^Change/).click();
      await getButton(page, 'Save').click();
      await expect(page.getByText('Search for the place, or drop a pin')).toBeVisible();
      await waitForDatabaseWrites(page);
      await page.reload();
      await page
        .getByRole('textbox', { name: 'Search for a place' })
        .fill('12 Elm St, Springfield, IL');
      await getButton(page, /12 Elm St.*Springfield, Illinois/).click();
      await expect(page.getByText('This pin is approximate')).toBeVisible();
      await expect(labelField).toHaveValue('Our first house');
      await getButton(page, 'Save').click();

      await page.getByRole('tab', { name: 'Map' }).click();
      await getButton(page, 'Our first house').click();
      await getButton(page.getByRole('region', { name: 'Our first house' }), /Place/).click();
      await expect(page).toHaveURL(/\/memories\/[\da-f-]{36}$/);
      await expect(page.getByRole('img', { name: 'Pin at Our first house' })).toBeVisible();
      await expect.poll(pullPlaces).toMatchObject([
        {
          address: '12 Elm St, Springfield, Illinois, United States',
          lat: expect.closeTo(39.8, 1),
          lng: expect.closeTo(-89.64, 1),
        },
      ]);
    },
  );

  gazetteerTest(
    'a denied location is explained, and a granted one is named and can be moved',
    async ({ server, openApp }) => {
      const { user, path } = await createStory(server);
      const page = await openApp(user, `${path}/memories/new?type=place`, {
        geolocation: { latitude: 39.78, longitude: -89.65 },
      });
      await getButton(page, 'Use my location').click();
      await expect(page.getByText("allow location in your browser's settings")).toBeVisible();

      await page.context().grantPermissions(['geolocation']);
      await getButton(page, 'Use my location').click();
      const labelField = page.getByRole('textbox', { name: 'Name of this place' });
      await expect(labelField).toHaveValue('Springfield');
      await page
        .getByRole('img', { name: 'Pin at Springfield' })
        .dragTo(getMap(page), { targetPosition: { x: 30, y: 60 }, steps: 3 });
      await expect(labelField).toHaveValue(/^(?!Springfield)\w/);
    },
  );
});

test('a cluster opens by keyboard, and the list leads to an event', async ({ server, openApp }) => {
  const { user, storyId, path } = await createStory(server, [
    CHICAGO,
    { label: 'Home town', lat: 20.67, lng: -103.39 },
  ]);
  const placeId = await user.createRow(storyId, 'place', {
    label: "St. Mary's",
    lat: 41.9,
    lng: -87.7,
  });
  const eventId = await user.createRow(storyId, 'event', {
    title: 'Wedding',
    category: 'wedding',
    date: '1968-01-01',
    datePrecision: 'year',
    placeId,
  });
  const page = await openApp(user, `${path}/map`);

  await getButton(page, /and 1 more place/).press('Enter');
  await expect(getButton(page, "St. Mary's")).toBeInViewport();
  await expect(getButton(page, CHICAGO.label)).toBeInViewport();
  await getButton(page, 'List').click();
  await getButton(page, /Wedding/).click();
  await expect(page).toHaveURL(`${path}/events/${eventId}`);
});

test('offline the map becomes a list, and a pin can still be dropped', async ({
  server,
  openApp,
}) => {
  const { user, path, pullPlaces } = await createStory(server, [CHICAGO]);
  const page = await openApp(user, `${path}/map`);
  await expect(getButton(page, CHICAGO.label)).toBeVisible();
  await getButton(page, 'Add').click();
  await getButton(page.getByRole('dialog'), /^Place/).click();
  const searchField = page.getByRole('textbox', { name: 'Search for a place' });
  await expect(searchField).toBeVisible();

  await page.context().setOffline(true);
  await searchField.fill('Chica');
  await expect(page.getByText('You can still drop a pin')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Suggested places' })).toContainText(CHICAGO.label);
  await getButton(page, 'Drop a pin').click();
  await page.getByRole('textbox', { name: 'Name of this place' }).fill('The bakery');
  await getMap(page).click({ position: { x: 60, y: 60 } });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'The bakery' })).toBeVisible();
  await expect(getMap(page)).toBeHidden();

  await page.context().setOffline(false);
  await expect(getMap(page)).toBeVisible();
  await expect
    .poll(pullPlaces)
    .toMatchObject([CHICAGO, { label: 'The bakery', lat: expect.closeTo(CHICAGO.lat, -1) }]);
});

test('a map that cannot load offline says so, until the device reconnects', async ({
  server,
  openApp,
}) => {
  const { user, path } = await createStory(server, [CHICAGO]);
  const page = await openApp(user, `${path}/map`, { isPrivate: true });
  await expect(getButton(page, CHICAGO.label)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Add').click();
  await getButton(page.getByRole('dialog'), /^Place/).click();
  await getButton(page, 'Zoom out').click();
  const notice = page.getByText("The map can't load without a connection");
  await expect(notice).toBeVisible();

  const tileResponse = page.waitForResponse(/\/map\/shapes\//);
  await page.context().setOffline(false);
  expect((await tileResponse).ok()).toBe(true);
  await expect(notice).toBeHidden();
});

const streetMapTest = test.extend({
  // A provider with a style and empty tiles, which answer with `tileStatus`.
  async provider({ browserName: _browserName }, use) {
    const provider = { origin: '', tileStatus: 200 };
    const httpServer = createServer((request, response) => {
      response.setHeader('access-control-allow-origin', '*');
      if (request.url !== '/style.json') return response.writeHead(provider.tileStatus).end();
      const streets = {
        type: 'vector',
        tiles: [`${provider.origin}/{z}/{x}/{y}`],
        attribution: 'Street map credit',
      };
      const layers = [{ id: 'roads', type: 'line', source: 'streets', 'source-layer': 'roads' }];
      response.end(JSON.stringify({ version: 8, sources: { streets }, layers }));
    }).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    provider.origin = `http://127.0.0.1:${httpServer.address().port}`;
    await use(provider);
    httpServer.close().closeAllConnections();
  },
  serverOptions: ({ provider }, use) =>
    use({ settings: { MAP_STYLE_URL: `${provider.origin}/style.json` } }),
});

streetMapTest(
  'the bundled basemap replaces a street map whose tiles fail',
  async ({ server, openApp, provider }) => {
    const { user, path } = await createStory(server, [CHICAGO]);
    const page = await openApp(user, `${path}/map`);
    await expect(page.getByText('Street map credit')).toBeVisible();

    provider.tileStatus = 503;
    await getButton(page, 'Zoom in').click();
    await expect(page.getByRole('link', { name: 'Natural Earth' })).toBeVisible();
    await expect(getButton(page, CHICAGO.label)).toBeVisible();
  },
);
