import { toTimestamp, type MediaFile } from '@storytelling/domain';
import { isExpectedError } from '../errors';
import {
  findOwnFile,
  listRetainedPaths,
  toStoryTables,
  type AccountContext,
  type StoryTransaction,
} from '../replica';
import { coalesceTask } from '../tasks';
import type { MediaCache } from '../types';
import { RETENTION_MS } from './upload-records';

// The browser that sent an answer by link keeps nothing and may never return. The asker's devices
// therefore retain its file as they retain an upload, in case the server is restored from a backup.

const DEFAULT_MAX_COPY_BYTES = 250 * 1024 * 1024;

/** Lists the files of recent answers to the user's links that this device has no copy of. */
export function listUncopiedAnswerFiles(story: StoryTransaction): MediaFile[] {
  const { memory, mediaFile } = toStoryTables(story.getRows().confirmed);
  const cutoff = toTimestamp(story.serverTimeMs - RETENTION_MS);
  const lastEvictedAnswerAt = story.getRecord()?.lastEvictedAnswerAt ?? '';
  return [...mediaFile.values()].filter(
    ({ id, authorId, createdAt, memoryId, status }) =>
      createdAt > cutoff &&
      createdAt > lastEvictedAnswerAt &&
      authorId === story.userId &&
      status === 'ready' &&
      memory.get(memoryId ?? '')?.isLinkAnswer &&
      !findOwnFile(story.tables, id),
  );
}

/** Deletes the oldest copies until the rest take at most `maxBytes`. */
export function evictAnswerFiles(
  { services, database, tables }: AccountContext,
  maxBytes: number,
): Promise<void> {
  return database.transact(async (transaction) => {
    const copies = [...tables.uploadedFiles.records.values()]
      .flatMap(({ answeredAt, ...copy }) => (answeredAt ? { ...copy, answeredAt } : []))
      .sort((left, right) => left.answeredAt.localeCompare(right.answeredAt));
    let totalBytes = copies.reduce((sum, { file }) => sum + file.bytes, 0);
    const paths: string[] = [];
    for (const { mediaId, storyId, file, answeredAt } of copies) {
      if (totalBytes <= maxBytes) break;
      const story = tables.stories.records.get(storyId);
      // Until the pull after a restore completes, this may be the only copy.
      if (story?.hasStaleRows) continue;
      totalBytes -= file.bytes;
      paths.push(file.path);
      tables.uploadedFiles.delete(transaction, mediaId);
      if (story && answeredAt > (story.lastEvictedAnswerAt ?? '')) {
        tables.stories.put(transaction, storyId, { ...story, lastEvictedAnswerAt: answeredAt });
      }
    }
    // The files are deleted before the commit, which needs their space on a full disk.
    const retainedPaths = new Set(listRetainedPaths(tables));
    for (const path of paths) {
      if (!retainedPaths.has(path)) await services.fileStore.deleteFile(path);
    }
  });
}

/** Copies the `uncopiedAnswerFiles` of every story, and retries a failure at the next sync. */
export function retainAnswerFiles(context: AccountContext, media: MediaCache): void {
  const { services, scope, connection, tables, files, replica } = context;

  async function copyFile(row: MediaFile): Promise<void> {
    const { id: mediaId, storyId, memoryId, pageIndex } = row;
    const download = await media.getFullFile(row);
    const uri = download && (await services.fileStore.getUri(download.path));
    if (!uri || !memoryId) return;
    const file = await files.importFile({ uri }, download.mime);
    // A sign-out during the copy has already erased the account's directory.
    if (scope.isClosed()) return services.fileStore.deleteFile(file.path);
    await replica.updateStory(storyId, (story) => {
      // The answer or its story can be removed during the download.
      if (!story.getRows().confirmed.mediaFile.has(mediaId)) return;
      tables.uploadedFiles.put(story.transaction, mediaId, {
        mediaId,
        storyId,
        item: { entity: 'memory', id: memoryId },
        pageIndex,
        file,
        retainedSinceMs: story.serverTimeMs,
        isConverted: file.sha256 !== row.sha256,
        answeredAt: row.createdAt,
      });
      story.updateRecord({ uncopiedAnswerFiles: listUncopiedAnswerFiles(story) });
    });
    await files.deleteUnretainedFiles([file.path]);
    await evictAnswerFiles(context, services.maxAnswerCopyBytes ?? DEFAULT_MAX_COPY_BYTES);
  }

  const attemptedIds = new Set<string>();
  const copyFiles = coalesceTask(async () => {
    const records = [...tables.stories.records.values()];
    for (const row of records.flatMap(({ uncopiedAnswerFiles = [] }) => uncopiedAnswerFiles)) {
      if (attemptedIds.has(row.id) || !connection.state.getState().isOnline) continue;
      attemptedIds.add(row.id);
      await copyFile(row).catch((error: unknown) => {
        if (!isExpectedError(error)) throw error;
      });
    }
  });
  tables.stories.subscribe(() => scope.runInBackground(copyFiles()));
  // Each sync of the account records the server's time.
  tables.accounts.subscribe(() => {
    attemptedIds.clear();
    scope.runInBackground(copyFiles());
  });
}
