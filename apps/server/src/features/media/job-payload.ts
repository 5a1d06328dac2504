import { idSchema, type MediaFile } from '@storytelling/domain';
import { z } from 'zod';
import { defineStatement, type Database } from '../../database';
import type { StoredMediaFile } from './storage-keys';

/** Holds `memoryId` because the objects' keys do, and the row may be gone when the job runs. */
export const mediaPayloadSchema = z.object({
  storyId: idSchema,
  memoryId: idSchema.nullable(),
  mediaId: idSchema,
});
export type MediaPayload = z.infer<typeof mediaPayloadSchema>;

const selectFileStatement = defineStatement<StoredMediaFile & Pick<MediaFile, 'status'>>(`
  SELECT id, story_id AS "storyId", memory_id AS "memoryId", mime, status FROM media_file
  WHERE story_id = $1 AND id = $2
`);

export async function findMediaFile(database: Database, { storyId, mediaId }: MediaPayload) {
  const [file] = await database.execute(selectFileStatement, [storyId, mediaId]);
  return file;
}
