import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { getMediaKind, type MediaFile } from '@storytelling/domain';
import { convertImage } from '../../adapters/media-conversion';
import { StorageFullError } from '../../adapters/media-storage';
import { ProblemError } from '../../http';
import type { ServerServices } from '../../services';
import { enqueueConversion } from './conversion-jobs';
import { advanceStatus } from './media-file-status';
import { getUploadKey, type StoredMediaFile } from './storage-keys';
import { verifyContent, type DeclaredContent } from './verify-content';

export type DeclaredMediaFile = StoredMediaFile &
  DeclaredContent &
  Pick<MediaFile, 'status' | 'isUploadLost'>;

export const createRemovedError = () =>
  new ProblemError('item_removed', 'The media file was removed');

/**
 * Verifies and durably stores the content of a committed row, and enqueues its conversion.
 * Rejects with a `ProblemError` for wrong content. Repeating it changes nothing.
 */
export async function storeUpload(
  { config, database, logger, mediaStorage }: ServerServices,
  file: DeclaredMediaFile,
  content: AsyncIterable<Uint8Array>,
): Promise<void> {
  const verifiedContent = verifyContent(content, file);
  if (file.status !== 'pending' && !file.isUploadLost)
    return finished(Readable.from(verifiedContent).resume());
  const isImage = getMediaKind(file.mime) === 'image';
  // The decoder starts while the content arrives.
  if (isImage && config.PROCESS_ROLE === 'all') convertImage.preloadProcess();
  try {
    await mediaStorage.putObject(getUploadKey(file), verifiedContent);
  } catch (error) {
    if (error instanceof StorageFullError) {
      logger.error({ err: error }, 'Upload failed');
      throw new ProblemError('storage_full', error.message);
    }
    // The checksum matched, so no later upload to this row can succeed.
    if (error instanceof ProblemError && error.code === 'unsupported_media_type') {
      await database.runAsSystem((transaction) =>
        advanceStatus(transaction, file, {
          from: 'pending',
          to: 'rejected',
          rejectionReason: 'unsupported',
        }),
      );
    }
    throw error;
  }
  const isPurged = await database.runAsSystem(async (transaction) => {
    const { storyId, id, status } = file;
    if (!(await advanceStatus(transaction, file, { from: status, to: 'uploaded' }))) {
      const query = transaction.db.selectFrom('mediaFile').select('id');
      return !(await query.where((where) => where.and({ storyId, id })).executeTakeFirst());
    }
    await enqueueConversion(transaction, file);
    return false;
  });
  // After a 204 the sender would treat the file as stored.
  if (isPurged) throw createRemovedError();
}
