import type { Memory } from '@storytelling/domain';
import { useOpenMemory } from '../use-open-memory';
import { MemoryCard } from './memory-card';
import { PhotoRow } from './photo-row';

const PHOTOS_PER_ROW = 3;

/** One row of a list: a memory's card, or a row of photo tiles. */
export type MemoryBlock = { key: string } & (
  { kind: 'card'; memory: Memory } | { kind: 'photos'; photos: Memory[] }
);

/** Adjacent photos become rows of tiles, so that a batch of them stays compact. */
export function groupIntoBlocks(memories: readonly Memory[]): MemoryBlock[] {
  const blocks: MemoryBlock[] = [];
  memories.forEach((memory, index) => {
    const lastBlock = blocks[blocks.length - 1];
    const lastPhotos = lastBlock?.kind === 'photos' ? lastBlock.photos : null;
    if (memory.type !== 'photo' || (!lastPhotos && memories[index + 1]?.type !== 'photo')) {
      blocks.push({ key: memory.id, kind: 'card', memory });
    } else if (lastPhotos && lastPhotos.length < PHOTOS_PER_ROW) {
      lastPhotos.push(memory);
    } else {
      blocks.push({ key: `photos:${memory.id}`, kind: 'photos', photos: [memory] });
    }
  });
  return blocks;
}

interface MemoryBlockViewProps {
  block: MemoryBlock;
  /** Defaults to opening the memory's screen. */
  onPressTile?: (memoryId: string) => void;
}

export function MemoryBlockView({ block, onPressTile }: MemoryBlockViewProps) {
  const openMemory = useOpenMemory();
  if (block.kind === 'card') return <MemoryCard memory={block.memory} />;
  return (
    <PhotoRow
      photos={block.photos}
      columnCount={PHOTOS_PER_ROW}
      gap="sm"
      getTileProps={(memory) => ({ memory, onPress: onPressTile ?? openMemory })}
    />
  );
}
