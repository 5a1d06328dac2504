import type { Place } from '@storytelling/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import type { MapMarker } from '../../platform/map';
import { MIN_TARGET_SIZE, useTheme } from '../../ui';
import { getPosition } from './place-input';

const PIN_HEIGHT = 54;
const PIN_OUTLINE = 'M24 51C21 45 6 35 6 21a18 18 0 0 1 36 0c0 14-15 24-18 30Z';

interface PinProps {
  isSelected?: boolean;
  /** An icon or a count in the color `onAccent`. The default is a dot. */
  children?: ReactNode;
}

/** A marker whose tip is at the middle of its bottom edge. */
export function Pin({ isSelected = false, children }: PinProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={MIN_TARGET_SIZE} height={PIN_HEIGHT}>
        <Ellipse cx={24} cy={51} rx={8} ry={2.5} fill={colors.scrim} opacity={0.4} />
        <Path
          d={PIN_OUTLINE}
          fill={isSelected ? colors.text : colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {!children && <Circle cx={24} cy={21} r={6} fill={colors.onAccent} />}
      </Svg>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export function createPinMarker(place: Pick<Place, 'lat' | 'lng'>, label: string): MapMarker {
  return { id: 'pin', position: getPosition(place), anchor: 'bottom', label, content: <Pin /> };
}

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
