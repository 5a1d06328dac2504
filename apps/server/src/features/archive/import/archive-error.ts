import type { ArchiveImport } from '@storytelling/domain';

/** The archive is refused for its own content, so the job is not retried. */
export class ArchiveError extends Error {
  override name = 'ArchiveError';

  constructor(
    readonly reason: ArchiveImport['failureReason'],
    detail: string,
    readonly path?: string,
  ) {
    super(detail);
  }
}

export function checkLimit(name: string, value: number, maxValue: number): void {
  if (value > maxValue) throw new ArchiveError('too_large', `${name} ${value} exceeds ${maxValue}`);
}
