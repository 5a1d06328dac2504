import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import {
  COMPACT_BREAKPOINT,
  darkColors,
  lightColors,
  MAX_TEXT_SCALE,
  NARROW_BREAKPOINT,
  WIDE_BREAKPOINT,
  type Colors,
} from './tokens';
import { useSystemTextScale } from './use-system-text-scale';

interface Theme {
  colors: Colors;
  isDark: boolean;
  isWide: boolean;
  /** A small phone, or large text on any phone. True whenever `isNarrow` is. */
  isCompact: boolean;
  /** A line holds only two or three words, so decoration is omitted. */
  isNarrow: boolean;
  isMotionReduced: boolean;
  /** The system text size times the user's preference, from 1 to MAX_TEXT_SCALE. */
  textScale: number;
}

const DEFAULT_THEME: Theme = {
  colors: lightColors,
  isDark: false,
  isWide: false,
  isCompact: false,
  isNarrow: false,
  isMotionReduced: false,
  textScale: 1,
};
const ThemeContext = createContext(DEFAULT_THEME);

function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/**
 * Chromium can omit the change event of a media query whose new value was already read. The web's
 * `useColorScheme` reads and discards that value on each render, as during a resize.
 */
function useIsDark(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark');
}

interface ThemeProviderProps {
  preferredTextScale: number;
  children: ReactNode;
}

export function ThemeProvider({ preferredTextScale, children }: ThemeProviderProps) {
  const isDark = useIsDark();
  const { width } = useWindowDimensions();
  const isWide = width >= WIDE_BREAKPOINT;
  const isMotionReduced = useIsMotionReduced();
  const textScale = Math.min(
    MAX_TEXT_SCALE,
    Math.max(1, useSystemTextScale()) * preferredTextScale,
  );
  const isCompact = width / textScale < COMPACT_BREAKPOINT;
  const isNarrow = width / textScale < NARROW_BREAKPOINT;
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      isWide,
      isCompact,
      isNarrow,
      isMotionReduced,
      textScale,
    }),
    [isDark, isWide, isCompact, isNarrow, isMotionReduced, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useIsWide(): boolean {
  return useTheme().isWide;
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  const getStyles = (theme: Theme) => {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
  return function useStyles() {
    return getStyles(useTheme());
  };
}
