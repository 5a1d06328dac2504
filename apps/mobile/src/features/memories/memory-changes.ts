import { createId, listLinks, selectMemoryAlbum, type StoryView } from '@storytelling/client';
import type { Memory, MutationInput, PartialDate, UpdateFields } from '@storytelling/domain';
import type { UndoableChange } from '../undo';

function buildUpdate({ id }: Memory, fields: UpdateFields<'memory'>): MutationInput {
  return { entity: 'memory', entityId: id, operation: 'update', fields };
}

function buildUnlink(entityId: string): MutationInput {
  return { entity: 'eventMemory', entityId, operation: 'delete' };
}

/**
 * Applies the user's change from `initialIds` to `selectedIds` to the links of `eventId`. Links
 * that a relative changed meanwhile stay as they are, and a deleted memory is skipped.
 */
export function buildLinkMutations(
  view: StoryView,
  eventId: string,
  initialIds: readonly string[],
  selectedIds: readonly string[],
): MutationInput[] {
  const initialIdSet = new Set(initialIds);
  const selectedIdSet = new Set(selectedIds);
  const removedLinks = initialIds
    .filter((memoryId) => !selectedIdSet.has(memoryId) && view.tables.memory.has(memoryId))
    .flatMap((memoryId) => listLinks(view, eventId, memoryId));
  const addedIds = selectedIds
    .filter((memoryId) => !initialIdSet.has(memoryId) && view.tables.memory.has(memoryId))
    .filter((memoryId) => listLinks(view, eventId, memoryId).length === 0);
  return [
    ...removedLinks.map(({ id }) => buildUnlink(id)),
    ...addedIds.map((memoryId): MutationInput => ({
      entity: 'eventMemory',
      entityId: createId(),
      operation: 'create',
      fields: { eventId, memoryId },
    })),
  ];
}

export function buildEventChange(
  view: StoryView,
  memories: readonly Memory[],
  eventId: string,
): UndoableChange {
  const mutations = buildLinkMutations(
    view,
    eventId,
    [],
    memories.map(({ id }) => id),
  );
  return { mutations, undoMutations: mutations.map(({ entityId }) => buildUnlink(entityId)) };
}

export function buildAlbumChange(
  view: StoryView,
  photos: readonly Memory[],
  albumId: string | null,
): UndoableChange {
  const movedPhotos = photos.filter((photo) => photo.albumId !== albumId);
  return {
    mutations: movedPhotos.map((photo) => buildUpdate(photo, { albumId })),
    undoMutations: movedPhotos.map((photo) =>
      buildUpdate(photo, { albumId: selectMemoryAlbum(view, photo)?.id ?? null }),
    ),
  };
}

export function buildDateChange(
  memories: readonly Memory[],
  partialDate: PartialDate,
): UndoableChange {
  const pickDate = ({ date, datePrecision }: Memory | PartialDate) => ({ date, datePrecision });
  return {
    mutations: memories.map((memory) => buildUpdate(memory, pickDate(partialDate))),
    undoMutations: memories.map((memory) => buildUpdate(memory, pickDate(memory))),
  };
}
