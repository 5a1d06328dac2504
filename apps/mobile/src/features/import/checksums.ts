import { selectMemoryFiles, type StoryView } from '@storytelling/client';
import type { MediaFile, MemoryType } from '@storytelling/domain';

/**
 * Collects the checksums that make a picked file a duplicate of a memory, optionally of one `type`.
 * A memory with a file that is waiting on another device never counts, since it may never arrive.
 */
export function collectChecksums(view: StoryView, type?: MemoryType): Set<string> {
  const isAvailable = ({ id, status }: MediaFile) =>
    status === 'pending' ? view.syncStates.has(id) : status !== 'rejected';
  const checksums = new Set<string>();
  for (const memory of view.tables.memory.values()) {
    const files = selectMemoryFiles(view, memory.id);
    if ((type && memory.type !== type) || !files.every(isAvailable)) continue;
    for (const { sha256, sourceSha256 } of files) checksums.add(sha256).add(sourceSha256 ?? sha256);
  }
  return checksums;
}
