import type { MediaFile, MediaStatus } from '@storytelling/domain';
import { defineStatement, lockStory, type Connection } from '../../database';
import { enqueueJob } from '../../jobs';
import { deleteMediaObjectsJob } from './deletion-jobs';
import type { StoredMediaFile } from './storage-keys';

export type MediaFileResult = Partial<
  Pick<
    MediaFile,
    'rejectionReason' | 'width' | 'height' | 'thumbHash' | 'durationSec' | 'waveformPeaks'
  >
>;

const updateStatement = defineStatement<object>(`
  UPDATE media_file AS file
  SET (status, rejection_reason, width, height, thumb_hash, duration_sec, waveform_peaks) =
    ($4, $5, coalesce($6, width), coalesce($7, height), $8, coalesce($9, duration_sec), $10),
    is_upload_lost = false
  WHERE story_id = $1 AND id = $2 AND status = $3
  RETURNING id
`);

/**
 * Follows every write to a file's objects, and resolves to false unless the row had status `from`.
 * If the row was purged meanwhile, its deletion job may have run before the write, so it runs again.
 */
export async function advanceStatus(
  transaction: Connection,
  { storyId, memoryId, id }: StoredMediaFile,
  { from, to, ...result }: { from: MediaStatus; to: MediaStatus } & MediaFileResult,
): Promise<boolean> {
  await lockStory(transaction, storyId);
  const { rejectionReason, width, height, thumbHash, durationSec, waveformPeaks } = result;
  const fields = [rejectionReason, width, height, thumbHash, durationSec, waveformPeaks];
  const rows = await transaction.execute(updateStatement, [storyId, id, from, to, ...fields]);
  if (rows.length > 0) return true;
  await enqueueJob(transaction, deleteMediaObjectsJob, { storyId, memoryId, mediaId: id });
  return false;
}
