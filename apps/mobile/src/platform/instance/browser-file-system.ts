import { MINUTE_MS } from '@storytelling/domain';
import { reportError } from '../report-error';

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
