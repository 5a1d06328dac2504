import {
  compareTimelineItems,
  type EventMemory,
  type Memory,
  type StoryEvent,
} from '@storytelling/domain';
import type { StoryView } from '../types';
import { createSelector, EMPTY_LIST, reuseList } from './memoize';
import { compareCreation, createGroupIndex, diffTables, type RowGroups } from './table-index';

const selectLinksByEventId = createGroupIndex(
  'eventMemory',
  (link) => link.eventId,
  compareCreation,
);

export const selectLinksByMemoryId = createGroupIndex(
  'eventMemory',
  (link) => link.memoryId,
  compareCreation,
);

function resolveRows<T extends Memory | StoryEvent>(ids: string[], table: ReadonlyMap<string, T>) {
  return [...new Set(ids)]
    .map((id) => table.get(id))
    .filter((row) => row !== undefined)
    .sort(compareTimelineItems);
}

export const selectMemoriesByEventId = createSelector(
  (view) => [view.tables.memory, selectLinksByEventId(view), selectLinksByMemoryId(view)],
  (inputs, previous: RowGroups<Memory> | undefined, previousInputs): RowGroups<Memory> => {
    const [memoryTable, linksByEventId, linksByMemoryId] = inputs;
    const [previousMemoryTable, previousLinksByEventId] = previousInputs ?? [];
    const { added, removed } = diffTables(previousMemoryTable ?? memoryTable, memoryTable);
    const staleEventIds = new Set(
      [...added, ...removed]
        .flatMap(({ id }) => linksByMemoryId.get(id) ?? EMPTY_LIST)
        .map((link) => link.eventId),
    );
    const groups = new Map<string, readonly Memory[]>();
    linksByEventId.forEach((links, eventId) => {
      let memories = previous?.get(eventId);
      const isStale = staleEventIds.has(eventId) || links !== previousLinksByEventId?.get(eventId);
      if (!memories || isStale) {
        const memoryIds = links.map((link) => link.memoryId);
        memories = reuseList(memories, resolveRows(memoryIds, memoryTable));
      }
      groups.set(eventId, memories);
    });
    return groups;
  },
);

/** The memories attached to an event, each once, in timeline order. */
export function selectEventMemories(view: StoryView, eventId: string): readonly Memory[] {
  if (!view.tables.event.has(eventId)) return EMPTY_LIST;
  return selectMemoriesByEventId(view).get(eventId) ?? EMPTY_LIST;
}

const eventsByLinks = new WeakMap<readonly EventMemory[], readonly StoryEvent[]>();

/** The events that a memory is attached to, each once, in timeline order. */
export function selectMemoryEvents(view: StoryView, memoryId: string): readonly StoryEvent[] {
  const links = view.tables.memory.has(memoryId) && selectLinksByMemoryId(view).get(memoryId);
  if (!links) return EMPTY_LIST;
  const eventIds = links.map((link) => link.eventId);
  const events = reuseList(eventsByLinks.get(links), resolveRows(eventIds, view.tables.event));
  eventsByLinks.set(links, events);
  return events;
}

/** Every row that links the pair. Two devices can each create one, so an unlink deletes them all. */
export function listLinks(view: StoryView, eventId: string, memoryId: string): EventMemory[] {
  return (
    selectLinksByMemoryId(view)
      .get(memoryId)
      ?.filter((link) => link.eventId === eventId) ?? []
  );
}
