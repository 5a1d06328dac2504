import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { userSchema } from '@storytelling/domain';
import type { TestServer, TestUser } from '@storytelling/server/test';
import { createClient, type ClientServices, type UnsavedReason } from '../src';
import { createManualScheduler } from './manual-scheduler';
import { createNodeServices } from './node';
import { createTestNetwork } from './test-network';

export interface TestClientOptions {
  /** Signs this user in, without the e-mail step. */
  user?: TestUser;
  /** Without it the device has no WebSocket, and pulls only when it synchronizes. */
  hasRealtime?: boolean;
  /** Returns the services to replace. */
  overrideServices?: (services: ClientServices) => Partial<ClientServices>;
}

export type TestClient = Awaited<ReturnType<typeof createTestClient>>;

/** A socket that delivers heartbeats and nothing else. */
function createSilentSocket({ schedule }: ClientServices['scheduler']): WebSocket {
  const socket = { onmessage: null, close: () => cancelTimer() };
  const sendHeartbeat = () => {
    cancelTimer = schedule(sendHeartbeat, 10_000);
    socket.onmessage({ data: '{"type":"heartbeat"}' });
  };
  let cancelTimer = schedule(sendHeartbeat, 0);
  return socket as unknown as WebSocket;
}

/** A device: the real client on SQLite and disk, with a manual scheduler and a faultable network. */
export async function createTestClient(
  server: Pick<TestServer, 'url'>,
  { user, hasRealtime, overrideServices }: TestClientOptions = {},
) {
  const directory = mkdtempSync(join(tmpdir(), 'storytelling-device-'));
  const network = createTestNetwork();
  const scheduler = createManualScheduler();
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  const reportedErrors: unknown[] = [];
  const rejections: UnsavedReason[] = [];
  const nodeServices = createNodeServices({
    serverUrl: server.url,
    directory,
    clock,
    scheduler,
    fetch: network.fetch,
    reportError: (error) => reportedErrors.push(error),
    ...(!hasRealtime && { createWebSocket: () => createSilentSocket(scheduler) }),
  });
  const services = { ...nodeServices, ...overrideServices?.(nodeServices) };
  const recordRejection = (reason: UnsavedReason) => rejections.push(reason);

  const device = {
    client: await createClient(services),
    directory,
    services,
    network,
    clock,
    reportedErrors,
    rejections,
    get account() {
      const session = device.client.session.getState();
      if (session.status === 'signedOut') throw new Error('The device is signed out');
      return session.account;
    },
    async signInAs(testUser: TestUser) {
      const session = { token: testUser.token, user: userSchema.parse(testUser) };
      network.intercept(/^POST .*\/auth\/sessions$/, () => Response.json(session), 1);
      await device.client.signIn({ email: testUser.email, code: '', language: 'en' });
      device.account.subscribeToRejections(recordRejection);
      await network.waitUntilIdle();
    },
    /** Synchronizes, and waits for the uploads and all other requests that follow. */
    async synchronize() {
      await network.waitUntilIdle();
      await device.account.synchronize();
      await network.waitUntilIdle();
    },
    async advanceTime(durationMs: number) {
      await network.waitUntilIdle();
      await scheduler.advanceTime(durationMs, network.waitUntilIdle);
    },
    /** Retains `storyId` and resolves to its state once the client is idle. */
    async openStory(storyId: string) {
      device.account.retainStory(storyId);
      await network.waitUntilIdle();
      return device.account.getStoryStore(storyId).getState();
    },
    getView(storyId: string) {
      const state = device.account.getStoryStore(storyId).getState();
      if (state.status !== 'ready') throw new Error(`Story ${storyId} is ${state.status}`);
      return state.view;
    },
    async restart() {
      await device.client.close();
      device.client = await createClient(services);
      device.client.session.getState().account?.subscribeToRejections(recordRejection);
      await network.waitUntilIdle();
    },
    async dispose() {
      await device.client.close();
      await network.waitUntilIdle();
      rmSync(directory, { recursive: true, force: true });
    },
  };
  if (user) await device.signInAs(user);
  return device;
}
