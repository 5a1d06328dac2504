import { DAY_MS, DELETED_ITEM_RETENTION_DAYS, type MutationInput } from '@storytelling/domain';
import { enqueueMutations } from '../outbox';
import type { AccountContext, OwnFile, StoryTransaction } from '../replica';
import type { UnsavedReason } from '../types';
import { recordUnsavedItems } from '../unsaved';

export function markUploaded(
  {
    transaction,
    tables,
    serverTimeMs,
  }: Pick<StoryTransaction, 'transaction' | 'tables' | 'serverTimeMs'>,
  mediaId: string,
): void {
  const upload = tables.uploads.records.get(mediaId);
  if (!upload) return;
  tables.uploads.delete(transaction, mediaId);
  tables.uploadedFiles.put(transaction, mediaId, { ...upload, retainedSinceMs: serverTimeMs });
}

/**
 * Aligns the upload queue with the view: an upload is suspended while its row is deleted, and
 * resumes when a restore brings the row back. Returns the uploads that this call suspended.
 */
export function reconcileUploads(story: StoryTransaction): OwnFile[] {
  const { transaction, tables, affectedIds, serverTimeMs } = story;
  const { view } = story.getRows();
  const suspendedUploads: OwnFile[] = [];
  for (const upload of new Set([...affectedIds].flatMap((id) => [...tables.findRowUploads(id)]))) {
    const { mediaId, item, retainedSinceMs } = upload;
    const isVisible = view.mediaFile.has(mediaId) && view[item.entity].has(item.id);
    if (isVisible === (retainedSinceMs === null)) continue;
    tables.uploads.put(transaction, mediaId, {
      ...upload,
      retainedSinceMs: isVisible ? null : serverTimeMs,
    });
    if (!isVisible) suspendedUploads.push(upload);
  }
  return suspendedUploads;
}

/** Moves the files' items to "Not saved", and deletes their rows and any memory left without one. */
export function rejectFiles(
  story: StoryTransaction,
  ownFiles: readonly OwnFile[],
  reason: UnsavedReason,
): void {
  recordUnsavedItems(
    story,
    ownFiles.map(({ item }) => ({ item, reason })),
  );
  const mediaIds = new Set(ownFiles.map(({ mediaId }) => mediaId));
  const emptyMemoryIds = new Set(
    ownFiles.flatMap(({ item }) => (item.entity === 'memory' ? item.id : [])),
  );
  for (const { id, memoryId } of story.getRows().view.mediaFile.values()) {
    if (!mediaIds.has(id)) emptyMemoryIds.delete(String(memoryId));
  }
  const buildDeletes = (entity: 'mediaFile' | 'memory', ids: Set<string>) =>
    [...ids].map((entityId): MutationInput => ({ entity, entityId, operation: 'delete' }));
  mediaIds.forEach(story.deleteOwnFile);
  enqueueMutations(story, {
    mutations: [...buildDeletes('mediaFile', mediaIds), ...buildDeletes('memory', emptyMemoryIds)],
  });
}

/** Call it only after a complete sync, which shows that the server needs none of these files. */
export async function deleteExpiredFiles(context: AccountContext): Promise<void> {
  const { database, tables, files } = context;
  const cutoffMs = context.getAccount().lastServerTimeMs - DELETED_ITEM_RETENTION_DAYS * DAY_MS;
  const paths: string[] = [];
  await database.transact((transaction) => {
    for (const table of [tables.uploads, tables.uploadedFiles]) {
      for (const { mediaId, file, retainedSinceMs } of table.records.values()) {
        if (retainedSinceMs === null || retainedSinceMs >= cutoffMs) continue;
        table.delete(transaction, mediaId);
        paths.push(file.path);
      }
    }
  });
  await files.deleteUnretainedFiles(paths);
}
