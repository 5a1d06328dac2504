import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';

/** A file is the concatenation of its chunks. Only a recording has more than one. */
export interface FileChunk {
  blob: Blob;
  /** Of a recording, up to the end of this chunk. */
  durationSec?: number;
}

interface Schema extends DBSchema {
  fileChunks: { key: [path: string, chunkIndex: number]; value: FileChunk };
  secrets: { key: string; value: string };
}

let connection: Promise<IDBPDatabase<Schema>> | null = null;

export function getBrowserDatabase(): Promise<IDBPDatabase<Schema>> {
  connection ??= openDB<Schema>('family-storytelling', 1, {
    upgrade(database) {
      database.createObjectStore('fileChunks');
      database.createObjectStore('secrets');
    },
    // Safari closes the connections of a suspended page.
    terminated() {
      connection = null;
    },
  }).catch((error: unknown) => {
    connection = null;
    throw error;
  });
  return connection;
}

/** Runs the requests in one transaction. With `strict`, resolves once it is flushed to disk. */
export async function writeToStore<Name extends 'fileChunks' | 'secrets'>(
  storeName: Name,
  createRequests: (store: IDBPObjectStore<Schema, [Name], Name, 'readwrite'>) => Promise<unknown>[],
  durability: IDBTransactionDurability = 'strict',
): Promise<void> {
  const database = await getBrowserDatabase();
  const transaction = database.transaction(storeName, 'readwrite', { durability });
  await Promise.all([transaction.done, ...createRequests(transaction.objectStore(storeName))]);
}
