import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { testStorageContract } from '../../../test/storage-contract';
import { createDiskStorage } from './disk-storage';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'storytelling-disk-'));
afterAll(() => rm(rootDirectory, { recursive: true }));
const storage = createDiskStorage(rootDirectory);
const incomingDirectory = path.join(rootDirectory, '.incoming');

testStorageContract(storage, async () => (await readdir(incomingDirectory)).length);

test('deleting every object and purging interrupted writes leaves no file or directory', async () => {
  await storage.putObject('stories/a/b/1.jpg', Buffer.from('photo'));
  await writeFile(path.join(incomingDirectory, 'interrupted'), 'pho');
  for await (const { key } of storage.listObjects('')) await storage.deleteObjects(key);
  await storage.purgeIncompleteWrites(Date.now() + 1_000);
  expect(await readdir(rootDirectory, { recursive: true })).toEqual(['.incoming']);
});
