import { MAX_BODY_LENGTH, MINUTE_MS } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { dropRequest, PULL_ROUTE } from '../../test';
import { observeStatements } from '../../test/observed-driver';
import { startFixtureServer } from '../../test/story-fixture';
import { buildCreate, buildUpdate, EVENT_FIELDS } from '../../test/test-content';
import { createId } from '../create-id';

const { server, createStoryFixture } = await startFixtureServer();

async function createObservedFixture() {
  const statements = [];
  const fixture = await createStoryFixture({
    overrideServices: ({ databaseDriver }) => ({
      databaseDriver: observeStatements(databaseDriver, (statement) => statements.push(statement)),
    }),
  });
  const countRowReads = () =>
    statements.filter((statement) => /^SELECT.*confirmed_row/s.test(statement)).length;
  return { ...fixture, statements, countRowReads };
}

test('a change keeps the identity of other rows and tables, and reads no rows from SQLite', async () => {
  const { device, owner, storyId, commit, saveText, getView, statements, countRowReads } =
    await createObservedFixture();
  const [changedId, unchangedId] = [await saveText('First'), await saveText('Second')];
  await device.synchronize();
  const initialView = getView();
  statements.length = 0;
  await device.synchronize();
  expect(getView()).toBe(initialView);

  await commit(buildUpdate('memory', changedId, { title: 'Mine' }));
  await owner.push(storyId, buildUpdate('memory', changedId, { body: 'Theirs' }));
  await device.synchronize();
  const { tables, actor } = getView();
  expect(tables.memory.get(changedId)).toMatchObject({ title: 'Mine', body: 'Theirs' });
  expect(tables.memory.get(unchangedId)).toBe(initialView.tables.memory.get(unchangedId));
  expect(tables.membership).toBe(initialView.tables.membership);
  expect(actor).toBe(initialView.actor);
  expect(countRowReads()).toBe(0);
});

test('a row that is created and deleted between two pulls advances pulledSequence', async () => {
  const { device, owner, storyId } = await createStoryFixture();
  await device.synchronize();
  const initialState = await device.openStory(storyId);
  const entityId = await owner.createRow(storyId, 'event', EVENT_FIELDS);
  await owner.push(storyId, { entity: 'event', entityId, operation: 'delete' });
  await device.synchronize();
  const { pulledSequence } = await device.openStory(storyId);
  expect(pulledSequence).toBe(initialState.pulledSequence + 2);
});

test('a commit of 500 memories takes as many statements as a commit of one', async () => {
  const { network, commit, statements } = await createObservedFixture();
  network.disconnect();
  async function countStatements(memoryCount) {
    statements.length = 0;
    await commit(
      ...Array.from({ length: memoryCount }, () => buildCreate('memory', { type: 'written' })),
    );
    return statements.length;
  }
  expect(await countStatements(500)).toBe(await countStatements(1));
});

test('the story list opens without reading rows, and a cached story without a request', async () => {
  const { device, network, owner, user, storyId, saveText, statements, countRowReads } =
    await createObservedFixture();
  const olderStoryId = await user.createStory();
  await owner.createRow(storyId, 'memory', { type: 'written' });
  await device.synchronize();
  expect(await device.account.markStoryVisited(storyId)).toBeNull();
  server.clock.offsetMs = MINUTE_MS;
  await saveText('Mine');
  await network.waitUntilIdle();
  await owner.createRow(storyId, 'memory', { type: 'written' });
  await owner.createRow(storyId, 'event', EVENT_FIELDS);
  await device.synchronize();

  statements.length = 0;
  network.clearRequests();
  await device.restart();
  expect(device.account.storyList.getState().summaries).toMatchObject([
    {
      story: { id: storyId },
      role: 'editor',
      memoryCount: 3,
      newMemoryCount: 1,
      lastActivity: { type: 'event', authorName: 'Elena' },
    },
    { story: { id: olderStoryId }, role: 'owner', memoryCount: 0, lastActivity: null },
  ]);
  expect(countRowReads()).toBe(0);
  expect(network.listRequests(PULL_ROUTE)).toEqual([]);

  network.clearRequests();
  expect(await device.openStory(storyId)).toMatchObject({ status: 'ready', isComplete: true });
  expect(network.listRequests()).toEqual([]);
  expect(await device.account.markStoryVisited(storyId)).not.toBeNull();
  expect(device.account.storyList.getState().summaries[0].newMemoryCount).toBe(0);
});

test('a memory that had not reached the device during a visit is new afterwards', async () => {
  const { device, owner, storyId } = await createStoryFixture();
  await owner.createRow(storyId, 'memory', { type: 'written' });
  await device.account.markStoryVisited(storyId);
  await device.synchronize();
  expect(device.account.storyList.getState().summaries[0].newMemoryCount).toBe(1);
});

test('an interrupted first pull shows its pages, and resumes after them', async () => {
  const { device, network, user } = await createStoryFixture();
  const storyId = await user.createStory();
  const fields = { type: 'written', body: 'a'.repeat(MAX_BODY_LENGTH) };
  await user.push(storyId, ...Array.from({ length: 60 }, () => buildCreate('memory', fields)));
  network.intercept(PULL_ROUTE, dropRequest, 1);
  network.intercept(PULL_ROUTE, ({ forward }) => forward(), 1);
  expect(await device.openStory(storyId)).toMatchObject({ status: 'ready', isComplete: false });

  network.clearRequests();
  await device.restart();
  expect(await device.openStory(storyId)).toMatchObject({ isComplete: true });
  expect(device.getView(storyId).tables.memory.size).toBe(60);
  expect(network.listRequests(PULL_ROUTE)).toHaveLength(1);
});

test('a retained story stays in memory while others are synchronized', async () => {
  const { device, user, getView } = await createStoryFixture();
  const initialView = getView();
  for (let index = 0; index < 6; index += 1) await user.createStory();
  await device.synchronize();
  expect(device.account.storyList.getState().summaries).toHaveLength(7);
  expect(getView()).toBe(initialView);
});

test('a story that is not on the device is unavailable offline, and settles on reconnection', async () => {
  const { device, network, user } = await createStoryFixture();
  const storyIds = [await user.createStory(), createId()];
  const reconnect = network.disconnect();
  for (const id of storyIds) expect(await device.openStory(id)).toEqual({ status: 'unavailable' });
  reconnect();
  await device.advanceTime(MINUTE_MS);
  expect(storyIds.map((id) => device.account.getStoryStore(id).getState().status)).toEqual([
    'ready',
    'notFound',
  ]);
});

test('a story that the account response merely omits is kept', async () => {
  const { device, network, getView, storyId } = await createStoryFixture();
  network.intercept(/account$/, async ({ forward }) =>
    Response.json({ ...(await (await forward()).json()), memberships: [] }),
  );
  await device.synchronize();
  expect(getView().story.id).toBe(storyId);
});
