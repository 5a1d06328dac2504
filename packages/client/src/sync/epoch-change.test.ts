import { downloadFile } from '@storytelling/server/test';
import { expect, test } from 'vitest';
import { dropRequest, PULL_ROUTE } from '../../test';
import { addLinkAnswer, getDigest } from '../../test/link-answer';
import { startFixtureServer } from '../../test/story-fixture';
import { buildCreate, buildFileMemory, buildUpdate } from '../../test/test-content';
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

test.each(['row', 'file'])(
  "the asker's device can save an answer by link again when the backup lacks its %s",
  async (missingPart) => {
    const { device, network, user, storyId, getView, listUnsavedItems } =
      await createStoryFixture();
    const listFiles = () => [...getView().tables.mediaFile.values()];
    if (missingPart === 'row') await createBackup();
    const uploadAnswer = await addLinkAnswer(server, { device, user, storyId });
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
