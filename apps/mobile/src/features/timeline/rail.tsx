import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createStyles,
  getCircleStyle,
  IconCircle,
  spacing,
  useTheme,
  type IconComponent,
} from '../../ui';

const RAIL_WIDTH = 40;
const DOT_SIZE = 12;
/** Larger text needs the whole width of a phone. */
const MAX_RAIL_TEXT_SCALE = 1.5;

interface RailRowProps {
  /** An event's icon, a dot for memories without an event, or only the line. */
  marker: IconComponent | 'dot' | 'line';
  children: ReactNode;
}

/** One row of the timeline, with its segment of the vertical line. */
export function RailRow({ marker, children }: RailRowProps) {
  const styles = useStyles();
  const { isWide, textScale } = useTheme();
  if (!isWide && textScale > MAX_RAIL_TEXT_SCALE) {
    return <View style={styles.fullWidthContent}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.line} />
        {marker === 'dot' && <View style={styles.dot} />}
        {typeof marker !== 'string' && (
          <View style={styles.icon}>
            <IconCircle icon={marker} size={RAIL_WIDTH} />
          </View>
        )}
      </View>
      <View style={[styles.content, marker === 'line' && styles.groupedContent]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  row: { flexDirection: 'row', gap: isWide ? spacing.lg : spacing.md },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  dot: {
    ...getCircleStyle(DOT_SIZE),
    marginTop: spacing.xl,
    backgroundColor: colors.controlBorder,
  },
  icon: { marginTop: spacing.md, paddingVertical: spacing.xs, backgroundColor: colors.background },
  content: { flex: 1, paddingVertical: spacing.md / 2 },
  fullWidthContent: { paddingVertical: spacing.xs },
  groupedContent: { paddingVertical: spacing.xs },
}));
