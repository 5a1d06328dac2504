import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import {
  darkColors,
  lightColors,
  MAX_PINNED_TEXT_SCALE,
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
  isNarrow: false,
  isMotionReduced: false,
  textScale: 1,
};
const ThemeContext = createContext(DEFAULT_THEME);
const RootThemeContext = createContext(DEFAULT_THEME);

function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

interface ThemeProviderProps {
  preferredTextScale: number;
  children: ReactNode;
}

export function ThemeProvider({ preferredTextScale, children }: ThemeProviderProps) {
  const isDark = useColorScheme() === 'dark';
  const { width } = useWindowDimensions();
  const isWide = width >= WIDE_BREAKPOINT;
  const isMotionReduced = useIsMotionReduced();
  const textScale = Math.min(
    MAX_TEXT_SCALE,
    Math.max(1, useSystemTextScale()) * preferredTextScale,
  );
  const isNarrow = width / textScale < NARROW_BREAKPOINT;
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      isWide,
      isNarrow,
      isMotionReduced,
      textScale,
    }),
    [isDark, isWide, isNarrow, isMotionReduced, textScale],
  );
  return (
    <RootThemeContext value={theme}>
      <FullTextScope>{children}</FullTextScope>
    </RootThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Limits the text scale of controls that stay on screen, unless the window is wide. */
export function PinnedTextScope({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const pinnedTheme = useMemo(
    () =>
      theme.isWide || theme.textScale <= MAX_PINNED_TEXT_SCALE
        ? theme
        : { ...theme, textScale: MAX_PINNED_TEXT_SCALE },
    [theme],
  );
  return <ThemeContext value={pinnedTheme}>{children}</ThemeContext>;
}

/** Lifts the limit of an enclosing `PinnedTextScope`, as for a dialog that a footer opens. */
export function FullTextScope({ children }: { children: ReactNode }) {
  return <ThemeContext value={use(RootThemeContext)}>{children}</ThemeContext>;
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
