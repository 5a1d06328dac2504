import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
const owner = await server.createUser();

async function openSocket(firstMessage) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/v1/realtime`);
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(firstMessage);
  const waitForMessage = (expected) =>
    vi.waitFor(() => expect(messages).toContainEqual(expect.objectContaining(expected)), 20_000);
  return { messages, closeCode, waitForMessage };
}

async function subscribeUser({ token }) {
  const subscription = await openSocket(JSON.stringify({ token, hasControlMessages: true }));
  await subscription.waitForMessage({ type: 'ready' });
  return subscription;
}

const addAlbum = (storyId) => owner.createRow(storyId, 'album', { name: 'Summers' });

test('a member is notified from joining until removal, without any content', async () => {
  const [storyId, otherStoryId] = [await owner.createStory(), await owner.createStory()];
  const member = await server.createMember(owner, otherStoryId, 'viewer');
  const { messages, waitForMessage } = await subscribeUser(member);
  await addAlbum(storyId);
  await owner.addMember(storyId, member, 'viewer');
  await addAlbum(storyId);
  await owner.request('DELETE', `/stories/${storyId}/members/${member.id}`);
  await addAlbum(storyId);
  await addAlbum(otherStoryId);
  await waitForMessage({ storyId: otherStoryId, entityTypes: ['album'] });
  expect(messages.filter((message) => message.storyId === storyId)).toEqual([
    { storyId, sequence: 4, entityTypes: ['membership'] },
    { storyId, sequence: 5, entityTypes: ['album'] },
  ]);
});

test('each of many concurrent pushes is notified once', async () => {
  const storyId = await owner.createStory();
  const { messages, waitForMessage } = await subscribeUser(owner);
  await Promise.all(Array.from({ length: 20 }, () => addAlbum(storyId)));
  // These write nothing, on connections that have just published an event.
  await Promise.all(Array.from({ length: 5 }, () => owner.push(storyId, { entity: 'album' })));
  await addAlbum(storyId);
  await waitForMessage({ storyId, sequence: 23 });
  const sequences = messages
    .filter((message) => message.storyId === storyId && message.entityTypes.includes('album'))
    .map(({ sequence }) => sequence);
  expect(sequences.sort((first, second) => first - second)).toEqual(
    Array.from({ length: 21 }, (_item, index) => index + 3),
  );
});

test.each(['not JSON', '{}', '{"token":"unknown"}'])(
  'the first message %s closes the socket',
  async (message) => {
    expect(await (await openSocket(message)).closeCode).toBe(4401);
  },
);

test('sign-out closes the socket of that session', async () => {
  const user = await server.createUser();
  const { closeCode } = await subscribeUser(user);
  await user.request('DELETE', '/auth/sessions/current');
  expect(await closeCode).toBe(4401);
});

test('a lost LISTEN connection makes devices reconnect, after which notifications resume', async () => {
  const { closeCode } = await subscribeUser(owner);
  await server.database.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN realtime_events'`,
  );
  expect(await closeCode).toBe(1013);
  const { waitForMessage } = await subscribeUser(owner);
  await waitForMessage({ storyId: await owner.createStory() });
});
