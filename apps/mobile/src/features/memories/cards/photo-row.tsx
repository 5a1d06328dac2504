import type { Memory } from '@storytelling/domain';
import { Column, Row } from '../../../ui';
import { PhotoTile, type MemoryOptionProps } from './photo-tile';

interface PhotoRowProps {
  /** At most `columnCount`. The remaining cells stay empty. */
  photos: readonly Memory[];
  columnCount: number;
  gap: 'xs' | 'sm';
  getTileProps: (memory: Memory) => MemoryOptionProps;
}

export function PhotoRow({ photos, columnCount, gap, getTileProps }: PhotoRowProps) {
  return (
    <Row gap={gap}>
      {Array.from({ length: columnCount }, (_value, index) => {
        const photo = photos[index];
        return (
          <Column key={index} isFlexible>
            {photo && <PhotoTile {...getTileProps(photo)} />}
          </Column>
        );
      })}
    </Row>
  );
}
