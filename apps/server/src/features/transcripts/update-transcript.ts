import {
  idSchema,
  MAX_TRANSCRIPT_LENGTH,
  sanitizeText,
  storyParamsSchema,
  type MediaFile,
} from '@storytelling/domain';
import type { z } from 'zod';
import { defineStatement, lockStory, type Connection } from '../../database';
import type { ServerServices } from '../../services';
import { getVariantKey } from '../media';

export const transcriptPayloadSchema = storyParamsSchema.extend({ memoryId: idSchema });
type TranscriptPayload = z.infer<typeof transcriptPayloadSchema>;

type SourceFile = Pick<MediaFile, 'id' | 'storyId' | 'memoryId' | 'mime' | 'rotationDegrees'> & {
  /** Null until the file has been read at its current rotation. */
  text: string | null;
};

const IS_AUTOMATIC_SQL = `memory.deleted_at IS NULL AND transcript_source IS DISTINCT FROM 'person'`;

// A file that a restore has lost is no longer ready, and its text is all that is left of it.
const selectSourceFilesStatement = defineStatement<SourceFile>(`
  SELECT file.id, file.story_id AS "storyId", memory_id AS "memoryId", mime,
    file.rotation_degrees AS "rotationDegrees", text
  FROM media_file AS file
  JOIN memory ON (memory.story_id, memory.id) = (file.story_id, file.memory_id)
  LEFT JOIN media_text ON (media_text.story_id, media_id, media_text.rotation_degrees)
    = (file.story_id, file.id, file.rotation_degrees)
  WHERE file.story_id = $1 AND memory_id = $2 AND file.deleted_at IS NULL
    AND (status = 'ready' OR text IS NOT NULL) AND ${IS_AUTOMATIC_SQL}
  ORDER BY page_index, file.created_at, file.id
`);

const insertTextStatement = defineStatement(`
  INSERT INTO media_text (story_id, media_id, rotation_degrees, text)
  SELECT story_id, id, $3, $4 FROM media_file WHERE story_id = $1 AND id = $2 FOR KEY SHARE
  ON CONFLICT DO NOTHING
`);

// field_versions stays as it is, so a person's edit wins even when it was made earlier, offline.
const updateTranscriptStatement = defineStatement(`
  UPDATE memory
  SET transcript = automatic.text,
    transcript_source = CASE WHEN automatic.text IS NOT NULL THEN 'automatic' END
  FROM (SELECT nullif(left($3, ${MAX_TRANSCRIPT_LENGTH}), '') AS text) AS automatic
  WHERE story_id = $1 AND id = $2 AND transcript IS DISTINCT FROM automatic.text
    AND ${IS_AUTOMATIC_SQL}
`);

/** Writes the transcript if every file has been read. Otherwise resolves to the first unread file. */
async function writeTranscriptIfComplete(
  transaction: Connection,
  { storyId, memoryId }: TranscriptPayload,
) {
  await lockStory(transaction, storyId);
  const files = await transaction.execute(selectSourceFilesStatement, [storyId, memoryId]);
  const unreadFile = files.find(({ text }) => text === null);
  if (unreadFile) return unreadFile;
  const transcript = files.flatMap(({ text }) => text || []).join('\n\n');
  await transaction.execute(updateTranscriptStatement, [storyId, memoryId, transcript]);
  return null;
}

/** Sets the memory's transcript to the text of its files in page order, unless a person wrote it. */
export async function updateTranscript(
  { database, mediaStorage }: ServerServices,
  payload: TranscriptPayload,
  readText: (source: { filePath: string; rotationDegrees: number }) => Promise<string>,
): Promise<void> {
  for (;;) {
    const file = await database.runAsSystem((transaction) =>
      writeTranscriptIfComplete(transaction, payload),
    );
    if (!file) return;
    const { storyId, id, rotationDegrees } = file;
    const text = await mediaStorage.withLocalFile(getVariantKey(file, 'full'), (filePath) =>
      readText({ filePath, rotationDegrees }),
    );
    await database.execute(insertTextStatement, [
      storyId,
      id,
      rotationDegrees,
      sanitizeText(text).trim(),
    ]);
  }
}
