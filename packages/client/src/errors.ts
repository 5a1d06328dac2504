import type { ProblemCode } from '@storytelling/domain';

/** The server answered with an error status. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    detail: string,
    /** The response's `Retry-After`. */
    readonly retryAfterSec?: number,
  ) {
    super(detail);
  }
}

/** The server could not be reached, or did not answer before the timeout. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** The device has no space left. Nothing of the failed write was stored. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** False for an error that indicates a defect, and should be reported. */
export function isExpectedError(error: unknown): boolean {
  return [ApiError, NetworkError, StorageFullError].some(
    (errorClass) => error instanceof errorClass,
  );
}
