import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from '../types';

/** A URI with no file behind it, which a failed iCloud download leaves, has a `size` of 0. */
export function createUriFile(uri: string, name?: string): PickedFile {
  const file = new File(uri);
  const size = file.exists ? file.size : 0;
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
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}
