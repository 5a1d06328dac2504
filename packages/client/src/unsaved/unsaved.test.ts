import { MAX_STORY_BYTES } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { createProblemResponse, PUSH_ROUTE, UPLOAD_ROUTE } from '../../test';
import { startFixtureServer } from '../../test/story-fixture';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  createJpeg,
  EVENT_FIELDS,
  PLACE_FIELDS,
} from '../../test/test-content';

const { server, createStoryFixture } = await startFixtureServer();

test('a refused document is rolled back, kept with its pages, and can be saved to another story', async () => {
  const { device, user, saveFiles, setRole, getView, listUnsavedItems } =
    await createStoryFixture();
  await setRole('viewer');
  const { files } = await saveFiles({
    type: 'document',
    title: 'Letter',
    contents: [createJpeg(), createJpeg()],
  });
  await device.synchronize();
  expect(getView().tables.memory.size + getView().tables.mediaFile.size).toBe(0);
  expect(device.rejections).toEqual(['forbidden']);

  const otherStoryId = await user.createStory();
  await device.restart();
  expect(listUnsavedItems()).toMatchObject([
    {
      reason: 'forbidden',
      subjectName: 'Rosa Alvarez',
      entity: 'memory',
      fields: { title: 'Letter' },
      files,
    },
  ]);
  await device.account.saveUnsavedItem(listUnsavedItems()[0].id, otherStoryId);
  await device.synchronize();

  const { changes } = await user.pull(otherStoryId);
  const pages = changes.filter(({ entity }) => entity === 'mediaFile').map(({ row }) => row);
  expect(pages.map(({ pageIndex, sha256 }) => [pageIndex, sha256]).sort()).toEqual(
    files.map(({ sha256 }, index) => [index, sha256]),
  );
  expect(pages.map(({ status }) => status)).not.toContain('pending');
  expect(listUnsavedItems()).toEqual([]);
});

test('discarding an item deletes its files', async () => {
  const { device, saveFiles, setRole, listUnsavedItems } = await createStoryFixture();
  await setRole('viewer');
  const { files } = await saveFiles();
  await device.synchronize();
  await device.account.discardUnsavedItem(listUnsavedItems()[0].id);
  expect(listUnsavedItems()).toEqual([]);
  expect(await device.services.fileStore.getUri(files[0].path)).toBeNull();
});

test('a refused event is saved again with its place', async () => {
  const { device, storyId, commit, setRole, getView, listUnsavedItems } =
    await createStoryFixture();
  await setRole('viewer');
  const place = buildCreate('place', PLACE_FIELDS);
  await commit(place, buildCreate('event', { ...EVENT_FIELDS, placeId: place.entityId }));
  await device.synchronize();
  await setRole('contributor');
  await device.account.saveUnsavedItem(listUnsavedItems()[0].id, storyId);
  await device.synchronize();

  const [event] = getView().tables.event.values();
  expect(event).toMatchObject(EVENT_FIELDS);
  expect(getView().tables.place.get(event.placeId)).toMatchObject(PLACE_FIELDS);
  expect(listUnsavedItems()).toEqual([]);
});

test('a caption for a photo whose tombstone arrives first is kept, and becomes a written memory', async () => {
  const { device, network, owner, storyId, commit, getView, listUnsavedItems } =
    await createStoryFixture();
  const id = await owner.createRow(storyId, 'memory', { type: 'photo', date: '1968-06-01' });
  await device.synchronize();
  await owner.push(storyId, buildDelete('memory', id));
  const title = 'A long caption.'.repeat(100);
  const endFault = network.intercept(PUSH_ROUTE, () => createProblemResponse('internal_error'));
  await commit(buildUpdate('memory', id, { title }));
  await device.synchronize();
  expect(getView().tables.memory.size).toBe(0);
  endFault();
  await device.synchronize();
  expect(listUnsavedItems()).toMatchObject([
    { reason: 'removed', fields: { type: 'photo', title } },
  ]);

  await device.account.saveUnsavedItem(listUnsavedItems()[0].id, storyId);
  await device.synchronize();
  expect([...getView().tables.memory.values()]).toMatchObject([
    { type: 'written', body: title, date: '1968-06-01' },
  ]);
});

test('a refused deletion is rolled back and lists nothing', async () => {
  const { device, owner, storyId, commit, setRole, getView, listUnsavedItems } =
    await createStoryFixture();
  const id = await owner.createRow(storyId, 'memory', { type: 'written' });
  await device.synchronize();
  await setRole('contributor');
  await commit(buildDelete('memory', id));
  await device.synchronize();
  expect(getView().tables.memory.has(id)).toBe(true);
  expect(device.rejections).toEqual(['forbidden']);
  expect(listUnsavedItems()).toEqual([]);
});

test.each([
  ['its creation is refused', PUSH_ROUTE, ({ setRole }) => setRole('viewer')],
  ['its story is gone before the upload', UPLOAD_ROUTE, ({ removeMember }) => removeMember()],
])(
  'a deleted photo that cannot be restored because %s is kept',
  async (_name, route, revokeAccess) => {
    const fixture = await createStoryFixture();
    const { device, network, commit, saveFiles, listUnsavedItems } = fixture;
    const endFault = network.intercept(route, () => createProblemResponse('internal_error'));
    const { memoryId, files } = await saveFiles();
    await commit(buildDelete('memory', memoryId));
    await network.waitUntilIdle();
    await revokeAccess(fixture);
    endFault();
    await device.synchronize();
    expect(listUnsavedItems()).toMatchObject([{ fields: { type: 'photo' }, files }]);
  },
);

test('a memory is saved without its album when the album is refused', async () => {
  const { device, commit, setRole, pullRow, listUnsavedItems } = await createStoryFixture();
  await setRole('contributor');
  const album = buildCreate('album', { name: 'Summer' });
  const memory = buildCreate('memory', { type: 'written', albumId: album.entityId });
  await commit(album, memory);
  await device.synchronize();
  expect(await pullRow(memory.entityId)).toMatchObject({ albumId: null });
  expect(listUnsavedItems()).toMatchObject([{ entity: 'album', fields: { name: 'Summer' } }]);
});

test("a removed member keeps their unsent work and an open editor's text, and nothing else", async () => {
  const {
    device,
    network,
    storyId,
    saveText,
    saveFiles,
    removeMember,
    getStatus,
    listUnsavedItems,
  } = await createStoryFixture();
  await saveFiles({ title: 'Uploaded' });
  await device.synchronize();
  const reconnect = network.disconnect();
  const { files } = await saveFiles({ title: 'Unsent' });
  await removeMember();
  reconnect();
  await device.synchronize();
  await expect(saveText('Still typing')).rejects.toMatchObject({ code: 'story_not_found' });

  expect(listUnsavedItems()).toMatchObject([
    { reason: 'storyGone', fields: { body: 'Still typing' } },
    { reason: 'storyGone', fields: { title: 'Unsent' }, files },
  ]);
  expect(await device.openStory(storyId)).toEqual({ status: 'notFound' });
  expect(device.account.storyList.getState().summaries).toEqual([]);
  expect(getStatus().pendingItemCount).toBe(0);
  expect(await device.services.fileStore.listFiles('accounts')).toEqual([files[0].path]);
});

test('a photo that does not fit into the story is kept, and leaves no empty memory', async () => {
  const { device, storyId, saveFiles, pullRow, listUnsavedItems } = await createStoryFixture();
  await server.database.db
    .updateTable('storyCounter')
    .set({ storedBytes: MAX_STORY_BYTES })
    .where('storyId', '=', storyId)
    .execute();
  const { memoryId, files } = await saveFiles({ title: 'The bakery' });
  await device.synchronize();
  expect(listUnsavedItems()).toMatchObject([{ fields: { title: 'The bakery' }, files }]);
  expect(await pullRow(memoryId)).toBeNull();
});
