import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { systemClock } from '@storytelling/domain';
import { expect, onTestFinished, test } from 'vitest';
import {
  createPhotoMemory,
  createTestUser,
  createVoiceMemory,
  downloadFile,
  readFixture,
  startRestoredServer,
  startTestServer,
  uploadFile,
  waitUntilReady,
} from '../../../test';
import { runWithBackupSnapshot } from '../../database';
import { getUploadKey, getVariantKey } from '../media';

async function createFixture() {
  const server = await startTestServer();
  const directory = await mkdtemp(path.join(tmpdir(), 'storytelling backup-'));
  onTestFinished(() => Promise.all([server.stop(), rm(directory, { recursive: true })]));
  const owner = await server.createUser();
  return { server, directory, owner, storyId: await owner.createStory() };
}

const purgeMemory = (owner, storyId, entityId) =>
  owner.push(
    storyId,
    ...['delete', 'purge'].map((operation) => ({ entity: 'memory', entityId, operation })),
  );

test('a backup taken during uploads and purges restores whole, under a new epoch', async () => {
  const { server, directory, owner, storyId } = await createFixture();
  const voice = await createVoiceMemory(owner, storyId, { title: 'Her lullaby' });
  const { cursor } = await owner.pull(storyId);
  let isBackupRunning = true;
  const backup = server
    .runAdminCommand('create-backup', directory)
    .finally(() => (isBackupRunning = false));
  for (let previous; isBackupRunning;) {
    const photo = await createPhotoMemory(owner, storyId);
    if (previous) await purgeMemory(owner, storyId, previous.memoryId);
    previous = photo;
  }
  expect(await backup).toContain('Missing or damaged: 0.');

  const restoredServer = await startRestoredServer(directory);
  onTestFinished(restoredServer.stop);
  const restoredOwner = createTestUser(
    restoredServer.url,
    { token: owner.token, user: { id: owner.id } },
    systemClock,
  );
  expect(await restoredServer.runAdminCommand('verify-media')).toContain('Missing or damaged: 0.');
  expect(await downloadFile(restoredOwner, storyId, voice.mediaId)).toEqual(
    await downloadFile(owner, storyId, voice.mediaId),
  );
  const { changes } = await restoredOwner.pull(storyId, cursor);
  expect(changes.find(({ id }) => id === voice.memoryId).row).toEqual(
    await owner.pullRow(storyId, voice.memoryId),
  );
  const coverId = await uploadFile(
    restoredOwner,
    storyId,
    null,
    readFixture('photos/alpha.png'),
    'image/png',
  );
  expect(await waitUntilReady(restoredOwner, storyId, coverId)).toMatchObject({ status: 'ready' });
});

test('the files of a memory that is purged during a backup are deleted only after it', async () => {
  const { server, owner, storyId } = await createFixture();
  const { memoryId, mediaId, file } = await createPhotoMemory(owner, storyId);
  async function deleteAndStatUpload() {
    await server.runJob('delete_media_objects', { storyId, memoryId, mediaId });
    return server.services.mediaStorage.statObject(getUploadKey(file));
  }
  await runWithBackupSnapshot(server.database, async () => {
    await purgeMemory(owner, storyId, memoryId);
    expect(await deleteAndStatUpload()).not.toBeNull();
  });
  expect(await deleteAndStatUpload()).toBeNull();
});

test('verify-media names each missing and each damaged file', async () => {
  const { server, owner, storyId } = await createFixture();
  const { file } = await createPhotoMemory(owner, storyId);
  await writeFile(
    path.join(server.settings.MEDIA_DIRECTORY, getUploadKey(file)),
    Buffer.alloc(file.bytes),
  );
  await server.services.mediaStorage.deleteObjects(getVariantKey(file, 'preview'));
  await expect(server.runAdminCommand('verify-media')).rejects.toThrow(
    `damaged ${getUploadKey(file)}\nmissing ${getVariantKey(file, 'preview')}`,
  );
});

test('nothing is overwritten, and an incomplete backup is refused', async () => {
  const { server, directory } = await createFixture();
  await expect(server.runAdminCommand('restore-backup', directory)).rejects.toThrow(
    'not a complete backup',
  );
  await server.runAdminCommand('create-backup', directory);
  await expect(server.runAdminCommand('create-backup', directory)).rejects.toThrow('is not empty');
  await expect(server.runAdminCommand('restore-backup', directory)).rejects.toThrow(
    'DATABASE_URL is not empty',
  );
});
