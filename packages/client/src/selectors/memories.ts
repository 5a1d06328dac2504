import {
  compareTimelineItems,
  type MediaFile,
  type MemoryComment,
  type Place,
} from '@storytelling/domain';
import type { StoryView } from '../types';
import { EMPTY_LIST } from './memoize';
import {
  compareCreation,
  createGroupIndex,
  createSortedIndex,
  type RowGroups,
} from './table-index';

/** In timeline order, with the undated ones last. */
export const selectMemoriesByDate = createSortedIndex('memory', compareTimelineItems);

const selectFilesByMemoryId = createGroupIndex(
  'mediaFile',
  (file) => file.memoryId,
  (left, right) => left.pageIndex - right.pageIndex || compareCreation(left, right),
);

const selectCommentsByMemoryId = createGroupIndex(
  'comment',
  (comment) => comment.memoryId,
  compareCreation,
);

function getChildren<T>(view: StoryView, groups: RowGroups<T>, memoryId: string): readonly T[] {
  return (view.tables.memory.has(memoryId) && groups.get(memoryId)) || EMPTY_LIST;
}

/** In page order. */
export function selectMemoryFiles(view: StoryView, memoryId: string): readonly MediaFile[] {
  return getChildren(view, selectFilesByMemoryId(view), memoryId);
}

/** Oldest first. */
export function selectComments(view: StoryView, memoryId: string): readonly MemoryComment[] {
  return getChildren(view, selectCommentsByMemoryId(view), memoryId);
}

/** The place of a memory or an event. A dangling `placeId` counts as none. */
export function selectPlace(
  view: StoryView,
  { placeId }: { placeId: string | null },
): Place | null {
  return (placeId !== null && view.tables.place.get(placeId)) || null;
}
