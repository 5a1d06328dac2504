import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import {
  createTestUser,
  declareFile,
  downloadFile,
  listStoredKeys,
  readFixture,
  startPartialUpload,
  uploadFile,
  waitUntilReady,
} from '../test';
import { waitUntilQueueIsIdle } from '../test/job-queue';
import { generateAudio } from '../test/media-tools';
import { startServerForFile } from '../test/server-for-file';
import { spawnServer, startServerProcess } from '../test/server-process';
import { createBucketForFile } from '../test/test-bucket';
import { getStoryPrefix, getUploadKey } from './features/media';

const TIMEOUT_MS = 60_000;

const bucket = await createBucketForFile();
const clusterSettings = { ...bucket.settings, PROCESS_ROLE: 'api', JOB_HEARTBEAT_TIMEOUT_SEC: '4' };
// This in-process instance only provides the database and signs users in.
const setup = await startServerForFile({ settings: clusterSettings });
const settings = { ...setup.settings, ...clusterSettings };
const owner = await setup.createUser();
// 19 MB: a multipart upload, and a conversion that takes seconds.
const recording = await generateAudio('-f lavfi -i anoisesrc=d=600:r=16000:seed=1', 'wav');

async function startApi(user) {
  const api = await startServerProcess(settings);
  onTestFinished(() => api.stop('SIGKILL'));
  return { ...api, user: createTestUser(api.url, { token: user.token, user }, setup.clock) };
}

function startWorkerProcess() {
  const worker = spawnServer({ ...settings, PROCESS_ROLE: 'worker' });
  async function killProcess() {
    worker.kill('SIGKILL');
    await worker;
  }
  onTestFinished(killProcess);
  return { killProcess };
}

async function createMemory(type) {
  const storyId = await owner.createStory();
  return { storyId, memoryId: await owner.createRow(storyId, 'memory', { type }) };
}

async function expectCompleteRecording(user, storyId, mediaId) {
  const file = await waitUntilReady(user, storyId, mediaId);
  await waitUntilQueueIsIdle(setup.database);
  expect(file.durationSec).toBeCloseTo(600, 1);
  expect((await buffer(await bucket.storage.getObject(getUploadKey(file)))).equals(recording)).toBe(
    true,
  );
}

test('an upload through one instance is announced and served by another', async () => {
  const { storyId, memoryId } = await createMemory('photo');
  const viewer = await setup.createMember(owner, storyId, 'viewer');
  const [first, second] = await Promise.all([startApi(owner), startApi(viewer)]);
  const socket = new WebSocket(`${second.url.replace('http', 'ws')}/api/v1/realtime`);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: viewer.token, hasControlMessages: true }));
  await once(socket, 'message');
  const entityTypes = [];
  socket.on('message', (data) => entityTypes.push(...(JSON.parse(data).entityTypes ?? [])));

  const photo = readFixture('photos/IMG-20190812-WA0007.jpg');
  const mediaId = await uploadFile(first.user, storyId, memoryId, photo, 'image/jpeg');
  await first.stop('SIGKILL');
  startWorkerProcess();

  // One notification each for pending, uploaded and ready.
  await vi.waitFor(() => expect(entityTypes).toEqual(Array(3).fill('mediaFile')), TIMEOUT_MS);
  expect(await downloadFile(second.user, storyId, mediaId)).toEqual(photo);
  expect(await readdir(settings.MEDIA_DIRECTORY)).toEqual([]);
});

test('an upload whose instance is killed stores nothing, and succeeds through another', async () => {
  const { storyId, memoryId } = await createMemory('voice');
  const [first, second] = await Promise.all([startApi(owner), startApi(owner)]);
  startWorkerProcess();
  const { url, mediaId } = await declareFile(first.user, storyId, memoryId, recording, 'audio/wav');
  const upload = startPartialUpload(url, recording);
  await vi.waitUntil(
    async () =>
      (await bucket.client.listMultipartUploads({ Bucket: settings.S3_BUCKET })).Uploads?.length,
    TIMEOUT_MS,
  );
  await first.stop('SIGKILL');
  expect(await upload.finish()).toBe('disconnected');
  expect(await listStoredKeys(bucket.storage, getStoryPrefix(storyId))).toEqual([]);

  expect(await startPartialUpload(url.replace(first.url, second.url), recording).finish()).toBe(
    204,
  );
  await expectCompleteRecording(second.user, storyId, mediaId);
});

test('a conversion whose worker is killed is finished by another', async () => {
  const { storyId, memoryId } = await createMemory('voice');
  const { user } = await startApi(owner);
  const mediaId = await uploadFile(user, storyId, memoryId, recording, 'audio/wav');
  const worker = startWorkerProcess();
  const lockedJobQuery = `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'convert_audio' AND locked_by IS NOT NULL`;
  await vi.waitUntil(
    async () => (await setup.database.pool.query(lockedJobQuery)).rowCount,
    TIMEOUT_MS,
  );
  await worker.killProcess();
  expect(await user.pullRow(storyId, mediaId)).toMatchObject({ status: 'uploaded' });

  startWorkerProcess();
  await expectCompleteRecording(user, storyId, mediaId);
});
