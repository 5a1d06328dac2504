import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { radii, spacing, useTheme } from '../theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconComponent;
  /** Replaces `icon`, as an avatar or a thumbnail does. */
  leading?: ReactNode;
  /** Defaults to a chevron in a row that is a button. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'menuitem' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  onPress,
  role = 'button',
  isChecked,
  isDestructive = false,
  isDisabled,
}: ListRowProps) {
  const { isNarrow } = useTheme();
  const hasChevron =
    !isNarrow && trailing === undefined && onPress !== undefined && role === 'button';
  // Between two marks, a narrow row has no room for a whole word.
  const isStacked = isNarrow && Boolean(leading) && Boolean(trailing);
  const rowStyle = [styles.row, isStacked && styles.stackedRow];
  const texts = (
    <View style={isStacked ? styles.stackedTexts : styles.texts}>
      <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
    </View>
  );
  const content = (
    <>
      {leading ??
        (icon && !isNarrow && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />)}
      {!isStacked && texts}
      {hasChevron ? <Icon icon={ChevronRight} color="textMuted" size={20} /> : trailing}
      {isStacked && texts}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      label={null}
      role={role}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    outlineOffset: -2,
  },
  texts: { flex: 1 },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  stackedTexts: { width: '100%' },
});
