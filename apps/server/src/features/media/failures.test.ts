import { subscribe } from 'node:diagnostics_channel';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { passthroughAudioConverter } from '../../../dev/passthrough-audio-converter';
import {
  createPhotoMemory,
  createVoiceMemory,
  declareFile,
  downloadFile,
  listStoredKeys,
  readFixture,
  startPartialUpload,
  uploadFile,
  waitUntilReady,
} from '../../../test';
import { waitForFailedJob, waitUntilQueueIsIdle } from '../../../test/job-queue';
import { startServerForFile } from '../../../test/server-for-file';
import { StorageFullError } from '../../adapters/media-storage';
import { withTemporaryDirectory } from '../../temporary-directory';
import { getStoryPrefix } from '.';

const childProcesses = [];
subscribe('child_process', (message) => childProcesses.push(message.process));

const server = await startServerForFile({ settings: { LOG_LEVEL: 'silent' } });
const { database, mediaStorage, config } = server.services;
const owner = await server.createUser();
const photo = readFixture('photos/gps-south-west.jpg');
afterEach(() => void vi.restoreAllMocks());

async function createMemory(type = 'photo') {
  const storyId = await owner.createStory();
  return { storyId, memoryId: await owner.createRow(storyId, 'memory', { type }) };
}

async function listKeysWhenIdle(storyId) {
  await waitUntilQueueIsIdle(database);
  return listStoredKeys(mediaStorage, getStoryPrefix(storyId));
}

const waitForIncompleteWrites = (count) =>
  vi.waitFor(async () => {
    expect(await readdir(path.join(config.MEDIA_DIRECTORY, '.incoming'))).toHaveLength(count);
  }, 20_000);

const purgeMemory = ({ storyId, memoryId }) =>
  owner.push(
    storyId,
    ...['delete', 'purge'].map((operation) => ({
      entity: 'memory',
      entityId: memoryId,
      operation,
    })),
  );
const deleteStory = ({ storyId }) =>
  database.db.deleteFrom('story').where('id', '=', storyId).execute();

test("a purge removes the memory's objects, and deleting the story removes the rest", async () => {
  const storyId = await owner.createStory();
  const { memoryId } = await createPhotoMemory(owner, storyId);
  const voice = await createVoiceMemory(owner, storyId);
  await purgeMemory({ storyId, memoryId });
  const voicePrefix = `${getStoryPrefix(storyId)}${voice.memoryId}/${voice.mediaId}`;
  expect(await listKeysWhenIdle(storyId)).toEqual([
    `${voicePrefix}.full.m4a`,
    `${voicePrefix}.m4a`,
  ]);
  const coverId = await uploadFile(owner, storyId, null, photo, 'image/jpeg');
  expect(await listKeysWhenIdle(storyId)).toContain(
    `${getStoryPrefix(storyId)}cover/${coverId}.jpg`,
  );
  await deleteStory({ storyId });
  expect(await listKeysWhenIdle(storyId)).toEqual([]);
});

test.each([
  ['an upload', 'purge', /-\w+\.jpg$/, purgeMemory],
  ['a conversion', 'purge', /preview/, purgeMemory],
  ['an upload', 'story deletion', /-\w+\.jpg$/, deleteStory],
  ['a conversion', 'story deletion', /preview/, deleteStory],
])(
  '%s that writes after a %s leaves no object',
  async (writer, _deletion, keyPattern, deleteRows) => {
    const { storyId, memoryId } = await createMemory();
    const { putObject } = mediaStorage;
    const deleteObjects = vi.spyOn(mediaStorage, 'deleteObjects');
    vi.spyOn(mediaStorage, 'putObject').mockImplementation(async (key, content) => {
      if (!keyPattern.test(key)) return putObject(key, content);
      const bytes = Buffer.from(await new Response(content).arrayBuffer());
      await deleteRows({ storyId, memoryId });
      await vi.waitFor(() => expect(deleteObjects).toHaveResolved(), 20_000);
      await putObject(key, bytes);
    });
    const { url } = await declareFile(owner, storyId, memoryId, photo, 'image/jpeg');
    const { status } = await fetch(url, { method: 'PUT', body: photo });
    expect(status).toBe(writer === 'an upload' ? 410 : 204);
    await vi.waitFor(async () => expect(await listKeysWhenIdle(storyId)).toEqual([]), 20_000);
  },
);

test('an upload that is aborted, or that outlasts its row, stores nothing', async () => {
  const { storyId, memoryId } = await createMemory();
  const { url } = await declareFile(owner, storyId, memoryId, photo, 'image/jpeg');
  const abortedUpload = startPartialUpload(url, photo);
  const slowUpload = startPartialUpload(url, photo);
  await waitForIncompleteWrites(2);
  abortedUpload.abort();
  await purgeMemory({ storyId, memoryId });
  expect(await slowUpload.finish()).toBe(410);
  await waitForIncompleteWrites(0);
  expect(await listKeysWhenIdle(storyId)).toEqual([]);
});

test('a full store answers an upload with 507 and delays a conversion', async () => {
  const { storyId, memoryId } = await createMemory();
  const { url, mediaId } = await declareFile(owner, storyId, memoryId, photo, 'image/jpeg');
  const { putObject } = mediaStorage;
  const error = new StorageFullError(null);
  vi.spyOn(mediaStorage, 'putObject')
    .mockRejectedValue(error)
    .mockRejectedValueOnce(error)
    .mockImplementationOnce(putObject);
  expect((await fetch(url, { method: 'PUT', body: photo })).status).toBe(507);
  expect(await owner.pullRow(storyId, mediaId)).toMatchObject({ status: 'pending' });
  expect((await fetch(url, { method: 'PUT', body: photo })).status).toBe(204);
  const { retry } = await waitForFailedJob(database);
  expect(await owner.pullRow(storyId, mediaId)).toMatchObject({ status: 'uploaded' });
  vi.restoreAllMocks();
  await retry();
  await waitUntilReady(owner, storyId, mediaId);
});

test.each([
  ['is killed', 'kill -KILL $$', 'SIGKILL'],
  ['exits on a signal', 'exit 255', '"exitCode":255'],
  ['is out of memory', 'echo "Cannot allocate memory" >&2; exit 1', '"exitCode":1'],
  [
    'writes to a full disk',
    'for output; do :; done; [ "$output" = - ] || ln -s /dev/full "$output"; PATH="${PATH#*:}" exec ffmpeg "$@"',
    '"exitCode":',
  ],
])('a recording is converted again when ffmpeg %s', async (_failure, script, expectedMessage) => {
  const { storyId, memoryId } = await createMemory('voice');
  await withTemporaryDirectory(async (directory) => {
    await writeFile(path.join(directory, 'ffmpeg'), `#!/bin/sh\n${script}\n`, { mode: 0o700 });
    vi.stubEnv('PATH', `${directory}:${process.env.PATH}`);
    const mediaId = await uploadFile(
      owner,
      storyId,
      memoryId,
      readFixture('audio/interview.mp3'),
      'audio/mpeg',
    );
    const { message, retry } = await waitForFailedJob(database).finally(vi.unstubAllEnvs);
    expect(message).toContain(expectedMessage);
    await retry();
    await waitUntilReady(owner, storyId, mediaId);
  });
});

test('a photo is converted again when the image process is killed', async () => {
  const { storyId, memoryId } = await createMemory();
  await createPhotoMemory(owner, storyId);
  const imageProcess = childProcesses.findLast(({ connected }) => connected);
  vi.spyOn(imageProcess, 'send').mockImplementation(() => imageProcess.kill('SIGKILL'));
  const mediaId = await uploadFile(owner, storyId, memoryId, photo, 'image/jpeg');
  const { message, retry } = await waitForFailedJob(database);
  expect(message).toContain('SIGKILL');
  await retry();
  await waitUntilReady(owner, storyId, mediaId);
});

test('the stand-in for a missing ffmpeg serves a recording as uploaded', async () => {
  vi.spyOn(server.services.audioConverter, 'convertAudio').mockImplementation(
    passthroughAudioConverter.convertAudio,
  );
  const { storyId, memoryId } = await createMemory('voice');
  const content = readFixture('audio/browser-recording.webm');
  const mediaId = await uploadFile(owner, storyId, memoryId, content, 'audio/webm', {
    durationSec: 3,
  });
  expect(await waitUntilReady(owner, storyId, mediaId)).toMatchObject({ durationSec: 3 });
  expect(await downloadFile(owner, storyId, mediaId)).toEqual(content);
});
