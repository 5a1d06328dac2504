import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { createStyles, MAX_PINNED_TEXT_SCALE, spacing, useTheme, type ColumnWidth } from '../theme';
import { getContentColumnStyle } from './flex';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Without it the title is large. */
  leading?: ReactNode;
  actions?: ReactNode;
  width?: ColumnWidth;
}

export function Header({ title, subtitle, leading, actions, width }: HeaderProps) {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  return (
    <View style={[getContentColumnStyle(width), styles.header]}>
      {leading}
      <View style={[styles.titles, !leading && styles.largeTitles, !actions && styles.lastTitles]}>
        <Text
          variant={leading ? 'title' : 'display'}
          headingLevel={1}
          numberOfLines={2}
          maxScale={MAX_PINNED_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle && !isNarrow ? (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={2}
            maxScale={MAX_PINNED_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ isWide }) => ({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.xs,
    paddingVertical: isWide ? spacing.lg : spacing.sm,
  },
  titles: { flex: 1 },
  lastTitles: { paddingRight: spacing.md },
  largeTitles: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
}));
