import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, rename, rm, rmdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import {
  ObjectNotFoundError,
  StorageFullError,
  validateKey,
  type MediaStorage,
} from './media-storage';

const READ_CHUNK_BYTES = 256 * 1024;
const DELETION_CONCURRENCY = 8;
const MAX_RENAME_ATTEMPTS = 5;

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

function ignoreMissingFile(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT', 'ENOTDIR')) return null;
  throw error;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

const createDirectory = (directory: string) => mkdir(directory, { recursive: true, mode: 0o700 });

export function createDiskStorage(rootDirectory: string): MediaStorage {
  // No key starts with a dot, and the rename stays on one file system.
  const incomingDirectory = path.join(rootDirectory, '.incoming');
  const pendingCreations = new Set<Promise<unknown>>();
  const getPath = (key: string) => path.join(rootDirectory, validateKey(key));

  /** Lists the directories above `key` and below the root, innermost first. */
  function listParentDirectories(key: string): string[] {
    const names = key.split('/').slice(0, -1);
    return names.map((_name, index) => getPath(names.slice(0, names.length - index).join('/')));
  }

  async function listEntries(prefix: string) {
    const directoryKey = validateKey(prefix).slice(0, prefix.lastIndexOf('/') + 1);
    const entries = await readdir(getPath(directoryKey), { withFileTypes: true }).catch(
      ignoreMissingFile,
    );
    return (entries ?? [])
      .filter(({ name }) => !name.startsWith('.') && name !== 'lost+found')
      .map((entry) => ({ key: directoryKey + entry.name, isDirectory: entry.isDirectory() }))
      .filter(({ key }) => key.startsWith(prefix));
  }

  async function createParentDirectories(key: string): Promise<void> {
    await createDirectory(path.dirname(getPath(key)));
    await Promise.all([...listParentDirectories(key).slice(1), rootDirectory].map(syncDirectory));
  }

  async function moveFile(temporaryPath: string, key: string): Promise<void> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await rename(temporaryPath, getPath(key));
      } catch (error) {
        if (!hasErrorCode(error, 'ENOENT') || attemptCount === MAX_RENAME_ATTEMPTS) throw error;
        // The directory is new, or a concurrent deleteObjects has removed it while it was empty.
        const creation = createParentDirectories(key).catch(ignoreMissingFile);
        pendingCreations.add(creation);
        await creation.finally(() => pendingCreations.delete(creation));
      }
    }
  }

  async function writeAtomically(key: string, createFile: (filePath: string) => Promise<void>) {
    const directory = path.dirname(getPath(key));
    const temporaryPath = path.join(incomingDirectory, randomUUID());
    try {
      await createDirectory(incomingDirectory);
      await createFile(temporaryPath);
      await moveFile(temporaryPath, key);
      // A concurrent write may have created a parent directory without syncing it yet.
      await Promise.all([syncDirectory(directory), ...pendingCreations]);
    } catch (error) {
      throw hasErrorCode(error, 'ENOSPC', 'EDQUOT') ? new StorageFullError(error) : error;
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  const storage: MediaStorage = {
    putObject: (key, content) =>
      writeAtomically(key, (filePath) =>
        writeFile(filePath, content, { flush: true, mode: 0o600 }),
      ),

    async copyObject(sourceKey, key) {
      try {
        // Objects never change in place, so a hard link is a copy that takes no space.
        await writeAtomically(key, (filePath) => link(getPath(sourceKey), filePath));
      } catch {
        // Some file systems have no hard links.
        await storage.putObject(key, await storage.getObject(sourceKey));
      }
    },

    async getObject(key, range) {
      const handle = await open(getPath(key)).catch(ignoreMissingFile);
      if (!handle) throw new ObjectNotFoundError(key);
      return handle.createReadStream({ ...range, highWaterMark: READ_CHUNK_BYTES });
    },

    async statObject(key) {
      const stats = await stat(getPath(key)).catch(ignoreMissingFile);
      return stats?.isFile() ? { key, bytes: stats.size } : null;
    },

    async withLocalFile(key, body) {
      (await storage.getObject(key)).destroy();
      return body(getPath(key));
    },

    async *listObjects(prefix) {
      for (const { key, isDirectory } of await listEntries(prefix)) {
        if (isDirectory) yield* storage.listObjects(`${key}/`);
        const object = isDirectory ? null : await storage.statObject(key);
        if (object) yield object;
      }
    },

    async deleteObjects(prefix) {
      await Readable.from(await listEntries(prefix)).forEach(
        ({ key }: { key: string }) =>
          rm(getPath(key), { recursive: true, force: true, maxRetries: 3 }),
        { concurrency: DELETION_CONCURRENCY },
      );
      for (const directory of listParentDirectories(prefix)) {
        await rmdir(directory).catch((error: unknown) => {
          if (!hasErrorCode(error, 'ENOTEMPTY', 'EEXIST', 'ENOENT')) throw error;
        });
      }
    },

    async purgeIncompleteWrites(beforeMs) {
      for (const name of (await readdir(incomingDirectory).catch(ignoreMissingFile)) ?? []) {
        const filePath = path.join(incomingDirectory, name);
        const stats = await stat(filePath).catch(ignoreMissingFile);
        if (stats && stats.ctimeMs < beforeMs) await rm(filePath, { force: true });
      }
    },
  };
  return storage;
}
