import { StorageFullError } from '@storytelling/client';
import type { PhotoFailureReason, PickedFile } from '../../platform';

type ImportFailureReason = PhotoFailureReason | 'encrypted' | 'storageFull' | 'unreadable';

export interface ImportFailure {
  name: string;
  reason: ImportFailureReason;
}

export type ImportResult<Value> =
  ({ ok: true } & Value) | { ok: false; reason: ImportFailureReason };

/** Renders the first `maxPageCount` pages as images. `pageCount` counts every page of `file`. */
export type RenderPdfPages = (
  file: PickedFile,
  maxPageCount: number,
) => Promise<ImportResult<{ pages: PickedFile[]; pageCount: number }>>;

/** Converts the rejection of one file's import to a result, so that the other files go on. */
export function createFailureResult(error: unknown, reportError: (error: unknown) => void) {
  if (error instanceof StorageFullError) return { ok: false, reason: 'storageFull' } as const;
  reportError(error);
  return { ok: false, reason: 'unreadable' } as const;
}
