import { hasSpaceFor } from './phone-files';

/** Checks the free space too, since iOS localizes its messages. */
export function isOutOfSpaceError(error: unknown, byteCount: number): boolean {
  return /disk is full|ENOSPC|No space left/i.test(String(error)) || !hasSpaceFor(byteCount);
}
