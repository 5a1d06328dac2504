import type { RejectionReason } from '@storytelling/domain';

/** The result for a file that can never be converted. Any other failure is thrown, and retried. */
export interface Rejection {
  rejectionReason: RejectionReason;
}

// libvips, libheif and ffmpeg report a failure of the machine only in their message text.
const SYSTEM_ERROR_PATTERN =
  /out of memory|insufficient memory|memory allocation|allocation failed|bad_alloc|(?:cannot|unable to|failed to) (?:allocate|enlarge)|no space left|quota exceeded|input\/output error|too many open files|temporarily unavailable|no such file|file is missing|permission denied|stale file handle|creating thread/i;

export function isSystemErrorMessage(message: string): boolean {
  return SYSTEM_ERROR_PATTERN.test(message);
}
