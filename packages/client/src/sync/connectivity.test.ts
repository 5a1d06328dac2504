import { accountApi, HOUR_MS, MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { createProblemResponse, dropResponse, leavePending, PUSH_ROUTE } from '../../test';
import { startFixtureServer } from '../../test/story-fixture';
import { revokeSessions } from '../../test/test-content';
import { NetworkError } from '../errors';

const { server, createStoryFixture } = await startFixtureServer();
const POLL_OPTIONS = { timeout: 20_000 };

async function createRealtimeFixture() {
  const sockets = [];
  const readySockets = new Set();
  const fixture = await createStoryFixture({
    hasRealtime: true,
    overrideServices: ({ createWebSocket }) => ({
      createWebSocket(url) {
        const socket = createWebSocket(url);
        socket.once('message', () => readySockets.add(socket));
        sockets.push(socket);
        return socket;
      },
    }),
  });
  async function waitForSocketCount(expectedCount) {
    await expect.poll(() => readySockets.size, POLL_OPTIONS).toBe(expectedCount);
    await fixture.network.waitUntilIdle();
  }
  async function expectLiveChange() {
    const id = await fixture.owner.createRow(fixture.storyId, 'memory', { type: 'written' });
    await expect.poll(() => fixture.getView().tables.memory.has(id), POLL_OPTIONS).toBe(true);
  }
  await waitForSocketCount(1);
  return { ...fixture, sockets, waitForSocketCount, expectLiveChange };
}

test('a change, a new role and a removal arrive without a request from the user', async () => {
  const { device, storyId, getView, setRole, removeMember, expectLiveChange } =
    await createRealtimeFixture();
  await expectLiveChange();
  await setRole('viewer');
  await expect.poll(() => getView().actor.role, POLL_OPTIONS).toBe('viewer');
  await removeMember();
  await expect
    .poll(device.account.getStoryStore(storyId).getState, POLL_OPTIONS)
    .toEqual({ status: 'notFound' });
});

test('a closed socket reconnects', async () => {
  const { device, sockets, waitForSocketCount, expectLiveChange } = await createRealtimeFixture();
  sockets[0].terminate();
  await expect.poll(() => sockets[0].readyState, POLL_OPTIONS).toBe(sockets[0].CLOSED);
  await device.advanceTime(SECOND_MS);
  await waitForSocketCount(2);
  await expectLiveChange();
});

test('a socket without heartbeats is replaced', async () => {
  const { device, sockets, waitForSocketCount, expectLiveChange } = await createRealtimeFixture();
  await device.advanceTime(39 * SECOND_MS);
  expect(sockets).toHaveLength(1);
  await device.advanceTime(2 * SECOND_MS);
  await waitForSocketCount(2);
  await expectLiveChange();
});

test('a revoked session expires on the device at once', async () => {
  const { device, user } = await createRealtimeFixture();
  await revokeSessions(server, user.id);
  await expect.poll(() => device.client.session.getState().status, POLL_OPTIONS).toBe('expired');
});

test('after an hour offline nothing has failed, and sync resumes within 10 s by itself', async () => {
  const { device, network, saveText, getStatus, pullRow } = await createStoryFixture();
  const reconnect = network.disconnect();
  const id = await saveText('Offline');
  await device.advanceTime(HOUR_MS);
  expect(getStatus()).toMatchObject({ isOnline: false, pendingItemCount: 1, failedItemCount: 0 });

  reconnect();
  await device.advanceTime(10 * SECOND_MS);
  expect(getStatus()).toMatchObject({ isOnline: true, pendingItemCount: 0 });
  expect(await pullRow(id)).toMatchObject({ body: 'Offline' });
});

test('a request times out after 15 s and its write stays queued', async () => {
  const { device, network, saveText, getStatus } = await createStoryFixture();
  network.intercept(PUSH_ROUTE, leavePending, 1);
  await saveText('Slow');
  await device.advanceTime(15 * SECOND_MS - 1);
  expect(getStatus().isOnline).toBe(true);
  await device.advanceTime(1);
  expect(getStatus()).toMatchObject({ isOnline: false, pendingItemCount: 1 });
  await device.advanceTime(SECOND_MS);
  expect(getStatus()).toMatchObject({ isOnline: true, pendingItemCount: 0 });
});

test.each([
  ['a captive portal', () => new Response('<html>Log in</html>'), false],
  ['a proxy error', () => new Response('Bad Gateway', { status: 502 }), false],
  ["a proxy's 401", () => new Response('Unauthorized', { status: 401 }), true],
  ["a proxy's 404", () => new Response('Not Found', { status: 404 }), true],
  ["a proxy's 413", () => new Response('Too Large', { status: 413 }), true],
  ['a rate limit', () => createProblemResponse('rate_limited'), true],
])('%s loses neither the write nor the session', async (_name, createResponse, isOnline) => {
  const { device, network, saveText, getStatus, pullRow } = await createStoryFixture();
  const endFault = network.intercept(/./, createResponse);
  const id = await saveText('Kept');
  await device.advanceTime(20 * SECOND_MS);
  expect(getStatus()).toMatchObject({ isOnline, pendingItemCount: 1 });
  expect(device.client.session.getState().status).toBe('active');

  endFault();
  await device.advanceTime(MINUTE_MS);
  expect(await pullRow(id)).toMatchObject({ body: 'Kept' });
});

test('a request that its caller aborts does not count as offline', async () => {
  const { device, network, getStatus } = await createStoryFixture();
  const call = device.account.api.call(accountApi.getAccount, {}, { signal: AbortSignal.abort() });
  await expect(call).rejects.toThrow(NetworkError);
  await network.waitUntilIdle();
  expect(getStatus().isOnline).toBe(true);
});

test('feedback is queued across a restart and stored once', async () => {
  const { device, network, user } = await createStoryFixture();
  const feedback = { category: 'idea', message: 'Please add recipes', appVersion: '1.0.0' };
  const reconnect = network.disconnect();
  expect(await device.account.sendFeedback(feedback)).toBe('queued');
  expect(device.account.syncStatus.getState().pendingItemCount).toBe(1);
  reconnect();
  network.intercept(/feedback$/, dropResponse, 1);
  await device.restart();
  await device.advanceTime(MINUTE_MS);
  expect(await device.account.sendFeedback({ ...feedback, category: 'bug' })).toBe('sent');

  const rows = await server.database.db
    .selectFrom('feedback')
    .select('category')
    .where('userId', '=', user.id)
    .orderBy('category')
    .execute();
  expect(rows).toEqual([{ category: 'bug' }, { category: 'idea' }]);
});
