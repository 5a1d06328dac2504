import { z } from 'zod';
import { idSchema, languageSchema, timestampSchema } from '../scalars';
import { bookOptionsSchema } from './book-options';
import { defineEndpoint, storyParamsSchema } from './endpoint';

export const EXPORT_TTL_HOURS = 24;
export const MAX_EXPORTS_PER_DAY = 50;
/** Per member, story and format. A further export replaces the oldest. */
export const MAX_STORED_EXPORTS = 5;

const exportFormatSchema = z.enum(['zip', 'pdf']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const EXPORT_MIMES: Record<ExportFormat, string> = {
  zip: 'application/zip',
  pdf: 'application/pdf',
};

const storyExportSchema = z.object({
  id: idSchema,
  format: exportFormatSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  progressPercent: z.int(),
  /** Signed, and present only while the status is `ready`. */
  url: z.string().optional(),
  fileName: z.string(),
  bytes: z.int().nullable(),
  /** The photos, pages and recordings that the export had to leave out. */
  missingFileCount: z.int(),
  /** Examples of the words in a book with characters that no font has. */
  unprintableWords: z.array(z.string()),
  failureReason: z
    .enum(['content_purged', 'storage_full', 'too_large', 'internal_error'])
    .nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type StoryExport = z.infer<typeof storyExportSchema>;

export const exportParamsSchema = storyParamsSchema.extend({ exportId: idSchema });

export const exportsApi = {
  createExport: defineEndpoint({
    method: 'POST',
    path: '/stories/:storyId/exports',
    summary: 'Start an export. Repeating the request while it is pending gives the same id',
    access: 'member',
    params: storyParamsSchema,
    body: z.object({
      format: exportFormatSchema,
      /** Defaults to the language of the account. */
      language: languageSchema.optional(),
      /** Applies to the format `pdf`. */
      book: bookOptionsSchema.optional(),
    }),
    response: z.object({ id: idSchema }),
  }),
  listExports: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/exports',
    summary: "List the caller's unexpired exports, newest first",
    access: 'member',
    params: storyParamsSchema,
    response: z.object({ exports: z.array(storyExportSchema) }),
  }),
  getExport: defineEndpoint({
    method: 'GET',
    path: '/stories/:storyId/exports/:exportId',
    summary: "Get the status of one of the caller's exports",
    access: 'member',
    params: exportParamsSchema,
    response: storyExportSchema,
  }),
};
