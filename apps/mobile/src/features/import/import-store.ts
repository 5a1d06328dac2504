import type { Position } from '@storytelling/domain';
import { router } from 'expo-router';
import { createStore, type StoreApi } from 'zustand';
import type { PickedFile } from '../../platform';
import { routes, useAccount, useRequireWriteAccess, useStoryId } from '../../shell';
import type { ImportFailure } from '../capture';

export type FailureReason = ImportFailure['reason'] | 'video';

export interface AddedFile {
  name: string;
  memoryId: string;
  /** Read from the photo. It stays on the device unless the user accepts it as a place. */
  position: Position | null;
}

export interface ImportRun {
  /** Null once the run has ended. */
  stop: (() => void) | null;
  isDeviceFull: boolean;
  totalCount: number;
  finishedCount: number;
  duplicateCount: number;
  addedFiles: readonly AddedFile[];
  failures: readonly { name: string; reason: FailureReason }[];
}

interface ImportState {
  /** Picked or dropped, and waiting for the user's confirmation. */
  stagedFiles: readonly PickedFile[];
  albumId: string | null;
  run: ImportRun | null;
}

export type ImportStore = StoreApi<ImportState>;

/** By story store, so that an import outlives its screen but not its account. */
const importStores = new WeakMap<object, ImportStore>();

export function useImportStore(): ImportStore {
  const storyStore = useAccount().getStoryStore(useStoryId());
  const store =
    importStores.get(storyStore) ??
    createStore<ImportState>(() => ({ stagedFiles: [], albumId: null, run: null }));
  importStores.set(storyStore, store);
  return store;
}

export function stageFiles(store: ImportStore, files: readonly PickedFile[]): void {
  store.setState(({ stagedFiles }) => ({ stagedFiles: stagedFiles.concat(files) }));
}

/** Returns a function that opens the import screen with `files`, or else the paywall. */
export function useOpenImport(): (files: readonly PickedFile[], albumId?: string | null) => void {
  const storyId = useStoryId();
  const store = useImportStore();
  const requireWriteAccess = useRequireWriteAccess();
  return (files, albumId = null) => {
    if (!requireWriteAccess()) return;
    store.setState({ albumId });
    stageFiles(store, files);
    router.navigate(routes.import(storyId));
  };
}
