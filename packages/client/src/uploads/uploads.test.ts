import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import { readFixture } from '@storytelling/server/test';
import { expect, test } from 'vitest';
import {
  createProblemResponse,
  dropRequest,
  dropResponse,
  leavePending,
  UPLOAD_ROUTE,
} from '../../test';
import { startFixtureServer } from '../../test/story-fixture';
import {
  buildCreate,
  buildDelete,
  buildRestore,
  createJpeg,
  setWriteAccess,
} from '../../test/test-content';
import { buildCoverCommit, mergeCommits } from '../mutation-builders';

const { server, createStoryFixture } = await startFixtureServer();
const failRequest = () => createProblemResponse('internal_error');

/** A photo whose row is on the server and whose first upload attempt has failed. */
async function createQueuedUploadFixture(handleUpload = failRequest) {
  const fixture = await createStoryFixture();
  const endFault = fixture.network.intercept(UPLOAD_ROUTE, handleUpload);
  const { memoryId, mediaIds, files } = await fixture.saveFiles({ title: 'Caption' });
  await fixture.network.waitUntilIdle();
  const countUploads = () => fixture.network.listRequests(UPLOAD_ROUTE).length;
  return { ...fixture, endFault, countUploads, memoryId, mediaId: mediaIds[0], files };
}

test('a story is created with a cover', async () => {
  const { device, user } = await createStoryFixture();
  const story = buildCreate('story', { subjectName: 'Abuelo' });
  const file = await device.account.importFile({ content: createJpeg() }, 'image/jpeg');
  await device.account.commit(
    story.entityId,
    mergeCommits([story, buildCoverCommit(story.entityId, file)]),
  );
  const [{ coverFile }] = device.account.storyList.getState().summaries;
  expect(coverFile).toMatchObject({ sha256: file.sha256 });
  await device.synchronize();
  expect((await user.pullRow(story.entityId, coverFile.id)).status).not.toBe('pending');
});

test('voice goes first, three files at a time, with one URL request and visible progress', async () => {
  const { device, network, saveFiles, getView, getStatus } = await createStoryFixture();
  const reconnect = network.disconnect();
  const memories = [];
  for (let index = 0; index < 5; index += 1) memories.push(await saveFiles());
  memories.push(
    await saveFiles({
      type: 'voice',
      mime: 'audio/mp4',
      contents: [readFixture('audio/voice-memo.m4a')],
    }),
  );
  const releases = [];
  network.intercept(UPLOAD_ROUTE, ({ forward }) => ({
    response: new Promise((resolve) => releases.push(resolve)).then(forward),
  }));
  reconnect();
  await device.synchronize();

  expect(
    network.listRequests(UPLOAD_ROUTE).map(({ init }) => init.headers['content-type']),
  ).toEqual(['audio/mp4', 'image/jpeg', 'image/jpeg']);
  expect(memories.map(({ memoryId }) => getView().syncStates.get(memoryId))).toEqual([
    'uploading',
    'uploading',
    'local',
    'local',
    'local',
    'uploading',
  ]);
  for (let uploadedCount = 0; uploadedCount < 6; uploadedCount += 1) {
    await expect
      .poll(() => getStatus().uploadProgress, { timeout: 20_000 })
      .toEqual({ uploadedCount, totalCount: 6 });
    await network.waitUntilIdle();
    releases.shift()();
  }
  await expect
    .poll(getStatus, { timeout: 20_000 })
    .toMatchObject({ uploadProgress: null, pendingItemCount: 0 });
  expect(network.listRequests(/upload-urls$/)).toHaveLength(1);
});

test.each([
  ['a server error', failRequest],
  ['a reset connection to a reachable server', dropRequest],
])(
  '%s is retried after 5 s, 30 s and 2 min, then fails until a manual retry',
  async (_name, handleUpload) => {
    const { device, memoryId, endFault, countUploads, getView, getStatus, saveFiles } =
      await createQueuedUploadFixture(handleUpload);
    for (const [index, delayMs] of [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS].entries()) {
      await device.advanceTime(delayMs - 1);
      expect(countUploads()).toBe(index + 1);
      await device.advanceTime(1);
      expect(countUploads()).toBe(index + 2);
    }
    endFault();
    const other = await saveFiles();
    await device.advanceTime(HOUR_MS);
    expect(getView().syncStates.get(memoryId)).toBe('failed');
    expect(getView().syncStates.has(other.memoryId)).toBe(false);

    await device.synchronize();
    expect(getStatus()).toMatchObject({ pendingItemCount: 0, failedItemCount: 0 });
  },
);

test('a reconnection restarts a failed upload', async () => {
  const { device, network, endFault, saveText, getStatus } = await createQueuedUploadFixture();
  await device.advanceTime(3 * MINUTE_MS);
  expect(getStatus().failedItemCount).toBe(1);
  endFault();
  network.intercept(/./, dropRequest, 1);
  await saveText('Offline');
  await device.advanceTime(SECOND_MS);
  expect(getStatus()).toMatchObject({ pendingItemCount: 0, failedItemCount: 0 });
});

test('one unreachable route is retried by the timer, not in a loop', async () => {
  const { device, network, saveFiles, getStatus } = await createStoryFixture();
  const endFault = network.intercept(/upload-urls$/, dropRequest);
  await saveFiles();
  await device.advanceTime(3 * SECOND_MS);
  expect(network.listRequests(/upload-urls$/).length).toBeLessThan(10);
  endFault();
  await device.advanceTime(10 * SECOND_MS);
  expect(getStatus()).toMatchObject({ isOnline: true, pendingItemCount: 0 });
});

test('an upload whose response is lost is not repeated', async () => {
  const { countUploads, getStatus } = await createQueuedUploadFixture(dropResponse);
  expect(countUploads()).toBe(1);
  expect(getStatus().pendingItemCount).toBe(0);
});

test("an upload's timeout grows with its size", async () => {
  const { device, network, saveFiles } = await createStoryFixture();
  network.intercept(UPLOAD_ROUTE, leavePending, 2);
  await saveFiles({ type: 'document', contents: [createJpeg(), Buffer.alloc(2_000_000)] });
  await device.advanceTime(5 * MINUTE_MS);
  const [smallUpload, largeUpload] = network.listRequests(UPLOAD_ROUTE);
  expect([smallUpload.init.signal.aborted, largeUpload.init.signal.aborted]).toEqual([true, false]);
});

test('an upload that hangs after an outage is repeated within a minute', async () => {
  const { device, network, saveFiles, getStatus } = await createStoryFixture();
  network.intercept(UPLOAD_ROUTE, leavePending, 1);
  await saveFiles({ contents: [Buffer.concat([createJpeg(), Buffer.alloc(1_000_000)])] });
  await network.waitUntilIdle();
  const reconnect = network.disconnect();
  await device.synchronize();
  reconnect();
  await device.advanceTime(45 * SECOND_MS);
  expect(getStatus().pendingItemCount).toBe(0);
});

test('an expired URL is refreshed at once, and only once', async () => {
  const { device, endFault, countUploads, getStatus } = await createQueuedUploadFixture(
    ({ forward }) => {
      server.clock.offsetMs += HOUR_MS;
      return forward();
    },
  );
  expect(countUploads()).toBe(2);
  endFault();
  await device.advanceTime(5 * SECOND_MS);
  expect(getStatus().pendingItemCount).toBe(0);
});

test.each([
  ['storage_full', 'serverFull'],
  ['storage_limit_exceeded', 'storyFull'],
])('%s keeps the file queued and is reported', async (code, storageProblem) => {
  const { device, endFault, getStatus } = await createQueuedUploadFixture(() =>
    createProblemResponse(code),
  );
  await device.advanceTime(HOUR_MS);
  expect(getStatus()).toMatchObject({ storageProblem, pendingItemCount: 1 });
  endFault();
  await device.synchronize();
  expect(getStatus()).toMatchObject({ storageProblem: null, pendingItemCount: 0 });
  expect(device.rejections).toEqual([]);
});

test('the file of an accepted memory uploads after a restart, although the trial has ended', async () => {
  const { device, user, mediaId, endFault, pullRow } = await createQueuedUploadFixture();
  await setWriteAccess(server, user.id, false);
  endFault();
  await device.restart();
  expect((await pullRow(mediaId)).status).not.toBe('pending');
});

test('a file that was corrupted in transit is sent again', async () => {
  const { device, mediaId, endFault, pullRow } = await createQueuedUploadFixture(
    ({ init, forward }) => {
      init.body[init.body.length - 1] ^= 1;
      return forward();
    },
  );
  expect((await pullRow(mediaId)).status).toBe('pending');
  endFault();
  await device.advanceTime(5 * SECOND_MS);
  expect((await pullRow(mediaId)).status).not.toBe('pending');
});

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
    await createQueuedUploadFixture();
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
  } = await createQueuedUploadFixture();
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
  const { device, network, endFault, commit, memoryId, mediaId, pullRow } =
    await createQueuedUploadFixture();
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

test.each([200, 401, 403, 404, 413])("a proxy's %i leaves the file queued", async (status) => {
  const { device, endFault, mediaId, pullRow, getStatus, listUnsavedItems } =
    await createQueuedUploadFixture(() => new Response('<html>Proxy</html>', { status }));
  expect(getStatus().pendingItemCount).toBe(1);
  endFault();
  await device.synchronize();
  expect((await pullRow(mediaId)).status).not.toBe('pending');
  expect(listUnsavedItems()).toEqual([]);
});
