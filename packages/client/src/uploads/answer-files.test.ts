import { expect, test, vi } from 'vitest';
import { createProblemResponse, UPLOAD_ROUTE } from '../../test';
import { addLinkAnswer } from '../../test/link-answer';
import { startFixtureServer } from '../../test/story-fixture';
import { StorageFullError } from '../errors';

const { server, createStoryFixture } = await startFixtureServer({
  settings: { PROCESS_ROLE: 'api' },
});

const listKeptPaths = async (device) =>
  (await device.services.fileStore.listFiles('accounts')).filter((path) =>
    path.includes('/files/'),
  );

async function copyLinkAnswer(fixture) {
  const uploadAnswer = await addLinkAnswer(server, fixture);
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
  const uploadAnswer = await addLinkAnswer(server, { device, user, storyId });
  await uploadAnswer();
  await device.account.synchronize();
  await expect.poll(() => isCopied, { timeout: 20_000 }).toBe(true);

  await expect.poll(() => device.services.fileStore.listFiles('accounts')).toEqual([]);
});
