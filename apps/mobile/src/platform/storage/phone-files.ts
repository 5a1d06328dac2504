import { createId, MEDIA_CACHE_DIRECTORY_NAME } from '@storytelling/client';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Locations are resolved on each use and never stored: the iOS container moves on update.
const STORE_DIRECTORY = 'files';
const TEMPORARY_DIRECTORY = 'temporary';

const MIN_AVAILABLE_BYTES = 1024 * 1024;

export function hasSpaceFor(byteCount: number): boolean {
  return Paths.availableDiskSpace >= byteCount + MIN_AVAILABLE_BYTES;
}

export function getStoredFile(path: string): File {
  // iOS copies the document directory into the device's backup, where downloads do not belong.
  const isExcludedFromBackup =
    Platform.OS === 'ios' && path.includes(`/${MEDIA_CACHE_DIRECTORY_NAME}/`);
  return new File(isExcludedFromBackup ? Paths.cache : Paths.document, STORE_DIRECTORY, path);
}

/** Lists the existing directories that hold the files under `path`. */
export function listStoredDirectories(path: string): Directory[] {
  return [Paths.document, Paths.cache]
    .map((root) => new Directory(root, STORE_DIRECTORY, path))
    .filter((directory) => directory.exists);
}

export function createParentDirectory(entry: File | Directory): void {
  entry.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Renames `file`, so that `path` never holds a partly written file. */
export function moveIntoStore(file: File, path: string): void {
  const destination = getStoredFile(path);
  createParentDirectory(destination);
  // `moveSync` changes the `uri` of its receiver, which the caller may go on to delete.
  new File(file.uri).moveSync(destination, { overwrite: true });
}

/** Moves the downloads that earlier versions kept in the document directory of iOS. */
export function migrateDownloads(): void {
  const accountsDirectory = new Directory(Paths.document, STORE_DIRECTORY, 'accounts');
  if (Platform.OS !== 'ios' || !accountsDirectory.exists) return;
  for (const { name } of accountsDirectory.list()) {
    const path = `${accountsDirectory.name}/${name}/${MEDIA_CACHE_DIRECTORY_NAME}`;
    const source = new Directory(Paths.document, STORE_DIRECTORY, path);
    const destination = new Directory(Paths.cache, STORE_DIRECTORY, path);
    if (!source.exists) continue;
    createParentDirectory(destination);
    // A move would nest `source` inside an existing `destination`.
    if (destination.exists) source.delete();
    else source.moveSync(destination);
  }
}

/** Returns an unused location, in a directory of its own that the next launch deletes. */
export function createTemporaryFile(fileName: string): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY, createId(), fileName);
  createParentDirectory(file);
  return file;
}

export async function withTemporaryFile<T>(
  fileName: string,
  callback: (file: File) => Promise<T>,
): Promise<T> {
  const file = createTemporaryFile(fileName);
  try {
    return await callback(file);
  } finally {
    deleteIfExists(file.parentDirectory);
  }
}

export function deleteTemporaryFiles(): void {
  deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY));
}
