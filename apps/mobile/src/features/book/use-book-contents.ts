import { selectMemoryEvents, type StoryView } from '@storytelling/client';
import {
  createBookFilter,
  getBookDecade,
  type BookExclusions,
  type BookItem,
} from '@storytelling/domain';
import { useMemo } from 'react';
import { useStory } from '../../shell';

function listBookItems(view: StoryView): BookItem[] {
  const memories = Array.from(view.tables.memory.values(), ({ id, type, date }) => ({
    id,
    kind: type,
    decade: getBookDecade(selectMemoryEvents(view, id)[0]?.date ?? date),
  }));
  const events = Array.from(view.tables.event.values(), ({ id, date }) => ({
    id,
    kind: 'event' as const,
    decade: getBookDecade(date),
  }));
  return [...memories, ...events];
}

export type BookContents = ReturnType<typeof useBookContents>;

/** Lists the story's chapters, and counts what the exclusions leave in the book. */
export function useBookContents({ excludedKinds, excludedDecades, excludedIds }: BookExclusions) {
  const view = useStory((current) => current);
  return useMemo(() => {
    const items = listBookItems(view);
    const includedItems = items.filter(
      createBookFilter({ excludedKinds, excludedDecades, excludedIds }),
    );
    const countByDecade = new Map<number | null, number>();
    for (const { kind, decade } of items) {
      countByDecade.set(decade, (countByDecade.get(decade) ?? 0) + Number(kind !== 'event'));
    }
    return {
      chapters: Array.from(countByDecade, ([decade, memoryCount]) => ({
        decade,
        memoryCount,
      })).sort((left, right) => (left.decade ?? Infinity) - (right.decade ?? Infinity)),
      isEmpty: includedItems.length === 0,
      memoryCount: includedItems.filter(({ kind }) => kind !== 'event').length,
    };
  }, [view, excludedKinds, excludedDecades, excludedIds]);
}
