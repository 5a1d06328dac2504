import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { spacing, useTheme } from '../theme';

const ENTRANCE_DURATION_MS = 160;

/** Slides its content into position on mount, unless the user asks for reduced motion. */
export function Entrance({ style, ...viewProps }: ViewProps) {
  const { isMotionReduced } = useTheme();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : spacing.xl));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return <Animated.View {...viewProps} style={[style, { transform: [{ translateY }] }]} />;
}
