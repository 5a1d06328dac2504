import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import { readFixture } from '@storytelling/server/test';
import { expect, test } from 'vitest';
import {
  createProblemResponse,
  dropRequest,
  dropResponse,
  leavePending,
  UPLOAD_ROUTE,
} from '../../test';
import { addQueuedUpload, failRequest } from '../../test/queued-upload';
import { startFixtureServer } from '../../test/story-fixture';
import { buildCreate, createJpeg, setWriteAccess } from '../../test/test-content';
import { buildCoverCommit, mergeCommits } from '../mutation-builders';

const { server, createStoryFixture } = await startFixtureServer();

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
      await addQueuedUpload(await createStoryFixture(), handleUpload);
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
  const { device, network, endFault, saveText, getStatus } = await addQueuedUpload(
    await createStoryFixture(),
  );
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
  const { countUploads, getStatus } = await addQueuedUpload(
    await createStoryFixture(),
    dropResponse,
  );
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
  const { device, endFault, countUploads, getStatus } = await addQueuedUpload(
    await createStoryFixture(),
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
  const { device, endFault, getStatus } = await addQueuedUpload(await createStoryFixture(), () =>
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
  const { device, user, mediaId, endFault, pullRow } = await addQueuedUpload(
    await createStoryFixture(),
  );
  await setWriteAccess(server, user.id, false);
  endFault();
  await device.restart();
  expect((await pullRow(mediaId)).status).not.toBe('pending');
});

test('a file that was corrupted in transit is sent again', async () => {
  const { device, mediaId, endFault, pullRow } = await addQueuedUpload(
    await createStoryFixture(),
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

test.each([200, 401, 403, 404, 413])("a proxy's %i leaves the file queued", async (status) => {
  const { device, endFault, mediaId, pullRow, getStatus, listUnsavedItems } = await addQueuedUpload(
    await createStoryFixture(),
    () => new Response('<html>Proxy</html>', { status }),
  );
  expect(getStatus().pendingItemCount).toBe(1);
  endFault();
  await device.synchronize();
  expect((await pullRow(mediaId)).status).not.toBe('pending');
  expect(listUnsavedItems()).toEqual([]);
});
