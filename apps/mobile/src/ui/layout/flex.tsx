import { View, type ViewProps, type ViewStyle } from 'react-native';
import { COLUMN_WIDTHS, spacing, type ColumnWidth } from '../theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'lg',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  isWrapping = false,
  style,
  ...flexProps
}: FlexProps & { isWrapping?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...flexProps}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** Centers content at `width`, with the screen's horizontal padding. Also valid as plain CSS. */
export function getContentColumnStyle(width: ColumnWidth = 'text') {
  return {
    boxSizing: 'border-box',
    width: '100%',
    maxWidth: COLUMN_WIDTHS[width],
    marginLeft: 'auto',
    marginRight: 'auto',
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
  } as const;
}
