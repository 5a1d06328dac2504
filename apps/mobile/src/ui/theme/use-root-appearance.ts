import type { Language } from '@storytelling/domain';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from './theme';

/** Colors the native root view, which shows during transitions and rotation. */
export function useRootAppearance(_language: Language): void {
  const { colors } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
}
