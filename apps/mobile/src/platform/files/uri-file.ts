import { File, Paths } from 'expo-file-system';
import { getFileSize, readFileRange } from '../storage/phone-file-access';
import { createTemporaryFile } from '../storage/phone-files';
import type { PickedFile } from '../types';

/** A URI with no file behind it, which a failed iCloud download leaves, has a `size` of 0. */
export function createUriFile(uri: string, name?: string): PickedFile {
  const file = new File(uri);
  const size = getFileSize(file);
  return {
    name: name ?? file.name,
    size,
    source: { uri },
    async readBytes(start = 0, end = size) {
      const byteCount = Math.min(end, size) - start;
      if (byteCount <= 0) return new Uint8Array();
      if (byteCount === size) return file.bytes();
      // A partial read is synchronous, so a loop over a large file has to yield to input events.
      await new Promise((resolve) => setTimeout(resolve, 0));
      return readFileRange(file, start, byteCount);
    },
  };
}

/** The pickers and the scanner never delete their copies, so each becomes a temporary file. */
export function createTemporaryUriFile(uri: string, name?: string): PickedFile {
  const file = new File(uri);
  // A file outside the app's container is the user's original.
  const isCopy = file.exists && file.uri.startsWith(Paths.document.parentDirectory.uri);
  const fileName = name ?? file.name;
  if (isCopy) file.moveSync(createTemporaryFile('picked'));
  return createUriFile(file.uri, fileName);
}
