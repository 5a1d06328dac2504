import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { createStore, useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { useToast } from '../../ui';
import { messages } from './messages';

/** The playing track's Pause buttons. Every mounted tab and screen can have one. */
const pauseButtonsStore = createStore<readonly { isVisible: boolean }[]>(() => []);

/** Registers the caller's button. False until the first button is registered. */
function useIsEveryButtonHidden(isVisible: boolean): boolean {
  useEffect(() => {
    const button = { isVisible };
    pauseButtonsStore.setState((buttons) => [...buttons, button], true);
    return () =>
      pauseButtonsStore.setState((buttons) => buttons.filter((other) => other !== button), true);
  }, [isVisible]);
  return useStore(
    pauseButtonsStore,
    (buttons) => buttons.length > 0 && buttons.every((button) => !button.isVisible),
  );
}

interface PauseToastProps {
  title: string;
  isRowOffscreen: boolean;
  onPause: () => void;
}

/** Mounted by each player during playback. Offers Pause in a toast while no player is visible. */
export function PauseToast({ title, isRowOffscreen, onPause }: PauseToastProps) {
  const isToastNeeded = useIsEveryButtonHidden(useIsFocused() && !isRowOffscreen);
  const t = useMessages(messages);
  const showToast = useToast();
  const pausePlayback = useEffectEvent(onPause);
  const message = t('playing', { title });
  const label = t('pause');
  useEffect(() => {
    if (!isToastNeeded) return;
    const toast = {
      message,
      action: { label, onPress: () => pausePlayback() },
      isPersistent: true,
    };
    showToast(toast);
    return () => showToast((current) => (current === toast ? null : current));
  }, [isToastNeeded, showToast, message, label]);
  return null;
}
