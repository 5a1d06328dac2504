import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useCallback, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, spacing, type ColumnWidth } from '../theme';
import { getContentColumnStyle } from './flex';
import { RetainRowContext, RowKeyContext, type RetainRow } from './use-keep-row-mounted';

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

type RetentionProps<Item> = Pick<LegendListProps<Item>, 'alwaysRender' | 'onViewableItemsChanged'>;

/**
 * A virtualized list or, with `numColumns`, a grid. It fills its parent and centers its content.
 * A row renders again only when its item or `extraData` changes.
 */
export function List<Item>({ width, gap = spacing.md, renderItem, ...listProps }: ListProps<Item>) {
  const [retentionProps, setRetentionProps] = useState<RetentionProps<Item>>();
  const retainRow = useCallback<RetainRow>((key, setIsOffscreen) => {
    const props: RetentionProps<Item> = {
      alwaysRender: { keys: [key] },
      onViewableItemsChanged: ({ viewableItems }) =>
        setIsOffscreen(!viewableItems.some((token) => token.key === key)),
    };
    setRetentionProps(props);
    return () => setRetentionProps((current) => (current === props ? undefined : current));
  }, []);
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
    <View style={styles.frame}>
      <RetainRowContext value={retainRow}>
        <LegendList
          recycleItems={false}
          drawDistance={DRAW_DISTANCE}
          {...listProps}
          renderItem={(info) => (
            <RowKeyContext value={listProps.keyExtractor(info.item, info.index)}>
              {renderItem(info)}
            </RowKeyContext>
          )}
          {...retentionProps}
          style={LIST_STYLE}
          contentContainerStyle={contentContainerStyle}
        />
      </RetainRowContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
