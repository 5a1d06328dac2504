import { MINUTE_MS } from '@storytelling/domain';
import { reportError } from '../report-error';

/** Holds expo-sqlite's pool of files. Each starts with a header, and a free one has nothing else. */
const POOL_DIRECTORY_NAME = 'expo-sqlite';
const POOL_FILE_HEADER_BYTES = 4_096;
/** For the device's and one account's database, and a journal of each. */
const MIN_FREE_FILE_COUNT = 4;

/**
 * In a private session Chromium keeps the origin's directory tree in memory, and discards it, with
 * the databases, after 10 minutes without a lookup. SQLite's open handles make none.
 */
export function keepFileSystemAlive(): void {
  function lookUpFile() {
    navigator.storage
      .getDirectory()
      .then((directory) => directory.getFileHandle('keep-alive', { create: true }))
      .catch(reportError);
  }
  lookUpFile();
  setInterval(lookUpFile, MINUTE_MS);
}

/** False where the origin's private file system is unavailable, so that the start fails visibly. */
export async function isFileSystemEmpty(): Promise<boolean> {
  try {
    const directory = await navigator.storage.getDirectory();
    return (await directory.keys().next()).done === true;
  } catch {
    return false;
  }
}

/**
 * expo-sqlite adds files only to an empty pool. A page that unloads meanwhile leaves too few for
 * any later sign-in, and so do the databases of several accounts. Call it before the first open.
 */
export async function replenishFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_DIRECTORY_NAME, { create: true });
  const pendingFiles = [];
  for await (const handle of pool.values())
    if (handle.kind === 'file') pendingFiles.push(handle.getFile());
  const files = await Promise.all(pendingFiles);
  if (files.length === 0) return;
  const freeFileCount = files.filter(({ size }) => size <= POOL_FILE_HEADER_BYTES).length;
  for (let count = freeFileCount; count < MIN_FREE_FILE_COUNT; count += 1)
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
}
