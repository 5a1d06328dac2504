import { MAX_BODY_LENGTH } from '@storytelling/domain';
import { expect, test, vi } from 'vitest';
import { PUSH_ROUTE } from '../../test';
import { observeStatements } from '../../test/observed-driver';
import { startFixtureServer } from '../../test/story-fixture';
import { buildCreate, buildFileMemory, createJpeg } from '../../test/test-content';
import { createClient } from '../create-client';
import { StorageFullError } from '../errors';
import { openDatabase } from './database';

const { createDevice, createStoryFixture } = await startFixtureServer();
const createDraft = (value, filePaths = []) => ({ key: 'editor', storyId: null, value, filePaths });

test('keystrokes are coalesced, and the last draft survives a restart exactly', async () => {
  let commitCount = 0;
  const { device } = await createStoryFixture({
    overrideServices: ({ databaseDriver }) => ({
      databaseDriver: observeStatements(
        databaseDriver,
        (statement) => (commitCount += statement === 'COMMIT'),
      ),
    }),
  });
  const text = 'Quote " NUL \0 emoji 👵🏽 half \ud83d';
  commitCount = 0;
  await Promise.all(
    Array.from({ length: text.length }, (_, index) =>
      device.account.saveDraft(createDraft(text.slice(0, index + 1))),
    ),
  );
  expect(commitCount).toBe(1);
  await device.restart();
  expect(device.account.drafts.getState().get('editor').value).toBe(text);
});

test('saveDrafts stores all drafts or none', async () => {
  let connection;
  const { device } = await createStoryFixture({
    overrideServices: ({ databaseDriver }) => ({
      databaseDriver: observeStatements(databaseDriver, (_statement, used) => (connection = used)),
    }),
  });
  const values = ['Short', 'a'.repeat(MAX_BODY_LENGTH)];
  const drafts = values.map((value, index) => ({ ...createDraft(value), key: `draft:${index}` }));
  const listValues = () => [...device.account.drafts.getState().values()].map(({ value }) => value);
  await connection.execute('PRAGMA max_page_count = 1');
  await expect(device.account.saveDrafts(drafts)).rejects.toThrow(StorageFullError);
  await device.restart();
  expect(listValues()).toEqual([]);
  await device.account.saveDrafts(drafts);
  await device.restart();
  expect(listValues()).toEqual(values);
});

test('a saved or deleted draft shows as such before the write is durable', async () => {
  const { account } = (await createStoryFixture()).device;
  const save = account.saveDraft(createDraft('Typed'));
  expect(account.drafts.getState().get('editor').value).toBe('Typed');
  await save;
  const deletion = account.deleteDraft('editor');
  expect(account.drafts.getState().size).toBe(0);
  await deletion;
});

test('a commit deletes its draft, also one still being written, and only the unused files', async () => {
  const { device, storyId } = await createStoryFixture();
  const { commit, files } = await buildFileMemory(device.account);
  const unusedFile = await device.account.importFile({ content: createJpeg() }, 'image/jpeg');
  await Promise.all([
    device.account.saveDraft(createDraft('Caption', [files[0].path, unusedFile.path])),
    device.account.commit(storyId, { ...commit, draftKey: 'editor' }),
  ]);
  await device.synchronize();
  expect(device.account.drafts.getState().size).toBe(0);
  expect(await device.services.fileStore.listFiles('accounts')).toEqual([files[0].path]);
});

test("a start deletes orphan files and keeps a draft's recording until the draft is deleted", async () => {
  const { device } = await createStoryFixture();
  const { fileStore } = device.services;
  const recordingPath = device.account.createFilePath('audio/webm;codecs=opus');
  await device.account.saveDraft(createDraft(null, [recordingPath]));
  await fileStore.importFile({ content: Buffer.from('partial') }, recordingPath);
  await device.account.importFile({ content: createJpeg() }, 'image/jpeg');
  await device.restart();
  expect(await fileStore.listFiles('accounts')).toEqual([recordingPath]);
  await device.account.deleteDraft('editor');
  expect(await fileStore.listFiles('accounts')).toEqual([]);
});

test('concurrent writes lose nothing, and preferences keep their JSON types', async () => {
  const { device, network, storyId, saveText, getView } = await createStoryFixture();
  network.disconnect();
  const values = { flag: false, text: '1', count: 1, empty: null, list: ['a'] };
  await device.account.preferences.setValue('deleted', 1);
  await Promise.all(
    Object.entries({ ...values, deleted: undefined }).flatMap(([key, value]) => [
      saveText(key),
      device.account.preferences.setValue(key, value),
    ]),
  );
  await device.restart();
  await device.openStory(storyId);
  expect(getView().tables.memory.size).toBe(6);
  expect(device.account.preferences.values.getState()).toStrictEqual(values);
});

test('on a full disk a commit fails whole, keeps its draft and sends nothing', async () => {
  let connection;
  const { device, network, storyId, getView, getStatus } = await createStoryFixture({
    overrideServices: ({ databaseDriver }) => ({
      databaseDriver: observeStatements(databaseDriver, (_statement, used) => (connection = used)),
    }),
  });
  await device.account.saveDraft(createDraft('Draft'));
  await connection.execute('PRAGMA max_page_count = 1');
  const mutations = [buildCreate('memory', { type: 'written', body: 'a'.repeat(MAX_BODY_LENGTH) })];
  const commitDraft = () => device.account.commit(storyId, { mutations, draftKey: 'editor' });
  await expect(commitDraft()).rejects.toThrow(StorageFullError);
  expect(getStatus()).toMatchObject({ storageProblem: 'deviceFull', pendingItemCount: 0 });
  await device.synchronize();
  expect(getView().tables.memory.size).toBe(0);
  expect(device.account.drafts.getState().size).toBe(1);
  expect(network.listRequests(PUSH_ROUTE)).toEqual([]);

  await connection.execute('PRAGMA max_page_count = 1000');
  await commitDraft();
  expect(getView().tables.memory.size).toBe(1);
  expect(getStatus().storageProblem).toBeNull();
});

test('a preference applies before it is written, and reverts when the write fails', async () => {
  let connection;
  const { device } = await createStoryFixture({
    overrideServices: ({ databaseDriver }) => ({
      databaseDriver: observeStatements(databaseDriver, (_statement, used) => (connection = used)),
    }),
  });
  const { values, setValue } = device.account.preferences;
  const write = setValue('requestedPath', '/join/ABCD2345');
  expect(values.getState().requestedPath).toBe('/join/ABCD2345');
  await write;

  await connection.execute('PRAGMA max_page_count = 1');
  await expect(setValue('requestedPath', 'a'.repeat(100_000))).rejects.toThrow(StorageFullError);
  expect(values.getState().requestedPath).toBe('/join/ABCD2345');
});

test('on empty storage the client starts before the first open, and a write retries it', async () => {
  const { services } = await createDevice();
  const databaseDriver = {
    ...services.databaseDriver,
    openDatabase: (name) => services.databaseDriver.openDatabase(`new-${name}`),
  };
  let rejectFirstOpen;
  const openSlowly = vi
    .fn(databaseDriver.openDatabase)
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectFirstOpen = reject)));
  const client = await createClient({
    ...services,
    databaseDriver: {
      ...databaseDriver,
      openDatabase: openSlowly,
      isStorageEmpty: async () => true,
    },
  });

  const write = client.preferences.setValue('language', 'es');
  expect(client.preferences.values.getState()).toEqual({ language: 'es' });
  rejectFirstOpen(new TypeError('Failed to fetch'));
  await write;
  await client.close();

  const restartedClient = await createClient({ ...services, databaseDriver });
  expect(restartedClient.preferences.values.getState()).toEqual({ language: 'es' });
  await restartedClient.close();
});

test('migrations apply once and atomically, and a newer database is refused', async () => {
  const { databaseDriver } = (await createDevice()).services;
  const migrations = [
    'CREATE TABLE note (text); INSERT INTO note VALUES (1)',
    'ALTER TABLE note ADD title',
  ];
  async function readNotes(appliedMigrations) {
    const database = await openDatabase(databaseDriver, 'notes.db', appliedMigrations);
    return database
      .transact(({ selectAll }) => selectAll('SELECT * FROM note', []))
      .finally(database.close);
  }
  await readNotes(migrations.slice(0, 1));
  await expect(readNotes([migrations[0], 'DELETE FROM note; INVALID'])).rejects.toThrow(
    'syntax error',
  );
  expect(await readNotes(migrations)).toEqual([{ text: 1, title: null }]);
  await expect(readNotes(migrations.slice(0, 1))).rejects.toThrow('user_version 2');
});
