import { useEffect, useEffectEvent } from 'react';
import { useMessages } from '../../i18n';
import { useToast } from '../../ui';
import { messages } from './messages';

/** Offers Pause in a toast for as long as it is mounted. */
export function PauseToast({ title, onPause }: { title: string; onPause: () => void }) {
  const t = useMessages(messages);
  const showToast = useToast();
  const pausePlayback = useEffectEvent(onPause);
  const message = t('playing', { title });
  const label = t('pause');
  useEffect(() => {
    const toast = {
      message,
      action: { label, onPress: () => pausePlayback() },
      isPersistent: true,
    };
    showToast(toast);
    return () => showToast((current) => (current === toast ? null : current));
  }, [showToast, message, label]);
  return null;
}
