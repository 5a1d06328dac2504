import {
  compareTimelineItems,
  truncateDate,
  type Memory,
  type StoryEvent,
} from '@storytelling/domain';
import { selectLinksByMemoryId, selectMemoriesByEventId } from './links';
import { createSelector, EMPTY_LIST, reuseItems, reuseList } from './memoize';
import { selectMemoriesByDate } from './memories';
import { createSortedIndex, type RowGroups } from './table-index';

export type TimelineItem = { key: string } & (
  | { kind: 'decade'; date: string }
  | { kind: 'event'; event: StoryEvent; memories: readonly Memory[] }
  /** The dated memories with no event that lie between two events or decade headers. */
  | { kind: 'group'; memories: readonly Memory[] }
  | { kind: 'undated'; memories: readonly Memory[] }
);

/** In timeline order. */
export const selectEvents = createSortedIndex('event', compareTimelineItems);

const selectUnattachedMemories = createSelector(
  (view) => [selectMemoriesByDate(view), selectLinksByMemoryId(view), view.tables.event],
  ([memories, linksByMemoryId, eventTable]) =>
    memories.filter(
      ({ id }) => !linksByMemoryId.get(id)?.some((link) => eventTable.has(link.eventId)),
    ),
);

function buildTimeline(
  events: readonly StoryEvent[],
  unattachedMemories: readonly Memory[],
  memoriesByEventId: RowGroups<Memory>,
): TimelineItem[] {
  const items: TimelineItem[] = [];
  const undatedMemories: Memory[] = [];
  let decadePrefix: string | null = null;
  let group: Memory[] | null = null;
  let eventIndex = 0;

  function appendDecade(date: string): void {
    if (decadePrefix !== null && date.startsWith(decadePrefix)) return;
    decadePrefix = date.slice(0, 3);
    const decade = truncateDate(date, 'decade');
    items.push({ key: `decade:${decade}`, kind: 'decade', date: decade });
    group = null;
  }

  function appendEventsBefore(memory: Memory | null): void {
    for (let event = events[eventIndex]; event; event = events[++eventIndex]) {
      if (memory && compareTimelineItems(event, memory) > 0) return;
      appendDecade(event.date);
      const memories = memoriesByEventId.get(event.id) ?? EMPTY_LIST;
      items.push({ key: event.id, kind: 'event', event, memories });
      group = null;
    }
  }

  function appendGroup(): Memory[] {
    const memories: Memory[] = [];
    // The key names the preceding item, so that it survives any change of the group's members.
    items.push({ key: `group:${items[items.length - 1]?.key}`, kind: 'group', memories });
    return memories;
  }

  for (const memory of unattachedMemories) {
    if (memory.date === null) {
      undatedMemories.push(memory);
      continue;
    }
    appendEventsBefore(memory);
    appendDecade(memory.date);
    (group ??= appendGroup()).push(memory);
  }
  appendEventsBefore(null);
  if (undatedMemories.length > 0) {
    items.push({ key: 'undated', kind: 'undated', memories: undatedMemories });
  }
  return items;
}

export const selectTimeline = createSelector(
  (view) => [selectEvents(view), selectUnattachedMemories(view), selectMemoriesByEventId(view)],
  ([events, unattachedMemories, memoriesByEventId], previous?: readonly TimelineItem[]) => {
    const previousMemories = new Map(
      previous?.map((item) => [item.key, 'memories' in item ? item.memories : undefined]),
    );
    const items = buildTimeline(events, unattachedMemories, memoriesByEventId).map((item) =>
      item.kind === 'group' || item.kind === 'undated'
        ? { ...item, memories: reuseList(previousMemories.get(item.key), item.memories) }
        : item,
    );
    return reuseItems(previous, items, (item) => item.key);
  },
);
