import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStaticStyle } from '../static-style';
import { useTheme, type ColorName } from '../theme';

const PRESSED_OPACITY = 0.14;
const HOVERED_OPACITY = 0.06;
const DISABLED_OPACITY = 0.45;
/** react-native-web activates only buttons with the space bar. */
const SPACE_ACTIVATED_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab', 'menuitem']);

const getOutlineStyle = createStaticStyle((outlineColor: string) => ({
  outlineColor,
  outlineOffset: 2,
}));

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress'
> {
  /** The accessible name. Null takes it from the text inside. */
  label: string | null;
  onPress: () => void;
  isDisabled?: boolean;
  /** The color of the hover and pressed overlay. */
  overlayColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The base of every control: a button by default, with hover, pressed and focus states. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isDisabled = false,
  overlayColor = 'text',
  style,
  children,
  ...pressableProps
}: TouchableProps) {
  const { colors } = useTheme();
  const keyboardProps: object | false = Platform.OS === 'web' &&
    SPACE_ACTIVATED_ROLES.has(role) && {
      onKeyDown: (event: { key: string; preventDefault: () => void }) => {
        if (event.key !== ' ' || isDisabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[getOutlineStyle(colors.accent), style, isDisabled && { opacity: DISABLED_OPACITY }]}
      {...keyboardProps}
      {...pressableProps}
    >
      {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                {
                  pointerEvents: 'none',
                  borderRadius: StyleSheet.flatten(style)?.borderRadius,
                  backgroundColor: colors[overlayColor],
                  opacity: pressed ? PRESSED_OPACITY : HOVERED_OPACITY,
                },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}
