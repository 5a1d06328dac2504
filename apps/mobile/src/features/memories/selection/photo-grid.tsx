import type { Memory } from '@storytelling/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTHS, List, spacing, type ColumnWidth } from '../../../ui';
import { PhotoTile, type MemoryOptionProps } from '../cards/photo-tile';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 200;

const getPhotoId = (photo: Memory) => photo.id;

interface PhotoGridProps {
  photos: readonly Memory[];
  getTileProps: (memory: Memory) => MemoryOptionProps;
  width?: ColumnWidth;
}

export function PhotoGrid({ photos, getTileProps, width = 'text' }: PhotoGridProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const gridWidth = Math.min(availableWidth, COLUMN_WIDTHS[width]) - 2 * spacing.lg;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_TILE_SIZE));
  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      {availableWidth > 0 && (
        <List
          key={columnCount}
          data={photos}
          extraData={getTileProps}
          keyExtractor={getPhotoId}
          renderItem={({ item }) => <PhotoTile {...getTileProps(item)} />}
          numColumns={columnCount}
          estimatedItemSize={gridWidth / columnCount}
          recycleItems
          gap={spacing.xs}
          width={width}
        />
      )}
    </View>
  );
}
