import { FileMode, type File, type FileHandle } from 'expo-file-system';

/** Returns 0 for a missing file. */
export function getFileSize(file: File): number {
  return file.exists ? file.size : 0;
}

export function withFileHandle<T>(
  file: File,
  mode: FileMode,
  callback: (handle: FileHandle) => T,
): T {
  const handle = file.open(mode);
  try {
    return callback(handle);
  } finally {
    handle.close();
  }
}

/** Returns fewer than `maxByteCount` bytes at the end of `file`. */
export function readFileRange(file: File, offset: number, maxByteCount: number) {
  return withFileHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(maxByteCount);
  });
}
