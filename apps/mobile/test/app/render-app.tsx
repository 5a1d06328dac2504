import './native-mocks';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createClient } from '@storytelling/client';
import { createNodeServices } from '@storytelling/client/test/node';
import type { Role, User } from '@storytelling/domain';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { accountScreens } from '../../src/features/account-screens';
import '../../src/features/account-screens/screens';
import { createPlatformServices } from '../../src/platform';
import type { AppServices } from '../../src/shell';
import { AppProviders } from '../../src/shell/app-providers';
import { createSampleFetch } from './sample-server';

export const routeContext = getMockContext(
  path.dirname(require.resolve('../../src/app/_layout.tsx')),
);

// React captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

interface RenderAppOptions {
  /** The user's role in the sample story. */
  role?: Role;
  /** Fields of the signed-in user to replace. Null starts signed out. */
  user?: Partial<User> | null;
  services?: Partial<AppServices>;
}

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

const disposers = [];
afterEach(async () => {
  cleanup();
  await Promise.all(disposers.splice(0).map((dispose) => dispose()));
});

/**
 * Renders the app at `location` with a real client on SQLite, which has pulled the sample story.
 * Writes stay in the outbox. The test fails if the app reports an unexpected error.
 */
export async function renderApp(
  location: string,
  { role = 'owner', user = {}, ...options }: RenderAppOptions = {},
) {
  const directory = mkdtempSync(path.join(tmpdir(), 'storytelling-app-'));
  const reportedErrors = [];
  const services = {
    ...createPlatformServices(),
    ...createNodeServices({
      directory,
      serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
      fetch: createSampleFetch(role, user),
      createWebSocket: () => ({ close: jest.fn() }),
      reportError: (error) => reportedErrors.push(error),
    }),
    permissions: {
      // A microtask would update the screen before the test can wait for it.
      getStatus: () => setImmediate('granted'),
      requestPermission: async () => 'granted',
      openSettings: jest.fn(),
    },
    ...options.services,
  };
  const client = await createClient(services);
  disposers.push(async () => {
    await client.close();
    rmSync(directory, { recursive: true });
    expect(reportedErrors).toEqual([]);
  });
  if (user) await client.signIn({ email: 'elena@example.test', code: '000000', language: 'en' });
  const { account } = client.session.getState();
  await account?.synchronize();
  await accountScreens.loadScreens();

  render(
    <AppProviders services={services} client={client}>
      <ExpoRoot context={routeContext} location={location} />
    </AppProviders>,
  );
  return { client, account, services };
}
