import { createStore, type StoreApi } from 'zustand/vanilla';
import { listSummaries, type AccountContext } from '../replica';
import type { SyncEngine } from '../sync';
import type { StoryListState, SyncStatus, UnsavedItem } from '../types';
import { createPendingWork } from './pending-work';
import { createStoryStores, reuseIfEqual } from './story-stores';

function publishState<T>(store: StoreApi<T>, state: T): void {
  store.setState(reuseIfEqual(store.getState(), state), true);
}

/** The stores that screens read. They only ever show committed state. */
export function createAccountStores(context: AccountContext, engine: SyncEngine) {
  const { scope, connection, database, tables, replica } = context;
  const { publishStories, ...storyStores } = createStoryStores(context, engine, requestPublish);
  const pendingWork = createPendingWork(tables, engine, requestPublish);
  /** The size of `uploadedFiles` when the upload queue was last empty. */
  let initialUploadedCount = tables.uploadedFiles.records.size;
  let isPublishRequested = false;

  function countSuspendedUploads(): number {
    if (tables.uploads.records.size === pendingWork.counts.uploadCount) return 0;
    const unsavedPaths = new Set(
      listUnsavedItems().flatMap(({ files }) => files.map(({ path }) => path)),
    );
    return [...tables.uploads.records.values()].filter(
      ({ file, retainedSinceMs }) => retainedSinceMs !== null && !unsavedPaths.has(file.path),
    ).length;
  }

  function getSyncStatus(previous?: SyncStatus): SyncStatus {
    const { uploadCount: queuedUploadCount, ...itemCounts } = pendingWork.counts;
    if (queuedUploadCount === 0) initialUploadedCount = tables.uploadedFiles.records.size;
    const uploadedCount = Math.max(0, tables.uploadedFiles.records.size - initialUploadedCount);
    const progress = { uploadedCount, totalCount: uploadedCount + queuedUploadCount };
    return {
      ...itemCounts,
      pendingItemCount: itemCounts.pendingItemCount + tables.feedback.records.size,
      suspendedUploadCount: countSuspendedUploads(),
      isOnline: connection.state.getState().isOnline,
      uploadProgress:
        queuedUploadCount > 0 ? reuseIfEqual(previous?.uploadProgress, progress) : null,
      storageProblem: database.isFull.getState() ? 'deviceFull' : pendingWork.getStorageProblem(),
    };
  }

  const getStoryList = (previous?: StoryListState): StoryListState => ({
    isLoaded: context.getAccount().isStoryListLoaded,
    summaries: reuseIfEqual(previous?.summaries, listSummaries(tables.stories.records.values())),
  });
  const listUnsavedItems = (): readonly UnsavedItem[] =>
    [...tables.unsavedItems.records.values()].sort((left, right) => (left.id < right.id ? 1 : -1));

  const user = createStore(() => context.getAccount().user);
  const lastServerTimeMs = createStore(() => context.getAccount().lastServerTimeMs);
  const storyList = createStore(() => getStoryList());
  const syncStatus = createStore(() => getSyncStatus());
  const unsavedItems = createStore(listUnsavedItems);

  function publishChanges(): void {
    if (!isPublishRequested) return;
    isPublishRequested = false;
    pendingWork.updateItems();
    publishStories(pendingWork.getSyncStates);
    publishState(user, context.getAccount().user);
    publishState(lastServerTimeMs, context.getAccount().lastServerTimeMs);
    publishState(storyList, getStoryList(storyList.getState()));
    publishState(syncStatus, getSyncStatus(syncStatus.getState()));
  }

  /** Ensures that a transaction ends, at which point no uncommitted write is in memory. */
  function requestPublish(): void {
    if (isPublishRequested) return;
    isPublishRequested = true;
    scope.runInBackground(database.transact(() => undefined));
  }

  database.subscribeToTransactionEnd(publishChanges);
  const sources = [
    tables.accounts,
    tables.stories,
    tables.feedback,
    tables.unsavedItems,
    replica,
    connection.state,
    database.isFull,
  ];
  for (const source of sources) source.subscribe(requestPublish);
  tables.unsavedItems.subscribe(() => publishState(unsavedItems, listUnsavedItems()));

  return { ...storyStores, user, lastServerTimeMs, storyList, syncStatus, unsavedItems };
}
