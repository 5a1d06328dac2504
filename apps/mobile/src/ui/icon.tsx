import { memo, type ComponentType } from 'react';
import { View } from 'react-native';
import { createStaticStyle } from './static-style';
import { TONES, useTheme, type ColorName, type Tone } from './theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{
  color?: string;
  fill?: string;
  size?: number;
  strokeWidth?: number;
}>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the text or the control beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 24,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={1.8}
      />
    </View>
  );
});

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={getCircleStyle(size, colors[background])}>
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

export const getCircleStyle = createStaticStyle((size: number, backgroundColor?: string) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
  ...(backgroundColor && { backgroundColor }),
}));
