import { StorageFullError } from '@storytelling/client';
import { getAvailableBytes } from './available-bytes';

const MIN_AVAILABLE_BYTES = 1024 * 1024;

// Errors cross native and worker boundaries as text. In order: SQLite, browsers, POSIX, Cocoa.
const STORAGE_FULL_PATTERN =
  /disk is full|QuotaExceeded|ENOSPC|No space left|enough space|out of space/i;

export async function hasSpaceFor(byteCount: number): Promise<boolean> {
  return (await getAvailableBytes()) >= byteCount + MIN_AVAILABLE_BYTES;
}

/**
 * Runs `write`, and rejects with `StorageFullError` if it fails for lack of space. The free space
 * is checked too, since iOS localizes its messages and SQLite may report a plain I/O error.
 */
export async function detectStorageFull<T>(write: () => Promise<T>, byteCount = 0): Promise<T> {
  try {
    return await write();
  } catch (error) {
    if (STORAGE_FULL_PATTERN.test(String(error)) || !(await hasSpaceFor(byteCount))) {
      throw new StorageFullError(`Write failed for lack of space: ${String(error)}`);
    }
    throw error;
  }
}
