import {
  getMediaKind,
  MAX_DOCUMENT_PAGES,
  MAX_STORY_BYTES,
  type MediaFile,
  type MediaKind,
  type Memory,
  type MemoryType,
} from '@storytelling/domain';
import type { StoryRows } from './story-rows';

export const MEDIA_KIND_BY_MEMORY_TYPE: Partial<Record<MemoryType, MediaKind>> = {
  photo: 'image',
  document: 'image',
  voice: 'audio',
};

/** Returns the violation that one more live file in `memoryId` would cause, or null. */
export async function findPageCountViolation(rows: StoryRows, memoryId: string) {
  if ((await rows.countMediaFiles(memoryId)) < MAX_DOCUMENT_PAGES) return null;
  return {
    code: 'limit_exceeded',
    detail: `The memory's files would exceed MAX_DOCUMENT_PAGES (${MAX_DOCUMENT_PAGES})`,
  } as const;
}

/** Returns the rule that adding `file` to a story of `storedBytes` would violate, or null. */
export async function findMediaFileViolation(
  rows: StoryRows,
  file: MediaFile,
  storedBytes: number,
) {
  if (storedBytes + file.bytes > MAX_STORY_BYTES) {
    return {
      code: 'storage_limit_exceeded',
      detail: `The story's files would exceed MAX_STORY_BYTES (${MAX_STORY_BYTES})`,
    } as const;
  }
  if (file.memoryId === null) return null;
  const { type } = rows.getRow({ entity: 'memory', id: file.memoryId }).row as Memory;
  if (MEDIA_KIND_BY_MEMORY_TYPE[type] !== getMediaKind(file.mime)) {
    return {
      code: 'invalid',
      detail: `A memory of type ${type} cannot hold mime ${file.mime}`,
    } as const;
  }
  return findPageCountViolation(rows, file.memoryId);
}
