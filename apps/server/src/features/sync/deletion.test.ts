import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
const owner = await server.createUser();
const contributor = await server.createUser('Marco');
let storyId;
let ids;

beforeEach(async () => {
  storyId = await owner.createStory();
  await owner.addMember(storyId, contributor, 'contributor');
  const album = await owner.createRow(storyId, 'album', { name: 'Summers' });
  const place = await owner.createRow(storyId, 'place', {
    label: 'Chapala',
    lat: 20.3,
    lng: -103.2,
  });
  const memory = await contributor.createRow(storyId, 'memory', {
    type: 'photo',
    title: 'Lake',
    placeId: place,
    albumId: album,
  });
  const event = await owner.createRow(storyId, 'event', {
    title: 'Wedding',
    category: 'wedding',
    date: '1968-01-01',
    datePrecision: 'year',
  });
  ids = {
    album,
    place,
    memory,
    event,
    mediaFile: await contributor.createRow(storyId, 'mediaFile', {
      memoryId: memory,
      mime: 'image/jpeg',
      bytes: 10,
      sha256: 'a'.repeat(64),
    }),
    eventMemory: await owner.createRow(storyId, 'eventMemory', {
      eventId: event,
      memoryId: memory,
    }),
    comment: await owner.createRow(storyId, 'comment', { memoryId: memory, body: 'That is Luis.' }),
  };
});

async function mutateRow(user, operation, entity, fields) {
  const [{ status }] = await user.push(storyId, {
    entity,
    entityId: ids[entity],
    operation,
    fields,
  });
  return status;
}

async function listTombstoneEntities() {
  const { changes } = await owner.pull(storyId);
  return changes
    .filter(({ row }) => row === null)
    .map(({ entity }) => entity)
    .sort();
}

const MEMORY_AND_CHILDREN = ['comment', 'eventMemory', 'mediaFile', 'memory', 'place'];

test('deleting a memory cascades to children that others wrote, and a restore reverses it', async () => {
  await mutateRow(contributor, 'delete', 'memory');
  expect(await listTombstoneEntities()).toEqual(MEMORY_AND_CHILDREN);
  await mutateRow(contributor, 'restore', 'memory');
  expect(await listTombstoneEntities()).toEqual([]);
});

test('a restore leaves a child that was deleted separately', async () => {
  await mutateRow(owner, 'delete', 'comment');
  await mutateRow(owner, 'delete', 'memory');
  await mutateRow(owner, 'restore', 'memory');
  expect(await listTombstoneEntities()).toEqual(['comment']);
});

test('a link returns only when both of its parents are restored', async () => {
  await mutateRow(owner, 'delete', 'memory');
  await mutateRow(owner, 'delete', 'event');
  await mutateRow(owner, 'restore', 'memory');
  expect(await listTombstoneEntities()).toEqual(['event', 'eventMemory']);
  await mutateRow(owner, 'restore', 'event');
  expect(await listTombstoneEntities()).toEqual([]);
});

test('an edit of a deleted memory, or a new child of it, gets 410', async () => {
  await mutateRow(owner, 'delete', 'memory');
  expect(await mutateRow(contributor, 'update', 'memory', { title: 'Late' })).toBe(410);
  ids.comment = randomUUID();
  expect(
    await mutateRow(contributor, 'create', 'comment', { memoryId: ids.memory, body: 'Late' }),
  ).toBe(410);
});

test('a purge removes rows and revisions, keeps the tombstones and is final', async () => {
  await mutateRow(contributor, 'update', 'memory', { title: 'The lake' });
  expect(await mutateRow(contributor, 'purge', 'memory')).toBe(422);
  await mutateRow(contributor, 'delete', 'memory');
  expect(await mutateRow(contributor, 'purge', 'memory')).toBe(200);
  expect(await listTombstoneEntities()).toEqual(MEMORY_AND_CHILDREN);
  for (const table of [...MEMORY_AND_CHILDREN, 'revision']) {
    expect(
      await server.database.db
        .selectFrom(table)
        .selectAll()
        .where('storyId', '=', storyId)
        .execute(),
    ).toEqual([]);
  }
  expect(await mutateRow(contributor, 'restore', 'memory')).toBe(410);
  expect(await mutateRow(contributor, 'create', 'memory', { type: 'photo' })).toBe(410);
});

test('purging an album and an event keeps their memories', async () => {
  for (const entity of ['album', 'event']) {
    await mutateRow(owner, 'delete', entity);
    await mutateRow(owner, 'purge', entity);
  }
  expect(await listTombstoneEntities()).toEqual(['album', 'event', 'eventMemory']);
  const lateMemoryId = await contributor.createRow(storyId, 'memory', {
    type: 'photo',
    albumId: ids.album,
  });
  for (const memoryId of [ids.memory, lateMemoryId]) {
    expect(await owner.pullRow(storyId, memoryId)).toMatchObject({ albumId: null });
  }
});

test('a deleted story is listed as removed and cannot be created again', async () => {
  await server.database.db.deleteFrom('story').where('id', '=', storyId).execute();
  expect((await contributor.request('GET', '/account')).body.removedStoryIds).toEqual([storyId]);
  await expect(
    owner.createRow(storyId, 'story', { subjectName: 'Again' }, storyId),
  ).rejects.toMatchObject({ status: 404 });
});

test('one batch gives the same results and rows as its mutations sent one at a time', async () => {
  const ids = Array.from({ length: 8 }, () => randomUUID());
  const [placeId, otherPlaceId, memoryId, otherMemoryId, eventId] = ids;
  const rows = [
    ['place', { label: 'Home', lat: 1, lng: 2 }, { label: 'Farm' }],
    ['place', { label: 'School', lat: 3, lng: 4 }, { label: 'Church' }],
    ['memory', { type: 'photo', placeId }, { placeId: otherPlaceId }],
    ['memory', { type: 'photo', placeId }, { placeId: null }],
    [
      'event',
      { title: 'Trip', category: 'other', date: '1960-01-01', datePrecision: 'year' },
      { placeId },
    ],
    [
      'mediaFile',
      { memoryId, mime: 'image/jpeg', bytes: 1, sha256: 'a'.repeat(64) },
      { pageIndex: 1 },
    ],
    ['eventMemory', { memoryId, eventId }, {}],
    ['comment', { memoryId: otherMemoryId, body: 'Lovely' }, { body: 'So lovely' }],
  ];
  const toMutation = ([index, operation]) => {
    const [entity, create, update] = rows[index];
    return { entity, entityId: ids[index], operation, fields: { create, update }[operation] };
  };

  async function executeBatches(batches) {
    const storyId = await owner.createStory();
    const statuses = [];
    for (const batch of batches)
      statuses.push(...(await owner.push(storyId, ...batch)).map(({ status }) => status));
    const { changes } = await owner.pull(storyId);
    const pulledRows = ids.map((id) => changes.find((change) => change.id === id).row);
    return {
      statuses,
      values: pulledRows.map((row) => row && [row.label, row.placeId, row.pageIndex, row.body]),
    };
  }

  const operation = fc.constantFrom('update', 'update', 'delete', 'delete', 'restore', 'purge');
  const steps = fc.array(fc.tuple(fc.nat(rows.length - 1), operation), {
    minLength: 15,
    maxLength: 25,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (laterSteps) => {
      const mutations = [...rows.map((_row, index) => [index, 'create']), ...laterSteps].map(
        toMutation,
      );
      expect(await executeBatches([mutations])).toEqual(
        await executeBatches(mutations.map((mutation) => [mutation])),
      );
    }),
    { seed: 1, numRuns: 15, endOnFailure: true },
  );
});
