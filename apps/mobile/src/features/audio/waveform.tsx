import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui';
import { MAX_PEAK } from './peaks';

const BAR_WIDTH_RATIO = 0.56;
const INACTIVE_OPACITY = 0.5;

interface WaveformProps {
  /** One bar each, from 0 to MAX_PEAK. */
  peaks: readonly number[];
  width: number;
  height: number;
  /** The number of leading bars in the accent color. */
  activeBarCount: number;
}

/** Decorative. It fills a parent of `width` by `height` without affecting the layout. */
export const Waveform = memo(function Waveform({
  peaks,
  width,
  height,
  activeBarCount,
}: WaveformProps) {
  const { colors } = useTheme();
  if (width === 0 || peaks.length === 0) return null;
  const barPitch = width / peaks.length;
  const barWidth = barPitch * BAR_WIDTH_RATIO;
  const segments = peaks.map((peak, index) => {
    // The round caps add `barWidth`. Android draws no caps on a segment of length 0.
    const length = Math.max(0.1, ((height - barWidth) * peak) / MAX_PEAK);
    return `M${(index + 0.5) * barPitch} ${(height - length) / 2}v${length}`;
  });
  const strokeProps = { strokeWidth: barWidth, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width={width} height={height}>
        <Path
          d={segments.slice(0, activeBarCount).join('')}
          stroke={colors.accent}
          {...strokeProps}
        />
        <Path
          d={segments.slice(activeBarCount).join('')}
          stroke={colors.controlBorder}
          strokeOpacity={INACTIVE_OPACITY}
          {...strokeProps}
        />
      </Svg>
    </View>
  );
});
