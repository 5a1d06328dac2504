import { Directory, File, Paths } from 'expo-file-system';
import { createParentDirectory, moveIntoStore } from '../storage/phone-files';

// expo-audio chooses its own output file, in a subdirectory of the document directory. A marker
// with that file's name holds the subdirectory and the `FileStore` path, one per line.
const MARKER_DIRECTORY = 'pending-recordings';

/** Call before any audio is written, so that a launch after a crash finds `outputFile`. */
export function markPendingRecording(outputFile: File, path: string): void {
  const marker = new File(Paths.document, MARKER_DIRECTORY, outputFile.name);
  createParentDirectory(marker);
  marker.write(`${outputFile.parentDirectory.name}\n${path}`);
}

/** Moves the recording marked for `onlyPath`, or every marked one, into the `FileStore`. */
export function storePendingRecordings(onlyPath?: string): void {
  const directory = new Directory(Paths.document, MARKER_DIRECTORY);
  if (!directory.exists) return;
  for (const marker of directory.list().filter((entry) => entry instanceof File)) {
    const [outputDirectoryName = '', path] = marker.textSync().split('\n');
    if (onlyPath !== undefined && path !== onlyPath) continue;
    const outputFile = new File(Paths.document, outputDirectoryName, marker.name);
    if (path && outputFile.exists) moveIntoStore(outputFile, path);
    marker.delete();
  }
}
