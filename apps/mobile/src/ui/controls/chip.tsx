import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { createStyles, MIN_TARGET_SIZE, spacing, useIsWide } from '../theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that runs an action. */
  isSelected?: boolean;
  icon?: IconComponent;
  role?: 'button' | 'radio';
}

export function Chip({ label, onPress, isSelected, icon, role = 'button' }: ChipProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      {...{ [role === 'radio' ? 'aria-checked' : 'aria-pressed']: isSelected }}
      accessibilityState={role === 'button' ? { selected: isSelected } : undefined}
      onPress={onPress}
      overlayColor={foreground}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant="caption"
        color={foreground}
        {...(role === 'button' && { numberOfLines: 1, style: styles.singleLine })}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of a phone's screen, and wraps on a wide one. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return useIsWide() ? (
    <View role="group" aria-label={label} style={styles.wrappingRow}>
      {children}
    </View>
  ) : (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, isCompact, textScale }) => ({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: isCompact ? spacing.md : spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // In a scrolling row nothing else limits a long name.
  singleLine: { maxWidth: 240 * textScale },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
