import { z } from 'zod';
import { MAX_STORY_BYTES } from '../limits';
import { idSchema } from '../scalars';
import { defineEndpoint } from './endpoint';

/** An archive holds each recording twice. */
export const MAX_ARCHIVE_BYTES = 2 * MAX_STORY_BYTES;
const ARCHIVE_PART_BYTES = 4 * 1024 * 1024;

export function countArchiveParts(archiveBytes: number): number {
  return Math.ceil(archiveBytes / ARCHIVE_PART_BYTES);
}

/** The offsets of one upload part. `end` is exclusive. */
export function getArchivePartRange(archiveBytes: number, partIndex: number) {
  const start = partIndex * ARCHIVE_PART_BYTES;
  return { start, end: Math.min(archiveBytes, start + ARCHIVE_PART_BYTES) };
}

const archiveImportSchema = z.object({
  id: idSchema,
  status: z.enum(['uploading', 'pending', 'ready', 'failed']),
  progressPercent: z.int(),
  /** Null until the status is `ready`. */
  storyId: idSchema.nullable(),
  /** The files that were missing already when the archive was made. */
  missingFileCount: z.int(),
  failureReason: z
    .enum([
      'not_an_archive',
      'damaged',
      'too_large',
      'newer_version',
      'storage_full',
      'internal_error',
    ])
    .nullable(),
  /** In technical English. */
  failureDetail: z.string().nullable(),
  /** The path in the archive of the file that caused the failure. */
  failurePath: z.string().nullable(),
});
export type ArchiveImport = z.infer<typeof archiveImportSchema>;

export const importParamsSchema = z.object({ importId: idSchema });

export const archiveImportsApi = {
  createImport: defineEndpoint({
    method: 'POST',
    path: '/imports',
    summary: "Begin the import of an archive. It replaces the caller's unfinished upload",
    access: 'session',
    body: z.object({ bytes: z.int().min(1) }),
    /** Each part goes to `uploadUrl` in a PUT, with `&partIndex=` appended. */
    response: z.object({ id: idSchema, uploadUrl: z.string() }),
  }),
  completeUpload: defineEndpoint({
    method: 'POST',
    path: '/imports/:importId/completion',
    summary: 'Start making the story, once every part is uploaded',
    access: 'session',
    params: importParamsSchema,
  }),
  listImports: defineEndpoint({
    method: 'GET',
    path: '/imports',
    summary: "List the caller's recent imports, newest first",
    access: 'session',
    response: z.object({ imports: z.array(archiveImportSchema) }),
  }),
  deleteImport: defineEndpoint({
    method: 'DELETE',
    path: '/imports/:importId',
    summary: 'Cancel an import, or dismiss a finished one. An imported story stays',
    access: 'session',
    params: importParamsSchema,
  }),
};
