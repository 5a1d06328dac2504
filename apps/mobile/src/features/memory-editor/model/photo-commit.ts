import {
  buildMediaFileCommit,
  mergeCommits,
  type CommitInput,
  type StoryView,
} from '@storytelling/client';
import type { RotationDegrees, UpdateFields } from '@storytelling/domain';
import type { ImportedImage } from '../../capture';

type PhotoFile = Omit<ImportedImage, 'mime' | 'metadata'> & { rotationDegrees?: RotationDegrees };

/** Builds the mutations that create the photo memory `memoryId` and upload its file. */
export function buildPhotoCommit(
  memoryId: string,
  { file, width, height, sourceSha256, rotationDegrees = 0 }: PhotoFile,
  fields: UpdateFields<'memory'>,
): CommitInput {
  return mergeCommits([
    {
      entity: 'memory',
      entityId: memoryId,
      operation: 'create',
      fields: { ...fields, type: 'photo' },
    },
    buildMediaFileCommit(file, { memoryId, width, height, sourceSha256, rotationDegrees }),
  ]);
}

/**
 * Collects the checksums that make a picked file's `sourceSha256` a duplicate. A file that is
 * waiting on another device never counts, since it may never arrive.
 */
export function collectPhotoChecksums({ tables, syncStates }: StoryView): Set<string> {
  const checksums = new Set<string>();
  for (const { id, memoryId, status, sha256, sourceSha256 } of tables.mediaFile.values()) {
    const isAvailable = status === 'pending' ? syncStates.has(id) : status !== 'rejected';
    if (isAvailable && memoryId !== null && tables.memory.get(memoryId)?.type === 'photo') {
      checksums.add(sha256).add(sourceSha256 ?? sha256);
    }
  }
  return checksums;
}
