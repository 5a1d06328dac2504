import { toTimestamp, type MediaFile } from '@storytelling/domain';
import { isExpectedError } from '../errors';
import { findOwnFile, toStoryTables, type AccountContext, type StoryTransaction } from '../replica';
import { coalesceTask } from '../tasks';
import type { MediaCache } from '../types';
import { RETENTION_MS } from './upload-records';

// The browser that sent an answer by link keeps nothing and may never return. The asker's devices
// therefore retain its file as they retain an upload, in case the server is restored from a backup.

/** Lists the files of recent answers to the user's links that this device has no copy of. */
export function listUncopiedAnswerFiles(story: StoryTransaction): MediaFile[] {
  const { memory, mediaFile } = toStoryTables(story.getRows().confirmed);
  const cutoff = toTimestamp(story.serverTimeMs - RETENTION_MS);
  return [...mediaFile.values()].filter(
    ({ id, authorId, createdAt, memoryId, status }) =>
      createdAt > cutoff &&
      authorId === story.userId &&
      status === 'ready' &&
      memory.get(memoryId ?? '')?.isLinkAnswer &&
      !findOwnFile(story.tables, id),
  );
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
      });
      story.updateRecord({ uncopiedAnswerFiles: listUncopiedAnswerFiles(story) });
    });
    await files.deleteUnretainedFiles([file.path]);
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
