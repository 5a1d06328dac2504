import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { buffer, text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { ObjectNotFoundError, type MediaStorage } from '../src/adapters/media-storage';
import { listStoredKeys } from './test-media';

/** More than one part of a multipart upload. */
const LARGE_CONTENT = randomBytes(17 * 1024 * 1024);

/** Defines the tests that every `MediaStorage` passes. */
export function testStorageContract(
  storage: MediaStorage,
  countIncompleteWrites: () => Promise<number>,
) {
  async function putObjects(...names: string[]) {
    const prefix = `${randomUUID()}/`;
    await Promise.all(
      names.map((name) => storage.putObject(prefix + name, Buffer.from('0123456789'))),
    );
    return prefix;
  }

  test('an object is read whole, by range, as a local file and as a copy', async () => {
    const key = `${await putObjects('a/1.jpg')}a/1.jpg`;
    expect(await storage.statObject(key)).toEqual({ key, bytes: 10 });
    expect(await text(await storage.getObject(key, { start: 2, end: 4 }))).toBe('234');
    expect(await storage.withLocalFile(key, (filePath) => readFile(filePath, 'utf8'))).toBe(
      '0123456789',
    );
    await storage.copyObject(key, `${key}.copy`);
    await storage.copyObject(key, `${key}.copy`);
    await storage.putObject(key, Buffer.from('replaced'));
    expect(await text(await storage.getObject(key))).toBe('replaced');
    expect(await text(await storage.getObject(`${key}.copy`))).toBe('0123456789');
  });

  test('an unknown key is not found', async () => {
    expect(await storage.statObject('unknown/1.jpg')).toBeNull();
    await expect(storage.getObject('unknown/1.jpg')).rejects.toThrow(ObjectNotFoundError);
    await expect(storage.withLocalFile('unknown/1.jpg', readFile)).rejects.toThrow(
      ObjectNotFoundError,
    );
  });

  test('a streamed object is invisible until its last byte', async () => {
    const key = `${randomUUID()}/large`;
    async function* generateContent() {
      yield LARGE_CONTENT;
      await vi.waitFor(async () => expect(await countIncompleteWrites()).toBe(1), 30_000);
      await storage.purgeIncompleteWrites(Date.now() - 60_000);
      expect(await listStoredKeys(storage, key)).toEqual([]);
      yield Buffer.from('end');
    }
    await storage.putObject(key, generateContent());
    const actual = await buffer(await storage.getObject(key));
    expect(actual.equals(Buffer.concat([LARGE_CONTENT, Buffer.from('end')]))).toBe(true);
  });

  test.each([10, LARGE_CONTENT.length])(
    'content that throws after %i bytes stores nothing',
    async (bytes) => {
      const key = `${await putObjects('1.jpg')}1.jpg`;
      const error = new Error('Checksum mismatch');
      async function* generateContent() {
        yield LARGE_CONTENT.subarray(0, bytes);
        throw error;
      }
      await expect(storage.putObject(key, generateContent())).rejects.toBe(error);
      expect(await text(await storage.getObject(key))).toBe('0123456789');
      expect(await countIncompleteWrites()).toBe(0);
    },
  );

  test('a prefix selects exactly the keys that start with it', async () => {
    const prefix = await putObjects('a/1.jpg', 'a/1.full.jpg', 'a/10.jpg', 'a/b/2.jpg', 'ab/3.jpg');
    const listNames = async (suffix = '') =>
      (await listStoredKeys(storage, prefix + suffix)).map((key) => key.slice(prefix.length));
    expect(await listNames('a/1.')).toEqual(['a/1.full.jpg', 'a/1.jpg']);
    await storage.deleteObjects(`${prefix}a/1.`);
    expect(await listNames()).toEqual(['a/10.jpg', 'a/b/2.jpg', 'ab/3.jpg']);
    await storage.deleteObjects(`${prefix}a/`);
    await storage.deleteObjects(`${prefix}a/`);
    expect(await listNames()).toEqual(['ab/3.jpg']);
  });

  test.each(['../outside', '/absolute', 'a/../b', 'a\\b'])('key %s is refused', async (key) => {
    await expect(storage.statObject(key)).rejects.toThrow(RangeError);
  });
}
