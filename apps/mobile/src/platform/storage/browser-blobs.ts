// The file worker bundles this module, so it imports no workspace package.
import { getBrowserDatabase, writeToStore, type FileChunk } from './browser-database';

export function getFileRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound([path, 0], [path, Infinity]);
}

export async function readChunks(path: string): Promise<FileChunk[]> {
  return (await getBrowserDatabase()).getAll('fileChunks', getFileRange(path));
}

export async function readBlob(path: string): Promise<Blob | null> {
  const blobs = (await readChunks(path)).map((chunk) => chunk.blob);
  return blobs.length > 1 ? new Blob(blobs, { type: blobs[0]?.type }) : (blobs[0] ?? null);
}

/** The URL refers to the stored blob, so its content stays on disk. */
export async function createObjectUrl(path: string): Promise<string | null> {
  const blob = await readBlob(path);
  return blob && URL.createObjectURL(blob);
}

export function replaceBlob(
  path: string,
  blob: Blob,
  durability: IDBTransactionDurability,
): Promise<void> {
  return writeToStore(
    'fileChunks',
    (store) => [store.delete(getFileRange(path)), store.put({ blob }, [path, 0])],
    durability,
  );
}
