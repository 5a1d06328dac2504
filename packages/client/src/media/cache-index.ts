import { HOUR_MS, SECOND_MS } from '@storytelling/domain';
import type { AccountContext } from '../replica';
import { loadRecordTable, type Transaction } from '../storage';

const DEFAULT_MAX_CACHE_BYTES = 500 * 1024 * 1024;
/** An eviction frees a tenth of the cache, so that its scan is rare. */
const EVICTION_TARGET_RATIO = 0.9;
const ACCESS_TIME_RESOLUTION_MS = HOUR_MS;
/** A file that a process downloads in its last interval can be deleted at the next start. */
const MIN_FLUSH_INTERVAL_MS = SECOND_MS;

interface CachedFile {
  storyId: string;
  bytes: number;
  accessedAtMs: number;
}

export type CacheIndex = Awaited<ReturnType<typeof loadCacheIndex>>;

/** Tracks the downloaded files under `directory` by path, and evicts the least recently used. */
export async function loadCacheIndex(
  { services, scope, database, tables }: AccountContext,
  directory: string,
  onEvict: (path: string) => void,
) {
  const { fileStore, clock, maxMediaCacheBytes = DEFAULT_MAX_CACHE_BYTES } = services;
  const table = await loadRecordTable<CachedFile>(database, 'cached_media');
  const storedPaths = new Set(await fileStore.listFiles(directory));
  /** Least recently used first. */
  const files = new Map(
    [...table.records].sort(([, left], [, right]) => left.accessedAtMs - right.accessedAtMs),
  );
  const dirtyPaths = new Set<string>();
  let totalBytes = [...files.values()].reduce((sum, { bytes }) => sum + bytes, 0);

  let isFlushThrottled = false;

  function writeDirtyEntries(transaction: Transaction): void {
    for (const path of dirtyPaths) {
      const file = files.get(path);
      if (file) table.put(transaction, path, file);
      else table.delete(transaction, path);
    }
    dirtyPaths.clear();
  }

  function flushIndex(): void {
    if (isFlushThrottled || dirtyPaths.size === 0) return;
    isFlushThrottled = true;
    scope.runInBackground(database.transact(writeDirtyEntries));
    scope.schedule(() => {
      isFlushThrottled = false;
      flushIndex();
    }, MIN_FLUSH_INTERVAL_MS);
  }

  function removeEntry(path: string): void {
    totalBytes -= files.get(path)?.bytes ?? 0;
    files.delete(path);
    dirtyPaths.add(path);
  }

  async function evictFiles(isEvicted: (file: CachedFile, path: string) => boolean) {
    const evictedPaths: string[] = [];
    for (const [path, file] of files) {
      if (!isEvicted(file, path)) continue;
      removeEntry(path);
      onEvict(path);
      evictedPaths.push(path);
    }
    for (const path of evictedPaths) await fileStore.deleteFile(path);
  }

  const isStoryRemoved = ({ storyId }: CachedFile) => !tables.stories.records.has(storyId);
  await evictFiles((file, path) => isStoryRemoved(file) || !storedPaths.has(path));
  for (const path of storedPaths) {
    if (!files.has(path)) await fileStore.deleteFile(path);
  }

  return {
    flushIndex,
    evictAllFiles: () => evictFiles(() => true),
    evictPaths: (paths: ReadonlySet<string>) => evictFiles((_file, path) => paths.has(path)),
    evictRemovedStories: () => evictFiles(isStoryRemoved),
    /** Marks `path` as the most recently used. Returns false when it is not cached. */
    touchFile: (path: string): boolean => {
      const file = files.get(path);
      if (!file) return false;
      const isOutdated = Math.abs(clock.now() - file.accessedAtMs) > ACCESS_TIME_RESOLUTION_MS;
      if (isOutdated) dirtyPaths.add(path);
      files.delete(path);
      files.set(path, isOutdated ? { ...file, accessedAtMs: clock.now() } : file);
      return true;
    },
    addFile: async (path: string, storyId: string, bytes: number): Promise<void> => {
      removeEntry(path);
      files.set(path, { storyId, bytes, accessedAtMs: clock.now() });
      totalBytes += bytes;
      if (totalBytes <= maxMediaCacheBytes) return;
      const targetBytes = maxMediaCacheBytes * EVICTION_TARGET_RATIO;
      await evictFiles((_file, cachedPath) => totalBytes > targetBytes && cachedPath !== path);
    },
  };
}
