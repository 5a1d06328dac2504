import { buildMediaFileCommit, mergeCommits, type CommitInput } from '@storytelling/client';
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
