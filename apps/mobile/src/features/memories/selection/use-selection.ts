import { canEditItem, type Memory } from '@storytelling/domain';
import { useCallback, useState } from 'react';
import { useStory } from '../../../shell';
import type { MemoryOptionProps } from '../cards/photo-tile';

export type Selection = ReturnType<typeof useSelection>;
export type BulkSelection = ReturnType<typeof useBulkSelection>;

export function useSelection(
  isSelectable: (memory: Memory) => boolean,
  initialIds: readonly string[] = [],
) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  const toggleMemory = useCallback((memoryId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(memoryId)) ids.add(memoryId);
      return ids;
    });
  }, []);
  const getOptionProps = (memory: Memory): MemoryOptionProps => ({
    memory,
    onPress: toggleMemory,
    isSelected: selectedIds.has(memory.id),
    isDisabled: !isSelectable(memory),
  });
  return { selectedIds, setSelectedIds, getOptionProps };
}

/** A selection mode over those of `memories` that the user's role lets them edit. */
export function useBulkSelection(memories: readonly Memory[]) {
  const actor = useStory((view) => view.actor);
  const isEditable = (memory: Memory) => canEditItem(actor, memory);
  const selection = useSelection(isEditable);
  const [isActive, setIsActive] = useState(false);
  const isAvailable = memories.some(isEditable);
  if (isActive && !isAvailable) setIsActive(false);
  const editableMemories = isActive ? memories.filter(isEditable) : [];
  const selectedMemories = editableMemories.filter(({ id }) => selection.selectedIds.has(id));
  const isAllSelected = selectedMemories.length === editableMemories.length;
  return {
    ...selection,
    isActive,
    isAvailable,
    isAllSelected,
    isRestricted: editableMemories.length < memories.length,
    selectedMemories,
    toggleAll: () =>
      selection.setSelectedIds(new Set(isAllSelected ? [] : editableMemories.map(({ id }) => id))),
    startSelecting: () => {
      selection.setSelectedIds(new Set());
      setIsActive(true);
    },
    stopSelecting: () => setIsActive(false),
  };
}
