import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@storytelling/server/test';
import { trackDatabaseRequests } from './device-database';
import { signIn } from './sign-in';

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: TestServerOptions;
  /** The real API and worker on a database of this test's own, serving the production web build. */
  server: TestServer;
  /** Opens `path` in a new browser context, and signs `user` in unless it is null. */
  openApp: (
    user: { email: string } | null,
    path?: string,
    contextOptions?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  async openApp({ browser, server }, use) {
    const contexts = [];
    const uncaughtErrors = [];
    await use(async (user, path = '/', contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await trackDatabaseRequests(context);
      const page = await context.newPage();
      await page.goto(path);
      if (user) await signIn(page, server, user.email);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
