import { View, type ViewProps, type ViewStyle } from 'react-native';
import { createStaticStyle } from '../static-style';
import { COLUMN_WIDTHS, spacing, type ColumnWidth } from '../theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

const getFlexStyle = createStaticStyle(
  (
    flow: 'column' | 'row' | 'wrappingRow',
    gap: NonNullable<FlexProps['gap']>,
    alignItems: FlexProps['align'],
    justifyContent: FlexProps['justify'],
    isFlexible: boolean | undefined,
  ): ViewStyle => ({
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems,
    justifyContent,
    ...(flow !== 'column' && { flexDirection: 'row' }),
    ...(flow === 'wrappingRow' && { flexWrap: 'wrap' }),
    ...(isFlexible && { flex: 1 }),
  }),
);

export function Column({ gap = 'lg', align, justify, isFlexible, style, ...viewProps }: FlexProps) {
  return (
    <View {...viewProps} style={[getFlexStyle('column', gap, align, justify, isFlexible), style]} />
  );
}

export function Row({
  isWrapping = false,
  gap = 'sm',
  align = 'center',
  justify,
  isFlexible,
  style,
  ...viewProps
}: FlexProps & { isWrapping?: boolean }) {
  const flow = isWrapping ? 'wrappingRow' : 'row';
  return (
    <View {...viewProps} style={[getFlexStyle(flow, gap, align, justify, isFlexible), style]} />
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
