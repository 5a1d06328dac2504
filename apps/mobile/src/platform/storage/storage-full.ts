import { StorageFullError } from '@storytelling/client';
import { isOutOfSpaceError } from './out-of-space';

/** Runs `write` of `byteCount` bytes, and converts a lack of space to `StorageFullError`. */
export async function detectStorageFull<T>(write: () => Promise<T>, byteCount = 0): Promise<T> {
  try {
    return await write();
  } catch (error) {
    if (!isOutOfSpaceError(error, byteCount)) throw error;
    throw new StorageFullError(`Write failed for lack of space: ${String(error)}`);
  }
}
