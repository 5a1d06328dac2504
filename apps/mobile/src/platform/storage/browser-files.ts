import { getBrowserDatabase, writeToStore, type FileChunk } from './browser-database';

// At most one URL per stored file, revoked when the file changes. The blobs stay on disk.
const objectUrls = new Map<string, Promise<string | null>>();

function getFileRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound([path, 0], [path, Infinity]);
}

function getPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound([prefix], [`${prefix}\uffff`]);
}

function revokeObjectUrl(path: string): void {
  void objectUrls.get(path)?.then((url) => url !== null && URL.revokeObjectURL(url));
  objectUrls.delete(path);
}

export async function readChunks(path: string): Promise<FileChunk[]> {
  return (await getBrowserDatabase()).getAll('fileChunks', getFileRange(path));
}

export async function readBlob(path: string): Promise<Blob | null> {
  const blobs = (await readChunks(path)).map((chunk) => chunk.blob);
  return blobs.length > 1 ? new Blob(blobs, { type: blobs[0]?.type }) : (blobs[0] ?? null);
}

export function getObjectUrl(path: string): Promise<string | null> {
  const url =
    objectUrls.get(path) ??
    readBlob(path).then(
      (blob) => blob && URL.createObjectURL(blob),
      (error: unknown) => {
        objectUrls.delete(path);
        throw error;
      },
    );
  objectUrls.set(path, url);
  return url;
}

export async function writeBlob(
  path: string,
  blob: Blob,
  durability: IDBTransactionDurability,
): Promise<void> {
  await writeToStore(
    'fileChunks',
    (store) => [store.delete(getFileRange(path)), store.put({ blob }, [path, 0])],
    durability,
  );
  revokeObjectUrl(path);
}

/** Rejects instead of overwriting a chunk that exists. */
export async function addChunk(path: string, chunkIndex: number, chunk: FileChunk): Promise<void> {
  await writeToStore('fileChunks', (store) => [store.add(chunk, [path, chunkIndex])]);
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
