import { memo } from 'react';
import { View } from 'react-native';
import { getCircleStyle } from './icon';
import { Text } from './text';
import { useTheme } from './theme';

const NAME_TONES = ['success', 'accent', 'warning'] as const;

/** Returns the same tone for the same `name`. */
export function getNameTone(name: string) {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[hash % NAME_TONES.length] ?? 'accent';
}

export function getInitial(name: string): string {
  const [initial = ''] = name.trim().normalize();
  return initial.toUpperCase();
}

/** Decorative: show `name` as text beside it. */
export const Avatar = memo(function Avatar({ name, size = 28 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={getCircleStyle(size, colors[getNameTone(name)])}>
      <Text variant="label" color="surface" style={{ fontSize: size * 0.45, lineHeight: size }}>
        {getInitial(name)}
      </Text>
    </View>
  );
});
