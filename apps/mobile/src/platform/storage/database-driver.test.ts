import fs from 'node:fs';
import path from 'node:path';
import { StorageFullError } from '@storytelling/client';
import Database from 'better-sqlite3';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { disk, setUpContainer } from '../../../test/device/fake-file-system';
import { createDatabaseDriver } from './database-driver';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/device/fake-file-system'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const getPath = (name) => path.join(disk.containerPath, name);

setUpContainer();

/** As in expo-sqlite, finalizing a failed statement throws an error that hides the first one. */
function createStatement(statement) {
  let hasFailed = true;
  return {
    async executeAsync(parameters) {
      const rows = statement.reader ? statement.all(parameters) : statement.run(parameters);
      hasFailed = false;
      return { getAllAsync: async () => rows };
    },
    async finalizeAsync() {
      if (hasFailed) throw new Error('Error finalizing statement');
    },
  };
}

async function openConnection() {
  openDatabaseAsync.mockReset().mockImplementation(async (name) => {
    const database = new Database(getPath(name));
    return {
      execAsync: async (statements) => database.exec(statements),
      prepareAsync: async (source) => createStatement(database.prepare(source)),
      closeAsync: async () => database.close(),
    };
  });
  // As on a phone, it rejects a missing database and leaves the write-ahead log.
  deleteDatabaseAsync.mockImplementation(async (name) => fs.rmSync(getPath(name)));
  const connection = await createDatabaseDriver().openDatabase('account.db');
  await connection.execute('CREATE TABLE note (body TEXT UNIQUE)');
  await connection.run('INSERT INTO note VALUES (?)', ['first']);
  return connection;
}

test('opens one connection that is not shared', async () => {
  const connection = await openConnection();

  expect(await connection.selectAll('SELECT body FROM note', [])).toEqual([{ body: 'first' }]);
  expect(openDatabaseAsync.mock.calls).toEqual([['account.db', { useNewConnection: true }]]);
});

test('tells a full disk from other failures', async () => {
  const connection = await openConnection();
  await connection.execute('PRAGMA max_page_count = 4');
  const insertNote = (body) => connection.run('INSERT INTO note VALUES (?)', [body]);

  await expect(insertNote('x'.repeat(100_000))).rejects.toThrow(StorageFullError);
  await expect(insertNote('first')).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_UNIQUE' });
});

test("deletes a killed process's database with its log, and ignores a missing one", async () => {
  const connection = await openConnection();
  await connection.execute("PRAGMA journal_mode = WAL; INSERT INTO note VALUES ('private')");
  for (const suffix of ['', '-wal']) {
    fs.copyFileSync(getPath(`account.db${suffix}`), getPath(`killed.db${suffix}`));
  }
  await connection.close();

  await createDatabaseDriver().deleteDatabase('killed.db');
  expect(fs.readdirSync(disk.containerPath)).toEqual(['account.db']);
  await createDatabaseDriver().deleteDatabase('killed.db');
  expect(fs.readdirSync(disk.containerPath)).toEqual(['account.db']);
});
