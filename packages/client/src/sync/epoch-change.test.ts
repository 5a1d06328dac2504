import { createHash } from 'node:crypto';
import { answerLinksApi } from '@storytelling/domain';
import { downloadFile, readFixture } from '@storytelling/server/test';
import { expect, test, vi } from 'vitest';
import { createProblemResponse, dropRequest, PULL_ROUTE, UPLOAD_ROUTE } from '../../test';
import { startFixtureServer } from '../../test/story-fixture';
import { buildCreate, buildFileMemory, buildUpdate } from '../../test/test-content';
import { StorageFullError } from '../errors';
import { mergeCommits } from '../mutation-builders';

const { server, createStoryFixture } = await startFixtureServer({
  settings: { PROCESS_ROLE: 'api' },
});

function executeForEachTable(statement) {
  return server.database.pool.query(
    `DO $$ DECLARE name text; BEGIN
       SET LOCAL session_replication_role = replica;
       CREATE SCHEMA IF NOT EXISTS backup;
       FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' LOOP
         EXECUTE format('${statement}', name);
       END LOOP;
     END $$`,
  );
}

const createBackup = () =>
  executeForEachTable('DROP TABLE IF EXISTS backup.%1$I; CREATE TABLE backup.%1$I AS TABLE %1$I');

async function restoreBackup() {
  await executeForEachTable(
    'DELETE FROM %1$I; INSERT INTO %1$I OVERRIDING SYSTEM VALUE TABLE backup.%1$I',
  );
  await server.database.pool.query('UPDATE database_epoch SET epoch = gen_random_uuid()');
}

test('the user\'s own items and edits that a backup missed move to "Not saved"', async () => {
  const { device, owner, storyId, commit, saveText, saveFiles, getView, listUnsavedItems } =
    await createStoryFixture();
  const editedId = await saveText('In the backup');
  await saveText('Unchanged');
  await device.synchronize();
  await createBackup();
  await commit(buildUpdate('memory', editedId, { body: 'Edited later' }));
  const { files } = await saveFiles({ title: 'Added later' });
  await owner.createRow(storyId, 'memory', { type: 'written', body: "A relative's" });
  await device.synchronize();
  await restoreBackup();
  await device.synchronize();
  await device.restart();
  await device.openStory(storyId);

  expect([...getView().tables.memory.values()].map(({ body }) => body)).toEqual([
    'In the backup',
    'Unchanged',
  ]);
  expect(listUnsavedItems()).toMatchObject([
    { reason: 'missingAfterRestore', fields: { title: 'Added later' }, files },
    { reason: 'missingAfterRestore', fields: { body: 'Edited later' } },
  ]);
  await device.account.saveUnsavedItem(listUnsavedItems()[0].id, storyId);
  await device.synchronize();
  expect([...getView().tables.mediaFile.values()]).toMatchObject([
    { sha256: files[0].sha256, status: 'uploaded' },
  ]);
});

test('a file whose row the backup has is uploaded again', async () => {
  const { device, network, saveFiles, pullRow, listUnsavedItems } = await createStoryFixture();
  const endFault = network.intercept(/upload-urls$/, dropRequest);
  const { mediaIds } = await saveFiles();
  await network.waitUntilIdle();
  await createBackup();
  endFault();
  await device.synchronize();
  await restoreBackup();
  expect(await pullRow(mediaIds[0])).toMatchObject({ status: 'pending' });
  await device.synchronize();
  expect(await pullRow(mediaIds[0])).toMatchObject({ status: 'uploaded' });
  expect(listUnsavedItems()).toEqual([]);
});

test('a lost upload is sent again, and its memory stays if the device has lost it too', async () => {
  const { device, saveFiles, pullRow, getStatus, listUnsavedItems } = await createStoryFixture();
  const [held, evicted] = [await saveFiles(), await saveFiles()];
  await device.synchronize();
  await device.services.fileStore.deleteFile(evicted.files[0].path);
  await server.database.db
    .updateTable('mediaFile')
    .set({ status: 'ready', isUploadLost: true })
    .where('id', 'in', [...held.mediaIds, ...evicted.mediaIds])
    .execute();
  await device.synchronize();
  expect(await pullRow(held.mediaIds[0])).toMatchObject({
    status: 'uploaded',
    isUploadLost: false,
  });
  expect(await pullRow(evicted.mediaIds[0])).toMatchObject({ status: 'ready' });
  expect(listUnsavedItems()).toEqual([]);
  expect(getStatus().pendingItemCount).toBe(0);
});

const getDigest = (content) => ({
  bytes: content.length,
  sha256: createHash('sha256').update(content).digest('hex'),
});

/** Adds a voice answer. The returned function uploads and converts its file, and resolves to its id. */
async function addLinkAnswer({ device, user, storyId }) {
  const { url } = await user.call(answerLinksApi.createLink, {
    params: { storyId },
    body: { question: 'Who taught you to cook?' },
  });
  const original = readFixture('audio/voice-memo.m4a');
  const { uploadUrl } = await server.call(answerLinksApi.addAnswer, {
    params: { token: url.split('/').at(-1) },
    body: { type: 'voice', file: { mime: 'audio/mp4', ...getDigest(original) } },
  });
  return async () => {
    await fetch(uploadUrl, { method: 'PUT', body: original });
    await device.synchronize();
    const { id: mediaId, memoryId } = [...device.getView(storyId).tables.mediaFile.values()].find(
      ({ mime, status }) => mime === 'audio/mp4' && status !== 'ready',
    );
    await server.runJob('convert_audio', { storyId, memoryId, mediaId });
    return mediaId;
  };
}

const listKeptPaths = async (device) =>
  (await device.services.fileStore.listFiles('accounts')).filter((path) =>
    path.includes('/files/'),
  );

async function copyLinkAnswer(fixture) {
  const uploadAnswer = await addLinkAnswer(fixture);
  await uploadAnswer();
  await fixture.device.synchronize();
}

test('a purge deletes kept uploads, answers and downloads, but no file that was never sent', async () => {
  const fixture = await createStoryFixture();
  const { device, network, owner, storyId, saveFiles, getView } = fixture;
  await saveFiles();
  await copyLinkAnswer(fixture);
  network.intercept(UPLOAD_ROUTE, () => createProblemResponse('internal_error'));
  const unsent = await saveFiles();
  await device.synchronize();
  const memoryIds = [...getView().tables.memory.keys()];
  const pushOperation = (operation, ids) =>
    owner.push(storyId, ...ids.map((entityId) => ({ entity: 'memory', entityId, operation })));

  await pushOperation(
    'delete',
    memoryIds.filter((id) => id !== unsent.memoryId),
  );
  await device.synchronize();
  expect(await listKeptPaths(device)).toHaveLength(3);
  await pushOperation('delete', [unsent.memoryId]);
  await pushOperation('purge', memoryIds);
  await device.synchronize();
  await expect
    .poll(() => device.services.fileStore.listFiles('accounts'))
    .toEqual([unsent.files[0].path]);
});

test('above their size limit the oldest copy of an answer is evicted, and not copied again', async () => {
  const fixture = await createStoryFixture();
  const { device } = fixture;
  await copyLinkAnswer(fixture);
  const [oldestPath] = await listKeptPaths(device);
  const { bytes } = await device.services.fileStore.digestFile(oldestPath);
  device.services.maxAnswerCopyBytes = bytes * 1.5;
  const importFile = vi.spyOn(device.services.fileStore, 'importFile');
  await copyLinkAnswer(fixture);
  await fixture.saveText('Causes a pull');
  await device.synchronize();
  expect(await listKeptPaths(device)).toEqual([expect.not.stringContaining(oldestPath)]);
  expect(importFile).toHaveBeenCalledOnce();
});

test("on a full disk the copies of answers yield to the user's file, and own uploads stay", async () => {
  const fixture = await createStoryFixture();
  const { device, saveFiles } = fixture;
  const first = await saveFiles();
  await copyLinkAnswer(fixture);
  expect(await listKeptPaths(device)).toHaveLength(2);
  vi.spyOn(device.services.fileStore, 'importFile').mockRejectedValueOnce(new StorageFullError());
  const second = await saveFiles();
  await device.synchronize();
  expect(new Set(await listKeptPaths(device))).toEqual(
    new Set([first.files[0].path, second.files[0].path]),
  );
});

test('the copy of an answer by link that ends after a sign-out leaves no file', async () => {
  let isCopied = false;
  const { device, user, storyId } = await createStoryFixture({
    overrideServices: ({ fileStore }) => ({
      fileStore: {
        ...fileStore,
        async importFile(_source, path) {
          await device.client.signOut();
          await fileStore.importFile({ content: Buffer.from('answer') }, path);
          isCopied = true;
        },
      },
    }),
  });
  const uploadAnswer = await addLinkAnswer({ device, user, storyId });
  await uploadAnswer();
  await device.account.synchronize();
  await expect.poll(() => isCopied, { timeout: 20_000 }).toBe(true);

  await expect.poll(() => device.services.fileStore.listFiles('accounts')).toEqual([]);
});

test.each(['row', 'file'])(
  "the asker's device can save an answer by link again when the backup lacks its %s",
  async (missingPart) => {
    const { device, network, user, storyId, getView, listUnsavedItems } =
      await createStoryFixture();
    const listFiles = () => [...getView().tables.mediaFile.values()];
    if (missingPart === 'row') await createBackup();
    const uploadAnswer = await addLinkAnswer({ device, user, storyId });
    if (missingPart === 'file') await createBackup();
    const mediaId = await uploadAnswer();
    const expectedFile = getDigest(await downloadFile(user, storyId, mediaId));
    const endFault = network.intercept(/^GET .*\/media\//, dropRequest);
    await device.synchronize();
    endFault();
    await device.synchronize();
    await restoreBackup();
    await device.synchronize();

    expect(listUnsavedItems()).toMatchObject([
      { fields: { question: 'Who taught you to cook?' }, files: [expectedFile] },
    ]);
    await device.account.saveUnsavedItem(listUnsavedItems()[0].id, storyId);
    await device.synchronize();
    expect(listFiles().at(-1)).toMatchObject({ ...expectedFile, status: 'uploaded' });
  },
);

test('a mutation that the previous epoch acknowledged is sent again', async () => {
  const { device, network, saveText, pullRow, listUnsavedItems } = await createStoryFixture();
  await createBackup();
  network.intercept(PULL_ROUTE, dropRequest, 1);
  const id = await saveText('Acknowledged');
  await network.waitUntilIdle();
  await restoreBackup();
  await device.synchronize();
  expect(await pullRow(id)).toMatchObject({ body: 'Acknowledged' });
  expect(listUnsavedItems()).toEqual([]);
});

test('the memories of a story that the backup predates move to "Not saved"', async () => {
  const { device, storyId, listUnsavedItems } = await createStoryFixture();
  await createBackup();
  const story = buildCreate('story', { subjectName: 'Abuelo' });
  await device.account.commit(story.entityId, {
    mutations: [story, buildCreate('memory', { type: 'written', body: 'Lost story' })],
  });
  await device.synchronize();
  await restoreBackup();
  await device.synchronize();
  expect(device.account.storyList.getState().summaries).toMatchObject([{ story: { id: storyId } }]);
  expect(listUnsavedItems()).toMatchObject([
    { subjectName: 'Abuelo', fields: { body: 'Lost story' } },
  ]);
});

test.each([
  ['at once', false],
  ['after another user', true],
])(
  'a user whose account the backup predates finds their memories on signing in %s',
  async (_name, hasOtherUser) => {
    await createBackup();
    const { device, user, saveFiles, listUnsavedItems } = await createStoryFixture();
    const { files } = await saveFiles();
    await device.synchronize();
    await restoreBackup();
    await device.synchronize();
    if (hasOtherUser) {
      await device.signInAs(await server.createUser('Stranger'));
      expect(listUnsavedItems()).toEqual([]);
    }
    await device.signInAs(await server.createUser('Marco', user.email));
    await device.restart();

    expect(device.account.user.getState().id).not.toBe(user.id);
    expect(listUnsavedItems()).toMatchObject([{ reason: 'missingAfterRestore', files }]);
    expect(await device.services.fileStore.getUri(files[0].path)).not.toBeNull();
  },
);

test('a file of a story that was never pulled is uploaded again', async () => {
  const { device, network, user } = await createStoryFixture();
  await createBackup();
  const endFault = network.intercept(PULL_ROUTE, dropRequest);
  const story = buildCreate('story', { subjectName: 'Abuelo' });
  const { commit, mediaIds } = await buildFileMemory(device.account);
  await device.account.commit(story.entityId, mergeCommits([story, commit]));
  await network.waitUntilIdle();
  expect(await user.pullRow(story.entityId, mediaIds[0])).toMatchObject({ status: 'uploaded' });
  await restoreBackup();
  endFault();
  await device.synchronize();
  expect(await user.pullRow(story.entityId, mediaIds[0])).toMatchObject({ status: 'uploaded' });
});
