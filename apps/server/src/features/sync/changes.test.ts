import { randomUUID } from 'node:crypto';
import { getDescriptor, membersApi, syncApi } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
const owner = await server.createUser();

const buildMemories = (count, body) =>
  Array.from({ length: count }, () => ({
    entity: 'memory',
    entityId: randomUUID(),
    operation: 'create',
    fields: { type: 'written', body },
  }));

test('pages hold about 1 MB and together every row once', async () => {
  const storyId = await owner.createStory();
  const batches = [
    buildMemories(100, 'x'.repeat(15_000)),
    ...Array.from({ length: 6 }, () => buildMemories(100, 'x')),
  ];
  for (const batch of batches) await owner.push(storyId, ...batch);
  const firstPage = await owner.call(syncApi.pullChanges, { params: { storyId }, query: {} });
  expect(firstPage.hasMore).toBe(true);
  expect(JSON.stringify(firstPage).length).toBeLessThan(1_050_000);
  const { changes, cursor } = await owner.pull(storyId);
  expect(changes.slice(2).map(({ id }) => id)).toEqual(
    batches.flat().map(({ entityId }) => entityId),
  );
  for (const { entity, row } of changes.slice(0, 3))
    expect(getDescriptor(entity).rowSchema.parse(row)).toEqual(row);
  expect(await owner.pull(storyId, cursor)).toMatchObject({ changes: [], cursor });
});

test('a page that was read ahead shows no deleted row, and reaches no removed member', async () => {
  const storyId = await owner.createStory();
  const member = await server.createMember(owner, storyId, 'viewer');
  const memories = buildMemories(70, '語'.repeat(5_000));
  await owner.push(storyId, ...memories);
  const { pool } = server.database;
  async function pullFirstPage() {
    const page = await member.call(syncApi.pullChanges, { params: { storyId }, query: {} });
    await expect.poll(() => pool.totalCount - pool.idleCount, { timeout: 20_000 }).toBe(0);
    expect(page.hasMore).toBe(true);
    return page.cursor;
  }

  const { entity, entityId } = memories.at(-1);
  const cursorBeforeDeletion = await pullFirstPage();
  await owner.push(storyId, { entity, entityId, operation: 'delete' });
  const { changes } = await member.pull(storyId, cursorBeforeDeletion);
  expect(changes.filter(({ id }) => id === entityId)).toMatchObject([{ row: null }]);

  const cursorBeforeRemoval = await pullFirstPage();
  await owner.call(membersApi.removeMember, { params: { storyId, userId: member.id } });
  await expect(member.pull(storyId, cursorBeforeRemoval)).rejects.toMatchObject({ status: 404 });
});

test('a reader that pulls during concurrent writes misses no row', async () => {
  const storyId = await owner.createStory();
  const mutations = buildMemories(120, 'x');
  const pulledIds = new Set();
  let { cursor } = await owner.pull(storyId);
  let isWriting = true;
  const writes = Promise.all(mutations.map((mutation) => owner.push(storyId, mutation))).finally(
    () => (isWriting = false),
  );
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const page = await owner.pull(storyId, cursor);
    for (const { id } of page.changes) pulledIds.add(id);
    cursor = page.cursor;
  }
  await writes;
  expect(pulledIds).toEqual(new Set(mutations.map(({ entityId }) => entityId)));
});

test('a first pull during concurrent edits ends with the latest version of every row', async () => {
  const storyId = await owner.createStory();
  const batches = Array.from({ length: 6 }, () => buildMemories(100, 'first'));
  for (const batch of batches) await owner.push(storyId, ...batch);
  for (const batch of batches) {
    const edits = batch
      .slice(0, 4)
      .map((memory) => ({ ...memory, operation: 'update', fields: { body: 'second' } }));
    const [firstPull] = await Promise.all([
      owner.pull(storyId),
      ...edits.map((edit) => owner.push(storyId, edit)),
    ]);
    const { changes } = await owner.pull(storyId, firstPull.cursor);
    const toRowsById = (list) => new Map(list.map(({ id, row }) => [id, row]));
    const actual = toRowsById([...firstPull.changes, ...changes]);
    expect(actual.size).toBe(602);
    expect(actual).toEqual(toRowsById((await owner.pull(storyId)).changes));
  }
});

test('a cursor from another epoch starts at the beginning, and a malformed one is refused', async () => {
  const storyId = await owner.createStory();
  const { cursor, changes } = await owner.pull(storyId);
  await server.database.db.updateTable('databaseEpoch').set({ epoch: randomUUID() }).execute();
  expect((await owner.pull(storyId, cursor)).changes).toEqual(changes);
  await expect(owner.pull(storyId, 'abc')).rejects.toMatchObject({ status: 422 });
});
