import type { Memory } from '@storytelling/domain';
import { useMemo, useState } from 'react';
import { useScrollAnchor } from '../use-scroll-anchor';

const PAGE_SIZE = 200;
const PREFETCH_SCREEN_COUNT = 10;

/**
 * Returns the `List` props that show `memories`, which are newest first, a page at a time. The list
 * positions all of its rows again at each change, and whenever it measures one.
 */
export function useFeedPages(memories: readonly Memory[]) {
  const scrollAnchorProps = useScrollAnchor();
  // A time rather than an index, so that new memories never push the visible ones off the last page.
  const [reachedCreatedAt, setReachedCreatedAt] = useState<string>();
  const data = useMemo(() => {
    const lastPageIndex =
      reachedCreatedAt === undefined
        ? 0
        : memories.findIndex(({ createdAt }) => createdAt < reachedCreatedAt);
    return lastPageIndex === -1 ? memories : memories.slice(0, lastPageIndex + PAGE_SIZE);
  }, [memories, reachedCreatedAt]);
  const onScroll: typeof scrollAnchorProps.onScroll = (event) => {
    scrollAnchorProps.onScroll(event);
    setReachedCreatedAt((createdAt) => createdAt ?? memories[0]?.createdAt);
  };
  return {
    ...scrollAnchorProps,
    data,
    onScroll,
    onEndReachedThreshold: PREFETCH_SCREEN_COUNT,
    onEndReached: () => {
      if (data.length < memories.length) setReachedCreatedAt(data[data.length - 1]?.createdAt);
    },
  };
}
