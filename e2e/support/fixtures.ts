import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@storytelling/server/test';
import { canUseProfile, openProfilePage, resetProfile } from './browser-profile';
import { trackDatabaseRequests } from './device-database';
import { fullBrowserOptions } from './launch-options';
import { signIn } from './sign-in';
import { startWorkerOrigin, type WorkerOrigin } from './worker-origin';

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: TestServerOptions;
  /** The real API and worker on a database of this test's own, serving the production web build. */
  server: TestServer;
  /**
   * Opens `path` on a new device, and signs `user` in unless it is null. A test's first device is
   * `profile`, if `options` allow it. Any other is a private window.
   */
  openApp: (
    user: { email: string } | null,
    path?: string,
    options?: BrowserContextOptions & { isPrivate?: true; isFullBrowser?: true },
  ) => Promise<Page>;
}

interface WorkerFixtures {
  origin: WorkerOrigin;
  /** A browser profile on disk. It keeps the app's compiled scripts from one test to the next. */
  profile: BrowserContext;
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  origin: [
    async ({ browserName: _browserName }, use) => {
      const origin = await startWorkerOrigin();
      await use(origin);
      origin.stop();
    },
    { scope: 'worker' },
  ],

  profile: [
    async ({ playwright, launchOptions, origin }, use, { project }) => {
      const { locale, serviceWorkers, viewport } = project.use;
      const profile = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        baseURL: origin.url,
        locale,
        // Private windows keep their animations.
        reducedMotion: 'reduce',
        serviceWorkers,
        viewport,
      });
      await trackDatabaseRequests(profile);
      await use(profile);
      await profile.close();
    },
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],

  async server({ serverOptions, origin }, use) {
    const server = await startTestServer({
      ...serverOptions,
      settings: { PUBLIC_URL: origin.url, ...serverOptions.settings },
      configureApp(app, services) {
        origin.setServer(app.server);
        serverOptions.configureApp?.(app, services);
      },
    });
    await use({ ...server, url: origin.url });
    await server.stop();
  },

  baseURL: ({ origin }, use) => use(origin.url),

  async openApp({ playwright, browser, profile, permissions, server }, use) {
    let fullBrowser;
    const contexts = [];
    const uncaughtErrors = [];
    const recordError = (webError) => uncaughtErrors.push(webError.error());

    async function openPage(options) {
      if (canUseProfile(options) && !contexts.includes(profile)) {
        contexts.push(profile.on('weberror', recordError));
        return openProfilePage(profile, { permissions, ...options });
      }
      if (options.isFullBrowser)
        fullBrowser ??= await playwright.chromium.launch(fullBrowserOptions);
      const context = await (options.isFullBrowser ? fullBrowser : browser).newContext(options);
      contexts.push(context.on('weberror', recordError));
      await trackDatabaseRequests(context);
      return context.newPage();
    }

    await use(async (user, path = '/', options = {}) => {
      const page = await openPage(options);
      await page.goto(path);
      if (user) await signIn(page, server, user.email);
      return page;
    });
    await Promise.all(
      contexts.map((context) =>
        context === profile ? resetProfile(profile, server.url) : context.close(),
      ),
    );
    await fullBrowser?.close();
    profile.off('weberror', recordError);
    expect(uncaughtErrors).toEqual([]);
  },
});
