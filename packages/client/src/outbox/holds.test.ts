import { HOUR_MS } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { PUSH_ROUTE, UPLOAD_ROUTE } from '../../test';
import { startFixtureServer } from '../../test/story-fixture';
import {
  buildCreate,
  buildDelete,
  buildRestore,
  buildUpdate,
  PLACE_FIELDS,
  setWriteAccess,
} from '../../test/test-content';

const { server, createStoryFixture } = await startFixtureServer();

async function createLapsedFixture() {
  const fixture = await createStoryFixture();
  const earlierId = await fixture.saveText('Saved during the trial');
  await fixture.device.synchronize();
  await setWriteAccess(server, fixture.user.id, false);
  async function purchaseAccess() {
    await fixture.network.waitUntilIdle();
    await setWriteAccess(server, fixture.user.id, true);
    await fixture.device.synchronize();
    expect(fixture.getStatus()).toMatchObject({ heldItemCount: 0, pendingItemCount: 0 });
    expect(fixture.device.rejections).toEqual([]);
  }
  return { ...fixture, earlierId, purchaseAccess };
}

test('a 402 holds an item and its dependants until a purchase, and lets a deletion pass', async () => {
  const { device, network, earlierId, commit, saveFiles, getStatus, pullRow, purchaseAccess } =
    await createLapsedFixture();
  const { memoryId, mediaIds } = await saveFiles();
  await commit(
    buildUpdate('memory', memoryId, { title: 'Caption' }),
    buildDelete('memory', earlierId),
  );
  await device.synchronize();
  expect(await pullRow(earlierId)).toBeNull();

  network.clearRequests();
  await device.restart();
  await device.advanceTime(HOUR_MS);
  expect(getStatus()).toMatchObject({ heldItemCount: 1, pendingItemCount: 1, failedItemCount: 0 });
  expect([...network.listRequests(PUSH_ROUTE), ...network.listRequests(UPLOAD_ROUTE)]).toEqual([]);

  await purchaseAccess();
  expect(await pullRow(memoryId)).toMatchObject({ title: 'Caption' });
  expect((await pullRow(mediaIds[0])).status).not.toBe('pending');
});

test('deleting a held item cancels it with its place and files', async () => {
  const { network, commit, saveFiles, getStatus, pullRow, purchaseAccess } =
    await createLapsedFixture();
  const { memoryId, mediaIds } = await saveFiles();
  const place = buildCreate('place', PLACE_FIELDS);
  await commit(place, buildUpdate('memory', memoryId, { placeId: place.entityId }));
  await commit(buildDelete('memory', memoryId));
  await network.waitUntilIdle();
  expect(getStatus()).toMatchObject({
    heldItemCount: 0,
    pendingItemCount: 0,
    uploadProgress: null,
  });

  await purchaseAccess();
  for (const id of [memoryId, place.entityId, ...mediaIds])
    expect(await pullRow(id)).toBeUndefined();
});

test('undoing the deletion of a held item keeps it, also within one batch', async () => {
  const { commit, pullRow, purchaseAccess } = await createLapsedFixture();
  const memory = buildCreate('memory', { type: 'written', body: 'Held' });
  await commit(
    memory,
    buildDelete('memory', memory.entityId),
    buildRestore('memory', memory.entityId),
  );
  await purchaseAccess();
  expect(await pullRow(memory.entityId)).toMatchObject({ body: 'Held' });
});

test('an undo that follows the cancellation of a held item brings it back with its file', async () => {
  const { device, commit, saveFiles, pullRow, purchaseAccess } = await createLapsedFixture();
  const { memoryId, mediaIds } = await saveFiles();
  await commit(buildDelete('memory', memoryId));
  await purchaseAccess();
  await commit(buildRestore('memory', memoryId));
  await device.synchronize();
  expect((await pullRow(mediaIds[0])).status).not.toBe('pending');
});

test('deleting a held album keeps the memories in it', async () => {
  const { commit, saveText, pullRow, purchaseAccess } = await createLapsedFixture();
  const album = buildCreate('album', { name: 'Summer' });
  await commit(album);
  const id = await saveText('In the album', { albumId: album.entityId });
  await commit(buildDelete('album', album.entityId));
  await purchaseAccess();
  expect(await pullRow(id)).toMatchObject({ body: 'In the album', albumId: null });
});

test('a held story holds its memories', async () => {
  const { device, user, getStatus, purchaseAccess } = await createLapsedFixture();
  const story = buildCreate('story', { subjectName: 'Abuelo' });
  const memory = buildCreate('memory', { type: 'written', body: 'Held' });
  for (const mutation of [story, memory]) {
    await device.account.commit(story.entityId, { mutations: [mutation] });
    await device.synchronize();
  }
  device.network.clearRequests();
  await device.advanceTime(HOUR_MS);
  expect(device.network.listRequests()).toHaveLength(0);
  expect(getStatus().heldItemCount).toBe(2);

  await purchaseAccess();
  expect(await user.pullRow(story.entityId, memory.entityId)).toMatchObject({ body: 'Held' });
});
