import { lockStory, type Connection } from '../../database';
import { enqueueConversion } from './conversion-jobs';
import { advanceStatus } from './media-file-status';
import { getUploadKey, getVariantKey, type StoredMediaFile } from './storage-keys';

/**
 * Converts the upload of `file` again or, if it is lost, asks devices for it. A file
 * whose `full` variant is left stays ready meanwhile, since no device may have the upload.
 */
export async function startRecovery(
  transaction: Connection,
  file: StoredMediaFile & { status: string; isUploadLost: boolean },
  lostKeys: ReadonlySet<string>,
): Promise<void> {
  if (!file.isUploadLost && !lostKeys.has(getUploadKey(file))) {
    await advanceStatus(transaction, file, { from: 'ready', to: 'uploaded' });
    return enqueueConversion(transaction, file);
  }
  const { storyId, id, status } = file;
  const isServed = status === 'ready' && !lostKeys.has(getVariantKey(file, 'full'));
  await lockStory(transaction, storyId);
  await transaction.db
    .updateTable('mediaFile')
    .set({ isUploadLost: true, status: isServed ? 'ready' : 'pending' })
    .where((where) => where.and({ storyId, id }))
    .execute();
}
