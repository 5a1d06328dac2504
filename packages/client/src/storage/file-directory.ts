import { getMimeExtension, normalizeMime } from '@storytelling/domain';
import { createId } from '../create-id';
import type { FileSource, FileStore } from '../services';
import type { LocalFile } from '../types';
import type { Database } from './database';

interface FileDirectoryOptions {
  fileStore: FileStore;
  database: Database;
  directory: string;
  listRetainedPaths: () => string[];
}

export type FileDirectory = ReturnType<typeof createFileDirectory>;

/** The user's own files. A file exists for as long as a record in `database` retains its path. */
export function createFileDirectory(options: FileDirectoryOptions) {
  const { fileStore, database, directory, listRetainedPaths } = options;
  const issuedPaths = new Set<string>();

  function createFilePath(mime: string): string {
    const path = `${directory}/${createId()}.${getMimeExtension(normalizeMime(mime))}`;
    issuedPaths.add(path);
    return path;
  }

  async function importFile(source: FileSource, mime: string): Promise<LocalFile> {
    const path = createFilePath(mime);
    await fileStore.importFile(source, path);
    const digest = await fileStore.digestFile(path);
    if (!digest) throw new Error(`No file is at path ${path} after its import`);
    return { ...digest, path, mime: normalizeMime(mime) };
  }

  async function deleteUnretainedFiles(paths: readonly string[]): Promise<void> {
    if (paths.length === 0) return;
    // The transaction keeps uncommitted deletions of records out of the result.
    const retainedPaths = new Set(await database.transact(listRetainedPaths));
    for (const path of paths) {
      if (!retainedPaths.has(path)) await fileStore.deleteFile(path);
    }
  }

  /** Deletes the files that an earlier process wrote and no record retains. */
  async function deleteOrphanFiles(): Promise<void> {
    const paths = await fileStore.listFiles(directory);
    await deleteUnretainedFiles(paths.filter((path) => !issuedPaths.has(path)));
  }

  return { createFilePath, importFile, deleteUnretainedFiles, deleteOrphanFiles };
}
