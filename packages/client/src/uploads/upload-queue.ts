import { getMediaKind, type ProblemCode } from '@storytelling/domain';
import { hasProblemCode } from '../api';
import { ApiError, StorageFullError } from '../errors';
import { listQueuedUploads, type AccountContext, type OwnFile } from '../replica';
import { createEmitter, createRetrySchedule } from '../tasks';
import type { SyncState, SyncStatus, UnsavedReason } from '../types';
import { createFileSender } from './file-sender';
import { markUploaded, rejectFiles } from './upload-records';

const MAX_PARALLEL_UPLOADS = 3;
const STORAGE_PROBLEMS: Partial<Record<ProblemCode, SyncStatus['storageProblem']>> = {
  storage_full: 'serverFull',
  storage_limit_exceeded: 'storyFull',
};

export type UploadQueue = ReturnType<typeof createUploadQueue>;

/** `synchronize` finds out after a failure whether the server is reachable and the row exists. */
export function createUploadQueue(context: AccountContext, synchronize: () => Promise<void>) {
  const { services, scope, connection, database, tables, replica } = context;
  const retries = createRetrySchedule(scope);
  const changes = createEmitter<undefined>();
  const activeIds = new Set<string>();
  const storageProblems = new Map<string, SyncStatus['storageProblem']>();
  const sendFile = createFileSender(context, listReadyUploads);
  const isQueued = (mediaId: string) =>
    tables.uploads.records.get(mediaId)?.retainedSinceMs === null;

  function isPaused(): boolean {
    const { isOnline, isExpired } = connection.state.getState();
    return !isOnline || isExpired || scope.isClosed();
  }

  /** Lists the due uploads whose rows are live on the server, voice first. */
  function listReadyUploads(): OwnFile[] {
    const unsettledIds = new Set<string>();
    for (const { mutation, acknowledgement } of tables.outbox.records.values()) {
      if (!acknowledgement && mutation.operation !== 'update') unsettledIds.add(mutation.entityId);
    }
    const uploads = listQueuedUploads(tables).filter(
      ({ mediaId, item }) =>
        retries.isDue(mediaId) && !unsettledIds.has(mediaId) && !unsettledIds.has(item.id),
    );
    const isAudio = ({ file }: OwnFile) => getMediaKind(file.mime) === 'audio';
    return [...uploads.filter(isAudio), ...uploads.filter((upload) => !isAudio(upload))];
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
        rejectFiles(story, [upload], reason);
        return true;
      });
      if (isRejected) context.rejections.emit(reason);
      return;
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
    try {
      await sendFile(upload).then(recordSuccess, (error) => handleFailure(upload, error));
    } catch (error) {
      retries.recordFailure(mediaId);
      if (!(error instanceof StorageFullError)) throw error;
    } finally {
      activeIds.delete(mediaId);
      if (!isQueued(mediaId)) {
        retries.reset(mediaId);
        storageProblems.delete(mediaId);
      }
      startUploads();
    }
  }

  function startUploads(): void {
    if (!isPaused() && activeIds.size < MAX_PARALLEL_UPLOADS && tables.uploads.records.size > 0) {
      for (const upload of listReadyUploads()) {
        if (activeIds.size === MAX_PARALLEL_UPLOADS) break;
        if (!activeIds.has(upload.mediaId)) scope.runInBackground(runUpload(upload));
      }
    }
    changes.emit(undefined);
  }

  retries.subscribeToDueKeys(startUploads);

  return {
    startUploads,
    resetRetries: (): void => {
      retries.resetAll();
      changes.emit(undefined);
    },
    subscribe: changes.subscribe,
    getStorageProblem: (mediaId: string) => storageProblems.get(mediaId) ?? null,
    getSyncState: (mediaId: string): SyncState => {
      if (activeIds.has(mediaId)) return 'uploading';
      return retries.isExhausted(mediaId) ? 'failed' : 'local';
    },
  };
}
