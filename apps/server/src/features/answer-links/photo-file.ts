import type { MediaFile } from '@storytelling/domain';
import { defineStatement, type Connection } from '../../database';

type PhotoFile = Pick<
  MediaFile,
  'id' | 'storyId' | 'memoryId' | 'mime' | 'width' | 'height' | 'rotationDegrees'
>;

const selectPhotoFileStatement = defineStatement<PhotoFile>(`
  SELECT file.id, file.story_id AS "storyId", memory_id AS "memoryId", mime, width, height,
    rotation_degrees AS "rotationDegrees"
  FROM media_file AS file
  JOIN memory ON memory.story_id = file.story_id AND memory.id = file.memory_id
  WHERE memory.story_id = $1 AND memory.id = $2 AND memory.type = 'photo'
    AND file.status = 'ready' AND file.deleted_at IS NULL
  ORDER BY page_index, file.id
  LIMIT 1
`);

/** Resolves to undefined for a link without a photo, and once its photo is deleted. */
export async function findPhotoFile(
  { execute }: Connection,
  { storyId, photoMemoryId }: { storyId: string; photoMemoryId: string | null },
): Promise<PhotoFile | undefined> {
  return (await execute(selectPhotoFileStatement, [storyId, photoMemoryId]))[0];
}
