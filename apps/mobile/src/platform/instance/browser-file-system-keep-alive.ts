import { MINUTE_MS } from '@storytelling/domain';
import { reportError } from '../report-error';

/**
 * In a private session Chromium keeps the origin's directory tree in memory, and discards it, with
 * the databases, after 10 minutes without a lookup. SQLite's open handles make none.
 */
export function keepFileSystemAlive(): void {
  setInterval(() => {
    navigator.storage
      .getDirectory()
      .then((directory) => directory.getFileHandle('keep-alive', { create: true }))
      .catch(reportError);
  }, MINUTE_MS);
}
