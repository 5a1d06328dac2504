import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useMemo, type ReactNode, type Ref } from 'react';
import { FLOATING_BUTTON_CLEARANCE, spacing, type ColumnWidth } from '../theme';
import { getContentColumnStyle } from './flex';

export type ListRef = LegendListRef;

const LIST_STYLE = { flex: 1, minHeight: 0 };

type ListProps<Item> = Omit<
  LegendListProps<Item>,
  'children' | 'data' | 'renderItem' | 'keyExtractor' | 'style' | 'contentContainerStyle'
> & {
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactNode;
  keyExtractor: (item: Item, index: number) => string;
  width?: ColumnWidth;
  /** In pixels, between rows and between columns. */
  gap?: number;
  ref?: Ref<ListRef>;
};

/**
 * A virtualized list or, with `numColumns`, a grid. It fills its parent and centers its content.
 * A row renders again only when its item or `extraData` changes.
 */
export function List<Item>({ width, gap = spacing.md, ...listProps }: ListProps<Item>) {
  const contentContainerStyle = useMemo(
    () => ({
      ...getContentColumnStyle(width),
      gap,
      paddingTop: spacing.xs,
      paddingBottom: FLOATING_BUTTON_CLEARANCE,
    }),
    [width, gap],
  );
  return (
    <LegendList
      recycleItems={false}
      {...listProps}
      style={LIST_STYLE}
      contentContainerStyle={contentContainerStyle}
    />
  );
}
