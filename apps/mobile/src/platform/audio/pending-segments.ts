import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readFileRange, withFileHandle } from '../storage/phone-file-access';
import { createParentDirectory, getStoredFile, moveIntoStore } from '../storage/phone-files';
import { RECORDING_FORMAT } from './recording-format';

// expo-audio chooses a segment's file, in a subdirectory of the document directory. A marker with
// that file's name holds the subdirectory, the `FileStore` path and the byte offset, one per line.
const MARKER_DIRECTORY = 'pending-recordings';
const COPY_CHUNK_BYTES = 1024 * 1024;

/** Call before any audio is written, so that a launch after a crash finds `segmentFile`. */
export function markPendingSegment(segmentFile: File, path: string, offset: number): void {
  const marker = new File(Paths.document, MARKER_DIRECTORY, segmentFile.name);
  createParentDirectory(marker);
  marker.write([segmentFile.parentDirectory.name, path, offset].join('\n'));
}

/** The fixed `offset` makes it safe to repeat a copy that was interrupted. */
function storeSegment(segmentFile: File, path: string, offset: number): void {
  const storedFile = getStoredFile(path);
  if (offset === 0 || !storedFile.exists) return moveIntoStore(segmentFile, path);
  const headerBytes = RECORDING_FORMAT.getHeaderBytes(segmentFile);
  withFileHandle(storedFile, FileMode.ReadWrite, (handle) => {
    handle.offset = offset;
    for (let start = headerBytes; start < segmentFile.size; start += COPY_CHUNK_BYTES) {
      handle.writeBytes(readFileRange(segmentFile, start, COPY_CHUNK_BYTES));
    }
  });
  segmentFile.delete();
}

/** Adds the segment marked for `onlyPath`, or every marked one, to its file in the `FileStore`. */
export function storePendingSegments(onlyPath?: string): void {
  const directory = new Directory(Paths.document, MARKER_DIRECTORY);
  if (!directory.exists) return;
  for (const marker of directory.list().filter((entry) => entry instanceof File)) {
    const [segmentDirectoryName = '', path, offset = 0] = marker.textSync().split('\n');
    if (onlyPath !== undefined && path !== onlyPath) continue;
    const segmentFile = new File(Paths.document, segmentDirectoryName, marker.name);
    if (path && segmentFile.exists) storeSegment(segmentFile, path, Number(offset));
    marker.delete();
  }
}
