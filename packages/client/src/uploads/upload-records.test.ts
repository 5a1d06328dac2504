import { DAY_MS } from '@storytelling/domain';
import { expect, test } from 'vitest';
import { UPLOAD_ROUTE } from '../../test';
import { addQueuedUpload, failRequest } from '../../test/queued-upload';
import { startFixtureServer } from '../../test/story-fixture';
import { buildDelete, buildRestore, createJpeg } from '../../test/test-content';

const { server, createStoryFixture } = await startFixtureServer();

test('a file of an unsupported type moves to "Not saved" and leaves no empty memory', async () => {
  const { device, saveFiles, pullRow, listUnsavedItems } = await createStoryFixture();
  const { memoryId, files } = await saveFiles({ contents: [Buffer.from('This is plain text')] });
  await device.network.waitUntilIdle();
  expect(listUnsavedItems()).toMatchObject([{ reason: 'fileRejected', files }]);
  expect(device.rejections).toEqual(['fileRejected']);
  expect(await pullRow(memoryId)).toBeNull();
});

test('a page that the worker rejects later moves to "Not saved" and the other page stays', async () => {
  const { device, saveFiles, getView, listUnsavedItems, waitForMediaStatus } =
    await createStoryFixture();
  const { mediaIds, files } = await saveFiles({
    type: 'document',
    contents: [createJpeg(), createJpeg().subarray(0, 100)],
  });
  await waitForMediaStatus(mediaIds[1], 'rejected');
  expect([...getView().tables.mediaFile.keys()]).toEqual([mediaIds[0]]);
  await device.restart();
  expect(listUnsavedItems()).toMatchObject([{ reason: 'fileRejected', files }]);
  expect(files[1]).toMatchObject(await device.services.fileStore.digestFile(files[1].path));
});

test('a photo that a relative deletes before its upload moves to "Not saved"', async () => {
  const { device, owner, storyId, memoryId, files, getStatus, listUnsavedItems } =
    await addQueuedUpload(await createStoryFixture());
  await owner.push(storyId, buildDelete('memory', memoryId));
  await device.synchronize();
  expect(listUnsavedItems()).toMatchObject([
    { reason: 'removed', fields: { title: 'Caption' }, files },
  ]);
  expect(getStatus()).toMatchObject({ pendingItemCount: 0, suspendedUploadCount: 0 });
});

test('a photo that its author deletes before its upload is uploaded when a relative restores it', async () => {
  const {
    device,
    owner,
    storyId,
    memoryId,
    mediaId,
    endFault,
    commit,
    pullRow,
    getStatus,
    listUnsavedItems,
  } = await addQueuedUpload(await createStoryFixture());
  await commit(buildDelete('memory', memoryId));
  endFault();
  await device.synchronize();
  await device.restart();
  expect(getStatus()).toMatchObject({ pendingItemCount: 0, suspendedUploadCount: 1 });
  await owner.push(storyId, buildRestore('memory', memoryId));
  await device.synchronize();
  expect(getStatus().suspendedUploadCount).toBe(0);
  expect((await pullRow(mediaId)).status).not.toBe('pending');
  expect(listUnsavedItems()).toEqual([]);
});

test("an uploaded file is kept for 30 days of the server's time, and a queued one for ever", async () => {
  const { device, network, saveFiles, waitForMediaStatus } = await createStoryFixture();
  const uploaded = await saveFiles();
  await waitForMediaStatus(uploaded.mediaIds[0], 'ready');
  network.intercept(UPLOAD_ROUTE, failRequest);
  const queued = await saveFiles();
  device.clock.offsetMs = 400 * DAY_MS;
  server.clock.offsetMs = 29 * DAY_MS;
  await device.synchronize();
  expect(await device.services.fileStore.listFiles('accounts')).toHaveLength(2);
  server.clock.offsetMs = 31 * DAY_MS;
  await device.synchronize();
  expect(await device.services.fileStore.listFiles('accounts')).toEqual([queued.files[0].path]);
});

test('a file that was deleted offline is kept for as long as the server can restore its row', async () => {
  const { device, network, endFault, commit, memoryId, mediaId, pullRow } = await addQueuedUpload(
    await createStoryFixture(),
  );
  endFault();
  const reconnect = network.disconnect();
  await commit(buildDelete('memory', memoryId));
  await network.waitUntilIdle();
  server.clock.offsetMs = 31 * DAY_MS;
  reconnect();
  await device.synchronize();
  await commit(buildRestore('memory', memoryId));
  await device.synchronize();
  expect((await pullRow(mediaId)).status).not.toBe('pending');
});
