import { idSchema, toTimestamp } from '@storytelling/domain';
import { z } from 'zod';
import { defineJob } from '../../jobs';
import { getStoryPrefix } from '../media';

export function getExportKey({ storyId, fileId }: { storyId: string; fileId: string }): string {
  return `${getStoryPrefix(storyId)}exports/${fileId}`;
}

/** A trigger enqueues it by name, once no export refers to `fileId`. */
export const deleteExportFileJob = defineJob({
  name: 'delete_export_file',
  payloadSchema: z.object({ storyId: idSchema, fileId: idSchema }),
  run: ({ mediaStorage }, file) => mediaStorage.deleteObjects(getExportKey(file)),
});

export const purgeExpiredExportsJob = defineJob({
  name: 'purge_expired_exports',
  payloadSchema: z.object({}),
  schedule: '*/10 * * * *',
  async run({ clock, database: { db } }) {
    await db.deleteFrom('storyExport').where('expiresAt', '<=', toTimestamp(clock.now())).execute();
  },
});
