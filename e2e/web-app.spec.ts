import { createHash, randomUUID } from 'node:crypto';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { answerLinksApi, MINUTE_MS } from '@storytelling/domain';
import { expect, signIn, test as baseTest, waitForDatabaseWrites } from './support';
import { chooseFiles, getButton } from './support/memory-editor';
import { fullBrowserOptions } from './support/launch-options';
import { waitForServiceWorker } from './support/service-worker';

const BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile/dist');
const LONG_BODY = 'The kitchen smelled of cinnamon. '.repeat(600).trim();

const test = baseTest.extend({
  async fullBrowserPage({ playwright }, use, testInfo) {
    const context = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      fullBrowserOptions,
    );
    await use(await context.newPage());
    await context.close();
  },

  // Each test's server gets its own copy of the build, so that a test can publish a new version.
  async serverOptions({ serverOptions }, use, testInfo) {
    const WEB_DIRECTORY = testInfo.outputPath('web');
    const filter = (filePath) => !/\.(br|gz)$/.test(filePath);
    await cp(BUILD_DIRECTORY, WEB_DIRECTORY, { recursive: true, filter });
    await use({ ...serverOptions, settings: { WEB_DIRECTORY } });
  },
});

const getNameField = (page) => page.getByRole('textbox', { name: 'Name' });
const getMd5 = (text) => createHash('md5').update(text).digest('hex');

async function exhaustQuota(page) {
  const { origin } = new URL(page.url());
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  return () => devtools.send('Storage.overrideQuotaForOrigin', { origin });
}

/** Marks the page, and updates its revision in the service worker as a build does. */
async function publishNewVersion(webDirectory) {
  const [pagePath, workerPath] = ['index.html', 'service-worker.js'].map((name) =>
    path.join(webDirectory, name),
  );
  const oldPage = await readFile(pagePath, 'utf8');
  const newPage = oldPage.replace('<body>', '<body data-version="new">');
  const oldWorker = await readFile(workerPath, 'utf8');
  await writeFile(pagePath, newPage);
  await writeFile(workerPath, oldWorker.replace(getMd5(oldPage), getMd5(newPage)));
}

test('opens any page offline, and reads photo tags there, without caching API data', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const storyId = await user.createStory();
  const page = await openApp(user, '/', { serviceWorkers: 'allow' });
  await expect(page.getByText('Rosa Alvarez').first()).toBeVisible();
  await waitForServiceWorker(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);

  await page.reload();
  await expect(page.getByText('Rosa Alvarez').first()).toBeVisible();
  expect(
    await page.evaluate(() => document.fonts.load('19px Literata_400Regular_Italic')),
  ).toHaveLength(1);

  await page.goto(`/stories/${storyId}/memories/new?type=photo`);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').click();
  await (await fileChooser).setFiles('test-fixtures/photos/caption-xmp.jpg');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue(
    'Cumpleaños de José & María',
  );

  const cachedUrls = await page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(openCaches.map((cache) => cache.keys())))
      .flat()
      .map(({ url }) => url);
  });
  expect(cachedUrls).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(cachedUrls).not.toContainEqual(expect.stringContaining('/api/'));
});

test('the answer page shows without SQLite or the account screens, and records only with SQLite', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const { url } = await user.call(answerLinksApi.createLink, {
    params: { storyId: await user.createStory() },
    body: { question: 'What did the kitchen smell like?' },
  });
  const page = await openApp(null, 'about:blank');
  await page.context().route('**/*.wasm', (route) => route.abort());
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));
  await page.goto(url);

  await getButton(page, 'Record').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await page.context().unrouteAll();
  await getButton(page, 'Record').click();
  await getButton(page, 'Stop').click();

  const questionIndex = requestedPaths.findLastIndex((name) => name.includes('/answer-links/'));
  expect(questionIndex).toBeLessThan(requestedPaths.findIndex((name) => name.endsWith('.woff2')));
  // Metro adds a module that two on-demand files share to the page's own scripts.
  for (const scriptPath of requestedPaths.filter((name) => name.endsWith('.js'))) {
    const script = await readFile(path.join(BUILD_DIRECTORY, scriptPath), 'utf8');
    expect(
      script.match(/LegendList|MemoryPicker|DateTimeOriginal/)?.[0],
      scriptPath,
    ).toBeUndefined();
  }
});

test("looks up a file before Chromium's 10 idle minutes end a private session's databases", async ({
  openApp,
}) => {
  const page = await openApp(null, 'about:blank', { isPrivate: true });
  await page.clock.install();
  await page.goto('/');
  await waitForDatabaseWrites(page);

  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('keep-alive'),
  );
  await page.clock.fastForward(5 * MINUTE_MS);
  await expect
    .poll(() =>
      page.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys())),
    )
    .toContain('keep-alive');
});

test('loads the account screens again after a failure, and with them the reader of photo tags', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, 'about:blank');
  await page.route('**/screens-*.js', (route) => route.abort());
  await page.context().route('**/photo-worker-*.js', (route) => route.abort());
  const user = await server.createUser();
  await page.goto(`/stories/${await user.createStory()}/memories/new?type=photo`);
  await signIn(page, server, user.email);
  await expect(getButton(page, 'Try again')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Choose photos')).toBeVisible();

  await page.context().setOffline(true);
  await chooseFiles(page, 'Choose photos', 'test-fixtures/photos/caption-xmp.jpg');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue(
    'Cumpleaños de José & María',
  );
});

test('can be installed, and asks for persistent storage', async ({
  server,
  fullBrowserPage: page,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.isPersistenceRequested = true);
  });
  await page.goto(server.url);
  await signIn(page, server, (await server.createUser()).email);
  const devtools = await page.context().newCDPSession(page);

  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect(await page.evaluate(() => window.isPersistenceRequested)).toBe(true);
});

test('downloads a new version during an edit, and runs it only from the next load', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser(), '/', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await getButton(page, 'New story').click();
  await getNameField(page).fill('Rosa');

  await publishNewVersion(server.services.config.WEB_DIRECTORY);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));

  await expect(page.getByText('A new version is ready.')).toBeAttached();
  await expect(getNameField(page)).toBeFocused();
  await expect(page.locator('body')).not.toHaveAttribute('data-version');

  // The first activation does not happen, as when Chromium postpones it.
  await page.addInitScript(() => {
    if (sessionStorage.getItem('hasSkippedActivation')) return;
    sessionStorage.setItem('hasSkippedActivation', 'true');
    ServiceWorker.prototype.postMessage = () => undefined;
  });
  await waitForDatabaseWrites(page);
  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveAttribute('data-version', 'new');
  await expect(getNameField(page)).toHaveValue('Rosa');
});

test("a second tab takes over with the first tab's recording, and can hand back", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const editorPath = `/stories/${await user.createStory()}/memories/new?type=voice`;
  const firstTab = await openApp(user, editorPath);
  await getButton(firstTab, 'Record').click();
  await expect(firstTab.getByText(/^0:0[2-9]$/)).toBeVisible();

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(editorPath);

  await expect(secondTab.getByRole('button', { name: /^Play/ })).toBeVisible();
  await expect(firstTab.getByText('Family Storytelling is open in another tab.')).toBeVisible();

  await getButton(firstTab, 'Use here').click();

  await firstTab.getByRole('button', { name: /^Play/ }).click();
  await expect(firstTab.getByRole('button', { name: /^Pause/ })).toBeVisible();
  await expect(getButton(secondTab, 'Use here')).toBeVisible();
});

test('reports full storage instead of saving, and saves once there is space', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const storyId = await user.createStory();
  const page = await openApp(user, `/stories/${storyId}/memories/new?type=written`, {
    isPrivate: true,
  });
  const bodyField = page.getByRole('textbox', { name: 'Your memory' });
  const listBodies = async () =>
    (await user.pull(storyId)).changes
      .filter(({ entity }) => entity === 'memory')
      .map(({ row }) => row.body);
  await expect(bodyField).toBeVisible();
  const restoreQuota = await exhaustQuota(page);

  await bodyField.fill(LONG_BODY);
  await getButton(page, 'Save').click();
  await expect(page.getByText(/isn't saved yet.*out of space/)).toBeVisible();
  expect(await listBodies()).toEqual([]);

  await restoreQuota();
  await getButton(page, 'Save').click();
  await expect.poll(listBodies).toEqual([LONG_BODY]);
});

test('can write again after a sync has filled the storage', async ({
  server,
  fullBrowserPage: page,
}) => {
  const user = await server.createUser();
  const storyId = await user.createStory();
  await page.goto(`/stories/${storyId}`);
  await signIn(page, server, user.email);
  await expect(page.getByText('Rosa Alvarez').first()).toBeVisible();
  const restoreQuota = await exhaustQuota(page);

  // Chromium reserves 1 MB for an open file, so the story has to grow by more than that.
  const fields = { type: 'written', body: LONG_BODY };
  const createMutation = () => ({
    entity: 'memory',
    entityId: randomUUID(),
    operation: 'create',
    fields,
  });
  await user.push(storyId, ...Array.from({ length: 100 }, createMutation));
  await user.push(storyId, {
    entity: 'story',
    entityId: storyId,
    operation: 'update',
    fields: { subjectName: 'Abuela Rosa' },
  });
  await expect(page.getByText(/device is out of space/).first()).toBeVisible();

  await restoreQuota();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(page.getByText('Abuela Rosa').first()).toBeVisible();
  await expect(page.getByText(/device is out of space/)).toHaveCount(0);
});
