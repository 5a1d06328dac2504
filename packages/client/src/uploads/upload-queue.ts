import type { MediaKind, ProblemCode } from '@storytelling/domain';
import { hasProblemCode } from '../api';
import { ApiError, StorageFullError } from '../errors';
import type { AccountContext, OwnFile } from '../replica';
import { createEmitter, createRetrySchedule } from '../tasks';
import type { SyncState, SyncStatus, UnsavedReason } from '../types';
import { createFileSender } from './file-sender';
import { markUploaded, rejectFiles } from './upload-records';

const MAX_PARALLEL_UPLOADS = 3;
const STORAGE_PROBLEMS: Partial<Record<ProblemCode, SyncStatus['storageProblem']>> = {
  storage_full: 'serverFull',
  storage_limit_exceeded: 'storyFull',
};

/** After a failure, `synchronize` shows whether the server is reachable and the row exists. */
export function createUploadQueue(context: AccountContext, synchronize: () => Promise<void>) {
  const { services, scope, connection, database, tables, replica } = context;
  const retries = createRetrySchedule(scope);
  const changedIds = createEmitter<string>();
  const activeIds = new Set<string>();
  const storageProblems = new Map<string, SyncStatus['storageProblem']>();
  const sendFile = createFileSender(context, listReadyUploads);
  const isQueued = (mediaId: string) =>
    tables.uploads.records.get(mediaId)?.retainedSinceMs === null;

  function isPaused(): boolean {
    const { isOnline, isExpired } = connection.state.getState();
    return !isOnline || isExpired || scope.isClosed();
  }

  function isOnServer(rowId: string): boolean {
    return [...tables.findRowEntries(rowId)].every(
      ({ mutation, acknowledgement }) => acknowledgement ?? mutation.operation === 'update',
    );
  }

  /** Lists the first due uploads whose rows are live on the server, voice first. */
  function listReadyUploads(maxCount: number): OwnFile[] {
    const uploads: OwnFile[] = [];
    for (const kind of ['audio', 'image'] satisfies MediaKind[]) {
      for (const upload of tables.findQueuedUploads(kind)) {
        if (uploads.length === maxCount) break;
        const { mediaId, item } = upload;
        if (retries.isDue(mediaId) && isOnServer(mediaId) && isOnServer(item.id))
          uploads.push(upload);
      }
    }
    return uploads;
  }

  async function findPermanentFailure(
    { file }: OwnFile,
    error: unknown,
  ): Promise<UnsavedReason | null> {
    if (hasProblemCode(error, 'forbidden')) return 'forbidden';
    if (hasProblemCode(error, 'unsupported_media_type')) return 'fileRejected';
    // With an intact local file, a checksum mismatch arose in transit.
    const isIntact = hasProblemCode(error, 'checksum_mismatch')
      ? (await services.fileStore.digestFile(file.path))?.sha256 === file.sha256
      : (await services.fileStore.getUri(file.path)) !== null;
    return isIntact ? null : 'fileRejected';
  }

  async function handleFailure(upload: OwnFile, error: unknown): Promise<void> {
    const { mediaId, storyId } = upload;
    const reason = await findPermanentFailure(upload, error);
    if (reason) {
      const isRejected = await replica.updateStory(storyId, (story) => {
        if (!isQueued(mediaId)) return false;
        // The memory was saved long ago, and the server may still have its variants.
        if (story.getRows().confirmed.mediaFile.get(mediaId)?.isUploadLost) {
          story.deleteOwnFile(mediaId);
          return false;
        }
        rejectFiles(story, [upload], reason);
        return true;
      });
      if (isRejected) context.rejections.emit(reason);
      return synchronize();
    }
    const storageProblem = error instanceof ApiError && STORAGE_PROBLEMS[error.code];
    if (storageProblem) storageProblems.set(mediaId, storageProblem);
    else if (!isPaused()) await synchronize();
    if (!isPaused()) retries.recordFailure(mediaId);
  }

  async function runUpload(upload: OwnFile): Promise<void> {
    const { mediaId } = upload;
    const recordSuccess = () =>
      database.transact((transaction) =>
        markUploaded({ transaction, tables, serverTimeMs: context.getServerTime() }, mediaId),
      );
    activeIds.add(mediaId);
    changedIds.emit(mediaId);
    try {
      await sendFile(upload).then(recordSuccess, (error) => handleFailure(upload, error));
    } catch (error) {
      retries.recordFailure(mediaId);
      if (!(error instanceof StorageFullError)) throw error;
    } finally {
      activeIds.delete(mediaId);
      changedIds.emit(mediaId);
      if (!isQueued(mediaId)) {
        retries.reset(mediaId);
        storageProblems.delete(mediaId);
      }
      startUploads();
    }
  }

  function startUploads(): void {
    if (isPaused() || activeIds.size === MAX_PARALLEL_UPLOADS) return;
    for (const upload of listReadyUploads(MAX_PARALLEL_UPLOADS)) {
      if (activeIds.size === MAX_PARALLEL_UPLOADS) break;
      if (!activeIds.has(upload.mediaId)) scope.runInBackground(runUpload(upload));
    }
  }

  retries.subscribeToDueKeys(startUploads);
  retries.subscribeToChangedKeys(changedIds.emit);

  return {
    startUploads,
    resetRetries: retries.resetAll,
    subscribe: changedIds.subscribe,
    getStorageProblem: (mediaId: string) => storageProblems.get(mediaId) ?? null,
    getSyncState: (mediaId: string): SyncState => {
      if (activeIds.has(mediaId)) return 'uploading';
      return retries.isExhausted(mediaId) ? 'failed' : 'local';
    },
  };
}
