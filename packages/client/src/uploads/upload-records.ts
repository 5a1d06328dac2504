import { DAY_MS, DELETED_ITEM_RETENTION_DAYS, type MutationInput } from '@storytelling/domain';
import { enqueueMutations } from '../outbox';
import type { AccountContext, OwnFile, RowKey, StoryTransaction } from '../replica';
import type { UnsavedReason } from '../types';
import { recordUnsavedItems } from '../unsaved';

export const RETENTION_MS = DELETED_ITEM_RETENTION_DAYS * DAY_MS;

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

/** Reverts `markUploaded`, for a file that a restored backup may lack. */
export function requeueUpload({ transaction, tables }: StoryTransaction, mediaId: string): void {
  const uploadedFile = tables.uploadedFiles.records.get(mediaId);
  if (!uploadedFile || uploadedFile.isConverted) return;
  tables.uploadedFiles.delete(transaction, mediaId);
  tables.uploads.put(transaction, mediaId, { ...uploadedFile, retainedSinceMs: null });
}

/** The server can restore `rowId` for a period that starts when it applies the deletion. */
export function restartRetention(story: StoryTransaction, rowId: string): void {
  const { transaction, tables, serverTimeMs } = story;
  for (const upload of [...tables.findRowUploads(rowId)]) {
    if (upload.retainedSinceMs === null) continue;
    tables.uploads.put(transaction, upload.mediaId, { ...upload, retainedSinceMs: serverTimeMs });
  }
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

function enqueueDeletions(
  story: StoryTransaction,
  entity: 'mediaFile' | 'memory',
  ids: Iterable<string>,
): void {
  enqueueMutations(story, {
    mutations: [...ids].map((entityId): MutationInput => ({
      entity,
      entityId,
      operation: 'delete',
    })),
  });
}

/** Deletes the memories among `items` that have no file left. */
export function deleteEmptyMemories(story: StoryTransaction, items: readonly RowKey[]): void {
  const { memory, mediaFile } = story.getRows().view;
  const memoryIds = new Set(items.map(({ id }) => id).filter((id) => memory.has(id)));
  if (memoryIds.size === 0) return;
  for (const { memoryId } of mediaFile.values()) memoryIds.delete(String(memoryId));
  enqueueDeletions(story, 'memory', memoryIds);
}

/** Moves the files' items to "Not saved", and deletes their rows and any memory left without one. */
export function rejectFiles(
  story: StoryTransaction,
  ownFiles: readonly OwnFile[],
  reason: UnsavedReason,
): void {
  const items = ownFiles.map(({ item }) => item);
  const mediaIds = ownFiles.map(({ mediaId }) => mediaId);
  recordUnsavedItems(
    story,
    items.map((item) => ({ item, reason })),
  );
  mediaIds.forEach(story.deleteOwnFile);
  enqueueDeletions(story, 'mediaFile', mediaIds);
  deleteEmptyMemories(story, items);
}

/** Call it only after a complete sync, which shows that the server needs none of these files. */
export async function deleteExpiredFiles(context: AccountContext): Promise<void> {
  const { database, tables, files } = context;
  const cutoffMs = context.getAccount().lastServerTimeMs - RETENTION_MS;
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
