import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { accountApi, authApi, HOUR_MS, MINUTE_MS } from '@storytelling/domain';
import { expect, test, vi } from 'vitest';
import { startFixtureServer } from '../../test/story-fixture';
import { buildDelete, buildUpdate, revokeSessions } from '../../test/test-content';

const { server, createDevice, createStoryFixture } = await startFixtureServer();
const getSessionStatus = (device) => device.client.session.getState().status;

test('an e-mailed code signs in, and the session is restored offline', async () => {
  const device = await createDevice();
  const email = 'rosa@example.test';
  await device.client.api.call(authApi.requestCode, { body: { email } });
  await expect(device.client.signIn({ email, code: 'x', language: 'en' })).rejects.toMatchObject({
    status: 401,
    code: 'invalid_code',
  });
  await device.client.signIn({ email, code: server.getSignInCode(email), language: 'en' });
  await device.account.api.call(accountApi.updateAccount, { body: { displayName: 'Rosa' } });
  await device.account.synchronize();
  expect(device.account.user.getState().displayName).toBe('Rosa');

  device.network.disconnect();
  await device.restart();
  expect(getSessionStatus(device)).toBe('active');
  expect(device.account.user.getState()).toMatchObject({ email, displayName: 'Rosa' });
  expect(device.account.storyList.getState()).toEqual({ isLoaded: true, summaries: [] });
});

test('a 401 pauses sync, and signing in again sends the queued work', async () => {
  const { device, network, user, saveText, getView, pullRow } = await createStoryFixture();
  await revokeSessions(server, user.id);
  await device.synchronize();
  expect(getSessionStatus(device)).toBe('expired');
  network.clearRequests();
  const id = await saveText('Written while expired');
  await device.advanceTime(HOUR_MS);
  expect(network.listRequests()).toEqual([]);
  expect(getView().syncStates.get(id)).toBe('local');

  await device.signInAs(await server.createUser('Marco', user.email));
  expect(getSessionStatus(device)).toBe('active');
  expect(await pullRow(id)).toMatchObject({ authorId: user.id });
});

test('another account sees nothing of the previous one, whose work waits for its next sign-in', async () => {
  const { device, user, storyId, saveFiles, getStatus, pullRow } = await createStoryFixture();
  await revokeSessions(server, user.id);
  const { memoryId, files } = await saveFiles();
  await device.signInAs(await server.createUser('Stranger'));
  await device.restart();
  expect(await device.openStory(storyId)).toEqual({ status: 'notFound' });
  expect(getStatus().pendingItemCount).toBe(0);

  await device.signInAs(await server.createUser('Marco', user.email));
  expect(await pullRow(memoryId)).toMatchObject({ authorId: user.id });
  expect(await device.services.fileStore.getUri(files[0].path)).not.toBeNull();
});

test.each([
  ['online', 401],
  ['offline', 200],
])(
  "sign-out %s erases the account and keeps the device's data",
  async (connectivity, tokenStatus) => {
    const { device, network, user, saveFiles } = await createStoryFixture();
    await device.client.preferences.setValue('language', 'es');
    await device.client.anonymousDrafts.saveDraft({
      key: 'answer',
      storyId: null,
      value: 1,
      filePaths: [],
    });
    if (connectivity === 'offline') network.disconnect();
    await saveFiles();
    await device.client.signOut();

    expect(await device.services.fileStore.listFiles('accounts')).toEqual([]);
    expect(readdirSync(join(device.directory, 'databases')).join()).not.toContain('account');
    expect(await device.services.secureStorage.getItem('session')).toBeNull();
    expect((await user.request('GET', '/account')).status).toBe(tokenStatus);
    await device.restart();
    expect(getSessionStatus(device)).toBe('signedOut');
    expect(device.client.preferences.values.getState()).toEqual({ language: 'es' });
    expect(device.client.anonymousDrafts.drafts.getState().size).toBe(1);
  },
);

test('the next start completes an interrupted sign-out', async () => {
  const { device, saveFiles } = await createStoryFixture();
  await saveFiles();
  const { fileStore } = device.services;
  vi.spyOn(fileStore, 'deleteDirectory').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(device.client.signOut()).rejects.toThrow('Interrupted');
  await device.restart();
  expect(getSessionStatus(device)).toBe('signedOut');
  expect(await fileStore.listFiles('accounts')).toEqual([]);
});

test('a token that outlived an uninstall is deleted', async () => {
  const { device } = await createStoryFixture();
  await device.client.close();
  rmSync(device.directory, { recursive: true });
  await device.restart();
  expect(getSessionStatus(device)).toBe('signedOut');
  expect(await device.services.secureStorage.getItem('session')).toBeNull();
});

/** Copies the databases and files, as a phone's backup does, but not the secure storage. */
async function restoreToNewDevice({ directory }) {
  const newDevice = await createDevice();
  await newDevice.client.close();
  rmSync(newDevice.directory, { recursive: true });
  cpSync(directory, newDevice.directory, { recursive: true });
  await newDevice.restart();
  return newDevice;
}

test("a restored device asks for sign-in, and then sends the lost device's work", async () => {
  const { device, network, user, saveFiles, pullRow } = await createStoryFixture();
  network.disconnect();
  const { mediaIds } = await saveFiles();

  const newDevice = await restoreToNewDevice(device);
  expect(getSessionStatus(newDevice)).toBe('expired');
  await newDevice.signInAs(await server.createUser('Marco', user.email));

  expect((await pullRow(mediaIds[0])).status).toMatch(/uploaded|ready/);
});

test('a restored device repeats nothing that the old device sent after the backup', async () => {
  const { device, network, user, storyId, commit, saveText, saveFiles, pullRow } =
    await createStoryFixture();
  const reconnect = network.disconnect();
  const sentPhoto = await saveFiles({ title: 'First title' });
  const deletedId = await saveText('Deleted after the backup');
  const newDevice = await restoreToNewDevice(device);
  reconnect();
  await device.synchronize();
  await commit(buildUpdate('memory', sentPhoto.memoryId, { title: 'Second title' }));
  await commit(buildDelete('memory', deletedId));
  await device.synchronize();

  await newDevice.signInAs(await server.createUser('Marco', user.email));
  await newDevice.synchronize();

  const { view } = await newDevice.openStory(storyId);
  expect([...view.tables.memory.values()]).toMatchObject([{ title: 'Second title' }]);
  expect(await pullRow(deletedId)).toBeNull();
  expect(newDevice.account.syncStatus.getState().pendingItemCount).toBe(0);
  expect(newDevice.account.unsavedItems.getState()).toEqual([]);
});

test('a locked keychain keeps the session and the queue', async () => {
  const { device, saveText, pullRow } = await createStoryFixture();
  const getItem = vi
    .spyOn(device.services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Locked'));
  await device.restart();
  const id = await saveText('Written while locked');
  await device.advanceTime(MINUTE_MS);
  expect(getSessionStatus(device)).toBe('active');

  getItem.mockRestore();
  await device.advanceTime(MINUTE_MS);
  expect(await pullRow(id)).toMatchObject({ body: 'Written while locked' });
});
