import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';

/**
 * Gives a screen the behavior of a web page: the document title, the keyboard focus on arrival
 * and the Escape key. Returns the ref for the screen's container.
 */
export function usePage(title: string, onEscape?: () => void) {
  const appName = useMessages(sharedMessages)('appName');
  const containerRef = useRef<View & HTMLElement>(null);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) document.title = title === appName ? title : `${title} · ${appName}`;
  }, [isFocused, title, appName]);

  useEffect(() => {
    const container = containerRef.current;
    if (!isFocused || !container) return;
    container.tabIndex = -1;
    container.style.outline = 'none';
    if (!container.contains(document.activeElement)) container.focus({ preventScroll: true });
  }, [isFocused]);

  useEffect(() => {
    const container = containerRef.current;
    if (!onEscape || !container) return;
    // A Modal closes on keyup, so one opened on keydown would close with the same key press.
    const handleKeyUp = (event: KeyboardEvent) => {
      if (event.key !== 'Escape') return;
      event.stopPropagation();
      onEscape();
    };
    container.addEventListener('keyup', handleKeyUp);
    return () => container.removeEventListener('keyup', handleKeyUp);
  }, [onEscape]);

  return containerRef;
}
