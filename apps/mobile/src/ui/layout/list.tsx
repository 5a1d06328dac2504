import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, spacing, type ColumnWidth } from '../theme';
import { getContentColumnStyle } from './flex';
import { RetainRowContext, RowKeyContext, type RetainRow } from './use-keep-row-mounted';
import { Viewport } from './viewport';

export type ListRef = LegendListRef;

/** Far enough ahead for a row's images to load before it shows. */
const DRAW_DISTANCE = 500;
/** In a browser, containment keeps the layout of a changed row from reaching the list's ancestors. */
const LIST_STYLE: object = {
  ...StyleSheet.absoluteFill,
  ...Platform.select({ web: { contain: 'strict' } }),
};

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
export function List<Item>({ width, gap = spacing.md, renderItem, ...listProps }: ListProps<Item>) {
  const [retentionProps, setRetentionProps] = useState<Pick<ListProps<Item>, 'alwaysRender'>>();
  const retainRow = useCallback<RetainRow>((key) => {
    const props = { alwaysRender: { keys: [key] } };
    setRetentionProps(props);
    return () => setRetentionProps((current) => (current === props ? undefined : current));
  }, []);
  // LegendList's `columnGap` insets a grid in a browser and widens it on a phone.
  const cellPadding = (listProps.numColumns ?? 1) > 1 ? gap / 2 : 0;
  const cellStyle =
    cellPadding > 0 ? { paddingLeft: cellPadding, paddingRight: cellPadding } : undefined;
  const contentContainerStyle = useMemo(
    () => ({
      ...getContentColumnStyle(width),
      rowGap: gap,
      paddingLeft: spacing.lg - cellPadding,
      paddingRight: spacing.lg - cellPadding,
      paddingTop: spacing.xs,
      paddingBottom: FLOATING_BUTTON_CLEARANCE,
    }),
    [width, gap, cellPadding],
  );
  return (
    <Viewport style={styles.frame}>
      <RetainRowContext value={retainRow}>
        <LegendList
          recycleItems={false}
          drawDistance={DRAW_DISTANCE}
          ListHeaderComponentStyle={cellStyle}
          {...listProps}
          renderItem={(info) => (
            <RowKeyContext value={listProps.keyExtractor(info.item, info.index)}>
              {cellStyle ? <View style={cellStyle}>{renderItem(info)}</View> : renderItem(info)}
            </RowKeyContext>
          )}
          {...retentionProps}
          style={LIST_STYLE}
          contentContainerStyle={contentContainerStyle}
        />
      </RetainRowContext>
    </Viewport>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
