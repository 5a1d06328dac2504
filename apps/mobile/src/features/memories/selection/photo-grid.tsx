import type { Memory } from '@storytelling/domain';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTHS, spacing, type ColumnWidth } from '../../../ui';
import { List } from '../../../ui/layout/list';
import { PhotoRow } from '../cards/photo-row';
import type { MemoryOptionProps } from '../cards/photo-tile';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 200;

const TILE_GAP = 'xs';

const getRowKey = (_row: readonly Memory[], index: number) => String(index);

interface PhotoGridProps {
  photos: readonly Memory[];
  getTileProps: (memory: Memory) => MemoryOptionProps;
  width?: ColumnWidth;
}

export function PhotoGrid({ photos, getTileProps, width = 'text' }: PhotoGridProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const gridWidth = Math.min(availableWidth, COLUMN_WIDTHS[width]) - 2 * spacing.lg;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_TILE_SIZE));
  const rowHeight = (gridWidth + spacing[TILE_GAP]) / columnCount;
  // The list positions and recycles one item per row, which costs less than one per tile.
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil(photos.length / columnCount) }, (_value, index) =>
        photos.slice(index * columnCount, (index + 1) * columnCount),
      ),
    [photos, columnCount],
  );
  const extraData = useMemo(() => ({ getTileProps, rowHeight }), [getTileProps, rowHeight]);
  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      {availableWidth > 0 && (
        <List
          key={columnCount}
          data={rows}
          extraData={extraData}
          keyExtractor={getRowKey}
          renderItem={({ item }) => (
            <PhotoRow
              photos={item}
              columnCount={columnCount}
              gap={TILE_GAP}
              getTileProps={getTileProps}
            />
          )}
          estimatedItemSize={rowHeight}
          getFixedItemSize={() => rowHeight}
          recycleItems
          gap={0}
          width={width}
        />
      )}
    </View>
  );
}
