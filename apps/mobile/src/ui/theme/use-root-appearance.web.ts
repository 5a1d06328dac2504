import type { Language } from '@storytelling/domain';
import { useEffect } from 'react';
import { useTheme } from './theme';

/** Sets the document's language for screen readers, and its colors for scroll bars and overscroll. */
export function useRootAppearance(language: Language): void {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
    document.body.style.backgroundColor = colors.background;
  }, [language, colors, isDark]);
}
