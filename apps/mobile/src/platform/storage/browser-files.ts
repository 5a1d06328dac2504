import type { FileStore } from '@storytelling/client';
import { MEDIA_TYPE_HEAD_BYTES } from '@storytelling/domain';
import { createObjectUrl, getFileRange, replaceBlob } from './browser-blobs';
import { getBrowserDatabase, writeToStore, type FileChunk } from './browser-database';
import { callFileWorker } from './browser-file-worker';
import { detectStorageFull } from './storage-full';

// At most one URL per stored file, revoked when the file changes.
const objectUrls = new Map<string, Promise<string | null>>();

function getPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound([prefix], [`${prefix}\uffff`]);
}

function revokeObjectUrl(path: string): void {
  void objectUrls.get(path)?.then((url) => url !== null && URL.revokeObjectURL(url));
  objectUrls.delete(path);
}

export function getObjectUrl(path: string): Promise<string | null> {
  const url =
    objectUrls.get(path) ??
    callFileWorker((worker) => worker.createObjectUrl(path))
      // Offline, the worker's script loads only once the service worker has it.
      .catch(() => createObjectUrl(path))
      .catch((error: unknown) => {
        objectUrls.delete(path);
        throw error;
      });
  objectUrls.set(path, url);
  return url;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await detectStorageFull(() => replaceBlob(path, blob, 'strict'));
  revokeObjectUrl(path);
}

export const downloadFile: FileStore['downloadFile'] = async (url, path, signal) => {
  signal.throwIfAborted();
  const { objectUrl, ...result } = await detectStorageFull(() =>
    callFileWorker((worker) => {
      signal.addEventListener('abort', () => void worker.abortDownload(path));
      return worker.downloadBlob(url, path, MEDIA_TYPE_HEAD_BYTES);
    }),
  );
  if (objectUrl === undefined) return result;
  revokeObjectUrl(path);
  objectUrls.set(path, Promise.resolve(objectUrl));
  // The abort of a sign-out can reach the worker after its write has begun.
  if (signal.aborted) await deleteFile(path);
  signal.throwIfAborted();
  return result;
};

/** Rejects instead of overwriting a chunk that exists. */
export async function addChunk(path: string, chunkIndex: number, chunk: FileChunk): Promise<void> {
  await detectStorageFull(() =>
    writeToStore('fileChunks', (store) => [store.add(chunk, [path, chunkIndex])]),
  );
  revokeObjectUrl(path);
}

export async function listFiles(directory: string): Promise<string[]> {
  const database = await getBrowserDatabase();
  const keys = await database.getAllKeys('fileChunks', getPrefixRange(`${directory}/`));
  return [...new Set(keys.map(([path]) => path))];
}

export async function deleteFile(path: string): Promise<void> {
  await writeToStore('fileChunks', (store) => [store.delete(getFileRange(path))], 'relaxed');
  revokeObjectUrl(path);
}

export async function deleteDirectory(directory: string): Promise<void> {
  const prefix = `${directory}/`;
  await writeToStore('fileChunks', (store) => [store.delete(getPrefixRange(prefix))]);
  [...objectUrls.keys()].filter((path) => path.startsWith(prefix)).forEach(revokeObjectUrl);
}
