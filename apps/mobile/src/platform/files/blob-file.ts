import type { PickedFile } from '../types';

export function createBlobFile(blob: Blob, name: string): PickedFile {
  return {
    name,
    size: blob.size,
    source: { blob },
    readBytes: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}
