import { DAY_MS, MAX_BODY_LENGTH, MAX_OWNED_STORIES, MINUTE_MS } from '@storytelling/domain';
import { expect, test } from 'vitest';
import {
  createProblemResponse,
  dropRequest,
  dropResponse,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../../test';
import { startFixtureServer } from '../../test/story-fixture';
import { buildCreate, buildUpdate } from '../../test/test-content';

const { server, createStoryFixture } = await startFixtureServer();

test('a story created offline survives a restart and reaches the server', async () => {
  const { device, network, user, getStatus } = await createStoryFixture();
  const reconnect = network.disconnect();
  const story = buildCreate('story', { subjectName: 'Abuelo' });
  const memory = buildCreate('memory', { type: 'quote', body: 'Eat first' });
  const storyId = story.entityId;
  await device.account.commit(storyId, { mutations: [story, memory] });
  await device.restart();

  const listMemberships = () => [...device.getView(storyId).tables.membership.values()];
  expect(await device.openStory(storyId)).toMatchObject({ status: 'ready', isComplete: true });
  expect(listMemberships()).toMatchObject([
    { userId: user.id, role: 'owner', displayName: 'Marco' },
  ]);
  expect(device.getView(storyId).syncStates.get(memory.entityId)).toBe('local');
  expect(getStatus()).toMatchObject({ isOnline: false, pendingItemCount: 2 });

  reconnect();
  await device.synchronize();
  expect(await user.pullRow(storyId, memory.entityId)).toEqual(
    device.getView(storyId).tables.memory.get(memory.entityId),
  );
  expect(listMemberships()).toHaveLength(1);
  expect(device.getView(storyId).syncStates.size).toBe(0);
  expect(getStatus()).toMatchObject({ isOnline: true, pendingItemCount: 0 });
});

test.each([
  ['an invalid field', buildCreate('album', { name: ' ' })],
  ['a violated rule', buildCreate('memory', { type: 'quote' })],
  [
    'a file without a path',
    buildCreate('mediaFile', { mime: 'image/png', bytes: 1, sha256: 'a'.repeat(64) }),
  ],
])('a commit with %s stores nothing', async (_name, mutation) => {
  const { device, commit, getView, network } = await createStoryFixture();
  await expect(commit(buildCreate('memory', { type: 'written' }), mutation)).rejects.toThrow(
    RangeError,
  );
  await device.synchronize();
  expect(getView().tables.memory.size).toBe(0);
  expect(network.listRequests(PUSH_ROUTE)).toEqual([]);
});

test('a memory stays visible through a lost response and a failed pull, and is stored once', async () => {
  const { device, network, storyId, saveText, listUnsavedItems, getStatus } =
    await createStoryFixture();
  network.intercept(PUSH_ROUTE, dropResponse, 1);
  network.intercept(PULL_ROUTE, dropRequest, 1);
  const memoryCounts = new Set();
  device.account
    .getStoryStore(storyId)
    .subscribe(({ view }) => memoryCounts.add(view.tables.memory.size));
  await saveText('The harvest');
  await device.advanceTime(MINUTE_MS);

  expect(network.listRequests(PUSH_ROUTE)).toHaveLength(2);
  expect([...memoryCounts]).toEqual([1]);
  expect(listUnsavedItems()).toEqual([]);
  expect(getStatus().pendingItemCount).toBe(0);
});

test('a story beyond MAX_OWNED_STORIES is refused on the device, and its draft stays', async () => {
  const { device, network } = await createStoryFixture();
  network.disconnect();
  function createStory(draftKey?) {
    const story = buildCreate('story', { subjectName: 'Abuelo' });
    return device.account.commit(story.entityId, { mutations: [story], draftKey });
  }
  for (let index = 0; index < MAX_OWNED_STORIES; index += 1) await createStory();
  await device.account.saveDraft({ key: 'story', storyId: null, value: 'Abuelo', filePaths: [] });
  await expect(createStory('story')).rejects.toMatchObject({ code: 'story_limit_exceeded' });
  expect(device.account.drafts.getState().has('story')).toBe(true);
});

test('batches respect the count and byte limits, and pulls span pages', async () => {
  const { device, network, commit, getView, getStatus } = await createStoryFixture();
  const bodies = [...Array(150).fill('Short'), ...Array(60).fill('語'.repeat(MAX_BODY_LENGTH))];
  await commit(...bodies.map((body) => buildCreate('memory', { type: 'written', body })));
  await device.synchronize();

  for (const { init } of network.listRequests(PUSH_ROUTE)) {
    expect(Buffer.byteLength(init.body)).toBeLessThanOrEqual(256 * 1024);
  }
  expect(network.listRequests(PULL_ROUTE).length).toBeGreaterThan(1);
  expect(getView().tables.memory.size).toBe(210);
  expect(getStatus().pendingItemCount).toBe(0);
});

test('an item that the server fails on becomes failed without blocking its neighbour', async () => {
  const { device, network, commit, getView, getStatus, pullRow } = await createStoryFixture();
  const endFault = network.intercept(PUSH_ROUTE, ({ init, forward }) =>
    init.body.includes('Failing') ? createProblemResponse('internal_error') : forward(),
  );
  const [failing, neighbour] = ['Failing', 'Neighbour'].map((body) =>
    buildCreate('memory', { type: 'written', body }),
  );
  await commit(failing, neighbour);
  await device.advanceTime(3 * MINUTE_MS);
  expect(await pullRow(neighbour.entityId)).toMatchObject({ body: 'Neighbour' });
  expect([...getView().syncStates]).toEqual([[failing.entityId, 'failed']]);
  expect(getStatus()).toMatchObject({ pendingItemCount: 1, failedItemCount: 1 });

  endFault();
  await device.synchronize();
  expect(await pullRow(failing.entityId)).toMatchObject({ body: 'Failing' });
});

test('concurrent edits merge by field, and the losing text becomes a revision', async () => {
  const { device, network, owner, storyId, commit, saveText, getView } = await createStoryFixture();
  const id = await saveText('Original');
  await device.synchronize();
  const reconnect = network.disconnect();
  await commit(buildUpdate('memory', id, { title: 'My title', body: 'Earlier edit' }));
  server.clock.offsetMs = MINUTE_MS;
  await owner.push(storyId, buildUpdate('memory', id, { body: 'Later edit' }));
  reconnect();
  await device.synchronize();

  expect(getView().tables.memory.get(id)).toMatchObject({ title: 'My title', body: 'Later edit' });
  const revisions = await server.database.db
    .selectFrom('revision')
    .select('text')
    .where('entityId', '=', id)
    .execute();
  expect(revisions).toContainEqual({ text: 'Earlier edit' });
});

test('a device clock that runs ahead does not win against a later edit', async () => {
  const { device, network, owner, storyId, commit, saveText, pullRow } = await createStoryFixture();
  device.clock.offsetMs = DAY_MS;
  const id = await saveText('Original');
  await device.synchronize();
  const reconnect = network.disconnect();
  await device.restart();
  await commit(buildUpdate('memory', id, { body: 'Earlier edit' }));
  server.clock.offsetMs = MINUTE_MS;
  await owner.push(storyId, buildUpdate('memory', id, { body: 'Later edit' }));
  reconnect();
  await device.synchronize();
  expect(await pullRow(id)).toMatchObject({ body: 'Later edit' });
});

test('after the device clock is set back, an edit still wins and the trial is not extended', async () => {
  const startMs = Date.now();
  const { device, network, commit, saveText, pullRow } = await createStoryFixture();
  const id = await saveText('Original');
  await commit(buildUpdate('memory', id, { body: 'First edit' }));
  await network.waitUntilIdle();
  device.clock.offsetMs = -400 * DAY_MS;
  await commit(buildUpdate('memory', id, { body: 'Second edit' }));
  await network.waitUntilIdle();

  expect(await pullRow(id)).toMatchObject({ body: 'Second edit' });
  expect(device.account.getEffectiveTime()).toBeGreaterThanOrEqual(startMs);
});
