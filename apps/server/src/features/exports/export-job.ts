import { randomUUID } from 'node:crypto';
import {
  bookOptionsSchema,
  EXPORT_TTL_HOURS,
  HOUR_MS,
  idSchema,
  languageSchema,
  toTimestamp,
  type BookOptions,
  type Clock,
  type ExportFormat,
  type StoryExport,
} from '@storytelling/domain';
import type { Updateable } from 'kysely';
import { z } from 'zod';
import type { DB } from '../../database/schema.generated';
import { defineJob } from '../../jobs';
import type { ServerServices } from '../../services';
import { loadStoryContent, type StoryContent } from '../story-content';
import { getExportKey } from './deletion-jobs';
import { runAttempt, type AttemptContext } from './run-attempt';
import { waitForConversions } from './wait-for-conversions';

/** Writes the export's file with `mediaStorage.putObject(outputKey, ...)`. */
export type ExportWriter = (
  services: ServerServices,
  request: AttemptContext & { content: StoryContent; bookOptions: BookOptions; outputKey: string },
) => Promise<{ missingFileCount: number; unprintableWords?: string[] }>;

/** Thrown by a writer for a story that exceeds its format's limit. The job is not retried. */
export class ExportTooLargeError extends Error {
  override name = 'ExportTooLargeError';
}

export function getExpiryTimestamp(clock: Clock): string {
  return toTimestamp(clock.now() + EXPORT_TTL_HOURS * HOUR_MS);
}

/** Defines the job that a trigger enqueues, by name, for each export in `format`. */
export function defineExportJob(format: ExportFormat, writeFile: ExportWriter) {
  return defineJob({
    name: `export_${format}`,
    payloadSchema: z.object({ exportId: idSchema }),
    maxConcurrency: 1,
    isBulk: true,
    async run(services, { exportId }, jobContext) {
      const { clock, database, mediaStorage } = services;
      const fileId = randomUUID();
      const pendingExport = database.db
        .updateTable('storyExport')
        .where('id', '=', exportId)
        .where('status', '=', 'pending')
        .returning(['storyId', 'userId', 'language']);
      const request = await pendingExport
        .set({ fileId })
        .returning('bookOptions')
        .executeTakeFirst();
      if (!request) return;

      const outputKey = getExportKey({ storyId: request.storyId, fileId });
      const updateExport = async (values: Updateable<DB['storyExport']>) =>
        Boolean(await pendingExport.where('fileId', '=', fileId).set(values).executeTakeFirst());
      const saveFailure = (failureReason: StoryExport['failureReason']) =>
        updateExport({ status: 'failed', failureReason, fileId: null });

      async function exportStory(context: AttemptContext, row: NonNullable<typeof request>) {
        await waitForConversions(database, row.storyId, context.signal);
        const language = languageSchema.parse(row.language);
        const content = await loadStoryContent(database, { ...row, language });
        if (!content) {
          await database.db.deleteFrom('storyExport').where('id', '=', exportId).execute();
          return;
        }
        const bookOptions = bookOptionsSchema.parse(row.bookOptions);
        const result = await writeFile(services, { ...context, content, bookOptions, outputKey });
        const isCurrent = await updateExport({
          status: 'ready',
          progressPercent: 100,
          bytes: (await mediaStorage.statObject(outputKey))?.bytes,
          ...result,
          expiresAt: getExpiryTimestamp(clock),
        });
        if (!isCurrent) await mediaStorage.deleteObjects(outputKey);
      }

      await runAttempt(services, jobContext, {
        run: (context) =>
          exportStory(context, request).catch((error: unknown) => {
            if (error instanceof ExportTooLargeError) return saveFailure('too_large');
            throw error;
          }),
        saveProgress: (progressPercent) => updateExport({ progressPercent }),
        saveFailure,
      });
    },
  });
}
