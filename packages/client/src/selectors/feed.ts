import type { Memory, MemoryType } from '@storytelling/domain';
import type { StoryView } from '../types';
import type { Authorship } from './members';
import { createSelector, EMPTY_LIST, reuseItems, reuseList } from './memoize';
import { compareCreation, createGroupIndex, createSortedIndex } from './table-index';

export interface FeedFilter {
  type?: MemoryType | null;
  /** The `key` of a `FeedAuthor`. */
  authorKey?: string | null;
}

export interface FeedAuthor extends Authorship {
  key: string;
}

function getAuthorKey({ authorId, creditName }: Memory): string {
  return creditName === null ? `user:${authorId}` : `credit:${creditName}`;
}

const compareNewestFirst = (left: Memory, right: Memory) => compareCreation(right, left);
const selectAllMemories = createSortedIndex('memory', compareNewestFirst);
const selectMemoriesByAuthor = createGroupIndex('memory', getAuthorKey, compareNewestFirst);

const selectMemoriesOfType = createSelector(
  (_view, memories: readonly Memory[], type: MemoryType) => [memories, type],
  ([memories, type], previous?: readonly Memory[]) =>
    reuseList(
      previous,
      memories.filter((memory) => memory.type === type),
    ),
);

/** The memories that match `filter`, most recently added first. */
export function selectFeed(
  view: StoryView,
  { type, authorKey }: FeedFilter = {},
): readonly Memory[] {
  const memories = authorKey
    ? (selectMemoriesByAuthor(view).get(authorKey) ?? EMPTY_LIST)
    : selectAllMemories(view);
  return type ? selectMemoriesOfType(view, memories, type) : memories;
}

/** Everyone who is the author of a memory, in an order that no new memory changes. */
export const selectFeedAuthors = createSelector(
  (view) => [selectMemoriesByAuthor(view)],
  ([groups], previous?: readonly FeedAuthor[]) => {
    const authors = [...groups]
      .flatMap(([key, [memory]]) =>
        memory ? [{ key, authorId: memory.authorId, creditName: memory.creditName }] : [],
      )
      .sort((left, right) => (left.key < right.key ? -1 : 1));
    return reuseItems<FeedAuthor>(previous, authors, (author) => author.key);
  },
);
