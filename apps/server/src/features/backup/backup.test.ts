import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mediaApi, systemClock } from '@storytelling/domain';
import { expect, onTestFinished, test } from 'vitest';
import {
  createPhotoMemory,
  createTestEnvironment,
  createTestUser,
  createVoiceMemory,
  downloadFile,
  readFixture,
  startRestoredServer,
  startTestServer,
  uploadFile,
  waitUntilReady,
} from '../../../test';
import { installEmptyDatasets } from '../../../test/gazetteer-template';
import { createDiskStorage } from '../../adapters/media-storage';
import { parseConfig } from '../../config';
import { runWithBackupSnapshot } from '../../database';
import { createServices } from '../../services';
import { getUploadKey, getVariantKey } from '../media';
import { backupCommands } from './commands';
import { restoreObjects } from './restore-objects';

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

test('a restore recovers what the backup lacks, and keeps serving what is left', async () => {
  const { server, directory, owner, storyId } = await createFixture();
  const [withoutPreview, withoutUpload, withoutBoth, inStoreOnly] = await Promise.all(
    Array.from({ length: 4 }, async () => (await createPhotoMemory(owner, storyId)).file),
  );
  const content = readFixture('photos/orientation-1.jpg');
  await server.runAdminCommand('create-backup', directory);
  await writeFile(path.join(directory, getUploadKey(withoutUpload)), 'damaged');
  for (const key of [
    getVariantKey(withoutPreview, 'preview'),
    getUploadKey(withoutBoth),
    getVariantKey(withoutBoth, 'full'),
    getUploadKey(inStoreOnly),
  ])
    await rm(path.join(directory, key));

  const { settings, dispose } = await createTestEnvironment('template0');
  onTestFinished(dispose);
  const services = createServices(parseConfig(settings));
  await services.mediaStorage.putObject(getUploadKey(inStoreOnly), content);
  const restoreCommand = backupCommands.find(({ name }) => name === 'restore-backup');
  await expect(
    restoreCommand.run(services, [directory]).finally(services.database.close),
  ).rejects.toThrow('Missing or damaged: 4.');
  const { DATABASE_URL, MEDIA_DIRECTORY } = settings;
  await installEmptyDatasets(DATABASE_URL);
  const restoredServer = await startTestServer({ settings: { DATABASE_URL, MEDIA_DIRECTORY } });
  onTestFinished(restoredServer.stop);
  const user = createTestUser(restoredServer.url, { token: owner.token, user: owner }, systemClock);

  expect(await user.pullRow(storyId, inStoreOnly.id)).toEqual(inStoreOnly);
  expect(await downloadFile(user, storyId, withoutUpload.id)).toEqual(
    await downloadFile(owner, storyId, withoutUpload.id),
  );
  for (const [{ id }, status] of [
    [withoutUpload, 'ready'],
    [withoutBoth, 'pending'],
  ]) {
    expect(await user.pullRow(storyId, id)).toMatchObject({ status, isUploadLost: true });
    const { urls } = await user.call(mediaApi.createUploadUrls, {
      params: { storyId },
      body: { mediaIds: [id] },
    });
    await fetch(urls[id], { method: 'PUT', body: content });
  }
  for (const file of [withoutPreview, withoutUpload, withoutBoth])
    expect(await waitUntilReady(user, storyId, file.id)).toEqual(file);
  expect(await restoredServer.runAdminCommand('verify-media')).toContain('Intact files: 16.');
});

test('a file whose upload an earlier restore lost stays ready without its preview', async () => {
  const { server, directory, owner, storyId } = await createFixture();
  const { file } = await createPhotoMemory(owner, storyId);
  for (const key of [getUploadKey(file), getVariantKey(file, 'preview')]) {
    await server.services.mediaStorage.deleteObjects(key);
    await restoreObjects(server.services, createDiskStorage(directory));
  }

  expect(await owner.pullRow(storyId, file.id)).toEqual({ ...file, isUploadLost: true });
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
