import { useIsFocused, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { sharedMessages, useMessages } from '../../i18n';
import { focusRegion, redirectScrollKey } from './browser-scroll-keys';

/**
 * Gives a screen the behavior of a web page: the document title, the keyboard focus on arrival and
 * on return, the scroll keys and the Escape key. Returns the ref for the screen's container.
 */
export function usePage(title: string, onEscape?: () => void) {
  const appName = useMessages(sharedMessages)('appName');
  const containerRef = useRef<View & HTMLElement>(null);
  const lastControlRef = useRef<HTMLElement>(null);
  const isFocused = useIsFocused();
  const navigation = useNavigation();

  useEffect(() => {
    if (isFocused) document.title = title === appName ? title : `${title} · ${appName}`;
  }, [isFocused, title, appName]);

  useEffect(() => {
    const container = containerRef.current;
    if (!isFocused || !container) return;
    const restoreFocus = () => {
      lastControlRef.current?.focus({ preventScroll: true });
      if (!container.contains(document.activeElement)) focusRegion(container);
    };
    if (!container.contains(document.activeElement)) restoreFocus();
    // A screen that is being uncovered cannot take the focus until it is visible again.
    const frameId = requestAnimationFrame(() => {
      if (document.activeElement === document.body) restoreFocus();
    });
    // Returning to a text field would open a phone's keyboard.
    const handleFocusIn = ({ target }: FocusEvent) => {
      const isControl = target instanceof HTMLElement && !target.matches('input, textarea');
      lastControlRef.current = isControl ? target : null;
    };
    const handleKeyDown = (event: KeyboardEvent) => redirectScrollKey(container, event);
    container.addEventListener('focusin', handleFocusIn);
    container.addEventListener('keydown', handleKeyDown);
    return () => {
      cancelAnimationFrame(frameId);
      container.removeEventListener('focusin', handleFocusIn);
      container.removeEventListener('keydown', handleKeyDown);
    };
  }, [isFocused]);

  useEffect(() => {
    const container = containerRef.current;
    if (!container || navigation.canGoBack()) return;
    // The router stores the first history entry without route keys, so Back would remount its screen
    // and lose the focus. Any state change stores the keys, and none is needed before the first input.
    const storeRouteKeys = () => navigation.dispatch((state) => CommonActions.reset({ ...state }));
    container.addEventListener('focusin', storeRouteKeys, { once: true });
    return () => container.removeEventListener('focusin', storeRouteKeys);
  }, [navigation]);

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
