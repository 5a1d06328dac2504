import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getCircleStyle, Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { MIN_TARGET_SIZE, spacing, useTheme, type ColorName } from '../theme';
import { Touchable } from './touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const BUTTON_VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surface', border: 'controlBorder' },
  tonal: { foreground: 'accent', background: 'accentSurface' },
  text: { foreground: 'accent' },
  plain: { foreground: 'text' },
  // Not filled, since a filled red is too close to the primary color.
  danger: { foreground: 'danger', background: 'dangerSurface', border: 'danger' },
  dangerText: { foreground: 'danger' },
  onMedia: { foreground: 'onMedia', background: 'scrim' },
} satisfies Record<string, ButtonColors>;
type ButtonVariant = keyof typeof BUTTON_VARIANTS;

function useButtonColors(variant: ButtonVariant) {
  const { colors } = useTheme();
  const { foreground, background, border }: ButtonColors = BUTTON_VARIANTS[variant];
  const colorStyle: ViewStyle = {
    ...(background && { backgroundColor: colors[background] }),
    ...(border && { borderWidth: 1, borderColor: colors[border] }),
  };
  return { foreground, colorStyle };
}

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconComponent;
  /** Replaces `label` for screen readers. It should contain `label`. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  isBusy?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors, isNarrow, isCompact: isWindowCompact } = useTheme();
  const { foreground, colorStyle } = useButtonColors(variant);
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      overlayColor={foreground}
      style={[
        styles.button,
        isCompact && styles.compact,
        isWindowCompact && styles.reducedPadding,
        isNarrow && styles.narrow,
        colorStyle,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !isNarrow && <Icon icon={icon} color={foreground} size={22} />
      )}
      <Text variant={isCompact ? 'captionStrong' : 'label'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconComponent;
  /** The diameter. */
  size?: number;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  size = MIN_TARGET_SIZE,
  isIconFilled,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { foreground, colorStyle } = useButtonColors(variant);
  return (
    <Touchable
      {...touchableProps}
      overlayColor={foreground}
      style={[getCircleStyle(size), colorStyle, variant === 'plain' && styles.insetOutline, style]}
    >
      <Icon
        icon={icon}
        color={foreground}
        size={Math.max(24, size * 0.4)}
        isFilled={isIconFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A plain icon button can touch the edge of a card, which would clip an outer focus ring.
  insetOutline: { outlineOffset: -2 },
  button: {
    minHeight: 56,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: 28,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  reducedPadding: { paddingHorizontal: spacing.lg },
  narrow: { paddingVertical: spacing.xs },
});
