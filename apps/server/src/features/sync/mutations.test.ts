import { randomUUID } from 'node:crypto';
import { DAY_MS, membersApi, MINUTE_MS, toTimestamp } from '@storytelling/domain';
import { beforeEach, expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
const owner = await server.createUser();
let storyId;
beforeEach(async () => {
  server.clock.offsetMs = 0;
  storyId = await owner.createStory();
});

const buildCreate = (entity, fields) => ({
  id: randomUUID(),
  entity,
  entityId: randomUUID(),
  operation: 'create',
  fields,
});
const buildMemory = (fields = {}) =>
  buildCreate('memory', { type: 'written', body: 'First', ...fields });
const buildUpdate = (entityId, fields, offsetMs = 0) => ({
  entity: 'memory',
  entityId,
  operation: 'update',
  fields,
  updatedAt: toTimestamp(Date.now() + offsetMs),
});
const buildFile = (memoryId, fields = {}) =>
  buildCreate('mediaFile', {
    memoryId,
    mime: 'image/jpeg',
    bytes: 10,
    sha256: 'a'.repeat(64),
    ...fields,
  });
const getStatuses = (results) => results.map(({ status }) => status);

async function listRevisionTexts(entityId) {
  const rows = await server.database.db
    .selectFrom('revision')
    .select('text')
    .where('entityId', '=', entityId)
    .orderBy('id')
    .execute();
  return rows.map(({ text }) => text);
}

test('creating a story makes its creator the owner', async () => {
  const { changes } = await owner.pull(storyId);
  expect(changes).toMatchObject([
    { entity: 'story', id: storyId, row: { subjectName: 'Rosa Alvarez', ownerId: owner.id } },
    { entity: 'membership', row: { userId: owner.id, role: 'owner', displayName: 'Elena' } },
  ]);
  expect(JSON.stringify(changes)).not.toContain(owner.email);
});

test('an invalid mutation does not undo its neighbours', async () => {
  const mutations = [
    buildMemory(),
    buildMemory({ date: '1941-02-30', datePrecision: 'day' }),
    { entity: 'unknown' },
    buildMemory({ type: 'quote', body: 'x'.repeat(501) }),
    buildMemory(),
  ];
  expect(getStatuses(await owner.push(storyId, ...mutations))).toEqual([200, 422, 422, 422, 200]);
  const { changes } = await owner.pull(storyId);
  expect(changes.slice(2).map(({ id }) => id)).toEqual([
    mutations[0].entityId,
    mutations[4].entityId,
  ]);
});

test('an invalid mutation id fails the request, which names it and applies nothing', async () => {
  const memory = buildMemory();
  await expect(owner.push(storyId, memory, { ...buildMemory(), id: '7' })).rejects.toMatchObject({
    status: 422,
    detail: expect.stringMatching(/mutations.1.id/),
  });
  expect(await owner.pullRow(storyId, memory.entityId)).toBeUndefined();
});

test('text and dates come back as they were sent, and limits count code points', async () => {
  const fields = {
    type: 'quote',
    body: '👵'.repeat(500),
    title: `"'; <b>\\n${'\u2028'}é`,
    date: '1500-01-01',
    datePrecision: 'decade',
  };
  expect(
    await owner.pullRow(storyId, await owner.createRow(storyId, 'memory', fields)),
  ).toMatchObject(fields);
});

test('the server assigns authorship and media status', async () => {
  const memory = buildMemory({ type: 'photo', authorId: randomUUID() });
  const file = buildFile(memory.entityId, { status: 'ready' });
  await owner.push(storyId, memory, file);
  expect(await owner.pullRow(storyId, memory.entityId)).toMatchObject({ authorId: owner.id });
  expect(await owner.pullRow(storyId, file.entityId)).toMatchObject({ status: 'pending' });
});

test('concurrent duplicates of a batch apply once and get the same results', async () => {
  const newStoryId = randomUUID();
  const mutations = [
    { ...buildCreate('story', { subjectName: 'Ada' }), entityId: newStoryId },
    buildMemory(),
  ];
  const responses = await Promise.all([1, 2, 3].map(() => owner.push(newStoryId, ...mutations)));
  expect(getStatuses(responses[0])).toEqual([200, 200]);
  expect(responses).toEqual([responses[0], responses[0], responses[0]]);
});

test('a retry succeeds after the member was removed, and a new mutation does not', async () => {
  const editor = await server.createMember(owner, storyId, 'editor');
  const mutation = buildMemory();
  const expected = await editor.push(storyId, mutation);
  await owner.call(membersApi.removeMember, { params: { storyId, userId: editor.id } });
  expect(await editor.push(storyId, mutation)).toEqual(expected);
  expect(getStatuses(await editor.push(storyId, mutation, buildMemory()))).toEqual([200, 403]);
  await expect(editor.push(storyId, buildMemory())).rejects.toMatchObject({
    code: 'story_not_found',
  });
});

test('a non-member cannot take over a story by creating it again', async () => {
  const nonMember = await server.createUser();
  await expect(
    nonMember.createRow(storyId, 'story', { subjectName: 'Mine' }, storyId),
  ).rejects.toMatchObject({ status: 404 });
});

test('the last write wins per field, and the overwritten and the losing text become revisions', async () => {
  const memoryId = await owner.createRow(storyId, 'memory', { type: 'written', body: 'First' });
  await owner.push(storyId, buildUpdate(memoryId, { body: 'Later' }, -MINUTE_MS));
  await owner.push(
    storyId,
    buildUpdate(memoryId, { body: 'Earlier', title: 'Title' }, -2 * MINUTE_MS),
  );
  expect(await owner.pullRow(storyId, memoryId)).toMatchObject({ body: 'Later', title: 'Title' });
  expect(await listRevisionTexts(memoryId)).toEqual(['First', 'Earlier']);
});

test('an updatedAt in the future does not block later edits', async () => {
  const memoryId = await owner.createRow(storyId, 'memory', { type: 'written', body: 'First' });
  await owner.push(storyId, buildUpdate(memoryId, { body: 'Future' }, DAY_MS));
  await owner.push(storyId, buildUpdate(memoryId, { body: 'Present' }));
  expect(await owner.pullRow(storyId, memoryId)).toMatchObject({ body: 'Present' });
});

test('after the trial a write gets 402 until access returns, and deleting and restoring still work', async () => {
  const entityId = await owner.createRow(storyId, 'memory', { type: 'written', body: 'First' });
  const heldMutation = buildMemory();
  server.clock.offsetMs = 31 * DAY_MS;
  const results = await owner.push(
    storyId,
    heldMutation,
    buildUpdate(entityId, { body: 'Second' }),
    { entity: 'memory', entityId, operation: 'delete' },
    { entity: 'memory', entityId, operation: 'restore' },
  );
  expect(getStatuses(results)).toEqual([402, 402, 200, 200]);
  expect(results[0].code).toBe('entitlement_required');
  await expect(owner.createStory()).rejects.toThrow('402');
  server.clock.offsetMs = 0;
  expect(getStatuses(await owner.push(storyId, heldMutation))).toEqual([200]);
});

test("a row cannot refer to another story's row", async () => {
  const otherStoryId = await owner.createStory();
  const albumId = await owner.createRow(otherStoryId, 'album', { name: 'Other' });
  const memoryId = await owner.createRow(otherStoryId, 'memory', { type: 'photo' });
  expect(
    getStatuses(
      await owner.push(
        storyId,
        buildMemory({ albumId }),
        buildFile(memoryId),
        buildUpdate(memoryId, { title: 'x' }),
      ),
    ),
  ).toEqual([422, 422, 422]);
});

test('a document holds 30 images and no audio', async () => {
  const document = buildMemory({ type: 'document' });
  const pages = Array.from({ length: 30 }, (_, pageIndex) =>
    buildFile(document.entityId, { pageIndex }),
  );
  const results = await owner.push(
    storyId,
    document,
    buildFile(document.entityId, { mime: 'audio/webm;codecs=opus' }),
    ...pages,
  );
  expect(getStatuses(results)).toEqual([200, 422, ...pages.map(() => 200)]);
  expect(await owner.push(storyId, buildFile(document.entityId))).toMatchObject([
    { status: 422, code: 'limit_exceeded' },
  ]);
});
